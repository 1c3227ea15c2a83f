import { isEntitlementActive } from 'domain/subscription';
import { selectIsSignedIn, selectIsSignInExpired } from './account/slice';
import { selectNow } from './app/slice';
import { selectEntitlement } from './billing/slice';
import { selectHasProgramme, selectProfile } from './programme/selectors';
import { selectHasRecords } from './records/selectors';
import { selectSyncState } from './sync/slice';

export function selectIsEntitled(state) {
  return isEntitlementActive(selectEntitlement(state), selectNow(state));
}

function selectHasSubscribed(state) {
  return selectProfile(state).startDate !== null;
}

/**
 * Decides which screens exist. The profile and a plan are present in the last three levels.
 * @returns {'onboarding' | 'restoring' | 'freeSession' | 'locked' | 'unlocked'}
 */
export function selectAccessLevel(state) {
  const isSignedIn = selectIsSignedIn(state);
  const hasProgramme = selectHasProgramme(state);
  const { isRestoring, isPullComplete } = selectSyncState(state);

  if (isSignedIn && (isRestoring || (!hasProgramme && !isPullComplete))) return 'restoring';
  if (!hasProgramme) return 'onboarding';
  if (isSignedIn && selectIsEntitled(state)) return 'unlocked';

  return selectHasSubscribed(state) || selectHasRecords(state, 'sessionLogs')
    ? 'locked'
    : 'freeSession';
}

export function selectIsUnlocked(state) {
  return selectAccessLevel(state) === 'unlocked';
}

/** @returns {'signedOut' | 'subscriptionEnded' | 'neverSubscribed'} */
export function selectLockReason(state) {
  if (selectIsSignInExpired(state) || selectIsEntitled(state)) return 'signedOut';
  return selectHasSubscribed(state) ? 'subscriptionEnded' : 'neverSubscribed';
}
