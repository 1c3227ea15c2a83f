import { findRecipe } from 'content/meals';
import { INGREDIENTS } from 'content/meals/ingredients';
import { sumBy } from 'utils/numbers';

import { scaleItem, sumNutrients } from '../mealItems';
import { formatHouseholdMeasure } from './measures';
import { applySubstitutions } from './substitution';

/** Returns the fields of a MealLog for `fraction` of `meal`, a PlannedMeal for `avoidedFoods`. */
export function createPlanLogDetails({ meal, avoidedFoods, fraction = 1 }) {
  return {
    source: 'plan',
    name: meal.name,
    slot: meal.slot,
    mealId: meal.mealId,
    avoidedFoods,
    items: meal.ingredients.map(({ name, grams, kcal, proteinGrams, fibreGrams }) =>
      scaleItem({ name, grams, kcal, proteinGrams, fibreGrams }, fraction),
    ),
  };
}

/** Returns the first of a day's `logs` that records a known recipe for `slot`, or undefined. */
export function findSlotLog(logs, slot) {
  return logs.find((log) => log.slot === slot && findRecipe(log));
}

function describeLoggedItem(item, lines) {
  const ingredient = lines.map(({ id }) => INGREDIENTS[id]).find(({ name }) => name === item.name);
  if (!ingredient || item.grams === null) return { ...item, state: null, measure: null };
  return {
    ...item,
    state: ingredient.state ?? null,
    measure: formatHouseholdMeasure(ingredient.measure, item.grams),
  };
}

/**
 * Returns the meal of a `plan` MealLog as it was eaten, independent of the current target and
 * profile. It has the fields of a PlannedMeal, except that `ingredients` holds only the IDs that
 * the picture needs, and `loggedItems` holds the amounts.
 */
export function createEatenMeal(log) {
  const recipe = findRecipe(log);
  const { method, lines } = applySubstitutions(recipe, log.avoidedFoods ?? []);
  const { proteinGrams, fibreGrams } = sumNutrients(log.items);

  return {
    mealId: log.mealId,
    slot: log.slot,
    name: log.name,
    minutes: recipe.minutes,
    ingredients: lines.map(({ id, originalId }) => ({ id, originalId })),
    loggedItems: log.items.map((item) => describeLoggedItem(item, lines)),
    seasonings: recipe.seasonings,
    method,
    portionGrams: Math.round(sumBy(log.items, (item) => item.grams ?? 0)),
    kcal: log.kcalTotal,
    proteinGrams,
    fibreGrams,
  };
}
