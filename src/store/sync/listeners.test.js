import { appBackgrounded, connectivityChanged } from 'store/app/slice';
import { selectPendingEntries } from 'store/records/selectors';
import { saveRecord } from 'store/records/thunks';
import { ServiceError } from 'utils/errors';
import { createWaterLog } from '../../../dev/testing/recordFixtures';
import { createTestStore } from '../../../dev/testing/testStore';
import { startSyncListeners } from './listeners';
import { selectSyncState } from './slice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createSyncedStore() {
  const {
    store,
    services: { api },
  } = await createTestStore({ listeners: [startSyncListeners] });
  await jest.advanceTimersByTimeAsync(5000);
  api.syncRecords.mockClear();
  const [sendEvent, socketSignal] = api.streamSyncEvents.mock.lastCall;
  return { store, api, sendEvent, socketSignal };
}

test('changes in quick succession share one request', async () => {
  const { store, api } = await createSyncedStore();

  store.dispatch(saveRecord('waterLogs', createWaterLog()));
  store.dispatch(saveRecord('waterLogs', createWaterLog({ id: 'water-2' })));
  await jest.advanceTimersByTimeAsync(5000);

  expect(api.syncRecords).toHaveBeenCalledTimes(1);
});

test('a change made offline is pushed on reconnect', async () => {
  const { store, api } = await createSyncedStore();
  store.dispatch(connectivityChanged(false));
  store.dispatch(saveRecord('waterLogs', createWaterLog()));
  await jest.advanceTimersByTimeAsync(5000);

  store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(1);

  expect(api.syncRecords.mock.calls).toMatchObject([[{ changes: [{ id: 'water-1' }] }]]);
});

test('a failed sync is retried until the server is back', async () => {
  const { store, api } = await createSyncedStore();
  const error = new ServiceError('service_unavailable');
  api.syncRecords.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  store.dispatch(saveRecord('waterLogs', createWaterLog()));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectPendingEntries(store.getState())).toEqual([]);
});

test.each([
  [0, 0],
  [1, 1],
])('an event whose cursor is ahead by %i causes %i requests', async (cursorLead, expectedCount) => {
  const { store, api, sendEvent } = await createSyncedStore();

  sendEvent({ cursor: selectSyncState(store.getState()).cursor + cursorLead });
  await jest.advanceTimersByTimeAsync(5000);

  expect(api.syncRecords).toHaveBeenCalledTimes(expectedCount);
});

test('the socket closes in the background', async () => {
  const { store, socketSignal } = await createSyncedStore();

  store.dispatch(appBackgrounded());

  expect(socketSignal.aborted).toBe(true);
});
