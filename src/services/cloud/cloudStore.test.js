import {
  createFakeCloudAccount,
  createFakeCloudStore,
} from '../../../dev/fakeCloudStore';
import {
  createErrorResponse,
  startDriveServer,
} from '../../../test/cloud/driveServer';
import { icloudDisk } from '../../../test/cloud/icloudMocks';
import { createLoopbackDriveStore } from '../../../test/cloud/loopbackDriveStore';
import { createIcloudStore } from './icloudStore';

jest.mock(
  'react-native-cloud-storage',
  () => require('../../../test/cloud/icloudMocks').cloudStorageMock,
);
jest.mock(
  'react-native-file-access',
  () => require('../../../test/cloud/icloudMocks').fileAccessMock,
);

function setUpFake() {
  const account = createFakeCloudAccount();
  const [store, otherStore] = [account, account].map(() =>
    createFakeCloudStore({ account }),
  );
  return {
    store,
    otherStore,
    addFile: content => account.setFiles([...account.getFiles(), content]),
    signOut: () => store.setFault('refusing'),
  };
}

function setUpIcloud() {
  icloudDisk.reset();
  const { containerFiles } = icloudDisk;
  return {
    store: createIcloudStore(),
    otherStore: createIcloudStore(),
    addFile(content) {
      const suffix = containerFiles.size ? ` ${containerFiles.size + 1}` : '';
      containerFiles.set(`hoursay${suffix}.json`, content);
    },
    signOut() {
      icloudDisk.isSignedIn = false;
    },
  };
}

async function setUpDrive() {
  const drive = await startDriveServer();
  return {
    store: createLoopbackDriveStore(drive),
    otherStore: createLoopbackDriveStore(drive),
    addFile: content => drive.addFile('hoursay.json', content),
    signOut() {
      drive.intercept = () => createErrorResponse(401, 'authError');
    },
    tearDown: drive.stop,
  };
}

describe.each([
  ['fake', setUpFake],
  ['iCloud', setUpIcloud],
  ['Google Drive', setUpDrive],
])('the %s CloudStore', (name, setUp) => {
  let store, otherStore, addFile, signOut, tearDown;

  beforeEach(async () => {
    jest.useRealTimers();
    ({ store, otherStore, addFile, signOut, tearDown } = await setUp());
  });

  afterEach(() => tearDown?.());

  test('connects', async () => {
    expect(await store.connect()).toBe(true);
  });

  test.each(['read', 'readEtag'])(
    '%s resolves null without a file',
    async method => {
      expect(await store[method]()).toBeNull();
    },
  );

  test.each([
    ['text outside ASCII', '{"narrative":"Peña § 4 契約 📎"}'],
    ['more than 5 MB', JSON.stringify({ narrative: 'é'.repeat(3000000) })],
  ])('another device reads a write of %s', async (description, json) => {
    await store.write(json, null);

    expect(await otherStore.read()).toEqual({
      json,
      duplicates: [],
      etag: expect.any(String),
    });
  });

  test('an empty file is not a missing file', async () => {
    addFile('');

    expect(await store.read()).toMatchObject({ json: '' });
  });

  test('readEtag equals the etag of read', async () => {
    addFile('"a"');

    expect(await store.readEtag()).toBe((await store.read()).etag);
  });

  test('a write with the current etag replaces the file', async () => {
    addFile('"a"');
    await store.write('"b"', await store.readEtag());

    expect(await store.read()).toMatchObject({ json: '"b"', duplicates: [] });
  });

  test('a write with a stale etag is a conflict and changes nothing', async () => {
    addFile('"a"');
    const etag = await store.readEtag();
    await otherStore.write('"b"', await otherStore.readEtag());

    await expect(store.write('"c"', etag)).rejects.toMatchObject({
      code: 'conflict',
    });
    expect((await store.read()).json).toBe('"b"');
  });

  test('creating a file that exists is a conflict', async () => {
    addFile('"a"');

    await expect(store.write('"b"', null)).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test.each([
    ['the file was deleted', () => otherStore.delete()],
    ['a duplicate appeared', () => addFile('"b"')],
  ])('a write after %s is a conflict', async (description, changeAccount) => {
    addFile('"a"');
    const etag = await store.readEtag();
    await changeAccount();

    await expect(store.write('"c"', etag)).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  describe('with duplicates', () => {
    beforeEach(() => ['"a"', '"b"', '"c"'].forEach(addFile));

    test('read returns all of them', async () => {
      expect(await store.read()).toMatchObject({
        json: '"a"',
        duplicates: ['"b"', '"c"'],
      });
    });

    test('write leaves one file', async () => {
      await store.write('"abc"', await store.readEtag());

      expect(await store.read()).toMatchObject({
        json: '"abc"',
        duplicates: [],
      });
    });

    test('delete removes all of them', async () => {
      await store.delete();

      expect(await otherStore.read()).toBeNull();
    });
  });

  test('deleting a missing file succeeds', async () => {
    await expect(store.delete()).resolves.toBeUndefined();
  });

  test('disconnect leaves the file', async () => {
    addFile('"a"');
    await store.disconnect();

    expect(await otherStore.read()).toMatchObject({ json: '"a"' });
  });

  test.each([['read'], ['readEtag'], ['write', '"a"', null], ['delete']])(
    '%s rejects with signedOut without an account',
    async (method, ...args) => {
      signOut();

      await expect(store[method](...args)).rejects.toMatchObject({
        code: 'signedOut',
      });
    },
  );
});
