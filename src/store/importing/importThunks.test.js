import { launchStore } from '../../../test/launchStore';
import { listEntries } from '../../domain/records/recordSet';
import { eraseStorage } from '../persistence/storageThunks';
import { selectClients, selectProjects } from '../projects/projectSelectors';
import { saveRecords } from '../records/saveRecords';
import { selectCustomTriggerWords } from '../triggerWords/triggerWordSelectors';
import { commitImport, undoImport } from './importThunks';

const TEXT = [
  'entry,Merger,2027-01-05,0:20,y,Call',
  'project,Acme,Merger,2027-03-01',
  'word,sc,Status call',
].join('\n');
const NO_RECORDS = { clients: [], projects: [], entries: [], triggerWords: [] };

let store;

function getVisibleRecords() {
  const state = store.getState();
  return {
    clients: selectClients(state),
    projects: selectProjects(state),
    entries: listEntries(state.records.entries).filter(entry => !entry.deleted),
    triggerWords: selectCustomTriggerWords(state),
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 13) });
  store = await launchStore();
});

test('saves linked records, without billing rounding', () => {
  store.dispatch(commitImport(TEXT));
  const { clients, projects, entries } = getVisibleRecords();
  expect(projects).toMatchObject([{ clientId: clients[0].id }]);
  expect(entries).toMatchObject([
    {
      projectId: projects[0].id,
      durationMin: 20,
      source: 'import',
      state: 'saved',
    },
  ]);
});

test("saves a project's due date as its deadline", () => {
  store.dispatch(commitImport(TEXT));
  expect(getVisibleRecords().projects).toMatchObject([
    { dueDate: '2027-03-01', deadlines: [{ dueAt: '2027-03-01' }] },
  ]);
});

test('changes the records once', () => {
  const recordSets = new Set();
  store.subscribe(() => recordSets.add(store.getState().records));
  store.dispatch(commitImport(TEXT));
  expect(recordSets.size).toBe(1);
});

test('changes nothing when the same text is imported again', () => {
  store.dispatch(commitImport(TEXT));
  const { records } = store.getState();
  store.dispatch(commitImport(TEXT));
  expect(store.getState().records).toBe(records);
});

test('Undo removes everything that the import added', () => {
  const { savedRecords } = store.dispatch(commitImport(TEXT));
  store.dispatch(undoImport(savedRecords));
  expect(getVisibleRecords()).toEqual(NO_RECORDS);
});

test('the text imports again after Undo', () => {
  store.dispatch(undoImport(store.dispatch(commitImport(TEXT)).savedRecords));
  store.dispatch(commitImport(TEXT));
  expect(getVisibleRecords().entries).toHaveLength(1);
});

test('Undo keeps a project and client that a later entry uses', () => {
  const { savedRecords } = store.dispatch(commitImport(TEXT));
  store.dispatch(
    saveRecords({ entries: [{ ...savedRecords.entries[0], id: 'later' }] }),
  );
  store.dispatch(undoImport(savedRecords));
  expect(getVisibleRecords()).toMatchObject({
    clients: [{ deleted: false }],
    projects: [{ deleted: false }],
    entries: [{ id: 'later' }],
  });
});

test('Undo writes nothing after all data was deleted', async () => {
  const { savedRecords } = store.dispatch(commitImport(TEXT));
  await store.dispatch(eraseStorage());
  store.dispatch(undoImport(savedRecords));
  expect(store.getState().records.projects).toEqual({});
});
