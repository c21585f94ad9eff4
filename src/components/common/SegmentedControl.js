import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** options is `[{ value, label }]`. The segments wrap when enlarged text does not fit. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionBold"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADII.field,
      backgroundColor: colors.border,
    },
    target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 8,
      borderRadius: RADII.field - 3,
    },
    selected: {
      backgroundColor: colors.selectedSegment,
      boxShadow: shadows.card,
    },
  });
