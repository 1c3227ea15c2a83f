import { formatHouseholdMeasure, formatPurchaseAmount } from './measures';

test.each([
  [230, 'count', 45, 'about 5'],
  [70, 'count', 140, 'about ½'],
  [5, 'count', 140, 'about ¼'],
  [155, 'handful', 80, '2 handfuls'],
  [10, 'spoon', 14, '2 tsp'],
  [20, 'spoon', 14, '1½ tbsp'],
  [50, 'egg', 50, '1 egg'],
  [40, 'leaf', 10, '4 leaves'],
])('formats %i g in a %s measure of %i g as "%s"', (grams, unit, unitGrams, expectedText) => {
  expect(formatHouseholdMeasure({ unit, grams: unitGrams }, grams)).toBe(expectedText);
});

test.each([
  [350, 'item', 150, '3'],
  [240, 'tin', 240, '1 tin'],
  [245, 'tin', 240, '2 tins'],
  [90, 'bag', 200, '1 bag (200 g)'],
  [900, 'tub', 500, '2 tubs (500 g each)'],
])('rounds %i g up to whole %s packs of %i g as "%s"', (grams, unit, packGrams, expectedText) => {
  expect(formatPurchaseAmount({ unit, grams: packGrams }, grams)).toBe(expectedText);
});

test('does not add a loose item for a slight excess', () => {
  expect(formatPurchaseAmount({ unit: 'item', grams: 130 }, 145)).toBe('1');
});
