import { updateProgramme } from 'store/programme/thunks';
import { selectAllRecords } from 'store/records/selectors';
import { saveRecord } from 'store/records/thunks';
import { addDays } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { selectExtraLogs, selectMealSlot, selectSwapOptions } from './mealSelectors';
import { selectDayTarget } from './selectors';
import { completeFoodSetup, markMealEaten, swapMeal } from './thunks';

const NEXT_DATE = addDays(TEST_DATE, 1);
const DINNER = { date: TEST_DATE, slot: 'dinner' };

let store;

const getDinner = (date = TEST_DATE) => selectMealSlot(store.getState(), date, 'dinner').meal;
const getSwapOptionId = () => selectSwapOptions(store.getState(), TEST_DATE, 'dinner')[0].mealId;
const listRecords = (collection) => selectAllRecords(store.getState(), collection);

describe('completeFoodSetup', () => {
  const ANSWERS = { weightKg: 66.5, heightCm: 163, avoidedFoods: [], healthConditions: [] };

  beforeEach(async () => {
    ({ store } = await createTestStore({ scenario: 'first-day' }));
  });

  test.each([
    [[], 1600],
    [['eatingDisorder'], 1750],
  ])('health conditions %j give a target of %d', (healthConditions, expectedKcal) => {
    store.dispatch(completeFoodSetup({ ...ANSWERS, healthConditions }));

    expect(selectDayTarget(store.getState(), TEST_DATE).kcalTarget).toBe(expectedKcal);
  });

  test('saves a typed weight as a manual sample', () => {
    store.dispatch(completeFoodSetup({ ...ANSWERS, isWeightNew: true }));

    expect(listRecords('healthSamples')).toMatchObject([{ source: 'manual', value: 66.5 }]);
  });

  test('saves no sample for a weight that was already known', () => {
    store.dispatch(completeFoodSetup({ ...ANSWERS, isWeightNew: false }));

    expect(listRecords('healthSamples')).toEqual([]);
  });
});

describe('markMealEaten', () => {
  beforeEach(async () => {
    ({ store } = await createTestStore());
  });

  test('logs the planned portion once when called twice', () => {
    const { kcal } = getDinner();

    store.dispatch(markMealEaten(DINNER));
    store.dispatch(markMealEaten(DINNER));

    expect(listRecords('mealLogs')).toMatchObject([{ source: 'plan', kcalTotal: kcal }]);
  });

  test('logs a fraction of every ingredient', () => {
    const expectedGrams = getDinner().ingredients.map(({ grams }) => grams / 2);

    const log = store.dispatch(markMealEaten({ ...DINNER, fraction: 0.5 }));

    expect(log.items.map(({ grams }) => grams)).toEqual(expectedGrams);
  });

  test('logs nothing on a future date', () => {
    store.dispatch(markMealEaten({ ...DINNER, date: NEXT_DATE }));

    expect(listRecords('mealLogs')).toEqual([]);
  });

  test('an eaten meal is unaffected by a new target and new avoided foods', () => {
    const { name, kcal, portionGrams, method } = getDinner();
    store.dispatch(markMealEaten(DINNER));

    store.dispatch(
      updateProgramme({
        profileChanges: { avoidedFoods: ['meat', 'dairy', 'gluten'] },
        planChanges: { weightKg: 95 },
      }),
    );

    expect(getDinner()).toMatchObject({ name, kcal, portionGrams, method });
  });

  test('a second log of the slot from another phone is listed as an extra', () => {
    const log = store.dispatch(markMealEaten(DINNER));
    const duplicate = { ...log, id: 'other', createdAt: log.createdAt + 1 };

    store.dispatch(saveRecord('mealLogs', duplicate));

    expect(selectExtraLogs(store.getState(), TEST_DATE)).toEqual([duplicate]);
  });
});

describe('swapMeal', () => {
  let originalId;
  let swappedId;

  beforeEach(async () => {
    ({ store } = await createTestStore());
    originalId = getDinner().mealId;
    swappedId = getSwapOptionId();
    store.dispatch(swapMeal({ ...DINNER, mealId: swappedId }));
  });

  test('can return to the original meal', () => {
    store.dispatch(swapMeal({ ...DINNER, mealId: originalId }));

    expect(getDinner().mealId).toBe(originalId);
  });

  test('cannot return to a meal that the next day now has', () => {
    store.dispatch(swapMeal({ ...DINNER, date: NEXT_DATE, mealId: originalId }));

    store.dispatch(swapMeal({ ...DINNER, mealId: originalId }));

    expect([getDinner().mealId, getDinner(NEXT_DATE).mealId]).toEqual([swappedId, originalId]);
  });

  test('rejects a swap of an eaten meal', () => {
    store.dispatch(markMealEaten(DINNER));

    expect(store.dispatch(swapMeal({ ...DINNER, mealId: originalId }))).toBe(false);
  });
});
