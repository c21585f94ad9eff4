import { eraseStorage } from '../persistence/storageThunks';
import { selectProvider } from '../sync/syncSelectors';
import { stopSync } from '../sync/syncThunks';

/**
 * Returns this device to a fresh install and leaves the cloud file as it is.
 * Notifications follow the emptied state through their listener. Storage is
 * erased last, so after a rejection the records are intact and sync is off.
 */
export function eraseDevice() {
  return async (dispatch, getState, { cloudStores, files }) => {
    const provider = selectProvider(getState());
    await dispatch(stopSync());
    // A fallback to device mode leaves the provider's session and cache behind.
    if (provider) {
      await cloudStores[provider].disconnect();
    }
    await files.clearSharedFiles();
    await dispatch(eraseStorage());
  };
}
