import { createContext, useCallback, useContext, useState } from 'react';

const ShowDialogContext = createContext(null);
const CurrentDialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);

  const showDialog = useCallback(
    options =>
      new Promise(resolve => {
        function resolveDialog(isConfirmed) {
          setDialog(null);
          resolve(isConfirmed);
        }
        setDialog({ ...options, resolveDialog });
      }),
    [],
  );

  return (
    <ShowDialogContext value={showDialog}>
      <CurrentDialogContext value={dialog}>{children}</CurrentDialogContext>
    </ShowDialogContext>
  );
}

/**
 * Returns showDialog({ title, message, confirmLabel, cancelLabel, isDestructive }),
 * which resolves true when the user confirms. Without confirmLabel the dialog
 * only informs.
 */
export function useDialog() {
  return useContext(ShowDialogContext);
}

export function useCurrentDialog() {
  return useContext(CurrentDialogContext);
}
