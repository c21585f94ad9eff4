import { startDriveServer } from '../../../test/cloud/driveServer';
import { createLoopbackDriveStore } from '../../../test/cloud/loopbackDriveStore';
import { createEntry, HARBOR_RECORDS } from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import { selectEntry } from '../entries/entrySelectors';
import { saveRecords } from '../records/saveRecords';
import { startSync, syncNow } from './syncThunks';

let drive;

async function launchSyncedStore(records) {
  const gdrive = createLoopbackDriveStore(drive);
  const store = await launchStore({ cloudStores: { gdrive } });
  store.dispatch(saveRecords(records));
  await store.dispatch(startSync('gdrive'));
  await store.dispatch(syncNow());
  return store;
}

beforeEach(async () => {
  drive = await startDriveServer();
});
afterEach(() => drive.stop());

test('an entry reaches a second device through the Drive client', async () => {
  await launchSyncedStore({ ...HARBOR_RECORDS, entries: [createEntry()] });
  const secondStore = await launchSyncedStore({});
  expect(selectEntry(secondStore.getState(), 'entry')).toMatchObject(
    createEntry(),
  );
});

test('a sync with no changes makes one metadata request to Drive', async () => {
  const store = await launchSyncedStore(HARBOR_RECORDS);
  const requests = [];
  drive.intercept = ({ method, query }) => {
    requests.push({ method, isDownload: query.get('alt') === 'media' });
  };
  await store.dispatch(syncNow());
  expect(requests).toEqual([{ method: 'GET', isDownload: false }]);
});
