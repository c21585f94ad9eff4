import { useState } from 'react';

// Long enough to draw the busy state.
const RENDER_DELAY_MS = 50;

/**
 * Returns `[isBusy, runTask]` for work that blocks the JavaScript thread.
 * runTask(task) draws the busy state first, then settles as task() does.
 */
export function useBlockingTask() {
  const [isBusy, setIsBusy] = useState(false);

  async function runTask(task) {
    setIsBusy(true);
    await new Promise(resolve => setTimeout(resolve, RENDER_DELAY_MS));
    try {
      return await task();
    } finally {
      setIsBusy(false);
    }
  }

  return [isBusy, runTask];
}
