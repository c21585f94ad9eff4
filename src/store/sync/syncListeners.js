import { isAnyOf } from '@reduxjs/toolkit';
import {
  getRetryDelayMs,
  isRetriedProblem,
} from '../../domain/sync/syncProblems';
import { backupRestored } from '../backup/backupActions';
import { appBackgrounded, appForegrounded } from '../device/deviceSlice';
import { storageLoaded } from '../persistence/storageSlice';
import { recordsSaved } from '../records/recordsReducer';
import { syncFinished } from './syncActivitySlice';
import {
  selectFailureCount,
  selectHasPendingChanges,
  selectIsSyncOn,
} from './syncSelectors';
import { syncTurnedOn } from './syncSlice';
import { compactTombstones, syncNow } from './syncThunks';

const SAVE_DEBOUNCE_MS = 5000;

function syncPendingChanges({ dispatch, getState }) {
  if (selectHasPendingChanges(getState())) {
    dispatch(syncNow());
  }
}

export function startSyncListeners(startListening) {
  startListening({
    actionCreator: storageLoaded,
    effect: (action, { dispatch }) => dispatch(compactTombstones()),
  });

  startListening({
    matcher: isAnyOf(storageLoaded, appForegrounded, syncTurnedOn),
    effect: (action, { dispatch }) => dispatch(syncNow()),
  });

  startListening({
    matcher: isAnyOf(recordsSaved, backupRestored),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (selectIsSyncOn(listenerApi.getState())) {
        await listenerApi.delay(SAVE_DEBOUNCE_MS);
        syncPendingChanges(listenerApi);
      }
    },
  });

  // A suspended app runs no timers, so the last save cannot wait for the debounce.
  startListening({
    actionCreator: appBackgrounded,
    effect: (action, listenerApi) => syncPendingChanges(listenerApi),
  });

  startListening({
    actionCreator: syncFinished,
    async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (isRetriedProblem(action.payload.problem)) {
        await delay(getRetryDelayMs(selectFailureCount(getState())));
        dispatch(syncNow());
      }
    },
  });
}
