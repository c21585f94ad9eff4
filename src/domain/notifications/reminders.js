import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import { splitCalendarDate } from '../dates/calendarDate';
import {
  getDeadlineDate,
  listOpenDeadlines,
} from '../projects/projectDeadlines';

// iOS keeps only 64 scheduled notifications.
export const MAX_SCHEDULED_REMINDERS = 50;

const REMINDER_HOUR = 9;
const DAYS_BEFORE_BY_CODE = { weekBefore: 7, dayBefore: 1, dueDate: 0 };
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

/** Returns the instant of an hour deadline on the device's clock, or null for a day deadline. */
function getDueAtMs(deadline) {
  const [date, time] = deadline.dueAt.split('T');
  if (!time) {
    return null;
  }
  const [year, month, day] = splitCalendarDate(date);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes).getTime();
}

function listReminderTimes(deadline, dueAtMs) {
  const [year, month, day] = splitCalendarDate(getDeadlineDate(deadline));
  const morningTimes = Object.entries(DAYS_BEFORE_BY_CODE).map(
    ([code, dayCount]) => ({
      code,
      fireAtMs: new Date(
        year,
        month - 1,
        day - dayCount,
        REMINDER_HOUR,
      ).getTime(),
    }),
  );
  if (dueAtMs === null) {
    return morningTimes;
  }
  return [
    ...morningTimes.filter(({ fireAtMs }) => fireAtMs < dueAtMs),
    { code: 'twoHoursBefore', fireAtMs: dueAtMs - TWO_HOURS_MS },
  ];
}

function listDeadlineReminders(projectId, deadline) {
  const dueAtMs = getDueAtMs(deadline);
  return listReminderTimes(deadline, dueAtMs).map(({ code, fireAtMs }) => ({
    id: `reminder/${projectId}/${deadline.dueAt}/${code}/${fireAtMs}`,
    projectId,
    code,
    dueDate: getDeadlineDate(deadline),
    dueAtMs,
    fireAtMs,
  }));
}

/**
 * Returns the past and future reminders of every open deadline of the open
 * projects, earliest first. An id changes whenever the content or time does.
 */
export function listReminders(projects) {
  const reminders = projects
    .filter(project => project.status === 'open')
    .flatMap(project =>
      uniqBy(listOpenDeadlines(project.deadlines), 'dueAt').flatMap(deadline =>
        listDeadlineReminders(project.id, deadline),
      ),
    );
  return sortBy(reminders, 'fireAtMs');
}
