import { act, screen } from '@testing-library/react-native';
import {
  createFakeCloudAccount,
  createFakeCloudStore,
} from '../../dev/fakeCloudStore';
import { appForegrounded } from '../../src/store/device/deviceSlice';
import { createEntry, HARBOR_RECORDS } from '../harborPractice';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  restartApp,
  runRowAction,
  typeText,
} from '../renderApp';

const RECORDS = { ...HARBOR_RECORDS, entries: [createEntry()] };
const ENTRY_ROW = /Review notice/;

const OTHER_FILE = JSON.stringify({
  version: 1,
  datasetId: 'other',
  clients: [],
  projects: [],
  entries: [],
  triggerWords: [],
});

let account;

const queryEntryRow = view => view.queryByRole('button', { name: ENTRY_ROW });
const getBadge = status =>
  screen.getByRole('button', { name: `Storage: ${status}` });

async function foregroundApp({ store }) {
  act(() => store.dispatch(appForegrounded()));
  await advanceTime();
}

async function renderDevice(records, cloudStoreOptions) {
  const icloud = createFakeCloudStore({ account, ...cloudStoreOptions });
  const cloudStores = { icloud, gdrive: createFakeCloudStore() };
  return {
    ...(await renderApp({ records, services: { cloudStores } })),
    icloud,
  };
}

async function offerIcloud() {
  await press(/^Storage: /);
  await press(/^iCloud/, 'radio');
}

/** Resolves an app that shows Log after its first sync. */
async function renderSyncedDevice(records = RECORDS) {
  const app = await renderDevice(records);
  await offerIcloud();
  await press('Turn on iCloud sync');
  await press('Back');
  return app;
}

/** Resolves an app that shows the Storage screen after it found files in the cloud. */
async function renderQuestion(files) {
  const app = await renderSyncedDevice();
  account.setFiles(files);
  await foregroundApp(app);
  await press('See what to do');
  return app;
}

async function eraseThisDevice() {
  await press('Erase this device');
  await typeText('Type “DELETE” to confirm', 'DELETE');
  await press('Delete everything');
}

beforeEach(() => {
  account = createFakeCloudAccount();
});

test('check 11: an entry deleted on one device disappears on the other', async () => {
  const deviceB = await renderSyncedDevice();
  // `screen` is the app that was rendered last.
  await renderSyncedDevice({});

  await runRowAction(ENTRY_ROW, 'delete');
  await advanceTime(5000);
  expect(queryEntryRow(deviceB.view)).not.toBeNull();
  await foregroundApp(deviceB);

  expect(queryEntryRow(deviceB.view)).toBeNull();
});

describe('choosing a mode', () => {
  test('explains what leaves the device before anything does', async () => {
    await renderDevice(RECORDS);
    await offerIcloud();
    expect(screen.getByText('Goes to your iCloud')).toBeOnTheScreen();
    expect(account.getFiles()).toEqual([]);
  });

  test('says how to sign in when the account refuses', async () => {
    const { icloud } = await renderDevice(RECORDS);
    icloud.setFault('refusing');
    await offerIcloud();
    await press('Turn on iCloud sync');
    expect(screen.getByText(/^Sign in to iCloud/)).toBeOnTheScreen();
  });

  test('gives the reason why a drive cannot be chosen', async () => {
    await renderDevice(RECORDS, { availability: 'notConfigured' });
    await press(/^Storage: /);
    expect(
      screen.getByRole('radio', { name: /Not included in this build/ }),
    ).toBeDisabled();
  });

  test('keeps the records when sync is turned off', async () => {
    await renderSyncedDevice();
    await press(/^Storage: /);
    await press(/^Device only/, 'radio');
    await press('Turn off');
    await press('Back');
    expect(getBadge('On this device')).toBeOnTheScreen();
    expect(queryEntryRow(screen)).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('Settings shows the time of the last sync', async () => {
    await renderSyncedDevice();
    await openTab('Settings');
    expect(screen.getByText(/Last synced: Today at 10:00/)).toBeOnTheScreen();
  });

  test('the badge shows Syncing while the drive is slow', async () => {
    const app = await renderSyncedDevice();
    app.icloud.setFault('slow');
    await foregroundApp(app);
    expect(getBadge('Syncing')).toBeOnTheScreen();
  });

  test('the badge shows Pending after an offline change and a restart', async () => {
    const app = await renderSyncedDevice();
    app.icloud.setFault('unreachable');
    await runRowAction(ENTRY_ROW, 'delete');
    await restartApp(app);
    expect(getBadge('Pending')).toBeOnTheScreen();
  });

  test('a sign-out shows a notice and keeps the records', async () => {
    const app = await renderSyncedDevice();
    app.icloud.setFault('refusing');
    await foregroundApp(app);
    expect(screen.getByText('Signed out of iCloud')).toBeOnTheScreen();
    expect(queryEntryRow(screen)).toBeOnTheScreen();
  });

  test('the sign-out notice leads straight to signing in', async () => {
    const app = await renderSyncedDevice();
    app.icloud.setFault('refusing');
    await foregroundApp(app);
    app.icloud.setFault(null);
    await press('Turn sync back on');
    await press('Turn on iCloud sync');
    expect(screen.getByText('Synced with iCloud')).toBeOnTheScreen();
  });
});

describe('questions', () => {
  test('Merge and upload recreates a deleted file', async () => {
    await renderQuestion([]);
    await press('Merge and upload');
    expect(account.getFiles()[0]).toMatch(ENTRY_ROW);
  });

  test('keeping the data offline turns sync off', async () => {
    await renderQuestion([]);
    await press('Keep this device’s data offline');
    expect(screen.getByText('On this device only')).toBeOnTheScreen();
    expect(account.getFiles()).toEqual([]);
  });

  test('Erase this device removes the local records', async () => {
    const { services } = await renderQuestion([]);
    await eraseThisDevice();
    expect(JSON.stringify(services.storage.getContents())).not.toMatch(
      ENTRY_ROW,
    );
  });

  test('Erase this device leaves the cloud file as it is', async () => {
    await renderQuestion([OTHER_FILE]);
    await eraseThisDevice();
    expect(account.getFiles()).toEqual([OTHER_FILE]);
  });

  test('a damaged file is replaced after a confirmation', async () => {
    await renderQuestion(['{']);
    await press('Replace the damaged copy');
    expect(account.getFiles()).toEqual(['{']);
    await press('Replace');
    expect(account.getFiles()[0]).toMatch(ENTRY_ROW);
  });
});
