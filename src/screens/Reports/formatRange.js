import { splitCalendarDate } from '../../domain/dates/calendarDate';
import { countWholeMonths } from '../../domain/reports/dateRanges';

function formatEnds({ startDate, endDate }, formatDate, t) {
  const [startYear, startMonth, startDay] = splitCalendarDate(startDate);
  const [endYear, endMonth, endDay] = splitCalendarDate(endDate);
  const start = formatDate(startDate, 'short');
  const end = formatDate(endDate, 'shortWithYear');
  if (startYear !== endYear) {
    return { start: formatDate(startDate, 'shortWithYear'), end };
  }
  if (startMonth !== endMonth) {
    return { start, end };
  }
  const isDayFirst = /^\d/.test(start);
  return isDayFirst
    ? { start: startDay, end }
    : {
        start,
        end: t('reports.period.dayAndYear', { day: endDay, year: endYear }),
      };
}

/** Returns the shortest name of range, such as "January 2027" or "Jan 4 – 10, 2027". Hermes lacks Intl's formatRange. */
export function formatRange(range, formatDate, t) {
  const { startDate, endDate } = range;
  const monthCount = countWholeMonths(range);
  if (startDate === endDate) {
    return formatDate(startDate, 'full');
  }
  if (monthCount === 1) {
    return formatDate(startDate, 'monthAndYear');
  }
  if (monthCount === 12 && startDate.endsWith('-01-01')) {
    return startDate.slice(0, 4);
  }
  return t('reports.period.range', formatEnds(range, formatDate, t));
}
