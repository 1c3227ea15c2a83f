import { COLD_FIRST_MEAL_LAYOUTS } from './coldFirstMeals';
import { DINNER_LAYOUTS } from './dinners';
import { HOT_FIRST_MEAL_LAYOUTS } from './hotFirstMeals';
import { SNACK_LAYOUTS } from './snacks';

/**
 * Copies of one motif. Copies that overlap belong in separate groups.
 * @typedef {object} Group
 * @property {string} [line] The `originalId` of the recipe line whose ingredient is drawn.
 * @property {Record<string, string>} [motifs] Overrides the default motif, by ingredient ID.
 * @property {string} [motif] A fixed motif, for food that is never substituted.
 * @property {import('../placements').Placement[]} at
 */

/**
 * By meal ID. Groups are listed back to front.
 * @type {Record<number, () => { vessel: import('../layers').Layer[], groups: Group[] }>}
 */
export const LAYOUTS = {
  ...COLD_FIRST_MEAL_LAYOUTS,
  ...HOT_FIRST_MEAL_LAYOUTS,
  ...DINNER_LAYOUTS,
  ...SNACK_LAYOUTS,
};
