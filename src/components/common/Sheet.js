import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { DialogProvider } from '../../context/DialogContext';
import {
  useModalCount,
  useModalRegistration,
} from '../../context/ModalContext';
import { SheetEditsContext } from '../../context/SheetEditsContext';
import { useTheme } from '../../context/ThemeContext';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useIsTapReady } from '../../hooks/useIsTapReady';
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
  contentKey,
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
  const isTapReady = useIsTapReady(`${isPresented} ${contentKey}`);
  const [hasPageEdits, setHasPageEdits] = useState(false);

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
    const needsConfirmation = hasUnsavedChanges || hasPageEdits;
    if (isTapReady && needsConfirmation) {
      confirmDiscard().then(
        isConfirmed => isConfirmed && sheetRef.current.hide(),
      );
    }
    return isTapReady && !needsConfirmation;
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
      ExtraOverlayComponent={<ToastHost />}
    >
      <View
        style={[styles.content, !(isOpen && isTapReady) && styles.blocking]}
      >
        <SheetEditsContext value={setHasPageEdits}>
          {contentRef.current}
        </SheetEditsContext>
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
 * from onClose. It ignores the second tap of a double tap after it opens and
 * after contentKey changes.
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
    blocking: { pointerEvents: 'box-only' },
  });
