import { createSlice } from '@reduxjs/toolkit';

/**
 * A meal photo that counts for nothing until it is approved. It stays on this phone.
 * @typedef {object} PhotoDraft
 * @property {string} id UUID; also the ID of its file and of the MealLog that it becomes.
 * @property {string} date The date of the meal.
 * @property {string | null} time Null when the photo was added to an earlier date.
 * @property {number} createdAt
 * @property {{ photoId: string, items: import('domain/mealItems').MealItem[] } | null} estimate
 * @property {object[] | null} itemValues The review form as last edited, valid or not.
 */

function findDraft(state, id) {
  return state.drafts.find((draft) => draft.id === id);
}

export const photosSlice = createSlice({
  name: 'photos',
  initialState: {
    /** @type {PhotoDraft[]} */
    drafts: [],
    /** `{ date?, openedAt }` while the camera or picker is open. Android may kill the app then. */
    capture: null,
  },
  reducers: {
    captureOpened(state, { payload: capture }) {
      state.capture = capture;
    },
    captureClosed(state) {
      state.capture = null;
    },
    draftCreated(state, { payload: draft }) {
      state.drafts.push({ ...draft, estimate: null, itemValues: null });
    },
    draftEstimated(state, { payload: { id, estimate } }) {
      const draft = findDraft(state, id);
      // The response to an earlier upload must not replace the estimate under review.
      if (draft) draft.estimate ??= estimate;
    },
    draftEdited: {
      // The store freezes its state, and react-hook-form mutates its values.
      prepare: (changes) => ({ payload: JSON.parse(JSON.stringify(changes)) }),
      reducer(state, { payload: { id, itemValues } }) {
        const draft = findDraft(state, id);
        if (draft) draft.itemValues = itemValues;
      },
    },
    draftRemoved(state, { payload: id }) {
      state.drafts = state.drafts.filter((draft) => draft.id !== id);
    },
  },
  selectors: {
    selectPhotoDrafts: (state) => state.drafts,
    selectPhotoDraft: findDraft,
    selectCapture: (state) => state.capture,
  },
});

export const {
  captureOpened,
  captureClosed,
  draftCreated,
  draftEstimated,
  draftEdited,
  draftRemoved,
} = photosSlice.actions;
export const { selectPhotoDrafts, selectPhotoDraft, selectCapture } = photosSlice.selectors;
