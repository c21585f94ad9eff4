import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { useToast } from '../../context/ToastContext';
import {
  createFormValues,
  readFormValues,
  validateFormValues,
} from '../../domain/triggerWords/triggerWordForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  selectCustomTriggerWords,
  selectTriggerWord,
} from '../../store/triggerWords/triggerWordSelectors';
import { saveTriggerWord } from '../../store/triggerWords/triggerWordThunks';
import { DetailLayout } from './DetailLayout';
import { TriggerWordFields } from './TriggerWordFields';
import { TriggerWordPreview } from './TriggerWordPreview';
import { useDeleteTriggerWord } from './useDeleteTriggerWord';

/** Edits the custom word triggerWordId, or creates one, as a copy of sourceId when that is given. */
export function TriggerWordEditor({
  triggerWordId,
  sourceId,
  onBack,
  onDone,
  onDirtyChange,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const deleteWithUndo = useDeleteTriggerWord();
  const customTriggerWords = useSelector(selectCustomTriggerWords);
  const original = useSelector(state =>
    selectTriggerWord(state, triggerWordId ?? sourceId),
  );
  const form = useValidatedForm({
    defaultValues: createFormValues(original),
    validate: values =>
      validateFormValues(values, { id: triggerWordId, customTriggerWords }),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const fields = readFormValues(useWatch({ control: form.control }));
  const leaveScreen = useLeaveGuard(isDirty);

  useEffect(() => {
    onDirtyChange?.(isDirty);
    return () => onDirtyChange?.(false);
  }, [isDirty, onDirtyChange]);

  const handleSave = form.handleSubmit(() => {
    dispatch(saveTriggerWord({ id: triggerWordId, ...fields }));
    showToast({ message: t('triggerWords.saved', { word: fields.word }) });
    leaveScreen(onDone);
  });

  function handleDelete() {
    deleteWithUndo(original);
    leaveScreen(onDone);
  }

  return (
    <DetailLayout
      title={t(
        triggerWordId ? 'triggerWords.editor.editTitle' : 'triggerWords.add',
      )}
      onBack={onBack}
      actions={
        triggerWordId &&
        original && (
          <IconButton
            icon={Trash2}
            variant="danger"
            label={t('triggerWords.editor.delete')}
            onPress={handleDelete}
          />
        )
      }
      button={
        <Button
          title={t('common.save')}
          icon={Check}
          isDisabled={isSubmitting || isSubmitSuccessful}
          onPress={handleSave}
        />
      }
    >
      <TriggerWordPreview triggerWord={fields} />
      <TriggerWordFields form={form} word={fields.word} />
    </DetailLayout>
  );
}
