import maxBy from 'lodash-es/maxBy';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/common/Notice';
import { TapGuard } from '../../components/common/TapGuard';
import { TimerCard } from '../../components/entries/TimerCard';
import { selectTimers } from '../../store/entries/entrySelectors';
import { pauseTimer } from '../../store/timers/timerThunks';

function OverlapNotice({ timers }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const latestTimer = maxBy(timers, 'timerStartedAt');
  const otherTimers = timers.filter(timer => timer !== latestTimer);
  return (
    <Notice
      title={t('log.overlap.title', { count: timers.length })}
      message={t('log.overlap.message')}
      actions={[
        {
          title: t('log.overlap.pause', { count: otherTimers.length }),
          onPress: () =>
            otherTimers.forEach(timer => dispatch(pauseTimer(timer.id))),
        },
      ]}
    />
  );
}

export function TimerList() {
  const timers = useSelector(selectTimers);
  const billingTimers = timers.filter(
    timer => timer.state === 'running' && timer.billable,
  );
  return (
    <>
      {billingTimers.length > 1 && <OverlapNotice timers={billingTimers} />}
      {timers.map(timer => (
        <TapGuard key={timer.id} resetKey={timers.length}>
          <TimerCard timer={timer} />
        </TapGuard>
      ))}
    </>
  );
}
