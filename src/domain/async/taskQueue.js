import noop from 'lodash-es/noop';

/** Returns a function that runs an async task after all earlier ones settle, and resolves its result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // Keeping the result would keep a large value in memory.
    lastTask = result.then(noop, noop);
    return result;
  };
}
