import { findServing, getAdjacentGrams } from './servings';

const GLASS = { label: '1 glass', grams: 250 };
const CAN = { label: '1 can', grams: 330 };
const BOTTLE = { label: '1 bottle', grams: 500 };

test.each([
  [500, BOTTLE],
  [660, CAN],
  [123, GLASS],
])('%d g is counted in %j', (grams, expectedServing) => {
  expect(findServing({ servings: [GLASS, CAN, BOTTLE] }, grams)).toBe(expectedServing);
});

test.each([
  [250, 125, 375],
  [300, 250, 375],
  [500, 375, 750],
  [750, 500, 1000],
])('the steps around %d g are %d g and %d g', (grams, smallerGrams, largerGrams) => {
  expect(getAdjacentGrams(GLASS, grams)).toEqual({ smallerGrams, largerGrams });
});
