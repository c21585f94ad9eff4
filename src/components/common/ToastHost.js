import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHostedToast, useToast } from '../../context/ToastContext';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Renders the toast that useToast opened: bottomOffset above the safe area, or at the top without one. */
export function ToastHost({ bottomOffset }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const toast = useHostedToast();
  const showToast = useToast();
  if (!toast) {
    return null;
  }

  function handleAction() {
    showToast(null);
    toast.onAction();
  }

  const position =
    bottomOffset === undefined
      ? { top: insets.top + 8 }
      : { bottom: insets.bottom + bottomOffset };
  return (
    <View style={[styles.container, position]}>
      <View style={styles.toast}>
        <AppText
          variant="bodyMedium"
          color="onToast"
          numberOfLines={5}
          style={styles.message}
        >
          {toast.message}
        </AppText>
        {toast.onAction && (
          <Touchable onPress={handleAction} style={styles.action}>
            <AppText variant="bodyBold" color="toastAction">
              {toast.actionLabel ?? t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.screen,
      right: SPACING.screen,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      maxWidth: 480,
      borderRadius: RADII.field,
      backgroundColor: colors.toast,
      boxShadow: shadows.overlay,
    },
    message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14 },
    action: {
      maxWidth: '50%',
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 16,
    },
  });
