import { createSelector } from '@reduxjs/toolkit';
import { listMealSlots, MEAL_SLOT_NAMES } from 'domain/eatingWindow';
import { listRecentItems, sumNutrients } from 'domain/mealItems';
import { createEatenMeal, findSlotLog } from 'domain/meals/eatenMeals';
import { listPlannedMeals, listSwapOptions } from 'domain/meals/plannedMeals';
import { selectCurrentDate } from 'store/app/slice';
import { getPartitionKey, getPartitionName } from 'store/persistence/keys';
import { selectUnloadedKeys } from 'store/persistence/slice';
import { selectPlanForDate, selectProfile } from 'store/programme/selectors';
import { selectRecordsInRange, selectRecordsOnDate } from 'store/records/selectors';
import { addDays } from 'utils/dates';
import { selectDayTarget, selectIsFoodSetUp } from './selectors';

// Every selector takes `(state, date)` unless its comment says otherwise.

const RECENT_DAY_COUNT = 30;
const MAX_RECENT_ITEM_COUNT = 20;

export function selectIsDayLoaded(state, date) {
  return ['mealLogs', 'plannedMeals']
    .map((collection) => getPartitionKey(collection, getPartitionName(date)))
    .every((key) => !selectUnloadedKeys(state).includes(key));
}

const selectApprovedLogs = createSelector(
  [(state, date) => selectRecordsOnDate(state, 'mealLogs', date)],
  (logs) => logs.filter((log) => log.approved),
);

/** Returns the MealDay of `date`, or null if that date has no portions. */
const selectMealDay = createSelector(
  [
    (_state, date) => date,
    (state, date) => selectIsFoodSetUp(state) && selectDayTarget(state, date)?.kcalTarget,
    (state) => selectProfile(state).avoidedFoods,
    (state, date) =>
      selectRecordsInRange(state, 'plannedMeals', addDays(date, -1), addDays(date, 1)),
  ],
  (date, kcalTarget, avoidedFoods, swaps) => {
    if (!kcalTarget) return null;
    const getSwappedMealId = (swapDate, slot) =>
      swaps.find((swap) => swap.date === swapDate && swap.slot === slot)?.mealId;
    return { date, kcalTarget, avoidedFoods, getSwappedMealId };
  },
);

const selectPlannedMeals = createSelector([selectMealDay], (day) =>
  day ? listPlannedMeals(day) : [],
);

/**
 * Returns the slots of `listMealSlots`, each with its `log` if eaten and its `meal`: as eaten, as
 * planned, or undefined on a date without portions.
 */
export const selectMealSlots = createSelector(
  [selectPlanForDate, selectPlannedMeals, selectApprovedLogs],
  (plan, plannedMeals, logs) =>
    listMealSlots(plan).map((mealSlot) => {
      const log = findSlotLog(logs, mealSlot.slot);
      const meal = log
        ? createEatenMeal(log)
        : plannedMeals.find(({ slot }) => slot === mealSlot.slot);
      return { ...mealSlot, meal, log };
    }),
);

/** Returns one element of `selectMealSlots`. */
export function selectMealSlot(state, date, slot) {
  return selectMealSlots(state, date).find((mealSlot) => mealSlot.slot === slot);
}

/** Takes `(state, date, slot)`. An eaten meal has no options. */
export const selectSwapOptions = createSelector(
  [selectMealDay, selectMealSlot],
  (day, { slot, log }) => (day && !log ? listSwapOptions(day, slot) : []),
);

/** Returns the logs that no slot shows, including a duplicate of a slot's from another phone. */
export const selectExtraLogs = createSelector([selectApprovedLogs], (logs) => {
  const slotLogs = Object.keys(MEAL_SLOT_NAMES).map((slot) => findSlotLog(logs, slot));
  return logs.filter((log) => !slotLogs.includes(log));
});

export const selectEatenNutrients = createSelector([selectApprovedLogs], (logs) =>
  sumNutrients(logs.flatMap((log) => log.items)),
);

function selectRecentLogs(state) {
  const date = selectCurrentDate(state);
  return selectRecordsInRange(state, 'mealLogs', addDays(date, -RECENT_DAY_COUNT), date);
}

/** Takes only `state`. */
export const selectRecentItems = createSelector([selectRecentLogs], (logs) =>
  listRecentItems(logs).slice(0, MAX_RECENT_ITEM_COUNT),
);
