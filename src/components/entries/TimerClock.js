import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMinutesAsHours } from '../../domain/entries/hours';
import {
  formatClock,
  getBilledMinutes,
  needsReviewBeforeStop,
} from '../../domain/timers/timer';
import { useElapsedMs } from '../../hooks/useElapsedMs';
import { selectSettings } from '../../store/settings/settingsSlice';
import { AppText } from '../common/AppText';
import { Dot } from '../common/Dot';

function getCaptionKey(timer, isLong) {
  if (timer.state === 'paused') {
    return 'log.timerPaused';
  }
  if (isLong) {
    return 'log.timerLong';
  }
  return timer.billable ? 'log.timerBills' : 'log.timerNonBillable';
}

/** The only part of a timer that re-renders each second. */
export function TimerClock({ timer }) {
  const { t } = useTranslation();
  const { roundingMin } = useSelector(selectSettings);
  const elapsedMs = useElapsedMs(timer);
  const isRunning = timer.state === 'running';
  const hours = formatMinutesAsHours(getBilledMinutes(elapsedMs, roundingMin));
  const isLong = needsReviewBeforeStop(timer, Date.now());

  return (
    <View style={styles.row}>
      <Dot color={isRunning ? 'danger' : 'chartNonBillable'} />
      <AppText
        variant="heading"
        color={isRunning ? 'text' : 'textSecondary'}
        isTabular
      >
        {formatClock(elapsedMs)}
      </AppText>
      <AppText variant="caption" color={isLong ? 'warning' : 'textSecondary'}>
        {t(getCaptionKey(timer, isLong), { hours })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
