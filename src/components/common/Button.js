import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { AppText } from './AppText';
import { BUTTON_COLORS } from './buttonColors';
import { Touchable } from './Touchable';

const TEXT_VARIANTS = {
  large: 'bodyBold',
  small: 'captionBold',
  link: 'bodyMedium',
};

/** size is 'large', 'small' (a pill) or 'link' (no padding, for plain variants). */
export function Button({
  title,
  icon: Icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { content, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {Icon && !isBusy && (
        <Icon size={size === 'small' ? 16 : 18} color={colors[content]} />
      )}
      <AppText
        variant={TEXT_VARIANTS[size]}
        color={content}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
  large: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  small: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  link: { gap: 6 },
  title: { flexShrink: 1 },
});
