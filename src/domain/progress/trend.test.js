import { addDays } from 'utils/dates';

import { calculateTrend, calculateTrendChange, TREND_RADIUS_DAYS } from './trend';

const START_DATE = '2027-01-01';

function createSamples(values, intervalDays = 1) {
  return values.map((value, index) => ({ date: addDays(START_DATE, index * intervalDays), value }));
}

function listTrends(samples, startDate = START_DATE) {
  return calculateTrend(samples, startDate).map(({ trend }) => trend);
}

test('the trend of a single sample is its value', () => {
  expect(listTrends(createSamples([66.5]))).toEqual([66.5]);
});

test('one outlier among daily samples moves the trend by an eighth of its size', () => {
  const values = [...Array(7).fill(70), 72, ...Array(7).fill(70)];

  expect(listTrends(createSamples(values))[7]).toBe(70.25);
});

test('samples more than a week apart do not affect each other', () => {
  expect(listTrends(createSamples([70, 60], 8))).toEqual([70, 60]);
});

test('a date has the same trend in a shorter range', () => {
  const samples = createSamples(Array.from({ length: 30 }, (_, index) => 70 + Math.sin(index)));
  const startIndex = 23;

  const trends = listTrends(
    samples.slice(startIndex - TREND_RADIUS_DAYS),
    samples[startIndex].date,
  );

  expect(trends).toEqual(listTrends(samples).slice(startIndex));
});

test.each([
  { values: [], expectedChange: null },
  { values: [70], expectedChange: null },
  { values: [70, 72, 68], expectedChange: -2 },
])('the change over $values is $expectedChange', ({ values, expectedChange }) => {
  expect(calculateTrendChange(calculateTrend(createSamples(values, 10), START_DATE))).toBe(
    expectedChange,
  );
});
