import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';

/** A labelled field that opens a picker. trailing is a control beside it, such as a clear button. */
export function SelectField({
  label,
  value,
  placeholder,
  icon: Icon = ChevronsUpDown,
  trailing,
  onPress,
  ...frameProps
}) {
  const { colors } = useTheme();
  const text = value || placeholder;
  return (
    <FieldFrame frameStyle={styles.row} {...frameProps}>
      <Touchable
        label={`${label}, ${text}`}
        onPress={onPress}
        style={[styles.row, styles.button]}
      >
        <View style={styles.texts}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="input" color={value ? 'text' : 'textSecondary'}>
            {text}
          </AppText>
        </View>
        {!trailing && <Icon size={18} color={colors.textSecondary} />}
      </Touchable>
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    gap: 12,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 12,
  },
  texts: { flex: 1, gap: 6 },
});
