import { addListener } from '@reduxjs/toolkit';
import { appLoaded } from 'store/app/slice';
import { mealLogged } from 'store/food/mealLogs';
import { deleteDraft, recoverDrafts } from './thunks';

export function startPhotoListeners(startListening) {
  startListening({
    actionCreator: appLoaded,
    effect: (_action, { dispatch }) => dispatch(recoverDrafts()),
  });
}

/** Deletes draft `id` when a meal is entered manually. Dispatching it returns the unsubscriber. */
export const addManualEntryListener = (id) =>
  addListener({
    predicate: (action) => mealLogged.match(action) && action.payload.source === 'manual',
    effect: (_action, { dispatch }) => dispatch(deleteDraft(id)),
  });
