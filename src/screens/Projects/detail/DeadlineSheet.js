import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/FormTextField';
import { IconButton } from '../../../components/common/IconButton';
import { Sheet } from '../../../components/common/Sheet';
import { SheetPage } from '../../../components/common/SheetPage';
import {
  getDeadlineFormValues,
  validateDeadlineForm,
} from '../../../domain/projects/deadlineForm';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { FormDateField } from '../edit/FormDateField';

/**
 * Edits deadline, or a new one when it is undefined. It opens on mount; unmount
 * it in onClose. onSave receives `{ initialValues, editedValues }`.
 */
export function DeadlineSheet({ deadline, onSave, onDelete, onClose }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const [initialValues] = useState(() => getDeadlineFormValues(deadline));
  const { control, handleSubmit, formState } = useValidatedForm({
    defaultValues: initialValues,
    validate: validateDeadlineForm,
  });

  const submitForm = handleSubmit(editedValues => {
    setIsOpen(false);
    onSave({ initialValues, editedValues });
  });

  function handleDelete() {
    setIsOpen(false);
    onDelete();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty && isOpen}
    >
      <SheetPage
        title={t(`projects.deadlines.${deadline ? 'edit' : 'add'}`)}
        action={
          deadline && (
            <IconButton
              icon={Trash2}
              variant="plainDanger"
              label={t('projects.deadlines.delete')}
              onPress={handleDelete}
            />
          )
        }
        footer={<Button title={t('common.save')} onPress={submitForm} />}
      >
        <FormTextField
          control={control}
          name="title"
          label={t('projects.deadlines.titleField')}
          placeholder={t('projects.deadlines.titlePlaceholder')}
          enterKeyHint="done"
        />
        <FormDateField
          control={control}
          name="date"
          label={t('projects.deadlines.date')}
          placeholder={t('projects.deadlines.datePlaceholder')}
        />
        <FormDateField
          control={control}
          name="time"
          mode="time"
          label={t('projects.deadlines.time')}
          placeholder={t('projects.deadlines.timePlaceholder')}
          clearLabel={t('projects.deadlines.clearTime')}
        />
      </SheetPage>
    </Sheet>
  );
}
