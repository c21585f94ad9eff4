import {
  getBilledMinutes,
  getElapsedMs,
  MAX_TIMER_COUNT,
  needsReviewBeforeStop,
  toPaused,
  toRunning,
  toStopped,
} from '../../domain/timers/timer';
import { selectToday } from '../device/deviceSlice';
import { draftRemoved, selectEntryDraft } from '../drafts/draftsSlice';
import { selectTimers } from '../entries/entrySelectors';
import { changeEntry } from '../entries/entryThunks';
import { createId } from '../records/saveRecords';
import { reviewEntry } from '../review/openReview';
import { selectSettings } from '../settings/settingsSlice';

// A notification can outlive its timer, so each transition looks the timer up again.
function findTimer(state, entryId) {
  return selectTimers(state).find(timer => timer.id === entryId);
}

export function selectCanStartTimer(state) {
  return selectTimers(state).length < MAX_TIMER_COUNT;
}

/** Starts a timer, dated today unless date is given. Returns false at the timer limit. */
export function startTimer({
  projectId,
  narrative,
  billable,
  date,
  elapsedMs = 0,
}) {
  return (dispatch, getState) => {
    if (!selectCanStartTimer(getState())) {
      return false;
    }
    const fields = {
      projectId,
      narrative,
      billable,
      date: date ?? selectToday(getState()),
      source: 'timer',
    };
    dispatch(
      changeEntry(createId(), {
        ...fields,
        ...toRunning(elapsedMs, Date.now()),
      }),
    );
    return true;
  };
}

export function pauseTimer(entryId) {
  return (dispatch, getState) => {
    const timer = findTimer(getState(), entryId);
    if (timer?.state === 'running') {
      dispatch(changeEntry(entryId, toPaused(getElapsedMs(timer, Date.now()))));
    }
  };
}

export function resumeTimer(entryId) {
  return (dispatch, getState) => {
    const timer = findTimer(getState(), entryId);
    if (timer?.state === 'paused') {
      dispatch(changeEntry(entryId, toRunning(timer.elapsedMs, Date.now())));
      // A review that was opened to stop the timer holds a duration that is now too short.
      const draft = selectEntryDraft(getState(), entryId);
      if (draft?.mode === 'stopTimer') {
        dispatch(draftRemoved(draft.id));
      }
    }
  };
}

/**
 * Saves the timer as an entry and returns the billed minutes. A timer that ran
 * too long is paused and opened in Review instead, and the result is null.
 */
export function stopTimer(entryId) {
  return (dispatch, getState) => {
    const timer = findTimer(getState(), entryId);
    if (!timer) {
      return null;
    }
    const nowMs = Date.now();
    if (needsReviewBeforeStop(timer, nowMs)) {
      dispatch(pauseTimer(entryId));
      dispatch(reviewEntry(timer, 'stopTimer'));
      return null;
    }
    const durationMin = getBilledMinutes(
      getElapsedMs(timer, nowMs),
      selectSettings(getState()).roundingMin,
    );
    dispatch(changeEntry(entryId, toStopped(durationMin)));
    return durationMin;
  };
}
