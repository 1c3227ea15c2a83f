import { createMealItems, isEstimateUsable } from './photoEstimate';

test.each([
  [[], false],
  [[0.49], false],
  [[0.5], true],
  [[0.9, 0.2], true],
  [[0.9, 0.2, 0.2], false],
  [[0.6, 0.7, 0.2], true],
])('isEstimateUsable with confidences %j returns %s', (confidences, expected) => {
  expect(isEstimateUsable(confidences.map((confidence) => ({ confidence })))).toBe(expected);
});

test('createMealItems capitalises the name and drops the confidence', () => {
  const items = createMealItems([{ name: 'rice', grams: 150, kcal: 195, confidence: 0.8 }]);

  expect(items).toEqual([{ name: 'Rice', grams: 150, kcal: 195 }]);
});
