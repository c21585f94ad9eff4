import { act, screen } from '@testing-library/react-native';
import { createEntry, HARBOR_RECORDS } from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import { selectRecordCounts } from '../../store/deletion/selectRecordCounts';
import { selectStorageMode } from '../../store/sync/syncSelectors';
import { startSync, syncNow } from '../../store/sync/syncThunks';

const RECORDS = {
  ...HARBOR_RECORDS,
  entries: [createEntry()],
  triggerWords: [{ id: 'status', word: 'status', expansion: 'Status call' }],
};
const LONGER_THAN_SYNC_DELAY_MS = 60000;

async function typeConfirmation(text = 'DELETE') {
  await openTab('Settings');
  await press('Delete all data');
  await typeText('Type “DELETE” to confirm', text);
}

async function deleteAllData() {
  await typeConfirmation();
  await press('Delete everything');
}

function countEntries({ store }) {
  return selectRecordCounts(store.getState()).entries;
}

function expectWelcome() {
  expect(screen.getByText('Say it, and it’s logged')).toBeOnTheScreen();
}

describe('typed confirmation', () => {
  test.each(['', 'DELET', 'delete all'])('refuses "%s"', async text => {
    await renderApp();
    await typeConfirmation(text);
    expect(
      screen.getByRole('button', { name: 'Delete everything' }),
    ).toBeDisabled();
  });

  test('ignores letter case and surrounding spaces', async () => {
    await renderApp();
    await typeConfirmation('Delete ');
    expect(
      screen.getByRole('button', { name: 'Delete everything' }),
    ).toBeEnabled();
  });
});

describe('with sync off', () => {
  /** Launches the app with records, a timer, a saved calculation, reminders and a draft. */
  async function launchUsedApp() {
    const app = await renderApp({
      records: RECORDS,
      settings: { courtState: 'NY', roundingMin: 15 },
    });
    await typeText('Type an entry…', '@Lease Dispute #timer Hearing');
    await press('Review typed entry');
    await press('Start timer');
    await typeText('Type an entry…', 'Unfinished draft');
    await press('Review typed entry');
    await press('Close');
    await openTab('Deadlines');
    await press('Save as project');
    await press(/^Existing project/);
    await press(/Lease Dispute/, 'radio');
    return app;
  }

  test('leaves storage empty', async () => {
    const { services } = await launchUsedApp();
    expect(JSON.stringify(services.storage.getContents())).toMatch(
      /Unfinished draft/,
    );
    await deleteAllData();
    await advanceTime(LONGER_THAN_SYNC_DELAY_MS);
    expect(services.storage.getContents()).toEqual({});
  });

  test('leaves the state of a fresh install', async () => {
    const { store } = await launchUsedApp();
    await deleteAllData();
    const freshStore = await launchStore();
    const { device, ...freshState } = freshStore.getState();
    expect(store.getState()).toEqual({
      ...freshState,
      device: expect.anything(),
    });
  });

  test('cancels timer notifications and reminders', async () => {
    const { notifications } = (await launchUsedApp()).services;
    expect(notifications.listTimers()).not.toEqual([]);
    expect(notifications.listReminders()).not.toEqual([]);
    await deleteAllData();
    expect(await notifications.listIds()).toEqual([]);
  });

  test('removes cached exports', async () => {
    const { services } = await renderApp({ records: RECORDS });
    await deleteAllData();
    expect(services.files.clearSharedFiles).toHaveBeenCalled();
  });

  test('shows the welcome pages', async () => {
    await renderApp({ records: RECORDS });
    await deleteAllData();
    expectWelcome();
  });

  test('shows the welcome pages after a restart too', async () => {
    const app = await renderApp({ records: RECORDS });
    await deleteAllData();
    await restartApp(app);
    expectWelcome();
  });

  test('reports a storage failure and keeps the records', async () => {
    const app = await renderApp({ records: RECORDS });
    app.services.storage.setFault('write');
    await deleteAllData();
    expect(
      screen.getByText('This device could not be erased'),
    ).toBeOnTheScreen();
    expect(countEntries(app)).toBe(1);
  });
});

describe('with sync on', () => {
  async function reachSecondConfirmation() {
    const app = await renderApp({ records: RECORDS });
    await act(async () => {
      await app.store.dispatch(startSync('icloud'));
      await app.store.dispatch(syncNow());
    });
    await typeConfirmation();
    await press('Continue');
    const cloudStore = app.services.cloudStores.icloud;
    expect(cloudStore.account.getFiles()).toHaveLength(1);
    return { ...app, cloudStore };
  }

  async function deleteEverywhere() {
    await press(/^This device and iCloud/, 'radio');
    await press('Delete here and from iCloud');
  }

  async function deleteFromDeviceOnly() {
    await press(/^This device only/, 'radio');
    await press('Delete from this device only');
  }

  test('confirming deletes the cloud file and the storage', async () => {
    const { cloudStore, services } = await reachSecondConfirmation();
    await deleteEverywhere();
    await advanceTime(LONGER_THAN_SYNC_DELAY_MS);
    expect(cloudStore.account.getFiles()).toEqual([]);
    expect(services.storage.getContents()).toEqual({});
  });

  test('declining erases this device and uploads no deletions', async () => {
    const { cloudStore, services } = await reachSecondConfirmation();
    const cloudFiles = cloudStore.account.getFiles();
    await deleteFromDeviceOnly();
    await advanceTime(LONGER_THAN_SYNC_DELAY_MS);
    expect(cloudStore.account.getFiles()).toEqual(cloudFiles);
    expect(services.storage.getContents()).toEqual({});
  });

  test('going back from the second confirmation changes nothing', async () => {
    const app = await reachSecondConfirmation();
    await press('Back');
    expect(countEntries(app)).toBe(1);
    expect(selectStorageMode(app.store.getState())).toBe('icloud');
  });

  test.each([
    ['unreachable', /^iCloud could not be reached/],
    ['refusing', /^You are signed out of iCloud/],
  ])('reports the fault %s and keeps the records', async (fault, message) => {
    const app = await reachSecondConfirmation();
    app.cloudStore.setFault(fault);
    await deleteEverywhere();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(countEntries(app)).toBe(1);
  });

  test('a retry after a cloud failure deletes the cloud file', async () => {
    const { cloudStore } = await reachSecondConfirmation();
    cloudStore.setFault('unreachable');
    await deleteEverywhere();
    cloudStore.setFault(null);
    await press('Try deleting again');
    expect(cloudStore.account.getFiles()).toEqual([]);
    expectWelcome();
  });

  test('this device alone can be erased after a cloud failure', async () => {
    const { cloudStore, services } = await reachSecondConfirmation();
    cloudStore.setFault('unreachable');
    await deleteEverywhere();
    await deleteFromDeviceOnly();
    expect(services.storage.getContents()).toEqual({});
  });

  test('a retry after a storage failure does not need the cloud again', async () => {
    const { cloudStore, services } = await reachSecondConfirmation();
    services.storage.setFault('write');
    await deleteEverywhere();
    services.storage.setFault(null);
    cloudStore.setFault('refusing');
    await press('Try deleting again');
    expect(services.storage.getContents()).toEqual({});
  });

  test('the screen stays open while the deletion runs', async () => {
    const { cloudStore } = await reachSecondConfirmation();
    cloudStore.setFault('slow');
    await deleteEverywhere();
    await press('Back');
    expect(
      screen.getByText('Delete the copy in iCloud too?'),
    ).toBeOnTheScreen();
  });
});
