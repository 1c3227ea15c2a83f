import { solveJoint } from '../geometry/inverseKinematics.js';
import { addVectors, getDirectionDeg, rotatePoint } from '../geometry/vectors.js';
import { ARM_LENGTHS } from '../rig/skeleton.js';
import { createArrow, createCircularArrows } from '../scene/cues.js';
import { createMat } from '../scene/furniture.js';
import { FRONT_GLOWS, SHOULDER_GLOWS, SIDE_GLOWS } from '../scene/glows.js';
import {
  ALL_FOURS,
  BESIDE_CHAIR,
  BESIDE_CHAIR_PROPS,
  CHAIR_EDGE_PROPS,
  FRONT_FEET_APART,
  FRONT_HAND_ON_HIP,
  FRONT_HANGING_ARM,
  FRONT_SHADOW,
  FRONT_STANDING,
  HAND_ON_HIP,
  HAND_ON_SEAT,
  SEATED,
  SEATED_PROPS,
} from './stances.js';
import { createGlide, createRepetition } from './timing.js';

// Chest coordinates.
const SHOULDER_JOINT = [13.4, -9];
const SHOULDER_TOP = [12.5, -13.5];
const CURLED_HAND_LENGTH = 12.5;
const FOREARM_SCALE = 0.9;
// The curled fingertips end this far round from the direction of the palm.
const FINGERTIP_OFFSET_DEG = 36;

/** The elbows rise in front of her, where they are foreshortened, and come down wide. */
function getShoulderRollPose(progress) {
  const angle = 2 * Math.PI * progress;
  const abductionDeg = 70 - 38 * Math.cos(angle);
  const foreshortening = 0.87 - 0.15 * Math.sin(angle);
  const joint = addVectors(
    SHOULDER_JOINT,
    rotatePoint([0, ARM_LENGTHS.upper * foreshortening], -abductionDeg),
  );
  const target = solveJoint({
    root: joint,
    target: SHOULDER_TOP,
    upperLength: ARM_LENGTHS.lower * foreshortening * FOREARM_SCALE,
    lowerLength: CURLED_HAND_LENGTH,
    bend: -1,
  });
  const hand = { hand: 'flat', isHandFlipped: true, fingerCurlDeg: 45 };
  const handDeg = -getDirectionDeg(target, SHOULDER_TOP) - FINGERTIP_OFFSET_DEG;
  return {
    ...FRONT_STANDING,
    arms: { ...hand, space: 'chest', joint, target, handDeg, hasOutline: true },
  };
}

const LEG_PASSING_FLOOR = { nearLeg: { hipDeg: 16, kneeDeg: 33, ankleDeg: 18 } };

export const GLIDE_FIGURES = {
  'shoulder-rolls': {
    view: 'front',
    loopSeconds: 4,
    closeUpHeight: 70,
    peakProgress: 0.6,
    stillProgress: 0.76,
    getPose: getShoulderRollPose,
    props: [FRONT_SHADOW],
    guides: [...SHOULDER_GLOWS, createCircularArrows({ center: [41, -99] })],
  },
  'arm-glide': {
    view: 'front',
    loopSeconds: 5,
    closeUpHeight: 56,
    pose: {
      ...FRONT_STANDING,
      leftArm: {
        shoulderDeg: 62,
        elbowDeg: 120,
        wristDeg: 15,
        hand: 'flat',
        fingerCurlDeg: 30,
        isHandFlipped: true,
      },
      rightArm: FRONT_HANGING_ARM,
    },
    keyframes: createGlide({
      leftArm: { shoulderDeg: 80, elbowDeg: 2, wristDeg: -52, fingerCurlDeg: -8 },
    }),
    props: [FRONT_SHADOW],
    guides: [FRONT_GLOWS.leftUpperArm],
  },
  'seated-leg-glide': {
    view: 'side',
    loopSeconds: 5,
    pose: {
      ...SEATED,
      neckDeg: 5,
      headDeg: 8,
      nearLeg: { hipDeg: 80, kneeDeg: 80 },
      arms: HAND_ON_SEAT,
    },
    keyframes: createGlide({
      neckDeg: -7,
      headDeg: -13,
      nearLeg: { hipDeg: 84, kneeDeg: 6, ankleDeg: 16 },
    }),
    props: SEATED_PROPS,
    guides: [SIDE_GLOWS.backOfThigh, SIDE_GLOWS.calf],
  },
  'seated-pelvic-rock': {
    view: 'side',
    loopSeconds: 5,
    closeUpHeight: 34,
    pose: {
      ...SEATED,
      pelvisTiltDeg: -16,
      lumbarBendDeg: 20,
      thoracicBendDeg: 6,
      headDeg: -7,
      arms: HAND_ON_HIP,
    },
    keyframes: createGlide({
      pelvisTiltDeg: 16,
      lumbarBendDeg: -21,
      thoracicBendDeg: 0,
      headDeg: 3,
    }),
    props: CHAIR_EDGE_PROPS,
    guides: [
      SIDE_GLOWS.lowerBack,
      createArrow({ from: [20, -76], to: [38, -69], bulge: 2.5, isTwoWay: true }),
    ],
  },
  'hip-sway': {
    view: 'front',
    loopSeconds: 5,
    pose: {
      ...FRONT_FEET_APART,
      hip: [-11, -82.8],
      pelvisTiltDeg: 10,
      lumbarBendDeg: 3,
      thoracicBendDeg: -14,
      arms: FRONT_HAND_ON_HIP,
    },
    keyframes: createGlide({
      hip: [11, -82.8],
      pelvisTiltDeg: -10,
      lumbarBendDeg: -3,
      thoracicBendDeg: 14,
    }),
    props: [FRONT_SHADOW],
    guides: [
      FRONT_GLOWS.leftHip,
      FRONT_GLOWS.rightHip,
      createArrow({ from: [36, -80], to: [54, -80], interval: { start: 0, end: 0.5 } }),
      createArrow({ from: [-36, -80], to: [-54, -80], interval: { start: 0.5, end: 1 } }),
    ],
  },
  'leg-swing': {
    view: 'side',
    loopSeconds: 3,
    peakProgress: 0.5,
    pose: { ...BESIDE_CHAIR, nearLeg: { hipDeg: -15, kneeDeg: 16, ankleDeg: 12 } },

    keyframes: [
      { progress: 0.25, changes: LEG_PASSING_FLOOR },
      { progress: 0.5, changes: { nearLeg: { hipDeg: 29, kneeDeg: 6, ankleDeg: -4 } } },
      { progress: 0.75, changes: LEG_PASSING_FLOOR },
    ],
    props: BESIDE_CHAIR_PROPS,
    guides: [SIDE_GLOWS.hipFlexor],
  },
  'cat-cow': {
    view: 'side',
    eyes: 'closed',
    loopSeconds: 8,
    pose: { ...ALL_FOURS, lumbarBendDeg: -22, thoracicBendDeg: -16, neckDeg: -6, headDeg: -8 },
    keyframes: createRepetition({ lumbarBendDeg: 20, thoracicBendDeg: 22, neckDeg: 4, headDeg: 6 }),
    props: [createMat({ left: -66, right: 82 })],
    guides: [SIDE_GLOWS.lowerBack, createArrow({ from: [20, -72], to: [20, -90], isTwoWay: true })],
  },
};
