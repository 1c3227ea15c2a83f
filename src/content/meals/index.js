import { DINNERS } from './dinners';
import { FIRST_MEALS } from './firstMeals';
import { SNACKS } from './snacks';

/**
 * A string, or strings by ingredient ID, of which the one whose ingredient is in use applies. A
 * method step with no such ingredient is left out. `{id}` stands for the `shortName` of whichever
 * ingredient is in use for the line that starts with `id`.
 * @typedef {string | Record<string, string>} RecipeText
 */

/**
 * @typedef {object} Recipe
 * @property {number} id Stored in logs and swaps, so it never changes.
 * @property {RecipeText} name
 * @property {number} minutes
 * @property {Record<string, [number, number]>[]} lines Each line lists alternative ingredients in
 *   order of preference, with their approximate grams on a 1,200 kcal and a 3,000 kcal day.
 * @property {string[]} seasonings Unweighed, and too slight to count.
 * @property {RecipeText[]} method
 */

/**
 * Each list is in rotation order.
 * @type {Record<string, Recipe[]>}
 */
export const RECIPES_BY_SLOT = { first: FIRST_MEALS, dinner: DINNERS, snack: SNACKS };

/** @returns {Recipe | undefined} */
export function findRecipe({ mealId, slot }) {
  return RECIPES_BY_SLOT[slot].find(({ id }) => id === mealId);
}
