import { selectIsUnlocked } from 'store/access';
import {
  appLoaded,
  selectCurrentDate,
  selectIsAppReady,
  selectIsForeground,
} from 'store/app/slice';
import { hasChanged } from 'store/predicates';
import { selectHasProgramme, selectLatestPlan, selectPlans } from 'store/programme/selectors';
import { selectPartitions } from 'store/records/selectors';
import { refreshHealthData } from './healthImport';
import { checkPedometerPermission, subscribeToLiveSteps } from './liveSteps';
import { selectPedometerPermission } from './pedometerSlice';
import {
  observeSafeguardRevision,
  reconcileSafeguard,
  selectCanReconcileSafeguard,
} from './weightSafeguard';

// Leaves the JavaScript thread to the first screen.
const LAUNCH_REFRESH_DELAY_MS = 500;

function selectIsInUse(state) {
  return selectIsAppReady(state) && selectIsForeground(state) && selectHasProgramme(state);
}

function selectShouldCountSteps(state) {
  return (
    selectPedometerPermission(state) === 'granted' &&
    selectIsInUse(state) &&
    selectIsUnlocked(state)
  );
}

function selectSamplePartitions(state) {
  return selectPartitions(state, 'healthSamples');
}

export function startHealthListeners(startListening) {
  startListening({
    predicate: hasChanged(selectIsInUse, selectIsUnlocked, selectCurrentDate),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (!selectIsInUse(getState())) return;
      if (appLoaded.match(action)) await delay(LAUNCH_REFRESH_DELAY_MS);
      await Promise.all([dispatch(refreshHealthData()), dispatch(checkPedometerPermission())]);
    },
  });

  let unsubscribeFromSteps = null;
  startListening({
    predicate: hasChanged(selectShouldCountSteps),
    effect(_action, { dispatch, getState }) {
      unsubscribeFromSteps?.();
      unsubscribeFromSteps = selectShouldCountSteps(getState())
        ? dispatch(subscribeToLiveSteps())
        : null;
    },
  });

  startListening({
    predicate: hasChanged(selectPlans),
    effect(_action, { dispatch, getOriginalState }) {
      dispatch(observeSafeguardRevision(selectLatestPlan(getOriginalState())));
    },
  });

  startListening({
    predicate: hasChanged(selectCanReconcileSafeguard, selectSamplePartitions, selectPlans),
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      // A thunk that saves a weight together with a plan finishes before the two are compared.
      await delay(0);
      dispatch(reconcileSafeguard());
    },
  });
}
