import { INGREDIENTS } from 'content/meals/ingredients';

import { createShoppingList, formatShoppingList } from './shoppingList';

function createMeal(gramsById, seasonings = []) {
  return {
    ingredients: Object.entries(gramsById).map(([id, grams]) => ({ id, grams })),
    seasonings,
  };
}

test('sums an ingredient over the meals before rounding up to packs', () => {
  const meal = createMeal({ chickpeas: 100 });

  expect(createShoppingList([meal, meal, meal])).toEqual([
    {
      aisle: 'Tins and jars',
      items: [{ id: 'chickpeas', name: 'Chickpeas', amount: '2 tins', grams: 300 }],
    },
  ]);
});

test('lists a seasoning once, without an amount', () => {
  const meal = createMeal({}, ['lemon']);

  expect(createShoppingList([meal, meal])[0].items).toEqual([
    { id: 'lemon', name: 'Lemon', amount: null, grams: null },
  ]);
});

test('rounds 5 g of any ingredient up to one pack', () => {
  const meals = Object.keys(INGREDIENTS).map((id) => createMeal({ [id]: 5 }));

  const amounts = createShoppingList(meals).flatMap(({ items }) =>
    items.map((item) => item.amount),
  );

  expect(amounts).toEqual(meals.map(() => expect.stringMatching(/^1\b/)));
});

test('formats the list as plain text in aisle order', () => {
  const sections = createShoppingList([createMeal({ egg: 150, apple: 200 }, ['mint'])]);

  expect(formatShoppingList(sections, 'Shopping list').split('\n\n')).toEqual([
    'Shopping list',
    'Fruit and vegetables\n- Apple: 2',
    'Chilled\n- Eggs: 3',
    'Herbs and flavourings\n- Mint',
  ]);
});
