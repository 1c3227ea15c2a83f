import { Linking, NativeModules } from 'react-native';
import { connectHealthStore } from 'store/health/healthImport';
import { selectCurrentSteps } from 'store/health/selectors';
import { getTimestamp } from 'utils/dates';
import { createTestStore, launchStore } from '../../../dev/testing/testStore';

const RANGE = { startDate: '2027-01-07', endDate: '2027-01-08' };
const STEPS_PERMISSION = { accessType: 'read', recordType: 'Steps' };
const WEIGHT_PERMISSION = { accessType: 'read', recordType: 'Weight' };
const STEP_GROUP = {
  startTime: '2027-01-08T00:00',
  endTime: '2027-01-09T00:00',
  result: { COUNT_TOTAL: 7639, dataOrigins: ['android', 'com.fitbit.FitbitMobile'] },
};

// The library's own JavaScript runs in these tests. It reads the native module when it is evaluated.
const nativeModule = {};
NativeModules.HealthConnect = nativeModule;
const { health } = require('./index.android');

function formatInstant(date, time) {
  return new Date(getTimestamp(date, time)).toISOString();
}

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  let isInitialized = false;
  const createClientMethod = (result) =>
    jest.fn(async () => {
      if (!isInitialized) throw createNativeError('CLIENT_NOT_INITIALIZED');
      return result;
    });

  Object.assign(nativeModule, {
    getSdkStatus: jest.fn(async () => 3),
    async initialize() {
      isInitialized = true;
      return true;
    },
    requestPermission: createClientMethod([STEPS_PERMISSION]),
    getGrantedPermissions: createClientMethod([STEPS_PERMISSION]),
    aggregateGroupByPeriod: createClientMethod([STEP_GROUP]),
    readRecords: createClientMethod({ records: [] }),
    openHealthConnectSettings: jest.fn(),
  });
});

test.each([
  [1, 'unavailable'],
  [2, 'updateRequired'],
  [3, 'available'],
])('maps SDK status %i to %s', async (status, expected) => {
  nativeModule.getSdkStatus.mockResolvedValue(status);

  expect(await health.getAvailability()).toBe(expected);
});

test('requests read access to steps and weight, and no write access', async () => {
  await health.requestPermissions();

  expect(nativeModule.requestPermission).toHaveBeenCalledWith([
    STEPS_PERMISSION,
    WEIGHT_PERMISSION,
  ]);
});

test('reports a partial grant', async () => {
  expect(await health.getPermissions()).toEqual({ steps: true, weight: false });
});

test('Today has the store’s total of 7,639 steps when the raw records sum to 13,405', async () => {
  nativeModule.readRecords.mockResolvedValue({
    records: [
      { count: 6120, metadata: { dataOrigin: 'android' } },
      { count: 7285, metadata: { dataOrigin: 'com.fitbit.FitbitMobile' } },
    ],
  });
  const { services } = await createTestStore();
  const store = await launchStore({ ...services, health });

  await store.dispatch(connectHealthStore());

  expect(selectCurrentSteps(store.getState()).stepCount).toBe(7639);
});

test('aggregates steps by day between local midnights', async () => {
  await health.readSteps(RANGE);

  expect(nativeModule.aggregateGroupByPeriod).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeSlicer: { period: 'DAYS', length: 1 },
    timeRangeFilter: {
      operator: 'between',
      startTime: formatInstant('2027-01-07'),
      endTime: formatInstant('2027-01-09'),
    },
  });
});

test('reads every page of weights, in kilograms and by local date', async () => {
  const createRecord = (time, inKilograms) => ({ time, weight: { inKilograms, inPounds: 146 } });
  nativeModule.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken === 'second'
      ? { records: [createRecord(formatInstant('2027-01-08', '00:10'), 66.1)], pageToken: '' }
      : {
          records: [createRecord(formatInstant('2027-01-07', '23:50'), 66.4)],
          pageToken: 'second',
        },
  );

  expect(await health.readWeights(RANGE)).toEqual([
    { date: '2027-01-07', value: 66.4 },
    { date: '2027-01-08', value: 66.1 },
  ]);
});

test('narrows a range to 30 days when older dates are refused', async () => {
  nativeModule.aggregateGroupByPeriod.mockRejectedValueOnce(createNativeError('PERMISSION_ERROR'));

  await health.readSteps({ startDate: '2026-10-30', endDate: '2027-01-08' });

  const [{ timeRangeFilter }] = nativeModule.aggregateGroupByPeriod.mock.lastCall;
  expect(timeRangeFilter.startTime).toBe(formatInstant('2026-12-10'));
});

test('rejects on any other error, so that no date is skipped', async () => {
  nativeModule.aggregateGroupByPeriod.mockRejectedValueOnce(createNativeError('IO_EXCEPTION'));

  await expect(
    health.readSteps({ startDate: '2026-10-30', endDate: '2027-01-08' }),
  ).rejects.toMatchObject({ code: 'IO_EXCEPTION' });
});

test('opens the Health Connect settings', async () => {
  await health.openSettings();

  expect(nativeModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
});

test('opens Google Play when an update is required', async () => {
  nativeModule.getSdkStatus.mockResolvedValue(2);

  await health.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));
});
