import { selectIsUnlocked } from 'store/access';
import { selectIsAppReady } from 'store/app/slice';
import { isFinalSyncPage, selectSyncState } from 'store/sync/slice';
import { getLocalDate } from 'utils/dates';
import { selectHasProgramme, selectProfile } from './selectors';
import { reconcilePlan, updateProgramme } from './thunks';

function selectShouldStartProgramme(state) {
  return (
    selectIsAppReady(state) &&
    selectIsUnlocked(state) &&
    selectSyncState(state).isPullComplete &&
    selectProfile(state).startDate === null
  );
}

export function startProgrammeListeners(startListening) {
  startListening({
    predicate: (action, state) => isFinalSyncPage(action) && selectHasProgramme(state),
    effect: (_action, { dispatch }) => dispatch(reconcilePlan()),
  });

  // Week 1 starts on the day that the app is first unlocked.
  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldStartProgramme(state) && !selectShouldStartProgramme(previousState),
    effect(_action, { dispatch, extra }) {
      const startDate = getLocalDate(extra.clock.now());
      dispatch(
        updateProgramme({
          profileChanges: { startDate },
          planChanges: { phaseStartDate: startDate },
        }),
      );
    },
  });
}
