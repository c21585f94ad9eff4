import {
  validateClient,
  validateEntry,
  validateProject,
  validateTriggerWord,
} from './validation';

const ENTRY = {
  projectId: 'lease',
  date: '2027-01-13',
  durationMin: 1440,
  narrative: 'a'.repeat(2000),
};

test('accepts an entry at every limit', () => {
  expect(validateEntry(ENTRY)).toEqual({});
});

test.each([
  ['projectId', null, 'projectRequired'],
  ['date', '2027-02-30', 'invalidDate'],
  ['durationMin', 1441, 'durationTooLong'],
  ['durationMin', 1.5, 'invalidDuration'],
  ['narrative', 'a'.repeat(2001), 'tooLong'],
])('rejects an entry with a bad %s (row %#)', (field, value, code) => {
  expect(validateEntry({ ...ENTRY, [field]: value })).toMatchObject({
    [field]: { code },
  });
});

test.each([
  [' ', 'required'],
  ['a'.repeat(121), 'tooLong'],
  [' HARBOR  co', 'duplicateClient'],
])('rejects a bad client name (row %#)', (name, code) => {
  expect(
    validateClient({ name }, [{ id: 'harbor', name: 'Harbor Co' }]).name.code,
  ).toBe(code);
});

test('allows one project name under two clients', () => {
  const existingProject = { id: 'first', clientId: 'harbor', name: 'General' };
  expect(
    validateProject({ clientId: 'okafor', name: 'General' }, [existingProject]),
  ).toEqual({});
});

test.each([
  ['a', 'triggerWordLength'],
  ['a'.repeat(21), 'triggerWordLength'],
  ['t c', 'triggerWordCharacters'],
  ['TC', 'duplicateTriggerWord'],
])('rejects the trigger word %j', (word, code) => {
  expect(
    validateTriggerWord({ word, expansion: 'Call' }, [{ id: 'tc', word: 'tc' }])
      .word.code,
  ).toBe(code);
});
