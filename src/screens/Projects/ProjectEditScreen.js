import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectProject } from '../../store/projects/projectSelectors';
import { ProjectFormFields } from './edit/ProjectFormFields';
import { useProjectForm } from './edit/useProjectForm';

/** Edits `params.projectId`, or creates a project, for `params.clientId` when given. */
export function ProjectEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, clientId } = route.params ?? {};
  const isNew = projectId === undefined;
  const project = useSelector(state => selectProject(state, projectId));
  const { form, saveEdits } = useProjectForm({ projectId, clientId });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);

  const submitForm = form.handleSubmit(editedValues => {
    const savedId = saveEdits(editedValues);
    leaveScreen(() =>
      isNew
        ? navigation.replace('ProjectDetail', { projectId: savedId })
        : navigation.goBack(),
    );
  });

  return (
    <Screen
      title={t(isNew ? 'projects.form.newTitle' : 'projects.form.editTitle')}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          title={t('common.save')}
          isDisabled={isSubmitting || isSubmitSuccessful}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        {!isNew && !project && (
          <Notice message={t('projects.form.deletedMessage')} />
        )}
        <ProjectFormFields
          form={form}
          deadlines={project?.deadlines}
          isNew={isNew}
        />
      </ScrollContent>
    </Screen>
  );
}
