import { SAMPLE_ANSWERS } from '../../dev/scenarios/programme';
import { createPlan, findPlanForDate } from './plans';
import { createProfile } from './profile';

const REVIEW_COUNTS = [0, 1, 2, 3, 4];

function createTestPlan(profileFields, planInputs) {
  const profile = createProfile({ ...SAMPLE_ANSWERS, heightCm: 163, ...profileFields });
  return createPlan(profile, { effectiveDate: '2027-01-08', weightKg: 66.5, ...planInputs });
}

function listValuesByReview(field, profileFields) {
  return REVIEW_COUNTS.map((reviewCount) => createTestPlan(profileFields, { reviewCount })[field]);
}

test.each([
  ['phase', [1, 2, 3, 4, 4]],
  ['baseKcal', [1600, 1500, 1400, 1350, 1350]],
  ['windowHours', [12, 11, 10, 9, 8]],
  ['holdSec', [20, 25, 30, 35, 40]],
  ['cardioMinutes', [15, 20, 25, 30, 35]],
])('%s progresses with each review', (field, expected) => {
  expect(listValuesByReview(field)).toEqual(expected);
});

test('the window never narrows past her choice', () => {
  expect(listValuesByReview('windowHours', { targetWindowHours: 10 })).toEqual([
    12, 11, 10, 10, 10,
  ]);
});

describe('after two reviews with a goal of 12 hours, a goal of 8 hours', () => {
  const planBefore = createTestPlan({ targetWindowHours: 12 }, { reviewCount: 2 });
  const planAfter = createTestPlan({ targetWindowHours: 8 }, planBefore);

  test('leaves the current window as it is', () => {
    expect(planAfter.windowHours).toBe(12);
  });

  test('narrows it by one hour at the next review', () => {
    expect(
      createTestPlan({ targetWindowHours: 8 }, { ...planAfter, reviewCount: 3 }).windowHours,
    ).toBe(11);
  });
});

test.each([{ ageBand: '65+' }, { minutesPerDay: 10 }])(
  'cardio starts at 10 minutes for %o',
  (profileFields) => {
    expect(createTestPlan(profileFields).cardioMinutes).toBe(10);
  },
);

test('a health condition removes the deficit and keeps a 12-hour window', () => {
  const plan = createTestPlan({ healthConditions: ['diabetesMedication'] }, { reviewCount: 2 });

  expect(plan).toMatchObject({ safeguard: 'healthCondition', baseKcal: 1750, windowHours: 12 });
});

test('maintenance has no deficit', () => {
  expect(createTestPlan({}, { reviewCount: 4, isMaintenance: true }).baseKcal).toBe(1750);
});

test('there is no target without a weight', () => {
  expect(createTestPlan({}, { weightKg: null }).baseKcal).toBeNull();
});

test.each([
  ['2026-12-31', 0],
  ['2027-02-11', 0],
  ['2027-02-12', 1],
])('%s gets the plan at index %i', (date, expectedIndex) => {
  const plans = [{ effectiveDate: '2027-01-08' }, { effectiveDate: '2027-02-12' }];

  expect(findPlanForDate(plans, date)).toBe(plans[expectedIndex]);
});

test('clearing a health condition restores the previous window', () => {
  const plan = createTestPlan({ healthConditions: ['pregnancy'] }, { reviewCount: 2 });

  expect(createTestPlan({ healthConditions: [] }, plan).windowHours).toBe(10);
});
