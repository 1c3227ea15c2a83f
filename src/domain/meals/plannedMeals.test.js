import * as fc from 'fast-check';

import { RECIPES_BY_SLOT } from 'content/meals';
import { AVOIDED_FOOD_OPTIONS } from 'content/meals/avoidedFoods';
import { addDays } from 'utils/dates';
import { sumBy } from 'utils/numbers';

import { calculateNutrientGoals } from './nutrition';
import { createPlannedMeal, listPlannedMeals, listSwapOptions } from './plannedMeals';

const DAY = {
  date: '2027-01-08',
  kcalTarget: 1600,
  avoidedFoods: [],
  getSwappedMealId: () => undefined,
};

function createSwapArbitrary(slot) {
  return fc.constantFrom(undefined, ...RECIPES_BY_SLOT[slot].map(({ id }) => id));
}

const DAY_ARBITRARIES = {
  date: fc.nat(26 * 7).map((dayIndex) => addDays(DAY.date, dayIndex)),
  kcalTarget: fc.integer({ min: 1200, max: 3000 }),
  avoidedFoods: fc.subarray(AVOIDED_FOOD_OPTIONS.map(({ id }) => id)),
  getSwappedMealId: fc
    .record({
      first: createSwapArbitrary('first'),
      dinner: createSwapArbitrary('dinner'),
      snack: createSwapArbitrary('snack'),
    })
    .map((mealIdsBySlot) => (_, slot) => mealIdsBySlot[slot]),
};

function assertForAnyDay(assertMeals, arbitraryOverrides) {
  const property = fc.property(fc.record({ ...DAY_ARBITRARIES, ...arbitraryOverrides }), (day) => {
    assertMeals(listPlannedMeals(day), day);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

function sumField(items, field) {
  return sumBy(items, (item) => item[field]);
}

function listIngredients(meals) {
  return meals.flatMap((meal) => meal.ingredients);
}

test.each([
  [1200, 3000],
  [3000, 5500],
])('sums to within 5%% of any target from %i to %i kcal', (min, max) => {
  assertForAnyDay(
    (meals, { kcalTarget }) => {
      expect(Math.abs(sumField(meals, 'kcal') / kcalTarget - 1)).toBeLessThanOrEqual(0.05);
    },
    { kcalTarget: fc.integer({ min, max }) },
  );
});

test('rounds ingredients to 5 g, and eggs, slices and wraps to whole items', () => {
  const itemGramsById = { egg: 50, bread: 40, ryeBread: 50, glutenFreeBread: 40, wrap: 60 };

  assertForAnyDay((meals) => {
    expect(
      listIngredients(meals).filter(({ id, grams }) => grams % (itemGramsById[id] ?? 5) !== 0),
    ).toEqual([]);
  });
});

test('keeps every ingredient within a practical amount', () => {
  const maxGramsById = { egg: 200, bread: 120, oliveOil: 30, salmon: 280, brownRice: 140 };

  assertForAnyDay((meals) => {
    expect(
      listIngredients(meals).filter(
        ({ id, grams }) => grams < 5 || grams > (maxGramsById[id] ?? 550),
      ),
    ).toEqual([]);
  });
});

describe('with no foods avoided', () => {
  const overrides = { avoidedFoods: fc.constant([]) };

  test('provides at least 20% of energy from protein', () => {
    assertForAnyDay((meals) => {
      expect(
        (sumField(meals, 'proteinGrams') * 4) / sumField(meals, 'kcal'),
      ).toBeGreaterThanOrEqual(0.2);
    }, overrides);
  });

  test('provides at least 14 g of fibre per 1,000 kcal', () => {
    assertForAnyDay((meals) => {
      expect(
        (sumField(meals, 'fibreGrams') * 1000) / sumField(meals, 'kcal'),
      ).toBeGreaterThanOrEqual(14);
    }, overrides);
  });

  test.each(['proteinGrams', 'fibreGrams'])('meets the %s goal', (field) => {
    assertForAnyDay((meals, { kcalTarget }) => {
      expect(sumField(meals, field)).toBeGreaterThanOrEqual(
        calculateNutrientGoals(kcalTarget)[field],
      );
    }, overrides);
  });
});

test('splits the target 40%, 42% and 18% between the slots', () => {
  const percentages = listPlannedMeals(DAY).map(({ slot, kcal }) => [
    slot,
    Math.round((kcal * 100) / DAY.kcalTarget),
  ]);

  expect(percentages).toEqual([
    ['first', 40],
    ['dinner', 42],
    ['snack', 18],
  ]);
});

test('computes nutrition from the rounded amount', () => {
  const [eggs] = createPlannedMeal({
    ...DAY,
    mealId: 2,
    slot: 'first',
    kcalTarget: 1300,
  }).ingredients;

  expect(eggs).toMatchObject({
    state: 'raw',
    grams: 100,
    measure: '2 eggs',
    kcal: 143,
    proteinGrams: 12.6,
  });
});

test('plans a swap exactly as it was offered, leaving the other meals unchanged', () => {
  const [firstMeal, , snack] = listPlannedMeals(DAY);
  const [option] = listSwapOptions(DAY, 'dinner');
  const getSwappedMealId = (_, slot) => (slot === 'dinner' ? option.mealId : undefined);

  expect(listPlannedMeals({ ...DAY, getSwappedMealId })).toEqual([firstMeal, option, snack]);
});
