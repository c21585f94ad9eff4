import {
  createErrorResponse,
  startDriveServer,
} from '../../../test/cloud/driveServer';
import { createLoopbackDriveStore } from '../../../test/cloud/loopbackDriveStore';

const FILE_NAME = 'hoursay.json';
const HTML_PAGE = '<!DOCTYPE html><title>Error</title>';

const isDownload = request => request.query.get('alt') === 'media';
const isContentUpload = request => request.method === 'PUT';

let drive, store;

/** Answers the first request that matches isTarget with respond's result. */
function interceptOnce(isTarget, respond) {
  drive.intercept = (request, handleRequest) => {
    if (isTarget(request)) {
      drive.intercept = () => undefined;
      return respond(request, handleRequest);
    }
  };
}

beforeEach(async () => {
  jest.useRealTimers();
  drive = await startDriveServer();
  store = createLoopbackDriveStore(drive);
});

afterEach(() => drive.stop());

test('readEtag transfers no file', async () => {
  drive.addFile(FILE_NAME, '"a"');

  await store.readEtag();

  expect(drive.requests.filter(isDownload)).toEqual([]);
});

test('a read follows every page of the listing', async () => {
  ['1', '2', '3', '4', '5'].forEach(json => drive.addFile(FILE_NAME, json));

  expect((await store.read()).duplicates).toEqual(['2', '3', '4', '5']);
});

test('delete leaves files with other names', async () => {
  drive.addFile('other.json', '"other"');

  await store.delete();

  expect(drive.getContents()).toEqual(['"other"']);
});

test('an expired token is refreshed', async () => {
  drive.addFile(FILE_NAME, '"a"');
  drive.accessToken = 'token-2';

  expect(await store.read()).toMatchObject({ json: '"a"' });
});

test('a token is refreshed only once', async () => {
  drive.intercept = () => createErrorResponse(401, 'authError');

  await expect(store.read()).rejects.toMatchObject({ code: 'signedOut' });
  expect(drive.requests).toHaveLength(2);
});

describe.each([
  [
    '403 userRateLimitExceeded',
    createErrorResponse(403, 'userRateLimitExceeded'),
  ],
  ['403 rateLimitExceeded', createErrorResponse(403, 'rateLimitExceeded')],
  ['429', createErrorResponse(429, 'rateLimitExceeded')],
  ['500', createErrorResponse(500, 'backendError')],
  ['502 with an HTML body', { status: 502, body: HTML_PAGE }],
])('a response of %s', (description, response) => {
  test('is retried', async () => {
    interceptOnce(isContentUpload, () => response);

    await store.write('"a"', null);

    expect(drive.getContents()).toEqual(['"a"']);
  });

  test('becomes unreachable after four attempts', async () => {
    drive.intercept = () => response;

    await expect(store.read()).rejects.toMatchObject({ code: 'unreachable' });
    expect(drive.requests).toHaveLength(4);
  });
});

test.each([
  [403, 'storageQuotaExceeded', 'full'],
  [403, 'insufficientPermissions', 'signedOut'],
  [403, 'domainPolicy', 'signedOut'],
  [403, 'dailyLimitExceeded', 'unreachable'],
  [400, 'badRequest', 'failed'],
])('%i %s becomes %s without a retry', async (status, reason, code) => {
  interceptOnce(isContentUpload, () => createErrorResponse(status, reason));

  await expect(store.write('"a"', null)).rejects.toMatchObject({ code });
});

test.each([200, 401, 403])(
  'an HTML page with status %i is unreachable',
  async status => {
    drive.intercept = () => ({ status, body: HTML_PAGE });

    await expect(store.read()).rejects.toMatchObject({ code: 'unreachable' });
  },
);

test('a file that vanishes before its download is listed again', async () => {
  const fileId = drive.addFile(FILE_NAME, '"a"');
  interceptOnce(isDownload, () => {
    drive.removeFile(fileId);
    drive.addFile(FILE_NAME, '"b"');
  });

  expect(await store.read()).toMatchObject({ json: '"b"' });
});

test('a file that vanishes during an upload is not created again', async () => {
  const fileId = drive.addFile(FILE_NAME, '"a"');
  const etag = await store.readEtag();
  interceptOnce(isContentUpload, () => {
    drive.removeFile(fileId);
  });

  await expect(store.write('"b"', etag)).rejects.toMatchObject({
    code: 'conflict',
  });
  expect(drive.getContents()).toEqual([]);
});

test('an accepted upload whose response is lost makes no duplicate', async () => {
  interceptOnce(isContentUpload, (request, handleRequest) => {
    handleRequest(request);
    return createErrorResponse(503, 'backendError');
  });

  await store.write('"a"', null).catch(() => {});

  expect(drive.getContents()).toEqual(['"a"']);
});

test('a failed upload keeps the duplicates', async () => {
  ['"a"', '"b"'].forEach(json => drive.addFile(FILE_NAME, json));
  interceptOnce(isContentUpload, () =>
    createErrorResponse(403, 'storageQuotaExceeded'),
  );

  await store.write('"ab"', await store.readEtag()).catch(() => {});

  expect(drive.getContents()).toEqual(['"a"', '"b"']);
});

test('a request without a response times out as unreachable', async () => {
  drive.intercept = () => new Promise(() => {});

  await expect(
    createLoopbackDriveStore(drive, { timeoutMs: 50 }).read(),
  ).rejects.toMatchObject({ code: 'unreachable' });
});

test('a dropped connection is unreachable', async () => {
  drive.intercept = () => drive.stop();

  await expect(store.read()).rejects.toMatchObject({ code: 'unreachable' });
});
