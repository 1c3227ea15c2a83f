import { mapPath, parsePath } from '../geometry/paths.js';
import { IDENTITY_TRANSFORM } from '../geometry/vectors.js';

/** Draw order, lowest first. Parts with equal values keep the order of their creation. */
export const Z_INDEX = {
  breathDisc: -1,
  floor: 0,
  furniture: 1,
  farArm: 2,
  farEquipment: 3,
  farHand: 4,
  body: 5,
  bodyGlow: 6,
  upperArm: 7,
  armGlow: 8,
  forearm: 9,
  equipment: 10,
  hand: 11,
  arrow: 12,
};

function parsePaths(paths) {
  return [paths].flat().map((path) => (typeof path === 'string' ? parsePath(path) : path));
}

/** `paths` is a Path, SVG path data, or an array of either. */
export function createFill(paths, color, opacity = 1) {
  return { paths: parsePaths(paths), color, opacity };
}

export function createStroke(paths, color, strokeWidth, opacity = 1) {
  return { paths: parsePaths(paths), color, opacity, strokeWidth };
}

/** `gradient` is `{ isRadial, start, end, stops: [{ offset, color, opacity }] }`. */
export function createGradientFill(paths, gradient) {
  return { paths: parsePaths(paths), gradient, opacity: 1 };
}

export function mapShape(shape, mapPoint) {
  return { ...shape, paths: shape.paths.map((path) => mapPath(path, mapPoint)) };
}

/**
 * A part becomes one Lottie layer. Its paths, transform and opacity may vary between frames; its
 * colours and vertex counts may not. `isGuide` parts appear only in the Player, and the camera may
 * crop `isCroppable` parts.
 */
export function createPart(
  name,
  shapes,
  {
    transform = IDENTITY_TRANSFORM,
    zIndex = Z_INDEX.body,
    opacity = 1,
    isGuide = false,
    isCroppable = false,
  } = {},
) {
  return { name, shapes, transform, zIndex, opacity, isGuide, isCroppable };
}
