import Briefcase from 'lucide-react-native/icons/briefcase';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListSearch } from '../../../components/common/ListSearch';
import { useLayout } from '../../../hooks/useLayout';
import { selectProjectGroups } from '../../../store/projects/projectListSelectors';
import { selectProjectSearchTextById } from '../../../store/projects/projectSelectors';
import { EmptyList } from './EmptyList';
import { GroupedProjectList } from './GroupedProjectList';
import { NoMatches } from './NoMatches';
import { searchProjectGroups } from './projectListItems';

const ProjectResults = memo(function ProjectResults({
  query,
  onClear,
  ...listProps
}) {
  const { t } = useTranslation();
  const groups = useSelector(selectProjectGroups);
  const searchTextById = useSelector(selectProjectSearchTextById);
  const matchingGroups = useMemo(
    () => searchProjectGroups(groups, searchTextById, query),
    [groups, searchTextById, query],
  );
  return (
    <GroupedProjectList
      groups={matchingGroups}
      query={query}
      ListEmptyComponent={
        <NoMatches
          title={t('projects.list.noMatchesTitle')}
          message={t('projects.list.noMatchesMessage')}
          onClear={onClear}
        />
      }
      {...listProps}
    />
  );
});

export function ProjectList({ selectedId, onOpen, onAdd }) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const isEmpty = useSelector(state => selectProjectGroups(state).length === 0);
  return isEmpty ? (
    <EmptyList
      icon={Briefcase}
      title={t('projects.list.emptyTitle')}
      message={t('projects.list.emptyMessage')}
      addTitle={t('projects.list.add')}
      onAdd={onAdd}
    />
  ) : (
    <ListSearch
      placeholder={t(`projects.list.${isStacked ? 'searchShort' : 'search'}`)}
      Results={ProjectResults}
      selectedId={selectedId}
      onOpen={onOpen}
    />
  );
}
