/** @type {Record<string, import('./index').Ingredient>} */
export const FROZEN = {
  edamame: {
    name: 'Shelled edamame beans',
    foodName: 'Edamame',
    state: 'cooked',
    measure: { unit: 'handful', grams: 50 },
    pack: { unit: 'bag', grams: 400 },
  },
  peas: {
    name: 'Peas',
    foodName: 'Peas, frozen',
    state: 'frozen',
    measure: { unit: 'heapedSpoon', grams: 27 },
    pack: { unit: 'bag', grams: 500 },
  },
};
