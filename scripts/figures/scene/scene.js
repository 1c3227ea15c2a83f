import { mirrorTransform } from '../geometry/vectors.js';
import { createFrontBody } from '../rig/frontBody.js';
import { samplePose } from '../rig/pose.js';
import { createSideBody } from '../rig/sideBody.js';
import { solveSkeleton } from '../rig/skeleton.js';

const mirrorPart = (part) => ({ ...part, transform: mirrorTransform(part.transform) });

/**
 * Returns the skeleton and the parts, in draw order, at `progress` in [0, 1]. Each of a figure's
 * `props` and `guides` is a function from `(skeleton, progress)` to one or more parts.
 */
export function buildScene(figure, progress) {
  const skeleton = solveSkeleton(samplePose(figure, progress), figure.view);
  const createBody = figure.view === 'side' ? createSideBody : createFrontBody;
  const parts = [
    ...createBody(skeleton, figure),
    ...[...figure.props, ...figure.guides].flatMap((createParts) =>
      createParts(skeleton, progress),
    ),
  ].sort((a, b) => a.zIndex - b.zIndex);
  return { skeleton, parts: figure.facesLeft ? parts.map(mirrorPart) : parts };
}

/** Returns the progress at which the movement is at its fullest. */
export function getPeakProgress(figure) {
  return figure.peakProgress ?? figure.keyframes[0].progress;
}
