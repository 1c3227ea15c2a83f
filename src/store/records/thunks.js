import { getPartitionKey, getPartitionName } from 'store/persistence/keys';
import { loadPartitions } from 'store/persistence/loading';
import { selectUnloadedKeys } from 'store/persistence/slice';
import { selectDeviceId } from 'store/sync/slice';
import { selectEntry } from './selectors';
import { recordsChanged } from './slice';
import { isFinalTombstone } from './versions';

// State changes synchronously when the records' partitions are in memory, as recent ones always
// are. Otherwise the partitions load first, and the promise rejects if that read fails.
const changeRecords =
  (collection, records, isDeleted) =>
  async (dispatch, getState, { clock }) => {
    const keys = new Set(
      records.map(({ date }) => getPartitionKey(collection, getPartitionName(date))),
    );
    const isRequired = (key) => keys.has(key);
    if (selectUnloadedKeys(getState()).some(isRequired)) await dispatch(loadPartitions(isRequired));

    const state = getState();
    const changes = [];
    for (const record of records) {
      const previous = selectEntry(state, collection, record);
      if (previous && isFinalTombstone(previous)) continue;
      changes.push({
        collection,
        id: record.id,
        date: record.date,
        // An edit must win over the version it replaces, even when this phone's clock is behind.
        updatedAt: Math.max(clock.now(), (previous?.updatedAt ?? 0) + 1),
        deviceId: selectDeviceId(state),
        isDeleted,
        ...(!isDeleted && { data: record, photoId: record.photoId }),
      });
    }
    if (changes.length > 0) dispatch(recordsChanged(changes));
  };

/**
 * Creates or replaces `records`. A record's `date` never changes: to move one, save a copy under a
 * new ID, then delete the original.
 */
export const saveRecords = (collection, records) => changeRecords(collection, records, false);

export const saveRecord = (collection, record) => saveRecords(collection, [record]);

/** Replaces `record` with a tombstone. A deleted log's ID cannot be used again. */
export const deleteRecord = (collection, record) => changeRecords(collection, [record], true);
