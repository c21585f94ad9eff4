// Users hold files like these samples, so the samples must never be regenerated.
import { createFakeCloudStore } from '../../../dev/fakeCloudStore';
import backupSample from '../../../test/fixtures/formatVersion1/backup.json';
import cloudFileSample from '../../../test/fixtures/formatVersion1/cloudFile.json';
import { launchStore } from '../../../test/launchStore';
import { pickBackup, restoreBackup } from '../backup/backupThunks';
import { selectDrafts } from '../drafts/draftsSlice';
import { selectEntriesOnDate, selectTimers } from '../entries/entrySelectors';
import { selectClients, selectProjects } from '../projects/projectSelectors';
import { selectSettings } from '../settings/settingsSlice';
import { selectCustomTriggerWords } from '../triggerWords/triggerWordSelectors';
import { startSync, syncNow } from './syncThunks';

const RECORD_CASES = [
  ['clients', selectClients, [{ name: 'Harbor Co' }]],
  [
    'projects',
    selectProjects,
    [{ name: 'Lease Dispute', deadlines: [{ dueAt: '2025-03-17' }] }],
  ],
  [
    'entries',
    state => selectEntriesOnDate(state, '2025-03-10'),
    [{ durationMin: 30, narrative: 'Reviewed the draft lease' }],
  ],
  ['timers', selectTimers, [{ state: 'paused', elapsedMs: 600000 }]],
  ['trigger words', selectCustomTriggerWords, [{ word: 'tc' }]],
];

const DEVICE_CASES = [
  ['drafts', selectDrafts, [{ narrative: 'Emailed the broker' }]],
  [
    'calculations',
    state => Object.values(state.calculations),
    [{ resultAt: '2025-03-17' }],
  ],
  ['settings', selectSettings, { roundingMin: 15 }],
];

beforeEach(() => jest.useFakeTimers());

test.each(RECORD_CASES)(
  'syncs the %s of a format version 1 cloud file',
  async (description, selectValue, expectedValue) => {
    const icloud = createFakeCloudStore();
    icloud.account.setFiles([JSON.stringify(cloudFileSample)]);
    const store = await launchStore({ cloudStores: { icloud } });

    await store.dispatch(startSync('icloud'));
    await store.dispatch(syncNow());

    expect(selectValue(store.getState())).toMatchObject(expectedValue);
  },
);

test.each([...RECORD_CASES, ...DEVICE_CASES])(
  'restores the %s of a format version 1 backup',
  async (description, selectValue, expectedValue) => {
    const store = await launchStore({
      files: { pickTextFile: async () => JSON.stringify(backupSample) },
    });

    const { backup } = await store.dispatch(pickBackup());
    await store.dispatch(restoreBackup(backup, { includesSettings: true }));

    expect(selectValue(store.getState())).toMatchObject(expectedValue);
  },
);
