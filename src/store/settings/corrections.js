import { createPlan } from 'domain/plans';
import { saveManualSample } from 'store/health/manualSamples';
import { selectLatestWeightKg } from 'store/health/selectors';
import { selectCurrentPlan, selectLatestPlan, selectProfile } from 'store/programme/selectors';
import { updateProgramme } from 'store/programme/thunks';
import { getLocalDate } from 'utils/dates';

/**
 * An edit of her details, in the form of the argument of `updateProgramme`.
 * @typedef {object} Correction
 * @property {Partial<import('domain/types').Profile>} profileChanges
 * @property {Partial<import('domain/types').Plan>} [planChanges]
 */

/** Returns her latest weight in kilograms, or else the plan's, which may be null. */
export function selectKnownWeightKg(state) {
  return selectLatestWeightKg(state) ?? selectCurrentPlan(state).weightKg;
}

/** Returns the plan that a Correction would give, as a new object. */
export function selectCorrectedPlan(state, { profileChanges, planChanges }) {
  return createPlan(
    { ...selectProfile(state), ...profileChanges },
    { ...selectLatestPlan(state), ...planChanges },
  );
}

/** Saves `correction`. A changed weight is also saved as today's manual entry. */
export const applyCorrection =
  (correction) =>
  (dispatch, getState, { clock }) => {
    const weightKg = correction.planChanges?.weightKg;
    if (weightKg !== undefined && weightKg !== selectKnownWeightKg(getState())) {
      const date = getLocalDate(clock.now());
      dispatch(saveManualSample({ type: 'weight', date, value: weightKg }));
    }
    dispatch(updateProgramme(correction));
  };

/**
 * Applies `correction` and returns `applied`, or `safeguardApplied` when it starts a safeguard. Any
 * other change to an existing calorie target saves nothing and returns `confirmationRequired`.
 */
export const submitCorrection = (correction) => (dispatch, getState) => {
  const plan = selectCurrentPlan(getState());
  const { baseKcal, safeguard } = selectCorrectedPlan(getState(), correction);
  const isSafeguardNew = safeguard !== null && safeguard !== plan.safeguard;
  const isTargetChanged = plan.baseKcal !== null && baseKcal !== plan.baseKcal;
  if (isTargetChanged && !isSafeguardNew) return 'confirmationRequired';

  dispatch(applyCorrection(correction));
  return isSafeguardNew ? 'safeguardApplied' : 'applied';
};
