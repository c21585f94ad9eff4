import { isTransientProblem } from '../../domain/sync/syncProblems';

/** `device`, `icloud` or `gdrive`. */
export const selectStorageMode = state => state.sync.storageMode;
export const selectIsSyncOn = state => selectStorageMode(state) !== 'device';

/** The cloud mode that was chosen last, or null. */
export const selectProvider = state => state.sync.provider;

export const selectDatasetId = ({ sync }) =>
  sync.datasetIds[sync.provider] ?? null;

export const selectMergedEtag = state => state.sync.mergedEtag;
export const selectHasPendingChanges = state => state.sync.hasPendingChanges;
export const selectLastSyncAt = state => state.sync.lastSyncAt;
export const selectHasSignedOutNotice = state => state.sync.hasSignedOutNotice;

export const selectIsSyncing = state => state.syncActivity.isSyncing;
export const selectSyncProblem = state => state.syncActivity.problem;
export const selectFailureCount = state => state.syncActivity.failureCount;

/** The problem that the user has to act on, or null. */
export function selectBlockingProblem(state) {
  const problem = selectSyncProblem(state);
  return isTransientProblem(problem) ? null : problem;
}

/** `device`, `syncing`, `problem`, `pending` or `synced`. */
export function selectSyncStatus(state) {
  if (!selectIsSyncOn(state)) {
    return 'device';
  }
  if (selectIsSyncing(state)) {
    return 'syncing';
  }
  if (selectBlockingProblem(state)) {
    return 'problem';
  }
  return selectSyncProblem(state) || selectHasPendingChanges(state)
    ? 'pending'
    : 'synced';
}
