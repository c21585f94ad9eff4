import attempt from 'lodash-es/attempt';
import { CLOUD_ERROR_CODES, CloudError } from '../../domain/cloud/cloudErrors';
import { DriveResponseError } from './driveErrors';
import { runWithTimeout } from './retry';

const APP_DATA_FOLDER = 'appDataFolder';
const JSON_TYPE = 'application/json; charset=UTF-8';
// fetch reports no progress, so a transfer gets the time that it takes at 50 kB/s.
const MIN_BYTES_PER_MS = 50;

function formatQuery(parameters) {
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

function createUnreachableError(message, cause) {
  return new CloudError(CLOUD_ERROR_CODES.unreachable, message, { cause });
}

/** Resolves the whole response, so that a timeout also covers its body. */
async function fetchText(url, options) {
  try {
    const response = await fetch(url, options);
    const { ok, status, headers } = response;
    return { ok, status, headers, text: await response.text() };
  } catch (error) {
    throw createUnreachableError(error.message, error);
  }
}

/** The Drive v3 calls that the app makes, all within its app-data folder. */
export function createDriveClient({ auth, apiUrl, timeoutMs }) {
  const filesUrl = `${apiUrl}/drive/v3/files`;
  const uploadUrl = `${apiUrl}/upload/drive/v3/files`;

  async function sendRequest(url, { method, body, transferSize = 0 }) {
    function sendWithToken(accessToken) {
      const headers = {
        Authorization: `Bearer ${accessToken}`,
        // Keeps the user's records out of the system's HTTP cache.
        'Cache-Control': 'no-store',
        ...(body !== undefined && { 'Content-Type': JSON_TYPE }),
      };
      return runWithTimeout(
        signal => fetchText(url, { method, headers, body, signal }),
        timeoutMs + Math.round(transferSize / MIN_BYTES_PER_MS),
      );
    }

    const accessToken = await auth.getAccessToken();
    let response = await sendWithToken(accessToken);
    if (response.status === 401) {
      response = await sendWithToken(await auth.getAccessToken(accessToken));
    }
    if (!response.ok) {
      throw new DriveResponseError(response.status, response.text);
    }
    return response;
  }

  /** Resolves `{ id, headRevisionId, size }` of every file called fileName. */
  async function listFiles(fileName) {
    const files = [];
    let pageToken;
    do {
      const query = formatQuery({
        spaces: APP_DATA_FOLDER,
        q: `name = '${fileName}'`,
        fields: 'nextPageToken,files(id,headRevisionId,size)',
        ...(pageToken && { pageToken }),
      });
      const response = await sendRequest(`${filesUrl}?${query}`, {
        method: 'GET',
      });
      const page = attempt(JSON.parse, response.text);
      // A captive portal's page must not pass for an empty appDataFolder.
      if (!Array.isArray(page?.files)) {
        throw createUnreachableError('The response has no files array');
      }
      files.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return files;
  }

  async function downloadFile(file) {
    const response = await sendRequest(`${filesUrl}/${file.id}?alt=media`, {
      method: 'GET',
      transferSize: Number(file.size),
    });
    return response.text;
  }

  /** Every upload is resumable, the only kind that Drive accepts over 5 MB. */
  async function uploadContent(content, { url, method, metadata }) {
    const { headers } = await sendRequest(`${url}?uploadType=resumable`, {
      method,
      body: JSON.stringify(metadata),
    });
    const sessionUrl = headers.get('Location');
    if (!sessionUrl) {
      throw createUnreachableError('The response has no Location header');
    }
    await sendRequest(sessionUrl, {
      method: 'PUT',
      body: content,
      transferSize: content.length,
    });
  }

  function createFile(fileName, content) {
    return uploadContent(content, {
      url: uploadUrl,
      method: 'POST',
      metadata: {
        name: fileName,
        mimeType: 'application/json',
        parents: [APP_DATA_FOLDER],
      },
    });
  }

  function updateFile(file, content) {
    return uploadContent(content, {
      url: `${uploadUrl}/${file.id}`,
      method: 'PATCH',
      metadata: {},
    });
  }

  async function deleteFile(file) {
    try {
      await sendRequest(`${filesUrl}/${file.id}`, { method: 'DELETE' });
    } catch (error) {
      if (error.status !== 404) {
        throw error;
      }
    }
  }

  return { listFiles, downloadFile, createFile, updateFile, deleteFile };
}
