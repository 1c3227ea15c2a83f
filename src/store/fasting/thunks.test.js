import { getFastMinutes } from 'domain/fasting';
import { addDays, getTimestamp, MS_PER_HOUR } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { selectRecentFasts } from './selectors';
import { correctFastTimes, endFast, startFast } from './thunks';

const STARTED_AT = getTimestamp(TEST_DATE, '20:00');

let store;
let clock;
const getFasts = () => selectRecentFasts(store.getState());

beforeEach(async () => {
  ({
    store,
    services: { clock },
  } = await createTestStore());
  clock.setTime(STARTED_AT);
  store.dispatch(startFast());
});

test('startFast does nothing while a fast is running', () => {
  clock.advanceTime(MS_PER_HOUR);

  store.dispatch(startFast());

  expect(getFasts()).toMatchObject([{ date: TEST_DATE, startedAt: STARTED_AT, endedAt: null }]);
});

test('endFast ends the running fast at the current time', () => {
  clock.advanceTime(14 * MS_PER_HOUR);

  store.dispatch(endFast());

  expect(getFasts()).toMatchObject([{ date: TEST_DATE, endedAt: clock.now() }]);
});

test('endFast leaves an overdue fast open', () => {
  clock.advanceTime(25 * MS_PER_HOUR);

  store.dispatch(endFast());

  expect(getFasts()).toMatchObject([{ endedAt: null }]);
});

test('a double tap on Start fast does not end the fast', () => {
  clock.advanceTime(150);

  store.dispatch(endFast());

  expect(getFasts()).toMatchObject([{ endedAt: null }]);
});

test('a double tap on End fast does not start another fast', () => {
  clock.advanceTime(14 * MS_PER_HOUR);
  store.dispatch(endFast());
  clock.advanceTime(150);

  store.dispatch(startFast());

  expect(getFasts()).toHaveLength(1);
});

test('a fast from 20:00 with its end corrected to 08:00 lasts 12 hours', async () => {
  clock.advanceTime(16 * MS_PER_HOUR);
  store.dispatch(endFast());
  const endedAt = getTimestamp(addDays(TEST_DATE, 1), '08:00');

  await store.dispatch(correctFastTimes(getFasts()[0], { startedAt: STARTED_AT, endedAt }));

  expect(getFastMinutes(getFasts()[0])).toBe(720);
});

test('a start corrected to another date moves the record to that date', async () => {
  const date = addDays(TEST_DATE, -1);
  const startedAt = getTimestamp(date, '23:00');

  await store.dispatch(correctFastTimes(getFasts()[0], { startedAt, endedAt: null }));

  expect(getFasts()).toMatchObject([{ date, startedAt }]);
});
