import { calculateBaseKcal } from './calories';

test('subtracts the phase deficit from the activity-adjusted estimate', () => {
  expect(calculateBaseKcal({ weightKg: 66.5, heightCm: 163, ageBand: '45-54', phase: 1 })).toBe(
    1600,
  );
});

test('never goes below 1,200 kcal', () => {
  expect(calculateBaseKcal({ weightKg: 55, heightCm: 150, ageBand: '65+', phase: 4 })).toBe(1200);
});

test('applies no deficit under a BMI of 20', () => {
  expect(calculateBaseKcal({ weightKg: 52, heightCm: 163, ageBand: '45-54', phase: 4 })).toBe(1550);
});

test('applies no deficit under a BMI of 22 from the age of 65', () => {
  expect(calculateBaseKcal({ weightKg: 57, heightCm: 163, ageBand: '65+', phase: 1 })).toBe(1480);
});
