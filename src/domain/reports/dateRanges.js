/** A range is `{ startDate, endDate }`, two calendar dates that it includes. */
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import {
  addCalendarDays,
  countDaysBetween,
  createCalendarDate,
  getWeekStart,
  isCalendarDate,
  splitCalendarDate,
  toCalendarDate,
  toLocalDate,
} from '../dates/calendarDate';

const MONTHS_PER_UNIT = { month: 1, quarter: 3, year: 12 };

function addCalendarMonths(date, monthCount) {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

function createDayRange(startDate, dayCount) {
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) };
}

function createMonthRange(startDate, monthCount) {
  const nextStartDate = addCalendarMonths(startDate, monthCount);
  return { startDate, endDate: addCalendarDays(nextStartDate, -1) };
}

/** Returns the 'day', 'week', 'month', 'quarter' or 'year' that contains date. */
export function getUnitRange(unit, date, weekStartsOn) {
  if (unit === 'day') {
    return createDayRange(date, 1);
  }
  if (unit === 'week') {
    return createDayRange(getWeekStart(date, weekStartsOn), 7);
  }
  const monthCount = MONTHS_PER_UNIT[unit];
  const [year, month] = splitCalendarDate(date);
  const startMonth = month - ((month - 1) % monthCount);
  return createMonthRange(createCalendarDate(year, startMonth, 1), monthCount);
}

export function countDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

export function includesDate({ startDate, endDate }, date) {
  return date >= startDate && date <= endDate;
}

/** Returns 0 when range starts or ends inside a month. */
export function countWholeMonths({ startDate, endDate }) {
  const nextDate = addCalendarDays(endDate, 1);
  return startDate.endsWith('-01') && nextDate.endsWith('-01')
    ? differenceInCalendarMonths(toLocalDate(nextDate), toLocalDate(startDate))
    : 0;
}

/**
 * Moves range by step times its length, in months when it holds whole months.
 * Returns null when the result is outside the four-digit years.
 */
export function shiftRange(range, step) {
  const monthCount = countWholeMonths(range);
  const dayCount = countDays(range);
  const shiftedRange =
    monthCount > 0
      ? createMonthRange(
          addCalendarMonths(range.startDate, step * monthCount),
          monthCount,
        )
      : createDayRange(
          addCalendarDays(range.startDate, step * dayCount),
          dayCount,
        );
  return Object.values(shiftedRange).every(isCalendarDate)
    ? shiftedRange
    : null;
}

/** Sets field, 'startDate' or 'endDate'. The other end follows when date passes it. */
export function setRangeDate(range, field, date) {
  const changedRange = { ...range, [field]: date };
  return changedRange.startDate <= changedRange.endDate
    ? changedRange
    : createDayRange(date, 1);
}

/** Returns the quick choices of a custom range by name. */
export function getQuickRanges(today) {
  const thisQuarter = getUnitRange('quarter', today);
  const thisYear = getUnitRange('year', today);
  return {
    last30Days: createDayRange(addCalendarDays(today, -29), 30),
    lastMonth: shiftRange(getUnitRange('month', today), -1),
    thisQuarter,
    lastQuarter: shiftRange(thisQuarter, -1),
    thisYear,
    lastYear: shiftRange(thisYear, -1),
  };
}
