import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import {
  deleteTriggerWord,
  saveTriggerWord,
} from '../../store/triggerWords/triggerWordThunks';

/** Returns a function that deletes a custom word and offers Undo. */
export function useDeleteTriggerWord() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  return triggerWord => {
    dispatch(deleteTriggerWord(triggerWord.id));
    showToast({
      message: t('triggerWords.deleted', { word: triggerWord.word }),
      onAction: () => dispatch(saveTriggerWord(triggerWord)),
    });
  };
}
