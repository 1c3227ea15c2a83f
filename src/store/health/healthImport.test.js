import { tokenRefused } from 'store/account/slice';
import { clearLocalData } from 'store/app/thunks';
import { refreshEntitlement } from 'store/billing/thunks';
import { selectAllEntries, selectAllRecords } from 'store/records/selectors';
import { deviceIdCreated } from 'store/sync/slice';
import { getTimestamp, listDates, MS_PER_HOUR } from 'utils/dates';
import {
  createTestStore,
  flushWrites,
  launchStore,
  TEST_DATE,
} from '../../../dev/testing/testStore';
import { connectHealthStore, refreshHealthData } from './healthImport';
import { saveManualSample } from './manualSamples';
import { selectCurrentSteps } from './selectors';
import { healthImportDisabled, selectHasHealthImportFailed, selectHealthStatus } from './slice';

const TWO_WEIGHTS = { '2027-01-02': { weight: 66 }, '2027-01-07': { weight: 46 } };

async function createConnectedStore(devValues) {
  const environment = await createTestStore({ devValues });
  await environment.store.dispatch(connectHealthStore());
  return environment;
}

async function relaunchOnDate({ store, services }, date) {
  await flushWrites(store);
  services.clock.setTime(getTimestamp(date, '09:00'));
  const relaunchedStore = await launchStore(services);
  await relaunchedStore.dispatch(refreshEntitlement());
  return relaunchedStore;
}

function listImportedDates(store, type) {
  return selectAllRecords(store.getState(), 'healthSamples')
    .filter((sample) => sample.source === 'healthStore' && sample.type === type)
    .map(({ date }) => date);
}

test('neither prompts nor imports before she connects', async () => {
  const { store, devState } = await createTestStore();

  await store.dispatch(refreshHealthData());

  expect(devState.getValues().wasHealthPermissionRequested).toBeUndefined();
  expect(listImportedDates(store, 'steps')).toEqual([]);
});

test('the first import covers 30 days', async () => {
  const { store } = await createConnectedStore();

  expect(listImportedDates(store, 'steps')).toEqual(listDates('2026-12-10', TEST_DATE));
});

test.each([
  ['granted', 'connected'],
  ['denied', 'denied'],
  ['partial', 'partial'],
  ['empty', 'empty'],
  ['unavailable', 'unavailable'],
  ['updateRequired', 'updateRequired'],
])('a store in mode %s has the status %s', async (healthMode, expected) => {
  const { store } = await createConnectedStore({ healthMode });

  expect(selectHealthStatus(store.getState())).toBe(expected);
});

test('a denied type is not read', async () => {
  const { store } = await createConnectedStore({ healthMode: 'partial' });

  expect(listImportedDates(store, 'weight')).toEqual([]);
});

test('a second import leaves the state untouched', async () => {
  const { store, services } = await createConnectedStore();
  const previousState = store.getState();
  services.clock.advanceTime(MS_PER_HOUR);

  await store.dispatch(refreshHealthData());

  expect(store.getState()).toBe(previousState);
});

test('a return after 10 weeks imports every missed day', async () => {
  const store = await relaunchOnDate(await createConnectedStore(), '2027-03-19');

  await store.dispatch(refreshHealthData());

  expect(listImportedDates(store, 'steps')).toEqual(listDates('2026-12-10', '2027-03-19'));
});

test('samples in a partition that was not yet loaded are not rewritten', async () => {
  const store = await relaunchOnDate(await createConnectedStore(), '2027-03-19');

  await store.dispatch(refreshHealthData());

  const entry = selectAllEntries(store.getState()).find(
    ({ id }) => id === '2027-01-05:steps:healthStore',
  );
  expect(entry.updatedAt).toBe(getTimestamp(TEST_DATE, '09:41'));
});

test('a return after a year reads at most 120 days', async () => {
  const environment = await createConnectedStore();
  const store = await relaunchOnDate(environment, '2028-01-08');
  const readSteps = jest.spyOn(environment.services.health, 'readSteps');

  await store.dispatch(refreshHealthData());

  expect(readSteps).toHaveBeenCalledWith({ startDate: '2027-09-11', endDate: '2028-01-08' });
});

test('days that looked empty are imported once access is granted', async () => {
  const environment = await createConnectedStore({ healthMode: 'empty' });
  const store = await relaunchOnDate(environment, '2027-01-28');
  await store.dispatch(refreshHealthData());
  await environment.devState.setValues({ healthMode: 'granted' });

  await store.dispatch(refreshHealthData());

  expect(listImportedDates(store, 'steps')).toEqual(listDates('2026-12-10', '2027-01-28'));
});

test('a manual entry wins over a later import', async () => {
  const { store } = await createTestStore();
  await store.dispatch(saveManualSample({ type: 'steps', date: TEST_DATE, value: 900 }));

  await store.dispatch(connectHealthStore());

  expect(selectCurrentSteps(store.getState())).toEqual({ stepCount: 900, source: 'manual' });
});

describe('an imported weight that the store no longer returns', () => {
  const withoutSecondWeight = { healthValuesByDate: { '2027-01-02': { weight: 66 } } };

  test('is deleted', async () => {
    const { store, devState } = await createConnectedStore({ healthValuesByDate: TWO_WEIGHTS });
    await devState.setValues(withoutSecondWeight);

    await store.dispatch(refreshHealthData());

    expect(listImportedDates(store, 'weight')).toEqual(['2027-01-02']);
  });

  test('is kept when the whole read is empty', async () => {
    const { store, devState } = await createConnectedStore({ healthValuesByDate: TWO_WEIGHTS });
    await devState.setValues({ healthMode: 'empty' });

    await store.dispatch(refreshHealthData());

    expect(listImportedDates(store, 'weight')).toEqual(['2027-01-02', '2027-01-07']);
  });

  test('is kept when another phone imported it', async () => {
    const { store, devState } = await createConnectedStore({ healthValuesByDate: TWO_WEIGHTS });
    store.dispatch(deviceIdCreated('second-phone'));
    await devState.setValues(withoutSecondWeight);

    await store.dispatch(refreshHealthData());

    expect(listImportedDates(store, 'weight')).toEqual(['2027-01-02', '2027-01-07']);
  });
});

test('a failed read is flagged until an import succeeds', async () => {
  const { store, services } = await createConnectedStore();
  jest.spyOn(services.health, 'readWeights').mockRejectedValueOnce(new Error('store is locked'));

  await store.dispatch(refreshHealthData());
  expect(selectHasHealthImportFailed(store.getState())).toBe(true);

  await store.dispatch(refreshHealthData());
  expect(selectHasHealthImportFailed(store.getState())).toBe(false);
});

test.each([
  ['stops importing', healthImportDisabled],
  ['is signed out', tokenRefused],
  ['wipes the phone', clearLocalData],
])('nothing is stored when she %s during a read', async (_description, createAction) => {
  const { store, services } = await createTestStore();
  jest.spyOn(services.health, 'readWeights').mockImplementation(async () => {
    await store.dispatch(createAction());
    return [];
  });

  await store.dispatch(connectHealthStore());

  expect(listImportedDates(store, 'steps')).toEqual([]);
  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});
