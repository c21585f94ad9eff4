import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from '../../components/common/Sheet';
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
  const draft = useSelector(selectReviewedDraft);
  const { draftIds, index } = useSelector(selectReview);
  const { isLeaving, requestTriggerWords, openTriggerWords } =
    useTriggerWordsNavigation();

  return (
    <Sheet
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
