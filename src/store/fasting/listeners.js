import { isAnyOf } from '@reduxjs/toolkit';
import { isFastRunning } from 'domain/fasting';
import { mealLogDeleted, mealLogged, mealLogRestored } from 'store/food/mealLogs';
import { selectRecordsOnDate } from 'store/records/selectors';
import { syncPageReceived } from 'store/sync/slice';
import { getLocalDate } from 'utils/dates';
import { selectIsFastingEnabled, selectRecentFasts } from './selectors';
import { createFast, deleteDuplicateFasts, deleteFast, updateFast } from './thunks';

// `createdAt` is the instant of a meal. It precedes the event for a photo draft or a restored log.

function isBackdated({ date, time }, now) {
  return time === null || date !== getLocalDate(now);
}

const endFastAtMeal = (fast, mealLog) =>
  updateFast(fast, { endedAt: mealLog.createdAt, endMealLogId: mealLog.id });

/** A meal ends a running fast, or shortens one that a later meal ended. */
function isInterruptedAt(fast, timestamp) {
  if (timestamp <= fast.startedAt) return false;
  return fast.endMealLogId ? timestamp < fast.endedAt : isFastRunning(fast, timestamp);
}

const applyMeal = (mealLog) => (dispatch, getState) => {
  const { id, slot, createdAt } = mealLog;
  const fast = selectRecentFasts(getState()).findLast((other) => isInterruptedAt(other, createdAt));
  if (fast) dispatch(endFastAtMeal(fast, mealLog));

  if (slot !== 'snack' || !selectIsFastingEnabled(getState())) return;
  const hasLaterFast = selectRecentFasts(getState()).some(
    ({ startedAt, endedAt }) => startedAt >= createdAt || (endedAt !== null && endedAt > createdAt),
  );
  if (!hasLaterFast) dispatch(createFast({ startedAt: createdAt, startMealLogId: id }));
};

const revertMeal = (mealLog) => (dispatch, getState) => {
  const startedFast = selectRecentFasts(getState()).find(
    (fast) => fast.startMealLogId === mealLog.id && fast.endedAt === null,
  );
  if (startedFast) dispatch(deleteFast(startedFast));

  const fast = selectRecentFasts(getState()).at(-1);
  if (fast?.endMealLogId !== mealLog.id) return;
  const reopening = { endedAt: null, endMealLogId: undefined };
  const nextMealLog = selectRecordsOnDate(getState(), 'mealLogs', mealLog.date).find(
    ({ time, createdAt }) => time !== null && isInterruptedAt({ ...fast, ...reopening }, createdAt),
  );
  dispatch(nextMealLog ? endFastAtMeal(fast, nextMealLog) : updateFast(fast, reopening));
};

function createMealEffect(createThunk) {
  return ({ payload: mealLog }, { dispatch, extra }) => {
    if (!isBackdated(mealLog, extra.clock.now())) dispatch(createThunk(mealLog));
  };
}

export function startFastingListeners(startListening) {
  startListening({
    matcher: isAnyOf(mealLogged, mealLogRestored),
    effect: createMealEffect(applyMeal),
  });
  startListening({ actionCreator: mealLogDeleted, effect: createMealEffect(revertMeal) });
  startListening({
    predicate: (action) => syncPageReceived.match(action) && !action.payload.hasMore,
    effect: (_action, { dispatch }) => dispatch(deleteDuplicateFasts()),
  });
}
