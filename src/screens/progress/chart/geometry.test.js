import { createScale, createTrendPaths, findNearestPoint } from './geometry';

// Buckets are 10 wide, and one unit is 12 high.
const SCALE = createScale({ width: 316, bucketCount: 30, ticks: [{ value: 60 }, { value: 70 }] });
const POINTS = [
  { bucketIndex: 0, startDate: '2027-01-01', endDate: '2027-01-01', trend: 70 },
  { bucketIndex: 7, startDate: '2027-01-08', endDate: '2027-01-08', trend: 65 },
  { bucketIndex: 29, startDate: '2027-01-30', endDate: '2027-01-30', trend: 60 },
];

test('a gap of more than two weeks is drawn in a separate path', () => {
  expect(createTrendPaths(POINTS, SCALE)).toEqual({
    solidPath: 'M13 8L83 68',
    gapPath: 'M83 68L303 128',
  });
});

test('a single point has no path', () => {
  expect(createTrendPaths(POINTS.slice(0, 1), SCALE)).toEqual({ solidPath: '', gapPath: '' });
});

test.each([
  { x: -50, bucketIndex: 0 },
  { x: 150, bucketIndex: 7 },
  { x: 400, bucketIndex: 29 },
])('a touch at $x selects bucket $bucketIndex', ({ x, bucketIndex }) => {
  expect(findNearestPoint(POINTS, SCALE, x)).toMatchObject({ bucketIndex });
});
