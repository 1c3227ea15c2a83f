import { deleteRecord } from 'store/records/thunks';
import { createWaterLog, readStoredRecords } from '../../../dev/testing/recordFixtures';
import { createTestStore } from '../../../dev/testing/testStore';
import { exportData } from './export';

const SERVER_EXPORT = {
  photoIds: [],
  records: [
    {
      collection: 'waterLogs',
      id: 'water-1',
      updatedAt: 1,
      isDeleted: false,
      data: createWaterLog(),
    },
  ],
};

async function exportRecords({ store, services }) {
  await store.dispatch(exportData());
  return JSON.parse(services.files.contentsByName.get('midstride-2027-01-08.json')).records;
}

test('includes months that were not yet loaded', async () => {
  const environment = await createTestStore({ scenario: 'phase-3' });

  const { waterLogs } = await exportRecords(environment);

  expect(waterLogs).toHaveLength(
    (await readStoredRecords(environment.services, 'waterLogs')).length,
  );
});

test('includes a record that only the server holds', async () => {
  const environment = await createTestStore();
  environment.services.api.exportAccount.mockResolvedValue(SERVER_EXPORT);

  expect((await exportRecords(environment)).waterLogs).toEqual([createWaterLog()]);
});

test('omits a record whose deletion has not synced', async () => {
  const environment = await createTestStore();
  environment.services.api.exportAccount.mockResolvedValue(SERVER_EXPORT);
  environment.store.dispatch(deleteRecord('waterLogs', createWaterLog()));

  expect(await exportRecords(environment)).not.toHaveProperty('waterLogs');
});
