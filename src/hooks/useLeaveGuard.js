import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the user leaves a screen that has unsaved changes.
 * @returns leaveScreen(navigate), which leaves without asking, as after Save.
 *   navigate defaults to going back.
 */
export function useLeaveGuard(hasUnsavedChanges, dialogText) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(dialogText);
  const [pendingExit, setPendingExit] = useState(null);

  usePreventRemove(hasUnsavedChanges && !pendingExit, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  return (navigate = () => navigation.goBack()) =>
    setPendingExit(exit => exit ?? { navigate });
}
