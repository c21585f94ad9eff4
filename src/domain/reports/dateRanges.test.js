import fc from 'fast-check';
import { addCalendarDays } from '../dates/calendarDate';
import {
  getQuickRanges,
  getUnitRange,
  setRangeDate,
  shiftRange,
} from './dateRanges';

const toRange = (startDate, endDate) => ({ startDate, endDate });

test.each([
  ['day', '2027-01-13', 1, '2027-01-13', '2027-01-13'],
  ['week', '2027-01-10', 1, '2027-01-04', '2027-01-10'],
  ['week', '2027-01-10', 0, '2027-01-10', '2027-01-16'],
  ['week', '2027-01-01', 1, '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', 1, '2028-02-01', '2028-02-29'],
  ['quarter', '2027-06-30', 1, '2027-04-01', '2027-06-30'],
  ['year', '2027-12-31', 1, '2027-01-01', '2027-12-31'],
])(
  'the %s of %s with weekStartsOn %i runs from %s to %s',
  (unit, date, weekStartsOn, startDate, endDate) => {
    expect(getUnitRange(unit, date, weekStartsOn)).toEqual({
      startDate,
      endDate,
    });
  },
);

test.each([
  ['2027-01-01', '2027-01-31', 1, '2027-02-01', '2027-02-28'],
  ['2027-01-01', '2027-03-31', -1, '2026-10-01', '2026-12-31'],
  ['2027-01-01', '2027-01-10', 1, '2027-01-11', '2027-01-20'],
  ['2027-01-01', '2027-01-01', -1, '2026-12-31', '2026-12-31'],
])('shifts %s to %s by %i', (startDate, endDate, step, ...expectedDates) => {
  expect(shiftRange({ startDate, endDate }, step)).toEqual(
    toRange(...expectedDates),
  );
});

test('the next range starts the day after a range ends', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(400), (offset, length) => {
      const startDate = addCalendarDays('2024-01-01', offset);
      const endDate = addCalendarDays(startDate, length);
      expect(shiftRange({ startDate, endDate }, 1).startDate).toBe(
        addCalendarDays(endDate, 1),
      );
    }),
    { seed: 1 },
  );
});

test.each([-1, 1])('does not shift by %i out of the four-digit years', step => {
  expect(shiftRange(toRange('2027-01-05', '9027-01-05'), step)).toBeNull();
});

test.each([
  ['endDate', '2027-01-20', '2027-01-10', '2027-01-20'],
  ['endDate', '2027-01-05', '2027-01-05', '2027-01-05'],
  ['startDate', '2027-01-20', '2027-01-20', '2027-01-20'],
])('setting %s to %s keeps the ends in order', (field, date, ...expected) => {
  expect(
    setRangeDate(toRange('2027-01-10', '2027-01-15'), field, date),
  ).toEqual(toRange(...expected));
});

test('computes the quick choices across a new year', () => {
  expect(getQuickRanges('2027-01-13')).toEqual({
    last30Days: toRange('2026-12-15', '2027-01-13'),
    lastMonth: toRange('2026-12-01', '2026-12-31'),
    thisQuarter: toRange('2027-01-01', '2027-03-31'),
    lastQuarter: toRange('2026-10-01', '2026-12-31'),
    thisYear: toRange('2027-01-01', '2027-12-31'),
    lastYear: toRange('2026-01-01', '2026-12-31'),
  });
});
