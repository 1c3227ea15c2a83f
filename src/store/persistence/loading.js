import { isPlainObject } from '@reduxjs/toolkit';
import { selectCurrentDate } from 'store/app/slice';
import { addDays } from 'utils/dates';
import {
  getPartitionName,
  getQuarantineKey,
  getSliceKey,
  isPartitionKey,
  parsePartitionKey,
} from './keys';
import {
  corruptDataFound,
  partitionKeysListed,
  partitionsLoaded,
  readFailed,
  selectUnloadedKeys,
  slicesLoaded,
} from './slice';

/** The first screen has at least this many past days in memory. */
const RECENT_DAY_COUNT = 14;

function isValidEntry(entry) {
  return (
    isPlainObject(entry) &&
    Number.isFinite(entry.updatedAt) &&
    (entry.isDeleted === true || isPlainObject(entry.data))
  );
}

function isValidPartition(value) {
  return isPlainObject(value) && Object.values(value).every(isValidEntry);
}

/** Reads `key`. The `value` of an absent or corrupt item is an empty object. */
async function readItem(storage, key, isValid) {
  const text = await storage.readItem(key);
  try {
    const value = JSON.parse(text ?? '{}');
    // A frozen object stops Immer from traversing every record to freeze it.
    if (isValid(value)) return { key, value: Object.freeze(value) };
  } catch {
    // Text that is not JSON is reported in the same way as an invalid value.
  }
  return { key, value: {}, corruptText: text };
}

/** Moves each corrupt item to a quarantine key, and has the next sync pull every record again. */
const quarantineCorruptItems = (items) => async (dispatch, _getState, services) => {
  const { storage, writeQueue, clock, crashReporter } = services;

  for (const { key, corruptText } of items.filter((item) => 'corruptText' in item)) {
    crashReporter.reportError(new Error(`storage item ${key} is corrupt`));
    dispatch(corruptDataFound());
    await storage.writeItem(getQuarantineKey(key, clock.now()), corruptText);
    // The item is removed only once the reset cursor is stored.
    if (await writeQueue.flushWrites()) await storage.removeItems([key]);
  }
};

export const loadSlices =
  (slices) =>
  async (dispatch, _getState, { storage }) => {
    const items = await Promise.all(
      slices.map(({ name }) => readItem(storage, getSliceKey(name), isPlainObject)),
    );
    const sliceStates = slices.map((slice, index) => [
      slice.name,
      { ...slice.getInitialState(), ...items[index].value },
    ]);
    dispatch(slicesLoaded(Object.fromEntries(sliceStates)));
    await dispatch(quarantineCorruptItems(items));
  };

/** Loads the unloaded partitions whose key satisfies `shouldLoad`. Rejects if a read fails. */
export const loadPartitions =
  (shouldLoad) =>
  (dispatch, getState, { storage, loadMutex }) =>
    loadMutex.runExclusive(async () => {
      const unloadedKeys = selectUnloadedKeys(getState());
      const keys = unloadedKeys.filter(shouldLoad);
      if (keys.length === 0) return;

      try {
        const items = await Promise.all(
          keys.map((key) => readItem(storage, key, isValidPartition)),
        );
        // The key list is replaced during the read only by a wipe, which makes the items stale.
        if (selectUnloadedKeys(getState()) !== unloadedKeys) return;
        await dispatch(quarantineCorruptItems(items));
        dispatch(partitionsLoaded(Object.fromEntries(items.map(({ key, value }) => [key, value]))));
      } catch (error) {
        dispatch(readFailed());
        throw error;
      }
    });

export const loadAllPartitions = () => loadPartitions(() => true);

export const loadRecentPartitions =
  () =>
  async (dispatch, getState, { storage }) => {
    dispatch(partitionKeysListed((await storage.listKeys()).filter(isPartitionKey)));
    const oldestName = getPartitionName(addDays(selectCurrentDate(getState()), -RECENT_DAY_COUNT));
    await dispatch(loadPartitions((key) => parsePartitionKey(key).partitionName >= oldestName));
  };
