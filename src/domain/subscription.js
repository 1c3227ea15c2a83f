import { addDays, getLocalDate, MS_PER_DAY } from 'utils/dates';

// A renewal that the phone has not yet seen must not lock out a paying user.
const OFFLINE_GRACE_PERIOD_MS = 3 * MS_PER_DAY;
const TRIAL_REMINDER_LEAD_DAYS = 2;

/** Returns whether the cached `entitlement`, which may be null, unlocks the app at `now`. */
export function isEntitlementActive(entitlement, now) {
  if (!entitlement?.active) return false;
  return entitlement.expiresAt === null || now < entitlement.expiresAt + OFFLINE_GRACE_PERIOD_MS;
}

/** Returns the date of the reminder for a trial that ends at the timestamp `trialEndsAt`. */
export function getTrialReminderDate(trialEndsAt) {
  return addDays(getLocalDate(trialEndsAt), -TRIAL_REMINDER_LEAD_DAYS);
}

/** @returns {'none' | 'trial' | 'active' | 'unconfirmed' | 'cancelled' | 'expired'} */
export function getSubscriptionStatus(entitlement, now) {
  if (entitlement === null) return 'none';
  const { active, willRenew, inTrial, expiresAt } = entitlement;
  if (active && willRenew && expiresAt !== null && now >= expiresAt) return 'unconfirmed';
  if (!isEntitlementActive(entitlement, now)) return 'expired';
  if (!willRenew) return 'cancelled';
  return inTrial ? 'trial' : 'active';
}

/** Returns whether a trial that will convert to a paid plan has reached its reminder date. */
export function isTrialEnding(entitlement, now) {
  return (
    getSubscriptionStatus(entitlement, now) === 'trial' &&
    getLocalDate(now) >= getTrialReminderDate(entitlement.expiresAt)
  );
}
