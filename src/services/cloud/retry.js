import { CLOUD_ERROR_CODES, CloudError } from '../../domain/cloud/cloudErrors';

const MAX_ATTEMPT_COUNT = 4;

/** Runs operation until it succeeds or fails permanently, with exponential backoff and jitter. */
export async function runWithRetries(operation, { isRetryable, retryDelayMs }) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isRetryable(error)) {
        throw error;
      }
    }
    const delayMs = retryDelayMs * (2 ** (attemptCount - 1) + Math.random());
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
}

/** Runs operation(signal). After timeoutMs it rejects with `unreachable` and aborts signal. */
export async function runWithTimeout(operation, timeoutMs) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const message = `No response within ${timeoutMs} ms`;
      reject(new CloudError(CLOUD_ERROR_CODES.unreachable, message));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
