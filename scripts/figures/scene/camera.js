// A viewport is the visible square, `{ center, size }`, in world coordinates.
import { getBoundingCircle, getBoundingSquare } from '../geometry/bounds.js';
import { transformPoint } from '../geometry/vectors.js';
import { buildScene } from './scene.js';

const SAMPLE_COUNT = 16;
// The app clips an animation to a circle or a rounded backdrop; both contain this diameter.
const ANIMATION_FILL_RATIO = 0.9;
const STILL_FILL_RATIO = 0.88;

export function getWorldPoints(parts) {
  return parts.flatMap(({ shapes, transform }) =>
    shapes
      .flatMap((shape) => shape.paths)
      .flatMap((path) => path.vertices)
      .map(({ point }) => transformPoint(transform, point)),
  );
}

/** A figure with `closeUpHeight` keeps only what is above that height in view. */
function getFramedPoints(parts, { closeUpHeight = -Infinity }) {
  const points = getWorldPoints(parts.filter((part) => !part.isCroppable));
  return points.filter(([, y]) => -y >= closeUpHeight);
}

export function getAnimationViewport(figure) {
  const parts = Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => buildScene(figure, index / SAMPLE_COUNT).parts,
  ).flat();
  const { center, radius } = getBoundingCircle(getFramedPoints(parts, figure));
  return { center, size: (2 * radius) / ANIMATION_FILL_RATIO };
}

export function getStillViewport(parts, figure) {
  const { center, size } = getBoundingSquare(getFramedPoints(parts, figure));
  return { center, size: size / STILL_FILL_RATIO };
}
