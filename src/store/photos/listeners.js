import { appLoaded } from 'store/app/slice';
import { mealLogged } from 'store/food/mealLogs';
import { MS_PER_MINUTE } from 'utils/dates';
import { selectManualEntry, selectPhotoDraft } from './slice';
import { deleteDraft, recoverDrafts } from './thunks';

// A manual entry made later than this after Enter manually is taken to be another meal.
const MANUAL_ENTRY_TIMEOUT_MS = 15 * MS_PER_MINUTE;

function selectReplacedDraft(state, { source, date, createdAt }) {
  const manualEntry = selectManualEntry(state);
  if (source !== 'manual' || !manualEntry) return undefined;
  const elapsedMs = createdAt - manualEntry.openedAt;
  if (elapsedMs < 0 || elapsedMs > MANUAL_ENTRY_TIMEOUT_MS) return undefined;

  const draft = selectPhotoDraft(state, manualEntry.draftId);
  return draft?.date === date && draft.estimate === null ? draft : undefined;
}

export function startPhotoListeners(startListening) {
  startListening({
    actionCreator: appLoaded,
    effect: (_action, { dispatch }) => dispatch(recoverDrafts()),
  });

  startListening({
    actionCreator: mealLogged,
    async effect({ payload: mealLog }, { dispatch, getState }) {
      const draft = selectReplacedDraft(getState(), mealLog);
      if (draft) await dispatch(deleteDraft(draft.id));
    },
  });
}
