import * as fc from 'fast-check';
import * as rebalance from 'domain/rebalance';
import { selectPlans } from 'store/programme/selectors';
import { updateProgramme } from 'store/programme/thunks';
import { saveRecord, saveRecords } from 'store/records/thunks';
import { addDays, listDates } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { deleteMealLog, updateMealLog } from './mealLogs';
import { selectDayTarget, selectEatenKcal } from './selectors';

let store;

function createLog(dayOffset, kcal) {
  const date = addDays(TEST_DATE, dayOffset);
  const items = [{ name: 'Lunch', grams: null, kcal }];
  return { id: date, date, source: 'manual', items, kcalTotal: kcal, approved: true };
}

function saveLog(dayOffset, kcal) {
  const log = createLog(dayOffset, kcal);
  store.dispatch(saveRecord('mealLogs', log));
  return log;
}

/** Saves one log for each of `kcalTotals`, ending yesterday, under a plan that covers them all. */
function saveHistory(kcalTotals) {
  const logs = kcalTotals.map((kcal, index) => createLog(index - kcalTotals.length, kcal));
  const [{ date }] = logs;
  const [plan] = selectPlans(store.getState());
  store.dispatch(saveRecord('plans', { ...plan, id: date, effectiveDate: date }));
  store.dispatch(saveRecords('mealLogs', logs));
}

function getKcalTarget(dayOffset) {
  return selectDayTarget(store.getState(), addDays(TEST_DATE, dayOffset)).kcalTarget;
}

beforeEach(async () => {
  ({ store } = await createTestStore());
});

afterEach(() => jest.restoreAllMocks());

test('counts only approved logs', () => {
  saveLog(0, 400);
  store.dispatch(saveRecord('mealLogs', { ...createLog(0, 900), id: 'other', approved: false }));

  expect(selectEatenKcal(store.getState(), TEST_DATE)).toBe(400);
});

test('eating 1,900 of 1,600 lowers exactly the next three targets', () => {
  saveLog(0, 1900);

  expect([0, 1, 2, 3, 4].map(getKcalTarget)).toEqual([1600, 1500, 1500, 1500, 1600]);
});

test('deleting a log recomputes the following days', () => {
  const log = saveLog(-1, 1900);
  expect(getKcalTarget(0)).toBe(1500);

  store.dispatch(deleteMealLog(log));

  expect(getKcalTarget(0)).toBe(1600);
});

test('backdating a log moves its adjustment', async () => {
  const log = saveLog(0, 1900);

  await store.dispatch(updateMealLog(log, { date: addDays(TEST_DATE, -2), items: log.items }));

  expect([0, 1, 2].map(getKcalTarget)).toEqual([1500, 1500, 1600]);
});

test('a past day keeps its target after the plan changes', () => {
  saveHistory([1500]);

  store.dispatch(updateProgramme({ planChanges: { weightKg: 80 } }));

  expect([-1, 0].map(getKcalTarget)).toEqual([1600, 1790]);
});

test('monthly caching gives the same target as one pass over the history', () => {
  const kcalTotal = fc.oneof(
    { weight: 60, arbitrary: fc.integer({ min: 1600, max: 1700 }) },
    { weight: 1, arbitrary: fc.constantFrom(0, 2400) },
  );
  const history = fc.array(kcalTotal, { minLength: 120, maxLength: 120 });

  fc.assert(
    fc.property(history, fc.integer({ min: -70, max: 3 }), (kcalTotals, dayOffset) => {
      saveHistory(kcalTotals);
      const state = store.getState();
      const date = addDays(TEST_DATE, dayOffset);
      const dates = listDates(addDays(TEST_DATE, -kcalTotals.length), date);
      const eatenKcalByDate = Object.fromEntries(
        dates.map((day) => [day, selectEatenKcal(state, day)]),
      );
      const balances = rebalance.listDayBalances({
        dates,
        plans: selectPlans(state),
        eatenKcalByDate,
      });

      expect(selectDayTarget(state, date)).toEqual(rebalance.createDayTarget(balances.at(-1)));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('an edit in an earlier month recalculates later months', () => {
  saveHistory(Array(120).fill(1650));
  expect(getKcalTarget(0)).toBe(1600);

  saveLog(-100, 2400);

  expect(getKcalTarget(0)).toBe(1450);
});

test('a new log recalculates only its own month', () => {
  saveHistory(Array(120).fill(1650));
  getKcalTarget(0);
  const listDayBalances = jest.spyOn(rebalance, 'listDayBalances');

  saveLog(0, 500);
  getKcalTarget(0);

  expect(listDayBalances.mock.calls.map(([{ dates }]) => dates[0])).toEqual(['2027-01-01']);
});
