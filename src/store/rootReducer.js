import { combineReducers } from '@reduxjs/toolkit';
import { calculationsReducer } from './calculations/calculationsSlice';
import { deviceReducer } from './device/deviceSlice';
import { draftsReducer } from './drafts/draftsSlice';
import { entryFieldReducer } from './drafts/entryFieldSlice';
import { storageErased, storageReducer } from './persistence/storageSlice';
import { recordsReducer } from './records/recordsReducer';
import { reviewReducer } from './review/reviewSlice';
import { settingsReducer } from './settings/settingsSlice';
import { syncActivityReducer } from './sync/syncActivitySlice';
import { syncReducer } from './sync/syncSlice';

const combinedReducer = combineReducers({
  records: recordsReducer,
  drafts: draftsReducer,
  entryField: entryFieldReducer,
  calculations: calculationsReducer,
  settings: settingsReducer,
  sync: syncReducer,
  syncActivity: syncActivityReducer,
  review: reviewReducer,
  device: deviceReducer,
  storage: storageReducer,
});

export function rootReducer(state, action) {
  // These two slices describe the phone, not the user's data.
  const keptState = storageErased.match(action)
    ? { device: state.device, storage: state.storage }
    : state;
  return combinedReducer(keptState, action);
}
