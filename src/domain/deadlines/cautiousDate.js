import { addCalendarDays } from '../dates/calendarDate';
import { roundUpToHour } from './courtClock';
import { skipExcludedDays } from './excludedDays';
import {
  addsServiceDays,
  getPeriodEnd,
  getSign,
  SERVICE_DAY_COUNT,
} from './period';

function getSimplifiedPeriodEnd(input) {
  if (input.unit === 'hours') {
    return getPeriodEnd({
      ...input,
      triggerAt: roundUpToHour(input.triggerAt),
    });
  }
  const lastDate = getPeriodEnd(input);
  return addsServiceDays(input)
    ? addCalendarDays(lastDate, SERVICE_DAY_COUNT)
    : lastDate;
}

function getReason(input, skippedDays) {
  if (addsServiceDays(input)) {
    return 'serviceOrder';
  }
  const skipsStateHoliday = skippedDays.some(
    day => day.kind === 'stateHoliday',
  );
  return input.direction === 'before' && skipsStateHoliday
    ? 'stateHoliday'
    : 'fullHourStart';
}

/**
 * Counts the period as simplified summaries of Rule 6 do: hours start at the
 * next full hour, service days are added before excluded days are skipped, and
 * state holidays are skipped in both directions.
 * @returns `{ resultAt, reason }` when that count ends before ruleResultAt, otherwise null.
 */
export function findCautiousDate(input, calendar, ruleResultAt) {
  const { at, skippedDays } = skipExcludedDays(
    getSimplifiedPeriodEnd(input),
    getSign(input),
    { ...calendar, excludesStateHolidays: true },
  );
  return at < ruleResultAt
    ? { resultAt: at, reason: getReason(input, skippedDays) }
    : null;
}
