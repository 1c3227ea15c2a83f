import { selectRecordsOnDate } from 'store/records/selectors';
import { receiveRecords } from '../../../dev/testing/recordFixtures';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { startFoodListeners } from './listeners';
import { markMealEaten } from './thunks';

async function listLogsAfterReceiving(fields) {
  const environment = await createTestStore({ listeners: [startFoodListeners] });
  const log = environment.store.dispatch(markMealEaten({ date: TEST_DATE, slot: 'dinner' }));
  await receiveRecords(environment, 'mealLogs', [
    { ...log, id: 'earlier', createdAt: 1, ...fields },
  ]);
  return selectRecordsOnDate(environment.store.getState(), 'mealLogs', TEST_DATE);
}

test('a meal marked eaten on two phones keeps only its earlier log', async () => {
  expect(await listLogsAfterReceiving()).toMatchObject([{ id: 'earlier' }]);
});

test('different portions from two phones are both kept', async () => {
  expect(await listLogsAfterReceiving({ kcalTotal: 300 })).toHaveLength(2);
});
