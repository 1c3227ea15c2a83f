import { resolveDailySamples } from 'domain/healthSamples';
import { selectLatestRecord, selectRecordsOnDate } from 'store/records/selectors';

/** Returns the most recent weight in kilograms, or null. */
export function selectLatestWeightKg(state) {
  const latest = selectLatestRecord(state, 'healthSamples', ({ type }) => type === 'weight');
  if (!latest) return null;
  return resolveDailySamples(selectRecordsOnDate(state, 'healthSamples', latest.date), 'weight')[0]
    .value;
}
