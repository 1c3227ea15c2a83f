import { createSlice } from '@reduxjs/toolkit';
import { entitlementReceived } from 'store/billing/slice';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    /** The owner of the records on this phone, `{ id, email }`. It outlives an expired session. */
    user: null,
    isSignedIn: false,
    tokenIssuedAt: null,
    /** The screen that the last sign-in was for, `{ name, params? }`. */
    nextRoute: null,
  },
  reducers: {
    signedIn: (_state, { payload: { user, tokenIssuedAt, nextRoute } }) => ({
      user,
      isSignedIn: true,
      tokenIssuedAt,
      nextRoute,
    }),
    tokenRefreshed(state, { payload: tokenIssuedAt }) {
      state.tokenIssuedAt = tokenIssuedAt;
    },
    tokenRefused(state) {
      state.isSignedIn = false;
    },
  },
  extraReducers(builder) {
    // A later change of access level comes from the store, not from that sign-in.
    builder.addCase(entitlementReceived, (state) => {
      state.nextRoute = null;
    });
  },
  selectors: {
    selectNextRoute: (state) => state.nextRoute,
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.isSignedIn,
    /** True after a 401: the phone holds an account's records, and no valid token. */
    selectIsSignInExpired: (state) => state.user !== null && !state.isSignedIn,
    selectTokenIssuedAt: (state) => state.tokenIssuedAt,
  },
});

export const { signedIn, tokenRefreshed, tokenRefused } = accountSlice.actions;
export const {
  selectNextRoute,
  selectUser,
  selectIsSignedIn,
  selectIsSignInExpired,
  selectTokenIssuedAt,
} = accountSlice.selectors;
