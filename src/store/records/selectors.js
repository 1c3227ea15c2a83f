import { weakMapMemoize } from '@reduxjs/toolkit';
import { getPartitionName, parsePartitionKey } from 'store/persistence/keys';
import { selectUnloadedKeys } from 'store/persistence/slice';
import { groupBy } from 'utils/arrays';

// Selectors return the records of domain/types.js, without tombstones. Each result keeps its
// identity until a partition that it reads changes. Months before the last two weeks are missing
// until `selectIsHistoryLoaded` is true.

const NO_ENTRIES = {};
const NO_RECORDS = [];

function compareValues(first, second) {
  if (first < second) return -1;
  return first > second ? 1 : 0;
}

function compareRecords(first, second) {
  return (
    compareValues(first.date, second.date) ||
    compareValues(first.createdAt, second.createdAt) ||
    compareValues(first.id, second.id)
  );
}

const listPartitionRecords = weakMapMemoize((partition) =>
  Object.values(partition)
    .filter((entry) => !entry.isDeleted)
    .map((entry) => entry.data)
    .sort(compareRecords),
);

const groupPartitionByDate = weakMapMemoize((partition) =>
  groupBy(listPartitionRecords(partition), (record) => record.date),
);

const listPartitionNames = weakMapMemoize((partitions) => Object.keys(partitions).sort());

const listCollectionRecords = weakMapMemoize((partitions) =>
  listPartitionNames(partitions).flatMap((name) => listPartitionRecords(partitions[name])),
);

const listRecordsInRange = weakMapMemoize((partitions, startDate, endDate) =>
  listPartitionNames(partitions)
    .filter((name) => name >= getPartitionName(startDate) && name <= getPartitionName(endDate))
    .flatMap((name) => listPartitionRecords(partitions[name]))
    .filter(({ date }) => date >= startDate && date <= endDate),
);

/** Returns the loaded partitions of `collection` by name. */
export function selectPartitions(state, collection) {
  return state.records[collection] ?? NO_ENTRIES;
}

function selectPartition(state, collection, date) {
  return selectPartitions(state, collection)[getPartitionName(date)] ?? NO_ENTRIES;
}

/** Returns the stored Entry, which may be a tombstone. A dated record needs its `date`. */
export function selectEntry(state, collection, { id, date }) {
  return selectPartition(state, collection, date)[id];
}

/** Returns the record, or undefined. A dated record needs its `date`. */
export function selectRecord(state, collection, { id, date }) {
  return selectEntry(state, collection, { id, date })?.data;
}

/** Returns the records of `date`, oldest first. */
export function selectRecordsOnDate(state, collection, date) {
  return groupPartitionByDate(selectPartition(state, collection, date))[date] ?? NO_RECORDS;
}

/** Returns the records from `startDate` to `endDate`, both inclusive, oldest first. */
export function selectRecordsInRange(state, collection, startDate, endDate) {
  return listRecordsInRange(selectPartitions(state, collection), startDate, endDate);
}

/** Returns every record, ordered by `date`, `createdAt` and `id`. Its cost grows with history. */
export function selectAllRecords(state, collection) {
  return listCollectionRecords(selectPartitions(state, collection));
}

/** Returns the newest record that satisfies `isMatch`, or undefined. */
export function selectLatestRecord(state, collection, isMatch = () => true) {
  const partitions = selectPartitions(state, collection);
  const findMatch = (name) => listPartitionRecords(partitions[name]).findLast(isMatch);
  const partitionName = listPartitionNames(partitions).findLast(findMatch);
  return partitionName && findMatch(partitionName);
}

/** Returns whether `collection` has a record in memory or a partition that is not yet loaded. */
export function selectHasRecords(state, collection) {
  return (
    selectLatestRecord(state, collection) !== undefined ||
    selectUnloadedKeys(state).some((key) => parsePartitionKey(key).collection === collection)
  );
}

function listAllPartitions(records) {
  return Object.values(records).flatMap(Object.values);
}

/** Returns every Entry of every collection, tombstones included. */
export function selectAllEntries(state) {
  return listAllPartitions(state.records).flatMap(Object.values);
}

const listPartitionPendingEntries = weakMapMemoize((partition) =>
  Object.values(partition).filter((entry) => entry.isPending),
);

const listPendingEntries = weakMapMemoize((records) =>
  listAllPartitions(records).flatMap((partition) => listPartitionPendingEntries(partition)),
);

/** Returns the entries that the server has not acknowledged. */
export function selectPendingEntries(state) {
  return listPendingEntries(state.records);
}
