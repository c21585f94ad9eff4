import {
  canRememberName,
  hasUserInput,
  validateDraft,
  validateTimerDraft,
} from '../../domain/entries/draft';
import {
  getDraftFields,
  getEntryChanges,
  getWholeMinutes,
} from '../../domain/entries/draftChanges';
import { hasErrors } from '../../domain/records/validation';
import { MS_PER_MINUTE } from '../../domain/timers/timer';
import { draftRemoved, selectDraft } from '../drafts/draftsSlice';
import { expandFinalTriggerWord } from '../drafts/draftThunks';
import { selectDraftBillable } from '../drafts/selectDraftBillable';
import { selectEntry } from '../entries/entrySelectors';
import { changeEntry } from '../entries/entryThunks';
import { selectProject } from '../projects/projectSelectors';
import { createId, saveRecords } from '../records/saveRecords';
import { startTimer } from '../timers/timerThunks';
import { reviewClosed, selectReview } from './reviewSlice';

/** Returns the draft in its final form, or null when it fails validate or no longer exists. */
function completeDraft(draftId, validate) {
  return (dispatch, getState) => {
    if (!selectDraft(getState(), draftId)) {
      return null;
    }
    dispatch(expandFinalTriggerWord(draftId));
    const draft = selectDraft(getState(), draftId);
    return hasErrors(
      validate(draft, selectProject(getState(), draft.projectId)),
    )
      ? null
      : draft;
  };
}

function removeUsedDraft(draft) {
  return (dispatch, getState) => {
    const project = selectProject(getState(), draft.projectId);
    if (draft.shouldRememberName && canRememberName(draft, project)) {
      dispatch(
        saveRecords({
          projects: [
            {
              id: project.id,
              aliases: [...project.aliases, draft.unmatchedName],
            },
          ],
        }),
      );
    }
    dispatch(draftRemoved(draft.id));
  };
}

/** Saves a draft as its mode says. Returns false when it is invalid or already saved. */
export function saveDraft(draftId) {
  return (dispatch, getState) => {
    const draft = dispatch(completeDraft(draftId, validateDraft));
    if (!draft) {
      return false;
    }
    const entry = selectEntry(getState(), draft.entryId);
    const billable = selectDraftBillable(getState(), draft);
    dispatch(
      changeEntry(
        entry?.id ?? createId(),
        getEntryChanges({ draft, billable, entry, nowMs: Date.now() }),
      ),
    );
    dispatch(removeUsedDraft(draft));
    return true;
  };
}

/** Starts a timer from a draft, whose duration is the starting time. Returns false when none started. */
export function startDraftTimer(draftId) {
  return (dispatch, getState) => {
    const draft = dispatch(completeDraft(draftId, validateTimerDraft));
    if (!draft) {
      return false;
    }
    const fields = getDraftFields(
      draft,
      selectDraftBillable(getState(), draft),
    );
    const isStarted = dispatch(
      startTimer({
        ...fields,
        elapsedMs: getWholeMinutes(draft) * MS_PER_MINUTE,
      }),
    );
    if (isStarted) {
      dispatch(removeUsedDraft(draft));
    }
    return isStarted;
  };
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
