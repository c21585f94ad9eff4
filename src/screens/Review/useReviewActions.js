import mapValues from 'lodash-es/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { hasUserInput } from '../../domain/entries/draft';
import { MAX_TIMER_COUNT } from '../../domain/timers/timer';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import {
  draftRemoved,
  draftsAdded,
  selectDraft,
} from '../../store/drafts/draftsSlice';
import { selectEntry } from '../../store/entries/entrySelectors';
import { saveDraft, startDraftTimer } from '../../store/review/finishReview';
import { selectCanStartTimer } from '../../store/timers/timerThunks';

// The next draft of a queue appears under the finger, so the second tap of a double tap must not reach it.
const DOUBLE_TAP_MS = 400;

/** The actions that end the review of draft. */
export function useReviewActions(draft, position) {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { haptics } = useServices();
  const showToast = useToast();
  const confirmSaved = useSavedFeedback();
  const entryActions = useEntryActions();
  const [enabledAtMs] = useState(() =>
    position.index > 0 ? Date.now() + DOUBLE_TAP_MS : 0,
  );

  function closeAndRun(runEntryAction) {
    dispatch(draftRemoved(draft.id));
    const entry = selectEntry(getState(), draft.entryId);
    if (entry) {
      runEntryAction(entry);
    }
  }

  const actions = {
    save() {
      if (dispatch(saveDraft(draft.id)) && draft.mode !== 'editTimer') {
        confirmSaved(draft);
      }
    },
    startTimer() {
      if (!selectCanStartTimer(getState())) {
        showToast({
          message: t('log.timerLimit', { maxCount: MAX_TIMER_COUNT }),
        });
      } else if (dispatch(startDraftTimer(draft.id))) {
        haptics.play('save');
        showToast({ message: t('log.timerStarted') });
      }
    },
    discard() {
      closeAndRun(entryActions.deleteEntry);
      if (draft.mode === 'create' && hasUserInput(draft)) {
        showToast({
          message: t('review.discarded'),
          onAction: () => dispatch(draftsAdded([draft])),
        });
      }
    },
    repeat: () => closeAndRun(entryActions.repeatEntry),
    continueAsTimer: () => closeAndRun(entryActions.startTimerFrom),
  };

  return mapValues(actions, runAction => () => {
    if (Date.now() >= enabledAtMs && selectDraft(getState(), draft.id)) {
      runAction();
    }
  });
}
