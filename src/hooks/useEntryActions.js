import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import {
  formatMinutesAsHours,
  MINUTES_PER_DAY,
  toHundredths,
} from '../domain/entries/hours';
import { getEntryFields } from '../domain/entries/draft';
import { isTimer, MAX_TIMER_COUNT } from '../domain/timers/timer';
import {
  selectEntry,
  selectTotalsOnDate,
} from '../store/entries/entrySelectors';
import { changeEntry, restoreEntry } from '../store/entries/entryThunks';
import { selectToday } from '../store/device/deviceSlice';
import { reviewEntry, reviewNewEntry } from '../store/review/openReview';
import { startTimer, stopTimer } from '../store/timers/timerThunks';

/** What a user can do to an entry or a timer, each with its feedback. */
export function useEntryActions() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const showToast = useToast();
  const { haptics } = useServices();

  return useMemo(
    () => ({
      editEntry: entry => dispatch(reviewEntry(entry)),

      repeatEntry: entry =>
        dispatch(
          reviewNewEntry({
            ...getEntryFields(entry),
            date: selectToday(getState()),
          }),
        ),

      deleteEntry(entry) {
        dispatch(changeEntry(entry.id, { deleted: true }));
        showToast({
          message: t(
            isTimer(entry) ? 'log.timerDiscarded' : 'log.entryDeleted',
          ),
          onAction: () => dispatch(restoreEntry(entry)),
        });
      },

      toggleBillable(entry) {
        dispatch(changeEntry(entry.id, { billable: !entry.billable }));
        showToast({
          message: t(
            entry.billable ? 'log.markedNonBillable' : 'log.markedBillable',
          ),
          onAction: () =>
            dispatch(changeEntry(entry.id, { billable: entry.billable })),
        });
      },

      /** Starts a timer today with the project, narrative and billable status of entry. */
      startTimerFrom({ projectId, narrative, billable }) {
        const isStarted = dispatch(
          startTimer({ projectId, narrative, billable }),
        );
        showToast({
          message: isStarted
            ? t('log.timerStarted')
            : t('log.timerLimit', { maxCount: MAX_TIMER_COUNT }),
        });
      },

      stopTimer(timer) {
        const durationMin = dispatch(stopTimer(timer.id));
        if (durationMin === null) {
          return;
        }
        haptics.play('save');
        const isDayOverfull =
          selectTotalsOnDate(getState(), timer.date).total >
          toHundredths(MINUTES_PER_DAY);
        showToast({
          message: t(isDayOverfull ? 'log.savedPastFullDay' : 'log.saved', {
            hours: formatMinutesAsHours(durationMin),
          }),
          actionLabel: t('common.edit'),
          onAction: () =>
            dispatch(reviewEntry(selectEntry(getState(), timer.id))),
        });
      },
    }),
    [dispatch, getState, haptics, showToast, t],
  );
}
