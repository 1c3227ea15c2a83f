/** @type {Record<string, import('./index').Ingredient>} */
export const BAKERY = {
  bread: {
    name: 'Wholemeal bread',
    foodName: 'Wholemeal bread',
    measure: { unit: 'wholeSlice', grams: 40 },
    pack: { unit: 'loaf', grams: 800 },
    contains: 'gluten',
    substituteId: 'glutenFreeBread',
  },
  ryeBread: {
    name: 'Dark rye bread',
    shortName: 'rye',
    foodName: 'Rye bread',
    measure: { unit: 'wholeSlice', grams: 50 },
    pack: { unit: 'loaf', grams: 500 },
    contains: 'gluten',
    substituteId: 'glutenFreeBread',
  },
  // Most gluten-free loaves are bound with egg white.
  glutenFreeBread: {
    name: 'Gluten-free bread',
    shortName: 'toast',
    foodName: 'Gluten-free bread',
    measure: { unit: 'wholeSlice', grams: 40 },
    pack: { unit: 'loaf', grams: 480 },
    contains: 'egg',
    substituteId: 'eggFreeBread',
  },
  eggFreeBread: {
    name: 'Gluten-free, egg-free bread',
    shortName: 'toast',
    foodName: 'Gluten-free bread',
    measure: { unit: 'wholeSlice', grams: 40 },
    pack: { unit: 'loaf', grams: 480 },
  },
  wrap: {
    name: 'Wholemeal wrap',
    shortName: 'wrap',
    foodName: 'Tortilla wrap, wholemeal',
    measure: { unit: 'wrap', grams: 60 },
    pack: { unit: 'item', grams: 60 },
    contains: 'gluten',
    substituteId: 'cornTortillas',
  },
  cornTortillas: {
    name: 'Gluten-free corn tortillas',
    shortName: 'tacos',
    foodName: 'Corn tortilla',
    measure: { unit: 'tortilla', grams: 30 },
    pack: { unit: 'item', grams: 30 },
  },
};
