import { combineReducers } from '@reduxjs/toolkit';
import { calculationsReducer } from './calculations/calculationsSlice';
import { deviceReducer } from './device/deviceSlice';
import { draftsReducer } from './drafts/draftsSlice';
import { storageReducer } from './persistence/storageSlice';
import { recordsReducer } from './records/recordsReducer';
import { reviewReducer } from './review/reviewSlice';
import { settingsReducer } from './settings/settingsSlice';
import { syncReducer } from './sync/syncSlice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  drafts: draftsReducer,
  calculations: calculationsReducer,
  settings: settingsReducer,
  sync: syncReducer,
  review: reviewReducer,
  device: deviceReducer,
  storage: storageReducer,
});
