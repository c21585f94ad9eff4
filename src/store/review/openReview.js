import uniq from 'lodash-es/uniq';
import {
  copyEdits,
  createDraft,
  getEntryFields,
} from '../../domain/entries/draft';
import {
  getBilledMinutes,
  getElapsedMs,
  isTimer,
  MS_PER_MINUTE,
} from '../../domain/timers/timer';
import { selectToday } from '../device/deviceSlice';
import {
  draftRemoved,
  draftsAdded,
  selectDrafts,
  selectEntryDraft,
} from '../drafts/draftsSlice';
import { createId } from '../records/saveRecords';
import { selectSettings } from '../settings/settingsSlice';
import { reviewOpened, selectReview } from './reviewSlice';

/** Stores one draft for each item of fieldsList and opens them in Review. */
export function reviewNewDrafts(fieldsList) {
  return (dispatch, getState) => {
    const date = selectToday(getState());
    const drafts = fieldsList.map(fields =>
      createDraft(createId(), { date, ...fields }),
    );
    dispatch(draftsAdded(drafts));
    dispatch(reviewOpened(drafts.map(draft => draft.id)));
  };
}

/** Opens Review on a new entry with the given fields, such as `{ projectId }`. */
export function reviewNewEntry(fields) {
  return reviewNewDrafts([fields]);
}

/** A timer under edit shows its elapsed minutes, and one being stopped the minutes that it bills. */
function selectReviewedMinutes(state, entry, mode) {
  if (!isTimer(entry)) {
    return entry.durationMin;
  }
  const elapsedMs = getElapsedMs(entry, Date.now());
  return mode === 'stopTimer'
    ? getBilledMinutes(elapsedMs, selectSettings(state).roundingMin)
    : Math.floor(elapsedMs / MS_PER_MINUTE);
}

/** Opens Review on a saved entry or a timer. mode is a draft mode. */
export function reviewEntry(
  entry,
  mode = isTimer(entry) ? 'editTimer' : 'edit',
) {
  return (dispatch, getState) => {
    const durationMin = selectReviewedMinutes(getState(), entry, mode);
    const draft = createDraft(createId(), {
      ...getEntryFields(entry),
      durationMin,
      mode,
      entryId: entry.id,
    });

    // An earlier draft of the entry remains when the app was killed during an edit.
    const previousDraft = selectEntryDraft(getState(), entry.id);
    dispatch(
      draftsAdded([previousDraft ? copyEdits(previousDraft, draft) : draft]),
    );
    dispatch(reviewOpened([draft.id]));
    if (previousDraft) {
      dispatch(draftRemoved(previousDraft.id));
    }
  };
}

/** Opens a waiting draft, followed by the other waiting drafts of new entries. */
export function reviewWaitingDrafts(firstDraftId) {
  return (dispatch, getState) => {
    const newEntryDrafts = selectDrafts(getState()).filter(
      draft => draft.mode === 'create',
    );
    dispatch(
      reviewOpened(
        uniq([firstDraftId, ...newEntryDrafts.map(draft => draft.id)]),
      ),
    );
  };
}

/** Undoes Discard: the draft returns at the front of the queue. */
export function restoreDraft(draft) {
  return (dispatch, getState) => {
    const { draftIds, index } = selectReview(getState());
    dispatch(draftsAdded([draft]));
    dispatch(reviewOpened([draft.id, ...draftIds.slice(index)]));
  };
}
