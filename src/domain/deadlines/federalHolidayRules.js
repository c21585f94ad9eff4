import { LAST_OCCURRENCE, MONDAY, THURSDAY } from './dateRules';

function createMondayRule(month, occurrence, fromYear, toYear) {
  return { month, weekday: MONDAY, occurrence, fromYear, toYear };
}

/**
 * The holidays of 5 U.S.C. 6103, in the format of `stateHolidayRules.json`.
 * The Uniform Monday Holiday Act took effect in 1971; Veterans Day returned to
 * November 11 in 1978.
 */
export const FEDERAL_HOLIDAY_RULES = {
  observance: { saturday: 'friday', sunday: 'monday' },
  holidays: [
    { name: "New Year's Day", rule: { month: 1, day: 1 } },
    { name: 'Martin Luther King Jr. Day', rule: createMondayRule(1, 3, 1986) },
    {
      name: "Washington's Birthday",
      rule: { month: 2, day: 22, toYear: 1970 },
    },
    { name: "Washington's Birthday", rule: createMondayRule(2, 3, 1971) },
    { name: 'Memorial Day', rule: { month: 5, day: 30, toYear: 1970 } },
    { name: 'Memorial Day', rule: createMondayRule(5, LAST_OCCURRENCE, 1971) },
    { name: 'Juneteenth', rule: { month: 6, day: 19, fromYear: 2021 } },
    { name: 'Independence Day', rule: { month: 7, day: 4 } },
    { name: 'Labor Day', rule: createMondayRule(9, 1) },
    { name: 'Columbus Day', rule: createMondayRule(10, 2, 1971) },
    { name: 'Veterans Day', rule: { month: 11, day: 11, toYear: 1970 } },
    { name: 'Veterans Day', rule: createMondayRule(10, 4, 1971, 1977) },
    { name: 'Veterans Day', rule: { month: 11, day: 11, fromYear: 1978 } },
    {
      name: 'Thanksgiving Day',
      rule: { month: 11, weekday: THURSDAY, occurrence: 4 },
    },
    { name: 'Christmas Day', rule: { month: 12, day: 25 } },
  ],
};
