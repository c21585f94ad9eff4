import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { DEFAULT_MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';

/** A themed TextInput with no frame; its container draws the border and the focus state. */
export function AppTextInput({ label, style, ...inputProps }) {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});
