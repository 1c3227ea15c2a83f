import { addDays, getTimestamp, MS_PER_HOUR } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { selectWaterTotalMl } from './selectors';
import { logWater, undoLastWaterLog } from './thunks';

const NEXT_DATE = addDays(TEST_DATE, 1);

test('the total is the sum of the day’s logs', async () => {
  const { store } = await createTestStore();

  store.dispatch(logWater(500));
  store.dispatch(logWater(250));

  expect(selectWaterTotalMl(store.getState(), TEST_DATE)).toBe(750);
});

test.each([
  ['later', MS_PER_HOUR],
  ['in the same millisecond', 0],
  ['after the clock is set back', -MS_PER_HOUR],
])('undo deletes the second log when it is created %s', async (_description, elapsedMs) => {
  const { store, services } = await createTestStore();
  store.dispatch(logWater(500));
  services.clock.advanceTime(elapsedMs);
  store.dispatch(logWater(250));

  store.dispatch(undoLastWaterLog());

  expect(selectWaterTotalMl(store.getState(), TEST_DATE)).toBe(500);
});

describe('500 ml logged at 23:00, read at 08:00', () => {
  async function createStoreAfterMidnight() {
    const { store, services } = await createTestStore();
    services.clock.setTime(getTimestamp(TEST_DATE, '23:00'));
    store.dispatch(logWater(500));
    services.clock.setTime(getTimestamp(NEXT_DATE, '08:00'));
    return store;
  }

  test('the new date’s total is 0', async () => {
    const store = await createStoreAfterMidnight();

    expect(selectWaterTotalMl(store.getState(), NEXT_DATE)).toBe(0);
  });

  test('undo keeps the previous date’s log', async () => {
    const store = await createStoreAfterMidnight();

    store.dispatch(undoLastWaterLog());

    expect(selectWaterTotalMl(store.getState(), TEST_DATE)).toBe(500);
  });
});
