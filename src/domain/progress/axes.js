import { formatNumber } from 'utils/format';
import { UNITS } from 'utils/units';

/** @typedef {{ value: number, label: string }} Tick `value` is in the unit of the samples. */

const MIN_INTERVAL_COUNT = 2;
const MAX_INTERVAL_COUNT = 4;
const STEP_COUNT_INTERVALS = [500, 1000, 2000, 2500, 5000, 10_000, 25_000, 50_000];

// In the unit's smallest part. Those of `st` divide a stone or are multiples of one.
const WEIGHT_INTERVALS = {
  kg: [0.5, 1, 2, 5, 10, 20, 50, 100],
  lb: [1, 2, 5, 10, 20, 50, 100, 200],
  st: [1, 2, 7, 14, 28, 70, 140, 280],
};

/** Returns ascending multiples of the smallest of `intervals` that covers `values` in few ticks. */
function listTickValues(values, intervals) {
  const getFirstIndex = (interval) => Math.floor(Math.min(...values) / interval);
  const countIntervals = (interval) =>
    Math.ceil(Math.max(...values) / interval) - getFirstIndex(interval);
  const interval =
    intervals.find((candidate) => countIntervals(candidate) <= MAX_INTERVAL_COUNT) ??
    intervals.at(-1);

  // Values that all lie on one tick are centred, unless that needs a negative tick.
  const intervalCount = countIntervals(interval);
  const firstIndex = Math.max(0, getFirstIndex(interval) - (intervalCount === 0 ? 1 : 0));
  const length = Math.max(intervalCount, MIN_INTERVAL_COUNT) + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * interval);
}

/** Formats `total`, a count of the smallest of `parts`: '66.5', '10 st' or '10 st 7'. */
function formatWeightTick(total, [{ size, symbol }]) {
  if (size === 1) return formatNumber(total, 1);
  const wholeText = `${Math.floor(total / size)} ${symbol}`;
  return total % size === 0 ? wholeText : `${wholeText} ${total % size}`;
}

/**
 * Returns ticks that cover the non-empty `weightsKg` at round numbers of `weightUnit`.
 * @returns {Tick[]}
 */
export function listWeightTicks(weightsKg, weightUnit) {
  const { metricFactor, parts } = UNITS[weightUnit];
  // Without rounding, the conversion error of a whole number of pounds would add a tick.
  const totals = weightsKg.map((weightKg) => Number((weightKg / metricFactor).toFixed(3)));
  return listTickValues(totals, WEIGHT_INTERVALS[weightUnit]).map((total) => ({
    value: total * metricFactor,
    label: formatWeightTick(total, parts),
  }));
}

/**
 * Returns ticks from zero that cover `stepCounts`.
 * @returns {Tick[]}
 */
export function listStepTicks(stepCounts) {
  return listTickValues([0, ...stepCounts], STEP_COUNT_INTERVALS).map((value) => ({
    value,
    label: formatNumber(value),
  }));
}
