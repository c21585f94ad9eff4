import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded } from '../device/deviceSlice';
import { selectTimers } from '../entries/entrySelectors';
import {
  selectStorageStatus,
  storageErased,
  storageLoaded,
} from '../persistence/storageSlice';
import { selectRemindedProjects } from './notificationSelectors';
import { updateNotifications } from './updateNotifications';

function hasRelevantChange(action, state, previousState) {
  return (
    selectStorageStatus(previousState) === 'ready' &&
    (selectTimers(previousState) !== selectTimers(state) ||
      selectRemindedProjects(previousState) !== selectRemindedProjects(state))
  );
}

/** Keeps timer notifications and deadline reminders in step with the state. */
export function startNotificationListeners(startListening) {
  // Refills the reminders, and follows a change of time zone or permission.
  startListening({
    matcher: isAnyOf(storageLoaded, storageErased, appForegrounded),
    effect: (action, { dispatch }) =>
      dispatch(updateNotifications({ canPrompt: false })),
  });
  startListening({
    predicate: hasRelevantChange,
    effect: (action, { dispatch }) =>
      dispatch(updateNotifications({ canPrompt: true })),
  });
}
