import { clockTicked } from 'store/app/slice';
import { updateProgramme } from 'store/programme/thunks';
import { getTimestamp } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { selectMealSlot } from './mealSelectors';
import { resetShoppingList, selectShoppingList, toggleShoppingItem } from './shoppingList';
import { markMealEaten } from './thunks';

let store;

function findItem(id) {
  const { sections } = selectShoppingList(store.getState());
  return sections.flatMap(({ items }) => items).find((item) => item.id === id);
}

const toggleItem = (id) => store.dispatch(toggleShoppingItem(findItem(id)));
const setDate = (date) => store.dispatch(clockTicked(getTimestamp(date, '09:00')));
const getEndDate = () => selectShoppingList(store.getState()).endDate;

beforeEach(async () => {
  ({ store } = await createTestStore());
});

test('a list without checks covers the next seven days', () => {
  setDate('2027-01-10');

  expect(getEndDate()).toBe('2027-01-16');
});

test('a second toggle unchecks the item', () => {
  toggleItem('oliveOil');
  toggleItem('oliveOil');

  expect(findItem('oliveOil').isChecked).toBe(false);
});

test('a started list keeps its checks and its end date', () => {
  toggleItem('oliveOil');

  setDate('2027-01-10');

  expect([findItem('oliveOil').isChecked, getEndDate()]).toEqual([true, '2027-01-14']);
});

test('checks do not carry into the following week', () => {
  toggleItem('oliveOil');

  setDate('2027-01-15');
  toggleItem('broccoli');

  expect([findItem('oliveOil').isChecked, getEndDate()]).toEqual([false, '2027-01-21']);
});

test('a reset starts seven new days without checks', () => {
  toggleItem('oliveOil');
  setDate('2027-01-10');

  store.dispatch(resetShoppingList());

  expect([findItem('oliveOil').isChecked, getEndDate()]).toEqual([false, '2027-01-16']);
});

test('a check lapses only where there is more to buy', () => {
  toggleItem('egg');
  toggleItem('oliveOil');

  store.dispatch(updateProgramme({ planChanges: { weightKg: 160 } }));

  expect([findItem('egg').isChecked, findItem('oliveOil').isChecked]).toEqual([false, true]);
});

test('an eaten meal leaves the list', () => {
  const [{ id, grams }] = selectMealSlot(store.getState(), TEST_DATE, 'dinner').meal.ingredients;
  const expectedGrams = findItem(id).grams - grams;

  store.dispatch(markMealEaten({ date: TEST_DATE, slot: 'dinner' }));

  expect(findItem(id)?.grams ?? 0).toBe(expectedGrams);
});
