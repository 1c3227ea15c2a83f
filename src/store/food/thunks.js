import { createPlanLogDetails } from 'domain/meals/eatenMeals';
import { saveManualSample } from 'store/health/manualSamples';
import { selectProfile } from 'store/programme/selectors';
import { updateProgramme } from 'store/programme/thunks';
import { saveRecord } from 'store/records/thunks';
import { getLocalDate } from 'utils/dates';
import { logMeal } from './mealLogs';
import { selectMealSlot, selectSwapOptions } from './mealSelectors';

/** Saves the answers of the first Food visit. With `isWeightNew`, `weightKg` is also a sample. */
export const completeFoodSetup =
  ({ weightKg, isWeightNew, heightCm, avoidedFoods, healthConditions }) =>
  (dispatch, _getState, { clock }) => {
    if (isWeightNew) {
      const date = getLocalDate(clock.now());
      dispatch(saveManualSample({ type: 'weight', date, value: weightKg }));
    }
    dispatch(
      updateProgramme({
        profileChanges: { heightCm, avoidedFoods, healthConditions },
        planChanges: { weightKg },
      }),
    );
  };

/**
 * Logs `fraction` of the meal in `slot` and returns the MealLog. A slot that is already eaten
 * returns its existing log; a future `date` or a slot without a meal returns null.
 */
export const markMealEaten =
  ({ date, slot, fraction }) =>
  (dispatch, getState, { clock }) => {
    const { meal, log } = selectMealSlot(getState(), date, slot);
    if (log) return log;
    if (!meal || date > getLocalDate(clock.now())) return null;

    const { avoidedFoods } = selectProfile(getState());
    return dispatch(logMeal({ date, ...createPlanLogDetails({ meal, avoidedFoods, fraction }) }));
  };

/** Plans `mealId` in `slot` if it is one of the slot's swap options, and returns whether it is. */
export const swapMeal =
  ({ date, slot, mealId }) =>
  (dispatch, getState) => {
    const options = selectSwapOptions(getState(), date, slot);
    if (!options.some((option) => option.mealId === mealId)) return false;

    dispatch(saveRecord('plannedMeals', { id: `${date}:${slot}`, date, slot, mealId }));
    return true;
  };
