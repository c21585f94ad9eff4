import { addListener } from '@reduxjs/toolkit';
import mapValues from 'lodash-es/mapValues';
import pick from 'lodash-es/pick';
import { SYNC_PROBLEMS } from '../../domain/sync/syncProblems';
import { createExpiredMarkers } from '../../domain/sync/tombstones';
import { flushStorage } from '../persistence/storageThunks';
import { recordsMerged } from '../records/recordsReducer';
import { exchangeCloudFile } from './exchangeCloudFile';
import { syncFinished, syncStarted } from './syncActivitySlice';
import {
  selectIsSyncing,
  selectIsSyncOn,
  selectProvider,
  selectStorageMode,
} from './syncSelectors';
import {
  cloudSignedOut,
  datasetForgotten,
  syncTurnedOff,
  syncTurnedOn,
} from './syncSlice';

/** Resolves when the sync in flight, if there is one, has finished. */
function waitForSync() {
  return (dispatch, getState) =>
    new Promise(resolve => {
      if (!selectIsSyncing(getState())) {
        resolve();
        return;
      }
      dispatch(
        addListener({
          predicate: (action, state) => !selectIsSyncing(state),
          effect(action, { unsubscribe }) {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}

/** Wraps cloudStore so that a sync which is turned off ends with its current request, and sends no other. */
function guardRequests(cloudStore, isCancelled) {
  function throwIfCancelled() {
    if (isCancelled()) {
      throw new Error('Sync was turned off while it was in flight');
    }
  }
  return mapValues(
    pick(cloudStore, ['read', 'readEtag', 'write']),
    request =>
      (...parameters) => {
        throwIfCancelled();
        return request(...parameters).finally(throwIfCancelled);
      },
  );
}

function runSync(options) {
  return async (dispatch, getState, { cloudStores }) => {
    const storageMode = selectStorageMode(getState());
    const isCancelled = () => selectStorageMode(getState()) !== storageMode;
    const cloudStore = guardRequests(cloudStores[storageMode], isCancelled);

    dispatch(syncStarted());
    const problem = await dispatch(
      exchangeCloudFile(cloudStore, options),
    ).catch(error => SYNC_PROBLEMS[error.code] ?? SYNC_PROBLEMS.failed);
    if (problem === SYNC_PROBLEMS.signedOut && !isCancelled()) {
      dispatch(cloudSignedOut());
    }
    dispatch(syncFinished({ problem: isCancelled() ? null : problem }));
  };
}

/**
 * Syncs once, after the sync in flight; requests that wait together share one
 * run. It does nothing in device mode, which is also the mode until storage has
 * loaded, and it never rejects.
 */
export function syncNow() {
  return async (dispatch, getState) => {
    await dispatch(waitForSync());
    if (selectIsSyncing(getState())) {
      await dispatch(waitForSync());
    } else if (selectIsSyncOn(getState())) {
      await dispatch(runSync({ canReplaceInvalidFile: false }));
    }
  };
}

/** The answer to a damaged file. A file that has become valid since is merged as usual. */
export function replaceInvalidCloudFile() {
  return async (dispatch, getState) => {
    while (selectIsSyncing(getState())) {
      await dispatch(waitForSync());
    }
    if (selectIsSyncOn(getState())) {
      await dispatch(runSync({ canReplaceInvalidFile: true }));
    }
  };
}

/** The answer to a missing file or another dataset: merge with whatever is there. */
export function mergeWithCloudFile() {
  return async dispatch => {
    await dispatch(waitForSync());
    dispatch(datasetForgotten());
    await dispatch(syncNow());
  };
}

/**
 * Changes to device mode and signs out, keeping the records and the cloud file.
 * Resolves when no sync is in flight and none can start.
 */
export function stopSync() {
  return async (dispatch, getState, { cloudStores }) => {
    const storageMode = selectStorageMode(getState());
    dispatch(syncTurnedOff());
    // Signing out comes first, so that it cannot end a session opened during the wait.
    if (storageMode !== 'device') {
      await cloudStores[storageMode].disconnect();
    }
    await dispatch(waitForSync());
    await dispatch(flushStorage());
  };
}

/**
 * Signs in to provider and starts the first sync without waiting for it.
 * Resolves false when the user cancels, and rejects with a cloud error; in both
 * cases the storage mode is unchanged.
 */
export function startSync(provider) {
  return async (dispatch, getState, { cloudStores }) => {
    if (!(await cloudStores[provider].connect())) {
      return false;
    }
    if (selectStorageMode(getState()) !== provider) {
      await dispatch(stopSync());
    }
    dispatch(syncTurnedOn(provider));
    return true;
  };
}

/**
 * Turns sync off, deletes the cloud file and signs out. On failure it restores
 * the storage mode and rejects with the cloud error; it can be dispatched again.
 */
export function deleteCloudFile() {
  return async (dispatch, getState, { cloudStores }) => {
    const provider = selectProvider(getState());
    const wasSyncOn = selectIsSyncOn(getState());
    dispatch(syncTurnedOff());
    await dispatch(waitForSync());
    try {
      await cloudStores[provider].delete();
    } catch (error) {
      if (wasSyncOn) {
        dispatch(syncTurnedOn(provider));
      }
      throw error;
    }
    await dispatch(flushStorage());
    await cloudStores[provider].disconnect();
  };
}

/** Removes the content of records that were deleted over 90 days ago. */
export function compactTombstones() {
  return (dispatch, getState) => {
    const markers = createExpiredMarkers(getState().records, Date.now());
    if (Object.values(markers).some(records => records.length > 0)) {
      dispatch(recordsMerged(markers));
    }
  };
}
