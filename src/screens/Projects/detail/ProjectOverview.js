import Archive from 'lucide-react-native/icons/archive';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { TimerCard } from '../../../components/entries/TimerCard';
import { useLayout } from '../../../hooks/useLayout';
import {
  selectProjectAllTimeTotals,
  selectProjectMonthTotals,
  selectProjectTimers,
} from '../../../store/projects/projectEntrySelectors';
import { restoreProject } from '../../../store/projects/projectThunks';
import { reviewNewEntry } from '../../../store/review/openReview';
import { SPACING } from '../../../theme/metrics';
import { DeadlineSection } from './DeadlineSection';
import { HoursCard } from './HoursCard';
import { ProjectFields } from './ProjectFields';

function LogButtons({ projectId }) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const dispatch = useDispatch();
  return (
    <View style={[styles.buttons, !isStacked && styles.sideBySide]}>
      <Button
        title={t('projects.detail.logTime')}
        icon={Plus}
        onPress={() => dispatch(reviewNewEntry({ projectId }))}
        style={!isStacked && styles.button}
      />
      <Button
        title={t('projects.detail.startTimer')}
        icon={Play}
        variant="tint"
        onPress={() =>
          dispatch(reviewNewEntry({ projectId, startsTimer: true }))
        }
        style={!isStacked && styles.button}
      />
    </View>
  );
}

/** Everything in a project's detail above its entries. */
export function ProjectOverview({ project, client, onReopen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const timers = useSelector(state => selectProjectTimers(state, project.id));
  const monthTotals = useSelector(state =>
    selectProjectMonthTotals(state, project.id),
  );
  const allTimeTotals = useSelector(state =>
    selectProjectAllTimeTotals(state, project.id),
  );
  const isOpen = project.status === 'open';

  return (
    <View style={styles.overview}>
      {project.deleted && (
        <Notice
          title={t('projects.detail.deletedTitle')}
          message={t('projects.detail.deletedMessage')}
          actions={[
            {
              title: t('projects.detail.restore'),
              onPress: () => dispatch(restoreProject(project)),
            },
          ]}
        />
      )}
      {!isOpen && (
        <Notice
          tone="primary"
          icon={Archive}
          title={t('projects.detail.closedTitle')}
          message={t('projects.detail.closedMessage')}
          actions={[{ title: t('projects.reopen.action'), onPress: onReopen }]}
        />
      )}
      {timers.map(timer => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
      <HoursCard monthTotals={monthTotals} allTimeTotals={allTimeTotals} />
      {isOpen && <LogButtons projectId={project.id} />}
      <DeadlineSection project={project} />
      <ProjectFields project={project} client={client} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.gap },
  buttons: { gap: 10 },
  sideBySide: { flexDirection: 'row' },
  button: { flex: 1 },
});
