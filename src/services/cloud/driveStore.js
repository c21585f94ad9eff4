import sortBy from 'lodash-es/sortBy';
import {
  checkEtag,
  CLOUD_FILE_NAME,
  combineEtags,
  createCloudFile,
} from './cloudFile';
import { createDriveClient } from './driveClient';
import { runWithRetries } from './retry';

function getEtag(files) {
  return combineEtags(files.map(file => `${file.id}:${file.headRevisionId}`));
}

/** The CloudStore on Google Drive's app-data folder. auth comes from createGoogleAuth(). */
export function createDriveStore({
  auth,
  isConfigured,
  apiUrl,
  timeoutMs = 30000,
  retryDelayMs = 1000,
}) {
  const client = createDriveClient({ auth, apiUrl, timeoutMs });

  /**
   * Calls operation with the file, then its duplicates. Sorting by id makes
   * every device keep the same one. A retry starts from a new listing, so it
   * never repeats an upload that Drive accepted.
   */
  function runOnFiles(operation) {
    return runWithRetries(
      async () =>
        operation(sortBy(await client.listFiles(CLOUD_FILE_NAME), 'id')),
      { isRetryable: error => error.isTransient, retryDelayMs },
    );
  }

  async function deleteFiles(files) {
    for (const file of files) {
      await client.deleteFile(file);
    }
  }

  async function readFiles(files) {
    const contents = await Promise.all(files.map(client.downloadFile));
    return createCloudFile(contents, getEtag(files));
  }

  async function replaceFiles(files, json, etag) {
    checkEtag(etag, getEtag(files));
    const [file, ...duplicates] = files;
    await (file
      ? client.updateFile(file, json)
      : client.createFile(CLOUD_FILE_NAME, json));
    await deleteFiles(duplicates);
  }

  return {
    getAvailability: () => (isConfigured ? 'available' : 'notConfigured'),
    connect: auth.signIn,
    disconnect: auth.signOut,
    read: () => runOnFiles(readFiles),
    readEtag: () => runOnFiles(getEtag),
    write: (json, etag) => runOnFiles(files => replaceFiles(files, json, etag)),
    delete: () => runOnFiles(deleteFiles),
  };
}
