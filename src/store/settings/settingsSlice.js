import { createSlice } from '@reduxjs/toolkit';
import { getDefaultWeekStart } from '../../domain/settings/locales';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    roundingMin: 6,
    defaultBillable: true,
    themeMode: 'system',
    // Null follows the device for locale, and the locale for weekStartsOn.
    locale: null,
    weekStartsOn: null,
    dailyGoalMin: null,
    remindersEnabled: true,
    courtState: null,
    closures: [],
    hasSeenWelcome: false,
  },
  reducers: {
    settingsChanged: (settings, action) => ({ ...settings, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectSettings = state => state.settings;

export const selectLocale = state =>
  state.settings.locale ?? state.device.locale;

export const selectWeekStartsOn = state =>
  state.settings.weekStartsOn ?? getDefaultWeekStart(selectLocale(state));
