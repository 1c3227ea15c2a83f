import { solveJoint } from '../geometry/inverseKinematics.js';
import {
  addVectors,
  getDirectionDeg,
  getDistance,
  IDENTITY_TRANSFORM,
  interpolatePoint,
  rotatePoint,
  toRadians,
  transformPoint,
} from '../geometry/vectors.js';
import { constrainTorso, plantFoot } from './constraints.js';
import { getLimbSides } from './pose.js';
import { getSpineTransform, getTorsoPoint, SPINE_LEVELS } from './spine.js';

export const ARM_LENGTHS = { upper: 28, lower: 23.5 };
export const LEG_LENGTHS = { upper: 40, lower: 38 };

/** Left limbs are solved mirrored, so +x and positive angles are outwards on both sides. */
export const MIRROR_SIGNS = { near: 1, far: 1, left: -1, right: 1 };

// Keeps the far arm visible when both arms have the same angles.
const FAR_ARM_OFFSET_DEG = 4;

// `head` is relative to the neck; the others are in torso coordinates.
const SIDE_JOINTS = {
  hip: [0, 0],
  shoulder: [-1.8, 45],
  raisedShoulder: [-1.8, 47],
  neck: [-1.6, 52],
  head: [1.8, -9.2],
};
const FRONT_JOINTS = {
  hip: [9.2, 0],
  shoulder: [13.6, 43.8],
  raisedShoulder: [13, 47.4],
  neck: [0, 52],
  head: [0, -9.2],
};
const JOINTS = {
  side: SIDE_JOINTS,
  front: FRONT_JOINTS,
  back: { ...FRONT_JOINTS, head: [0, -10.2] },
};

/** Returns both bones as Transforms with a `length`. Each +y axis runs along its bone. */
function solveBones({ root, limb, lengths, space, upperDeg, lowerDeg }) {
  const [sign] = space.scale;
  const upperLength = lengths.upper * limb.upperScale;
  const lowerLength = lengths.lower * limb.lowerScale;
  const createBone = (start, end) => ({
    position: start,
    rotationDeg: getDirectionDeg(start, end),
    scale: space.scale,
    length: getDistance(start, end),
  });
  const createBones = (joint, end) => ({
    upper: createBone(root, joint),
    lower: createBone(joint, end),
    end,
  });

  if (!limb.target) {
    const joint = addVectors(root, rotatePoint([0, upperLength], -sign * upperDeg));
    return createBones(joint, addVectors(joint, rotatePoint([0, lowerLength], -sign * lowerDeg)));
  }
  const target = transformPoint(space, limb.target);
  const joint = limb.joint
    ? transformPoint(space, limb.joint)
    : solveJoint({ root, target, upperLength, lowerLength, bend: sign * limb.bend });
  return createBones(joint, target);
}

function solveLeg(pose, side, joints) {
  const sign = MIRROR_SIGNS[side];
  const fields = pose[`${side}Leg`];
  const limb = 'floorX' in fields ? { ...fields, ...plantFoot(fields) } : fields;
  const { upper, lower, end } = solveBones({
    root: getTorsoPoint(pose, [sign * joints.hip[0], joints.hip[1]]),
    limb,
    lengths: LEG_LENGTHS,
    space: { ...IDENTITY_TRANSFORM, scale: [sign, 1] },
    upperDeg: limb.hipDeg,
    lowerDeg: limb.hipDeg - limb.kneeDeg,
  });
  const rotationDeg = limb.target ? -sign * limb.footDeg : lower.rotationDeg - sign * limb.ankleDeg;
  return {
    [`${side}Thigh`]: upper,
    [`${side}Shin`]: lower,
    [`${side}Foot`]: { position: end, rotationDeg, scale: [sign, 1], toeBendDeg: limb.toeBendDeg },
  };
}

function solveArm(pose, side, joints, bones) {
  const sign = MIRROR_SIGNS[side];
  const limb = pose[`${side}Arm`];
  const space = { ...bones[limb.space ?? 'world'], scale: [sign, 1] };
  const upperDeg = limb.shoulderDeg + (side === 'far' ? FAR_ARM_OFFSET_DEG : 0);
  const solveWithElevation = (elevation) => {
    const [offset, level] = interpolatePoint(joints.shoulder, joints.raisedShoulder, elevation);
    const root = getTorsoPoint(pose, [
      sign * offset + pose.shoulderProtraction,
      level + limb.shoulderLift,
    ]);
    return solveBones({
      root,
      limb,
      lengths: ARM_LENGTHS,
      space,
      upperDeg,
      lowerDeg: upperDeg + limb.elbowDeg,
    });
  };

  // The shoulder joint rises with the arm, so a first pass measures the arm's elevation.
  const armDeg = solveWithElevation(0).upper.rotationDeg - bones.chest.rotationDeg;
  const { upper, lower, end } = solveWithElevation((1 - Math.cos(toRadians(armDeg))) / 2);
  const rotationDeg =
    'handDeg' in limb
      ? space.rotationDeg - sign * limb.handDeg
      : lower.rotationDeg - sign * limb.wristDeg;
  return {
    [`${side}UpperArm`]: upper,
    [`${side}Forearm`]: lower,
    [`${side}Hand`]: { position: end, rotationDeg, scale: [limb.isHandFlipped ? -sign : sign, 1] },
  };
}

/**
 * Returns the constrained pose and a Transform for each bone. Legs are solved before arms, and the
 * near or left arm first, so an arm's `space` can name any bone that precedes it.
 */
export function solveSkeleton(sampledPose, view) {
  const pose = constrainTorso(sampledPose);
  const joints = JOINTS[view];
  const neck = {
    position: getTorsoPoint(pose, joints.neck),
    rotationDeg: getSpineTransform(pose, SPINE_LEVELS.neck).rotationDeg + pose.neckDeg,
  };
  const bones = {
    world: IDENTITY_TRANSFORM,
    pelvis: getSpineTransform(pose, SPINE_LEVELS.pelvis),
    waist: getSpineTransform(pose, SPINE_LEVELS.waist),
    chest: getSpineTransform(pose, SPINE_LEVELS.chest),
    neck,
    head: {
      position: transformPoint(neck, joints.head),
      rotationDeg: neck.rotationDeg + pose.headDeg,
    },
  };
  for (const side of getLimbSides(view)) Object.assign(bones, solveLeg(pose, side, joints));
  for (const side of getLimbSides(view)) Object.assign(bones, solveArm(pose, side, joints, bones));
  return { pose, bones };
}
