import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { calculateDayTarget, findRecentExcesses } from 'domain/rebalance';
import { getPartitionName } from 'store/persistence/keys';
import { selectCurrentPlan, selectPlans, selectProfile } from 'store/programme/selectors';
import { addDays, getMonth } from 'utils/dates';

const NO_ENTRIES = {};

function selectMealLogPartitions(state) {
  return state.records.mealLogs ?? NO_ENTRIES;
}

const sumKcalByDate = weakMapMemoize((partition) => {
  const kcalByDate = {};
  for (const { data: log } of Object.values(partition)) {
    if (log?.approved) kcalByDate[log.date] = (kcalByDate[log.date] ?? 0) + log.kcalTotal;
  }
  return kcalByDate;
});

function getEatenKcal(partitions, date) {
  return sumKcalByDate(partitions[getPartitionName(date)] ?? NO_ENTRIES)[date] ?? 0;
}

/** Returns the same mutable object whenever its arguments are identical. */
const getCacheEntry = weakMapMemoize(() => ({}));

/**
 * Returns the parameters of the rebalance for `date`. Its checkpoint is the first day of a month,
 * and is computed again only when `plans` or the logs of an earlier month change.
 */
function createRebalanceInput(partitions, plans, date) {
  const month = getMonth(addDays(date, -1));
  const checkpointDate = `${month}-01`;

  function getExcesses() {
    const earlierPartitions = Object.keys(partitions)
      .filter((name) => name < month)
      .map((name) => partitions[name]);
    const entry = getCacheEntry(plans, month, ...earlierPartitions);
    entry.excesses ??= findRecentExcesses(createRebalanceInput(partitions, plans, checkpointDate));
    return entry.excesses;
  }

  return {
    date,
    plans,
    getEatenKcal: (pastDate) => getEatenKcal(partitions, pastDate),
    checkpoint: { date: checkpointDate, getExcesses },
  };
}

/** Returns the kcal of the approved MealLogs of `date`. */
export function selectEatenKcal(state, date) {
  return getEatenKcal(selectMealLogPartitions(state), date);
}

/** Returns the DayTarget of `date`, or null if the plan of that date has no `baseKcal`. */
export const selectDayTarget = createSelector(
  [selectMealLogPartitions, selectPlans, (_state, date) => date],
  (partitions, plans, date) => calculateDayTarget(createRebalanceInput(partitions, plans, date)),
);

/** Returns whether the current plan has a target and the safety question is answered. */
export function selectIsFoodSetUp(state) {
  return (
    selectCurrentPlan(state).baseKcal !== null && selectProfile(state).healthConditions !== null
  );
}
