/**
 * Mocks of react-native-cloud-storage and react-native-file-access on one
 * in-memory disk, with the errors that their Swift sources throw.
 */
import { createHash } from 'node:crypto';

const { NativeCloudStorageErrorCode: ERROR_CODES } = jest.requireActual(
  '../../node_modules/react-native-cloud-storage/src/types/native',
);

export const icloudDisk = {
  isSignedIn: true,
  containerFiles: new Map(),
  cacheFiles: new Map(),
  reset() {
    this.isSignedIn = true;
    this.containerFiles.clear();
    this.cacheFiles.clear();
  },
};

export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

function getContent(name, errorCode) {
  if (!icloudDisk.containerFiles.has(name)) {
    throw createNativeError(errorCode);
  }
  return icloudDisk.containerFiles.get(name);
}

export const cloudStorageMock = {
  CloudStorageErrorCode: ERROR_CODES,
  CloudStorageScope: { AppData: 'app_data' },
  CloudStorage: {
    isCloudAvailable: async () => icloudDisk.isSignedIn,
    readdir: async () => ['Documents', ...icloudDisk.containerFiles.keys()],
    readFile: async name => getContent(name, ERROR_CODES.FILE_NOT_FOUND),
    async triggerSync(name) {
      if (!icloudDisk.containerFiles.has(`.${name}.icloud`)) {
        getContent(name, ERROR_CODES.FILE_NOT_DOWNLOADABLE);
      }
    },
    async writeFile(name, content) {
      icloudDisk.containerFiles.set(name, content);
    },
    async downloadFile(name, localPath) {
      const content = getContent(name, ERROR_CODES.FILE_NOT_FOUND);
      if (icloudDisk.cacheFiles.has(localPath)) {
        throw createNativeError(ERROR_CODES.FILE_ALREADY_EXISTS);
      }
      icloudDisk.cacheFiles.set(localPath, content);
    },
    async unlink(name) {
      getContent(name, ERROR_CODES.DELETE_ERROR);
      icloudDisk.containerFiles.delete(name);
    },
  },
};

export const fileAccessMock = {
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    exists: async path => icloudDisk.cacheFiles.has(path),
    async unlink(path) {
      icloudDisk.cacheFiles.delete(path);
    },
    hash: async path =>
      createHash('sha256')
        .update(icloudDisk.cacheFiles.get(path))
        .digest('hex'),
  },
};
