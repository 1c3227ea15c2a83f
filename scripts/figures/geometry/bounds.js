import { getDistance, interpolatePoint } from './vectors.js';

const CIRCLE_ITERATION_COUNT = 300;
// The smallest circle alone would centre a lying figure on her mat and leave its lower half empty.
const BOX_CENTER_WEIGHT = 0.7;

/** Returns the centre and side length of the smallest axis-aligned square around `points`. */
export function getBoundingSquare(points) {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const min = [Math.min(...xValues), Math.min(...yValues)];
  const max = [Math.max(...xValues), Math.max(...yValues)];
  return {
    center: interpolatePoint(min, max, 0.5),
    size: Math.max(max[0] - min[0], max[1] - min[1]),
  };
}

function findFarthestPoint(points, origin) {
  return points.reduce((farthest, point) =>
    getDistance(point, origin) > getDistance(farthest, origin) ? point : farthest,
  );
}

/**
 * Returns a circle around `points`. Its centre lies between that of their bounding box and that of
 * the smallest circle, which Bădoiu–Clarkson iteration approximates.
 */
export function getBoundingCircle(points) {
  let center = points[0];
  for (let iteration = 1; iteration <= CIRCLE_ITERATION_COUNT; iteration++) {
    center = interpolatePoint(center, findFarthestPoint(points, center), 1 / (iteration + 1));
  }
  center = interpolatePoint(center, getBoundingSquare(points).center, BOX_CENTER_WEIGHT);
  return { center, radius: getDistance(center, findFarthestPoint(points, center)) };
}
