/** Creates an emitter that holds its latest value while it has no listener. */
export function createBufferedEmitter() {
  const listeners = new Set();
  let bufferedValue = null;

  function emit(value) {
    bufferedValue = listeners.size === 0 ? value : null;
    listeners.forEach(listener => listener(value));
  }

  function addListener(listener) {
    listeners.add(listener);
    if (bufferedValue !== null) {
      emit(bufferedValue);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return { emit, addListener };
}
