import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, appLoaded } from 'store/app/slice';
import { refreshEntitlement } from 'store/billing/thunks';
import { selectUser, tokenRefused } from './slice';
import { refreshToken } from './thunks';

export function startAccountListeners(startListening) {
  startListening({
    matcher: isAnyOf(appLoaded, appForegrounded),
    async effect(_action, { dispatch, getState }) {
      // Without an account the phone caches no entitlement; signing in reads it.
      if (selectUser(getState()) === null) return;
      await Promise.all([dispatch(refreshToken()), dispatch(refreshEntitlement())]);
    },
  });

  startListening({
    actionCreator: tokenRefused,
    effect: (_action, { extra }) => extra.tokenStore.clearToken(),
  });
}
