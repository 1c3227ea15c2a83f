import { createAction, createSlice } from '@reduxjs/toolkit';
import { getLocalDate } from 'utils/dates';

/** Resets every slice except `app`. */
export const localDataCleared = createAction('app/localDataCleared');

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    /** @type {'loading' | 'ready' | 'failed'} */
    loadStatus: 'loading',
    /** Updated every minute and on foreground. Thunks read `clock.now()` instead. */
    now: 0,
    currentDate: null,
    isOnline: true,
    isForeground: true,
  },
  reducers: {
    appLoadStarted(state) {
      state.loadStatus = 'loading';
    },
    appLoaded(state) {
      state.loadStatus = 'ready';
    },
    appLoadFailed(state) {
      state.loadStatus = 'failed';
    },
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    clockTicked: {
      prepare: (now) => ({ payload: { now, currentDate: getLocalDate(now) } }),
      reducer: (state, { payload }) => ({ ...state, ...payload }),
    },
  },
  selectors: {
    selectLoadStatus: (state) => state.loadStatus,
    selectIsAppReady: (state) => state.loadStatus === 'ready',
    selectNow: (state) => state.now,
    selectCurrentDate: (state) => state.currentDate,
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const {
  appLoadStarted,
  appLoaded,
  appLoadFailed,
  appForegrounded,
  appBackgrounded,
  connectivityChanged,
  clockTicked,
} = appSlice.actions;
export const {
  selectLoadStatus,
  selectIsAppReady,
  selectNow,
  selectCurrentDate,
  selectIsOnline,
  selectIsForeground,
} = appSlice.selectors;
