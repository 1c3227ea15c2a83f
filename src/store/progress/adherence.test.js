import { clockTicked } from 'store/app/slice';
import { logMeal } from 'store/food/mealLogs';
import { saveRecord } from 'store/records/thunks';
import { addDays, getTimestamp } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { selectAdherence } from './adherence';
import { selectChartRange } from './selectors';

const NEXT_DATE = addDays(TEST_DATE, 1);

function getWeekAdherence(store) {
  return selectAdherence(store.getState(), selectChartRange(store.getState(), 'week'));
}

test('scores the six past days of the week range', async () => {
  const { store } = await createTestStore({ scenario: 'one-week' });

  expect(getWeekAdherence(store)).toEqual({
    sessions: { metCount: 11, totalCount: 11 },
    calories: { metCount: 6, totalCount: 6 },
    window: { metCount: 6, totalCount: 6 },
    water: { metCount: 5, totalCount: 6 },
  });
});

test('calories are compared with the rebalanced target', async () => {
  const { store } = await createTestStore({ scenario: 'overeaten' });
  const items = [{ name: 'Lunch', grams: null, kcal: 1650 }];

  store.dispatch(logMeal({ source: 'manual', name: 'Lunch', items }));
  store.dispatch(clockTicked(getTimestamp(NEXT_DATE)));

  expect(getWeekAdherence(store).calories).toEqual({ metCount: 0, totalCount: 2 });
});

test('a session done late counts for its scheduled date', async () => {
  const { store } = await createTestStore();
  store.dispatch(clockTicked(getTimestamp(NEXT_DATE)));

  store.dispatch(
    saveRecord('sessionLogs', {
      id: 'late',
      date: NEXT_DATE,
      scheduledDate: TEST_DATE,
      sessionType: 'walk',
    }),
  );

  expect(getWeekAdherence(store).sessions).toEqual({ metCount: 1, totalCount: 2 });
});

test('a clock tick within the day does not recompute the result', async () => {
  const { store } = await createTestStore();
  const adherence = getWeekAdherence(store);

  store.dispatch(clockTicked(getTimestamp(TEST_DATE, '12:00')));

  expect(getWeekAdherence(store)).toBe(adherence);
});
