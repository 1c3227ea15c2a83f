import { createSelector } from '@reduxjs/toolkit';
import { TREND_RADIUS_DAYS } from 'domain/progress/trend';
import { getPartitionName, parsePartitionKey } from 'store/persistence/keys';
import { loadPartitions } from 'store/persistence/loading';
import { selectUnloadedKeys } from 'store/persistence/slice';
import { addDays } from 'utils/dates';

/** Returns a predicate for the keys of the partitions that the charts of `range` read. */
function createKeyPredicate(range) {
  const oldestName = getPartitionName(addDays(range.startDate, -TREND_RADIUS_DAYS));
  return (key) => parsePartitionKey(key).partitionName >= oldestName;
}

export const selectIsRangeLoaded = createSelector(
  [(state) => selectUnloadedKeys(state), (_state, range) => range],
  (unloadedKeys, range) => !unloadedKeys.some(createKeyPredicate(range)),
);

/** Loads `range` without the rest of history. `selectStorageProblem` reports a failed read. */
export const loadRange = (range) => (dispatch) =>
  Promise.allSettled([dispatch(loadPartitions(createKeyPredicate(range)))]);
