const KCAL_PER_PROTEIN_GRAM = 4;
const PROTEIN_ENERGY_PERCENT = 20;
const FIBRE_GRAMS_PER_1000_KCAL = 14;

function scaleNutrient(gramsPer100g, grams) {
  return Math.round((gramsPer100g * grams) / 10) / 10;
}

/** Returns whole kcal, and protein and fibre to 0.1 g. Unmeasured fibre counts as none. */
export function calculateNutrition(food, grams) {
  return {
    kcal: Math.round((food.kcalPer100g * grams) / 100),
    proteinGrams: scaleNutrient(food.proteinPer100g, grams),
    fibreGrams: scaleNutrient(food.fibrePer100g ?? 0, grams),
  };
}

/** Returns the day's minimum protein and fibre, in whole grams. */
export function calculateNutrientGoals(kcalTarget) {
  return {
    proteinGrams: Math.floor((kcalTarget * PROTEIN_ENERGY_PERCENT) / 100 / KCAL_PER_PROTEIN_GRAM),
    fibreGrams: Math.floor((kcalTarget * FIBRE_GRAMS_PER_1000_KCAL) / 1000),
  };
}
