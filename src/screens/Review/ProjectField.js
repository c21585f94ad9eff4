import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Chip, ChipRow } from '../../components/common/Chip';
import { FieldFrame } from '../../components/common/FieldFrame';
import { ListRow } from '../../components/common/ListRow';
import { ClientAvatar } from '../../components/projects/ClientAvatar';
import { formatProjectDetails } from '../../components/projects/formatProjectDetails';
import { useTheme } from '../../context/ThemeContext';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import {
  selectClient,
  selectClientsById,
  selectProject,
} from '../../store/projects/projectSelectors';
import { selectOpenProjectsByRecency } from '../../store/projects/selectRecentProjects';

const RECENT_CHIP_COUNT = 3;

/** Returns the parser's other candidates or, when it has none and no project is chosen, recent projects. */
function selectOfferedProjects(state, draft) {
  const candidates = draft.candidateProjectIds
    .map(id => selectProject(state, id))
    .filter(project => project && project.id !== draft.projectId);
  const hasProject = selectProject(state, draft.projectId) !== undefined;
  return candidates.length > 0 || hasProject
    ? candidates
    : selectOpenProjectsByRecency(state).slice(0, RECENT_CHIP_COUNT);
}

function ProjectChips({ draft, onSelect, onAddProject }) {
  const { t } = useTranslation();
  const projects = useSelector(
    state => selectOfferedProjects(state, draft),
    shallowEqual,
  );
  const clientsById = useSelector(selectClientsById);

  function getTitle({ id, name, clientId }) {
    const isNameShared = projects.some(
      other => other.id !== id && other.name === name,
    );
    return isNameShared ? `${name} · ${clientsById[clientId]?.name}` : name;
  }

  return (
    <ChipRow style={styles.chips}>
      {projects.map(project => (
        <Chip
          key={project.id}
          title={getTitle(project)}
          onPress={() => onSelect(project.id)}
        />
      ))}
      <Chip
        title={t('review.newChip')}
        label={t('review.picker.newProject')}
        icon={Plus}
        onPress={() => onAddProject()}
      />
    </ChipRow>
  );
}

/** The chosen project, highlighted with choices while it is missing or was a weak match. */
export function ProjectField({ draft, onOpenPicker, ...chipProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { project, client } = useProjectWithClient(draft.projectId);
  const spokenClientName = useSelector(
    state => selectClient(state, draft.clientId)?.name,
  );
  const isUncertain = !project || draft.uncertainFields.includes('projectId');
  const question = t(
    spokenClientName ? 'review.whichClientProject' : 'review.whichProject',
    { clientName: spokenClientName },
  );

  const rowProps = project
    ? {
        label: t('review.projectLabel', {
          projectName: project.name,
          clientName: client?.name,
        }),
        leading: <ClientAvatar client={client} />,
        title: project.name,
        subtitle: formatProjectDetails(project, client),
      }
    : {
        leading: <CircleAlert size={18} color={colors.warning} />,
        title: question,
        titleColor: 'warning',
      };

  return (
    <FieldFrame
      isUncertain={isUncertain}
      hint={project && isUncertain ? t('review.uncertain.project') : undefined}
    >
      <ListRow
        titleVariant="bodyBold"
        maxLines={2}
        accessibilityHint={t('review.picker.title')}
        trailing={
          <ChevronsUpDown
            size={18}
            color={isUncertain ? colors.warning : colors.textSecondary}
          />
        }
        onPress={onOpenPicker}
        style={styles.row}
        {...rowProps}
      />
      {isUncertain && <ProjectChips draft={draft} {...chipProps} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  chips: { marginTop: -8, paddingHorizontal: 14, paddingBottom: 8 },
});
