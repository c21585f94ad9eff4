import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../domain/dates/calendarDate';
import { useFormatter } from './useFormatter';

/** Returns a function that formats an ISO timestamp as "Today at 3:00 PM". */
export function useFormatInstant() {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  return timestamp =>
    t('sync.dateAndTime', {
      date: formatDay(toCalendarDate(timestamp)),
      time: formatTime(new Date(timestamp).toTimeString().slice(0, 5)),
    });
}
