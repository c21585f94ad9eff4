import {
  CLOUD_ERROR_CODES,
  CloudError,
} from '../../src/domain/cloud/cloudErrors';
import { readHeader } from './simulatedAccount';

const MAX_LATENCY_MS = 1500;

/** Reports a write that the user's answers do not allow, judged by the files that it replaces. */
function checkOverwrite(device, reportViolation) {
  const headers = device.account.getFiles().map(readHeader);
  if (headers.some(header => header.version === 2)) {
    reportViolation('newer file overwritten');
  } else if (headers.some(header => header.version === undefined)) {
    if (!device.hasAgreedToReplace) {
      reportViolation('corrupt file overwritten without asking');
    }
  } else if (
    device.syncedDatasetId !== null &&
    !headers.some(header => header.datasetId === device.syncedDatasetId)
  ) {
    reportViolation('upload to another dataset without asking');
  }
}

/**
 * One launch's CloudStore. Requests take time, so that user actions and other
 * devices interleave with them, and each may suffer a fault.
 * @param waitWhileAlive Waits a random time below its argument, and forever after a kill.
 */
export function createUnreliableCloudStore(device, world, waitWhileAlive) {
  const { random, reportViolation } = world;
  const hasFault = () => random.isTrue(world.faultRate);

  function throwIfUnreachable() {
    if (device.isOffline || hasFault()) {
      throw new CloudError(CLOUD_ERROR_CODES.unreachable, 'Network failure');
    }
  }

  // A failure after the operation is a lost response.
  const createRequest =
    operation =>
    async (...parameters) => {
      await waitWhileAlive(MAX_LATENCY_MS);
      throwIfUnreachable();
      if (device.isSignedOut) {
        throw new CloudError(CLOUD_ERROR_CODES.signedOut, 'Signed out');
      }
      const result = await operation(...parameters);
      await waitWhileAlive(MAX_LATENCY_MS);
      throwIfUnreachable();
      return result;
    };

  async function readPossiblyStale() {
    const { account } = device;
    const file = hasFault()
      ? random.pickItem(account.getHistory())
      : await account.cloudStore.read();
    if (file?.duplicates.length > 0) {
      // Combining duplicates can rightly move the device to the other's dataset.
      device.forgetDataset();
    }
    return file;
  }

  /** Another device wrote between this device's etag check and its upload. */
  function writeInRace(json, etag) {
    const { account } = device;
    const files = account.getFiles();
    const headers = files.map(readHeader);
    if (files.length === 0 || headers.some(header => header.version !== 1)) {
      return false;
    }
    if (etag === null) {
      account.setFiles(
        random.isTrue(0.5) ? [...files, json] : [json, ...files],
      );
      return true;
    }
    const isSameDataset = headers[0].datasetId === readHeader(json).datasetId;
    if (isSameDataset) {
      account.setFiles([json]);
    }
    return isSameDataset;
  }

  async function writePossiblyDropped(json, etag) {
    const { account } = device;
    if (hasFault()) {
      return;
    }
    if (etag === account.getEtag()) {
      checkOverwrite(device, reportViolation);
    } else if (world.faultRate > 0 && writeInRace(json, etag)) {
      return;
    }
    await account.cloudStore.write(json, etag);
  }

  return {
    getAvailability: () => 'available',
    async connect() {
      device.isSignedOut = false;
      return true;
    },
    async disconnect() {},
    read: createRequest(readPossiblyStale),
    readEtag: createRequest(
      async () => (await readPossiblyStale())?.etag ?? null,
    ),
    write: createRequest(writePossiblyDropped),
    delete: createRequest(() => device.account.deleteFiles()),
  };
}
