import { createAction } from '@reduxjs/toolkit';
import { deleteRecord, saveRecord } from 'store/records/thunks';
import { getLocalDate, getLocalTime } from 'utils/dates';
import { sumBy } from 'utils/numbers';

// The payload of both events is the MealLog.
export const mealLogged = createAction('food/mealLogged');
export const mealLogDeleted = createAction('food/mealLogDeleted');

/**
 * Creates an approved MealLog from `details` (`source`, `name`, `items` and the fields of that
 * source) and returns it. `date` defaults to today, and `id` to a new UUID.
 */
export const logMeal =
  (details) =>
  (dispatch, _getState, { clock, device }) => {
    const now = clock.now();
    const date = details.date ?? getLocalDate(now);
    const mealLog = {
      id: device.createUuid(),
      time: date === getLocalDate(now) ? getLocalTime(now) : null,
      createdAt: now,
      ...details,
      date,
      kcalTotal: sumBy(details.items, (item) => item.kcal),
      approved: true,
    };
    dispatch(saveRecord('mealLogs', mealLog));
    dispatch(mealLogged(mealLog));
    return mealLog;
  };

export const deleteMealLog = (mealLog) => (dispatch) => {
  dispatch(deleteRecord('mealLogs', mealLog));
  dispatch(mealLogDeleted(mealLog));
};
