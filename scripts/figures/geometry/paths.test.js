import { createEllipse, createSpline, formatPath, markCorner, parsePath } from './paths.js';
import { getDistance } from './vectors.js';

test('a cubic path survives parsing and formatting', () => {
  const pathData = 'M0,0C1,-2 3,-2 4,0C3,2.5 1,2.5 0,0Z';

  expect(formatPath(parsePath(pathData))).toBe(pathData);
});

test('parsePath converts a quadratic curve to the equivalent cubic', () => {
  expect(formatPath(parsePath('M0,0 Q3,3 6,0'))).toBe('M0,0C2,2 4,2 6,0');
});

test('parsePath merges a closing vertex with the first', () => {
  expect(parsePath('M0,0 L4,0 L4,4 L0,0 Z').vertices).toHaveLength(3);
});

test('createSpline gives a smooth point collinear handles', () => {
  const { inControl, outControl } = createSpline([
    [-4, 0],
    [0, 3],
    [4, 0],
  ]).vertices[1];

  expect([inControl[1], outControl[1]]).toEqual([3, 3]);
});

test('createSpline gives a corner no handles', () => {
  const corner = [0, 3];

  const vertex = createSpline([[-4, 0], markCorner(corner), [4, 0]]).vertices[1];

  expect(vertex).toEqual({ point: corner, inControl: corner, outControl: corner });
});

test('createSpline draws no loop between coincident points', () => {
  const point = [2, 2];

  const { vertices } = createSpline([[0, 0], point, point, [4, 0]]);

  expect([vertices[1].outControl, vertices[2].inControl]).toEqual([point, point]);
});

test('createEllipse keeps the radius between its vertices', () => {
  const [start, end] = createEllipse([0, 0], 10).vertices;

  const midpoint = [0, 1].map(
    (axis) =>
      (start.point[axis] + 3 * start.outControl[axis] + 3 * end.inControl[axis] + end.point[axis]) /
      8,
  );

  expect(getDistance(midpoint, [0, 0])).toBeCloseTo(10);
});
