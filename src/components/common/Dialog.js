import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useModalRegistration } from '../../context/ModalContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';

/** Shown while mounted. Without confirmLabel it has one button, which calls onCancel. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // On iOS, a sheet or share sheet that changes during the fade leaves a modal that blocks every touch.
  const isAnimated = !useReducedMotion() && Platform.OS !== 'ios';
  useModalRegistration(true);
  const defaultCancelLabel = t(confirmLabel ? 'common.cancel' : 'common.ok');

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated ? 'fade' : 'none'}
      onRequestClose={onCancel}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.container}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={styles.dialog}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="textSecondary">{message}</AppText>
          )}
          {children}
          <View style={styles.buttons}>
            <Button
              title={cancelLabel ?? defaultCancelLabel}
              variant="neutral"
              onPress={onCancel}
              style={styles.button}
            />
            {Boolean(confirmLabel) && (
              <Button
                title={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={onConfirm}
                style={styles.button}
              />
            )}
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.screen,
      paddingVertical: 60,
    },
    dialog: {
      width: '100%',
      maxWidth: 380,
      gap: 8,
      padding: 20,
      borderRadius: RADII.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.overlay,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 12 },
    button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  });
