import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import {
  cloudSignedOut,
  datasetForgotten,
  syncTurnedOff,
  syncTurnedOn,
} from './syncSlice';

/** The sync in flight and the outcome of the last one. It is never stored. */
const syncActivitySlice = createSlice({
  name: 'syncActivity',
  // problem is one of SYNC_PROBLEMS, or null.
  initialState: { isSyncing: false, problem: null, failureCount: 0 },
  reducers: {
    syncStarted(activity) {
      activity.isSyncing = true;
    },
    syncFinished(activity, { payload: { problem } }) {
      activity.isSyncing = false;
      activity.problem = problem;
      activity.failureCount = problem ? activity.failureCount + 1 : 0;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(syncTurnedOn, syncTurnedOff, cloudSignedOut, datasetForgotten),
      activity => {
        activity.problem = null;
        activity.failureCount = 0;
      },
    ),
});

export const { syncStarted, syncFinished } = syncActivitySlice.actions;
export const syncActivityReducer = syncActivitySlice.reducer;
