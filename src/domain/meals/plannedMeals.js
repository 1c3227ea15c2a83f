import { findRecipe, RECIPES_BY_SLOT } from 'content/meals';
import { sumBy } from 'utils/numbers';

import { scaleIngredients } from './portions';
import { getPlannedMealId, listSwapMealIds } from './rotation';
import { applySubstitutions } from './substitution';

/**
 * @typedef {object} MealDay
 * @property {string} date
 * @property {number} kcalTarget
 * @property {import('../types').Profile['avoidedFoods']} avoidedFoods
 * @property {(date: string, slot: string) => number | undefined} getSwappedMealId
 */

/**
 * The slot's time comes from `listMealSlots` in domain/eatingWindow.js.
 * @typedef {object} PlannedMeal
 * @property {number} mealId
 * @property {import('../eatingWindow').MealSlot} slot
 * @property {string} name
 * @property {number} minutes
 * @property {import('./portions').PortionedIngredient[]} ingredients
 * @property {string[]} seasonings
 * @property {string[]} method
 * @property {number} portionGrams The sum of the ingredients as weighed.
 * @property {number} kcal
 * @property {number} proteinGrams
 * @property {number} fibreGrams
 */

const TARGET_SHARE_BY_SLOT = { first: 0.4, dinner: 0.42, snack: 0.18 };

/**
 * Returns meal `mealId` of `slot`, portioned to the slot's share of the day's `kcalTarget`. Each
 * meal is portioned alone, so a swap never changes the day's other meals.
 * @returns {PlannedMeal}
 */
export function createPlannedMeal({ mealId, slot, kcalTarget, avoidedFoods }) {
  const recipe = findRecipe({ mealId, slot });
  const { name, method, lines } = applySubstitutions(recipe, avoidedFoods);
  const ingredients = scaleIngredients(lines, kcalTarget * TARGET_SHARE_BY_SLOT[slot]);
  const sumField = (field) => Math.round(sumBy(ingredients, (ingredient) => ingredient[field]));

  return {
    mealId,
    slot,
    name,
    minutes: recipe.minutes,
    ingredients,
    seasonings: recipe.seasonings,
    method,
    portionGrams: sumField('grams'),
    kcal: sumField('kcal'),
    proteinGrams: sumField('proteinGrams'),
    fibreGrams: sumField('fibreGrams'),
  };
}

/**
 * Returns the first meal, dinner and snack of `day`.
 * @param {MealDay} day
 */
export function listPlannedMeals(day) {
  return Object.keys(RECIPES_BY_SLOT).map((slot) =>
    createPlannedMeal({ ...day, slot, mealId: getPlannedMealId({ ...day, slot }) }),
  );
}

/**
 * Returns the meals that may replace the one in `slot`, portioned for `day`.
 * @param {MealDay} day
 */
export function listSwapOptions(day, slot) {
  return listSwapMealIds({ ...day, slot }).map((mealId) =>
    createPlannedMeal({ ...day, slot, mealId }),
  );
}
