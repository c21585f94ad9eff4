import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { SearchField } from '../../components/common/SearchField';
import { SectionLabel } from '../../components/common/SectionLabel';
import { VirtualList } from '../../components/common/VirtualList';
import { searchClients } from '../../domain/projects/searchClients';
import { useFormatter } from '../../hooks/useFormatter';
import { selectClients } from '../../store/projects/projectSelectors';
import { SPACING } from '../../theme/metrics';
import { EmptyList } from '../Projects/list/EmptyList';
import { NoMatches } from '../Projects/list/NoMatches';
import { useListSearch } from '../Projects/list/useListSearch';
import { ClientRow } from './ClientRow';

function ClientListHeading({ clientCount }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  return (
    <SectionLabel
      title={t('projects.clients.count', { total: formatCount(clientCount) })}
      trailing={
        <AppText variant="small" color="textSecondary" style={styles.caption}>
          {t('projects.clients.hoursCaption')}
        </AppText>
      }
      style={styles.heading}
    />
  );
}

export function ClientList({ selectedId, onOpen, onAdd }) {
  const { t } = useTranslation();
  const { query, setQuery, deferredQuery, listRef } = useListSearch();
  const clients = useSelector(selectClients);
  const matches = useMemo(
    () => searchClients(clients, deferredQuery),
    [clients, deferredQuery],
  );

  if (clients.length === 0) {
    return (
      <EmptyList
        icon={Users}
        title={t('projects.clients.emptyTitle')}
        message={t('projects.clients.emptyMessage')}
        addTitle={t('projects.clients.add')}
        onAdd={onAdd}
      />
    );
  }
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('projects.clients.search')}
        style={styles.search}
      />
      <VirtualList
        ref={listRef}
        data={matches}
        renderItem={({ item, index }) => (
          <ClientRow
            client={item}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            isSelected={item.id === selectedId}
            onOpen={onOpen}
          />
        )}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          matches.length > 0 ? (
            <ClientListHeading clientCount={matches.length} />
          ) : null
        }
        ListEmptyComponent={
          <NoMatches
            title={t('projects.clients.noMatchesTitle')}
            message={t('projects.clients.noMatchesMessage')}
            onClear={() => setQuery('')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: 2 },
  heading: { paddingTop: 14 },
  caption: { maxWidth: '50%', textAlign: 'right' },
});
