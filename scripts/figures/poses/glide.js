import { addVectors, interpolatePoint } from '../geometry/vectors.js';
import { createArrow } from '../scene/cues.js';
import { createMat } from '../scene/furniture.js';
import { FRONT_GLOWS, SIDE_GLOWS } from '../scene/glows.js';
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
  STANDING,
  STANDING_SHADOW,
} from './stances.js';
import { createGlide, createRepetition } from './timing.js';

// Chest coordinates.
const SHOULDER_TOP = [-2, -14];
const ELBOW_ORBIT = { center: [3, -7], radiusX: 21, radiusY: 22 };
const WRIST_TO_ELBOW_RATIO = 0.27;

/** The elbows travel forwards, up, back and down. */
function getShoulderRollPose(progress) {
  const angle = 2 * Math.PI * progress;
  const { center, radiusX, radiusY } = ELBOW_ORBIT;
  const joint = addVectors(center, [radiusX * Math.sin(angle), radiusY * Math.cos(angle)]);
  const target = interpolatePoint(SHOULDER_TOP, joint, WRIST_TO_ELBOW_RATIO);
  return {
    ...STANDING,
    shoulderProtraction: 2 * Math.sin(angle),
    arms: { space: 'chest', joint, target, hand: 'grip', hasOutline: true },
  };
}

export const GLIDE_FIGURES = {
  'shoulder-rolls': {
    view: 'side',
    loopSeconds: 4,
    closeUpHeight: 70,
    peakProgress: 0.7,
    stillProgress: 0.22,
    getPose: getShoulderRollPose,
    props: [STANDING_SHADOW],
    guides: [SIDE_GLOWS.shoulder],
  },
  'arm-glide': {
    view: 'front',
    loopSeconds: 5,
    closeUpHeight: 66,
    pose: {
      ...FRONT_STANDING,
      leftArm: { shoulderDeg: 58, elbowDeg: 125, wristDeg: 35, hand: 'flat', fingerCurlDeg: 10 },
      rightArm: FRONT_HANGING_ARM,
    },
    keyframes: createGlide({
      leftArm: { shoulderDeg: 80, elbowDeg: 2, wristDeg: 75, fingerCurlDeg: -8 },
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
      hip: [-9, -83.6],
      pelvisTiltDeg: 8,
      lumbarBendDeg: 2,
      thoracicBendDeg: -11,
      arms: FRONT_HAND_ON_HIP,
    },
    keyframes: createGlide({
      hip: [9, -83.6],
      pelvisTiltDeg: -8,
      lumbarBendDeg: -2,
      thoracicBendDeg: 11,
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
    pose: { ...BESIDE_CHAIR, nearLeg: { hipDeg: -15, kneeDeg: 14, ankleDeg: 4 } },
    // The knee bends as the foot passes the floor.
    keyframes: [
      { progress: 0.25, changes: { nearLeg: { hipDeg: 14, kneeDeg: 30, ankleDeg: 14 } } },
      { progress: 0.5, changes: { nearLeg: { hipDeg: 29, kneeDeg: 6, ankleDeg: -4 } } },
      { progress: 0.75, changes: { nearLeg: { hipDeg: 14, kneeDeg: 30, ankleDeg: 14 } } },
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
