import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../context/ToastContext';
import { getEntryFields } from '../domain/entries/draft';
import { isTimer, MAX_TIMER_COUNT } from '../domain/timers/timer';
import { selectEntry } from '../store/entries/entrySelectors';
import { changeEntry, restoreEntry } from '../store/entries/entryThunks';
import { selectToday } from '../store/device/deviceSlice';
import { reviewEntry, reviewNewEntry } from '../store/review/openReview';
import { startTimer, stopTimer } from '../store/timers/timerThunks';
import { useSavedFeedback } from './useSavedFeedback';

/** What a user can do to an entry or a timer, each with its feedback. */
export function useEntryActions() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const showToast = useToast();
  const confirmSaved = useSavedFeedback();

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
        if (durationMin !== null) {
          const editAction = {
            actionLabel: t('common.edit'),
            onAction: () =>
              dispatch(reviewEntry(selectEntry(getState(), timer.id))),
          };
          confirmSaved({ date: timer.date, durationMin }, editAction);
        }
      },
    }),
    [confirmSaved, dispatch, getState, showToast, t],
  );
}
