import sumBy from 'lodash-es/sumBy';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDialog } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import {
  formatHours,
  formatMinutesAsHours,
  sumEntries,
} from '../../../domain/entries/hours';
import { listOpenDeadlines } from '../../../domain/projects/projectDeadlines';
import {
  formatClock,
  getElapsedMs,
  needsReviewBeforeStop,
} from '../../../domain/timers/timer';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  selectProjectEntries,
  selectProjectTimers,
} from '../../../store/projects/projectEntrySelectors';
import {
  closeProject,
  deleteProject,
  reopenProject,
} from '../../../store/projects/projectThunks';
import { saveRecords } from '../../../store/records/saveRecords';
import { stopTimer } from '../../../store/timers/timerThunks';

/** Closing, reopening and deleting project, each with its confirmation and feedback. */
export function useProjectActions(project, onDeleted) {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { dispatch, getState } = useStore();
  const showDialog = useDialog();
  const showToast = useToast();
  const { id, name } = project;

  function confirmStoppingTimers(count) {
    return showDialog({
      title: t('projects.close.timerTitle', { count }),
      message: t('projects.close.timerMessage', { name }),
      confirmLabel: t('projects.close.timerConfirm'),
    });
  }

  async function requestClose() {
    const timers = selectProjectTimers(getState(), id);
    const longTimer = timers.find(timer =>
      needsReviewBeforeStop(timer, Date.now()),
    );
    if (longTimer) {
      dispatch(stopTimer(longTimer.id));
      showToast({ message: t('projects.close.reviewTimerFirst') });
      return;
    }
    if (timers.length > 0 && !(await confirmStoppingTimers(timers.length))) {
      return;
    }
    const savedMin = dispatch(closeProject(id));
    showToast({
      message: t(`projects.close.${savedMin > 0 ? 'doneWithTime' : 'done'}`, {
        hours: formatMinutesAsHours(savedMin),
      }),
      actionLabel: t('projects.reopen.shortAction'),
      onAction: () => dispatch(reopenProject(id)),
    });
  }

  function reopen() {
    dispatch(reopenProject(id));
    showToast({ message: t('projects.reopen.done') });
  }

  function describeDeletion(entries, timers) {
    const deadlineCount = listOpenDeadlines(project.deadlines).length;
    const elapsedMs = sumBy(timers, timer => getElapsedMs(timer, Date.now()));
    return [
      t('projects.delete.entries', {
        count: entries.length,
        total: formatCount(entries.length),
        hours: formatHours(sumEntries(entries).total),
      }),
      timers.length > 0 &&
        t('projects.delete.timers', {
          count: timers.length,
          clock: formatClock(elapsedMs),
        }),
      deadlineCount > 0 &&
        t('projects.delete.deadlines', { count: deadlineCount }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  async function requestDelete() {
    const entries = selectProjectEntries(getState(), id);
    const timers = selectProjectTimers(getState(), id);
    const isConfirmed = await showDialog({
      title: t('projects.delete.title', { name }),
      message: describeDeletion(entries, timers),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    onDeleted?.();
    const entryIds = [...entries, ...timers].map(entry => entry.id);
    const undoChanges = dispatch(deleteProject(project, entryIds));
    showToast({
      message: t('projects.delete.done'),
      onAction: () => dispatch(saveRecords(undoChanges)),
    });
  }

  return { requestClose, reopen, requestDelete };
}
