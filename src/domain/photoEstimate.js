import { capitalizeText } from 'utils/format';
import { sumBy } from 'utils/numbers';

const MIN_MEAN_CONFIDENCE = 0.5;
// Absorbs floating-point error in a sum whose exact mean is the threshold.
const CONFIDENCE_TOLERANCE = 1e-9;

/** Returns whether the estimated `items` are certain enough to review. */
export function isEstimateUsable(items) {
  if (items.length === 0) return false;
  const meanConfidence = sumBy(items, (item) => item.confidence) / items.length;
  return meanConfidence >= MIN_MEAN_CONFIDENCE - CONFIDENCE_TOLERANCE;
}

/** Converts estimated `items` to those of a MealLog. */
export function createMealItems(items) {
  return items.map(({ name, grams, kcal }) => ({ name: capitalizeText(name), grams, kcal }));
}
