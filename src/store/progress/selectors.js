import { createSelector } from '@reduxjs/toolkit';
import { resolveDailySamples } from 'domain/healthSamples';
import { calculateTrend, TREND_RADIUS_DAYS } from 'domain/progress/trend';
import { selectCurrentDate } from 'store/app/slice';
import { selectProfile } from 'store/programme/selectors';
import { selectRecordsInRange } from 'store/records/selectors';
import { addDays } from 'utils/dates';

// Selectors are memoised on the identity of `range`, so it must come from another selector.

const selectRangeArgument = (_state, range) => range;

/** The profile's `startDate` is null from the first unlock until its listener has run. */
export function selectProgrammeStartDate(state) {
  return selectProfile(state).startDate ?? selectCurrentDate(state);
}

function selectTrendInput(state, collection, { startDate, endDate }) {
  return selectRecordsInRange(state, collection, addDays(startDate, -TREND_RADIUS_DAYS), endDate);
}

export const selectWeightTrend = createSelector(
  [(state, range) => selectTrendInput(state, 'healthSamples', range), selectRangeArgument],
  (samples, range) => calculateTrend(resolveDailySamples(samples, 'weight'), range.startDate),
);
