import { isAnyOf } from '@reduxjs/toolkit';
import { localDataCleared } from 'store/app/slice';
import { PERSISTED_SLICES } from 'store/slices';
import { getPartitionKey, getSliceKey } from './keys';
import { partitionsLoaded, slicesLoaded } from './slice';

const isFromStorage = isAnyOf(slicesLoaded, partitionsLoaded, localDataCleared);

function listChangedEntries(previous = {}, next) {
  if (previous === next) return [];
  return Object.entries(next).filter(([name, value]) => value !== previous[name]);
}

/** Enqueues a write for each partition and persisted slice that an action changes. */
export const createPersistenceMiddleware = (writeQueue) => (store) => (next) => (action) => {
  const previousState = store.getState();
  const result = next(action);
  if (isFromStorage(action)) return result;
  const state = store.getState();

  // Partitions go first, so that the sync cursor is never stored ahead of its records.
  for (const [collection, partitions] of listChangedEntries(previousState.records, state.records)) {
    for (const [name, partition] of listChangedEntries(
      previousState.records[collection],
      partitions,
    )) {
      writeQueue.enqueueWrite(getPartitionKey(collection, name), partition);
    }
  }
  for (const { name } of PERSISTED_SLICES) {
    if (state[name] !== previousState[name])
      writeQueue.enqueueWrite(getSliceKey(name), state[name]);
  }
  return result;
};
