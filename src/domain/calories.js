import { roundToStep } from 'utils/numbers';

export const MIN_DAILY_KCAL = 1200;

const LIGHT_ACTIVITY_FACTOR = 1.375;
const KCAL_ROUNDING_STEP = 10;
const AGE_BY_BAND = { '45-54': 50, '55-64': 60, '65+': 70 };
const MIN_DEFICIT_BMI_BY_BAND = { '45-54': 20, '55-64': 20, '65+': 22 };
const DEFICIT_KCAL_BY_PHASE = { 1: 150, 2: 250, 3: 350, 4: 400 };

/** Returns whether the body mass index is too low for a calorie deficit in `ageBand`. */
export function hasLowBmi({ weightKg, heightCm, ageBand }) {
  const heightMetres = heightCm / 100;
  return weightKg / heightMetres ** 2 < MIN_DEFICIT_BMI_BY_BAND[ageBand];
}

/** Returns the daily target: the Mifflin-St Jeor estimate for women, less the phase's deficit. */
export function calculateBaseKcal({ weightKg, heightCm, ageBand, phase, isDeficitEnabled = true }) {
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * AGE_BY_BAND[ageBand] - 161;
  const hasDeficit = isDeficitEnabled && !hasLowBmi({ weightKg, heightCm, ageBand });
  const deficitKcal = hasDeficit ? DEFICIT_KCAL_BY_PHASE[phase] : 0;
  const targetKcal = restingKcal * LIGHT_ACTIVITY_FACTOR - deficitKcal;
  return Math.max(MIN_DAILY_KCAL, roundToStep(targetKcal, KCAL_ROUNDING_STEP));
}
