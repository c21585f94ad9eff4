import { useEffect, useReducer } from 'react';
import { getElapsedMs } from '../domain/timers/timer';

/** Returns the elapsed time of timer and re-renders its caller at each whole second while it runs. */
export function useElapsedMs(timer) {
  const [, rerender] = useReducer(renderCount => renderCount + 1, 0);
  const elapsedMs = getElapsedMs(timer, Date.now());

  useEffect(() => {
    if (timer.state !== 'running') {
      return undefined;
    }
    const timeoutId = setTimeout(rerender, 1000 - (elapsedMs % 1000));
    return () => clearTimeout(timeoutId);
  });

  return elapsedMs;
}
