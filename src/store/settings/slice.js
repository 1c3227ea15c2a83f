import { createSlice } from '@reduxjs/toolkit';

/** Preferences of this phone. They are persisted and do not sync. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    /** @type {'system' | 'light' | 'dark'} */
    theme: 'system',
    /** Null follows the device's region; read both units with `useUnits`. */
    weightUnit: null,
    heightUnit: null,
    isSpeechMuted: false,
  },
  reducers: {
    settingsChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  selectors: { selectSettings: (state) => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
