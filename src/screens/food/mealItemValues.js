import { normalizeItemName, resizeItem } from 'domain/mealItems';
import { describeAcceptedRange, getQuantityTexts, parseQuantity } from 'utils/units';

/**
 * The form value of one item. Every change of weight scales from `basis`, so that rounding does not
 * accumulate between keystrokes.
 * @typedef {object} ItemValue
 * @property {string} name
 * @property {string} grams Blank for an unknown weight.
 * @property {[string]} kcal The texts of a QuantityField.
 * @property {import('domain/mealItems').MealItem} basis
 */

export function createBlankItemValue(name = '') {
  return { name, grams: '', kcal: [''], basis: { name, grams: null, kcal: 0 } };
}

/** @returns {ItemValue[]} */
export function createItemValues(items) {
  return items.map((item) => ({
    name: item.name,
    grams: getQuantityTexts(item.grams, 'g')[0],
    kcal: getQuantityTexts(item.kcal, 'kcal'),
    basis: item,
  }));
}

/** Returns `basis` at the typed weight, or with its own nutrition while that text is invalid. */
export function resizeBasis({ basis, grams }) {
  return resizeItem(basis, parseQuantity([grams], 'g'));
}

/** Returns the items of a MealLog from validated `values`. */
export function parseItemValues(values) {
  return values.map((value) => ({
    ...resizeBasis(value),
    name: normalizeItemName(value.name),
    kcal: Math.round(parseQuantity(value.kcal, 'kcal') ?? 0),
  }));
}

export function validateOptionalGrams(text) {
  return text.trim() === '' || parseQuantity([text], 'g') !== null || describeAcceptedRange('g');
}
