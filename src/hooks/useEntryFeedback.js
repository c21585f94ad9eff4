import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { exceedsOneDay, formatMinutesAsHours } from '../domain/entries/hours';
import { MAX_TIMER_COUNT } from '../domain/timers/timer';
import { selectTotalsOnDate } from '../store/entries/entrySelectors';
import { selectCanStartTimer } from '../store/timers/timerThunks';
import { useFormatter } from './useFormatter';

/** The toast and haptic that follow saving time or starting a timer. */
export function useEntryFeedback() {
  const { t } = useTranslation();
  const { getState } = useStore();
  const { haptics } = useServices();
  const { formatDay } = useFormatter();
  const showToast = useToast();

  return useMemo(
    () => ({
      showSaved({ date, durationMin }, toastAction) {
        const key = exceedsOneDay(selectTotalsOnDate(getState(), date).total)
          ? 'log.savedPastFullDay'
          : 'log.saved';
        haptics.play('save');
        showToast({
          message: t(key, {
            hours: formatMinutesAsHours(durationMin),
            day: formatDay(date),
          }),
          ...toastAction,
        });
      },
      showTimerResult(isStarted) {
        if (isStarted) {
          haptics.play('save');
          showToast({ message: t('log.timerStarted') });
        } else if (!selectCanStartTimer(getState())) {
          showToast({
            message: t('log.timerLimit', { maxCount: MAX_TIMER_COUNT }),
          });
        }
      },
    }),
    [formatDay, getState, haptics, showToast, t],
  );
}
