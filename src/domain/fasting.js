import { addDays, getLocalDate, MS_PER_DAY, MS_PER_MINUTE } from 'utils/dates';
import { getWindowTimestamps } from './eatingWindow';

/** A smaller log, such as tea or black coffee, does not interrupt a fast. */
export const MIN_MEAL_KCAL = 50;
export const MAX_FAST_DAYS = 3;

/**
 * Returns the period of `plan` that contains `now`: its eating window, or the gap between two.
 * `edgeAt` is the period's end, and `fraction` (0–1) is the elapsed part.
 */
export function getWindowCountdown(plan, now) {
  const getWindow = (dayOffset) => getWindowTimestamps(plan, addDays(getLocalDate(now), dayOffset));
  const createCountdown = (isWindowOpen, startAt, edgeAt) => ({
    isWindowOpen,
    edgeAt,
    remainingMinutes: Math.ceil((edgeAt - now) / MS_PER_MINUTE),
    fraction: (now - startAt) / (edgeAt - startAt),
  });

  const { opensAt, closesAt } = getWindow(0);
  if (now < opensAt) return createCountdown(false, getWindow(-1).closesAt, opensAt);
  if (now < closesAt) return createCountdown(true, opensAt, closesAt);
  return createCountdown(false, closesAt, getWindow(1).opensAt);
}

/** Returns the first instant after `timestamp` at which the window of `plan` opens. */
export function getNextWindowOpening(plan, timestamp) {
  const date = getLocalDate(timestamp);
  const { opensAt } = getWindowTimestamps(plan, date);
  return opensAt > timestamp ? opensAt : getWindowTimestamps(plan, addDays(date, 1)).opensAt;
}

// Times are shown and edited in whole minutes, so they are compared without their seconds.
function countMinutesBetween(startTimestamp, endTimestamp) {
  return Math.floor(endTimestamp / MS_PER_MINUTE) - Math.floor(startTimestamp / MS_PER_MINUTE);
}

/** Returns the duration of a fast in minutes. `now` is required only while it is open. */
export function getFastMinutes({ startedAt, endedAt }, now) {
  return Math.max(0, countMinutesBetween(startedAt, endedAt ?? now));
}

/** An overdue fast is open and older than 24 hours. Only the user can give it an end. */
export function isFastOverdue({ startedAt, endedAt }, now) {
  return endedAt === null && now - startedAt > MS_PER_DAY;
}

export function isFastRunning(fast, now) {
  return fast.endedAt === null && !isFastOverdue(fast, now);
}

/** Returns the fasts that have ended, without those that lasted under a minute. */
export function listFinishedFasts(fasts) {
  return fasts.filter((fast) => fast.endedAt !== null && getFastMinutes(fast) > 0);
}

function hasOverlap(fast, otherFast, now) {
  const startedAt = Math.max(fast.startedAt, otherFast.startedAt);
  const endedAt = Math.min(fast.endedAt ?? now, otherFast.endedAt ?? now);
  return countMinutesBetween(startedAt, endedAt) > 0;
}

/**
 * Returns why the times of `fast` are impossible, or null. `fasts` may include its stored version.
 * @returns {'futureStart' | 'futureEnd' | 'endBeforeStart' | 'tooLong' | 'overlap' | null}
 */
export function validateFast(fast, { fasts, now }) {
  const { id, startedAt, endedAt } = fast;
  if (countMinutesBetween(now, startedAt) > 0) return 'futureStart';
  if (endedAt !== null && countMinutesBetween(now, endedAt) > 0) return 'futureEnd';
  if (endedAt !== null && getFastMinutes(fast) === 0) return 'endBeforeStart';
  if ((endedAt ?? now) - startedAt > MAX_FAST_DAYS * MS_PER_DAY) return 'tooLong';

  const otherFasts = fasts.filter((other) => other.id !== id && !isFastOverdue(other, now));
  return otherFasts.some((other) => hasOverlap(fast, other, now)) ? 'overlap' : null;
}
