import { allForYear } from '@18f/us-federal-holidays';
import range from 'lodash-es/range';
import { getEasterDate } from './dateRules';
import { COURT_STATES, getHolidayCache, listHolidaysOn } from './holidays';

function listNamesOn(date, state = null) {
  return listHolidaysOn(date, state).map(holiday => holiday.name);
}

test('federal holidays agree with the 18F library from 1986 to 2060', () => {
  const dates = range(1986, 2061)
    .flatMap(year => getHolidayCache(year, null).items)
    .map(holiday => holiday.date);
  // The library lists an observed December 31 under the following year.
  const expected = range(1986, 2062)
    .flatMap(year => allForYear(year))
    .map(holiday => holiday.dateString)
    .filter(date => date < '2061');
  expect(dates).toEqual(expected);
});

test.each([
  ['2021-12-31', ["New Year's Day"]],
  ['2020-06-19', []],
  ['1985-01-21', []],
  ['1975-10-27', ['Veterans Day']],
  ['1975-11-11', []],
  ['1968-05-30', ['Memorial Day']],
  ['1968-02-22', ["Washington's Birthday"]],
  ['1970-10-12', []],
])('the federal holidays on %s are %j', (date, expected) => {
  expect(listNamesOn(date)).toEqual(expected);
});

test.each([
  ['CT', '2022-02-11', ["Lincoln's Birthday"]],
  ['NY', '2022-02-11', []],
  ['NY', '2023-02-13', ["Lincoln's Birthday"]],
  ['IA', '2023-02-13', []],
  ['DC', '2029-01-19', []],
])('observance on a weekend: %s on %s has %j', (state, date, expected) => {
  expect(listNamesOn(date, state)).toEqual(expected);
});

test.each([
  ['HI', '2026-11-03', ['General Election Day']],
  ['HI', '2027-11-02', []],
  ['VA', '2019-11-05', []],
  ['NY', '2022-11-08', ['Election Day']],
  ['LA', '2028-02-29', ['Mardi Gras']],
  ['NV', '2025-10-31', ['Nevada Day']],
])('date rules: %s on %s has %j', (state, date, expected) => {
  expect(listNamesOn(date, state)).toEqual(expected);
});

test.each([
  '1954-04-18',
  '1981-04-19',
  '2008-03-23',
  '2025-04-20',
  '2038-04-25',
  '2049-04-18',
])('Easter is on %s', date => {
  expect(getEasterDate(Number(date.slice(0, 4)))).toBe(date);
});

test('covers 50 states, DC and four territories', () => {
  expect(COURT_STATES).toHaveLength(55);
});
