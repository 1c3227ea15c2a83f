import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createDayTarget, listDayBalances } from 'domain/rebalance';
import { selectCurrentPlan, selectPlans, selectProfile } from 'store/programme/selectors';
import { selectPartitions } from 'store/records/selectors';
import { getMonth, getPreviousMonth, listMonthDates } from 'utils/dates';

const NO_ENTRIES = {};

const sumKcalByDate = weakMapMemoize((partition) => {
  const kcalByDate = {};
  for (const { data: log } of Object.values(partition)) {
    if (log?.approved) kcalByDate[log.date] = (kcalByDate[log.date] ?? 0) + log.kcalTotal;
  }
  return kcalByDate;
});

const calculateMonthBalances = weakMapMemoize((plans, month, partition, previousBalances) =>
  listDayBalances({
    dates: listMonthDates(month),
    plans,
    eatenKcalByDate: sumKcalByDate(partition),
    previousBalances,
  }),
);

/** A change to a month's logs recalculates that month and later ones only. */
const getMonthBalances = weakMapMemoize((partitions, plans, month) => {
  const previousMonth = getPreviousMonth(month);
  // A month without logs has no excess to carry over.
  const previousBalances =
    partitions[previousMonth] && getMonthBalances(partitions, plans, previousMonth);
  return calculateMonthBalances(plans, month, partitions[month] ?? NO_ENTRIES, previousBalances);
});

/** @returns {import('domain/rebalance').DayBalance} */
export function selectDayBalance(state, date) {
  const balances = getMonthBalances(
    selectPartitions(state, 'mealLogs'),
    selectPlans(state),
    getMonth(date),
  );
  return balances.find((balance) => balance.date === date);
}

/** Returns the DayTarget of `date`, or null if the plan of that date has no `baseKcal`. */
export const selectDayTarget = createSelector([selectDayBalance], createDayTarget);

/** Returns the kcal of the approved MealLogs of `date`. */
export function selectEatenKcal(state, date) {
  return (
    sumKcalByDate(selectPartitions(state, 'mealLogs')[getMonth(date)] ?? NO_ENTRIES)[date] ?? 0
  );
}

/** Returns whether the current plan has a target and the safety question is answered. */
export function selectIsFoodSetUp(state) {
  return (
    selectCurrentPlan(state).baseKcal !== null && selectProfile(state).healthConditions !== null
  );
}
