import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatProjectDetails } from '../../components/projects/formatProjectDetails';
import { useFormatter } from '../../hooks/useFormatter';
import { selectLookups } from '../../store/reports/reportSelectors';

/** Returns `{ title, subtitle, client }` for the client id, project id or date in groupId. */
export function useGroupIdentity(groupBy, groupId) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { projectsById, clientsById } = useSelector(selectLookups);

  if (groupBy === 'date') {
    return { title: formatDay(groupId) };
  }
  if (groupBy === 'client') {
    const client = clientsById[groupId];
    return { title: client?.name ?? t('common.deleted.clients'), client };
  }
  const project = projectsById[groupId];
  if (!project) {
    return { title: t('common.deleted.projects') };
  }
  const client = clientsById[project.clientId];
  return {
    title: project.name,
    subtitle: formatProjectDetails(project, client),
    client,
  };
}
