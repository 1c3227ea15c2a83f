import { getFood, listFoods } from './index';

test('has at least 550 foods', () => {
  expect(listFoods().length).toBeGreaterThanOrEqual(550);
});

test('returns the SR28 nutrition and the servings of a food', () => {
  expect(getFood('Apple')).toMatchObject({
    kcalPer100g: 52,
    proteinPer100g: 0.3,
    fibrePer100g: 2.4,
    servings: expect.arrayContaining([{ label: '1 medium', grams: 150 }]),
  });
});

test('computes a dish from its recipe and cooked weight', () => {
  const expectedKcal = Math.round((40 * 379 + 225 * 50) / 240);

  expect(getFood('Porridge with milk').kcalPer100g).toBe(expectedKcal);
});

test('keeps unmeasured fibre as null', () => {
  expect(getFood('Tempeh').fibrePer100g).toBeNull();
});

test('has no serving above 1,000 kcal', () => {
  const implausibleFoods = listFoods().filter(({ kcalPer100g, servings }) =>
    servings.some(({ grams }) => (kcalPer100g * grams) / 100 > 1000),
  );

  expect(implausibleFoods).toEqual([]);
});
