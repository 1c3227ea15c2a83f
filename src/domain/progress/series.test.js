import { createChartRange } from './ranges';
import { createStepsSeries } from './series';

const SAMPLES = [
  { date: '2027-01-05', value: 6000 },
  { date: '2027-01-07', value: 8000 },
  { date: '2027-01-08', value: 300 },
];

function createSeries(samples, rangeId = 'week') {
  const range = createChartRange({
    rangeId,
    programmeStartDate: '2026-08-01',
    currentDate: '2027-01-08',
  });
  return createStepsSeries(samples, range);
}

test('the daily mean excludes the partial total of today', () => {
  expect(createSeries(SAMPLES).dailyMean).toBe(7000);
});

test('daily buckets include today', () => {
  expect(createSeries(SAMPLES).points.map(({ value }) => value)).toEqual([6000, 8000, 300]);
});

test('a weekly bucket excludes today', () => {
  expect(createSeries(SAMPLES, 'programme').points).toMatchObject([{ value: 7000 }]);
});

test('the total of today is used when it is the only sample', () => {
  expect(createSeries(SAMPLES.slice(-1))).toMatchObject({ dailyMean: 300, pastDayCount: 0 });
});

test('a range without samples has no points and no mean', () => {
  expect(createSeries([])).toMatchObject({ points: [], dailyMean: null });
});
