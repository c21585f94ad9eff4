import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext';

/** Returns a function that asks whether to drop unsaved changes and resolves with the answer. dialogText may replace its title and message. */
export function useConfirmDiscard(dialogText) {
  const { t } = useTranslation();
  const showDialog = useDialog();
  return () =>
    showDialog({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsavedChanges.keep'),
      isDestructive: true,
      ...dialogText,
    });
}
