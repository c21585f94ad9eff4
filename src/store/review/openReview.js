import pick from 'lodash-es/pick';
import {
  createDraft,
  getEntryFields,
  isDraftEdited,
} from '../../domain/entries/draft';
import {
  getBilledMinutes,
  getElapsedMs,
  isTimer,
} from '../../domain/timers/timer';
import { selectToday } from '../device/deviceSlice';
import {
  draftChanged,
  draftRemoved,
  draftsAdded,
  selectEntryDraft,
} from '../drafts/draftsSlice';
import { createId } from '../records/saveRecords';
import { selectSettings } from '../settings/settingsSlice';
import { reviewOpened } from './reviewSlice';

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

/** Opens Review on a saved entry or a timer. mode is a draft mode. */
export function reviewEntry(
  entry,
  mode = isTimer(entry) ? 'editTimer' : 'edit',
) {
  return (dispatch, getState) => {
    // A draft of this entry remains when the app was killed during an edit.
    const previousDraft = selectEntryDraft(getState(), entry.id);
    if (previousDraft?.mode === mode && isDraftEdited(previousDraft)) {
      dispatch(reviewOpened([previousDraft.id]));
      return;
    }
    if (previousDraft) {
      dispatch(draftRemoved(previousDraft.id));
    }
    const { roundingMin } = selectSettings(getState());
    const durationMin = isTimer(entry)
      ? getBilledMinutes(getElapsedMs(entry, Date.now()), roundingMin)
      : entry.durationMin;

    dispatch(
      reviewNewEntry({
        ...getEntryFields(entry),
        durationMin,
        mode,
        entryId: entry.id,
      }),
    );
    if (
      previousDraft &&
      previousDraft.narrative !== previousDraft.initial.narrative
    ) {
      const { id } = selectEntryDraft(getState(), entry.id);
      dispatch(
        draftChanged({
          id,
          ...pick(previousDraft, ['narrative', 'expandedSpans']),
        }),
      );
    }
  };
}
