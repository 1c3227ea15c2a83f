import { updateProgramme } from 'store/programme/thunks';
import { saveRecord } from 'store/records/thunks';
import { getLocalDate } from 'utils/dates';
import { selectNextReview, selectProposedPlan } from './selectors';

/** Returns the Review of `week` without its `status`, or null unless that review is due. */
function prepareReview(state, { week, prefersMaintenance }, date) {
  const nextReview = selectNextReview(state, date);
  if (nextReview?.week !== week || !nextReview.isDue) return null;
  return {
    id: `week-${week}`,
    week,
    answeredDate: date,
    proposed: selectProposedPlan(state, { date, prefersMaintenance }),
  };
}

// Both thunks take `{ week, prefersMaintenance }`, and do nothing unless that review is due.

/** Applies the proposed plan from today. */
export const confirmReview =
  (answer) =>
  (dispatch, getState, { clock }) => {
    const now = clock.now();
    const review = prepareReview(getState(), answer, getLocalDate(now));
    if (!review) return;

    // The plan's write commits the confirmation. The Review only records her answer.
    dispatch(updateProgramme({ planChanges: { ...review.proposed, confirmedAt: now } }));
    dispatch(saveRecord('reviews', { ...review, status: 'confirmed' }));
  };

/** Records the answer Later. The plan is unchanged and the review stays due. */
export const deferReview =
  (answer) =>
  (dispatch, getState, { clock }) => {
    const review = prepareReview(getState(), answer, getLocalDate(clock.now()));
    if (review) dispatch(saveRecord('reviews', { ...review, status: 'deferred' }));
  };
