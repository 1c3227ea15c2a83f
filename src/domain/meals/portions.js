import { getFood } from 'content/foods';
import { INGREDIENTS } from 'content/meals/ingredients';
import { UNITS } from 'content/meals/units';
import { roundToStep, sumBy } from 'utils/numbers';

import { formatHouseholdMeasure } from './measures';
import { calculateNutrition } from './nutrition';

/**
 * Also a valid item of a MealLog.
 * @typedef {object} PortionedIngredient
 * @property {string} id
 * @property {string} originalId Differs from `id` for a substitute.
 * @property {string} name
 * @property {string | null} state
 * @property {number} grams
 * @property {string} measure
 * @property {number} kcal
 * @property {number} proteinGrams
 * @property {number} fibreGrams
 */

const ROUNDING_STEP_GRAMS = 5;
const COARSE_STEP_KCAL = 8;

function createScalableLine(line) {
  const { foodName, measure } = INGREDIENTS[line.id];
  const food = getFood(foodName);
  const kcalPerGram = food.kcalPer100g / 100;
  const stepGrams = UNITS[measure.unit]?.isIndivisible ? measure.grams : ROUNDING_STEP_GRAMS;
  return { ...line, food, kcalPerGram, stepGrams, stepKcal: stepGrams * kcalPerGram };
}

/** Returns the position in every `gramsRange` (0 small, 1 large) at which `lines` sum to `kcal`. */
function solveScale(lines, kcal) {
  const smallKcal = sumBy(lines, (line) => line.gramsRange[0] * line.kcalPerGram);
  const largeKcal = sumBy(lines, (line) => line.gramsRange[1] * line.kcalPerGram);
  return (kcal - smallKcal) / (largeKcal - smallKcal);
}

function calculateRoundedGrams({ gramsRange: [smallGrams, largeGrams], stepGrams }, scale) {
  const grams = smallGrams + (largeGrams - smallGrams) * scale;
  return Math.max(stepGrams, roundToStep(grams, stepGrams));
}

// Lines with a coarse step (a slice, an egg, 5 g of oil) are rounded one at a time, coarsest first,
// so that the remaining lines compensate for each rounding error.
function calculateGramsById(lines, targetKcal) {
  const sortedLines = [...lines].sort((first, second) => second.stepKcal - first.stepKcal);
  const gramsById = {};
  let remainingKcal = targetKcal;
  let scale = solveScale(sortedLines, remainingKcal);

  sortedLines.forEach((line, index) => {
    gramsById[line.id] = calculateRoundedGrams(line, scale);
    remainingKcal -= gramsById[line.id] * line.kcalPerGram;
    if (line.stepKcal >= COARSE_STEP_KCAL) {
      scale = solveScale(sortedLines.slice(index + 1), remainingKcal);
    }
  });
  return gramsById;
}

/**
 * Scales substituted recipe `lines` to `targetKcal`. Nutrition follows the rounded amounts.
 * @returns {PortionedIngredient[]}
 */
export function scaleIngredients(lines, targetKcal) {
  const scalableLines = lines.map(createScalableLine);
  const gramsById = calculateGramsById(scalableLines, targetKcal);

  return scalableLines.map(({ id, originalId, food }) => {
    const { name, state = null, measure } = INGREDIENTS[id];
    const grams = gramsById[id];
    return {
      id,
      originalId,
      name,
      state,
      grams,
      measure: formatHouseholdMeasure(measure, grams),
      ...calculateNutrition(food, grams),
    };
  });
}
