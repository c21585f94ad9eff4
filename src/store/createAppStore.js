import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { refreshDateAndLocale } from './device/deviceThunks';
import { storageLoaded } from './persistence/storageSlice';
import { rootReducer } from './rootReducer';

/** Creates the store and starts reading storage. services is the `extra` of thunks and listeners. */
export function createAppStore(services) {
  const listenerMiddleware = createListenerMiddleware({ extra: services });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every entry on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  store.dispatch(refreshDateAndLocale());
  store.dispatch(storageLoaded());
  return store;
}
