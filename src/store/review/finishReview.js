import omitBy from 'lodash-es/omitBy';
import {
  canRememberName,
  hasUserInput,
  validateDraft,
  validateTimerDraft,
} from '../../domain/entries/draft';
import { protectTriggerWords } from '../../domain/entries/draftNarrative';
import { hasErrors } from '../../domain/records/validation';
import {
  isTimer,
  MS_PER_MINUTE,
  toPaused,
  toRunning,
  toStopped,
} from '../../domain/timers/timer';
import { expandTriggerWords } from '../../domain/triggerWords/inlineExpansion';
import { draftChanged, draftRemoved, selectDraft } from '../drafts/draftsSlice';
import { selectDraftBillable } from '../drafts/selectDraftBillable';
import { selectEntry } from '../entries/entrySelectors';
import { selectProject } from '../projects/projectSelectors';
import { createId, saveRecords } from '../records/saveRecords';
import { startTimer } from '../timers/timerThunks';
import { selectTriggerWords } from '../triggerWords/triggerWordSelectors';
import { reviewClosed, selectReview } from './reviewSlice';

/** Expands the trigger word that ends the narrative, which no space has completed. */
function expandRemainingWords(draftId) {
  return (dispatch, getState) => {
    const { narrative, expandedSpans, triggerBillable } = selectDraft(
      getState(),
      draftId,
    );
    const expanded = expandTriggerWords({
      text: narrative,
      expandedSpans,
      triggerWords: selectTriggerWords(getState()),
    });
    if (expanded.text !== narrative) {
      const changes = {
        narrative: expanded.text,
        expandedSpans: protectTriggerWords(expanded.text),
        triggerBillable: expanded.triggerBillable ?? triggerBillable,
      };
      dispatch(draftChanged({ id: draftId, ...changes }));
    }
  };
}

function rememberName(draft, project) {
  return dispatch => {
    if (draft.shouldRememberName && canRememberName(draft, project)) {
      const aliases = [...project.aliases, draft.unmatchedName];
      dispatch(saveRecords({ projects: [{ id: project.id, aliases }] }));
    }
  };
}

/**
 * Passes the draft's entry fields to saveFields(draft, fields) and removes the
 * draft when that returns true. A second tap finds no draft and does nothing.
 */
function finishDraft(draftId, validate, saveFields) {
  return (dispatch, getState) => {
    if (!selectDraft(getState(), draftId)) {
      return false;
    }
    dispatch(expandRemainingWords(draftId));
    const draft = selectDraft(getState(), draftId);
    const project = selectProject(getState(), draft.projectId);
    const fields = {
      projectId: draft.projectId,
      date: draft.date,
      narrative: draft.narrative.trim(),
      billable: selectDraftBillable(getState(), draft),
    };
    if (
      hasErrors(validate(draft, project)) ||
      !dispatch(saveFields(draft, fields))
    ) {
      return false;
    }
    dispatch(rememberName(draft, project));
    dispatch(draftRemoved(draftId));
    return true;
  };
}

/** Returns the time fields that a draft gives to entry, which may have changed since Review opened. */
function getTimeChanges(draft, entry) {
  if (draft.mode === 'stopTimer' || entry?.deleted) {
    return { ...toStopped(draft.durationMin), deleted: false };
  }
  if (entry && draft.durationMin === draft.initial.durationMin) {
    return {};
  }
  if (!entry || !isTimer(entry)) {
    return {
      durationMin: draft.durationMin ?? 0,
      source: entry?.source ?? draft.source,
    };
  }
  const elapsedMs = (draft.durationMin ?? 0) * MS_PER_MINUTE;
  return entry.state === 'running'
    ? toRunning(elapsedMs, Date.now())
    : toPaused(elapsedMs);
}

/** Keeps an edit from reverting what sync changed in the other fields meanwhile. */
function omitUnchangedFields(fields, { initial }) {
  const initialFields = { ...initial, billable: initial.explicitBillable };
  return omitBy(fields, (value, name) => value === initialFields[name]);
}

/** Saves a draft as its mode says. Returns false when it is invalid or already saved. */
export function saveDraft(draftId) {
  return finishDraft(
    draftId,
    validateDraft,
    (draft, fields) => (dispatch, getState) => {
      const entry = selectEntry(getState(), draft.entryId);
      const changedFields =
        entry && !entry.deleted ? omitUnchangedFields(fields, draft) : fields;
      dispatch(
        saveRecords({
          entries: [
            {
              id: entry?.id ?? createId(),
              ...changedFields,
              ...getTimeChanges(draft, entry),
            },
          ],
        }),
      );
      return true;
    },
  );
}

/** Starts a timer from a draft, whose duration is the starting time. Returns false when none started. */
export function startDraftTimer(draftId) {
  return finishDraft(draftId, validateTimerDraft, (draft, fields) =>
    startTimer({
      ...fields,
      elapsedMs: (draft.durationMin ?? 0) * MS_PER_MINUTE,
    }),
  );
}

/** Ends the review. New entries stay as drafts; an edit, whose loss the user has confirmed, does not. */
export function closeReview() {
  return (dispatch, getState) => {
    const drafts = selectReview(getState()).draftIds.map(id =>
      selectDraft(getState(), id),
    );
    dispatch(reviewClosed());
    for (const draft of drafts) {
      if (draft && (draft.mode !== 'create' || !hasUserInput(draft))) {
        dispatch(draftRemoved(draft.id));
      }
    }
  };
}
