import fc from 'fast-check';
import { createDeadlineInput } from '../../../test/createDeadlineInput';
import { createEntry, HARBOR_RECORDS } from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import { MS_PER_DAY } from '../../../test/syncRecords';
import { createDraft } from '../../domain/entries/draft';
import { toRunning, toStopped } from '../../domain/timers/timer';
import { calculationsSaved } from '../calculations/calculationsSlice';
import { draftsAdded, selectDrafts } from '../drafts/draftsSlice';
import { selectEntry } from '../entries/entrySelectors';
import { selectClients } from '../projects/projectSelectors';
import { saveProjectDeadline } from '../projects/saveProjectDeadline';
import { saveRecords } from '../records/saveRecords';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';
import { selectSyncStatus } from '../sync/syncSelectors';
import { compactTombstones, startSync } from '../sync/syncThunks';
import { pickBackup, restoreBackup, shareBackup } from './backupThunks';

const CALCULATION = {
  ...createDeadlineInput(),
  id: 'calculation',
  title: 'Answer',
  resultAt: '2025-03-17',
  steps: [],
  warnings: [],
  cautious: null,
  createdAt: '2025-03-03T15:00:00.000Z',
};

// The file that was shared last, which is also the one that the picker returns.
let fileContent;

async function launchDevice(records = {}, files = {}) {
  const store = await launchStore({
    files: {
      shareFile: async ({ content }) => (fileContent = content),
      pickTextFile: async () => fileContent,
      ...files,
    },
  });
  store.dispatch(saveRecords(records));
  return store;
}

async function launchBackedUpDevice(entryFields) {
  const store = await launchDevice({
    ...HARBOR_RECORDS,
    entries: [createEntry(entryFields)],
  });
  await store.dispatch(shareBackup());
  return store;
}

async function restoreFile(store, options = {}) {
  const { backup } = await store.dispatch(pickBackup());
  await store.dispatch(restoreBackup(backup, options));
}

const changeEntry = (store, changes) =>
  store.dispatch(saveRecords({ entries: [{ id: 'entry', ...changes }] }));
const getEntry = store => selectEntry(store.getState(), 'entry');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('round trip', () => {
  const text = fc.string({ unit: 'binary', maxLength: 30 });
  const date = fc
    .date({
      min: new Date('2020-01-01'),
      max: new Date('2030-01-01'),
      noInvalidDate: true,
    })
    .map(value => value.toISOString().slice(0, 10));
  const listOf = fields => fc.array(fc.record(fields), { maxLength: 8 });
  const deleted = fc.boolean();
  const practice = fc.record({
    projects: listOf({ aliases: fc.array(text), dueAt: date, deleted }),
    entries: listOf({
      date,
      narrative: text,
      billable: fc.boolean(),
      deleted,
      stateFields: fc.oneof(
        fc.nat(1440).map(toStopped),
        fc.nat().map(elapsedMs => toRunning(elapsedMs, 0)),
      ),
    }),
    triggerWords: listOf({ expansion: text, deleted }),
    settings: fc.record({
      roundingMin: fc.constantFrom(6, 15),
      defaultBillable: fc.boolean(),
      themeMode: fc.constantFrom('system', 'light', 'dark'),
      locale: fc.constantFrom(null, 'en-GB'),
      weekStartsOn: fc.constantFrom(null, 0, 1),
      dailyGoalMin: fc.option(fc.nat(1440)),
      remindersEnabled: fc.boolean(),
      courtState: fc.constantFrom(null, 'NY'),
      closures: fc.uniqueArray(date).map(dates => dates.sort()),
    }),
    ageInDays: fc.constantFrom(0, 100),
  });

  async function launchPractice({ projects, entries, triggerWords, ...rest }) {
    const store = await launchDevice(HARBOR_RECORDS);
    projects.forEach(({ dueAt, deleted: isDeleted, aliases }, index) => {
      const id = `project-${index}`;
      store.dispatch(
        saveRecords({
          clients: [{ id: `client-${index}`, name: id, deleted: isDeleted }],
          projects: [{ id, clientId: `client-${index}`, name: id, aliases }],
        }),
      );
      store.dispatch(
        saveProjectDeadline(id, { id, dueAt }, { deleted: isDeleted }),
      );
    });
    store.dispatch(
      saveRecords({
        entries: entries.map(({ stateFields, ...fields }, index) =>
          createEntry({ ...fields, ...stateFields, id: `entry-${index}` }),
        ),
        triggerWords: triggerWords.map((fields, index) => ({
          ...fields,
          id: `word-${index}`,
          word: `w${index}`,
        })),
      }),
    );
    store.dispatch(calculationsSaved([CALCULATION]));
    store.dispatch(settingsChanged(rest.settings));
    jest.setSystemTime(Date.now() + rest.ageInDays * MS_PER_DAY);
    store.dispatch(compactTombstones());
    return store;
  }

  function getUserData(store) {
    const { records, calculations, settings } = store.getState();
    return { records, calculations, settings };
  }

  test('a restore on a fresh install reproduces the data that was backed up', () =>
    fc.assert(
      fc.asyncProperty(practice, async values => {
        const source = await launchPractice(values);
        await source.dispatch(shareBackup());
        const target = await launchDevice();
        await restoreFile(target, { includesSettings: true });
        expect(getUserData(target)).toEqual(getUserData(source));
      }),
      { seed: 7, numRuns: 100 },
    ));

  test('a backup holds every setting except the welcome flag', async () => {
    const store = await launchBackedUpDevice();
    const { hasSeenWelcome, ...settings } = selectSettings(store.getState());
    expect(JSON.parse(fileContent).settings).toEqual(settings);
  });

  test('restores the drafts of new entries only', async () => {
    const source = await launchBackedUpDevice();
    const fields = { date: '2027-01-13', narrative: 'Unsaved' };
    source.dispatch(
      draftsAdded([
        createDraft('new', fields),
        createDraft('edit', { ...fields, mode: 'edit', entryId: 'entry' }),
      ]),
    );
    await source.dispatch(shareBackup());
    const target = await launchDevice();
    await restoreFile(target, { includesSettings: true });
    expect(selectDrafts(target.getState())).toMatchObject([
      { id: 'new', ...fields },
    ]);
  });
});

describe('newer work', () => {
  test('keeps an edit made after the backup', async () => {
    const store = await launchBackedUpDevice();
    changeEntry(store, { narrative: 'Newer' });
    await restoreFile(store, { includesDeleted: true });
    expect(getEntry(store).narrative).toBe('Newer');
  });

  test('keeps the settings unless asked to restore them', async () => {
    const store = await launchBackedUpDevice();
    store.dispatch(settingsChanged({ roundingMin: 15 }));
    await restoreFile(store);
    expect(selectSettings(store.getState()).roundingMin).toBe(15);
  });

  test('keeps a court closure that was added after the backup', async () => {
    const store = await launchBackedUpDevice();
    store.dispatch(settingsChanged({ closures: ['2027-02-01'] }));
    await restoreFile(store, { includesSettings: true });
    expect(selectSettings(store.getState()).closures).toEqual(['2027-02-01']);
  });

  test('syncs what it restored', async () => {
    await launchBackedUpDevice();
    const store = await launchDevice();
    await store.dispatch(startSync('icloud'));
    await jest.advanceTimersByTimeAsync(0);
    await restoreFile(store);
    await jest.advanceTimersByTimeAsync(5000);
    expect(selectSyncStatus(store.getState())).toBe('synced');
  });
});

describe('records deleted since the backup', () => {
  test.each([true, false])(
    'come back when includesDeleted is %s, and only then',
    async includesDeleted => {
      const store = await launchBackedUpDevice();
      changeEntry(store, { deleted: true });
      await restoreFile(store, { includesDeleted });
      expect(getEntry(store).deleted).toBe(!includesDeleted);
    },
  );

  test('come back with their last content', async () => {
    const store = await launchBackedUpDevice();
    changeEntry(store, { narrative: 'Newer', deleted: true });
    await restoreFile(store, { includesDeleted: true });
    expect(getEntry(store).narrative).toBe('Newer');
  });

  test("come back from a marker with the backup's content", async () => {
    const store = await launchBackedUpDevice();
    changeEntry(store, { deleted: true });
    jest.setSystemTime(Date.now() + 100 * MS_PER_DAY);
    store.dispatch(compactTombstones());
    await restoreFile(store, { includesDeleted: true });
    expect(getEntry(store)).toMatchObject({ ...createEntry(), deleted: false });
  });

  test('do not include a timer', async () => {
    const store = await launchBackedUpDevice(toRunning(0, 0));
    changeEntry(store, { deleted: true });
    const { preview } = await store.dispatch(pickBackup());
    expect(preview.deletedSinceCount).toBe(0);
  });

  test('do not include a client whose name is in use', async () => {
    const store = await launchBackedUpDevice();
    store.dispatch(
      saveRecords({
        clients: [
          { id: 'harbor', deleted: true },
          { id: 'new', name: 'Harbor Co' },
        ],
      }),
    );
    await restoreFile(store, { includesDeleted: true });
    expect(selectClients(store.getState())).toMatchObject([{ id: 'new' }]);
  });
});

describe('picking a file', () => {
  test('counts what a restore would change', async () => {
    const entries = ['same', 'updated', 'removed'].map(id =>
      createEntry({ id }),
    );
    const target = await launchDevice({ ...HARBOR_RECORDS, entries });
    const source = await launchDevice({ ...HARBOR_RECORDS, entries });
    source.dispatch(
      saveRecords({
        entries: [
          createEntry({ id: 'added' }),
          { id: 'updated', durationMin: 60 },
          { id: 'removed', deleted: true },
        ],
      }),
    );
    await source.dispatch(shareBackup());
    const { preview } = await target.dispatch(pickBackup());
    expect(preview.counts.entries).toMatchObject({
      total: 3,
      added: 1,
      updated: 1,
      removed: 1,
    });
  });

  test.each([
    ['a truncated file', 'damaged', json => json.slice(0, -40)],
    ['an invalid entry', 'damaged', json => json.replace(':30,', ':-30,')],
    ['an invalid setting', 'damaged', json => json.replace('Min":6', 'Min":0')],
    ['a newer file', 'newerVersion', json => json.replace('n":1', 'n":2')],
    ['other JSON', 'foreign', () => '{"version":1}'],
    ['a CSV file', 'foreign', () => 'date,client'],
    ['an empty file', 'foreign', () => ''],
  ])('refuses %s as %s', async (name, errorCode, changeJson) => {
    const store = await launchBackedUpDevice();
    fileContent = changeJson(fileContent);
    expect(await store.dispatch(pickBackup())).toEqual({ errorCode });
  });

  test('tells the picker to refuse a file over 100 MB', async () => {
    const pickTextFile = jest.fn().mockRejectedValue({ code: 'tooLarge' });
    const store = await launchDevice({}, { pickTextFile });
    expect(await store.dispatch(pickBackup())).toEqual({
      errorCode: 'tooLarge',
    });
    expect(pickTextFile).toHaveBeenCalledWith({ maxBytes: 100000000 });
  });
});
