/**
 * A loopback server for the part of Drive v3 that the app uses, written from
 * the API's documentation: files.list, files.get, files.delete, resumable
 * uploads and the error format. It has never been compared with Drive itself.
 */
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import pick from 'lodash-es/pick';

const ROUTE_PATTERN = /^(\/upload)?\/drive\/v3\/files(?:\/([\w-]+))?$/;
const APP_DATA_FOLDER = 'appDataFolder';
// Drive may return fewer files than pageSize, so a client must always follow nextPageToken.
const PAGE_SIZE = 2;

export function createErrorResponse(status, reason) {
  const errors = [{ domain: 'global', reason, message: reason }];
  return { status, body: { error: { errors, code: status, message: reason } } };
}

const NOT_FOUND = createErrorResponse(404, 'notFound');
const BAD_REQUEST = createErrorResponse(400, 'badRequest');

export async function startDriveServer() {
  const filesById = new Map();
  const sessionsById = new Map();
  let lastId = 0;
  const createId = () => String((lastId += 1)).padStart(4, '0');

  function saveFile(metadata, content) {
    const file = {
      id: `file-${createId()}`,
      ...metadata,
      content,
      size: String(Buffer.byteLength(content)),
      headRevisionId: `revision-${createId()}`,
    };
    filesById.set(file.id, file);
    return file;
  }

  function listFiles(query) {
    const name = /^name = '(.+)'$/.exec(query.get('q'))?.[1];
    const isAppData = query.get('spaces') === APP_DATA_FOLDER;
    const fields = query.get('fields') ?? 'nextPageToken,files(id,name)';
    const fileFields = /files\((.+)\)/.exec(fields)[1].split(',');
    // The order is unspecified without orderBy.
    const files = [...filesById.values()]
      .filter(file => isAppData && (!name || file.name === name))
      .reverse();
    const startIndex = Number(query.get('pageToken'));
    const endIndex = startIndex + PAGE_SIZE;
    const hasToken = endIndex < files.length && /nextPageToken/.test(fields);
    return {
      body: {
        files: files
          .slice(startIndex, endIndex)
          .map(file => pick(file, fileFields)),
        nextPageToken: hasToken ? String(endIndex) : undefined,
      },
    };
  }

  function startUpload({ method, fileId, query, body }) {
    const metadata = JSON.parse(body || '{}');
    const isValid = fileId
      ? method === 'PATCH' && !metadata.parents
      : method === 'POST';
    if (!isValid || query.get('uploadType') !== 'resumable') {
      return BAD_REQUEST;
    }
    if (!fileId && metadata.parents?.[0] !== APP_DATA_FOLDER) {
      return createErrorResponse(403, 'insufficientPermissions');
    }
    const sessionId = createId();
    sessionsById.set(sessionId, { ...filesById.get(fileId), ...metadata });
    const Location = `${drive.url}/upload/drive/v3/files?uploadType=resumable&upload_id=${sessionId}`;
    return { headers: { Location } };
  }

  function finishUpload({ query, body }) {
    const metadata = sessionsById.get(query.get('upload_id'));
    if (!metadata || (metadata.id && !filesById.has(metadata.id))) {
      return NOT_FOUND;
    }
    return { body: pick(saveFile(metadata, body), ['id', 'name']) };
  }

  function handleRequest(request) {
    const { method, fileId, isUpload, query, authorization } = request;
    if (authorization !== `Bearer ${drive.accessToken}`) {
      return createErrorResponse(401, 'authError');
    }
    if (fileId && !filesById.has(fileId)) {
      return NOT_FOUND;
    }
    if (isUpload) {
      return method === 'PUT' ? finishUpload(request) : startUpload(request);
    }
    if (method === 'GET' && !fileId) {
      return listFiles(query);
    }
    if (method === 'GET' && query.get('alt') === 'media') {
      return { body: filesById.get(fileId).content };
    }
    if (method === 'DELETE' && fileId) {
      filesById.delete(fileId);
      return { status: 204 };
    }
    return BAD_REQUEST;
  }

  const server = createServer(async (incoming, outgoing) => {
    const { pathname, searchParams } = new URL(incoming.url, drive.url);
    const [, uploadPrefix, fileId] = ROUTE_PATTERN.exec(pathname);
    const request = {
      method: incoming.method,
      isUpload: Boolean(uploadPrefix),
      fileId,
      query: searchParams,
      authorization: incoming.headers.authorization,
      body: await readText(incoming),
    };
    drive.requests.push(request);
    const response =
      (await drive.intercept(request, handleRequest)) ?? handleRequest(request);
    const { status = 200, headers, body = '' } = response;
    outgoing
      .writeHead(status, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));

  const drive = {
    url: `http://127.0.0.1:${server.address().port}`,
    accessToken: 'token-1',
    requests: [],
    /** Replace it to answer a request, or return undefined for the normal answer. */
    intercept: () => undefined,
    addFile: (name, content) => saveFile({ name }, content).id,
    removeFile: fileId => filesById.delete(fileId),
    getContents: () => [...filesById.values()].map(file => file.content),
    stop() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
  return drive;
}
