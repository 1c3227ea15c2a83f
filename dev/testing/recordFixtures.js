import { loadAllPartitions } from 'store/persistence/loading';
import { selectAllRecords } from 'store/records/selectors';
import { syncRecords } from 'store/sync/thunks';
import { launchStore, TEST_DATE } from './testStore';

export function createWaterLog(fields) {
  return { id: 'water-1', date: TEST_DATE, ml: 250, createdAt: 1, ...fields };
}

/** Returns the records of `collection` that a relaunch finds in storage. */
export async function readStoredRecords(services, collection) {
  const store = await launchStore(services);
  await store.dispatch(loadAllPartitions());
  return selectAllRecords(store.getState(), collection);
}

/**
 * Runs `operation`, and returns the storage entries after each of its writes: every state in which
 * a kill can leave the phone.
 */
export async function listKillStates({ storage }, operation) {
  const states = [];
  const spies = ['writeItem', 'removeItems'].map((methodName) => {
    const method = storage[methodName];
    return jest.spyOn(storage, methodName).mockImplementation(async (...args) => {
      await method(...args);
      states.push([...storage.items]);
    });
  });
  await operation();
  spies.forEach((spy) => spy.mockRestore());
  return states;
}

export function createPage(fields) {
  return {
    cursor: 100,
    hasMore: false,
    isCursorReset: false,
    changes: [],
    rejectedChanges: [],
    ...fields,
  };
}

export function createServerChange(collection, data) {
  return {
    collection,
    id: data.id,
    date: data.date,
    updatedAt: 1,
    deviceId: 'other',
    isDeleted: false,
    data,
  };
}

/** Syncs once, with a server that returns `records` of `collection` from another phone. */
export function receiveRecords({ store, services }, collection, records) {
  services.api.syncRecords.mockResolvedValueOnce(
    createPage({ changes: records.map((record) => createServerChange(collection, record)) }),
  );
  return store.dispatch(syncRecords());
}
