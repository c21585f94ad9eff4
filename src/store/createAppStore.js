import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { refreshDateAndLocale } from './device/deviceThunks';
import { startNotificationListeners } from './notifications/notificationListeners';
import { createPersistence } from './persistence/createPersistence';
import { startStorageListeners } from './persistence/storageListeners';
import { loadStorage } from './persistence/storageThunks';
import { rootReducer } from './rootReducer';
import { startSyncListeners } from './sync/syncListeners';

/** Creates the store and starts reading storage. Thunks and listeners receive services as `extra`. */
export function createAppStore(services) {
  const persistence = createPersistence({
    storage: services.storage,
    rootReducer,
    dispatch: action => store.dispatch(action),
  });
  const extra = { ...services, persistence };
  const { middleware, startListening } = createListenerMiddleware({ extra });
  const store = configureStore({
    reducer: persistence.reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk every entry on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  startStorageListeners(startListening);
  startSyncListeners(startListening);
  startNotificationListeners(startListening);
  store.dispatch(refreshDateAndLocale());
  store.dispatch(loadStorage());
  return store;
}
