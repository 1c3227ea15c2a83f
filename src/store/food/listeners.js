import { selectRecordsOnDate } from 'store/records/selectors';
import { deleteRecord } from 'store/records/thunks';
import { isFinalSyncPage } from 'store/sync/slice';

function isSamePortion(log, otherLog) {
  return ['slot', 'mealId', 'kcalTotal'].every((field) => log[field] === otherLog[field]);
}

/** Keeps the oldest log of a meal that was marked eaten on two phones. */
const deleteDuplicatePlanLogs = (date) => (dispatch, getState) => {
  const logs = selectRecordsOnDate(getState(), 'mealLogs', date).filter(
    ({ source }) => source === 'plan',
  );
  for (const log of logs) {
    if (logs.find((otherLog) => isSamePortion(log, otherLog)) !== log)
      dispatch(deleteRecord('mealLogs', log));
  }
};

export function startFoodListeners(startListening) {
  startListening({
    // A later page could still hold the tombstone of one of the two logs.
    predicate: isFinalSyncPage,
    effect({ payload: { changes } }, { dispatch }) {
      const dates = changes
        .filter(({ collection }) => collection === 'mealLogs')
        .map(({ date }) => date);
      for (const date of new Set(dates)) dispatch(deleteDuplicatePlanLogs(date));
    },
  });
}
