import { CLOUD_ERROR_CODES } from '../cloud/cloudErrors';

/** Why a sync ended early: a cloud error, or a file that must be left alone. */
export const SYNC_PROBLEMS = {
  ...CLOUD_ERROR_CODES,
  /** A newer version of the app wrote the file. */
  newerVersion: 'newerVersion',
  /** The file fails validation. */
  invalidFile: 'invalidFile',
  /** The file that this device synced with is gone. */
  fileMissing: 'fileMissing',
  /** The file has another datasetId than the one this device synced with. */
  otherDataset: 'otherDataset',
};

const TRANSIENT_PROBLEMS = [
  SYNC_PROBLEMS.unreachable,
  SYNC_PROBLEMS.notDownloaded,
  SYNC_PROBLEMS.conflict,
];
const FIRST_RETRY_DELAY_MS = 10 * 1000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** A transient problem needs nothing from the user and shows as Pending. */
export function isTransientProblem(problem) {
  return TRANSIENT_PROBLEMS.includes(problem);
}

export function isRetriedProblem(problem) {
  return isTransientProblem(problem) || problem === SYNC_PROBLEMS.failed;
}

/** Returns the delay that follows failureCount consecutive failures. */
export function getRetryDelayMs(failureCount) {
  return Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
}
