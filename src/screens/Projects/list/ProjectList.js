import Briefcase from 'lucide-react-native/icons/briefcase';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SearchField } from '../../../components/common/SearchField';
import { selectProjectGroups } from '../../../store/projects/projectListSelectors';
import { selectProjectSearchTextById } from '../../../store/projects/projectSelectors';
import { SPACING } from '../../../theme/metrics';
import { EmptyList } from './EmptyList';
import { GroupedProjectList } from './GroupedProjectList';
import { NoMatches } from './NoMatches';
import { searchProjectGroups } from './projectListItems';
import { useListSearch } from './useListSearch';

export function ProjectList({ selectedId, onOpen, onAdd }) {
  const { t } = useTranslation();
  const { query, setQuery, deferredQuery, listRef } = useListSearch();
  const groups = useSelector(selectProjectGroups);
  const searchTextById = useSelector(selectProjectSearchTextById);
  const matchingGroups = useMemo(
    () => searchProjectGroups(groups, searchTextById, deferredQuery),
    [groups, searchTextById, deferredQuery],
  );

  if (groups.length === 0) {
    return (
      <EmptyList
        icon={Briefcase}
        title={t('projects.list.emptyTitle')}
        message={t('projects.list.emptyMessage')}
        addTitle={t('projects.list.add')}
        onAdd={onAdd}
      />
    );
  }
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('projects.list.search')}
        style={styles.search}
      />
      <GroupedProjectList
        ref={listRef}
        groups={matchingGroups}
        selectedId={selectedId}
        onOpen={onOpen}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <NoMatches
            title={t('projects.list.noMatchesTitle')}
            message={t('projects.list.noMatchesMessage')}
            onClear={() => setQuery('')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: 2 },
});
