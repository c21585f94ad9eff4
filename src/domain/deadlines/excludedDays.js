/**
 * An excluded day is one on which a period cannot end. It is described as
 * `{ date, kind }`, where kind is `saturday`, `sunday`, `federalHoliday`,
 * `stateHoliday` or `closure`. A holiday also has name and isObserved.
 *
 * A court calendar is `{ state, closures, excludesStateHolidays }`.
 */
import { addCalendarDays, getWeekday } from '../dates/calendarDate';
import { getDatePart } from './courtClock';
import { SATURDAY, SUNDAY } from './dateRules';
import { listHolidaysOn } from './holidays';

const WEEKEND_KINDS = { [SATURDAY]: 'saturday', [SUNDAY]: 'sunday' };

export function isWeekendDay(excludedDay) {
  return Object.values(WEEKEND_KINDS).includes(excludedDay.kind);
}

/** Returns the excluded day on date, or null when a period can end on it. */
export function findExcludedDay(date, calendar) {
  const weekendKind = WEEKEND_KINDS[getWeekday(date)];
  if (weekendKind) {
    return { date, kind: weekendKind };
  }
  const holiday = listHolidaysOn(date, calendar.state).find(
    ({ counties, isUncertain }) =>
      !isUncertain && (!counties || calendar.excludesStateHolidays),
  );
  if (holiday) {
    const { name, counties, isObserved } = holiday;
    const kind = counties ? 'stateHoliday' : 'federalHoliday';
    return { date, kind, name, isObserved };
  }
  return calendar.closures.includes(date) ? { date, kind: 'closure' } : null;
}

/**
 * Continues from endAt, a date or a court time, until a day is not excluded
 * (Rule 6(a)(5)). The clock time is kept.
 * @param sign 1 to count forward, -1 to count backward.
 * @returns `{ at, skippedDays }`
 */
export function skipExcludedDays(endAt, sign, calendar) {
  const endDate = getDatePart(endAt);
  const skippedDays = [];
  let date = endDate;
  let excludedDay = findExcludedDay(date, calendar);
  while (excludedDay) {
    skippedDays.push(excludedDay);
    date = addCalendarDays(date, sign);
    excludedDay = findExcludedDay(date, calendar);
  }
  return { at: endAt.replace(endDate, date), skippedDays };
}
