/**
 * A court time is `YYYY-MM-DDTHH:mm` on the court's wall clock. Elapsed hours
 * depend only on when that clock changes, not on its UTC offset, so the
 * arithmetic uses UTC as a clock without daylight saving and never consults
 * the device's time zone.
 */
import { millisecondsInHour } from 'date-fns/constants';
import { isCalendarDate } from '../dates/calendarDate';
import {
  getRuleDate,
  isRuleInEffect,
  LAST_OCCURRENCE,
  SUNDAY,
} from './dateRules';
import { getYear } from './holidays';

const COURT_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d$/;
const STATES_WITHOUT_DAYLIGHT_SAVING = ['AZ', 'GU', 'HI', 'MP', 'PR', 'VI'];
const INDIANA_FIRST_DAYLIGHT_SAVING_YEAR = 2006;

function createSundayRule(month, occurrence) {
  return { month, weekday: SUNDAY, occurrence };
}

const LAST_OCTOBER_SUNDAY = createSundayRule(10, LAST_OCCURRENCE);

// 15 U.S.C. 260a and its amendments. The first match applies.
const DAYLIGHT_SAVING_RULES = [
  {
    fromYear: 2007,
    start: createSundayRule(3, 2),
    end: createSundayRule(11, 1),
  },
  { fromYear: 1987, start: createSundayRule(4, 1), end: LAST_OCTOBER_SUNDAY },
  {
    fromYear: 1975,
    toYear: 1975,
    start: { month: 2, day: 23 },
    end: LAST_OCTOBER_SUNDAY,
  },
  {
    fromYear: 1974,
    toYear: 1974,
    start: { month: 1, day: 6 },
    end: LAST_OCTOBER_SUNDAY,
  },
  {
    fromYear: 1967,
    start: createSundayRule(4, LAST_OCCURRENCE),
    end: LAST_OCTOBER_SUNDAY,
  },
];

export function getDatePart(courtTime) {
  return courtTime.slice(0, 10);
}

/** Returns `HH:mm`, or an empty string when courtTime is only a date. */
export function getTimePart(courtTime) {
  return courtTime.slice(11);
}

export function isCourtTime(value) {
  return (
    typeof value === 'string' &&
    COURT_TIME_PATTERN.test(value) &&
    isCalendarDate(getDatePart(value))
  );
}

function addClockHours(courtTime, hourCount) {
  const timeMs = Date.parse(`${courtTime}:00Z`);
  return new Date(timeMs + hourCount * millisecondsInHour)
    .toISOString()
    .slice(0, 16);
}

/** Returns `{ startDate, endDate }`, or null when the clock does not change in year. */
function getDaylightSavingDates(year, state) {
  const isExempt =
    STATES_WITHOUT_DAYLIGHT_SAVING.includes(state) ||
    (state === 'IN' && year < INDIANA_FIRST_DAYLIGHT_SAVING_YEAR);
  const rule = DAYLIGHT_SAVING_RULES.find(other => isRuleInEffect(other, year));
  if (isExempt || !rule) {
    return null;
  }
  return {
    startDate: getRuleDate(rule.start, year),
    endDate: getRuleDate(rule.end, year),
  };
}

/** A skipped time is read as standard time, and a repeated time as its first occurrence. */
function toStandardTime(courtTime, state) {
  const dates = getDaylightSavingDates(getYear(courtTime), state);
  const isDaylightTime =
    dates &&
    courtTime >= `${dates.startDate}T03:00` &&
    courtTime < `${dates.endDate}T02:00`;
  return isDaylightTime ? addClockHours(courtTime, -1) : courtTime;
}

function toCourtTime(standardTime, state) {
  const dates = getDaylightSavingDates(getYear(standardTime), state);
  const isDaylightTime =
    dates &&
    standardTime >= `${dates.startDate}T02:00` &&
    standardTime < `${dates.endDate}T01:00`;
  return isDaylightTime ? addClockHours(standardTime, 1) : standardTime;
}

/** Returns the court time after hourCount elapsed hours; a negative count goes back. */
export function addElapsedHours(courtTime, hourCount, state) {
  const standardTime = toStandardTime(courtTime, state);
  return toCourtTime(addClockHours(standardTime, hourCount), state);
}

/** Returns whether daylight saving affects the result of addElapsedHours. */
export function crossesClockChange(courtTime, hourCount, state) {
  return (
    addElapsedHours(courtTime, hourCount, state) !==
    addClockHours(courtTime, hourCount)
  );
}

/** Returns `skipped` or `repeated` for a time in the hour of a clock change, otherwise null. */
export function findClockAmbiguity(courtTime, state) {
  const dates = getDaylightSavingDates(getYear(courtTime), state);
  if (dates && courtTime.startsWith(`${dates.startDate}T02`)) {
    return 'skipped';
  }
  if (dates && courtTime.startsWith(`${dates.endDate}T01`)) {
    return 'repeated';
  }
  return null;
}

export function roundUpToHour(courtTime) {
  const hourStart = `${courtTime.slice(0, 13)}:00`;
  return hourStart === courtTime ? courtTime : addClockHours(hourStart, 1);
}
