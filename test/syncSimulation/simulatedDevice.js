import { flushStorage } from '../../src/store/persistence/storageThunks';
import {
  selectDatasetId,
  selectSyncStatus,
} from '../../src/store/sync/syncSelectors';
import { launchStore } from '../launchStore';
import { createMemoryStorage } from '../memoryStorage';
import { createUnreliableCloudStore } from './unreliableCloudStore';

const MAX_STORAGE_LATENCY_MS = 300;

/** A phone with its own storage, clock and connection, which runs the app's real store. */
export function createSimulatedDevice(world, clockSkewMs) {
  const storage = createMemoryStorage();
  let launchCount = 0;
  let forgetCount = 0;

  const device = {
    store: null,
    account: world.accounts[0],
    clockSkewMs,
    isOffline: false,
    isSignedOut: false,
    // True while a dialog's action is in progress, during which the user can do nothing else.
    isBusy: false,
    hasAgreedToReplace: false,
    // The dataset that the device has durably synced with, until the user agrees to another.
    syncedDatasetId: null,

    forgetDataset() {
      device.syncedDatasetId = null;
      forgetCount += 1;
    },

    /** Sets the time that the app reads to this device's clock. */
    activateClock() {
      world.setClockSkew(device.clockSkewMs);
    },

    /** Kills the running app, if there is one, and launches it from storage. */
    async launch() {
      launchCount += 1;
      const launchNumber = launchCount;
      const waitWhileAlive = maxMs =>
        new Promise(resolve =>
          setTimeout(
            () => launchNumber === launchCount && resolve(),
            world.random.getInteger(maxMs),
          ),
        );
      const delayWrite =
        write =>
        async (...parameters) => {
          await waitWhileAlive(MAX_STORAGE_LATENCY_MS);
          return write(...parameters);
        };

      device.isBusy = false;
      device.activateClock();
      device.store = await launchStore({
        storage: {
          ...storage,
          setMany: delayWrite(storage.setMany),
          removeMany: delayWrite(storage.removeMany),
          clear: delayWrite(storage.clear),
        },
        cloudStores: {
          icloud: createUnreliableCloudStore(device, world, waitWhileAlive),
        },
      });
    },

    /** Records the dataset once a completed sync has reached storage. */
    async observeSync() {
      const { store } = device;
      const previousForgetCount = forgetCount;
      if (device.isBusy || selectSyncStatus(store.getState()) !== 'synced') {
        return;
      }
      const datasetId = selectDatasetId(store.getState());
      await store.dispatch(flushStorage());
      if (forgetCount === previousForgetCount) {
        device.syncedDatasetId = datasetId;
      }
    },
  };
  return device;
}
