import fc from 'fast-check';
import { addCalendarDays } from '../dates/calendarDate';
import { fillBars, getAxisMaximum, layOutBars } from './chart';

const MONDAY = 1;

test.each([
  ['2027-01-07', 'day', 7],
  ['2027-01-31', 'day', 31],
  ['2027-03-31', 'week', 14],
  ['2027-12-31', 'month', 12],
  ['2036-12-31', 'year', 10],
  ['9999-12-31', 'year', 31],
])(
  'from 2027-01-01 to %s the unit is a %s, in %i bars',
  (endDate, ...expected) => {
    const { unit, bars } = layOutBars(
      { startDate: '2027-01-01', endDate },
      MONDAY,
    );
    expect([unit, bars.length]).toEqual(expected);
  },
);

test('week bars break at the first day of the week', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-03-31' };
  expect(layOutBars(range, MONDAY).bars.slice(0, 2)).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-03' },
    { startDate: '2027-01-04', endDate: '2027-01-10' },
  ]);
});

test('bars cover a range without a gap or an overlap', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.nat(900), fc.nat(6), (offset, length, day) => {
      const startDate = addCalendarDays('2024-01-01', offset);
      const endDate = addCalendarDays(startDate, length);
      const { bars } = layOutBars({ startDate, endDate }, day);
      const nextDates = bars.map(bar => addCalendarDays(bar.endDate, 1));
      expect([startDate, ...nextDates]).toEqual([
        ...bars.map(bar => bar.startDate),
        addCalendarDays(endDate, 1),
      ]);
    }),
    { seed: 1 },
  );
});

test('sums each date into its bar', () => {
  const totals = { total: 150, billable: 100, nonBillable: 50 };
  const bars = fillBars(
    [
      { startDate: '2027-01-01', endDate: '2027-01-03' },
      { startDate: '2027-01-04', endDate: '2027-01-10' },
    ],
    { '2027-01-10': totals, '2027-01-03': totals, '2027-01-04': totals },
  );
  expect(bars.map(bar => bar.totals)).toEqual([
    totals,
    { total: 300, billable: 200, nonBillable: 100 },
  ]);
});

test.each([
  [0, 100],
  [750, 800],
  [820, 1000],
  [4000, 4000],
  [16840, 20000],
])('the axis for %i hundredths ends at %i', (maxHundredths, expected) => {
  expect(getAxisMaximum(maxHundredths)).toBe(expected);
});
