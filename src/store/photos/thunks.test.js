import { clearLocalData } from 'store/app/thunks';
import { logMeal } from 'store/food/mealLogs';
import { selectAllRecords } from 'store/records/selectors';
import { addDays, MS_PER_DAY, MS_PER_HOUR } from 'utils/dates';
import { ServiceError } from 'utils/errors';
import {
  createTestStore,
  flushWrites,
  launchStore,
  TEST_DATE,
} from '../../../dev/testing/testStore';
import { addManualEntryListener } from './listeners';
import { captureOpened, draftEdited, selectPhotoDrafts } from './slice';
import { approveDraft, capturePhoto, deleteDraft, estimateDraft, recoverDrafts } from './thunks';

const PREVIOUS_DATE = addDays(TEST_DATE, -1);
const ITEM = { name: 'Risotto', grams: 100, kcal: 200 };
const ESTIMATE = { photoId: 'photo-1', items: [{ ...ITEM, confidence: 0.9 }] };

let store;
let services;
let devState;
const getDrafts = () => selectPhotoDrafts(store.getState());
const getMealLogs = () => selectAllRecords(store.getState(), 'mealLogs');
const takePhoto = (date) => store.dispatch(capturePhoto({ source: 'camera', date }));

async function createEstimatedDraft(date) {
  const id = await takePhoto(date);
  await store.dispatch(estimateDraft(id));
  return id;
}

async function restartApp() {
  await flushWrites(store);
  store = await launchStore(services);
  await store.dispatch(recoverDrafts());
}

beforeEach(async () => {
  ({ store, services, devState } = await createTestStore());
  services.api.estimateMeal.mockResolvedValue(ESTIMATE);
});

describe('capturePhoto', () => {
  test('the draft is in storage when it resolves', async () => {
    const id = await takePhoto();

    store = await launchStore(services);

    expect(getDrafts()).toMatchObject([{ id, date: TEST_DATE, time: '09:41', estimate: null }]);
  });

  test('a cancelled picker creates no draft', async () => {
    jest.spyOn(services.camera, 'pickPhoto').mockResolvedValue(null);

    expect(await store.dispatch(capturePhoto({ source: 'library' }))).toBeNull();
    expect(getDrafts()).toEqual([]);
  });

  test('a photo that arrives after a wipe is not kept', async () => {
    jest.spyOn(services.camera, 'takePhoto').mockImplementation(async () => {
      await store.dispatch(clearLocalData());
      return 'file:///cache/late.jpg';
    });

    await takePhoto();

    expect(getDrafts()).toEqual([]);
    expect(await services.files.listPhotoIds()).toEqual([]);
  });
});

describe('estimateDraft', () => {
  test.each(['network', 'timeout'])('a %s error keeps the draft and logs nothing', async (code) => {
    services.api.estimateMeal.mockRejectedValue(new ServiceError(code, 'request failed'));

    await expect(createEstimatedDraft()).rejects.toMatchObject({ code });

    expect(getDrafts()).toHaveLength(1);
    expect(getMealLogs()).toEqual([]);
  });

  test('a mean confidence under 0.5 rejects with low_confidence', async () => {
    services.api.estimateMeal.mockResolvedValue({ items: [{ ...ITEM, confidence: 0.4 }] });

    await expect(createEstimatedDraft()).rejects.toMatchObject({ code: 'low_confidence' });
  });

  test('a response does not restore a deleted draft', async () => {
    const id = await takePhoto();

    await Promise.all([store.dispatch(estimateDraft(id)), store.dispatch(deleteDraft(id))]);

    expect(getDrafts()).toEqual([]);
  });

  test('a second response does not replace the first', async () => {
    const id = await createEstimatedDraft();
    services.api.estimateMeal.mockResolvedValue({ ...ESTIMATE, photoId: 'photo-2' });

    await store.dispatch(estimateDraft(id));

    expect(getDrafts()[0].estimate).toEqual({ photoId: 'photo-1', items: [ITEM] });
  });
});

test('draftEdited does not freeze the form’s values', async () => {
  const itemValues = [{ name: 'Risotto' }];

  store.dispatch(draftEdited({ id: await createEstimatedDraft(), itemValues }));

  expect(Object.isFrozen(itemValues[0])).toBe(false);
});

describe('approveDraft', () => {
  test('two concurrent calls log the edited items once', async () => {
    const id = await createEstimatedDraft();
    const approveEdit = () =>
      store.dispatch(approveDraft(id, [{ ...ITEM, grams: 150, kcal: 300 }]));

    await Promise.all([approveEdit(), approveEdit()]);

    expect(getMealLogs()).toMatchObject([
      { id, source: 'photo', photoId: 'photo-1', kcalTotal: 300 },
    ]);
  });

  test('the draft and its file are deleted', async () => {
    await store.dispatch(approveDraft(await createEstimatedDraft(), [ITEM]));

    expect(getDrafts()).toEqual([]);
    expect(await services.files.listPhotoIds()).toEqual([]);
  });

  test('a draft approved the next day has the date and time of the photo', async () => {
    const id = await createEstimatedDraft();
    services.clock.advanceTime(MS_PER_DAY + MS_PER_HOUR);

    await store.dispatch(approveDraft(id, [ITEM]));

    expect(getMealLogs()).toMatchObject([{ date: TEST_DATE, time: '09:41' }]);
  });

  test('a photo added to an earlier date has no time', async () => {
    await store.dispatch(approveDraft(await createEstimatedDraft(PREVIOUS_DATE), [ITEM]));

    expect(getMealLogs()).toMatchObject([{ date: PREVIOUS_DATE, time: null }]);
  });
});

describe('recoverDrafts', () => {
  test('a waiting draft keeps its file', async () => {
    const id = await takePhoto();

    await restartApp();

    expect(await services.files.listPhotoIds()).toEqual([id]);
  });

  test('a draft whose MealLog was stored before a kill is deleted', async () => {
    const id = await createEstimatedDraft();
    store.dispatch(logMeal({ id, source: 'photo', name: 'Risotto', items: [ITEM] }));

    await restartApp();

    expect(getDrafts()).toEqual([]);
    expect(getMealLogs()).toHaveLength(1);
  });

  test('a file without a draft is deleted', async () => {
    await services.files.savePhoto('orphan', 'file:///cache/orphan.jpg');

    await restartApp();

    expect(await services.files.listPhotoIds()).toEqual([]);
  });

  test('a pending Android result becomes a draft for the requested date', async () => {
    store.dispatch(captureOpened({ date: PREVIOUS_DATE, openedAt: services.clock.now() }));
    await devState.setValues({ pendingPhotoUri: 'file:///cache/pending.jpg' });

    await restartApp();

    expect(getDrafts()).toMatchObject([{ date: PREVIOUS_DATE }]);
  });
});

describe('addManualEntryListener', () => {
  const logManualMeal = () =>
    store.dispatch(logMeal({ source: 'manual', name: 'Risotto', items: [ITEM] }));

  test('a manual log deletes the draft', async () => {
    store.dispatch(addManualEntryListener(await takePhoto()));

    logManualMeal();

    expect(getDrafts()).toEqual([]);
  });

  test('a manual log after unsubscribing keeps the draft', async () => {
    const unsubscribe = store.dispatch(addManualEntryListener(await takePhoto()));
    unsubscribe();

    logManualMeal();

    expect(getDrafts()).toHaveLength(1);
  });
});
