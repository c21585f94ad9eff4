import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import {
  BillableBadge,
  DurationBadge,
} from '../../components/entries/FieldBadges';
import { useFormatter } from '../../hooks/useFormatter';
import { EXAMPLE_PROJECTS } from './helpExamples';

/** The fields that the parser read from an example. */
export function DraftBadges({ draft }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const project = EXAMPLE_PROJECTS.find(({ id }) => id === draft.projectId);
  return (
    <View style={styles.badges}>
      {draft.spans.some(span => span.type === 'date') && (
        <Badge icon={Calendar} tone="warning" title={formatDay(draft.date)} />
      )}
      {draft.startsTimer && (
        <Badge icon={Timer} tone="primary" title={t('log.tags.timer')} />
      )}
      {draft.durationMin !== null && (
        <DurationBadge durationMin={draft.durationMin} />
      )}
      {project && (
        <Badge icon={Briefcase} tone="project" title={project.name} />
      )}
      {draft.isBillableExplicit && (
        <BillableBadge isBillable={draft.billable} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
