import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { DialogProvider } from '../../context/DialogContext';
import { useTheme } from '../../context/ThemeContext';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useStyles } from '../../hooks/useStyles';
import { MAX_COLUMN_WIDTH, RADII } from '../../theme/metrics';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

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

  // The sheet keeps showing its last content while it slides away.
  const contentRef = useRef(null);
  if (isOpen) {
    contentRef.current = children;
  }

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.show();
    } else if (sheetRef.current.isOpen()) {
      isClosedByParentRef.current = true;
      sheetRef.current.hide();
    }
  }, [isOpen]);

  function handleRequestClose() {
    if (hasUnsavedChanges) {
      confirmDiscard().then(
        isConfirmed => isConfirmed && sheetRef.current.hide(),
      );
    }
    return !hasUnsavedChanges;
  }

  // The library calls the handler of the render in which closing began, so it reads current props from a ref.
  const handleClosedRef = useRef(null);
  handleClosedRef.current = () => {
    const wasReopened = isClosedByParentRef.current && isOpen;
    isClosedByParentRef.current = false;
    if (wasReopened) {
      setTimeout(() => sheetRef.current?.show());
    } else {
      onClose();
    }
  };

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
      onClose={() => handleClosedRef.current()}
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
 * it must set isOpen to false. Navigate or open another sheet only from there,
 * because iOS cannot present one modal while it dismisses another. For the same
 * reason a sheet hosts its own dialogs.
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
