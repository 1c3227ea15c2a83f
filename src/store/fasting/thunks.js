import { isFastRunning } from 'domain/fasting';
import { deleteRecord, saveRecord } from 'store/records/thunks';
import { DOUBLE_TAP_INTERVAL_MS, getLocalDate } from 'utils/dates';
import { selectRecentFasts, selectRunningFast } from './selectors';

// Start fast and End fast share one button, so a double tap would otherwise dispatch both.

function selectIsDoubleTap(state, now) {
  const fast = selectRecentFasts(state).at(-1);
  return Boolean(fast) && Math.abs(now - (fast.endedAt ?? fast.startedAt)) < DOUBLE_TAP_INTERVAL_MS;
}

/** Saves `details` as a FastLog with a new ID. Passing a deleted FastLog restores it. */
export const createFast =
  (details) =>
  (dispatch, _getState, { device }) =>
    dispatch(
      saveRecord('fastLogs', {
        endedAt: null,
        ...details,
        id: device.createUuid(),
        date: getLocalDate(details.startedAt),
      }),
    );

export const deleteFast = (fast) => deleteRecord('fastLogs', fast);

/** Applies `changes` to `fast`. A `startedAt` on another date moves it to a new record. */
export const updateFast = (fast, changes) => async (dispatch) => {
  const updatedFast = { ...fast, ...changes };
  if (changes.startedAt === undefined || getLocalDate(changes.startedAt) === fast.date) {
    await dispatch(saveRecord('fastLogs', updatedFast));
  } else {
    await dispatch(createFast(updatedFast));
    await dispatch(deleteFast(fast));
  }
};

/** Saves times that the user corrected. A corrected time no longer follows its MealLog. */
export const correctFastTimes = (fast, { startedAt, endedAt }) =>
  updateFast(fast, {
    ...(startedAt !== fast.startedAt && { startedAt, startMealLogId: undefined }),
    ...(endedAt !== fast.endedAt && { endedAt, endMealLogId: undefined }),
  });

/** Keeps only the newest running fast. Two phones can each start one while offline. */
export const deleteDuplicateFasts =
  () =>
  (dispatch, getState, { clock }) => {
    const runningFasts = selectRecentFasts(getState()).filter((fast) =>
      isFastRunning(fast, clock.now()),
    );
    runningFasts.slice(0, -1).forEach((fast) => dispatch(deleteFast(fast)));
  };

export const startFast =
  () =>
  (dispatch, getState, { clock }) => {
    const now = clock.now();
    if (selectRunningFast(getState(), now) || selectIsDoubleTap(getState(), now)) return;
    dispatch(createFast({ startedAt: now }));
  };

/** Ends the running fast now. An overdue fast stays open. */
export const endFast =
  () =>
  (dispatch, getState, { clock }) => {
    const now = clock.now();
    const fast = selectRunningFast(getState(), now);
    if (!fast || selectIsDoubleTap(getState(), now)) return;
    dispatch(updateFast(fast, { endedAt: Math.max(now, fast.startedAt) }));
  };
