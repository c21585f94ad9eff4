import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../context/ToastContext';
import { getEntryFields } from '../domain/entries/draft';
import { isTimer } from '../domain/timers/timer';
import { selectEntry } from '../store/entries/entrySelectors';
import { changeEntry, restoreEntry } from '../store/entries/entryThunks';
import { selectToday } from '../store/device/deviceSlice';
import { reviewEntry, reviewNewEntry } from '../store/review/openReview';
import { startTimer, stopTimer } from '../store/timers/timerThunks';
import { useEntryFeedback } from './useEntryFeedback';

/** What a user can do to an entry or a timer, each with its feedback. */
export function useEntryActions() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const showToast = useToast();
  const feedback = useEntryFeedback();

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
        feedback.showTimerResult(
          dispatch(startTimer({ projectId, narrative, billable })),
        );
      },

      stopTimer(timer) {
        const durationMin = dispatch(stopTimer(timer.id));
        if (durationMin !== null) {
          const editAction = {
            actionLabel: t('common.edit'),
            onAction: () =>
              dispatch(reviewEntry(selectEntry(getState(), timer.id))),
          };
          feedback.showSaved({ date: timer.date, durationMin }, editAction);
        }
      },
    }),
    [dispatch, feedback, getState, showToast, t],
  );
}
