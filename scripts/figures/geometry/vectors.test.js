import {
  getDirectionDeg,
  getDistance,
  mirrorPoint,
  mirrorTransform,
  normalizeAngle,
  rotatePoint,
  transformPoint,
} from './vectors.js';

const TRANSFORM = { position: [10, 20], rotationDeg: 90, scale: [2, 1] };

test('transformPoint scales, then rotates clockwise, then translates', () => {
  expect(getDistance(transformPoint(TRANSFORM, [1, 3]), [7, 22])).toBeCloseTo(0);
});

test('mirrorTransform reflects every transformed point in x = 0', () => {
  const expectedPoint = mirrorPoint(transformPoint(TRANSFORM, [1, 3]));

  const point = transformPoint(mirrorTransform(TRANSFORM), [1, 3]);

  expect(getDistance(point, expectedPoint)).toBeCloseTo(0);
});

test('getDirectionDeg points the +y axis at the end point', () => {
  const rotationDeg = getDirectionDeg([0, 0], [3, -4]);

  expect(getDistance(rotatePoint([0, 5], rotationDeg), [3, -4])).toBeCloseTo(0);
});

test.each([
  [350, -10],
  [-190, 170],
  [725, 5],
])('normalizeAngle(%d) is %d', (degrees, expectedDegrees) => {
  expect(normalizeAngle(degrees)).toBe(expectedDegrees);
});
