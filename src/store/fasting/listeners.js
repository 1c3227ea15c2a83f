import { isAnyOf } from '@reduxjs/toolkit';
import { isFastRunning, MIN_MEAL_KCAL } from 'domain/fasting';
import { mealLogDeleted, mealLogged, mealLogRestored } from 'store/food/mealLogs';
import { selectRecordsOnDate } from 'store/records/selectors';
import { isFinalSyncPage } from 'store/sync/slice';
import { getLocalDate, MS_PER_MINUTE } from 'utils/dates';
import { selectIsFastingEnabled, selectRecentFasts } from './selectors';
import { createFast, deleteDuplicateFasts, deleteFast, updateFast } from './thunks';

const LATE_ENTRY_INTERVAL_MS = 15 * MS_PER_MINUTE;

// `createdAt` is the instant of a meal. It precedes the event for a photo draft or a restored log.

function isBackdated({ date, time }, now) {
  return time === null || date !== getLocalDate(now);
}

const endFastAtMeal = (fast, mealLog) =>
  updateFast(fast, { endedAt: mealLog.createdAt, endMealLogId: mealLog.id });

/** A meal ends a running fast, or shortens one that a later meal ended. */
function isInterruptedBy(fast, { createdAt: timestamp, kcalTotal, slot }) {
  // A planned meal ticked just after the snack was forgotten, not eaten later.
  const isLateEntry =
    slot !== undefined &&
    Boolean(fast.startMealLogId) &&
    timestamp - fast.startedAt <= LATE_ENTRY_INTERVAL_MS;
  if (timestamp <= fast.startedAt || kcalTotal < MIN_MEAL_KCAL || isLateEntry) return false;
  return fast.endMealLogId ? timestamp < fast.endedAt : isFastRunning(fast, timestamp);
}

const applyMeal = (mealLog) => (dispatch, getState) => {
  const { id, slot, createdAt } = mealLog;
  const fast = selectRecentFasts(getState()).findLast((other) => isInterruptedBy(other, mealLog));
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
    (log) => log.time !== null && isInterruptedBy({ ...fast, ...reopening }, log),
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
    predicate: isFinalSyncPage,
    effect: (_action, { dispatch }) => dispatch(deleteDuplicateFasts()),
  });
}
