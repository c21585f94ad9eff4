import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { MissingRecord } from '../../components/projects/MissingRecord';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { deleteClient, restoreClient } from '../../store/projects/clientThunks';
import {
  selectClientProjectGroups,
  selectClientProjects,
} from '../../store/projects/projectListSelectors';
import { selectClient } from '../../store/projects/projectSelectors';
import { SPACING } from '../../theme/metrics';
import { GroupedProjectList } from '../Projects/list/GroupedProjectList';
import { ClientOverview } from './ClientOverview';

function DeleteClientButton({ client, onDeleted }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const showToast = useToast();
  const projectCount = useSelector(
    state => selectClientProjects(state, client.id).length,
  );

  function handlePress() {
    if (!dispatch(deleteClient(client.id))) {
      showDialog({
        title: t('projects.clients.deleteBlockedTitle'),
        message: t('projects.clients.deleteBlockedMessage', {
          name: client.name,
          count: projectCount,
        }),
      });
      return;
    }
    onDeleted?.();
    showToast({
      message: t('projects.clients.deleted'),
      onAction: () => dispatch(restoreClient(client.id)),
    });
  }

  return (
    <IconButton
      icon={Trash2}
      variant="danger"
      label={t('projects.clients.delete')}
      onPress={handlePress}
    />
  );
}

/** The content of the ClientDetail screen or, without onBack, of a tablet's second pane. */
export function ClientDetail({ id, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useSelector(state => selectClient(state, id));
  const groups = useSelector(state => selectClientProjectGroups(state, id));
  const openProject = useCallback(
    projectId => navigation.navigate('ProjectDetail', { projectId }),
    [navigation],
  );

  if (!client) {
    return (
      <MissingRecord
        screenTitle={t('projects.clients.title')}
        title={t('projects.clients.missingTitle')}
        onBack={onBack}
      />
    );
  }
  return (
    <>
      <ScreenHeader
        title={client.name}
        eyebrow={t('projects.clients.title')}
        onBack={onBack}
        actions={
          <>
            <IconButton
              icon={Pencil}
              label={t('projects.clients.edit')}
              onPress={() =>
                navigation.navigate('ClientEdit', { clientId: id })
              }
            />
            <DeleteClientButton client={client} onDeleted={onBack} />
          </>
        }
      />
      <GroupedProjectList
        groups={groups}
        subtitle="matterNumber"
        onOpen={openProject}
        ListHeaderComponent={<ClientOverview client={client} />}
        ListEmptyComponent={
          <Card style={styles.empty}>
            <EmptyState
              icon={Briefcase}
              title={t('projects.clients.noProjectsTitle')}
              message={t('projects.clients.noProjectsMessage')}
            />
          </Card>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ empty: { marginTop: SPACING.gap } });
