import { findSafeguardChange } from 'domain/weightSafeguard';
import { selectIsUnlocked } from 'store/access';
import { selectIsAppReady } from 'store/app/slice';
import { selectIsHistoryLoaded } from 'store/persistence/slice';
import { selectLatestPlan, selectProfile } from 'store/programme/selectors';
import { updateProgramme } from 'store/programme/thunks';
import { selectDailySample, selectLatestWeightSample } from './selectors';
import {
  safeguardRevisionChanged,
  safeguardRevisionObserved,
  selectSafeguardRevision,
} from './slice';

/** History must be in memory, because a weight in an unloaded partition would look deleted. */
export function selectCanReconcileSafeguard(state) {
  return selectIsAppReady(state) && selectIsHistoryLoaded(state) && selectIsUnlocked(state);
}

/** Applies the low-BMI safeguard for the latest weight, or reverts it after a correction. */
export const reconcileSafeguard = () => (dispatch, getState) => {
  const state = getState();
  if (!selectCanReconcileSafeguard(state)) return;

  const revision = selectSafeguardRevision(state);
  const change = findSafeguardChange({
    profile: selectProfile(state),
    plan: selectLatestPlan(state),
    latestSample: selectLatestWeightSample(state),
    revision,
    revisionDateWeightKg:
      revision && selectDailySample(state, { date: revision.date, type: 'weight' })?.value,
  });
  if (!change) return;

  // A revised plan is never in storage without the revision that holds its previous weight.
  if (change.revision) dispatch(safeguardRevisionChanged(change.revision));
  dispatch(updateProgramme({ planChanges: { weightKg: change.weightKg } }));
  if (!change.revision) dispatch(safeguardRevisionChanged(null));
};

/**
 * Remembers `previousPlan`'s weight when a low weight has reached the plan from Account or from
 * another phone, so that correcting that weight here also restores the plan.
 */
export const observeSafeguardRevision = (previousPlan) => (dispatch, getState) => {
  const plan = selectLatestPlan(getState());
  if (previousPlan?.safeguard !== null || plan?.safeguard !== 'lowBmi') return;

  const { weightKg } = plan;
  const previousWeightKg = previousPlan.weightKg;
  const sample = selectLatestWeightSample(getState());
  if (previousWeightKg !== null && previousWeightKg !== weightKg && sample?.value === weightKg) {
    dispatch(safeguardRevisionObserved({ date: sample.date, weightKg, previousWeightKg }));
  }
};
