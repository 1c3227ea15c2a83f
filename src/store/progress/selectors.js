import { createSelector } from '@reduxjs/toolkit';
import { resolveDailySamples } from 'domain/healthSamples';
import { createChartRange } from 'domain/progress/ranges';
import { createStepsSeries, createTrendSeries } from 'domain/progress/series';
import { calculateTrend, TREND_RADIUS_DAYS } from 'domain/progress/trend';
import { selectCurrentDate } from 'store/app/slice';
import { selectProfile } from 'store/programme/selectors';
import { selectAllRecords, selectRecordsInRange } from 'store/records/selectors';
import { addDays } from 'utils/dates';

// Results are memoised on the identity of `range`, so callers take it from another selector.

const selectArgument = (_state, argument) => argument;

/** The profile's `startDate` is null from the first unlock until its listener has run. */
export function selectProgrammeStartDate(state) {
  return selectProfile(state).startDate ?? selectCurrentDate(state);
}

/** Takes a `rangeId`. */
export const selectChartRange = createSelector(
  [selectArgument, selectProgrammeStartDate, selectCurrentDate],
  (rangeId, programmeStartDate, currentDate) =>
    createChartRange({ rangeId, programmeStartDate, currentDate }),
);

function selectTrendInput(state, collection, { startDate, endDate }) {
  return selectRecordsInRange(state, collection, addDays(startDate, -TREND_RADIUS_DAYS), endDate);
}

export const selectWeightTrend = createSelector(
  [(state, range) => selectTrendInput(state, 'healthSamples', range), selectArgument],
  (samples, range) => calculateTrend(resolveDailySamples(samples, 'weight'), range.startDate),
);

export const selectWeightSeries = createSelector(
  [selectWeightTrend, selectArgument],
  createTrendSeries,
);

export const selectStiffnessSeries = createSelector(
  [(state, range) => selectTrendInput(state, 'checkIns', range), selectArgument],
  (checkIns, range) => {
    const samples = checkIns.map(({ date, stiffness }) => ({ date, value: stiffness }));
    return createTrendSeries(calculateTrend(samples, range.startDate), range);
  },
);

export const selectStepsSeries = createSelector(
  [
    (state, { startDate, endDate }) =>
      selectRecordsInRange(state, 'healthSamples', startDate, endDate),
    selectArgument,
  ],
  (samples, range) => createStepsSeries(resolveDailySamples(samples, 'steps'), range),
);

export function selectSessionLogsInRange(state, { startDate, endDate }) {
  return selectRecordsInRange(state, 'sessionLogs', startDate, endDate);
}

/** Takes a sample `type`. Returns one sample per date, oldest first; its cost grows with history. */
export const selectAllDailySamples = createSelector(
  [(state) => selectAllRecords(state, 'healthSamples'), selectArgument],
  resolveDailySamples,
);
