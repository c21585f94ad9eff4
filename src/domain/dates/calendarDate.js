/**
 * A calendar date is a `YYYY-MM-DD` string with no time zone. Such strings
 * sort and compare in date order.
 */

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const NOON_HOUR = 12;
const MS_PER_DAY = 86400000;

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

// Arithmetic uses UTC, where every day exists and has 24 hours; a device's zone may skip one.
function toUtcMs(date) {
  const [year, month, day] = splitCalendarDate(date);
  return Date.UTC(year, month - 1, day);
}

export function addCalendarDays(date, dayCount) {
  return new Date(toUtcMs(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** A day that does not exist, such as February 30, overflows into another. */
export function isCalendarDate(value) {
  return (
    typeof value === 'string' &&
    CALENDAR_DATE_PATTERN.test(value) &&
    addCalendarDays(value, 0) === value
  );
}

/** Returns a negative count when endDate is before startDate. */
export function countDaysBetween(startDate, endDate) {
  return (toUtcMs(endDate) - toUtcMs(startDate)) / MS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(toUtcMs(date)).getUTCDay();
}

export function getWeekStart(date, weekStartsOn) {
  return addCalendarDays(date, -((getWeekday(date) - weekStartsOn + 7) % 7));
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
