import { createSlice } from '@reduxjs/toolkit';

const storageSlice = createSlice({
  name: 'storage',
  // status is 'loading', 'ready', 'unreadable' or 'newerVersion'.
  initialState: { status: 'loading', hasWriteFailed: false },
  reducers: {
    storageLoaded(storage) {
      storage.status = 'ready';
    },
  },
});

export const { storageLoaded } = storageSlice.actions;
export const storageReducer = storageSlice.reducer;

export const selectStorageStatus = state => state.storage.status;
export const selectHasWriteFailed = state => state.storage.hasWriteFailed;
