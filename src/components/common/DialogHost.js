import { useCurrentDialog } from '../../context/DialogContext';
import { Dialog } from './Dialog';

/** Renders the dialog that useDialog opened. */
export function DialogHost() {
  const dialog = useCurrentDialog();
  if (!dialog) {
    return null;
  }
  const { resolveDialog, ...dialogProps } = dialog;
  return (
    <Dialog
      {...dialogProps}
      onConfirm={() => resolveDialog(true)}
      onCancel={() => resolveDialog(false)}
    />
  );
}
