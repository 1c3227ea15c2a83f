import FOOD_TABLE from './foods.generated.json';

/**
 * Nutrition comes from USDA SR28 through scripts/foods/generate.js.
 * @typedef {object} Food
 * @property {string} name Unique within the table.
 * @property {number} kcalPer100g
 * @property {number} proteinPer100g
 * @property {number | null} fibrePer100g Null where SR28 has no measurement.
 * @property {{ label: string, grams: number }[]} servings The most usual serving is first.
 * @property {string[]} synonyms
 * @property {boolean} isStaple Ranks above other foods that match a query equally well.
 */

/** @returns {Food} */
export function getFood(name) {
  const [kcalPer100g, proteinPer100g, fibrePer100g, servings, synonyms, isStaple] =
    FOOD_TABLE[name];
  return {
    name,
    kcalPer100g,
    proteinPer100g,
    fibrePer100g,
    servings: servings.map(([label, grams]) => ({ label, grams })),
    synonyms,
    isStaple: isStaple === 1,
  };
}

/** @returns {Food[]} */
export function listFoods() {
  return Object.keys(FOOD_TABLE).map(getFood);
}

export function hasFood(name) {
  return Object.hasOwn(FOOD_TABLE, name);
}
