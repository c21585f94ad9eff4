import { RECORD_DEFAULTS } from '../records/recordDefaults';
import { listOpenDeadlines } from './projectDeadlines';
import {
  addAlias,
  applyTypedDueDate,
  getProjectFormValues,
  mergeProjectEdits,
} from './projectEdit';

const NOW_MS = Date.parse('2027-01-13T15:00:00Z');
const TYPED = { id: 'typed', title: '', dueAt: '2027-02-01' };
const NAMED = { id: 'named', title: 'Reply brief', dueAt: '2027-01-20' };

describe('getProjectFormValues', () => {
  const getDueDateValue = deadlines =>
    getProjectFormValues({ ...RECORD_DEFAULTS.projects, deadlines }).dueDate;

  test('shows the typed due date although a named deadline is earlier', () => {
    expect(getDueDateValue([NAMED, TYPED])).toBe('2027-02-01');
  });

  test.each([
    ['named', NAMED],
    ['done', { ...TYPED, completedAt: '2027-01-10T10:00:00.000Z' }],
    ['deleted', { ...TYPED, deleted: true }],
    ['timed', { ...TYPED, dueAt: '2027-02-01T17:00' }],
  ])('does not offer a %s deadline as the due date', (kind, deadline) => {
    expect(getDueDateValue([deadline])).toBeNull();
  });
});

test.each([
  ['  the   lease ', ['Dock', 'the lease']],
  ['DOCK', ['Dock']],
  ['  ', ['Dock']],
])('addAlias with %j gives %j', (text, expectedAliases) => {
  expect(addAlias(['Dock'], text)).toEqual(expectedAliases);
});

describe('mergeProjectEdits', () => {
  const initialValues = { ...getProjectFormValues(), aliases: ['a', 'b'] };
  const mergeChanges = (edited, synced) =>
    mergeProjectEdits({
      initialValues,
      editedValues: { ...initialValues, ...edited },
      currentValues: { ...initialValues, ...synced },
    });

  test('keeps a synced change to a field that the user left alone', () => {
    expect(mergeChanges({ name: 'Lease' }, { urgency: 'high' })).toMatchObject({
      name: 'Lease',
      urgency: 'high',
    });
  });

  test("prefers the user's change to a synced change of the same field", () => {
    expect(mergeChanges({ name: 'Local' }, { name: 'Remote' }).name).toBe(
      'Local',
    );
  });

  test('merges added and removed aliases from both sides', () => {
    expect(
      mergeChanges({ aliases: ['b', 'local'] }, { aliases: ['a', 'remote'] })
        .aliases,
    ).toEqual(['remote', 'local']);
  });

  test('adds an alias that was typed but not added', () => {
    expect(mergeChanges({ aliasText: 'c' }).aliases).toEqual(['a', 'b', 'c']);
  });
});

describe('applyTypedDueDate', () => {
  function listDueDates(deadlines, deadlineId, dueDate) {
    const changes = applyTypedDueDate(
      deadlines,
      { deadlineId, newDeadlineId: 'new', dueDate },
      NOW_MS,
    );
    return listOpenDeadlines(changes.deadlines ?? deadlines).map(deadline => [
      deadline.id,
      deadline.dueAt,
    ]);
  }

  test('adds a deadline beside a named one', () => {
    expect(listDueDates([NAMED], null, '2027-03-01')).toEqual([
      ['named', '2027-01-20'],
      ['new', '2027-03-01'],
    ]);
  });

  test('moves the typed deadline', () => {
    expect(listDueDates([TYPED], 'typed', '2027-03-01')).toEqual([
      ['typed', '2027-03-01'],
    ]);
  });

  test('clears only the typed deadline', () => {
    expect(listDueDates([NAMED, TYPED], 'typed', null)).toEqual([
      ['named', '2027-01-20'],
    ]);
  });

  test.each(['2027-03-01', null])(
    'with %s, keeps a deadline that was named while the form was open',
    dueDate => {
      expect(
        listDueDates([{ ...TYPED, title: 'Answer' }], 'typed', dueDate),
      ).toContainEqual(['typed', '2027-02-01']);
    },
  );
});
