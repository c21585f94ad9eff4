import chunk from 'lodash-es/chunk';
import { addCalendarDays, countDaysBetween } from '../dates/calendarDate';
import { createTotals, sumTotals } from '../entries/hours';
import { countDays, getUnitRange } from './dateRanges';

const MAX_BAR_COUNT = 31;
const BAR_UNITS = [
  { unit: 'day', maxDayCount: 31 },
  { unit: 'week', maxDayCount: 26 * 7 },
  { unit: 'month', maxDayCount: 2 * 366 },
  { unit: 'year', maxDayCount: Infinity },
];

// Multiples of a power of ten whose halves are also round numbers.
const AXIS_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];
const MIN_AXIS_HUNDREDTHS = 100;

/** Splits range at each start of unit. The first and last parts may be partial. */
function splitRange(range, unit, weekStartsOn) {
  const parts = [];
  let { startDate } = range;
  let { endDate } = getUnitRange(unit, startDate, weekStartsOn);
  while (countDaysBetween(endDate, range.endDate) > 0) {
    parts.push({ startDate, endDate });
    startDate = addCalendarDays(endDate, 1);
    ({ endDate } = getUnitRange(unit, startDate, weekStartsOn));
  }
  return [...parts, { startDate, endDate: range.endDate }];
}

/** Joins adjacent ranges until at most MAX_BAR_COUNT remain, as a mistyped year requires. */
function limitCount(ranges) {
  return chunk(ranges, Math.ceil(ranges.length / MAX_BAR_COUNT)).map(parts => ({
    startDate: parts[0].startDate,
    endDate: parts.at(-1).endDate,
  }));
}

/** Returns `{ unit, bars }` with the bars, oldest first, as `{ startDate, endDate }`. */
export function layOutBars(range, weekStartsOn) {
  const dayCount = countDays(range);
  const { unit } = BAR_UNITS.find(({ maxDayCount }) => dayCount <= maxDayCount);
  return { unit, bars: limitCount(splitRange(range, unit, weekStartsOn)) };
}

/** Returns bars with their `totals`. Every date of totalsByDate must be in a bar. */
export function fillBars(bars, totalsByDate) {
  const filledBars = bars.map(bar => ({ ...bar, totals: createTotals() }));
  for (const date of Object.keys(totalsByDate)) {
    const bar = filledBars.find(({ endDate }) => date <= endDate);
    bar.totals = sumTotals([bar.totals, totalsByDate[date]]);
  }
  return filledBars;
}

/** Returns the smallest round axis value, in hundredths, that is at least maxHundredths. */
export function getAxisMaximum(maxHundredths) {
  const value = Math.max(maxHundredths, MIN_AXIS_HUNDREDTHS);
  const magnitude = 10 ** (String(value).length - 1);
  return AXIS_STEPS.find(step => step * magnitude >= value) * magnitude;
}
