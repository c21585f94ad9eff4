/**
 * Fed. R. Civ. P. 6(a) and 6(d). A step is `{ code, at, rule, ...parameters }`:
 * at is the date or court time that the count has reached, and rule is the
 * subsection. A step without at is a remark on the step before it.
 */
import { addCalendarDays } from '../dates/calendarDate';
import { hasErrors } from '../records/validation';
import { findCautiousDate } from './cautiousDate';
import {
  crossesClockChange,
  findClockAmbiguity,
  getDatePart,
} from './courtClock';
import { findExcludedDay, skipExcludedDays } from './excludedDays';
import { findCoverageGap, listHolidaysOn } from './holidays';
import {
  addsServiceDays,
  findServiceExemption,
  getPeriodEnd,
  getSign,
  hasServiceDays,
  SERVICE_DAY_COUNT,
  validatePeriod,
} from './period';

function getReachedAt(steps) {
  return steps.findLast(step => step.at).at;
}

function countDays(input) {
  const { triggerAt, amount, direction } = input;
  return [
    { code: 'triggerDay', at: getDatePart(triggerAt), rule: '6(a)(1)(A)' },
    {
      code: 'lastDay',
      at: getPeriodEnd(input),
      rule: '6(a)(1)(B)',
      amount,
      direction,
    },
  ];
}

function countHours(input) {
  const { triggerAt, amount, direction, state } = input;
  const ambiguity = findClockAmbiguity(triggerAt, state);
  return [
    { code: 'triggerTime', at: triggerAt, rule: '6(a)(2)(A)' },
    ambiguity && { code: 'ambiguousTime', reason: ambiguity },
    {
      code: 'lastHour',
      at: getPeriodEnd(input),
      rule: '6(a)(2)(B)',
      amount,
      direction,
    },
    crossesClockChange(triggerAt, getSign(input) * amount, state) && {
      code: 'clockChange',
    },
  ].filter(Boolean);
}

function extendPastExcludedDays(endAt, input, calendar) {
  const { at, skippedDays } = skipExcludedDays(endAt, getSign(input), calendar);
  const rule = input.unit === 'hours' ? '6(a)(2)(C)' : '6(a)(1)(C)';
  return skippedDays.length > 0
    ? [{ code: 'skipped', at, rule, skippedDays, direction: input.direction }]
    : [];
}

function extendForService(endAt, input, calendar) {
  const { serviceMethod } = input;
  if (addsServiceDays(input)) {
    const at = addCalendarDays(endAt, SERVICE_DAY_COUNT);
    return [
      { code: 'serviceDays', at, rule: '6(d)', serviceMethod },
      ...extendPastExcludedDays(at, input, calendar),
    ];
  }
  const reason = findServiceExemption(input);
  return hasServiceDays(serviceMethod)
    ? [{ code: 'noServiceDays', rule: '6(d)', reason }]
    : [];
}

function listBackwardRemarks(steps, calendar) {
  const skipsClosure = steps.some(step =>
    step.skippedDays?.some(day => day.kind === 'closure'),
  );
  const stateHoliday = findExcludedDay(getDatePart(getReachedAt(steps)), {
    ...calendar,
    excludesStateHolidays: true,
  });
  return [
    skipsClosure && { code: 'inaccessibleClerk', rule: '6(a)(3)' },
    stateHoliday && {
      code: 'stateHolidayIgnored',
      rule: '6(a)(6)(C)',
      name: stateHoliday.name,
    },
  ].filter(Boolean);
}

function listWarnings(input, resultAt) {
  const resultDate = getDatePart(resultAt);
  const reason = findCoverageGap([getPeriodEnd(input), resultAt], input.state);
  const uncertainDayWarnings = listHolidaysOn(resultDate, input.state)
    .filter(holiday => holiday.isUncertain)
    .map(({ date, name, note }) => ({
      code: 'uncertainHoliday',
      date,
      name,
      note,
    }));
  return reason
    ? [...uncertainDayWarnings, { code: 'incompleteHolidays', reason }]
    : uncertainDayWarnings;
}

/**
 * @param input `{ triggerAt, amount, unit, direction, serviceMethod, state,
 *   closures }`, and `allowsServiceDays: false` for a period that does not run
 *   from service under Rule 5. triggerAt is a court time and state may be null.
 * @returns `{ resultAt, steps, warnings, cautious }`. resultAt is a date for a
 *   day period and a court time for an hour period.
 * @throws {RangeError} When validatePeriod rejects input.
 */
export function computeDeadline(input) {
  const errors = validatePeriod(input);
  if (hasErrors(errors)) {
    const fields = Object.keys(errors).map(name => `${name}=${input[name]}`);
    throw new RangeError(`Invalid deadline input: ${fields.join(', ')}`);
  }
  const isForward = input.direction === 'after';
  const calendar = {
    state: input.state,
    closures: input.closures,
    excludesStateHolidays: isForward,
  };

  const steps = input.unit === 'hours' ? countHours(input) : countDays(input);
  steps.push(...extendPastExcludedDays(getReachedAt(steps), input, calendar));
  steps.push(...extendForService(getReachedAt(steps), input, calendar));
  if (!isForward) {
    steps.push(...listBackwardRemarks(steps, calendar));
  }

  const resultAt = getReachedAt(steps);
  return {
    resultAt,
    steps,
    warnings: listWarnings(input, resultAt),
    cautious: findCautiousDate(input, calendar, resultAt),
  };
}
