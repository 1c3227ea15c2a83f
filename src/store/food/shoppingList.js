import { createSelector } from '@reduxjs/toolkit';
import { createShoppingList } from 'domain/meals/shoppingList';
import { selectCurrentDate } from 'store/app/slice';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from 'utils/dates';
import { selectMealSlots } from './mealSelectors';
import {
  selectShoppingChecks,
  shoppingChecksChanged,
  shoppingListSlice,
} from './shoppingListSlice';

// The list covers the next seven days until an item is checked. Its end date is then fixed, so a
// check never stands for meals that were not on the list at the time.

const selectActiveChecks = createSelector(
  [selectShoppingChecks, selectCurrentDate],
  (checks, currentDate) => {
    const isActive =
      Object.keys(checks.checkedItems).length > 0 &&
      countDaysBetween(checks.startDate, currentDate) < DAYS_PER_WEEK;
    return isActive ? checks : { startDate: currentDate, checkedItems: {} };
  },
);

const selectUpcomingDays = createSelector(
  Array.from(
    { length: DAYS_PER_WEEK },
    (_, dayOffset) => (state) =>
      selectMealSlots(state, addDays(selectCurrentDate(state), dayOffset)),
  ),
  (...days) => days,
);

/** A check lapses when a swap or a new target raises the amount to buy. */
function isItemCovered(item, check) {
  return check !== undefined && (item.amount === check.amount || item.grams <= check.grams);
}

/** Returns `{ endDate, sections }` for the uneaten meals from today. Each item has `isChecked`. */
export const selectShoppingList = createSelector(
  [selectUpcomingDays, selectActiveChecks, selectCurrentDate],
  (days, { startDate, checkedItems }, currentDate) => {
    const listedDays = days.slice(0, DAYS_PER_WEEK - countDaysBetween(startDate, currentDate));
    const meals = listedDays
      .flat()
      .filter(({ meal, log }) => meal && !log)
      .map(({ meal }) => meal);
    const sections = createShoppingList(meals).map(({ aisle, items }) => ({
      aisle,
      items: items.map((item) => ({
        ...item,
        isChecked: isItemCovered(item, checkedItems[item.id]),
      })),
    }));
    return { endDate: addDays(currentDate, listedDays.length - 1), sections };
  },
);

/** Takes an item of `selectShoppingList`. */
export const toggleShoppingItem =
  ({ id, amount, grams, isChecked }) =>
  (dispatch, getState) => {
    const checks = selectActiveChecks(getState());
    const checkedItems = { ...checks.checkedItems, [id]: { amount, grams } };
    if (isChecked) delete checkedItems[id];
    dispatch(shoppingChecksChanged({ ...checks, checkedItems }));
  };

export const resetShoppingList = () => shoppingChecksChanged(shoppingListSlice.getInitialState());
