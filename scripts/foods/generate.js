// Joins foods.csv and dishes.csv with USDA SR28 and writes the app's food table.
// With --review, also prints each name beside its kcal and its USDA description or recipe.

import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parse } from 'csv-parse/sync';

import { getUsdaFood } from './usda.js';

const OUTPUT_PATH = 'src/content/foods/foods.generated.json';

function readCsv(fileName) {
  return parse(readFileSync(new URL(fileName, import.meta.url)), { columns: true });
}

/** Parses 'label=grams|label=grams' into [label, grams] pairs. */
function parseAmounts(text) {
  return text.split('|').map((entry) => {
    const [label, grams] = entry.split('=');
    if (!(Number(grams) > 0)) throw new Error(`Expected label=grams, received "${entry}"`);
    return [label, Number(grams)];
  });
}

/** Returns nutrients per 100 g. An empty `cookedGrams` means that cooking loses no water. */
function calculateDishNutrients({ name, recipe, cookedGrams }, foodsByName) {
  const totals = { kcal: 0, proteinGrams: 0, fibreGrams: 0 };
  const amounts = parseAmounts(recipe);
  const totalGrams = Number(cookedGrams) || amounts.reduce((sum, [, grams]) => sum + grams, 0);

  for (const [foodName, grams] of amounts) {
    const food = foodsByName.get(foodName);
    if (!food) throw new Error(`Recipe of "${name}" uses "${foodName}" before its definition`);
    for (const nutrient of Object.keys(totals)) {
      totals[nutrient] += ((food.nutrients[nutrient] ?? 0) * grams) / totalGrams;
    }
  }
  return totals;
}

function buildFoods() {
  const foodsByName = new Map();
  const addFood = (food) => {
    if (foodsByName.has(food.name)) throw new Error(`Duplicate food name "${food.name}"`);
    foodsByName.set(food.name, food);
  };

  for (const row of readCsv('foods.csv')) addFood({ ...row, ...getUsdaFood(row.usdaId) });
  for (const row of readCsv('dishes.csv')) {
    addFood({
      ...row,
      description: row.recipe,
      nutrients: calculateDishNutrients(row, foodsByName),
    });
  }
  return [...foodsByName.values()];
}

function roundGrams(grams) {
  return grams === null ? null : Number(grams.toFixed(1));
}

/** Serialises a food in the column order that src/content/foods/index.js reads. */
function formatTableEntry({ name, nutrients, servings, synonyms, isStaple }) {
  const columns = [
    Math.round(nutrients.kcal),
    roundGrams(nutrients.proteinGrams),
    roundGrams(nutrients.fibreGrams),
    parseAmounts(servings),
    synonyms === '' ? [] : synonyms.split('|'),
    isStaple === 'yes' ? 1 : 0,
  ];
  return `${JSON.stringify(name)}:${JSON.stringify(columns)}`;
}

const { values: options } = parseArgs({ options: { review: { type: 'boolean' } } });
const foods = buildFoods();
writeFileSync(OUTPUT_PATH, `{\n${foods.map(formatTableEntry).join(',\n')}\n}\n`);

if (options.review) {
  for (const food of foods)
    console.log(`${food.name}\t${Math.round(food.nutrients.kcal)}\t${food.description}`);
}
console.log(`Wrote ${foods.length} foods to ${OUTPUT_PATH}`);
