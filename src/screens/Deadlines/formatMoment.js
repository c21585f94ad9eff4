import { getDatePart, getTimePart } from '../../domain/deadlines/courtClock';
import { i18n } from '../../locales/i18n';

/** Formats a date or a court time. */
export function formatMoment(at, dateStyle, { formatDate, formatTime }) {
  const date = formatDate(getDatePart(at), dateStyle);
  const time = getTimePart(at);
  return time
    ? i18n.t('deadlines.dateAndTime', { date, time: formatTime(time) })
    : date;
}
