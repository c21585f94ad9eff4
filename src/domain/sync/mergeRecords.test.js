import {
  createRecord,
  createRecordLists,
  createRecordSet,
  editRecord,
} from '../../../test/syncRecords';
import { applyDeadlineChanges } from '../projects/projectDeadlines';
import { findEntry, listEntries } from '../records/recordSet';
import { toPaused, toRunning, toStopped } from '../timers/timer';
import { mergeRecords } from './mergeRecords';

const entry = createRecord('entries');
const project = createRecord('projects');

/** Merges in both directions, and returns the result on which the two devices agree. */
function mergeDevices(firstLists, secondLists) {
  const [firstResult, secondResult] = [
    [firstLists, secondLists],
    [secondLists, firstLists],
  ].map(([local, remote]) =>
    mergeRecords(createRecordSet(local), createRecordLists(remote)),
  );
  expect(listEntries(firstResult.entries)).toEqual(
    expect.arrayContaining(listEntries(secondResult.entries)),
  );
  expect({ ...firstResult, entries: null }).toEqual({
    ...secondResult,
    entries: null,
  });
  return firstResult;
}

function mergeEntries(first, second) {
  const { entries } = mergeDevices({ entries: [first] }, { entries: [second] });
  return findEntry(entries, entry.id);
}

function saveDeadline(record, deadline, offsetMs) {
  const changes = applyDeadlineChanges(record.deadlines, deadline, offsetMs);
  return editRecord(record, changes, offsetMs);
}

describe('versions of one record', () => {
  test('keeps the later edit', () => {
    const later = editRecord(entry, { narrative: 'Later' }, 20);
    const earlier = editRecord(entry, { narrative: 'Was earlier' }, 10);
    expect(mergeEntries(earlier, later)).toEqual(later);
  });

  test('keeps an edit that was made on a clock a day behind', () => {
    const edited = editRecord(entry, { narrative: 'Edited' }, -86400000);
    expect(mergeEntries(entry, edited)).toEqual(edited);
  });

  test('breaks equal timestamps by content', () => {
    const first = editRecord(entry, { narrative: 'A' }, 10);
    const second = editRecord(entry, { narrative: 'B' }, 10);
    expect(mergeEntries(first, second)).toEqual(second);
  });

  test('prefers a deletion to an edit with the same timestamp', () => {
    const deleted = editRecord(entry, { deleted: true }, 10);
    const edited = editRecord(entry, { narrative: 'Z' }, 10);
    expect(mergeEntries(deleted, edited)).toEqual(deleted);
  });

  test.each([
    ['stopped', toStopped(12)],
    ['deleted', { deleted: true }],
  ])('prefers a %s timer to one that was paused later', (name, changes) => {
    const timer = createRecord('entries', toRunning(0, 0));
    const ended = editRecord(timer, changes, 10);
    const paused = editRecord(timer, toPaused(500), 20);
    expect(mergeEntries(ended, paused)).toEqual(ended);
  });

  test('leaves one copy of an entry that moved to another month', () => {
    const moved = editRecord(entry, { date: '2026-11-30' }, 10);
    const { entries } = mergeDevices(
      { entries: [entry] },
      { entries: [moved] },
    );
    expect(listEntries(entries)).toEqual([moved]);
  });
});

describe('project deadlines', () => {
  const answer = { id: 'answer', dueAt: '2027-02-10' };
  const brief = { id: 'brief', dueAt: '2027-02-01' };

  function mergeProjects(first, second) {
    return mergeDevices({ projects: [first] }, { projects: [second] }).projects[
      project.id
    ];
  }

  test('keeps the deadlines that two devices added', () => {
    const { deadlines } = mergeProjects(
      saveDeadline(project, answer, 20),
      saveDeadline(project, brief, 10),
    );
    expect(deadlines).toMatchObject([answer, brief]);
  });

  test('takes the due date from the merged deadlines', () => {
    const { dueDate } = mergeProjects(
      saveDeadline(project, answer, 20),
      saveDeadline(project, brief, 10),
    );
    expect(dueDate).toBe(brief.dueAt);
  });

  test('keeps a deadline deleted when the project was renamed later', () => {
    const dated = saveDeadline(project, answer, 10);
    const merged = mergeProjects(
      saveDeadline(dated, { id: answer.id, deleted: true }, 20),
      editRecord(dated, { name: 'Renamed' }, 30),
    );
    expect(merged).toMatchObject({ name: 'Renamed', dueDate: null });
  });
});

describe('duplicate names', () => {
  const duplicate = createRecord(
    'clients',
    { id: 'duplicate', name: 'HARBOR  co', code: 'H1', notes: 'Net 30' },
    10,
  );
  const permit = createRecord(
    'projects',
    { id: 'permit', clientId: duplicate.id, name: 'Dock Permit' },
    10,
  );
  const duplicateLists = { clients: [duplicate], projects: [permit] };

  test('deletes the younger of two clients with one name', () => {
    const { clients } = mergeDevices({}, duplicateLists);
    expect([clients.harbor.deleted, clients.duplicate.deleted]).toEqual([
      false,
      true,
    ]);
  });

  test('moves its projects to the surviving client', () => {
    expect(mergeDevices({}, duplicateLists).projects.permit.clientId).toBe(
      'harbor',
    );
  });

  test('keeps its code and notes', () => {
    const harbor = createRecord('clients', { notes: 'Bill monthly' });
    const { clients } = mergeDevices(
      { clients: [harbor] },
      { clients: [harbor, duplicate] },
    );
    expect(clients.harbor).toMatchObject({
      code: 'H1',
      notes: 'Bill monthly\nNet 30',
    });
  });

  test("does not let the move outrank a user's concurrent edit", () => {
    const combinedSet = mergeDevices({}, duplicateLists);
    const renamed = editRecord(permit, { name: 'Pier Permit' }, -1000);
    const { projects } = mergeRecords(
      combinedSet,
      createRecordLists({ clients: [duplicate], projects: [renamed] }),
    );
    expect(projects.permit).toMatchObject({
      name: 'Pier Permit',
      clientId: 'harbor',
    });
  });

  test('keeps the later of two trigger words with one name', () => {
    const { triggerWords } = mergeDevices(
      { triggerWords: [createRecord('triggerWords', { id: 'earlier' })] },
      {
        triggerWords: [
          createRecord('triggerWords', { id: 'later', word: 'TC' }, 10),
        ],
      },
    );
    expect(triggerWords).toMatchObject({
      earlier: { deleted: true },
      later: { deleted: false },
    });
  });
});

describe('references', () => {
  const oldEntry = createRecord('entries', { id: 'old', date: '2026-03-02' });
  const entries = [entry, oldEntry];
  const recordSet = createRecordSet({ entries });

  test('returns the same record set when the file adds nothing', () => {
    expect(mergeRecords(recordSet, createRecordLists({ entries }))).toBe(
      recordSet,
    );
  });

  test('keeps unchanged months and collections', () => {
    const edited = editRecord(entry, { narrative: 'Edited' }, 10);
    const mergedSet = mergeRecords(
      recordSet,
      createRecordLists({ entries: [edited, oldEntry] }),
    );
    expect(mergedSet.entries['2026-03']).toBe(recordSet.entries['2026-03']);
    expect(mergedSet.projects).toBe(recordSet.projects);
  });
});
