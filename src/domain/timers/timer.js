/**
 * A timer is an entry whose state is `running` or `paused`. elapsedMs holds the
 * time before the current run, which began at timerStartedAt. Each transition
 * returns the entry fields that change.
 */
import { roundUpDuration } from '../entries/hours';

export const MAX_TIMER_COUNT = 5;
export const MS_PER_MINUTE = 60000;

// A timer that ran longer than this was probably forgotten.
const REVIEW_THRESHOLD_MS = 8 * 60 * MS_PER_MINUTE;

export function isTimer(entry) {
  return entry.state === 'running' || entry.state === 'paused';
}

export function getElapsedMs(timer, nowMs) {
  const currentRunMs =
    timer.state === 'running'
      ? Math.max(0, nowMs - Date.parse(timer.timerStartedAt))
      : 0;
  return timer.elapsedMs + currentRunMs;
}

/** Returns the minutes that elapsedMs bills: whole seconds, rounded up, and at least one increment. */
export function getBilledMinutes(elapsedMs, roundingMin) {
  const elapsedMin = Math.floor(elapsedMs / 1000) / 60;
  return Math.max(roundingMin, roundUpDuration(elapsedMin, roundingMin));
}

export function needsReviewBeforeStop(timer, nowMs) {
  return getElapsedMs(timer, nowMs) > REVIEW_THRESHOLD_MS;
}

export function toRunning(elapsedMs, nowMs) {
  return {
    state: 'running',
    durationMin: 0,
    elapsedMs,
    timerStartedAt: new Date(nowMs).toISOString(),
  };
}

export function toPaused(elapsedMs) {
  return { state: 'paused', durationMin: 0, elapsedMs, timerStartedAt: null };
}

export function toStopped(durationMin) {
  return { state: 'saved', durationMin, elapsedMs: null, timerStartedAt: null };
}

/** Formats elapsedMs as `H:MM:SS`. */
export function formatClock(elapsedMs) {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}
