import { serializeCloudFile } from '../../domain/sync/cloudFile';
import { inspectCloudFile } from '../../domain/sync/inspectCloudFile';
import { SYNC_PROBLEMS } from '../../domain/sync/syncProblems';
import { recordsMerged } from '../records/recordsReducer';
import { createId } from '../records/saveRecords';
import {
  selectDatasetId,
  selectHasPendingChanges,
  selectMergedEtag,
} from './syncSelectors';
import { cloudFileMerged, syncConfirmed } from './syncSlice';

// Another device that keeps writing must not hold this one in a loop.
const MAX_ROUND_COUNT = 3;

async function createSnapshot(state) {
  const { records } = state;
  const datasetId = selectDatasetId(state) ?? createId();
  const json = await serializeCloudFile(records, datasetId);
  return { records, datasetId, json };
}

function matchesSnapshot(file, snapshot) {
  return file?.json === snapshot.json && file.duplicates.length === 0;
}

/** A save since syncedRecords stays pending, and starts its own sync. */
function confirmRecords(syncedRecords) {
  return (dispatch, getState) =>
    dispatch(
      syncConfirmed({
        syncedAt: new Date(Date.now()).toISOString(),
        hasPendingChanges: getState().records !== syncedRecords,
      }),
    );
}

function confirmSnapshot({ records, datasetId }, etag) {
  return dispatch => {
    dispatch(cloudFileMerged({ datasetId, etag }));
    dispatch(confirmRecords(records));
  };
}

/** Merges file into the records. Resolves the problem that forbids it, or null. */
function mergeCloudFile(file, canReplaceInvalidFile) {
  return async (dispatch, getState) => {
    const { problem, copies } = await inspectCloudFile(file, {
      recordSet: getState().records,
      datasetId: selectDatasetId(getState()),
      canReplaceInvalidFile,
    });
    if (problem) {
      return problem;
    }
    copies.forEach(copy => dispatch(recordsMerged(copy.recordLists)));
    if (copies.length > 0) {
      const [{ datasetId }] = copies;
      dispatch(cloudFileMerged({ datasetId, etag: file.etag }));
    }
    return null;
  };
}

async function uploadAndReadBack(cloudStore, snapshot, etag) {
  try {
    await cloudStore.write(snapshot.json, etag);
  } catch (error) {
    if (error.code !== SYNC_PROBLEMS.conflict) {
      throw error;
    }
  }
  return cloudStore.read();
}

/** Merges file and uploads the result, until a file that was read back matches it. */
function reconcileFile(cloudStore, firstFile, canReplaceInvalidFile) {
  return async (dispatch, getState) => {
    let file = firstFile;
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
      const problem = await dispatch(
        mergeCloudFile(file, canReplaceInvalidFile),
      );
      if (problem) {
        return problem;
      }
      const snapshot = await createSnapshot(getState());
      if (!matchesSnapshot(file, snapshot)) {
        const etag = file?.etag ?? null;
        file = await uploadAndReadBack(cloudStore, snapshot, etag);
      }
      if (matchesSnapshot(file, snapshot)) {
        dispatch(confirmSnapshot(snapshot, file.etag));
        return null;
      }
    }
    return SYNC_PROBLEMS.conflict;
  };
}

/**
 * Makes the records and the cloud file equal. Resolves null on success, or one
 * of SYNC_PROBLEMS; rejects with a cloud error. While the file still has the
 * etag that was merged last, nothing is parsed or merged.
 */
export function exchangeCloudFile(cloudStore, { canReplaceInvalidFile }) {
  return async (dispatch, getState) => {
    const reconcile = file =>
      dispatch(reconcileFile(cloudStore, file, canReplaceInvalidFile));

    const etag = selectMergedEtag(getState());
    if (etag === null || etag !== (await cloudStore.readEtag())) {
      return reconcile(await cloudStore.read());
    }
    if (!selectHasPendingChanges(getState())) {
      dispatch(confirmRecords(getState().records));
      return null;
    }
    const snapshot = await createSnapshot(getState());
    const file = await uploadAndReadBack(cloudStore, snapshot, etag);
    if (!matchesSnapshot(file, snapshot)) {
      return reconcile(file);
    }
    dispatch(confirmSnapshot(snapshot, file.etag));
    return null;
  };
}
