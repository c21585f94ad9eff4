import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { BUTTON_COLORS } from './buttonColors';
import { Touchable } from './Touchable';

/** A round button. label is required, since it has no visible text. */
export function IconButton({
  icon: Icon,
  variant = 'tint',
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { content, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon size={20} color={colors[content]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
