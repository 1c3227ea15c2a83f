import { mapPath, parsePath } from '../geometry/paths.js';
import { IDENTITY_TRANSFORM } from '../geometry/vectors.js';

/** Draw order, lowest first. Parts with equal values keep the order of their creation. */
export const Z_INDEX = {
  breathDisc: 0,
  floor: 1,
  furniture: 2,
  farArm: 3,
  farEquipment: 4,
  farHand: 5,
  body: 6,
  bodyGlow: 7,
  seatedShin: 8,
  upperArm: 9,
  armGlow: 10,
  forearm: 11,
  equipment: 12,
  hand: 13,
  arrow: 14,
};

// Artwork is requested at every frame, so each string is parsed once.
const pathsByData = new Map();

function resolvePath(path) {
  if (typeof path !== 'string') return path;
  if (!pathsByData.has(path)) pathsByData.set(path, parsePath(path));
  return pathsByData.get(path);
}

const parsePaths = (paths) => [paths].flat().map(resolvePath);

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
