import { createFakeCloudStore } from '../dev/fakeCloudStore';
import { createFakeNotifications } from '../dev/fakeNotifications';
import { createAppStore } from '../src/store/createAppStore';
import { waitForStorage } from '../src/store/persistence/storageThunks';
import { createMemoryStorage } from './memoryStorage';

/**
 * Resolves the app's store, without screens, once it has tried to read storage.
 * It uses nothing from Jest, so the benchmarks run it on Hermes.
 */
export async function launchStore(serviceOverrides = {}) {
  const store = createAppStore({
    storage: createMemoryStorage(),
    notifications: createFakeNotifications(),
    permissions: { checkNotifications: async () => 'denied' },
    files: { clearSharedFiles: async () => {} },
    cloudStores: {
      icloud: createFakeCloudStore(),
      gdrive: createFakeCloudStore(),
    },
    getCountryCode: () => 'US',
    ...serviceOverrides,
  });
  await store.dispatch(waitForStorage());
  return store;
}
