import partition from 'lodash-es/partition';
import { listReminders, MAX_SCHEDULED_REMINDERS } from './reminders';
import { describeTimer } from './timerNotification';

/**
 * Compares the notifications that timers and projects call for with existingIds,
 * the ids that the system has displayed or scheduled.
 * @returns `{ idsToCancel, timersToShow, remindersToSchedule }`
 */
export function planNotifications({ timers, projects, existingIds, nowMs }) {
  const timerNotifications = timers.map(timer => describeTimer(timer, nowMs));
  const [pastReminders, futureReminders] = partition(
    listReminders(projects),
    reminder => reminder.fireAtMs <= nowMs,
  );
  const nextReminders = futureReminders.slice(0, MAX_SCHEDULED_REMINDERS);

  // A past reminder is kept: it may be unread, or still delayed by Android's battery saving.
  const validIds = new Set(
    [...timerNotifications, ...pastReminders, ...nextReminders].map(
      notification => notification.id,
    ),
  );
  const isMissing = notification => !existingIds.includes(notification.id);
  return {
    idsToCancel: existingIds.filter(id => !validIds.has(id)),
    timersToShow: timerNotifications.filter(isMissing),
    remindersToSchedule: nextReminders.filter(isMissing),
  };
}
