/**
 * A date rule names one day of a year, in one of three forms:
 * `{ month, day }`, `{ month, weekday, occurrence }` (weekday 0 is Sunday and
 * occurrence -1 is the last) or `{ easterOffsetDays }`. offsetDays is then
 * added. fromYear, toYear and yearModulo limit the years in which it applies.
 */
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import {
  addCalendarDays,
  createCalendarDate,
  getWeekday,
  toLocalDate,
} from '../dates/calendarDate';

export const SUNDAY = 0;
export const MONDAY = 1;
export const THURSDAY = 4;
export const SATURDAY = 6;
export const LAST_OCCURRENCE = -1;

const DAYS_PER_WEEK = 7;

/** Returns Western Easter, by Oudin's algorithm. */
export function getEasterDate(year) {
  const { floor } = Math;
  const goldenNumber = year % 19;
  const century = floor(year / 100);
  const epact =
    (century -
      floor(century / 4) -
      floor((8 * century + 13) / 25) +
      19 * goldenNumber +
      15) %
    30;
  const isFullMoonAdvanced =
    epact === 29 || (epact === 28 && goldenNumber > 10);
  const fullMoonDate = addCalendarDays(
    createCalendarDate(year, 3, 21),
    isFullMoonAdvanced ? epact - 1 : epact,
  );
  return addCalendarDays(
    fullMoonDate,
    DAYS_PER_WEEK - getWeekday(fullMoonDate),
  );
}

function getWeekdayOccurrence(year, { month, weekday, occurrence }) {
  const monthStart = createCalendarDate(year, month, 1);
  const firstDay =
    1 + ((weekday - getWeekday(monthStart) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  const laterDayCount = getDaysInMonth(toLocalDate(monthStart)) - firstDay;
  const weekCount =
    occurrence === LAST_OCCURRENCE
      ? Math.floor(laterDayCount / DAYS_PER_WEEK)
      : occurrence - 1;
  return createCalendarDate(year, month, firstDay + weekCount * DAYS_PER_WEEK);
}

function getBaseDate(rule, year) {
  if ('easterOffsetDays' in rule) {
    return addCalendarDays(getEasterDate(year), rule.easterOffsetDays);
  }
  return 'day' in rule
    ? createCalendarDate(year, rule.month, rule.day)
    : getWeekdayOccurrence(year, rule);
}

export function isRuleInEffect(rule, year) {
  const { fromYear = year, toYear = year, yearModulo } = rule;
  const matchesModulo =
    !yearModulo || year % yearModulo.divisor === yearModulo.remainder;
  return fromYear <= year && year <= toYear && matchesModulo;
}

export function getRuleDate(rule, year) {
  const baseDate = getBaseDate(rule, year);
  return rule.offsetDays
    ? addCalendarDays(baseDate, rule.offsetDays)
    : baseDate;
}
