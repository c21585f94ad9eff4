import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { recordsMerged, recordsSaved } from '../records/recordsReducer';

/** What sync remembers across launches. It is stored atomically with the records. */
const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // 'device', 'icloud' or 'gdrive'.
    storageMode: 'device',
    // The cloud mode that was chosen last. It outlives a return to device mode.
    provider: null,
    // The dataset that this device synced with, by provider.
    datasetIds: {},
    // The records contain everything in the file that has this etag.
    mergedEtag: null,
    // False only while the records equal the file that has mergedEtag.
    hasPendingChanges: false,
    lastSyncAt: null,
    hasSignedOutNotice: false,
  },
  reducers: {
    syncTurnedOn(sync, { payload: provider }) {
      if (provider !== sync.provider) {
        sync.lastSyncAt = null;
      }
      sync.storageMode = provider;
      sync.provider = provider;
      sync.mergedEtag = null;
      sync.hasPendingChanges = true;
      sync.hasSignedOutNotice = false;
    },
    syncTurnedOff(sync) {
      sync.storageMode = 'device';
    },
    cloudSignedOut(sync) {
      sync.storageMode = 'device';
      sync.hasSignedOutNotice = true;
    },
    signedOutNoticeDismissed(sync) {
      sync.hasSignedOutNotice = false;
    },
    cloudFileMerged(sync, { payload: { datasetId, etag } }) {
      sync.datasetIds[sync.provider] = datasetId;
      sync.mergedEtag = etag;
    },
    datasetForgotten(sync) {
      delete sync.datasetIds[sync.provider];
      sync.mergedEtag = null;
    },
    syncConfirmed(sync, { payload: { syncedAt, hasPendingChanges } }) {
      sync.lastSyncAt = syncedAt;
      sync.hasPendingChanges = hasPendingChanges;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(recordsSaved, recordsMerged), sync => {
      sync.hasPendingChanges = true;
    }),
});

export const {
  syncTurnedOn,
  syncTurnedOff,
  cloudSignedOut,
  signedOutNoticeDismissed,
  cloudFileMerged,
  datasetForgotten,
  syncConfirmed,
} = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
