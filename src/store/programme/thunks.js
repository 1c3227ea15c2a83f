import { createPlan } from 'domain/plans';
import { createProfile } from 'domain/profile';
import { saveRecord, saveRecords } from 'store/records/thunks';
import { getLocalDate } from 'utils/dates';
import { selectLatestPlan, selectProfile } from './selectors';

// Each thunk saves the plan before the profile: the profile is what marks the step as done, so a
// step that is interrupted between the two writes runs again.

export const createProgramme =
  (answers) =>
  (dispatch, _getState, { clock }) => {
    const profile = createProfile(answers);
    dispatch(
      saveRecord('plans', createPlan(profile, { effectiveDate: getLocalDate(clock.now()) })),
    );
    dispatch(saveRecord('profile', profile));
  };

function hasSameValues(plan, otherPlan) {
  const { id, effectiveDate, ...values } = plan;
  return Object.entries(values).every(([name, value]) => value === otherPlan[name]);
}

/**
 * Applies `profileChanges`, and revises the plan from today with `planChanges` (inputs of
 * `createPlan`). Past days keep their plan. A record that does not change is not saved.
 */
export const updateProgramme =
  ({ profileChanges = {}, planChanges }) =>
  (dispatch, getState, { clock }) => {
    const previousProfile = selectProfile(getState());
    const profile = { ...previousProfile, ...profileChanges };
    const latestPlan = selectLatestPlan(getState());
    const currentDate = getLocalDate(clock.now());
    // After travelling west, the latest plan can be dated tomorrow; it is revised as well.
    const effectiveDates =
      latestPlan.effectiveDate > currentDate
        ? [currentDate, latestPlan.effectiveDate]
        : [currentDate];

    for (const effectiveDate of effectiveDates) {
      const plan = createPlan(profile, { ...latestPlan, ...planChanges, effectiveDate });
      if (!hasSameValues(plan, latestPlan)) dispatch(saveRecord('plans', plan));
    }
    const edits = Object.entries(profileChanges)
      .filter(([field, value]) => value !== previousProfile[field])
      .map(([id, value]) => ({ id, value }));
    dispatch(saveRecords('profile', edits));
  };

/** Revises a plan that was made without a safety answer or window time from another phone. */
export const reconcilePlan = () => (dispatch, getState) => {
  const plan = selectLatestPlan(getState());
  const { safeguard, windowStart } = createPlan(selectProfile(getState()), plan);
  if (safeguard !== plan.safeguard || windowStart !== plan.windowStart)
    dispatch(updateProgramme({}));
};
