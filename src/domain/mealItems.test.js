import {
  createFoodItem,
  formatItemNames,
  listRecentItems,
  resizeItem,
  sumNutrients,
  validateItemName,
} from './mealItems';

const ITEM = { name: 'Flapjack', grams: 100, kcal: 200, proteinGrams: 6, fibreGrams: 4 };

test('resizing scales kcal, protein and fibre', () => {
  expect(resizeItem(ITEM, 150)).toEqual({
    ...ITEM,
    grams: 150,
    kcal: 300,
    proteinGrams: 9,
    fibreGrams: 6,
  });
});

test('a first weight changes no nutrition and adds none', () => {
  const item = { name: 'Cake', grams: null, kcal: 300 };

  expect(resizeItem(item, 80)).toStrictEqual({ ...item, grams: 80 });
});

test('nutrient totals count the items without values', () => {
  expect(sumNutrients([ITEM, ITEM, { name: 'Cake', grams: null, kcal: 300 }])).toEqual({
    proteinGrams: 12,
    fibreGrams: 8,
    incompleteItemCount: 1,
  });
});

test('a table food with unmeasured fibre has no fibre value', () => {
  const food = { name: 'Tempeh', kcalPer100g: 192, proteinPer100g: 20, fibrePer100g: null };

  expect(createFoodItem(food, 50)).toStrictEqual({
    name: 'Tempeh',
    grams: 50,
    kcal: 96,
    proteinGrams: 10,
  });
});

test.each([
  ['   ', 'Enter a name for this food.'],
  ['a'.repeat(101), 'Use up to 100 characters.'],
  [` ${'a'.repeat(100)} `, true],
])('validates item name %#', (text, expected) => {
  expect(validateItemName(text)).toBe(expected);
});

test('abbreviates the names of more than three items', () => {
  const items = ['Tea', 'Toast', 'Jam', 'Egg'].map((name) => ({ name }));

  expect(formatItemNames(items)).toBe('Tea, Toast and 2 more');
});

test('recent items are the latest of each name, without planned meals', () => {
  const logs = [
    ['manual', { name: 'tea', kcal: 10 }],
    ['photo', { name: 'Toast', kcal: 90 }],
    ['manual', { name: 'Tea', kcal: 20 }],
    ['plan', { name: 'Oats', kcal: 150 }],
  ].map(([source, item], createdAt) => ({ source, items: [item], createdAt, approved: true }));

  expect(listRecentItems(logs)).toEqual([
    { name: 'Tea', kcal: 20 },
    { name: 'Toast', kcal: 90 },
  ]);
});
