import { calculateNutrientGoals, calculateNutrition } from './nutrition';

const FOOD = { kcalPer100g: 200, proteinPer100g: 10.2, fibrePer100g: 2.4 };

test('scales nutrition to the given grams', () => {
  expect(calculateNutrition(FOOD, 150)).toEqual({ kcal: 300, proteinGrams: 15.3, fibreGrams: 3.6 });
});

test('counts unmeasured fibre as zero', () => {
  expect(calculateNutrition({ ...FOOD, fibrePer100g: null }, 150).fibreGrams).toBe(0);
});

test('sets goals of 20% of energy from protein and 14 g of fibre per 1,000 kcal', () => {
  expect(calculateNutrientGoals(1500)).toEqual({ proteinGrams: 75, fibreGrams: 21 });
});
