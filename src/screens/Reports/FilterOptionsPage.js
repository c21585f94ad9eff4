import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Divider } from '../../components/common/Divider';
import { EmptyListText } from '../../components/common/EmptyListText';
import { OptionRow } from '../../components/common/OptionRow';
import { SheetList } from '../../components/common/SheetList';
import { SheetPage } from '../../components/common/SheetPage';
import { ClientAvatar } from '../../components/projects/ClientAvatar';
import { searchClients } from '../../domain/projects/searchClients';
import { searchProjects } from '../../domain/projects/searchProjects';
import {
  selectClients,
  selectProjects,
  selectProjectSearchTextById,
} from '../../store/projects/projectSelectors';
import { useGroupIdentity } from './useGroupIdentity';

function RecordOption({ kind, id, ...rowProps }) {
  const { title, subtitle, client } = useGroupIdentity(kind, id);
  return (
    <OptionRow
      leading={<ClientAvatar client={client} />}
      title={title}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}

/** kind is 'client' or 'project'; onSelect receives an id, or null for all. */
function OptionsPage({ kind, findRecords, selectedId, onSelect, onBack }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const records = useMemo(
    () => findRecords(deferredQuery),
    [findRecords, deferredQuery],
  );
  return (
    <SheetPage
      title={t(`reports.filter.${kind}.title`)}
      onBack={onBack}
      isScrollable={false}
    >
      <SheetList
        search={{
          value: query,
          onChangeText: setQuery,
          placeholder: t(`reports.filter.${kind}.search`),
        }}
        data={records}
        renderItem={({ item }) => (
          <RecordOption
            kind={kind}
            id={item.id}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <OptionRow
              title={t(`reports.filter.${kind}.all`)}
              isSelected={selectedId === null}
              onPress={() => onSelect(null)}
            />
            <Divider />
          </>
        }
        ListEmptyComponent={
          <EmptyListText>{t(`reports.filter.${kind}.noMatches`)}</EmptyListText>
        }
      />
    </SheetPage>
  );
}

export function ClientOptionsPage(pageProps) {
  const clients = useSelector(selectClients);
  const findClients = query => searchClients(clients, query);
  return <OptionsPage kind="client" findRecords={findClients} {...pageProps} />;
}

/** Lists open and closed projects, only those of clientId unless it is null. */
export function ProjectOptionsPage({ clientId, ...pageProps }) {
  const projects = useSelector(selectProjects);
  const searchTextById = useSelector(selectProjectSearchTextById);
  const findProjects = query =>
    searchProjects(projects, searchTextById, query).filter(
      project => clientId === null || project.clientId === clientId,
    );
  return (
    <OptionsPage kind="project" findRecords={findProjects} {...pageProps} />
  );
}
