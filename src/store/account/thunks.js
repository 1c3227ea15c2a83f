import { clearLocalData } from 'store/app/thunks';
import { refreshEntitlement } from 'store/billing/thunks';
import { loadAllPartitions } from 'store/persistence/loading';
import { selectPhotoDrafts } from 'store/photos/slice';
import { selectPendingEntries } from 'store/records/selectors';
import { selectScheduledNotifications, signOutCompleted } from 'store/reminders/slice';
import { syncRecords } from 'store/sync/thunks';
import { MS_PER_DAY } from 'utils/dates';
import {
  selectIsSignedIn,
  selectTokenIssuedAt,
  selectUser,
  signedIn,
  tokenRefreshed,
} from './slice';

const TOKEN_REFRESH_AGE_MS = MS_PER_DAY;

/** Returns whether the records on this phone belong to an account other than `user`. */
export function selectHasOtherOwner(state, user) {
  const owner = selectUser(state);
  return owner !== null && owner.id !== user.id;
}

/** Syncs if signed in, then returns how many changes and photo drafts exist only on this phone. */
export const countUnsyncedChanges = () => async (dispatch, getState) => {
  await dispatch(loadAllPartitions());
  await dispatch(syncRecords());
  return selectPendingEntries(getState()).length + selectPhotoDrafts(getState()).length;
};

/** Signs in with an API `Session`. Another account's records are cleared before its token is set. */
export const completeSignIn =
  ({ token, user }, { isNewAccount = false, nextRoute = null } = {}) =>
  async (dispatch, getState, { tokenStore, clock }) => {
    if (selectHasOtherOwner(getState(), user)) await dispatch(clearLocalData());
    const isNewOwner = selectUser(getState()) === null;

    await tokenStore.setToken(token);
    await dispatch(refreshEntitlement());
    dispatch(signedIn({ user, tokenIssuedAt: clock.now(), isNewAccount, isNewOwner, nextRoute }));
  };

/** Renews a token that is older than a day, so that an active user stays signed in. */
export const refreshToken =
  () =>
  async (dispatch, getState, { api, tokenStore, clock }) => {
    const tokenIssuedAt = selectTokenIssuedAt(getState());
    if (!selectIsSignedIn(getState()) || clock.now() - tokenIssuedAt < TOKEN_REFRESH_AGE_MS) return;

    // After a failure the current token stays valid, and the next foreground tries again.
    const session = await api.refreshSession().catch(() => null);
    const isSameSession =
      selectIsSignedIn(getState()) && selectTokenIssuedAt(getState()) === tokenIssuedAt;
    if (!session || !isSameSession) return;
    await tokenStore.setToken(session.token);
    dispatch(tokenRefreshed(clock.now()));
  };

/** Revokes the token and clears the phone. Check `countUnsyncedChanges` first. */
export const signOut =
  () =>
  async (dispatch, getState, { api }) => {
    // Signing out works offline: a token that cannot be revoked is still erased, and expires.
    await Promise.allSettled([api.logout()]);
    const scheduledNotifications = selectScheduledNotifications(getState());
    await dispatch(clearLocalData());
    dispatch(signOutCompleted(scheduledNotifications));
  };

/** Erases the account on the server, then clears the phone. A rejection changes nothing. */
export const deleteAccount =
  () =>
  async (dispatch, _getState, { api }) => {
    await api.deleteAccount();
    await dispatch(clearLocalData());
  };
