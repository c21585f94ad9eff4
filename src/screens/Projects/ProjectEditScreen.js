import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectProject } from '../../store/projects/projectSelectors';
import { ProjectFormFields } from './edit/ProjectFormFields';
import { RecordFormScreen } from './edit/RecordFormScreen';
import { useProjectForm } from './edit/useProjectForm';

/**
 * Edits `params.projectId`, or creates a project, for `params.clientId` when
 * given. A new project opens its detail, unless `params.returnsAfterSave`.
 */
export function ProjectEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, clientId, returnsAfterSave } = route.params ?? {};
  const isNew = projectId === undefined;
  const project = useSelector(state => selectProject(state, projectId));
  const { form, saveEdits } = useProjectForm({ projectId, clientId });

  return (
    <RecordFormScreen
      title={t(isNew ? 'projects.form.newTitle' : 'projects.form.editTitle')}
      notice={!isNew && !project && t('projects.form.deletedMessage')}
      form={form}
      onSave={saveEdits}
      onSaved={savedId =>
        isNew && !returnsAfterSave
          ? navigation.replace('ProjectDetail', { projectId: savedId })
          : navigation.goBack()
      }
    >
      <ProjectFormFields
        form={form}
        deadlines={project?.deadlines}
        isNew={isNew}
      />
    </RecordFormScreen>
  );
}
