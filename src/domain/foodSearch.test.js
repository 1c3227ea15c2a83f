import * as fc from 'fast-check';

import { listFoods } from 'content/foods';

import { searchFoods } from './foodSearch';

function searchNames(query) {
  return searchFoods(query).map((food) => food.name);
}

const FIRST_RESULTS_BY_FEATURE = {
  'plain foods': {
    coffee: 'Coffee, black',
    egg: 'Egg, boiled',
    milk: 'Milk, semi-skimmed',
    apple: 'Apple',
    chicken: 'Chicken breast, cooked',
    corn: 'Sweetcorn',
  },
  'British and American names': {
    courgette: 'Courgette, raw',
    zucchini: 'Courgette, raw',
    'potato chips': 'Crisps',
    'whole wheat bread': 'Wholemeal bread',
    'canned tuna': 'Tuna, tinned in water',
    yoghurt: 'Natural yogurt',
  },
  plurals: { tomatoes: 'Tomato', strawberry: 'Strawberries', cookies: 'Chocolate chip cookie' },
  'word order': { 'wine red': 'Red wine' },
  prefixes: { app: 'Apple', chick: 'Chicken breast, cooked', 'spag bolog': 'Spaghetti bolognese' },
  'case, accents and spaces': {
    '  CREME   fraiche ': 'Crème fraîche',
    lätte: 'Latte',
    "shepherd's pie": 'Shepherd’s pie',
  },
  typos: {
    bananna: 'Banana',
    spagetti: 'Pasta, cooked',
    'jacket potatoe': 'Jacket potato',
    avacado: 'Avocado',
    brocolli: 'Broccoli, cooked',
    'chiken curry': 'Chicken curry',
  },
  transpositions: { mlik: 'Milk, semi-skimmed', tae: 'Tea with milk' },
  'extra words': {
    'a cup of tea': 'Tea with milk',
    '2 boiled eggs': 'Egg, boiled',
    'large skinny latte': 'Skinny latte',
    'grilled salmon': 'Salmon, cooked',
  },
};

describe.each(Object.entries(FIRST_RESULTS_BY_FEATURE))('%s', (_, expectedNameByQuery) => {
  test.each(Object.entries(expectedNameByQuery))('"%s" ranks %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });
});

test('ranks kinds of a food above foods made from it', () => {
  const names = searchNames('rice');

  expect(names.slice(0, names.indexOf('Rice milk'))).toContain('Brown rice, cooked');
});

test('does not apply typo matching to a known term', () => {
  expect(searchNames('rice')).not.toContain('Vanilla ice cream');
});

test('ranks every food in the first three for its own name', () => {
  const missedFoods = listFoods().filter(
    ({ name }) => !searchNames(name).slice(0, 3).includes(name),
  );

  expect(missedFoods).toEqual([]);
});

test.each(['', '   ', '?!', 'qqqqzzzz', 'constructor'])('returns no rows for "%s"', (query) => {
  expect(searchFoods(query)).toEqual([]);
});

test('ignores text beyond the length limit', () => {
  expect(searchNames(`banana ${'z'.repeat(100_000)} bread`)[0]).toBe('Banana');
});

test('returns at most 30 rows for any text', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
    expect(searchFoods(query).length).toBeLessThanOrEqual(30);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
