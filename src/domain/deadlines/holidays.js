/**
 * A HolidayCache is `{ year, country, items }`. An item is
 * `{ date, name, counties, isObserved, isUncertain, note }`, where counties is
 * null for a federal holiday and isObserved marks the substitute for a holiday
 * on a weekend.
 */
import memoize from 'lodash-es/memoize';
import { addCalendarDays, getWeekday } from '../dates/calendarDate';
import { getRuleDate, isRuleInEffect, SATURDAY, SUNDAY } from './dateRules';
import { FEDERAL_HOLIDAY_RULES } from './federalHolidayRules';
import stateHolidayRules from './stateHolidayRules.json';

export const COURT_STATES = Object.keys(stateHolidayRules.states);
export const COVERED_YEARS = { firstYear: 2021, lastYear: 2040 };

export function getYear(date) {
  return Number(date.slice(0, 4));
}

function getObservedDate(date, observance) {
  const weekday = getWeekday(date);
  if (weekday === SATURDAY && observance.saturday === 'friday') {
    return addCalendarDays(date, -1);
  }
  if (weekday === SUNDAY && observance.sunday === 'monday') {
    return addCalendarDays(date, 1);
  }
  return date;
}

function generateHolidays({ holidays, observance }, year, counties) {
  return holidays
    .filter(holiday => isRuleInEffect(holiday.rule, year))
    .map(holiday => {
      const ruleDate = getRuleDate(holiday.rule, year);
      const date = getObservedDate(ruleDate, holiday.observance ?? observance);
      return {
        date,
        name: holiday.name,
        counties,
        isObserved: date !== ruleDate,
        isUncertain: holiday.status === 'uncertain',
        note: holiday.note ?? null,
      };
    });
}

function createHolidayCache(year, state) {
  const stateRules = stateHolidayRules.states[state];
  const holidays = [
    ...generateHolidays(FEDERAL_HOLIDAY_RULES, year, null),
    // January 1 on a Saturday is observed on December 31 of the year before.
    ...generateHolidays(FEDERAL_HOLIDAY_RULES, year + 1, null),
    ...(stateRules ? generateHolidays(stateRules, year, [`US-${state}`]) : []),
  ];
  const items = holidays.filter(holiday => getYear(holiday.date) === year);
  return { year, country: 'US', items };
}

/**
 * Returns the federal holidays of year, followed by those of state. The cache
 * is in memory only, so it cannot outlive the rule table that generated it.
 */
export const getHolidayCache = memoize(
  createHolidayCache,
  (year, state) => `${year}:${state}`,
);

export function listHolidaysOn(date, state) {
  const { items } = getHolidayCache(getYear(date), state);
  return items.filter(holiday => holiday.date === date);
}

/** Returns why holidays may be missing on dates: `year`, `noState`, `partialState` or null. */
export function findCoverageGap(dates, state) {
  const { firstYear, lastYear } = COVERED_YEARS;
  if (dates.map(getYear).some(year => year < firstYear || year > lastYear)) {
    return 'year';
  }
  if (!COURT_STATES.includes(state)) {
    return 'noState';
  }
  const { coverage } = stateHolidayRules.states[state];
  return coverage === 'complete' ? null : 'partialState';
}
