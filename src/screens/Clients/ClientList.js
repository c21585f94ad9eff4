import Users from 'lucide-react-native/icons/users';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { ListSearch } from '../../components/common/ListSearch';
import { ResultList } from '../../components/common/ResultList';
import { SectionLabel } from '../../components/common/SectionLabel';
import { searchClients } from '../../domain/projects/searchClients';
import { useFormatter } from '../../hooks/useFormatter';
import { selectClients } from '../../store/projects/projectSelectors';
import { EmptyList } from '../Projects/list/EmptyList';
import { NoMatches } from '../Projects/list/NoMatches';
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

const ClientResults = memo(function ClientResults({
  query,
  onClear,
  selectedId,
  onOpen,
}) {
  const { t } = useTranslation();
  const clients = useSelector(selectClients);
  const matches = useMemo(
    () => searchClients(clients, query),
    [clients, query],
  );
  return (
    <ResultList
      data={matches}
      query={query}
      renderItem={({ item, index }) => (
        <ClientRow
          client={item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          isSelected={item.id === selectedId}
          onOpen={onOpen}
        />
      )}
      ListHeaderComponent={
        matches.length > 0 ? (
          <ClientListHeading clientCount={matches.length} />
        ) : null
      }
      ListEmptyComponent={
        <NoMatches
          title={t('projects.clients.noMatchesTitle')}
          message={t('projects.clients.noMatchesMessage')}
          onClear={onClear}
        />
      }
    />
  );
});

export function ClientList({ selectedId, onOpen, onAdd }) {
  const { t } = useTranslation();
  const isEmpty = useSelector(state => selectClients(state).length === 0);
  return isEmpty ? (
    <EmptyList
      icon={Users}
      title={t('projects.clients.emptyTitle')}
      message={t('projects.clients.emptyMessage')}
      addTitle={t('projects.clients.add')}
      onAdd={onAdd}
    />
  ) : (
    <ListSearch
      placeholder={t('projects.clients.search')}
      Results={ClientResults}
      selectedId={selectedId}
      onOpen={onOpen}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14 },
  caption: { maxWidth: '50%', textAlign: 'right' },
});
