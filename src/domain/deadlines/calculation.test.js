import { createDeadlineInput } from '../../../test/createDeadlineInput';
import { isValidCalculation } from './calculation';

const CALCULATION = createDeadlineInput({
  id: 'calculation-1',
  title: 'Answer complaint',
  resultAt: '2025-03-17',
  steps: ['Mon, Mar 3\nTrigger day is not counted'],
  warnings: [{ code: 'incompleteHolidays', reason: 'year' }],
  cautious: null,
  createdAt: '2025-03-03T15:00:00.000Z',
});

test('accepts a saved calculation', () => {
  expect(isValidCalculation(CALCULATION)).toBe(true);
});

test.each([
  { title: 7 },
  { amount: 0 },
  { resultAt: '2025-02-30' },
  { closures: ['soon'] },
  { steps: [{}] },
  { warnings: [null] },
  { cautious: {} },
])('rejects a calculation with %j', changes => {
  expect(isValidCalculation({ ...CALCULATION, ...changes })).toBe(false);
});
