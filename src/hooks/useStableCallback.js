import { useCallback, useRef } from 'react';

/** Returns a function that never changes and calls the latest callback, for libraries that keep their first handler. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  callbackRef.current = callback;
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
