import { selectIsUnlocked } from 'store/access';
import { selectIsAppReady } from 'store/app/slice';
import { getLocalDate } from 'utils/dates';
import { selectProfile } from './selectors';
import { updateProgramme } from './thunks';

function selectShouldStartProgramme(state) {
  return (
    selectIsAppReady(state) && selectIsUnlocked(state) && selectProfile(state).startDate === null
  );
}

export function startProgrammeListeners(startListening) {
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
