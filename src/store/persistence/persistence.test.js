import { Buffer } from 'node:buffer';
import times from 'lodash-es/times';
import { launchStore } from '../../../test/launchStore';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { listEntries } from '../../domain/records/recordSet';
import { calculationsSaved } from '../calculations/calculationsSlice';
import { appBackgrounded } from '../device/deviceSlice';
import { draftChanged, draftRemoved, draftsAdded } from '../drafts/draftsSlice';
import { saveRecords } from '../records/saveRecords';
import { reviewOpened } from '../review/reviewSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { selectHasWriteFailed, selectStorageStatus } from './storageSlice';
import { eraseStorage, flushStorage, loadStorage } from './storageThunks';

const MAX_VALUE_BYTES = 1000000;
const ENTRY = {
  id: 'entry-1',
  projectId: 'project-1',
  date: '2025-03-10',
  durationMin: 30,
  narrative: 'Reviewed the draft lease',
  billable: true,
};
const DRAFT = { id: 'draft-1', date: '2025-03-10', narrative: 'Call' };

let storage;

const launch = () => launchStore({ storage });
const listStoreEntries = store => listEntries(store.getState().records.entries);
const listWrittenKeys = setMany =>
  setMany.mock.calls.map(([valuesByKey]) => Object.keys(valuesByKey).sort());

function saveEntries(store, entries) {
  store.dispatch(saveRecords({ entries }));
  return store.dispatch(flushStorage());
}

async function launchWithEntry() {
  const store = await launch();
  await saveEntries(store, [ENTRY]);
  return store;
}

/** Runs pending promise callbacks without running any timer. */
function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  storage = createMemoryStorage();
});

afterEach(() => jest.clearAllTimers());

describe('relaunch', () => {
  test.each([
    ['records', saveRecords({ clients: [{ id: 'c', name: 'Peña & Co' }] })],
    ['drafts', draftsAdded([DRAFT])],
    ['calculations', calculationsSaved([{ id: 'calculation-1', amount: 14 }])],
    ['settings', settingsChanged({ roundingMin: 15 })],
  ])('restores %s', async (sliceName, action) => {
    const store = await launch();
    store.dispatch(action);
    await store.dispatch(flushStorage());

    expect((await launch()).getState()[sliceName]).toEqual(
      store.getState()[sliceName],
    );
  });

  test('does not restore the open Review sheet', async () => {
    const store = await launchWithEntry();
    store.dispatch(reviewOpened([DRAFT.id]));
    await store.dispatch(flushStorage());

    expect((await launch()).getState().review.draftIds).toEqual([]);
  });

  test('merges stored settings over the defaults', async () => {
    const defaults = (await launch()).getState().settings;
    await storage.setMany({
      formatVersion: '1',
      'settings/0': '{"roundingMin":15}',
    });

    expect((await launch()).getState().settings).toEqual({
      ...defaults,
      roundingMin: 15,
    });
  });

  test('writes nothing', async () => {
    await launchWithEntry();
    const setMany = jest.spyOn(storage, 'setMany');

    await (await launch()).dispatch(flushStorage());

    expect(setMany).not.toHaveBeenCalled();
  });
});

describe('rule 1: nothing is written until a read succeeds', () => {
  describe.each([
    ['a failed read', 'unreadable', () => storage.setFault('read')],
    ['corrupt JSON', 'unreadable', { 'entries/2025-03/0': '{"entry-1":' }],
    ['a partition of another type', 'unreadable', { 'drafts/0': '[1]' }],
    ['a missing chunk', 'unreadable', { 'drafts/1': '{}' }],
    ['an invalid version', 'unreadable', { formatVersion: 'one' }],
    ['a newer version', 'newerVersion', { formatVersion: '2' }],
  ])('after %s', (description, expectedStatus, fault) => {
    beforeEach(async () => {
      await launchWithEntry();
      await (typeof fault === 'function' ? fault() : storage.setMany(fault));
    });

    test(`the status is ${expectedStatus}`, async () => {
      const store = await launch();

      expect(selectStorageStatus(store.getState())).toBe(expectedStatus);
    });

    test('a save leaves storage unchanged', async () => {
      const expectedContents = storage.getContents();
      const store = await launch();

      const isWritten = await saveEntries(store, [{ ...ENTRY, id: 'other' }]);
      await jest.advanceTimersByTimeAsync(60000);

      expect(isWritten).toBe(false);
      expect(storage.getContents()).toEqual(expectedContents);
    });
  });

  test('a retry loads the data', async () => {
    await launchWithEntry();
    storage.setFault('read');
    const store = await launch();
    storage.setFault(null);

    expect(await store.dispatch(loadStorage())).toBe(true);
    expect(listStoreEntries(store)).toMatchObject([ENTRY]);
  });

  test('a read that takes a minute still loads the data', async () => {
    await launchWithEntry();
    const keys = await storage.getAllKeys();
    storage.getAllKeys = () =>
      new Promise(resolve => setTimeout(resolve, 60000, keys));

    const pendingStore = launch();
    await jest.advanceTimersByTimeAsync(60000);

    expect(listStoreEntries(await pendingStore)).toMatchObject([ENTRY]);
  });
});

describe('rule 2: a failed write is reported and retried', () => {
  async function launchWithFailedWrite() {
    const store = await launch();
    storage.setFault('write');
    await saveEntries(store, [ENTRY]);
    return store;
  }

  test('flushStorage resolves false', async () => {
    const store = await launchWithFailedWrite();

    expect(await store.dispatch(flushStorage())).toBe(false);
  });

  test('hasWriteFailed is set and the entry stays in memory', async () => {
    const store = await launchWithFailedWrite();

    expect(selectHasWriteFailed(store.getState())).toBe(true);
    expect(listStoreEntries(store)).toMatchObject([ENTRY]);
  });

  test('the write is retried without another change', async () => {
    const store = await launchWithFailedWrite();
    await jest.advanceTimersByTimeAsync(300000);
    storage.setFault(null);
    await jest.advanceTimersByTimeAsync(60000);

    expect(selectHasWriteFailed(store.getState())).toBe(false);
    expect(listStoreEntries(await launch())).toMatchObject([ENTRY]);
  });

  test('a later write includes the partition that failed', async () => {
    const store = await launchWithFailedWrite();
    storage.setFault(null);
    await saveEntries(store, [{ ...ENTRY, id: 'other', date: '2025-04-01' }]);

    expect(listStoreEntries(await launch())).toHaveLength(2);
  });

  test('no timer remains after recovery', async () => {
    const store = await launchWithFailedWrite();
    storage.setFault(null);
    await store.dispatch(flushStorage());
    await jest.advanceTimersByTimeAsync(100);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a write waits for the previous one', async () => {
    const store = await launch();
    const setMany = jest.spyOn(storage, 'setMany');
    setMany.mockReturnValueOnce(new Promise(() => {}));

    saveEntries(store, [ENTRY]);
    await flushPromises();
    saveEntries(store, [{ ...ENTRY, id: 'other' }]);
    await flushPromises();

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('a save is written without waiting for a timer', async () => {
    (await launch()).dispatch(saveRecords({ entries: [ENTRY] }));
    await flushPromises();

    expect(listStoreEntries(await launch())).toMatchObject([ENTRY]);
  });

  test('backgrounding writes without waiting for a timer', async () => {
    const store = await launch();
    store.dispatch(draftsAdded([DRAFT]));
    store.dispatch(appBackgrounded());
    await flushPromises();

    expect((await launch()).getState().drafts).toEqual({ [DRAFT.id]: DRAFT });
  });
});

describe('rule 3: the changed partitions are written in one setMany', () => {
  test('an entry that changes month', async () => {
    const store = await launchWithEntry();
    await saveEntries(store, [{ ...ENTRY, id: 'other', date: '2025-01-01' }]);
    const setMany = jest.spyOn(storage, 'setMany');

    await saveEntries(store, [{ id: ENTRY.id, date: '2025-04-01' }]);

    expect(listWrittenKeys(setMany)).toEqual([
      ['entries/2025-03/0', 'entries/2025-04/0'],
    ]);
  });

  test('a saved entry and the removal of its draft', async () => {
    const store = await launch();
    store.dispatch(draftsAdded([DRAFT]));
    await store.dispatch(flushStorage());
    const setMany = jest.spyOn(storage, 'setMany');

    store.dispatch(saveRecords({ entries: [ENTRY] }));
    store.dispatch(draftRemoved(DRAFT.id));
    await jest.advanceTimersByTimeAsync(100);

    expect(listWrittenKeys(setMany)).toEqual([
      ['drafts/0', 'entries/2025-03/0', 'sync/0'],
    ]);
  });

  test('a keystroke in a draft writes only the drafts', async () => {
    const store = await launchWithEntry();
    store.dispatch(draftsAdded([DRAFT]));
    await store.dispatch(flushStorage());
    const setMany = jest.spyOn(storage, 'setMany');

    store.dispatch(draftChanged({ id: DRAFT.id, narrative: 'Calls' }));
    await jest.advanceTimersByTimeAsync(100);

    expect(listWrittenKeys(setMany)).toEqual([['drafts/0']]);
  });
});

describe('rule 4: an emptied partition does not return', () => {
  test('a month whose only entry moved', async () => {
    await launchWithEntry();
    await saveEntries(await launch(), [{ id: ENTRY.id, date: '2025-04-01' }]);

    const { entries } = (await launch()).getState().records;
    expect(Object.keys(entries)).toEqual(['2025-04']);
  });

  test('the last draft', async () => {
    const store = await launch();
    store.dispatch(draftsAdded([DRAFT]));
    await store.dispatch(flushStorage());
    store.dispatch(draftRemoved(DRAFT.id));
    await store.dispatch(flushStorage());

    expect((await launch()).getState().drafts).toEqual({});
  });
});

describe('rule 5: no stored value exceeds 1 MB', () => {
  const LARGE_RECORDS = times(5000, index => ({
    ...ENTRY,
    id: `record-${index}`,
    narrative: '契約書'.repeat(100),
  }));

  describe.each([
    ['entries', saveRecords({ entries: LARGE_RECORDS }), 'records'],
    ['drafts', draftsAdded(LARGE_RECORDS), 'drafts'],
  ])('with 5,000 %s', (description, action, sliceName) => {
    let store;

    beforeEach(async () => {
      store = await launch();
      store.dispatch(action);
      await store.dispatch(flushStorage());
    });

    test('every value fits in UTF-8', () => {
      const byteLengths = Object.values(storage.getContents()).map(value =>
        Buffer.byteLength(value),
      );

      expect(Math.max(...byteLengths)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
    });

    test('a relaunch restores them', async () => {
      expect((await launch()).getState()[sliceName]).toEqual(
        store.getState()[sliceName],
      );
    });
  });

  test('a partition that shrinks to fewer chunks is restored', async () => {
    await saveEntries(await launch(), LARGE_RECORDS);
    const store = await launch();
    await saveEntries(
      store,
      LARGE_RECORDS.map(({ id }) => ({ id, narrative: '' })),
    );

    expect(listStoreEntries(await launch())).toEqual(listStoreEntries(store));
  });
});

describe('eraseStorage', () => {
  test('resets the state to that of a fresh install', async () => {
    const expectedState = (await launch()).getState();
    const store = await launchWithEntry();
    store.dispatch(settingsChanged({ roundingMin: 15 }));

    await store.dispatch(eraseStorage());

    expect(store.getState()).toEqual(expectedState);
  });

  test('leaves storage empty although a write was pending', async () => {
    const store = await launchWithEntry();
    store.dispatch(saveRecords({ entries: [{ ...ENTRY, id: 'other' }] }));
    store.dispatch(draftsAdded([DRAFT]));

    await store.dispatch(eraseStorage());
    await jest.advanceTimersByTimeAsync(100);

    expect(storage.getContents()).toEqual({});
  });

  test('keeps storing later changes', async () => {
    const store = await launchWithEntry();
    await store.dispatch(eraseStorage());
    await saveEntries(store, [{ ...ENTRY, id: 'other' }]);

    expect(listStoreEntries(await launch())).toMatchObject([{ id: 'other' }]);
  });

  test('rejects and keeps the data when storage fails', async () => {
    const store = await launchWithEntry();
    storage.setFault('write');

    await expect(store.dispatch(eraseStorage())).rejects.toThrow();
    expect(listStoreEntries(store)).toMatchObject([ENTRY]);
  });

  test('makes unreadable storage usable', async () => {
    await storage.setMany({ formatVersion: '1', 'drafts/0': '{' });
    const store = await launch();

    await store.dispatch(eraseStorage());

    expect(selectStorageStatus(store.getState())).toBe('ready');
  });
});
