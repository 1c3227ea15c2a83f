import { clockTicked } from 'store/app/slice';
import { selectCurrentPlan, selectPlanForDate, selectPlans } from 'store/programme/selectors';
import { selectAllRecords } from 'store/records/selectors';
import { addDays, getTimestamp } from 'utils/dates';
import {
  createTestStore,
  flushWrites,
  launchStore,
  TEST_DATE,
} from '../../../dev/testing/testStore';
import { selectNextReview } from './selectors';
import { confirmReview, deferReview } from './thunks';

const WEEK_6_ANSWER = { week: 6, prefersMaintenance: true };

let store;
let services;

function setDayOffset(dayOffset) {
  services.clock.setTime(getTimestamp(addDays(TEST_DATE, dayOffset), '09:00'));
  store.dispatch(clockTicked(services.clock.now()));
}

beforeEach(async () => {
  ({ store, services } = await createTestStore({ scenario: 'week-6' }));
});

test('Confirm applies the next phase from today', () => {
  store.dispatch(confirmReview(WEEK_6_ANSWER));

  expect(selectCurrentPlan(store.getState())).toMatchObject({
    reviewCount: 1,
    phaseStartDate: TEST_DATE,
    confirmedAt: services.clock.now(),
    weightKg: 65.4,
    baseKcal: 1480,
  });
});

test('Confirm keeps the target of past days', () => {
  store.dispatch(confirmReview(WEEK_6_ANSWER));

  expect(selectPlanForDate(store.getState(), addDays(TEST_DATE, -1)).baseKcal).toBe(1600);
});

test('Later changes no plan and leaves the review due', () => {
  const plans = selectPlans(store.getState());

  store.dispatch(deferReview(WEEK_6_ANSWER));

  expect(selectPlans(store.getState())).toBe(plans);
  expect(selectNextReview(store.getState())).toMatchObject({ week: 6, isDue: true });
});

test('Later does not overwrite a confirmed answer', () => {
  store.dispatch(confirmReview(WEEK_6_ANSWER));
  store.dispatch(deferReview(WEEK_6_ANSWER));

  expect(selectAllRecords(store.getState(), 'reviews')).toMatchObject([
    { week: 6, status: 'confirmed' },
  ]);
});

test('a review cannot be confirmed before it is due', () => {
  setDayOffset(-1);

  store.dispatch(confirmReview(WEEK_6_ANSWER));

  expect(selectPlans(store.getState())).toHaveLength(1);
});

test('a confirmed review is not offered again when the date moves back', () => {
  setDayOffset(1);
  store.dispatch(confirmReview(WEEK_6_ANSWER));

  setDayOffset(0);

  expect(selectNextReview(store.getState())).toMatchObject({ week: 12, isDue: false });
});

test('a confirmation holds when only its plan was stored', async () => {
  store.dispatch(confirmReview(WEEK_6_ANSWER));
  await flushWrites(store);
  await services.storage.removeItems(['records/reviews/undated']);

  const state = (await launchStore(services)).getState();

  expect(selectAllRecords(state, 'reviews')).toEqual([]);
  expect(selectNextReview(state)).toMatchObject({ week: 12, isDue: false });
});

describe('after an absence of 10 weeks', () => {
  const ABSENCE_DAY_COUNT = 70;

  beforeEach(() => setDayOffset(ABSENCE_DAY_COUNT));

  test('a double tap confirms one review', () => {
    store.dispatch(confirmReview(WEEK_6_ANSWER));
    store.dispatch(confirmReview(WEEK_6_ANSWER));

    expect(selectCurrentPlan(store.getState()).reviewCount).toBe(1);
  });

  test.each([
    { dayCount: 6, isDue: false },
    { dayCount: 7, isDue: true },
  ])('$dayCount days after Confirm, the next review has isDue $isDue', ({ dayCount, isDue }) => {
    store.dispatch(confirmReview(WEEK_6_ANSWER));

    setDayOffset(ABSENCE_DAY_COUNT + dayCount);

    expect(selectNextReview(store.getState())).toMatchObject({ week: 12, isDue });
  });
});
