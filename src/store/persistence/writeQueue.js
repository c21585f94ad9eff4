import { createTaskQueue } from '../../domain/async/taskQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60000;

/**
 * Writes the latest state, one write at a time, and retries a failed write
 * with backoff. onFailureChanged receives true when writes start to fail and
 * false when they recover.
 */
export function createWriteQueue(partitionedStorage, onFailureChanged) {
  const enqueueTask = createTaskQueue();
  let latestState = null;
  let failureCount = 0;
  let retryTimeout = null;

  function recordSuccess() {
    clearTimeout(retryTimeout);
    if (failureCount > 0) {
      failureCount = 0;
      onFailureChanged(false);
    }
  }

  function recordFailure() {
    clearTimeout(retryTimeout);
    retryTimeout = setTimeout(
      flush,
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    );
    failureCount += 1;
    if (failureCount === 1) {
      onFailureChanged(true);
    }
  }

  async function writeLatestState() {
    const state = latestState;
    if (state === null) {
      return true;
    }
    try {
      await partitionedStorage.writeState(state);
    } catch {
      recordFailure();
      return false;
    }
    if (latestState === state) {
      latestState = null;
    }
    recordSuccess();
    return true;
  }

  /** Resolves true when the latest state is written, and false when the write fails. */
  function flush() {
    return enqueueTask(writeLatestState);
  }

  function write(state) {
    latestState = state;
    return flush();
  }

  /** Empties storage and calls onCleared before any later write can start. */
  function clear(onCleared) {
    return enqueueTask(async () => {
      await partitionedStorage.clear();
      latestState = null;
      recordSuccess();
      onCleared();
    });
  }

  return { write, flush, clear };
}
