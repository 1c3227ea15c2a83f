import { addDays } from 'utils/dates';
import { UNITS } from 'utils/units';

/** The count that fills the steps ring. It is a guide, and no part of the plan. */
export const DAILY_STEP_GUIDE = 7000;

/** Today included. Health Connect allows no more than this before the first grant. */
export const INITIAL_IMPORT_DAY_COUNT = 30;
const MAX_IMPORT_DAY_COUNT = 120;

// `overlapDayCount` days are read again, because a watch syncs late and a weight can be corrected.
const IMPORT_RULES = {
  steps: { unit: 'steps', fractionDigits: 0, overlapDayCount: 7 },
  weight: { unit: 'kg', fractionDigits: 2, overlapDayCount: 30 },
};

/** @returns {import('./types').HealthSample} */
export function createHealthSample({ date, type, source, value }) {
  return { id: `${date}:${type}:${source}`, date, type, source, value };
}

/**
 * Returns one sample of `type` per date, from `samples` sorted by date. A manual entry wins over
 * the health store's.
 */
export function resolveDailySamples(samples, type) {
  const samplesByDate = new Map();
  for (const sample of samples) {
    if (sample.type !== type) continue;
    if (sample.source === 'manual' || !samplesByDate.has(sample.date))
      samplesByDate.set(sample.date, sample);
  }
  return [...samplesByDate.values()];
}

/**
 * Returns a sample for the last valid reading of each date, from `readings` sorted by time. Health
 * stores report a day without data as 0, so 0 is not a valid reading.
 */
export function createImportedSamples(readings, type) {
  const { unit, fractionDigits } = IMPORT_RULES[type];
  const { min, max } = UNITS[unit];
  const samplesByDate = new Map();
  for (const reading of readings) {
    const { date } = reading;
    const value = Number(reading.value.toFixed(fractionDigits));
    if (value > 0 && value >= min && value <= max)
      samplesByDate.set(date, createHealthSample({ date, type, source: 'healthStore', value }));
  }
  return [...samplesByDate.values()];
}

function getLaterDate(date, otherDate) {
  return date > otherDate ? date : otherDate;
}

/** Returns the dates to read, both inclusive. `cursorDate` is null before the first import. */
export function getImportRange({ cursorDate, currentDate }) {
  // The cursor is in the future after the device's clock has been corrected.
  const startDate =
    cursorDate === null || cursorDate > currentDate
      ? addDays(currentDate, 1 - INITIAL_IMPORT_DAY_COUNT)
      : getLaterDate(cursorDate, addDays(currentDate, 1 - MAX_IMPORT_DAY_COUNT));
  return { startDate, endDate: currentDate };
}

/**
 * Returns the first date of the next import. Only `samples` advance the cursor, because iOS reports
 * a denied read as empty: those dates are imported once access is granted.
 */
export function getNextCursorDate({ type, startDate, samples }) {
  if (samples.length === 0) return startDate;
  return getLaterDate(startDate, addDays(samples.at(-1).date, -IMPORT_RULES[type].overlapDayCount));
}
