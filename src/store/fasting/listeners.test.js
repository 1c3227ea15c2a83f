import { deleteMealLog, logMeal, restoreMealLog } from 'store/food/mealLogs';
import { updateProgramme } from 'store/programme/thunks';
import { syncRecords } from 'store/sync/thunks';
import { addDays, getTimestamp } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { startFastingListeners } from './listeners';
import { selectRecentFasts } from './selectors';
import { correctFastTimes, createFast } from './thunks';

const NEXT_DATE = addDays(TEST_DATE, 1);
const SNACK_AT = getTimestamp(TEST_DATE, '21:00');
const FIRST_MEAL_AT = getTimestamp(NEXT_DATE, '10:00');
const DINNER_AT = getTimestamp(NEXT_DATE, '19:00');

let store;
let services;
const getFasts = () => selectRecentFasts(store.getState());

function logMealAt(timestamp, details) {
  services.clock.setTime(timestamp);
  const items = [{ name: 'Apple', grams: 100, kcal: 52 }];
  return store.dispatch(logMeal({ source: 'manual', name: 'Apple', items, ...details }));
}

const logSnackAt = (timestamp, details) =>
  logMealAt(timestamp, { source: 'plan', slot: 'snack', ...details });

beforeEach(async () => {
  ({ store, services } = await createTestStore({ listeners: [startFastingListeners] }));
});

describe('logging a meal', () => {
  test('the snack starts a fast', () => {
    logSnackAt(SNACK_AT);

    expect(getFasts()).toMatchObject([{ startedAt: SNACK_AT, endedAt: null }]);
  });

  test('the snack starts no fast with a health condition', () => {
    store.dispatch(updateProgramme({ profileChanges: { healthConditions: ['pregnancy'] } }));

    logSnackAt(SNACK_AT);

    expect(getFasts()).toEqual([]);
  });

  test('herbal tea does not end the fast', () => {
    logSnackAt(SNACK_AT);

    logMealAt(SNACK_AT + 1, { items: [{ name: 'Herbal tea', grams: 250, kcal: 3 }] });

    expect(getFasts()).toMatchObject([{ endedAt: null }]);
  });

  test('a dinner ticked just after the snack does not end the fast', () => {
    logSnackAt(SNACK_AT);

    logMealAt(SNACK_AT + 1, { source: 'plan', slot: 'dinner' });

    expect(getFasts()).toMatchObject([{ endedAt: null }]);
  });

  test('a dinner eaten hours after an early snack ends the fast', () => {
    const dinnerAt = getTimestamp(TEST_DATE, '19:00');
    logSnackAt(getTimestamp(TEST_DATE, '15:00'));

    logMealAt(dinnerAt, { source: 'plan', slot: 'dinner' });

    expect(getFasts()).toMatchObject([{ endedAt: dinnerAt }]);
  });

  test('only the next meal ends the fast', () => {
    logSnackAt(SNACK_AT);

    logMealAt(FIRST_MEAL_AT);
    logMealAt(DINNER_AT);

    expect(getFasts()).toMatchObject([{ endedAt: FIRST_MEAL_AT }]);
  });

  test('a backdated snack starts no fast', () => {
    logSnackAt(FIRST_MEAL_AT, { date: TEST_DATE });

    expect(getFasts()).toEqual([]);
  });

  test('a backdated meal leaves the fast running', () => {
    logSnackAt(SNACK_AT);

    logMealAt(FIRST_MEAL_AT, { date: TEST_DATE });

    expect(getFasts()).toMatchObject([{ endedAt: null }]);
  });

  test('a meal created before the fast started leaves it running', () => {
    logSnackAt(SNACK_AT);

    logMealAt(getTimestamp(TEST_DATE, '22:00'), { createdAt: getTimestamp(TEST_DATE, '13:00') });

    expect(getFasts()).toMatchObject([{ endedAt: null }]);
  });

  test('a snack starts a new fast and leaves an overdue fast open', () => {
    const laterSnackAt = getTimestamp(addDays(TEST_DATE, 3), '21:00');
    logSnackAt(SNACK_AT);

    logSnackAt(laterSnackAt);

    expect(getFasts()).toMatchObject([
      { startedAt: SNACK_AT, endedAt: null },
      { startedAt: laterSnackAt, endedAt: null },
    ]);
  });
});

describe('deleting a meal', () => {
  test('the fast that the snack started is deleted', () => {
    store.dispatch(deleteMealLog(logSnackAt(SNACK_AT)));

    expect(getFasts()).toEqual([]);
  });

  test('the fast that the meal ended is reopened', () => {
    logSnackAt(SNACK_AT);

    store.dispatch(deleteMealLog(logMealAt(FIRST_MEAL_AT)));

    expect(getFasts()).toMatchObject([{ startedAt: SNACK_AT, endedAt: null }]);
  });

  test('a snack that ended one fast and started another reverts both', () => {
    logSnackAt(SNACK_AT);

    store.dispatch(deleteMealLog(logSnackAt(FIRST_MEAL_AT)));

    expect(getFasts()).toMatchObject([{ startedAt: SNACK_AT, endedAt: null }]);
  });

  test('the end moves to the next remaining meal', () => {
    logSnackAt(SNACK_AT);
    const firstMealLog = logMealAt(FIRST_MEAL_AT);
    logMealAt(DINNER_AT);

    store.dispatch(deleteMealLog(firstMealLog));

    expect(getFasts()).toMatchObject([{ endedAt: DINNER_AT }]);
  });

  test('restoring the meal moves the end back', () => {
    logSnackAt(SNACK_AT);
    const firstMealLog = logMealAt(FIRST_MEAL_AT);
    logMealAt(DINNER_AT);
    store.dispatch(deleteMealLog(firstMealLog));

    store.dispatch(restoreMealLog(firstMealLog));

    expect(getFasts()).toMatchObject([{ endedAt: FIRST_MEAL_AT }]);
  });

  test('a corrected end is kept', async () => {
    const endedAt = getTimestamp(NEXT_DATE, '08:00');
    logSnackAt(SNACK_AT);
    const mealLog = logMealAt(FIRST_MEAL_AT);
    await store.dispatch(correctFastTimes(getFasts()[0], { startedAt: SNACK_AT, endedAt }));

    store.dispatch(deleteMealLog(mealLog));

    expect(getFasts()).toMatchObject([{ endedAt }]);
  });
});

test('a sync keeps the newer of two running fasts', async () => {
  logSnackAt(SNACK_AT);
  await store.dispatch(createFast({ startedAt: getTimestamp(TEST_DATE, '20:30') }));

  await store.dispatch(syncRecords());

  expect(getFasts()).toMatchObject([{ startedAt: SNACK_AT }]);
});
