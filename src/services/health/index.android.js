import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { INITIAL_IMPORT_DAY_COUNT } from 'domain/healthSamples';
import { addDays, getLocalDate } from 'utils/dates';
import { getTimeRange } from './timeRange';

const UPDATE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function getAvailability() {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unavailable' : 'updateRequired';
}

function createTimeRangeFilter(range) {
  return { operator: 'between', ...getTimeRange(range) };
}

/** Aggregation de-duplicates the sources; raw records count a walk once per phone and watch. */
async function readStepTotals(range) {
  const groups = await aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: createTimeRangeFilter(range),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is local time without an offset.
  return groups.map(({ startTime, result }) => ({
    date: startTime.split('T')[0],
    value: result.COUNT_TOTAL,
  }));
}

async function readWeightRecords(range) {
  const options = { timeRangeFilter: createTimeRangeFilter(range), ascendingOrder: true };
  let page = await readRecords('Weight', options);
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords('Weight', { ...options, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records.map(({ time, weight }) => ({
    date: getLocalDate(Date.parse(time)),
    value: weight.inKilograms,
  }));
}

/**
 * Health Connect refuses dates more than 30 days before the grant, and granting again moves that
 * limit. A refused `range` is therefore narrowed to the last 30 days.
 */
async function readPermittedRange(readRange, range) {
  await initialize();
  try {
    return await readRange(range);
  } catch (error) {
    const startDate = addDays(range.endDate, 1 - INITIAL_IMPORT_DAY_COUNT);
    if (error.code !== 'PERMISSION_ERROR' || range.startDate >= startDate) throw error;
    return readRange({ ...range, startDate });
  }
}

/** @type {import('./types').HealthService} */
export const health = {
  name: 'Health Connect',
  settingsInstructions:
    'In Health Connect, tap App permissions, then Midstride, and allow Steps and Weight.',

  getAvailability,

  async requestPermissions() {
    await initialize();
    await requestPermission([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'Weight' },
    ]);
  },

  async getPermissions() {
    await initialize();
    const recordTypes = (await getGrantedPermissions()).map(({ recordType }) => recordType);
    return { steps: recordTypes.includes('Steps'), weight: recordTypes.includes('Weight') };
  },

  readSteps: (range) => readPermittedRange(readStepTotals, range),
  readWeights: (range) => readPermittedRange(readWeightRecords, range),

  async openSettings() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(UPDATE_URL);
  },
};
