import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { hasUserInput } from '../../domain/entries/draft';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useEntryFeedback } from '../../hooks/useEntryFeedback';
import { draftRemoved } from '../../store/drafts/draftsSlice';
import { selectEntry } from '../../store/entries/entrySelectors';
import { saveDraft, startDraftTimer } from '../../store/review/finishReview';
import { restoreDraft } from '../../store/review/openReview';

/** The actions that end the review of draft. */
export function useReviewActions(draft) {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const showToast = useToast();
  const feedback = useEntryFeedback();
  const entryActions = useEntryActions();

  function closeAndRun(runEntryAction) {
    dispatch(draftRemoved(draft.id));
    const entry = selectEntry(getState(), draft.entryId);
    if (entry) {
      runEntryAction(entry);
    }
  }

  return {
    save() {
      if (dispatch(saveDraft(draft.id)) && draft.mode !== 'editTimer') {
        feedback.showSaved(draft);
      }
    },
    startTimer: () =>
      feedback.showTimerResult(dispatch(startDraftTimer(draft.id))),
    discard() {
      closeAndRun(entryActions.deleteEntry);
      if (draft.mode === 'create' && hasUserInput(draft)) {
        showToast({
          message: t('review.discarded'),
          onAction: () => dispatch(restoreDraft(draft)),
        });
      }
    },
    repeat: () => closeAndRun(entryActions.repeatEntry),
    continueAsTimer: () => closeAndRun(entryActions.startTimerFrom),
  };
}
