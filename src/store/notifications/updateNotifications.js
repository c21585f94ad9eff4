import { createTaskQueue } from '../../domain/async/taskQueue';
import { planNotifications } from '../../domain/notifications/planNotifications';
import { selectTimers } from '../entries/entrySelectors';
import { selectStorageStatus } from '../persistence/storageSlice';
import { selectLocale } from '../settings/settingsSlice';
import { selectRemindedProjects } from './notificationSelectors';
import { addReminderText, addTimerText } from './notificationText';

const queueByService = new WeakMap();

async function createPlan(getState, notifications) {
  const existingIds = await notifications.listIds();
  const state = getState();
  return planNotifications({
    timers: selectTimers(state),
    projects: selectRemindedProjects(state),
    existingIds,
    nowMs: Date.now(),
  });
}

async function obtainPermission(permissions, canPrompt) {
  const status = await permissions.checkNotifications();
  return status === 'undetermined' && canPrompt
    ? (await permissions.requestNotifications()) === 'granted'
    : status === 'granted';
}

async function applyState(getState, services, canPrompt) {
  const { notifications, permissions } = services;
  // Until storage is read, the empty state would cancel every reminder.
  if (selectStorageStatus(getState()) !== 'ready') {
    return;
  }
  const { idsToCancel, timersToShow, remindersToSchedule } = await createPlan(
    getState,
    notifications,
  );
  if (idsToCancel.length > 0) {
    await notifications.cancel(idsToCancel);
  }
  const hasAdditions = timersToShow.length + remindersToSchedule.length > 0;
  if (!hasAdditions || !(await obtainPermission(permissions, canPrompt))) {
    return;
  }
  const locale = selectLocale(getState());
  await Promise.all([
    ...timersToShow.map(timer =>
      notifications.showTimer(addTimerText(timer, locale)),
    ),
    ...remindersToSchedule.map(reminder =>
      notifications.scheduleReminder(addReminderText(reminder, locale)),
    ),
  ]);
}

/**
 * Makes the system's notifications match the state. Updates run one at a time,
 * so that a slow one cannot bring back what a later one cancelled.
 * @param canPrompt Whether the system's permission prompt may appear.
 */
export function updateNotifications({ canPrompt }) {
  return (dispatch, getState, services) => {
    if (!queueByService.has(services.notifications)) {
      queueByService.set(services.notifications, createTaskQueue());
    }
    const enqueueTask = queueByService.get(services.notifications);
    return enqueueTask(() => applyState(getState, services, canPrompt));
  };
}
