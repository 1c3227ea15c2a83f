/**
 * Position, rotation in degrees and scale of one copy of a shape. The plate's centre is the origin
 * and its radius is just under 100.
 * @typedef {{ x?: number, y?: number, angle?: number, scale?: number }} Placement
 */

export const RADIANS_PER_DEGREE = Math.PI / 180;

const GOLDEN_ANGLE = 137.5;
const TUMBLE_ANGLE = 67;

function offsetPoint(x, y, distance, direction) {
  const radians = direction * RADIANS_PER_DEGREE;
  return { x: x + distance * Math.cos(radians), y: y + distance * Math.sin(radians) };
}

/** Fills a disc evenly along a Fermat spiral, which looks scattered but is deterministic. */
export function arrangeCluster({ x = 0, y = 0, radius, count, angle = 0, scale }) {
  return Array.from({ length: count }, (_, index) => ({
    ...offsetPoint(x, y, radius * Math.sqrt((index + 0.5) / count), angle + index * GOLDEN_ANGLE),
    angle: angle + index * index * TUMBLE_ANGLE,
    scale,
  }));
}

/** Spaces copies along `sweep` degrees of a circle from `angle`, each rotated with the circle. */
export function arrangeRing({ x = 0, y = 0, radius, count, angle = 0, sweep = 360, scale }) {
  return Array.from({ length: count }, (_, index) => {
    const direction = angle + (index * sweep) / count;
    return { ...offsetPoint(x, y, radius, direction), angle: direction, scale };
  });
}

/** Lines copies up side by side, `gap` apart, along a line through (x, y) at `angle`. */
export function arrangeRow({ x = 0, y = 0, gap, count, angle = 0, scale }) {
  return Array.from({ length: count }, (_, index) => ({
    ...offsetPoint(x, y, (index - (count - 1) / 2) * gap, angle),
    angle,
    scale,
  }));
}
