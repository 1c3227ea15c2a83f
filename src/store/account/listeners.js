import { isAnyOf } from '@reduxjs/toolkit';
import {
  appForegrounded,
  appLoaded,
  selectIsAppReady,
  selectIsOnline,
  selectNow,
} from 'store/app/slice';
import { selectEntitlement } from 'store/billing/slice';
import { refreshEntitlement } from 'store/billing/thunks';
import { hasChanged } from 'store/predicates';
import { selectUser, tokenRefused } from './slice';
import { refreshToken } from './thunks';

function selectIsRenewalDue(state) {
  return selectNow(state) >= selectEntitlement(state)?.expiresAt;
}

const isRefreshEvent = isAnyOf(appLoaded, appForegrounded);
const hasRefreshInputChanged = hasChanged(selectIsOnline, selectIsRenewalDue);

export function startAccountListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsAppReady(state) &&
      (isRefreshEvent(action) || hasRefreshInputChanged(action, state, previousState)),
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
