import { CloudStorage } from 'react-native-cloud-storage';
import { createNativeError, icloudDisk } from '../../../test/cloud/icloudMocks';
import { createIcloudStore } from './icloudStore';

jest.mock(
  'react-native-cloud-storage',
  () => require('../../../test/cloud/icloudMocks').cloudStorageMock,
);
jest.mock(
  'react-native-file-access',
  () => require('../../../test/cloud/icloudMocks').fileAccessMock,
);

const PLACEHOLDER_NAME = '.hoursay.json.icloud';
const { containerFiles, cacheFiles } = icloudDisk;

let store;

beforeEach(() => {
  jest.useRealTimers();
  icloudDisk.reset();
  store = createIcloudStore({ retryDelayMs: 1 });
});

afterEach(() => jest.restoreAllMocks());

describe('a file that is not downloaded', () => {
  beforeEach(() => containerFiles.set(PLACEHOLDER_NAME, ''));

  test.each([['read'], ['readEtag'], ['write', '"a"', null]])(
    'makes %s reject with notDownloaded',
    async (method, ...args) => {
      await expect(store[method](...args)).rejects.toMatchObject({
        code: 'notDownloaded',
      });
      expect([...containerFiles.keys()]).toEqual([PLACEHOLDER_NAME]);
    },
  );

  test('starts to download', async () => {
    const triggerSync = jest.spyOn(CloudStorage, 'triggerSync');

    await store.read().catch(() => {});

    expect(triggerSync).toHaveBeenCalledWith('hoursay.json', 'app_data');
  });

  test('can be deleted', async () => {
    await store.delete();

    expect(containerFiles.size).toBe(0);
  });
});

test('a read requests the latest version of a downloaded file', async () => {
  containerFiles.set('hoursay.json', '"a"');
  const triggerSync = jest.spyOn(CloudStorage, 'triggerSync');

  await store.read();

  expect(triggerSync).toHaveBeenCalledWith('hoursay.json', 'app_data');
});

test('readEtag does not load the file into JavaScript', async () => {
  containerFiles.set('hoursay.json', '"a"');
  const readFile = jest.spyOn(CloudStorage, 'readFile');

  await store.readEtag();

  expect(readFile).not.toHaveBeenCalled();
});

test('a read replaces and removes a temporary copy left by a kill', async () => {
  containerFiles.set('hoursay.json', '"a"');
  cacheFiles.set('/cache/icloud-copy.json', '"stale"');

  expect(await store.read()).toMatchObject({ json: '"a"' });
  expect(cacheFiles.size).toBe(0);
});

test('overlapping reads both succeed', async () => {
  containerFiles.set('hoursay.json', '"a"');

  const [file, etag] = await Promise.all([store.read(), store.readEtag()]);

  expect(file.etag).toBe(etag);
});

test.each([
  ['readdir', 'ERR_READ_ERROR'],
  ['writeFile', 'ERR_WRITE_ERROR'],
])('a write is retried when %s fails with %s', async (method, nativeCode) => {
  jest
    .spyOn(CloudStorage, method)
    .mockRejectedValueOnce(createNativeError(nativeCode));

  await store.write('"a"', null);

  expect(containerFiles.get('hoursay.json')).toBe('"a"');
});

test.each([
  ['readdir', 'ERR_DIRECTORY_NOT_FOUND', 'signedOut'],
  ['readFile', 'ERR_FILE_NOT_FOUND', 'notDownloaded'],
  ['readFile', 'ERR_READ_ERROR', 'failed'],
])('%s failing with %s becomes %s', async (method, nativeCode, code) => {
  containerFiles.set('hoursay.json', '"a"');
  jest
    .spyOn(CloudStorage, method)
    .mockRejectedValue(createNativeError(nativeCode));

  await expect(store.read()).rejects.toMatchObject({ code });
});

test('a call that never settles times out as unreachable', async () => {
  jest.spyOn(CloudStorage, 'readdir').mockReturnValue(new Promise(() => {}));

  await expect(
    createIcloudStore({ timeoutMs: 10 }).read(),
  ).rejects.toMatchObject({ code: 'unreachable' });
});

test('connect rejects with signedOut without an account', async () => {
  icloudDisk.isSignedIn = false;

  await expect(store.connect()).rejects.toMatchObject({ code: 'signedOut' });
});
