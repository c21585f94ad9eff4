/**
 * A calendar date is a `YYYY-MM-DD` string with no time zone. Such strings
 * sort and compare in date order.
 */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { startOfWeek } from 'date-fns/startOfWeek';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const NOON_HOUR = 12;

function padNumber(number, length) {
  return String(number).padStart(length, '0');
}

/** Builds a calendar date from its parts; month runs from 1 to 12. */
export function createCalendarDate(year, month, day) {
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

/** Returns [year, month, day]; month runs from 1 to 12. */
export function splitCalendarDate(date) {
  return date.split('-').map(Number);
}

/** Returns the device's calendar date at instant, a Date or epoch milliseconds. */
export function toCalendarDate(instant) {
  const date = new Date(instant);
  return createCalendarDate(
    date.getFullYear(),
    date.getMonth() + 1,
    date.getDate(),
  );
}

/** Returns a Date at local noon, an hour that daylight saving never skips. */
export function toLocalDate(date) {
  const [year, month, day] = splitCalendarDate(date);
  return new Date(year, month - 1, day, NOON_HOUR);
}

export function isCalendarDate(value) {
  if (typeof value !== 'string' || !CALENDAR_DATE_PATTERN.test(value)) {
    return false;
  }
  const [year, month, day] = splitCalendarDate(value);
  return isExists(year, month - 1, day);
}

export function addCalendarDays(date, dayCount) {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Returns a negative count when endDate is before startDate. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return toLocalDate(date).getDay();
}

export function getWeekStart(date, weekStartsOn) {
  return toCalendarDate(startOfWeek(toLocalDate(date), { weekStartsOn }));
}

export function listWeekDates(weekStart) {
  return Array.from({ length: 7 }, (_, index) =>
    addCalendarDays(weekStart, index),
  );
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date) {
  return date.slice(0, 7);
}

export function isCurrentYear(date, today) {
  return date.slice(0, 4) === today.slice(0, 4);
}
