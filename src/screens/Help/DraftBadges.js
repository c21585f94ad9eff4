import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import {
  BillableBadge,
  DurationBadge,
} from '../../components/entries/FieldBadges';
import { EXAMPLE_PROJECTS } from '../../components/examples/exampleRecords';
import { useFormatter } from '../../hooks/useFormatter';

/** The fields that the parser read from an example. */
export function DraftBadges({ draft }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const project = EXAMPLE_PROJECTS.find(({ id }) => id === draft.projectId);
  return (
    <BadgeRow>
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
    </BadgeRow>
  );
}
