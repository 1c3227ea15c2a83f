import { deleteRecord, saveRecord } from 'store/records/thunks';
import { createFakeStorage } from '../../../dev/fakes/storage';
import {
  createWaterLog,
  listKillStates,
  readStoredRecords,
} from '../../../dev/testing/recordFixtures';
import { createTestStore, flushWrites } from '../../../dev/testing/testStore';
import { startPersistenceListeners } from './listeners';
import { selectStorageProblem } from './slice';

test('a log rewrites only its own partition', async () => {
  const { store, services } = await createTestStore({ scenario: 'week-6' });
  const writeItem = jest.spyOn(services.storage, 'writeItem');

  store.dispatch(saveRecord('waterLogs', createWaterLog()));
  await flushWrites(store);

  expect(writeItem.mock.calls.map(([key]) => key)).toEqual(['records/waterLogs/2027-01']);
});

test('a kill between any two writes of a move keeps the record', async () => {
  const { store, services } = await createTestStore();
  const original = createWaterLog();

  const killStates = await listKillStates(services, () => {
    store.dispatch(saveRecord('waterLogs', original));
    store.dispatch(saveRecord('waterLogs', createWaterLog({ id: 'moved', date: '2026-12-31' })));
    store.dispatch(deleteRecord('waterLogs', original));
    return flushWrites(store);
  });

  const storedLogs = await Promise.all(
    killStates.map((entries) =>
      readStoredRecords({ ...services, storage: createFakeStorage(entries) }, 'waterLogs'),
    ),
  );
  expect(storedLogs.map((logs) => logs.map(({ id }) => id))).toEqual([
    ['water-1'],
    ['moved', 'water-1'],
    ['moved'],
  ]);
});

describe('when storage is full', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function logWithFullStorage() {
    const { store, services } = await createTestStore({ listeners: [startPersistenceListeners] });
    const writeItem = jest
      .spyOn(services.storage, 'writeItem')
      .mockRejectedValue(new Error('database or disk is full'));
    store.dispatch(saveRecord('waterLogs', createWaterLog()));
    await jest.advanceTimersByTimeAsync(20_000);

    async function freeStorage() {
      writeItem.mockRestore();
      await jest.advanceTimersByTimeAsync(5000);
    }
    return { store, services, freeStorage };
  }

  test('the failure is reported', async () => {
    const { store } = await logWithFullStorage();

    expect(selectStorageProblem(store.getState())).toBe('writeFailure');
  });

  test('the record is stored once there is space', async () => {
    const { services, freeStorage } = await logWithFullStorage();

    await freeStorage();

    expect(await readStoredRecords(services, 'waterLogs')).toEqual([createWaterLog()]);
  });

  test('the report clears once there is space', async () => {
    const { store, freeStorage } = await logWithFullStorage();

    await freeStorage();

    expect(selectStorageProblem(store.getState())).toBeNull();
  });
});
