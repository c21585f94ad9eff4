import { CLOUD_ERROR_CODES, CloudError } from '../src/domain/cloud/cloudErrors';

const SLOW_DELAY_MS = 3000;
const EMPTY_ACCOUNT = { files: [], revision: 0 };

function createMemoryBacking() {
  let storedState = null;
  return {
    get: () => storedState,
    set(state) {
      storedState = state;
    },
  };
}

/**
 * One cloud account, which several fake stores can share.
 * @param backing `{ get(), set(state) }`, both synchronous; state is plain JSON.
 */
export function createFakeCloudAccount(backing = createMemoryBacking()) {
  const getState = () => backing.get() ?? EMPTY_ACCOUNT;
  return {
    /** Returns the content of the file, then that of each duplicate. */
    getFiles: () => getState().files,
    setFiles(files) {
      backing.set({ files, revision: getState().revision + 1 });
    },
    getEtag() {
      const { files, revision } = getState();
      return files.length > 0 ? `revision-${revision}` : null;
    },
  };
}

/**
 * One device's CloudStore. setFault() takes null or:
 *
 * | Fault | Effect |
 * | --- | --- |
 * | `slow` | Each call takes delayMs |
 * | `unreachable` | Each call rejects with `unreachable` |
 * | `refusing` | Each call rejects with `signedOut` |
 * | `full` | write() rejects with `full` |
 * | `cancelling` | connect() resolves false |
 */
export function createFakeCloudStore({
  account = createFakeCloudAccount(),
  availability = 'available',
  delayMs = SLOW_DELAY_MS,
} = {}) {
  let fault = null;

  async function simulateRequest() {
    if (fault === 'slow') {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (fault === 'unreachable') {
      throw new CloudError(CLOUD_ERROR_CODES.unreachable, 'Network failure');
    }
    if (fault === 'refusing') {
      throw new CloudError(CLOUD_ERROR_CODES.signedOut, 'Account signed out');
    }
  }

  return {
    account,
    setFault(nextFault) {
      fault = nextFault;
    },
    getAvailability: () => availability,
    async connect() {
      await simulateRequest();
      return fault !== 'cancelling';
    },
    async disconnect() {},
    async read() {
      await simulateRequest();
      const etag = account.getEtag();
      const [json, ...duplicates] = account.getFiles();
      return etag === null ? null : { json, duplicates, etag };
    },
    async readEtag() {
      await simulateRequest();
      return account.getEtag();
    },
    async write(json, etag) {
      await simulateRequest();
      if (etag !== account.getEtag()) {
        throw new CloudError(CLOUD_ERROR_CODES.conflict, `Stale etag ${etag}`);
      }
      if (fault === 'full') {
        throw new CloudError(CLOUD_ERROR_CODES.full, 'Storage quota exceeded');
      }
      account.setFiles([json]);
    },
    async delete() {
      await simulateRequest();
      account.setFiles([]);
    },
  };
}
