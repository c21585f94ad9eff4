import {
  createEntry,
  HARBOR_RECORDS,
  TODAY,
} from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import { MS_PER_MINUTE, toPaused } from '../../domain/timers/timer';
import { deviceChanged } from '../device/deviceSlice';
import { selectEntry, selectTimers } from '../entries/entrySelectors';
import { changeEntry } from '../entries/entryThunks';
import { saveRecords } from '../records/saveRecords';
import { selectProjectEntries } from './projectEntrySelectors';
import { selectProject } from './projectSelectors';
import {
  closeProject,
  deleteProject,
  saveProjectEdits,
  selectProjectFormValues,
} from './projectThunks';

const TIMER = createEntry({ id: 'timer', ...toPaused(10 * MS_PER_MINUTE) });

async function launchWithEntries(entries = []) {
  const store = await launchStore();
  store.dispatch(deviceChanged({ today: TODAY }));
  store.dispatch(saveRecords({ ...HARBOR_RECORDS, entries }));
  return store;
}

const getLease = store => selectProject(store.getState(), 'lease');

describe('saveProjectEdits', () => {
  /** Opens the form, and returns a function that saves it with changes. */
  function openForm(store) {
    const initialValues = selectProjectFormValues(store.getState(), 'lease');
    return changes =>
      store.dispatch(
        saveProjectEdits({
          projectId: 'lease',
          initialValues,
          editedValues: { ...initialValues, ...changes },
        }),
      );
  }

  test('writes nothing when nothing changed', async () => {
    const store = await launchWithEntries();
    const { records } = store.getState();
    openForm(store)({});
    expect(store.getState().records).toBe(records);
  });

  test('keeps the client that was renamed during editing', async () => {
    const store = await launchWithEntries();
    const saveForm = openForm(store);
    store.dispatch(saveRecords({ clients: [{ id: 'harbor', name: 'Pier' }] }));
    saveForm({ urgency: 'high' });
    expect(getLease(store).clientId).toBe('harbor');
  });

  test('restores a project that was deleted during editing', async () => {
    const store = await launchWithEntries();
    const saveForm = openForm(store);
    store.dispatch(deleteProject(getLease(store), []));
    saveForm({ name: 'Lease Appeal' });
    expect(getLease(store).name).toBe('Lease Appeal');
  });

  test('stores a typed due date as a deadline', async () => {
    const store = await launchWithEntries();
    openForm(store)({ dueDate: '2027-02-01' });
    expect(getLease(store)).toMatchObject({
      dueDate: '2027-02-01',
      deadlines: [{ title: '', dueAt: '2027-02-01' }],
    });
  });
});

test("closeProject saves the project's timer as an entry", async () => {
  const store = await launchWithEntries([TIMER]);
  store.dispatch(closeProject('lease'));
  expect(selectEntry(store.getState(), 'timer')).toMatchObject({
    state: 'saved',
    durationMin: 12,
  });
});

describe('deleteProject', () => {
  const listEntryIds = store =>
    selectProjectEntries(store.getState(), 'lease').map(entry => entry.id);

  test('keeps an entry that arrived after the confirmation', async () => {
    const store = await launchWithEntries([
      createEntry({ id: 'confirmed' }),
      createEntry({ id: 'synced' }),
    ]);
    store.dispatch(deleteProject(getLease(store), ['confirmed']));
    expect(listEntryIds(store)).toEqual(['synced']);
  });

  test('undo leaves an entry that was deleted earlier deleted', async () => {
    const store = await launchWithEntries([
      createEntry({ id: 'earlier' }),
      createEntry({ id: 'entry' }),
    ]);
    store.dispatch(changeEntry('earlier', { deleted: true }));
    const undoChanges = store.dispatch(
      deleteProject(getLease(store), ['earlier', 'entry']),
    );
    store.dispatch(saveRecords(undoChanges));
    expect(listEntryIds(store)).toEqual(['entry']);
  });

  test('undo restores a timer under a new id, which sync cannot delete again', async () => {
    const store = await launchWithEntries([TIMER]);
    const undoChanges = store.dispatch(
      deleteProject(getLease(store), ['timer']),
    );
    store.dispatch(saveRecords(undoChanges));
    expect(selectTimers(store.getState())).toMatchObject([
      { id: expect.not.stringMatching('timer'), elapsedMs: TIMER.elapsedMs },
    ]);
  });
});
