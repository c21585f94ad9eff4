import { needsReviewBeforeStop } from '../timers/timer';

function getTimerStatus(timer, nowMs) {
  if (timer.state === 'running') {
    return 'running';
  }
  return needsReviewBeforeStop(timer, nowMs) ? 'needsReview' : 'paused';
}

/** Describes the notification of timer. Its id changes whenever its content does. */
export function describeTimer(timer, nowMs) {
  const chronometerStartMs =
    timer.state === 'running'
      ? Date.parse(timer.timerStartedAt) - timer.elapsedMs
      : null;
  return {
    id: `timer/${timer.id}/${timer.state}/${chronometerStartMs ?? timer.elapsedMs}`,
    entryId: timer.id,
    status: getTimerStatus(timer, nowMs),
    chronometerStartMs,
    createdAtMs: Date.parse(timer.createdAt),
    elapsedMs: timer.elapsedMs,
  };
}
