import { createAction } from '@reduxjs/toolkit';
import { formatItemNames, sumItemKcal } from 'domain/mealItems';
import { deleteRecord, saveRecord } from 'store/records/thunks';
import { getLocalDate, getLocalTime } from 'utils/dates';

// The payload of each event is the MealLog.
export const mealLogged = createAction('food/mealLogged');
export const mealLogDeleted = createAction('food/mealLogDeleted');
export const mealLogRestored = createAction('food/mealLogRestored');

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
      kcalTotal: sumItemKcal(details.items),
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

/** Undoes `deleteMealLog`. A deleted ID cannot be used again, so the log gets a new one. */
export const restoreMealLog =
  (deletedLog) =>
  (dispatch, _getState, { device }) => {
    const mealLog = { ...deletedLog, id: device.createUuid() };
    dispatch(saveRecord('mealLogs', mealLog));
    dispatch(mealLogRestored(mealLog));
  };

/** Replaces the `items` of `mealLog`, and moves it if `date` differs. Emits no event. */
export const updateMealLog =
  (mealLog, { date, items }) =>
  async (dispatch, _getState, { device }) => {
    const isRenamed =
      mealLog.source !== 'plan' && formatItemNames(items) !== formatItemNames(mealLog.items);
    const name = isRenamed ? formatItemNames(items) : mealLog.name;
    const editedLog = { ...mealLog, name, items, kcalTotal: sumItemKcal(items) };

    if (date === mealLog.date) {
      await dispatch(saveRecord('mealLogs', editedLog));
    } else {
      const movedLog = { ...editedLog, id: device.createUuid(), date, time: null };
      await dispatch(saveRecord('mealLogs', movedLog));
      await dispatch(deleteRecord('mealLogs', mealLog));
    }
  };
