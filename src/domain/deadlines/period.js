/** The inputs of a calculation, and what follows from them directly. */
import pickBy from 'lodash-es/pickBy';
import { addCalendarDays } from '../dates/calendarDate';
import { validateDeadlineAmount } from '../records/validation';
import { addElapsedHours, getDatePart, isCourtTime } from './courtClock';
import { getYear } from './holidays';

export const UNITS = ['days', 'hours'];
export const DIRECTIONS = ['after', 'before'];
export const SERVICE_METHODS = [
  'electronic',
  'mail',
  'clerk',
  'consented',
  'personal',
];
export const SERVICE_DAY_COUNT = 3;

const TRIGGER_YEARS = { firstYear: 1950, lastYear: 2199 };
const METHODS_WITH_SERVICE_DAYS = ['mail', 'clerk', 'consented'];

export function getSign({ direction }) {
  return direction === 'after' ? 1 : -1;
}

export function hasServiceDays(serviceMethod) {
  return METHODS_WITH_SERVICE_DAYS.includes(serviceMethod);
}

/** Returns why Rule 6(d) cannot extend the period: `backward`, `hours`, `preset` or null. */
export function findServiceExemption(input) {
  const { direction, unit, allowsServiceDays = true } = input;
  if (direction === 'before') {
    return 'backward';
  }
  if (unit === 'hours') {
    return 'hours';
  }
  return allowsServiceDays ? null : 'preset';
}

export function addsServiceDays(input) {
  return hasServiceDays(input.serviceMethod) && !findServiceExemption(input);
}

/** Returns the last day, or the last minute of an hour period, before any extension. */
export function getPeriodEnd(input) {
  const { triggerAt, amount, unit, state } = input;
  const signedAmount = getSign(input) * amount;
  return unit === 'hours'
    ? addElapsedHours(triggerAt, signedAmount, state)
    : addCalendarDays(getDatePart(triggerAt), signedAmount);
}

function checkTrigger(triggerAt) {
  if (!isCourtTime(triggerAt)) {
    return { code: 'invalidDate' };
  }
  const year = getYear(triggerAt);
  return year < TRIGGER_YEARS.firstYear || year > TRIGGER_YEARS.lastYear
    ? { code: 'yearOutOfRange', ...TRIGGER_YEARS }
    : null;
}

function checkOption(value, options) {
  return options.includes(value) ? null : { code: 'required' };
}

/** Returns errors by field name, as the validators in `records/validation.js` do. */
export function validatePeriod(input) {
  return pickBy({
    ...validateDeadlineAmount(input.amount),
    triggerAt: checkTrigger(input.triggerAt),
    unit: checkOption(input.unit, UNITS),
    direction: checkOption(input.direction, DIRECTIONS),
    serviceMethod: checkOption(input.serviceMethod, SERVICE_METHODS),
  });
}
