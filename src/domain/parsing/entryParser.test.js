import {
  WORKSPACE,
  parseSpokenDraft,
  parseTypedDraft,
} from '../../../test/parseEntries';
import { LIMITS } from '../records/validation';
import { getNameIndex } from './names/nameIndex';

const CLIENTS = [{ id: 'client', name: 'Harbor Co' }];
const PROJECT = { id: 'project', clientId: 'client', name: 'Lease Dispute' };
const HEARING = {
  word: 'hrg',
  expansion: 'Attend hearing',
  defaultDurationMin: 50,
};

describe.each([
  ['dictation', parseSpokenDraft],
  ['typed entry', parseTypedDraft],
])('a %s', (_, parseDraft) => {
  test('over the length limit is refused and kept', () => {
    const input = 'x'.repeat(LIMITS.typedInputLength + 1);

    expect(parseDraft(input)).toMatchObject({
      narrative: input,
      warnings: [{ code: 'inputTooLong' }],
    });
  });

  test('at the length limit is parsed', () => {
    const input = 'word '.repeat(LIMITS.typedInputLength / 5);

    expect(parseDraft(input).warnings).toEqual([]);
  });

  test('without text gives an empty draft', () => {
    expect(parseDraft('')).toMatchObject({
      projectId: null,
      durationMin: null,
      narrative: '',
    });
  });

  test('without a duration takes that of its trigger word, rounded up', () => {
    expect(parseDraft(';hrg', { triggerWords: [HEARING] }).durationMin).toBe(
      54,
    );
  });
});

test('a stated duration replaces that of a trigger word', () => {
  expect(
    parseTypedDraft(';hrg #2h', { triggerWords: [HEARING] }).durationMin,
  ).toBe(120);
});

test('rounds up to the increment in settings', () => {
  const settings = { roundingMin: 15, defaultBillable: true };

  expect(parseSpokenDraft('20 minutes', { settings }).durationMin).toBe(30);
});

test("takes the project's billable default", () => {
  const projects = [{ ...PROJECT, defaultBillable: false }];

  expect(
    parseSpokenDraft('lease dispute', { clients: CLIENTS, projects }),
  ).toMatchObject({
    billable: false,
    isBillableExplicit: false,
  });
});

test('leaves the project empty when there are no projects', () => {
  expect(
    parseSpokenDraft('one hour on the lease dispute', {
      clients: [],
      projects: [],
    }),
  ).toMatchObject({ projectId: null, durationMin: 60 });
});

describe('the name index', () => {
  const { clients, projects } = WORKSPACE;

  test('is reused for the same clients and projects', () => {
    expect(getNameIndex(clients, projects)).toBe(
      getNameIndex(clients, projects),
    );
  });

  test.each([
    ['clients', [...clients], projects],
    ['projects', clients, [...projects]],
  ])('is rebuilt when %s change', (_, nextClients, nextProjects) => {
    const nameIndex = getNameIndex(clients, projects);

    expect(getNameIndex(nextClients, nextProjects)).not.toBe(nameIndex);
  });
});
