import { BALL, HEEL } from '../artwork/feet.js';
import { addVectors, rotatePoint, subtractVectors } from '../geometry/vectors.js';
import { getTorsoPoint, SPINE_LEVELS } from './spine.js';

const SHOULDER_CENTER = [0, SPINE_LEVELS.shoulder];
const TILT_SEARCH = { minDeg: 20, maxDeg: 140, iterationCount: 24 };

function solvePelvisTiltDeg(pose) {
  let { minDeg, maxDeg } = TILT_SEARCH;
  for (let iteration = 0; iteration < TILT_SEARCH.iterationCount; iteration++) {
    const pelvisTiltDeg = (minDeg + maxDeg) / 2;
    const [, shoulderY] = getTorsoPoint({ ...pose, pelvisTiltDeg }, SHOULDER_CENTER);
    if (-shoulderY > pose.shoulderHeight) minDeg = pelvisTiltDeg;
    else maxDeg = pelvisTiltDeg;
  }
  return minDeg;
}

/** Derives `hip` from `hipPivot` or `shoulderAnchor`, or `pelvisTiltDeg` from `shoulderHeight`. */
export function constrainTorso(pose) {
  if (pose.hipPivot) {
    const { center, radius } = pose.hipPivot;
    return { ...pose, hip: addVectors(center, rotatePoint([0, -radius], pose.hipPivotDeg)) };
  }
  if (pose.shoulderAnchor) {
    const shoulderOffset = getTorsoPoint({ ...pose, hip: [0, 0] }, SHOULDER_CENTER);
    return { ...pose, hip: subtractVectors(pose.shoulderAnchor, shoulderOffset) };
  }
  if (pose.shoulderHeight) return { ...pose, pelvisTiltDeg: solvePelvisTiltDeg(pose) };
  return pose;
}

/**
 * Returns the leg fields of a foot whose ankle is above `floorX` when it is flat. A positive
 * `footDeg` pivots it on the heel and a negative one on the ball.
 */
export function plantFoot({ floorX, footDeg }) {
  const pivot = footDeg > 0 ? HEEL : BALL;
  return {
    target: subtractVectors([floorX + pivot[0], 0], rotatePoint(pivot, -footDeg)),
    footDeg,
    toeBendDeg: Math.max(0, -footDeg),
  };
}
