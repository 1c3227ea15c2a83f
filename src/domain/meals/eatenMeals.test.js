import { createEatenMeal, createPlanLogDetails, findSlotLog } from './eatenMeals';
import { createPlannedMeal } from './plannedMeals';

const avoidedFoods = ['meat'];
const meal = createPlannedMeal({ mealId: 8, slot: 'dinner', kcalTarget: 1600, avoidedFoods });
const log = createPlanLogDetails({ meal, avoidedFoods });

test('an eaten meal has the amounts and household measures that were planned', () => {
  expect(createEatenMeal(log).loggedItems).toEqual(
    meal.ingredients.map(({ id, originalId, ...item }) => item),
  );
});

test('an edited log keeps every ingredient ID that its picture needs', () => {
  const eatenMeal = createEatenMeal({ ...log, items: [{ name: 'Gravy', grams: null, kcal: 40 }] });

  expect(eatenMeal.ingredients).toEqual(
    meal.ingredients.map(({ id, originalId }) => ({ id, originalId })),
  );
});

test('a log of an unknown recipe does not fill its slot', () => {
  expect(findSlotLog([{ ...log, mealId: 99 }], 'dinner')).toBeUndefined();
});
