import { BAKERY } from './bakery';
import { CHILLED } from './chilled';
import { CUPBOARD } from './cupboard';
import { FRESH_PRODUCE } from './freshProduce';
import { FROZEN } from './frozen';
import { GRAINS } from './grains';
import { MEAT_AND_FISH } from './meatAndFish';
import { TINS } from './tins';

/**
 * @typedef {object} Ingredient
 * @property {string} name
 * @property {string} [shortName] Replaces a `{placeholder}` in a recipe's name or method.
 * @property {string} foodName The row of content/foods that supplies its nutrition.
 * @property {string} [state] How it is weighed, such as 'raw', 'cooked', 'dry' or 'drained'.
 * @property {{ unit: string, grams: number }} measure One household measure; see ../units.js.
 * @property {{ unit: string, grams: number }} pack The smallest amount on a shopping list.
 * @property {'meat' | 'fish' | 'dairy' | 'gluten' | 'nuts' | 'egg'} [contains]
 * @property {string} [substituteId] Replaces it weight for weight when `contains` is avoided.
 */

export const AISLES = [
  { name: 'Fruit and vegetables', ingredients: FRESH_PRODUCE },
  { name: 'Meat and fish', ingredients: MEAT_AND_FISH },
  { name: 'Chilled', ingredients: CHILLED },
  { name: 'Bakery', ingredients: BAKERY },
  { name: 'Tins and jars', ingredients: TINS },
  { name: 'Grains and pulses', ingredients: GRAINS },
  { name: 'Store cupboard', ingredients: CUPBOARD },
  { name: 'Frozen', ingredients: FROZEN },
];

/** @type {Record<string, Ingredient>} */
export const INGREDIENTS = Object.assign({}, ...AISLES.map((aisle) => aisle.ingredients));
