import { createHealthSample, INITIAL_IMPORT_DAY_COUNT } from 'domain/healthSamples';
import { selectCurrentDate } from 'store/app/slice';
import { selectLatestRecord, selectRecord, selectRecordsInRange } from 'store/records/selectors';
import { addDays } from 'utils/dates';
import { selectLiveStepCount } from './pedometerSlice';

/** Returns the sample of one `source`, or undefined. */
export function selectSample(state, { date, type, source }) {
  return selectRecord(state, 'healthSamples', createHealthSample({ date, type, source }));
}

/** Returns the sample that counts for `date`, or undefined. A manual entry wins. */
export function selectDailySample(state, { date, type }) {
  return (
    selectSample(state, { date, type, source: 'manual' }) ??
    selectSample(state, { date, type, source: 'healthStore' })
  );
}

export function selectLatestWeightSample(state) {
  const latest = selectLatestRecord(state, 'healthSamples', ({ type }) => type === 'weight');
  return latest && selectDailySample(state, latest);
}

/** Returns the most recent weight in kilograms, or null. */
export function selectLatestWeightKg(state) {
  return selectLatestWeightSample(state)?.value ?? null;
}

/** Returns the date of the latest imported sample of the last month, or undefined. */
export function selectLatestImportDate(state, type) {
  const endDate = selectCurrentDate(state);
  const startDate = addDays(endDate, -INITIAL_IMPORT_DAY_COUNT);
  return selectRecordsInRange(state, 'healthSamples', startDate, endDate).findLast(
    (sample) => sample.type === type && sample.source === 'healthStore',
  )?.date;
}

export function selectStepBaseline(state, date) {
  const sample = selectSample(state, { date, type: 'steps', source: 'healthStore' });
  return { date, importedStepCount: sample?.value ?? 0 };
}

/**
 * Returns today's steps. The result is a new object: compare it with `shallowEqual`.
 * @returns {{ stepCount: number, source: 'manual' | 'healthStore' | 'pedometer' | 'none' }}
 */
export function selectCurrentSteps(state) {
  const date = selectCurrentDate(state);
  const sample = selectDailySample(state, { date, type: 'steps' });
  if (sample?.source === 'manual') return { stepCount: sample.value, source: 'manual' };

  const liveStepCount = selectLiveStepCount(state, selectStepBaseline(state, date));
  if (sample) return { stepCount: sample.value + liveStepCount, source: 'healthStore' };
  return { stepCount: liveStepCount, source: liveStepCount > 0 ? 'pedometer' : 'none' };
}
