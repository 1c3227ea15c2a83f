import { createPart } from '../artwork/shapes.js';

const HEAD_SCALE = [1.05, 1.05];

/** Returns a part that follows the head bone. */
export function createHeadPart(name, shapes, { bones }) {
  return createPart(name, shapes, { transform: { ...bones.head, scale: HEAD_SCALE } });
}
