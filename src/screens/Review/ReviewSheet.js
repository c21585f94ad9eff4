import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from '../../components/common/Sheet';
import { useToast } from '../../context/ToastContext';
import { isDraftEdited } from '../../domain/entries/draft';
import { closeReview } from '../../store/review/finishReview';
import {
  selectReview,
  selectReviewedDraft,
} from '../../store/review/reviewSlice';
import { ReviewPages } from './ReviewPages';
import { useTriggerWordsNavigation } from './useTriggerWordsNavigation';

/** The app's one Review sheet. It is open while the review queue has a draft. */
export function ReviewSheet() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const draft = useSelector(selectReviewedDraft);
  const { draftIds, index } = useSelector(selectReview);
  const { isLeaving, requestTriggerWords, openTriggerWords } =
    useTriggerWordsNavigation();

  // An earlier toast would cover the sheet's title, and its action would replace the queue.
  useEffect(() => {
    if (draftIds.length > 0) {
      showToast(null);
    }
  }, [draftIds, showToast]);

  return (
    <Sheet
      contentKey={draft?.id}
      isOpen={draft !== undefined && !isLeaving}
      hasUnsavedChanges={
        draft !== undefined && draft.mode !== 'create' && isDraftEdited(draft)
      }
      onClose={isLeaving ? openTriggerWords : () => dispatch(closeReview())}
    >
      {draft && (
        <ReviewPages
          key={draft.id}
          draft={draft}
          position={{ index, count: draftIds.length }}
          onManageTemplates={requestTriggerWords}
        />
      )}
    </Sheet>
  );
}
