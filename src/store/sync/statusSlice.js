import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from 'store/account/slice';
import { syncPageReceived } from './slice';

const initialState = { isSyncing: false, errorCode: null, receivedCount: 0, rejectedCount: 0 };

/** The progress and outcome of the latest sync, for display. */
export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    // The error stays until a page arrives, so that automatic retries do not make the status flicker.
    syncStarted: ({ errorCode }) => ({ ...initialState, isSyncing: true, errorCode }),
    syncSucceeded(state) {
      state.isSyncing = false;
    },
    syncFailed(state, { payload: errorCode }) {
      state.isSyncing = false;
      state.errorCode = errorCode;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedIn, () => initialState);
    builder.addCase(syncPageReceived, (state, { payload }) => {
      state.errorCode = null;
      state.receivedCount += payload.changes.length;
      state.rejectedCount += payload.rejectedChanges.length;
    });
  },
  selectors: { selectSyncStatus: (state) => state },
});

export const { syncStarted, syncSucceeded, syncFailed } = syncStatusSlice.actions;
export const { selectSyncStatus } = syncStatusSlice.selectors;
