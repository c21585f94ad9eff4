import sortBy from 'lodash-es/sortBy';
import { createBufferedEmitter } from '../src/services/createBufferedEmitter';

/** An in-memory Notifications service, with methods to inspect it and to act as the user. */
export function createFakeNotifications() {
  const timersById = new Map();
  const remindersById = new Map();
  const projectOpenEmitter = createBufferedEmitter();
  let timerActionHandler = null;

  return {
    async listIds() {
      return [...timersById.keys(), ...remindersById.keys()];
    },
    async showTimer(notification) {
      timersById.set(notification.id, notification);
    },
    async scheduleReminder(reminder) {
      if (reminder.fireAtMs <= Date.now()) {
        throw new Error(`fireAtMs ${reminder.fireAtMs} is not in the future`);
      }
      remindersById.set(reminder.id, reminder);
    },
    async cancel(ids) {
      for (const id of ids) {
        timersById.delete(id);
        remindersById.delete(id);
      }
    },
    setTimerActionHandler(handler) {
      timerActionHandler = handler;
    },
    addProjectOpenListener: projectOpenEmitter.addListener,

    listTimers: () => [...timersById.values()],
    listReminders: () => sortBy([...remindersById.values()], 'fireAtMs'),
    pressReminder: projectId => projectOpenEmitter.emit(projectId),
    pressTimerAction: (actionId, entryId) =>
      timerActionHandler({ actionId, entryId }),
  };
}
