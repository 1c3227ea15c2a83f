import { createSelector } from '@reduxjs/toolkit';
import { proposePlan } from 'domain/reviews/proposal';
import { findNextReview } from 'domain/reviews/schedule';
import { summarizePeriod } from 'domain/reviews/summary';
import { selectCurrentDate } from 'store/app/slice';
import { selectLatestWeightKg } from 'store/health/selectors';
import { selectLatestPlan, selectProfile } from 'store/programme/selectors';
import {
  selectProgrammeStartDate,
  selectSessionLogsInRange,
  selectWeightTrend,
} from 'store/progress/selectors';

const selectDateArgument = (state, date) => date ?? selectCurrentDate(state);

/**
 * Takes an optional `date`, which defaults to the current date. It reads the latest plan, because
 * after travelling west the current plan would offer a confirmed review again.
 */
export const selectNextReview = createSelector(
  [selectProgrammeStartDate, selectLatestPlan, selectDateArgument],
  (startDate, plan, date) => findNextReview({ startDate, plan, date }),
);

/** Takes `{ prefersMaintenance, date? }`. The latest weight requires `selectIsHistoryLoaded`. */
export const selectProposedPlan = createSelector(
  [
    selectProfile,
    selectLatestPlan,
    (state) => selectLatestWeightKg(state),
    (state, { date }) => selectDateArgument(state, date),
    (_state, { prefersMaintenance }) => prefersMaintenance,
  ],
  (profile, plan, latestWeightKg, date, prefersMaintenance) =>
    proposePlan({ profile, plan, latestWeightKg, date, prefersMaintenance }),
);

const selectReviewPeriod = createSelector(
  [selectNextReview, selectProgrammeStartDate, selectLatestPlan, selectCurrentDate],
  (review, startDate, plan, endDate) => ({
    startDate: review?.isFinal ? startDate : plan.phaseStartDate,
    endDate,
  }),
);

/** Returns the totals of the current phase, or of the whole programme for the final review. */
export const selectReviewSummary = createSelector(
  [
    (state) => selectSessionLogsInRange(state, selectReviewPeriod(state)),
    (state) => selectWeightTrend(state, selectReviewPeriod(state)),
  ],
  summarizePeriod,
);
