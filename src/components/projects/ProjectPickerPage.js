import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { searchProjects } from '../../domain/projects/searchProjects';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import { selectProjectSearchTextById } from '../../store/projects/projectSelectors';
import { selectOpenProjectsByRecency } from '../../store/projects/selectRecentProjects';

import { Divider } from '../common/Divider';
import { EmptyListText } from '../common/EmptyListText';
import { ListRow } from '../common/ListRow';
import { OptionRow } from '../common/OptionRow';
import { SheetList } from '../common/SheetList';
import { SheetPage } from '../common/SheetPage';
import { ClientAvatar } from './ClientAvatar';
import { formatProjectDetails } from './formatProjectDetails';

function ProjectOption({ projectId, ...rowProps }) {
  const { project, client } = useProjectWithClient(projectId);
  return (
    <OptionRow
      leading={<ClientAvatar client={client} />}
      title={project.name}
      maxLines={2}
      subtitle={formatProjectDetails(project, client)}
      {...rowProps}
    />
  );
}

/** A sheet page that searches open projects, recent ones first. onAddProject receives the search text. */
export function ProjectPickerPage({
  title,
  selectedProjectId,
  onSelect,
  onAddProject,
  onBack,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const projects = useSelector(selectOpenProjectsByRecency);
  const searchTextById = useSelector(selectProjectSearchTextById);
  const matches = useMemo(
    () => searchProjects(projects, searchTextById, deferredQuery),
    [projects, searchTextById, deferredQuery],
  );
  const name = query.trim();

  return (
    <SheetPage
      title={title ?? t('review.picker.title')}
      onBack={onBack}
      isScrollable={false}
    >
      <SheetList
        search={{
          value: query,
          onChangeText: setQuery,
          placeholder: t('review.picker.search'),
        }}
        data={matches}
        renderItem={({ item }) => (
          <ProjectOption
            projectId={item.id}
            isSelected={item.id === selectedProjectId}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <ListRow
              icon={Plus}
              title={
                name
                  ? t('review.picker.createNamed', { name })
                  : t('review.picker.newProject')
              }
              titleColor="primary"
              onPress={() => onAddProject(name)}
            />
            <Divider />
          </>
        }
        ListEmptyComponent={
          <EmptyListText>
            {t(name ? 'review.picker.noMatches' : 'review.picker.noProjects')}
          </EmptyListText>
        }
      />
    </SheetPage>
  );
}
