import { NativeModules } from 'react-native';
import { getLocalDate, getTimestamp } from 'utils/dates';
import { health } from './index.ios';

const RANGE = { startDate: '2027-01-07', endDate: '2027-01-08' };

/** Installs `methods` on the native module's prototype, as the New Architecture does. */
function mockHealthKit(methods) {
  NativeModules.AppleHealthKit = Object.create(methods);
}

function createNativeMethod(result) {
  return jest.fn((...args) => args.at(-1)(null, result));
}

test.each([
  [true, 'available'],
  [false, 'unavailable'],
])('maps isAvailable %s to %s', async (isAvailable, expected) => {
  mockHealthKit({ isAvailable: createNativeMethod(isAvailable) });

  expect(await health.getAvailability()).toBe(expected);
});

test('requests read access to steps and weight, and no write access', async () => {
  const initHealthKit = createNativeMethod(true);
  mockHealthKit({ initHealthKit });

  await health.requestPermissions();

  expect(initHealthKit.mock.calls[0][0]).toEqual({
    permissions: { read: ['StepCount', 'Weight'], write: [] },
  });
});

test('reads the merged total of 7,639 steps when the raw samples sum to 13,405', async () => {
  mockHealthKit({
    getSamples: createNativeMethod([
      { quantity: 6120, sourceName: 'iPhone' },
      { quantity: 7285, sourceName: 'Apple Watch' },
    ]),
    getStepCount: createNativeMethod({
      value: 7639,
      startDate: '2027-01-08T07:02:11.000+0000',
      endDate: '2027-01-08T19:40:03.000+0000',
    }),
  });

  const readings = await health.readSteps({ startDate: '2027-01-08', endDate: '2027-01-08' });

  expect(readings).toEqual([{ date: '2027-01-08', value: 7639 }]);
});

test('skips a day whose "no data" error the library does not recognise', async () => {
  mockHealthKit({
    getStepCount({ date }, callback) {
      if (getLocalDate(Date.parse(date)) === '2027-01-08') callback(null, { value: 2140 });
      else callback({ code: 'EAPPLEHEALTHKIT0', domain: 'AppleHealthKit', message: 'Fehler 0' });
    },
  });

  expect(await health.readSteps(RANGE)).toEqual([{ date: '2027-01-08', value: 2140 }]);
});

test('requests weights in kilograms, oldest first, between local midnights', async () => {
  const getWeightSamples = createNativeMethod([]);
  mockHealthKit({ getWeightSamples });

  await health.readWeights(RANGE);

  expect(getWeightSamples.mock.calls[0][0]).toEqual({
    unit: 'kg',
    ascending: true,
    startDate: new Date(getTimestamp('2027-01-07')).toISOString(),
    endDate: new Date(getTimestamp('2027-01-09')).toISOString(),
  });
});

test('dates a weight by its local time, whose offset has no colon', async () => {
  const time = '2027-01-08T00:30:00.000+0100';
  mockHealthKit({
    getWeightSamples: createNativeMethod([{ value: 66.5, startDate: time, endDate: time }]),
  });

  expect(await health.readWeights(RANGE)).toEqual([{ date: '2027-01-08', value: 66.5 }]);
});

test('rejects a weight read while the store is inaccessible', async () => {
  mockHealthKit({
    getWeightSamples: (_options, callback) =>
      callback({ code: 'ECOM.APPLE.HEALTHKIT6', message: 'Protected health data is inaccessible' }),
  });

  await expect(health.readWeights(RANGE)).rejects.toMatchObject({ code: 'health_store' });
});
