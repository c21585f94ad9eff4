import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import { useStyles } from '../../hooks/useStyles';
import { pauseTimer, resumeTimer } from '../../store/timers/timerThunks';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { TimerClock } from './TimerClock';

export const TimerCard = memo(function TimerCard({ timer }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const { editEntry, stopTimer } = useEntryActions();
  const projectName = useProjectWithClient(timer.projectId).project?.name;
  const isRunning = timer.state === 'running';

  return (
    <Card style={[styles.card, isRunning && styles.running]}>
      <Touchable
        accessibilityHint={t('log.editTimerHint')}
        onPress={() => editEntry(timer)}
        style={styles.details}
      >
        <TimerClock timer={timer} />
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {[projectName, timer.narrative].filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
      <IconButton
        icon={isRunning ? Pause : Play}
        label={t(isRunning ? 'log.pauseTimer' : 'log.resumeTimer', {
          projectName,
        })}
        onPress={() =>
          dispatch(isRunning ? pauseTimer(timer.id) : resumeTimer(timer.id))
        }
      />
      <IconButton
        icon={Square}
        variant="primary"
        label={t('log.stopTimer', { projectName })}
        onPress={() => stopTimer(timer)}
      />
    </Card>
  );
});

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: 12,
      paddingRight: 12,
    },
    running: { borderColor: colors.chartBillable },
    details: { flex: 1 },
  });
