import { getDirectionDeg, getDistance, transformPoint } from './vectors.js';

// Bones lengthen by up to this fraction near full extension, so the joint does not snap straight.
const SOFT_EXTENSION = 0.015;

function softenExtension(extension) {
  if (extension < 1 - SOFT_EXTENSION) return extension;
  if (extension > 1 + SOFT_EXTENSION) return 1;
  return 1 - (1 + SOFT_EXTENSION - extension) ** 2 / (4 * SOFT_EXTENSION);
}

/**
 * Returns the middle joint of a two-bone chain from `root` to `target`. A `bend` of 1 puts it on
 * the +x side of a hanging chain and -1 on the other. Values between them swivel it towards the
 * viewer, which foreshortens both bones.
 */
export function solveJoint({ root, target, upperLength, lowerLength, bend }) {
  const distance = getDistance(root, target);
  const extension = distance / (upperLength + lowerLength);
  const stretch = extension / softenExtension(extension);
  const upper = upperLength * stretch;
  const lower = lowerLength * stretch;
  const axialOffset = (upper ** 2 - lower ** 2 + distance ** 2) / (2 * distance);
  const radialOffset = Math.sqrt(Math.max(0, upper ** 2 - axialOffset ** 2));
  const axis = { position: root, rotationDeg: getDirectionDeg(root, target) };
  return transformPoint(axis, [radialOffset * bend, axialOffset]);
}
