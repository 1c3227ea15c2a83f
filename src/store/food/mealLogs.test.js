import { selectAllRecords } from 'store/records/selectors';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { deleteMealLog, logMeal, mealLogged, restoreMealLog, updateMealLog } from './mealLogs';

const ITEM = { name: 'Flapjack', grams: 100, kcal: 200 };

let store;
let log;
let onMealLogged;

function listLogs() {
  return selectAllRecords(store.getState(), 'mealLogs');
}

beforeEach(async () => {
  onMealLogged = jest.fn();
  ({ store } = await createTestStore({
    listeners: [
      (startListening) => startListening({ actionCreator: mealLogged, effect: onMealLogged }),
    ],
  }));
  log = store.dispatch(logMeal({ source: 'manual', name: ITEM.name, items: [ITEM] }));
});

test('an edit updates the total and the name', async () => {
  const items = [ITEM, { name: 'Tea', grams: null, kcal: 20 }];

  await store.dispatch(updateMealLog(log, { date: TEST_DATE, items }));

  expect(listLogs()).toMatchObject([{ id: log.id, name: 'Flapjack and Tea', kcalTotal: 220 }]);
});

test('a move to another month leaves one log, without a time', async () => {
  await store.dispatch(updateMealLog(log, { date: '2026-12-31', items: log.items }));

  expect(listLogs()).toMatchObject([{ date: '2026-12-31', time: null, kcalTotal: 200 }]);
});

test('a deleted log is restored with its values', () => {
  store.dispatch(deleteMealLog(log));

  store.dispatch(restoreMealLog(log));

  expect(listLogs()).toEqual([{ ...log, id: expect.any(String) }]);
});

test('neither a restore nor a move emits mealLogged', async () => {
  store.dispatch(deleteMealLog(log));
  store.dispatch(restoreMealLog(log));
  await store.dispatch(updateMealLog(listLogs()[0], { date: '2027-01-07', items: log.items }));

  expect(onMealLogged).toHaveBeenCalledTimes(1);
});
