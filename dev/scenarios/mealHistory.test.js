import { randomUUID } from 'node:crypto';
import { sumBy } from 'utils/numbers';
import { createSampleMealLogs } from './mealHistory';

const DAY = {
  date: '2027-01-07',
  plan: { baseKcal: 1600, windowStart: '10:00', windowHours: 12 },
  profile: { avoidedFoods: [] },
  createUuid: randomUUID,
};

test('logs the three planned meals', () => {
  expect(createSampleMealLogs(DAY).map((log) => log.slot)).toEqual(['first', 'dinner', 'snack']);
});

test.each([900, 1900])('brings the day to exactly %d kcal', (kcalTotal) => {
  expect(sumBy(createSampleMealLogs({ ...DAY, kcalTotal }), (log) => log.kcalTotal)).toBe(
    kcalTotal,
  );
});
