import { isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded } from '../device/deviceSlice';
import { recordsSaved } from '../records/recordsReducer';
import { flushStorage } from './storageThunks';

/** redux-persist writes other changes on a timer, which a backgrounded app may never run. */
export function startStorageListeners(startListening) {
  startListening({
    matcher: isAnyOf(recordsSaved, appBackgrounded),
    effect: (action, { dispatch }) => dispatch(flushStorage()),
  });
}
