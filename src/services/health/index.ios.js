import { Linking, NativeModules } from 'react-native';
import { listDates } from 'utils/dates';
import { ServiceError } from 'utils/errors';
import { formatDayStart, getTimeRange } from './timeRange';

// HealthKit permissions are in the Health app, not on this app's page in Settings.
const HEALTH_APP_URL = 'x-apple-health://';

// react-native-health's JavaScript wrapper copies the native module with `Object.assign`, which
// misses every method under the New Architecture, so the native module is called directly.
function callHealthKit(methodName, ...args) {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[methodName](...args, (error, result) => {
      if (error) reject(new ServiceError('health_store', `${methodName} failed: ${error.message}`));
      else resolve(result);
    });
  });
}

/** `getStepCount` merges the phone's and the watch's samples. */
async function readDailySteps(date) {
  const { value } = await callHealthKit('getStepCount', { date: formatDayStart(date) });
  return { date, value };
}

/** @type {import('./types').HealthService} */
export const health = {
  name: 'Apple Health',
  settingsInstructions:
    'In Health, tap your picture, then Apps, then Midstride, and turn on Steps and Weight.',

  async getAvailability() {
    return (await callHealthKit('isAvailable')) ? 'available' : 'unavailable';
  },

  async requestPermissions() {
    await callHealthKit('initHealthKit', {
      permissions: { read: ['StepCount', 'Weight'], write: [] },
    });
  },

  // HealthKit does not reveal a denied read; it returns no data.
  getPermissions: async () => ({ steps: true, weight: true }),

  async readSteps({ startDate, endDate }) {
    // The library recognises "no data" by its English text, and rejects in any other language.
    const results = await Promise.allSettled(listDates(startDate, endDate).map(readDailySteps));
    return results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
  },

  async readWeights(range) {
    const { startTime, endTime } = getTimeRange(range);
    const samples = await callHealthKit('getWeightSamples', {
      startDate: startTime,
      endDate: endTime,
      unit: 'kg',
      ascending: true,
    });
    // `startDate` is local time with a non-standard offset (+0100), so it is split and not parsed.
    return samples.map(({ startDate, value }) => ({ date: startDate.split('T')[0], value }));
  },

  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
