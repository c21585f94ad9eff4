import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { MissingRecord } from '../../../components/projects/MissingRecord';
import { useProjectWithClient } from '../../../hooks/useProjectWithClient';
import { ProjectEntryList } from './ProjectEntryList';
import { ProjectMenu } from './ProjectMenu';
import { ProjectOverview } from './ProjectOverview';
import { useProjectActions } from './useProjectActions';

function ExistingProjectDetail({ project, client, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useProjectActions(project, onBack);
  return (
    <>
      <ScreenHeader
        title={project.name}
        eyebrow={client.name}
        onBack={onBack}
        actions={
          <>
            <IconButton
              icon={Pencil}
              label={t('projects.detail.edit')}
              onPress={() =>
                navigation.navigate('ProjectEdit', { projectId: project.id })
              }
            />
            <ProjectMenu project={project} actions={actions} />
          </>
        }
      />
      <ProjectEntryList
        project={project}
        header={
          <ProjectOverview
            project={project}
            client={client}
            onReopen={actions.reopen}
          />
        }
      />
    </>
  );
}

/** The content of the ProjectDetail screen or, without onBack, of a tablet's second pane. */
export function ProjectDetail({ id, onBack }) {
  const { t } = useTranslation();
  const { project, client } = useProjectWithClient(id);
  return project ? (
    <ExistingProjectDetail project={project} client={client} onBack={onBack} />
  ) : (
    <MissingRecord
      screenTitle={t('projects.detail.title')}
      title={t('projects.detail.missingTitle')}
      onBack={onBack}
    />
  );
}
