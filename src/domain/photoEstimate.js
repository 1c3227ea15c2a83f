import { capitalizeText, formatList } from 'utils/format';
import { sumBy } from 'utils/numbers';

const MIN_MEAN_CONFIDENCE = 0.5;
// Absorbs floating-point error in a sum whose exact mean is the threshold.
const CONFIDENCE_TOLERANCE = 1e-9;
const MAX_NAMED_ITEM_COUNT = 2;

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

/** Names a meal after its first items: 'Salmon, Broccoli and 2 more'. */
export function createMealName(items) {
  const names = items.slice(0, MAX_NAMED_ITEM_COUNT).map((item) => item.name);
  const otherCount = items.length - names.length;
  return formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names);
}
