import { createAction, createSlice } from '@reduxjs/toolkit';

export const appForegrounded = createAction('device/appForegrounded');
export const appBackgrounded = createAction('device/appBackgrounded');

/** What the app knows about the phone. It is read again at each launch and never stored. */
const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    today: null,
    locale: null,
    // 'undetermined', 'granted', 'denied', or 'unsupported' without an on-device recognizer.
    microphoneStatus: 'undetermined',
  },
  reducers: {
    deviceChanged(device, action) {
      Object.assign(device, action.payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;

export const selectToday = state => state.device.today;
export const selectMicrophoneStatus = state => state.device.microphoneStatus;
export const selectIsMicrophoneDisabled = state =>
  ['denied', 'unsupported'].includes(selectMicrophoneStatus(state));
