import { createSelector } from '@reduxjs/toolkit';
import { findPlanForDate } from 'domain/plans';
import { mergeProfileRecords } from 'domain/profile';
import { getProgrammePosition } from 'domain/programme';
import { selectCurrentDate } from 'store/app/slice';
import { selectAllRecords } from 'store/records/selectors';

/** @type {(state: object) => import('domain/types').Profile} */
export const selectProfile = createSelector(
  [(state) => selectAllRecords(state, 'profile')],
  mergeProfileRecords,
);

/** Returns the plans, sorted by `effectiveDate`. */
export function selectPlans(state) {
  return selectAllRecords(state, 'plans');
}

/** Returns the plan that revisions start from. After travelling west it can be dated tomorrow. */
export function selectLatestPlan(state) {
  return selectPlans(state).at(-1);
}

export function selectHasProgramme(state) {
  return selectProfile(state) !== undefined && selectPlans(state).length > 0;
}

/** @returns {import('domain/types').Plan} */
export function selectPlanForDate(state, date) {
  return findPlanForDate(selectPlans(state), date);
}

export function selectCurrentPlan(state) {
  return selectPlanForDate(state, selectCurrentDate(state));
}

/** Returns the current 1-based programme week, which keeps counting after week 24. */
export function selectProgrammeWeek(state) {
  return getProgrammePosition(selectProfile(state).startDate, selectCurrentDate(state)).week;
}
