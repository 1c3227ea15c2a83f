import { createSelector } from '@reduxjs/toolkit';
import { getWindowCountdown, isFastOverdue, isFastRunning } from 'domain/fasting';
import { hasHealthCondition } from 'domain/profile';
import { selectNow } from 'store/app/slice';
import { selectCurrentPlan, selectProfile } from 'store/programme/selectors';
import { selectLatestRecord, selectRecordsInRange } from 'store/records/selectors';
import { addDays, DAYS_PER_WEEK } from 'utils/dates';

const NO_FASTS = [];

function selectUnsortedRecentFasts(state) {
  const date = selectLatestRecord(state, 'fastLogs')?.date;
  if (!date) return NO_FASTS;
  return selectRecordsInRange(state, 'fastLogs', addDays(date, -DAYS_PER_WEEK), date);
}

/** Returns the newest FastLog and those of the week before it, ordered by `startedAt`. */
export const selectRecentFasts = createSelector([selectUnsortedRecentFasts], (fasts) =>
  [...fasts].sort((first, second) => first.startedAt - second.startedAt),
);

export function selectRunningFast(state, now = selectNow(state)) {
  return selectRecentFasts(state).findLast((fast) => isFastRunning(fast, now));
}

export function selectOverdueFast(state) {
  return selectRecentFasts(state).find((fast) => isFastOverdue(fast, selectNow(state)));
}

export const selectWindowCountdown = createSelector(
  [selectCurrentPlan, selectNow],
  getWindowCountdown,
);

/** With a health condition, no screen suggests a fast and no meal starts one. */
export function selectIsFastingEnabled(state) {
  return !hasHealthCondition(selectProfile(state));
}
