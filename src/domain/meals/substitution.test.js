import { RECIPES_BY_SLOT } from 'content/meals';
import { INGREDIENTS } from 'content/meals/ingredients';

import { applySubstitutions } from './substitution';

const RECIPES = Object.values(RECIPES_BY_SLOT).flat();

// Independent of `Ingredient.contains`, so that a missing tag or a stale method step fails.
const FISH_PATTERN = /fish|salmon|cod\b|tuna|prawn|anchov/i;
const FORBIDDEN_PATTERNS = {
  meat: new RegExp(
    `meat|chicken|beef|turkey|mince|pork|\\bham|stock|pink|${FISH_PATTERN.source}`,
    'i',
  ),
  fish: FISH_PATTERN,
  dairy: /(?<!soya )(milk|yogurt)|cheese|cheddar|feta|butter|cream|pesto/i,
  gluten: /(porridge|the) oats|wholemeal|wheat|bulgur|\brye|crispbread|soy sauce|wrap/i,
  nuts: /almond|cashew|pistachio|nuts?\b|pesto/i,
  egg: /\begg(?!-free)|omelette|mayonnaise|gluten-free bread/i,
};
const AVOIDED_FOOD_COMBINATIONS = Object.keys(FORBIDDEN_PATTERNS).reduce(
  (subsets, option) => subsets.flatMap((subset) => [subset, [...subset, option]]),
  [[]],
);

function getSubstitutedRecipe(mealId, avoidedFoods) {
  return applySubstitutions(
    RECIPES.find(({ id }) => id === mealId),
    avoidedFoods,
  );
}

function listVisibleTexts(avoidedFoods) {
  return RECIPES.flatMap((recipe) => {
    const { name, method, lines } = applySubstitutions(recipe, avoidedFoods);
    return [name, ...method, ...recipe.seasonings, ...lines.map(({ id }) => INGREDIENTS[id].name)];
  });
}

test.each(Object.entries(FORBIDDEN_PATTERNS))(
  'mentions no %s in any combination that avoids it',
  (option, pattern) => {
    const texts = AVOIDED_FOOD_COMBINATIONS.filter((avoidedFoods) =>
      avoidedFoods.includes(option),
    ).flatMap(listVisibleTexts);

    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
  },
);

test('resolves every placeholder in every combination', () => {
  const texts = AVOIDED_FOOD_COMBINATIONS.flatMap(listVisibleTexts);

  expect(texts.filter((text) => /[{}]|undefined/i.test(text))).toEqual([]);
});

test('never lists an ingredient twice in one meal', () => {
  const meals = AVOIDED_FOOD_COMBINATIONS.flatMap((avoidedFoods) =>
    RECIPES.map((recipe) => applySubstitutions(recipe, avoidedFoods)),
  );

  expect(
    meals.filter(({ lines }) => new Set(lines.map(({ id }) => id)).size < lines.length),
  ).toEqual([]);
});

test.each([
  [[], 'Salmon and greens'],
  [['fish'], 'Chicken and greens'],
  [['meat'], 'Tofu and greens'],
])(
  'names the meal after the first allowed alternative when avoiding %j',
  (avoidedFoods, expectedName) => {
    expect(getSubstitutedRecipe(8, avoidedFoods).name).toBe(expectedName);
  },
);

test('uses the method step of the substitute', () => {
  expect(getSubstitutedRecipe(5, ['egg']).method[1]).toMatch(/^Crumble in the tofu/);
});
