import { createDeadlineInput } from '../../../test/createDeadlineInput';
import { cases } from '../../../test/fixtures/deadline-cases.json';
import { computeDeadline } from './computeDeadline';

function computeWith(overrides) {
  return computeDeadline(createDeadlineInput(overrides));
}

const BACKWARD_TO_LINCOLNS_BIRTHDAY = {
  triggerAt: '2025-02-26T10:00',
  direction: 'before',
};

describe('result', () => {
  test.each(cases)('$id, $category', ({ input, expected }) => {
    expect(computeDeadline(input).resultAt).toBe(expected.resultAt);
  });

  test("matches the 2009 committee note's 72 hours across the end of daylight saving", () => {
    const { resultAt } = computeWith({
      triggerAt: '2007-11-02T10:23',
      amount: 72,
      unit: 'hours',
    });
    expect(resultAt).toBe('2007-11-05T09:23');
  });

  test('keeps the clock time when a skipped weekend contains a clock change', () => {
    const { resultAt } = computeWith({
      triggerAt: '2025-03-07T02:30',
      amount: 24,
      unit: 'hours',
    });
    expect(resultAt).toBe('2025-03-10T02:30');
  });

  test('treats midnight as the start of the next day', () => {
    const { resultAt } = computeWith({
      triggerAt: '2025-05-09T12:00',
      amount: 12,
      unit: 'hours',
    });
    expect(resultAt).toBe('2025-05-12T00:00');
  });

  test('does not extend a period that ends on an uncertain holiday', () => {
    const { resultAt } = computeWith({
      triggerAt: '2025-04-04T10:00',
      state: 'PA',
    });
    expect(resultAt).toBe('2025-04-18');
  });

  test.each([
    { amount: 0 },
    { amount: 1000 },
    { amount: 1.5 },
    { amount: NaN },
    { triggerAt: '2025-02-29T10:00' },
    { triggerAt: '2025-03-03T24:00' },
    { triggerAt: '9999-12-31T10:00' },
    { triggerAt: undefined },
    { unit: 'weeks' },
    { direction: 'around' },
    { serviceMethod: 'fax' },
  ])('rejects %p', overrides => {
    expect(() => computeWith(overrides)).toThrow(RangeError);
  });
});

describe('steps', () => {
  test('extends, adds service days, and extends again', () => {
    const { steps } = computeWith({
      triggerAt: '2025-11-14T10:00',
      amount: 8,
      serviceMethod: 'mail',
    });
    expect(steps).toMatchObject([
      { code: 'triggerDay', at: '2025-11-14', rule: '6(a)(1)(A)' },
      { code: 'lastDay', at: '2025-11-22', rule: '6(a)(1)(B)' },
      { code: 'skipped', at: '2025-11-24', rule: '6(a)(1)(C)' },
      { code: 'serviceDays', at: '2025-11-27', rule: '6(d)' },
      { code: 'skipped', at: '2025-11-28', rule: '6(a)(1)(C)' },
    ]);
  });

  test('lists each skipped day with its kind and name', () => {
    const { steps } = computeWith({
      triggerAt: '2025-11-13T10:00',
      state: 'NV',
      closures: ['2025-12-01'],
    });
    expect(steps[2].skippedDays).toMatchObject([
      { date: '2025-11-27', kind: 'federalHoliday', name: 'Thanksgiving Day' },
      { date: '2025-11-28', kind: 'stateHoliday', name: 'Family Day' },
      { date: '2025-11-29', kind: 'saturday' },
      { date: '2025-11-30', kind: 'sunday' },
      { date: '2025-12-01', kind: 'closure' },
    ]);
  });

  test.each([
    ['backward', { direction: 'before' }],
    ['hours', { unit: 'hours' }],
    ['preset', { allowsServiceDays: false }],
  ])('explains that mail adds no days: %s', (reason, overrides) => {
    const { steps } = computeWith({ serviceMethod: 'mail', ...overrides });
    expect(steps).toContainEqual({
      code: 'noServiceDays',
      rule: '6(d)',
      reason,
    });
  });

  test('mentions Rule 6(a)(3) when a closure moves a backward deadline', () => {
    const { steps } = computeWith({
      triggerAt: '2025-03-19T10:00',
      direction: 'before',
      closures: ['2025-03-05'],
    });
    expect(steps).toContainEqual({
      code: 'inaccessibleClerk',
      rule: '6(a)(3)',
    });
  });

  test('names the state holiday that a backward period ignores', () => {
    expect(computeWith(BACKWARD_TO_LINCOLNS_BIRTHDAY).steps).toContainEqual({
      code: 'stateHolidayIgnored',
      rule: '6(a)(6)(C)',
      name: "Lincoln's Birthday",
    });
  });

  test('mentions a clock change within an hour period', () => {
    const { steps } = computeWith({
      triggerAt: '2025-03-07T10:00',
      amount: 72,
      unit: 'hours',
    });
    expect(steps).toContainEqual({ code: 'clockChange' });
  });

  test.each([
    ['skipped', '2025-03-09T02:30'],
    ['repeated', '2025-11-02T01:30'],
  ])('says how a %s trigger time was read', (reason, triggerAt) => {
    const { steps } = computeWith({ triggerAt, unit: 'hours' });
    expect(steps).toContainEqual({ code: 'ambiguousTime', reason });
  });
});

describe('cautious date', () => {
  test.each([
    ['serviceOrder', { amount: 12, serviceMethod: 'mail' }, '2025-03-18'],
    ['stateHoliday', BACKWARD_TO_LINCOLNS_BIRTHDAY, '2025-02-11'],
    [
      'fullHourStart',
      { triggerAt: '2025-05-09T23:30', amount: 24, unit: 'hours' },
      '2025-05-12T00:00',
    ],
  ])('is given for %s', (reason, overrides, resultAt) => {
    expect(computeWith(overrides).cautious).toEqual({ resultAt, reason });
  });

  test.each([
    ['the same', { serviceMethod: 'mail' }],
    ['later', { triggerAt: '2025-03-03T14:17', unit: 'hours' }],
  ])('is absent when the simplified count is %s', (_, overrides) => {
    expect(computeWith(overrides).cautious).toBeNull();
  });
});

describe('warnings', () => {
  test('are absent for a covered state and year', () => {
    expect(computeWith({}).warnings).toEqual([]);
  });

  test.each([
    ['noState', { state: null }],
    ['partialState', { state: 'CA' }],
    ['year', { triggerAt: '2020-03-03T10:00' }],
    ['year', { triggerAt: '2040-12-20T10:00' }],
  ])('report incomplete holidays, %s, for %j', (reason, overrides) => {
    expect(computeWith(overrides).warnings).toEqual([
      { code: 'incompleteHolidays', reason },
    ]);
  });

  test('name an uncertain holiday on the result', () => {
    const { warnings } = computeWith({
      triggerAt: '2025-04-04T10:00',
      state: 'PA',
    });
    expect(warnings).toMatchObject([
      { code: 'uncertainHoliday', date: '2025-04-18', name: 'Good Friday' },
    ]);
  });
});
