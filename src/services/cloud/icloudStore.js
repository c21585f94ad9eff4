import noop from 'lodash-es/noop';
import sortBy from 'lodash-es/sortBy';
import { Platform } from 'react-native';
import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import { Dirs, FileSystem } from 'react-native-file-access';
import { createTaskQueue } from '../../domain/async/taskQueue';
import { CLOUD_ERROR_CODES, CloudError } from '../../domain/cloud/cloudErrors';
import {
  checkEtag,
  CLOUD_FILE_NAME,
  combineEtags,
  createCloudFile,
} from './cloudFile';
import { runWithRetries, runWithTimeout } from './retry';

const SCOPE = CloudStorageScope.AppData;
// When two devices create the file at once, iCloud renames one to "hoursay 2.json".
const FILE_NAME_PATTERN = /^hoursay( \d+)?\.json$/;
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

const RETRYABLE_CODES = [
  CloudStorageErrorCode.READ_ERROR,
  CloudStorageErrorCode.WRITE_ERROR,
  CloudStorageErrorCode.DELETE_ERROR,
];
const CLOUD_CODES_BY_NATIVE_CODE = {
  // The container is missing while iCloud Drive is turned off for the app.
  [CloudStorageErrorCode.DIRECTORY_NOT_FOUND]: CLOUD_ERROR_CODES.signedOut,
  // The file was listed, then evicted or replaced.
  [CloudStorageErrorCode.FILE_NOT_FOUND]: CLOUD_ERROR_CODES.notDownloaded,
};

const getFileName = name => name.replace(PLACEHOLDER_PATTERN, '$1');
const getCopyPath = () => `${Dirs.CacheDir}/icloud-copy.json`;

function toCloudError(error) {
  if (error instanceof CloudError) {
    return error;
  }
  const code =
    CLOUD_CODES_BY_NATIVE_CODE[error.code] ?? CLOUD_ERROR_CODES.failed;
  return new CloudError(code, error.message, { cause: error });
}

/** Resolves the name of the file, then those of its duplicates and of placeholders. */
async function listNames() {
  if (!(await CloudStorage.isCloudAvailable())) {
    throw new CloudError(CLOUD_ERROR_CODES.signedOut, 'No iCloud account');
  }
  const names = await CloudStorage.readdir('/', SCOPE);
  return sortBy(
    names.filter(name => FILE_NAME_PATTERN.test(getFileName(name))),
    ['length', String],
  );
}

async function startDownload(fileName) {
  try {
    await CloudStorage.triggerSync(fileName, SCOPE);
  } catch (error) {
    // iCloud refuses a file that it has not indexed or uploaded yet.
    if (error.code !== CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE) {
      throw error;
    }
  }
}

/** Requests the latest version of each file, and rejects while any is a placeholder. */
async function listDownloadedNames() {
  const names = await listNames();
  for (const name of new Set([CLOUD_FILE_NAME, ...names.map(getFileName)])) {
    await startDownload(name);
  }
  const placeholder = names.find(name => PLACEHOLDER_PATTERN.test(name));
  if (placeholder) {
    throw new CloudError(
      CLOUD_ERROR_CODES.notDownloaded,
      `${placeholder} is not downloaded`,
    );
  }
  return names;
}

async function removeCopy() {
  if (await FileSystem.exists(getCopyPath())) {
    await FileSystem.unlink(getCopyPath());
  }
}

/**
 * Hashing megabytes in JavaScript would block input. The native hash needs a
 * path, which the iCloud library does not expose, so it reads a temporary copy.
 */
async function hashFile(fileName) {
  await removeCopy();
  try {
    await CloudStorage.downloadFile(fileName, getCopyPath(), SCOPE);
    return await FileSystem.hash(getCopyPath(), 'SHA-256');
  } finally {
    await removeCopy();
  }
}

async function computeEtag(fileNames) {
  const hashes = [];
  for (const fileName of fileNames) {
    hashes.push(await hashFile(fileName));
  }
  return combineEtags(hashes);
}

async function removeFiles(names) {
  for (const name of names) {
    await CloudStorage.unlink(name, SCOPE);
  }
}

async function readFile() {
  const fileNames = await listDownloadedNames();
  // Hashing first means that a change during the read causes a conflict, not a lost write.
  const etag = await computeEtag(fileNames);
  const contents = await Promise.all(
    fileNames.map(name => CloudStorage.readFile(name, SCOPE)),
  );
  return createCloudFile(contents, etag);
}

async function writeFile(json, etag) {
  const fileNames = await listDownloadedNames();
  checkEtag(etag, await computeEtag(fileNames));
  await CloudStorage.writeFile(CLOUD_FILE_NAME, json, SCOPE);
  await removeFiles(fileNames.filter(name => name !== CLOUD_FILE_NAME));
}

/** The CloudStore on the app's iCloud container. It acts on the local copy, which iOS uploads. */
export function createIcloudStore({
  timeoutMs = 60000,
  retryDelayMs = 500,
} = {}) {
  // Operations share the temporary copy, so they must not overlap.
  const enqueueTask = createTaskQueue();

  function runOperation(operation) {
    return enqueueTask(() =>
      runWithRetries(() => runWithTimeout(operation, timeoutMs), {
        isRetryable: error => RETRYABLE_CODES.includes(error.code),
        retryDelayMs,
      }),
    ).catch(error => Promise.reject(toCloudError(error)));
  }

  return {
    getAvailability: () =>
      Platform.OS === 'ios' ? 'available' : 'unsupportedPlatform',
    // The account belongs to the system, so connecting only checks it.
    connect: () => runOperation(listNames).then(() => true),
    // A kill during hashFile() leaves the copy behind.
    disconnect: () => runOperation(removeCopy).catch(noop),
    read: () => runOperation(readFile),
    readEtag: () =>
      runOperation(async () => computeEtag(await listDownloadedNames())),
    write: (json, etag) => runOperation(() => writeFile(json, etag)),
    delete: () => runOperation(async () => removeFiles(await listNames())),
  };
}
