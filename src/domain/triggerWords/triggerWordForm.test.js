import range from 'lodash-es/range';
import { LIMITS } from '../records/validation';
import {
  createFormValues,
  readFormValues,
  validateFormValues,
} from './triggerWordForm';

const STATUS_CALL = { id: 'sc', word: 'sc', expansion: 'Status call' };

function createValues(changes) {
  return { ...createFormValues(STATUS_CALL), ...changes };
}

test.each(['intake', ';intake', ' ;intake '])('reads "%s" as intake', word => {
  expect(readFormValues(createValues({ word })).word).toBe('intake');
});

test.each([
  ['', null],
  ['0', null],
  ['0,5', 30],
  ['1:15', 75],
  ['10m', 10],
])('reads the duration "%s" as %s', (durationText, expectedMin) => {
  expect(
    readFormValues(createValues({ durationText })).defaultDurationMin,
  ).toBe(expectedMin);
});

test('opening and saving keeps every default duration', () => {
  const durationsMin = range(1, LIMITS.durationMin + 1);
  const savedDurationsMin = durationsMin.map(
    defaultDurationMin =>
      readFormValues(createFormValues({ ...STATUS_CALL, defaultDurationMin }))
        .defaultDurationMin,
  );
  expect(savedDurationsMin).toEqual(durationsMin);
});

test.each([
  ['word', ';x', 'triggerWordLength'],
  ['word', 'x'.repeat(21), 'triggerWordLength'],
  ['word', 'two words', 'triggerWordCharacters'],
  ['word', ';;sc', 'triggerWordCharacters'],
  ['expansion', '  ', 'required'],
  ['expansion', 'x'.repeat(1001), 'tooLong'],
  ['durationText', 'soon', 'invalidDuration'],
  ['durationText', '25', 'durationTooLong'],
])('rejects an invalid %s (row %#)', (fieldName, value, code) => {
  const errors = validateFormValues(createValues({ [fieldName]: value }), {
    customTriggerWords: [],
  });
  expect(errors).toEqual({ [fieldName]: expect.objectContaining({ code }) });
});

test('the word being edited is not its own duplicate', () => {
  expect(
    validateFormValues(createValues(), {
      id: STATUS_CALL.id,
      customTriggerWords: [STATUS_CALL],
    }),
  ).toEqual({});
});
