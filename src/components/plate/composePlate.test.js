import { RECIPES_BY_SLOT } from 'content/meals';
import { createPlannedMeal } from 'domain/meals/plannedMeals';

import { composePlate } from './composePlate';

// Between them, these reach every alternative and substitute of every recipe line.
const AVOIDED_FOOD_SAMPLES = [[], ['fish', 'gluten'], ['meat', 'dairy', 'gluten', 'nuts', 'egg']];

function listMeals(avoidedFoods) {
  return Object.entries(RECIPES_BY_SLOT).flatMap(([slot, recipes]) =>
    recipes.map(({ id }) =>
      createPlannedMeal({ mealId: id, slot, kcalTarget: 1600, avoidedFoods }),
    ),
  );
}

const PICTURES = AVOIDED_FOOD_SAMPLES.flatMap(listMeals).map((meal) => ({
  name: meal.name,
  layers: composePlate(meal),
}));

test('draws every meal and substitute with valid path data', () => {
  const paths = PICTURES.flatMap(({ layers }) => layers.map((layer) => layer.d));

  expect(paths.filter((path) => !/^M[-\d., MLQCZ]+$/.test(path))).toEqual([]);
});

test('uses at most 40 paths for a picture', () => {
  expect(Math.max(...PICTURES.map(({ layers }) => layers.length))).toBeLessThanOrEqual(40);
});

test('never uses one picture for two meal names', () => {
  const namesByPicture = new Map(
    PICTURES.map(({ name, layers }) => [JSON.stringify(layers), name]),
  );

  expect(new Set(namesByPicture.values())).toEqual(new Set(PICTURES.map(({ name }) => name)));
});
