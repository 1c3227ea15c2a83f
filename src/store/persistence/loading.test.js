import { selectAccessLevel } from 'store/access';
import { selectLoadStatus } from 'store/app/slice';
import { selectAllRecords } from 'store/records/selectors';
import { saveRecord } from 'store/records/thunks';
import { syncRecords } from 'store/sync/thunks';
import { createWaterLog, readStoredRecords } from '../../../dev/testing/recordFixtures';
import { createTestStore, flushWrites, launchStore } from '../../../dev/testing/testStore';

const OLD_DATE = '2026-11-01';

test('a launch loads only the recent months', async () => {
  const { store } = await createTestStore({ scenario: 'phase-3' });

  expect(selectAllRecords(store.getState(), 'waterLogs')[0].date).toBe('2026-12-01');
});

test('saving into an unloaded month keeps the records stored there', async () => {
  const { store, services } = await createTestStore({ scenario: 'phase-3' });
  const recordCount = (await readStoredRecords(services, 'waterLogs')).length;

  await store.dispatch(saveRecord('waterLogs', createWaterLog({ date: OLD_DATE })));
  await flushWrites(store);

  expect(await readStoredRecords(services, 'waterLogs')).toHaveLength(recordCount + 1);
});

describe('when a read fails', () => {
  async function createStoreWithFailingReads() {
    const { store, services } = await createTestStore({ scenario: 'phase-3' });
    jest.spyOn(services.storage, 'readItem').mockRejectedValue(new Error('I/O error'));
    return { store, services, entriesBefore: [...services.storage.items] };
  }

  test('the launch fails without changing storage', async () => {
    const { services, entriesBefore } = await createStoreWithFailingReads();

    const store = await launchStore(services);

    expect(selectLoadStatus(store.getState())).toBe('failed');
    expect([...services.storage.items]).toEqual(entriesBefore);
  });

  test('a save does not overwrite the unread month', async () => {
    const { store, services, entriesBefore } = await createStoreWithFailingReads();

    await expect(
      store.dispatch(saveRecord('waterLogs', createWaterLog({ date: OLD_DATE }))),
    ).rejects.toThrow('I/O error');

    await flushWrites(store);
    expect([...services.storage.items]).toEqual(entriesBefore);
  });
});

async function launchWithCorruptItem(key, text) {
  const { services } = await createTestStore({ scenario: 'one-week' });
  services.storage.items.set(key, text);
  return { services, store: await launchStore(services) };
}

describe.each(['{"water-1":{"upd', '[1]', '{"water-1":7}'])(
  'with the corrupt partition %s',
  (corruptText) => {
    const launch = () => launchWithCorruptItem('records/waterLogs/2027-01', corruptText);

    test('the other partitions load', async () => {
      const { store } = await launch();

      expect(selectAllRecords(store.getState(), 'waterLogs').at(-1).date).toBe('2026-12-31');
    });

    test('its text survives a new log in that month', async () => {
      const { store, services } = await launch();

      store.dispatch(saveRecord('waterLogs', createWaterLog()));
      await flushWrites(store);

      expect([...services.storage.items.values()]).toContain(corruptText);
    });

    test('the next sync pulls every record again', async () => {
      const { store, services } = await launch();

      await store.dispatch(syncRecords());

      expect(services.api.syncRecords).toHaveBeenCalledWith({ cursor: 0, changes: [] });
    });
  },
);

test('a corrupt profile is restored from the server instead of asked for again', async () => {
  const { store } = await launchWithCorruptItem('records/profile/undated', '{');

  expect(selectAccessLevel(store.getState())).toBe('restoring');
});
