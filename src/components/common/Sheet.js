import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { DialogProvider } from '../../context/DialogContext';
import {
  useModalCount,
  useModalRegistration,
} from '../../context/ModalContext';
import { useTheme } from '../../context/ThemeContext';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStyles } from '../../hooks/useStyles';
import { MAX_COLUMN_WIDTH, RADII } from '../../theme/metrics';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

// The library reports closing before iOS has dismissed the modal.
const IOS_DISMISS_MS = 50;

function ControlledSheet({
  isOpen,
  onClose,
  hasUnsavedChanges = false,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const confirmDiscard = useConfirmDiscard();
  const sheetRef = useRef(null);
  const isClosedByParentRef = useRef(false);
  const [isPresented, setIsPresented] = useState(false);
  const modalCount = useModalCount();
  useModalRegistration(isPresented);

  // The sheet keeps showing its last content while it slides away.
  const contentRef = useRef(null);
  if (isOpen) {
    contentRef.current = children;
  }

  useEffect(() => {
    if (isOpen && !isPresented && modalCount === 0) {
      setIsPresented(true);
      sheetRef.current.show();
    } else if (!isOpen && sheetRef.current.isOpen()) {
      isClosedByParentRef.current = true;
      sheetRef.current.hide();
    }
  }, [isOpen, isPresented, modalCount]);

  const handleRequestClose = useStableCallback(() => {
    if (hasUnsavedChanges) {
      confirmDiscard().then(
        isConfirmed => isConfirmed && sheetRef.current.hide(),
      );
    }
    return !hasUnsavedChanges;
  });

  const handleDismissed = useStableCallback(() => {
    const wasReopened = isClosedByParentRef.current && isOpen;
    isClosedByParentRef.current = false;
    setIsPresented(false);
    if (!wasReopened) {
      onClose();
    }
  });

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      overdrawEnabled={false}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
      onRequestClose={handleRequestClose}
      onClose={
        Platform.OS === 'ios'
          ? () => setTimeout(handleDismissed, IOS_DISMISS_MS)
          : handleDismissed
      }
      ExtraOverlayComponent={<ToastHost isAtTop />}
    >
      <View style={[styles.content, !isOpen && styles.closing]}>
        {contentRef.current}
      </View>
      <DialogHost />
    </ActionSheet>
  );
}

/**
 * A bottom sheet whose children are usually one SheetPage. onClose runs after
 * the sheet has closed, whether the user dismissed it or isOpen became false;
 * it must set isOpen to false. iOS presents one modal at a time, so a sheet
 * waits for other modals to close, hosts its own dialogs, and navigates only
 * from onClose.
 */
export function Sheet(props) {
  return (
    <DialogProvider>
      <ControlledSheet {...props} />
    </DialogProvider>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    sheet: {
      maxWidth: MAX_COLUMN_WIDTH,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    indicator: {
      width: 40,
      height: 5,
      marginTop: 8,
      marginBottom: 0,
      backgroundColor: colors.border,
    },
    content: { flexShrink: 1 },
    closing: { pointerEvents: 'none' },
  });
