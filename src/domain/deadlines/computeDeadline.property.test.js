import { isAHoliday } from '@18f/us-federal-holidays';
import fc from 'fast-check';
import {
  addCalendarDays,
  getWeekday,
  toLocalDate,
} from '../dates/calendarDate';
import { computeDeadline } from './computeDeadline';
import { getDatePart } from './courtClock';
import { COURT_STATES, listHolidaysOn } from './holidays';
import { DIRECTIONS, getPeriodEnd, SERVICE_METHODS, UNITS } from './period';

const OPTIONS = { seed: 6, numRuns: 500 };

/** Closures are placed around the period's end, where they can affect the result. */
function addClosures({ closureOffsets, ...input }) {
  const endDate = getDatePart(getPeriodEnd(input));
  const closures = closureOffsets.map(offset =>
    addCalendarDays(endDate, offset),
  );
  return { ...input, closures };
}

function createInputArbitrary(overrides) {
  return fc
    .record({
      triggerAt: fc
        .date({
          min: new Date('1990-01-01'),
          max: new Date('2060-01-01'),
          noInvalidDate: true,
        })
        .map(date => date.toISOString().slice(0, 16)),
      amount: fc.integer({ min: 1, max: 998 }),
      unit: fc.constantFrom(...UNITS),
      direction: fc.constantFrom(...DIRECTIONS),
      serviceMethod: fc.constantFrom(...SERVICE_METHODS),
      state: fc.constantFrom(null, ...COURT_STATES),
      closureOffsets: fc.array(fc.integer({ min: -7, max: 7 })),
      ...overrides,
    })
    .map(addClosures);
}

function checkProperty(overrides, checkInput) {
  fc.assert(fc.property(createInputArbitrary(overrides), checkInput), OPTIONS);
}

function computeDate(input) {
  return getDatePart(computeDeadline(input).resultAt);
}

test('a result is never a weekend day, a federal holiday or a closure', () => {
  checkProperty({}, input => {
    const date = computeDate(input);
    expect([1, 2, 3, 4, 5]).toContain(getWeekday(date));
    expect(isAHoliday(toLocalDate(date))).toBe(false);
    expect(input.closures).not.toContain(date);
  });
});

test('a forward result is never a confirmed state holiday', () => {
  checkProperty({ direction: fc.constant('after') }, input =>
    listHolidaysOn(computeDate(input), input.state).every(
      holiday => holiday.isUncertain,
    ),
  );
});

test('a longer forward day period never ends earlier', () => {
  checkProperty(
    { direction: fc.constant('after'), unit: fc.constant('days') },
    input =>
      computeDate({ ...input, amount: input.amount + 1 }) >= computeDate(input),
  );
});

test('a backward day period depends on neither the state nor the service method', () => {
  checkProperty(
    { direction: fc.constant('before'), unit: fc.constant('days') },
    input =>
      computeDate(input) ===
      computeDate({ ...input, state: null, serviceMethod: 'personal' }),
  );
});
