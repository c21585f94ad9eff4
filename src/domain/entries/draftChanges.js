import omitBy from 'lodash-es/omitBy';
import {
  isTimer,
  MS_PER_MINUTE,
  toPaused,
  toRunning,
  toStopped,
} from '../timers/timer';

export function getWholeMinutes(draft) {
  return Math.ceil(draft.durationMin ?? 0);
}

export function getDraftFields(draft, billable) {
  return {
    projectId: draft.projectId,
    date: draft.date,
    narrative: draft.narrative.trim(),
    billable,
  };
}

/** Keeps an edit from reverting what sync changed in the other fields meanwhile. */
function getEditedFields(draft, billable) {
  const initialFields = getDraftFields(
    draft.initial,
    draft.initial.explicitBillable,
  );
  return omitBy(
    getDraftFields(draft, billable),
    (value, name) => value === initialFields[name],
  );
}

function getEditedTime(draft, entry, nowMs) {
  const durationMin = getWholeMinutes(draft);
  if (draft.mode === 'stopTimer') {
    return toStopped(durationMin);
  }
  if (draft.durationMin === draft.initial.durationMin) {
    return {};
  }
  if (!isTimer(entry)) {
    return { durationMin };
  }
  const elapsedMs = durationMin * MS_PER_MINUTE;
  return entry.state === 'running'
    ? toRunning(elapsedMs, nowMs)
    : toPaused(elapsedMs);
}

/** Returns what saving draft changes in entry, which is undefined for a new one. */
export function getEntryChanges({ draft, billable, entry, nowMs }) {
  if (entry && !entry.deleted) {
    return {
      ...getEditedFields(draft, billable),
      ...getEditedTime(draft, entry, nowMs),
    };
  }
  const fields = {
    ...getDraftFields(draft, billable),
    source: entry?.source ?? draft.source,
  };
  const durationMin = getWholeMinutes(draft);

  // Another device deleted the entry during the edit; saving brings it back.
  return entry
    ? { ...fields, ...toStopped(durationMin), deleted: false }
    : { ...fields, durationMin };
}
