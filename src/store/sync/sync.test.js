import {
  createFakeCloudAccount,
  createFakeCloudStore,
} from '../../../dev/fakeCloudStore';
import { createEntry, HARBOR_RECORDS } from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { MS_PER_DAY } from '../../../test/syncRecords';
import * as cloudFile from '../../domain/sync/cloudFile';
import { appBackgrounded, appForegrounded } from '../device/deviceSlice';
import { selectEntry } from '../entries/entrySelectors';
import { eraseStorage } from '../persistence/storageThunks';
import { saveRecords } from '../records/saveRecords';
import {
  selectHasSignedOutNotice,
  selectStorageMode,
  selectSyncProblem,
  selectSyncStatus,
} from './syncSelectors';
import {
  deleteCloudFile,
  mergeWithCloudFile,
  replaceInvalidCloudFile,
  startSync,
  stopSync,
  syncNow,
} from './syncThunks';

const SLOW_REQUEST_MS = 3000;

let account;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);
const listCloudEntries = () => JSON.parse(account.getFiles()[0]).entries;
const listCloudEntryIds = () => listCloudEntries().map(entry => entry.id);

async function launchDevice(storage = createMemoryStorage(), fault = null) {
  const cloudStore = createFakeCloudStore({ account });
  cloudStore.setFault(fault);
  ['read', 'readEtag', 'write'].forEach(name => jest.spyOn(cloudStore, name));
  const otherCloudStore = createFakeCloudStore();
  const { dispatch, getState } = await launchStore({
    storage,
    cloudStores: { icloud: cloudStore, gdrive: otherCloudStore },
  });
  await advanceTime();
  return {
    storage,
    cloudStore,
    otherCloudStore,
    dispatch,
    select: (selector, ...parameters) => selector(getState(), ...parameters),
    saveEntry: fields =>
      dispatch(saveRecords({ entries: [createEntry(fields)] })),
  };
}

/** Resolves a device that has synced one entry with entryId. */
async function launchSyncedDevice(entryId = 'entry') {
  const device = await launchDevice();
  device.dispatch(saveRecords(HARBOR_RECORDS));
  device.saveEntry({ id: entryId });
  await device.dispatch(startSync('icloud'));
  await advanceTime(1);
  jest.clearAllMocks();
  return device;
}

function relaunchDevice({ storage }, fault) {
  jest.clearAllTimers();
  return launchDevice(storage, fault);
}

beforeEach(() => {
  jest.useFakeTimers();
  account = createFakeCloudAccount();
});
afterEach(() => jest.clearAllTimers());

describe('triggers', () => {
  test('syncs 5 seconds after the last of several saves', async () => {
    const device = await launchSyncedDevice();
    device.saveEntry({ id: 'first' });
    await advanceTime(4000);
    device.saveEntry({ id: 'second' });

    await advanceTime(4999);
    expect(device.cloudStore.write).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(device.cloudStore.write).toHaveBeenCalledTimes(1);
  });

  test('syncs at launch', async () => {
    const device = await launchSyncedDevice();
    await launchSyncedDevice('remote');
    const relaunched = await relaunchDevice(device);
    expect(relaunched.select(selectEntry, 'remote')).toBeDefined();
  });

  test('syncs on foreground', async () => {
    const device = await launchSyncedDevice();
    await launchSyncedDevice('remote');
    device.dispatch(appForegrounded());
    await advanceTime();
    expect(device.select(selectEntry, 'remote')).toBeDefined();
  });

  test('uploads a pending save when the app goes to the background', async () => {
    const device = await launchSyncedDevice();
    device.saveEntry({ id: 'last' });
    device.dispatch(appBackgrounded());
    await advanceTime();
    expect(listCloudEntryIds()).toContain('last');
  });

  test('runs one sync at a time, and one more for all requests that waited', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.setFault('slow');
    device.dispatch(syncNow());
    await advanceTime();
    [1, 2, 3].forEach(() => device.dispatch(syncNow()));

    await advanceTime(SLOW_REQUEST_MS - 1);
    expect(device.cloudStore.readEtag).toHaveBeenCalledTimes(1);
    await advanceTime(60000);
    expect(device.cloudStore.readEtag).toHaveBeenCalledTimes(2);
  });

  test('retries with a doubling delay', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.setFault('unreachable');
    await device.dispatch(syncNow());

    const requestCounts = [];
    for (const delayMs of [10000, 19999, 1, 40000]) {
      await advanceTime(delayMs);
      requestCounts.push(device.cloudStore.readEtag.mock.calls.length);
    }
    expect(requestCounts).toEqual([2, 2, 3, 4]);
  });

  test('does not sync while storage is unreadable', async () => {
    const device = await launchSyncedDevice();
    device.storage.setFault('read');
    const relaunched = await relaunchDevice(device);
    await relaunched.dispatch(syncNow());
    expect(relaunched.cloudStore.readEtag).not.toHaveBeenCalled();
  });
});

describe('work', () => {
  test('a sync with no changes transfers no file, even after a restart', async () => {
    const device = await relaunchDevice(await launchSyncedDevice());
    expect(device.select(selectSyncStatus)).toBe('synced');
    expect(device.cloudStore.read).not.toHaveBeenCalled();
    expect(device.cloudStore.write).not.toHaveBeenCalled();
  });

  test('a device that only receives changes uploads nothing', async () => {
    const device = await launchSyncedDevice();
    await launchSyncedDevice('remote');
    await device.dispatch(syncNow());
    expect(device.cloudStore.write).not.toHaveBeenCalled();
  });

  test('keeps an entry that is saved during a download', async () => {
    const device = await launchSyncedDevice();
    await launchSyncedDevice('remote');
    device.cloudStore.setFault('slow');
    device.dispatch(syncNow());
    await advanceTime(SLOW_REQUEST_MS + 1);
    device.saveEntry({ id: 'typed' });
    await advanceTime(60000);
    expect(listCloudEntryIds()).toEqual(['entry', 'remote', 'typed']);
  });

  test('combines duplicate files into one', async () => {
    await launchSyncedDevice('first');
    const [firstJson] = account.getFiles();
    account.setFiles([]);
    const device = await launchSyncedDevice('second');
    account.setFiles([firstJson, ...account.getFiles()]);
    await device.dispatch(syncNow());
    expect(account.getFiles()).toHaveLength(1);
    expect(listCloudEntryIds()).toEqual(['first', 'second']);
  });

  test('uploads no calculation, draft or setting', async () => {
    await launchSyncedDevice();
    expect(Object.keys(JSON.parse(account.getFiles()[0]))).toEqual([
      'version',
      'datasetId',
      'clients',
      'projects',
      'entries',
      'triggerWords',
    ]);
  });

  test('removes the narrative from the cloud 90 days after a deletion', async () => {
    const device = await launchSyncedDevice();
    device.saveEntry({ deleted: true });
    await advanceTime(5001);
    jest.setSystemTime(Date.now() + 91 * MS_PER_DAY);
    await launchDevice(device.storage);
    expect(listCloudEntries()[0]).not.toHaveProperty('narrative');
  });
});

describe('status', () => {
  test('is Syncing while the drive is slow', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.setFault('slow');
    device.dispatch(syncNow());
    await advanceTime();
    expect(device.select(selectSyncStatus)).toBe('syncing');
  });

  test('is still Pending after a restart without a connection', async () => {
    const device = await launchSyncedDevice();
    device.saveEntry({ id: 'offline' });
    await advanceTime(1);
    const relaunched = await relaunchDevice(device, 'unreachable');
    expect(relaunched.select(selectSyncStatus)).toBe('pending');
  });

  test('is not Synced when the drive drops the write', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.write.mockResolvedValue();
    device.saveEntry({ id: 'dropped' });
    await device.dispatch(syncNow());
    expect(device.select(selectSyncStatus)).toBe('pending');
  });

  test('is Pending when an entry was saved during the upload', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.write.mockImplementationOnce(async json => {
      device.saveEntry({ id: 'second' });
      account.setFiles([json]);
    });
    device.saveEntry({ id: 'first' });
    await device.dispatch(syncNow());
    expect(device.select(selectSyncStatus)).toBe('pending');
  });

  test.each([
    ['refusing', 'device', true],
    ['unreachable', 'icloud', false],
    ['full', 'icloud', false],
  ])('a %s drive leaves mode %s', async (fault, storageMode, hasNotice) => {
    const device = await launchSyncedDevice();
    device.cloudStore.setFault(fault);
    device.saveEntry({ id: 'kept' });
    await device.dispatch(syncNow());
    expect(device.select(selectStorageMode)).toBe(storageMode);
    expect(device.select(selectHasSignedOutNotice)).toBe(hasNotice);
  });
});

describe('files that must be left alone', () => {
  test.each([
    ['newerVersion', ['{"version":2}']],
    ['invalidFile', ['{"version":1,"datas']],
    ['fileMissing', []],
  ])('stops with %s', async (problem, files) => {
    const device = await launchSyncedDevice();
    account.setFiles(files);
    await device.dispatch(syncNow());
    expect(device.select(selectSyncProblem)).toBe(problem);
    expect(account.getFiles()).toEqual(files);
  });

  test("merges nothing from another account's file", async () => {
    const device = await launchSyncedDevice();
    account.setFiles([]);
    await launchSyncedDevice('foreign');
    await device.dispatch(syncNow());
    expect(device.select(selectSyncProblem)).toBe('otherDataset');
    expect(device.select(selectEntry, 'foreign')).toBeUndefined();
  });

  test('merges with that file once the user agrees', async () => {
    const device = await launchSyncedDevice();
    account.setFiles([]);
    await launchSyncedDevice('foreign');
    await device.dispatch(mergeWithCloudFile());
    expect(listCloudEntryIds()).toEqual(['entry', 'foreign']);
  });

  test('still asks after sync was turned off and on', async () => {
    const device = await launchSyncedDevice();
    await device.dispatch(stopSync());
    account.setFiles([]);
    await device.dispatch(startSync('icloud'));
    await advanceTime();
    expect(device.select(selectSyncProblem)).toBe('fileMissing');
  });

  test('never replaces a newer file, even when told to replace a damaged one', async () => {
    const device = await launchSyncedDevice();
    account.setFiles(['{"version":2}']);
    await device.dispatch(replaceInvalidCloudFile());
    expect(account.getFiles()).toEqual(['{"version":2}']);
  });
});

describe('changing the mode', () => {
  test('stays in device mode when sign-in is cancelled', async () => {
    const device = await launchDevice(undefined, 'cancelling');
    await device.dispatch(startSync('icloud'));
    expect(device.select(selectStorageMode)).toBe('device');
  });

  test('uploads the local records to a new provider', async () => {
    const device = await launchSyncedDevice();
    await device.dispatch(startSync('gdrive'));
    await advanceTime();
    expect(device.otherCloudStore.account.getFiles()[0]).toContain(
      'Review notice',
    );
  });

  test('stays signed in when sync is turned off and on during a slow request', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.disconnect = async () =>
      device.cloudStore.setFault('refusing');
    device.cloudStore.connect = async () => {
      device.cloudStore.setFault(null);
      return true;
    };
    device.cloudStore.setFault('slow');
    device.dispatch(syncNow());
    await advanceTime();
    device.dispatch(stopSync());
    device.dispatch(startSync('icloud'));
    await advanceTime(2 * SLOW_REQUEST_MS);
    expect(device.select(selectSyncStatus)).toBe('synced');
  });

  test('sends no upload when sync is turned off while the file is serialized', async () => {
    const device = await launchSyncedDevice();
    device.saveEntry({ id: 'unsent' });
    jest
      .spyOn(cloudFile, 'serializeCloudFile')
      .mockImplementationOnce(async () => {
        device.dispatch(stopSync());
        return '{}';
      });
    await device.dispatch(syncNow());
    expect(device.cloudStore.write).not.toHaveBeenCalled();
  });

  test('a wipe during a download uploads nothing and stays empty', async () => {
    const device = await launchSyncedDevice();
    await launchSyncedDevice('remote');
    device.cloudStore.setFault('slow');
    device.dispatch(syncNow());
    await advanceTime(SLOW_REQUEST_MS + 1);
    device.dispatch(stopSync()).then(() => device.dispatch(eraseStorage()));
    await advanceTime(60000);
    expect(device.cloudStore.write).not.toHaveBeenCalled();
    expect(device.select(selectEntry, 'remote')).toBeUndefined();
  });
});

describe('deleting the cloud file', () => {
  test('waits for an upload in flight, which would bring the file back', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.setFault('slow');
    device.saveEntry({ id: 'late' });
    device.dispatch(syncNow());
    await advanceTime(SLOW_REQUEST_MS + 1);
    device.cloudStore.setFault(null);
    device.dispatch(deleteCloudFile());
    await advanceTime(60000);
    expect(account.getFiles()).toEqual([]);
  });

  test('rejects and keeps syncing when the drive is unreachable', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.setFault('unreachable');
    await expect(device.dispatch(deleteCloudFile())).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(device.select(selectStorageMode)).toBe('icloud');
  });

  test('can be retried after a refusal changed the mode', async () => {
    const device = await launchSyncedDevice();
    device.cloudStore.setFault('refusing');
    await expect(device.dispatch(deleteCloudFile())).rejects.toThrow();
    await advanceTime();
    device.cloudStore.setFault(null);
    await device.dispatch(deleteCloudFile());
    expect(account.getFiles()).toEqual([]);
  });
});
