import { formatList } from 'utils/format';
import { sumBy } from 'utils/numbers';

import { calculateNutrition } from './meals/nutrition';

/** @typedef {import('./types').MealLog['items'][number]} MealItem */

// Together, these keep a MealLog under the server's limit of 16 KB a record.
export const MAX_ITEM_COUNT = 30;
const MAX_ITEM_NAME_LENGTH = 100;

const MAX_LISTED_NAME_COUNT = 3;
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

/** Returns whole grams of protein and fibre, and the number of `items` that lack either value. */
export function sumNutrients(items) {
  const sumField = (field) => Math.round(sumBy(items, (item) => item[field] ?? 0));
  const isIncomplete = (item) => NUTRIENT_FIELDS.some((field) => item[field] === undefined);
  return {
    proteinGrams: sumField('proteinGrams'),
    fibreGrams: sumField('fibreGrams'),
    incompleteItemCount: items.filter(isIncomplete).length,
  };
}

/**
 * Returns `grams` of a `food` from the food table. Unmeasured fibre is omitted.
 * @returns {MealItem}
 */
export function createFoodItem(food, grams) {
  const { fibreGrams, ...nutrition } = calculateNutrition(food, grams);
  return {
    name: food.name,
    grams,
    ...nutrition,
    ...(food.fibrePer100g !== null && { fibreGrams }),
  };
}

/** Returns the name of a MealLog of `items`: 'Tea and Toast', or 'Tea, Toast and 2 more'. */
export function formatItemNames(items) {
  const names = items.map((item) => item.name);
  if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(names);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return formatList([...listedNames, `${names.length - listedNames.length} more`]);
}

/** Returns the latest item of each name in `logs`, newest first. Planned meals are excluded. */
export function listRecentItems(logs) {
  const items = logs
    .filter((log) => log.approved && log.source !== 'plan')
    .sort((first, second) => second.createdAt - first.createdAt)
    .flatMap((log) => log.items);
  const itemsByName = new Map();
  for (const item of items) {
    const name = item.name.toLowerCase();
    if (!itemsByName.has(name)) itemsByName.set(name, item);
  }
  return [...itemsByName.values()];
}
