import { averageByBucket, createChartRange } from './ranges';

function createRange(rangeId, programmeStartDate = '2026-08-01') {
  return createChartRange({ rangeId, programmeStartDate, currentDate: '2027-01-08' });
}

test.each([
  ['week', '2022-01-06', '2027-01-02', 7, 'day'],
  ['month', '2022-01-06', '2026-12-10', 30, 'day'],
  ['programme', '2027-01-08', '2027-01-02', 7, 'day'],
  ['programme', '2027-01-09', '2027-01-02', 7, 'day'],
  ['programme', '2026-08-01', '2026-08-01', 24, 'week'],
  ['programme', '2022-01-06', '2022-01-06', 61, 'month'],
])(
  'range %s of a programme from %s starts on %s with %i %s buckets',
  (rangeId, programmeStartDate, startDate, bucketCount, bucketUnit) => {
    const range = createRange(rangeId, programmeStartDate);

    expect(range).toMatchObject({ startDate, bucketUnit });
    expect(range.buckets).toHaveLength(bucketCount);
  },
);

test('the first and last buckets are clipped to the range', () => {
  const { buckets } = createRange('programme');

  expect([buckets[0], buckets.at(-1)]).toEqual([
    { startDate: '2026-08-01', endDate: '2026-08-02' },
    { startDate: '2027-01-04', endDate: '2027-01-08' },
  ]);
});

test('a date without a sample is not averaged as zero', () => {
  const samples = [
    { date: '2026-08-03', value: 4000 },
    { date: '2026-08-09', value: 6000 },
  ];

  expect(averageByBucket(samples, createRange('programme'), ['value'])).toEqual([
    { startDate: '2026-08-03', endDate: '2026-08-09', bucketIndex: 1, value: 5000 },
  ]);
});
