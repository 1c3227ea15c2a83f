import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    /** The owner of the records on this phone, `{ id, email }`. It outlives an expired session. */
    user: null,
    isSignedIn: false,
    tokenIssuedAt: null,
  },
  reducers: {
    signedIn: (_state, { payload: { user, tokenIssuedAt } }) => ({
      user,
      isSignedIn: true,
      tokenIssuedAt,
    }),
    tokenRefreshed(state, { payload: tokenIssuedAt }) {
      state.tokenIssuedAt = tokenIssuedAt;
    },
    tokenRefused(state) {
      state.isSignedIn = false;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.isSignedIn,
    /** True after a 401: the phone holds an account's records, and no valid token. */
    selectIsSignInExpired: (state) => state.user !== null && !state.isSignedIn,
    selectTokenIssuedAt: (state) => state.tokenIssuedAt,
  },
});

export const { signedIn, tokenRefreshed, tokenRefused } = accountSlice.actions;
export const { selectUser, selectIsSignedIn, selectIsSignInExpired, selectTokenIssuedAt } =
  accountSlice.selectors;
