import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
} from '../../theme/typography';

/** variant is a key of TYPOGRAPHY and color a key of the palette. */
export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
