import { getLocalDate } from 'utils/dates';
import { pedometerPermissionChecked, stepsCounted } from './pedometerSlice';
import { selectStepBaseline } from './selectors';

/** Never prompts. */
export const checkPedometerPermission =
  () =>
  async (dispatch, _getState, { pedometer }) => {
    dispatch(pedometerPermissionChecked(await pedometer.getPermission()));
  };

export const requestPedometerPermission =
  () =>
  async (dispatch, _getState, { pedometer }) => {
    dispatch(pedometerPermissionChecked(await pedometer.requestPermission()));
  };

/** Adds the pedometer's steps to today's live count. Returns the unsubscriber. */
export const subscribeToLiveSteps =
  () =>
  (dispatch, getState, { pedometer, clock }) =>
    pedometer.subscribeToSteps((stepCount) => {
      const baseline = selectStepBaseline(getState(), getLocalDate(clock.now()));
      dispatch(stepsCounted({ baseline, stepCount }));
    });
