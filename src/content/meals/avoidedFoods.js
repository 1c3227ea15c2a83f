/** The options of `Profile.avoidedFoods`, each with the `Ingredient.contains` values it excludes. */
export const AVOIDED_FOOD_OPTIONS = [
  { id: 'meat', label: 'Vegetarian', excludes: ['meat', 'fish'] },
  { id: 'fish', label: 'No fish', excludes: ['fish'] },
  { id: 'dairy', label: 'No dairy', excludes: ['dairy'] },
  { id: 'gluten', label: 'No gluten', excludes: ['gluten'] },
  { id: 'nuts', label: 'No nuts', excludes: ['nuts'] },
  { id: 'egg', label: 'No egg', excludes: ['egg'] },
];

export const ALLERGY_ADVICE =
  'If you have an allergy, always check labels. Products vary, and some meals use soya or sesame.';
