import { formatNumber } from 'utils/format';
import { roundToStep } from 'utils/numbers';
import { formatWeight, UNITS } from 'utils/units';

const DISPLAY_PRECISION = 0.1;

/** Formats a mean with one decimal. `formatWeight` alone keeps two, as for a typed value. */
export function formatMeanWeight(weightKg, weightUnit) {
  const precisionKg = DISPLAY_PRECISION * UNITS[weightUnit].metricFactor;
  return formatWeight(roundToStep(weightKg, precisionKg), weightUnit);
}

/**
 * Returns the direction of `changeKg`, and its magnitude in the smallest part of `weightUnit`:
 * a change in stones is given in pounds.
 * @returns {{ direction: 'down' | 'up' | 'steady', amountText: string }}
 */
export function describeWeightChange(changeKg, weightUnit) {
  const { metricFactor, parts } = UNITS[weightUnit];
  const amount = roundToStep(Math.abs(changeKg) / metricFactor, DISPLAY_PRECISION);
  const amountText = `${formatNumber(amount, 1)} ${parts.at(-1).symbol}`;
  if (amount === 0) return { direction: 'steady', amountText };
  return { direction: changeKg < 0 ? 'down' : 'up', amountText };
}
