import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A compact choice. Its target is taller than its outline, which also spaces wrapped rows. */
export function Chip({
  title,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={15} color={colors[color]} />}
        <AppText
          variant="captionBold"
          color={color}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {TrailingIcon && (
          <TrailingIcon size={15} color={colors.textSecondary} />
        )}
      </View>
    </Touchable>
  );
}

export function ChipRow({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.row, style]} {...viewProps} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 8,
    },
    target: {
      maxWidth: '100%',
      minHeight: MIN_TARGET_SIZE,
      paddingVertical: 4,
    },
    chip: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 12,
      paddingVertical: 4,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
    },
    title: { flexShrink: 1 },
  });
