import { createAction, createSlice } from '@reduxjs/toolkit';
import { signedIn } from 'store/account/slice';
import { corruptDataFound } from 'store/persistence/slice';

export const syncRequested = createAction('sync/syncRequested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    deviceId: null,
    cursor: 0,
    lastSyncedAt: null,
    /** False from sign-in until the last page has been pulled. Nothing is pushed before then. */
    isPullComplete: false,
    /** True while an existing account is pulled to this phone for the first time. */
    isRestoring: false,
  },
  reducers: {
    deviceIdCreated(state, { payload: deviceId }) {
      state.deviceId = deviceId;
    },
    syncPageReceived(state, { payload: { cursor, hasMore, receivedAt } }) {
      state.cursor = cursor;
      if (hasMore) return;
      state.lastSyncedAt = receivedAt;
      state.isPullComplete = true;
      state.isRestoring = false;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedIn, (state, { payload: { isNewAccount, isNewOwner } }) => {
      state.isPullComplete = isNewAccount;
      if (isNewOwner) {
        state.cursor = 0;
        state.isRestoring = !isNewAccount;
      }
    });
    builder.addCase(corruptDataFound, (state) => {
      state.cursor = 0;
      state.isPullComplete = false;
    });
  },
  selectors: {
    selectDeviceId: (state) => state.deviceId,
    selectSyncState: (state) => state,
  },
});

export const { deviceIdCreated, syncPageReceived } = syncSlice.actions;
export const { selectDeviceId, selectSyncState } = syncSlice.selectors;

/** Matches the page after which the phone holds everything that the server does. */
export function isFinalSyncPage(action) {
  return syncPageReceived.match(action) && !action.payload.hasMore;
}
