import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { pedometer } from './pedometer';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(async () => true),
    getPermissionsAsync: jest.fn(),
    watchStepCount: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

test('reports a phone without a step sensor', async () => {
  Pedometer.isAvailableAsync.mockResolvedValueOnce(false);

  expect(await pedometer.getPermission()).toBe('unavailable');
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  Pedometer.getPermissionsAsync.mockResolvedValue({ ...response, expires: 'never' });

  expect(await pedometer.getPermission()).toBe(expected);
});

test('converts cumulative totals to increments, without Android’s initial step', () => {
  const listener = jest.fn();
  pedometer.subscribeToSteps(listener);
  const [emitUpdate] = Pedometer.watchStepCount.mock.lastCall;

  const totals = Platform.select({ android: [1, 13, 13, 21], ios: [12, 12, 20] });
  totals.forEach((steps) => emitUpdate({ steps }));

  expect(listener.mock.calls).toEqual([[12], [8]]);
});

test('removes the native subscription on unsubscribe', () => {
  const unsubscribe = pedometer.subscribeToSteps(jest.fn());

  unsubscribe();

  expect(Pedometer.watchStepCount.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
});
