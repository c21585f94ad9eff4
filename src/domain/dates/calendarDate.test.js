import { runInTimeZone } from '../../../test/runInTimeZone';
import {
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
  isCalendarDate,
} from './calendarDate';

test('counts a day that the device zone skipped', () =>
  runInTimeZone('Pacific/Apia', () => {
    expect(addCalendarDays('2011-12-31', -1)).toBe('2011-12-30');
  }));

test('counts whole days across a daylight saving change', () =>
  runInTimeZone('America/New_York', () => {
    expect(countDaysBetween('2025-03-08', '2025-03-10')).toBe(2);
  }));

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])(
  'a week that starts on weekday %d and holds January 10 starts on %s',
  (weekStartsOn, expected) => {
    expect(getWeekStart('2027-01-10', weekStartsOn)).toBe(expected);
  },
);

test('accepts a leap day', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

test.each([
  '2027-02-29',
  '2027-13-01',
  '2027-00-10',
  '2027-1-5',
  '0027-01-05',
  null,
])('rejects %j', value => {
  expect(isCalendarDate(value)).toBe(false);
});
