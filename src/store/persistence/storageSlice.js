import { createAction, createSlice } from '@reduxjs/toolkit';

/** Storage is empty. The root reducer resets the state to that of a fresh install. */
export const storageErased = createAction('storage/storageErased');

const storageSlice = createSlice({
  name: 'storage',
  // status is 'loading', 'ready', 'unreadable' or 'newerVersion'.
  initialState: { status: 'loading', hasWriteFailed: false },
  reducers: {
    storageLoadStarted(storage) {
      storage.status = 'loading';
    },
    storageLoaded(storage) {
      storage.status = 'ready';
    },
    storageLoadFailed(storage, action) {
      storage.status = action.payload;
    },
    storageWriteStatusChanged(storage, action) {
      storage.hasWriteFailed = action.payload.hasWriteFailed;
    },
  },
});

export const {
  storageLoadStarted,
  storageLoaded,
  storageLoadFailed,
  storageWriteStatusChanged,
} = storageSlice.actions;
export const storageReducer = storageSlice.reducer;

export const selectStorageStatus = state => state.storage.status;
export const selectHasWriteFailed = state => state.storage.hasWriteFailed;
