import { toLocalDate } from '../../domain/dates/calendarDate';
import { formatClock } from '../../domain/timers/timer';
import { i18n } from '../../locales/i18n';

function formatTime(instantMs, locale) {
  return new Date(instantMs).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Turns a planned timer into the TimerNotification of the Notifications service. */
export function addTimerText({ createdAtMs, elapsedMs, ...timer }, locale) {
  const key = `notifications.timer.${timer.status}`;
  const values = {
    startTime: formatTime(createdAtMs, locale),
    elapsed: formatClock(elapsedMs),
  };
  return {
    ...timer,
    title: i18n.t(`${key}.title`, values),
    body: i18n.t(`${key}.body`, values),
  };
}

/** Turns a planned reminder into the Reminder of the Notifications service. */
export function addReminderText(
  { code, dueDate, dueAtMs, ...reminder },
  locale,
) {
  const date = toLocalDate(dueDate).toLocaleDateString(locale, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  return {
    ...reminder,
    title: i18n.t(`notifications.reminder.titles.${code}`),
    body:
      dueAtMs === null
        ? i18n.t('notifications.reminder.dayBody', { date })
        : i18n.t('notifications.reminder.hourBody', {
            date,
            time: formatTime(dueAtMs, locale),
          }),
  };
}
