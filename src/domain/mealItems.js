import { sumBy } from 'utils/numbers';

/** @typedef {import('./types').MealLog['items'][number]} MealItem */

// Together, these keep a MealLog under the server's limit of 16 KB a record.
export const MAX_ITEM_COUNT = 30;
const MAX_ITEM_NAME_LENGTH = 100;

const NUTRIENT_FIELDS = ['proteinGrams', 'fibreGrams'];

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

export function normalizeItemName(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns true, or the message to show beside the field. */
export function validateItemName(text) {
  const { length } = normalizeItemName(text);
  if (length === 0) return 'Enter a name for this food.';
  return length <= MAX_ITEM_NAME_LENGTH || `Use up to ${MAX_ITEM_NAME_LENGTH} characters.`;
}

/**
 * Returns `item` multiplied by `factor`. An unknown weight or nutrient stays unknown.
 * @returns {MealItem}
 */
export function scaleItem(item, factor) {
  const nutrients = NUTRIENT_FIELDS.filter((field) => item[field] !== undefined).map((field) => [
    field,
    roundToTenth(item[field] * factor),
  ]);
  return {
    ...item,
    grams: item.grams === null ? null : roundToTenth(item.grams * factor),
    kcal: Math.round(item.kcal * factor),
    ...Object.fromEntries(nutrients),
  };
}

/** Returns `item` at the weight `grams`. If either weight is null, its nutrition is unchanged. */
export function resizeItem(item, grams) {
  const factor = item.grams && grams ? grams / item.grams : 1;
  return { ...scaleItem(item, factor), grams };
}

export function sumItemKcal(items) {
  return sumBy(items, (item) => item.kcal);
}
