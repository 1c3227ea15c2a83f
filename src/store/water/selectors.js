import { hasFluidLimit } from 'domain/profile';
import { selectProfile } from 'store/programme/selectors';
import { selectRecordsOnDate } from 'store/records/selectors';
import { sumBy } from 'utils/numbers';

export function selectWaterTotalMl(state, date) {
  return sumBy(selectRecordsOnDate(state, 'waterLogs', date), (waterLog) => waterLog.ml);
}

/** Returns the newest WaterLog of `date`, or undefined. */
export function selectLastWaterLog(state, date) {
  return selectRecordsOnDate(state, 'waterLogs', date).at(-1);
}

/** With a fluid limit, screens show the total without the target. */
export function selectHasFluidLimit(state) {
  return hasFluidLimit(selectProfile(state));
}
