import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { createPartitionedStorage } from './partitionedStorage';
import { NewerFormatError, STORED_SLICE_NAMES } from './storageFormat';
import {
  storageErased,
  storageLoaded,
  storageLoadFailed,
  storageLoadStarted,
  storageWriteStatusChanged,
} from './storageSlice';
import { createWriteQueue } from './writeQueue';

/**
 * Connects redux-persist to partitioned storage, for one store. redux-persist
 * treats a failed read as empty storage and overwrites it, so it is started
 * only after a read has succeeded.
 */
export function createPersistence({ storage, rootReducer, dispatch }) {
  const initialState = rootReducer(undefined, { type: 'storage/init' });
  const partitionedStorage = createPartitionedStorage(storage, initialState);
  const writeQueue = createWriteQueue(partitionedStorage, hasWriteFailed =>
    dispatch(storageWriteStatusChanged({ hasWriteFailed })),
  );
  let loadedState = null;
  let loadResult = Promise.resolve(false);
  let persistor = null;

  const reducer = persistReducer(
    {
      key: 'root',
      whitelist: STORED_SLICE_NAMES,
      storage: {
        getItem: async () => loadedState,
        // redux-persist reuses and mutates the object that it passes.
        setItem: (key, state) => writeQueue.write({ ...state }),
      },
      serialize: false,
      deserialize: false,
      timeout: 0,
      // Stored settings merge over the defaults.
      stateReconciler: autoMergeLevel2,
    },
    rootReducer,
  );

  async function readAndRehydrate() {
    dispatch(storageLoadStarted());
    try {
      loadedState = await partitionedStorage.readState();
    } catch (error) {
      const isNewer = error instanceof NewerFormatError;
      dispatch(storageLoadFailed(isNewer ? 'newerVersion' : 'unreadable'));
      return false;
    }
    await new Promise(resolve => {
      persistor = persistStore({ dispatch }, null, resolve);
    });
    // Holding it would keep replaced and erased records in memory.
    loadedState = null;
    dispatch(storageLoaded());
    return true;
  }

  function load() {
    loadResult = loadResult.then(isLoaded => isLoaded || readAndRehydrate());
    return loadResult;
  }

  async function flush() {
    // Awaiting also lets the actions of the current tick join the same write.
    if (!(await loadResult)) {
      return false;
    }
    await persistor.flush();
    return writeQueue.flush();
  }

  async function erase() {
    await loadResult;
    await writeQueue.clear(() => dispatch(storageErased()));
    await load();
  }

  return { reducer, load, waitForLoad: () => loadResult, flush, erase };
}
