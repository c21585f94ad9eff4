import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: { storageMode: 'device', lastSyncAt: null },
  reducers: {},
});

export const syncReducer = syncSlice.reducer;
