import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Svg } from 'react-native-svg';

import { createPlannedMeal } from 'domain/meals/plannedMeals';

import { MealPlate } from './MealPlate';

function createPlate(overrides) {
  const meal = createPlannedMeal({
    mealId: 8,
    slot: 'dinner',
    kcalTarget: 1600,
    avoidedFoods: [],
    ...overrides,
  });
  return <MealPlate meal={meal} size={56} />;
}

test('is hidden from screen readers', () => {
  render(createPlate());

  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});

test('does not rerender when only the portion changes', () => {
  render(createPlate());
  const initialProps = screen.UNSAFE_getByType(Svg).props;

  screen.rerender(createPlate({ kcalTarget: 1500 }));

  expect(screen.UNSAFE_getByType(Svg).props).toBe(initialProps);
});

test('redraws when an ingredient is substituted', () => {
  render(createPlate());
  const initialTree = JSON.stringify(screen.toJSON());

  screen.rerender(createPlate({ avoidedFoods: ['fish'] }));

  expect(JSON.stringify(screen.toJSON())).not.toBe(initialTree);
});
