import { formatItemNames } from 'domain/mealItems';
import { createMealItems, isEstimateUsable } from 'domain/photoEstimate';
import { selectUser } from 'store/account/slice';
import { logMeal } from 'store/food/mealLogs';
import { getPartitionKey, getPartitionName } from 'store/persistence/keys';
import { loadPartitions } from 'store/persistence/loading';
import { selectEntry } from 'store/records/selectors';
import { getLocalDate, getLocalTime } from 'utils/dates';
import { ServiceError } from 'utils/errors';
import {
  captureClosed,
  captureOpened,
  draftCreated,
  draftEstimated,
  draftRemoved,
  selectCapture,
  selectPhotoDraft,
  selectPhotoDrafts,
} from './slice';

/** Stores the result of `getPhotoUri` as a draft. Resolves with its ID, or null without a photo. */
const createDraft =
  (getPhotoUri, { openedAt, date = getLocalDate(openedAt) }) =>
  async (dispatch, getState, { files, device, writeQueue }) => {
    const getOwnerId = () => selectUser(getState())?.id;
    const ownerId = getOwnerId();
    const temporaryUri = await getPhotoUri().finally(() => dispatch(captureClosed()));
    if (temporaryUri === null) return null;

    const id = device.createUuid();
    await files.savePhoto(id, temporaryUri);
    if (getOwnerId() !== ownerId) {
      await files.deletePhoto(id);
      return null;
    }

    const time = date === getLocalDate(openedAt) ? getLocalTime(openedAt) : null;
    dispatch(draftCreated({ id, date, time, createdAt: openedAt }));
    await writeQueue.flushWrites();
    return id;
  };

/**
 * Opens `source`, 'camera' or 'library', for a meal on `date` (today by default). Resolves with the
 * ID of the stored draft, or with null when cancelled.
 */
export const capturePhoto =
  ({ source, date }) =>
  async (dispatch, _getState, { camera, clock, writeQueue }) => {
    const capture = { date, openedAt: clock.now() };
    dispatch(captureOpened(capture));
    await writeQueue.flushWrites();
    return dispatch(
      createDraft(source === 'camera' ? camera.takePhoto : camera.pickPhoto, capture),
    );
  };

/** Rejects with the API's error, or with the code `low_confidence` for an unusable estimate. */
export const estimateDraft =
  (id) =>
  async (dispatch, _getState, { api, files }) => {
    const { photoId, items } = await api.estimateMeal(await files.createPhotoPart(id));
    if (!isEstimateUsable(items)) {
      throw new ServiceError('low_confidence', 'items is empty or its mean confidence is too low');
    }
    dispatch(draftEstimated({ id, estimate: { photoId, items: createMealItems(items) } }));
  };

export const deleteDraft =
  (id) =>
  async (dispatch, _getState, { files, writeQueue, crashReporter }) => {
    dispatch(draftRemoved(id));
    // A stored draft always has its file. `recoverDrafts` deletes a file that is left behind.
    if (await writeQueue.flushWrites())
      await files.deletePhoto(id).catch(crashReporter.reportError);
  };

function loadMealLogs(date) {
  return loadPartitions((key) => key === getPartitionKey('mealLogs', getPartitionName(date)));
}

/** Logs `items` under the draft's ID, so that repeating the call cannot log the meal twice. */
export const approveDraft = (id, items) => async (dispatch, getState) => {
  const draft = selectPhotoDraft(getState(), id);
  if (!draft) return;
  const { date, time, createdAt, estimate } = draft;
  await dispatch(loadMealLogs(date));
  if (!selectPhotoDraft(getState(), id)) return;

  if (!selectEntry(getState(), 'mealLogs', draft)) {
    const details = { source: 'photo', name: formatItemNames(items), photoId: estimate.photoId };
    dispatch(logMeal({ id, date, time, createdAt, items, ...details }));
  }
  await dispatch(deleteDraft(id));
};

/** Completes a deletion, approval or capture that the end of the last process interrupted. */
export const recoverDrafts =
  () =>
  async (dispatch, getState, { camera, files }) => {
    const capture = selectCapture(getState());

    for (const id of await files.listPhotoIds()) {
      if (!selectPhotoDraft(getState(), id)) await files.deletePhoto(id);
    }
    for (const draft of selectPhotoDrafts(getState())) {
      await dispatch(loadMealLogs(draft.date));
      if (selectEntry(getState(), 'mealLogs', draft)) await dispatch(deleteDraft(draft.id));
    }
    if (capture) await dispatch(createDraft(camera.getPendingPhoto, capture));
  };
