import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { exceedsOneDay, formatMinutesAsHours } from '../domain/entries/hours';
import { selectTotalsOnDate } from '../store/entries/entrySelectors';
import { useFormatter } from './useFormatter';

/** Returns confirmSaved({ date, durationMin }, toastAction), the feedback for time that was just saved. */
export function useSavedFeedback() {
  const { t } = useTranslation();
  const { getState } = useStore();
  const { haptics } = useServices();
  const { formatDay } = useFormatter();
  const showToast = useToast();

  return useCallback(
    ({ date, durationMin }, toastAction) => {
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
    [formatDay, getState, haptics, showToast, t],
  );
}
