// Points are [x, y] in centimetres. +y is down and the floor is y = 0. Rotations are clockwise.

/**
 * @typedef {object} Transform A local coordinate system.
 * @property {number[]} position
 * @property {number} rotationDeg
 * @property {number[]} [scale] Applied before the rotation. A negative x mirrors.
 */

export const IDENTITY_TRANSFORM = { position: [0, 0], rotationDeg: 0 };

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns the equivalent angle between -180 and 180. */
export const normalizeAngle = (degrees) => degrees - 360 * Math.round(degrees / 360);

export const clampValue = (value, min, max) => Math.max(min, Math.min(max, value));
export const roundValue = (value, digitCount = 0) => Number(value.toFixed(digitCount));

/** Returns 0 at or before `start`, 1 at or after `end`, and a linear ramp between them. */
export const getRamp = (value, start, end) => clampValue((value - start) / (end - start), 0, 1);

export const addVectors = (a, b) => [a[0] + b[0], a[1] + b[1]];
export const subtractVectors = (a, b) => [a[0] - b[0], a[1] - b[1]];
export const scaleVector = (vector, factor) => [vector[0] * factor, vector[1] * factor];
export const getDistance = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
export const mirrorPoint = ([x, y]) => [-x, y];

export function interpolatePoint(start, end, fraction) {
  return addVectors(start, scaleVector(subtractVectors(end, start), fraction));
}

export function rotatePoint([x, y], degrees) {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Converts a point from the local coordinates of a Transform to world coordinates. */
export function transformPoint({ position, rotationDeg, scale = [1, 1] }, [x, y]) {
  return addVectors(position, rotatePoint([x * scale[0], y * scale[1]], rotationDeg));
}

export function mirrorTransform({ position, rotationDeg, scale = [1, 1] }) {
  return { position: mirrorPoint(position), rotationDeg: -rotationDeg, scale: mirrorPoint(scale) };
}

/** Returns the rotation that points the local +y axis from `start` to `end`. */
export function getDirectionDeg(start, end) {
  return -toDegrees(Math.atan2(end[0] - start[0], end[1] - start[1]));
}

/** Evaluates a cubic Hermite curve at `t` in [0, 1]. Slopes are per unit of `t`. */
export function interpolateHermite({ start, end, startSlope, endSlope }, t) {
  return (
    start +
    (3 * t ** 2 - 2 * t ** 3) * (end - start) +
    (t ** 3 - 2 * t ** 2 + t) * startSlope +
    (t ** 3 - t ** 2) * endSlope
  );
}
