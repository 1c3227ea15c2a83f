import { AISLES } from 'content/meals/ingredients';
import { capitalizeText } from 'utils/format';

import { formatPurchaseAmount } from './measures';

/**
 * `amount` is what to buy and `grams` what the meals use. Both are null for a seasoning.
 * @typedef {{ id: string, name: string, amount: string | null, grams: number | null }} ShoppingItem
 */

const SEASONING_AISLE_NAME = 'Herbs and flavourings';

function sumGramsById(meals) {
  const gramsById = {};
  for (const { id, grams } of meals.flatMap((meal) => meal.ingredients)) {
    gramsById[id] = (gramsById[id] ?? 0) + grams;
  }
  return gramsById;
}

function listAisleItems(ingredients, gramsById) {
  return Object.entries(ingredients)
    .filter(([id]) => id in gramsById)
    .map(([id, { name, pack }]) => ({
      id,
      name,
      amount: formatPurchaseAmount(pack, gramsById[id]),
      grams: gramsById[id],
    }));
}

function listSeasoningItems(meals) {
  const seasonings = [...new Set(meals.flatMap((meal) => meal.seasonings))].sort();
  return seasonings.map((id) => ({ id, name: capitalizeText(id), amount: null, grams: null }));
}

/**
 * Returns everything that `meals` need, by aisle, without empty aisles.
 * @param {import('./plannedMeals').PlannedMeal[]} meals
 * @returns {{ aisle: string, items: ShoppingItem[] }[]}
 */
export function createShoppingList(meals) {
  const gramsById = sumGramsById(meals);
  return [
    ...AISLES.map(({ name, ingredients }) => ({
      aisle: name,
      items: listAisleItems(ingredients, gramsById),
    })),
    { aisle: SEASONING_AISLE_NAME, items: listSeasoningItems(meals) },
  ].filter(({ items }) => items.length > 0);
}

/** Formats the `sections` of a shopping list as plain text for sharing. */
export function formatShoppingList(sections, title) {
  const formatItem = ({ name, amount }) => (amount === null ? `- ${name}` : `- ${name}: ${amount}`);
  const paragraphs = sections.map(({ aisle, items }) =>
    [aisle, ...items.map(formatItem)].join('\n'),
  );
  return [title, ...paragraphs].join('\n\n');
}
