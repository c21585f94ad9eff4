import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useSheetEdits } from '../../context/SheetEditsContext';
import { validateProjectForm } from '../../domain/projects/projectForm';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  selectClients,
  selectProjects,
} from '../../store/projects/projectSelectors';
import { saveProjectForm } from '../../store/projects/saveProjectForm';
import { Button } from '../common/Button';
import { SheetPage } from '../common/SheetPage';
import { ClientNameField } from './ClientNameField';
import { ProjectNameField } from './ProjectNameField';

/** A sheet page that creates a project, and its client when that is new. */
export function NewProjectPage({
  initialName = '',
  initialClientName = '',
  submitTitle,
  onCreate,
  onBack,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const clients = useSelector(selectClients);
  const projects = useSelector(selectProjects);
  const { control, handleSubmit, setFocus, formState } = useValidatedForm({
    defaultValues: { name: initialName, clientName: initialClientName },
    validate: values => validateProjectForm(values, { clients, projects }),
  });
  useSheetEdits(formState.isDirty);
  const submitForm = handleSubmit(values =>
    onCreate(dispatch(saveProjectForm(values))),
  );

  return (
    <SheetPage
      title={t('review.picker.newProject')}
      onBack={onBack}
      footer={
        <Button
          title={submitTitle ?? t('review.picker.create')}
          isDisabled={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ProjectNameField
        control={control}
        onSubmitEditing={() => setFocus('clientName')}
      />
      <ClientNameField
        control={control}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </SheetPage>
  );
}
