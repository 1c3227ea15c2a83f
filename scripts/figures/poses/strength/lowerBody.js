import { createDumbbell } from '../../scene/equipment.js';
import { createShadow, createSideChair, createSideWall } from '../../scene/furniture.js';
import { SIDE_GLOWS } from '../../scene/glows.js';
import {
  ARM_ON_MAT,
  HAND_ON_HIP,
  HANGING_ARM,
  SEATED_HIP_Y,
  STANDING,
  STANDING_SHADOW,
  SUPINE,
  SUPINE_MAT,
} from '../stances.js';
import { createAlternation, createPausedRepetition, createRepetition } from '../timing.js';

const CHAIR_BEHIND_PROPS = [createShadow({ left: -64, right: 34 }), createSideChair({ x: -34 })];

const LEANING_FORWARD = {
  pelvisTiltDeg: 28,
  neckDeg: -8,
  headDeg: -10,
  shoulderProtraction: 2,
  arms: { shoulderDeg: 68, elbowDeg: 14 },
};
const RISING = {
  ...LEANING_FORWARD,
  hip: [-22, -62],
  pelvisTiltDeg: 38,
  headDeg: -16,
  arms: { shoulderDeg: 78, elbowDeg: 9 },
};
const UPRIGHT = { hip: STANDING.hip, arms: HANGING_ARM };

const MARCH_LIFTED_LEG = { target: [18, -30], footDeg: -18 };
const MARCH_STEPS = [
  { nearLeg: MARCH_LIFTED_LEG, nearArm: { shoulderDeg: -30 }, farArm: { shoulderDeg: 22 } },
  { farLeg: MARCH_LIFTED_LEG, nearArm: { shoulderDeg: 26 }, farArm: { shoulderDeg: -34 } },
];

export const LOWER_BODY_FIGURES = {
  'march-in-place': {
    view: 'side',
    loopSeconds: 4,
    pose: {
      ...STANDING,
      nearLeg: { target: [0, -7] },
      farLeg: { target: [3, -7] },
      arms: { shoulderDeg: -4, elbowDeg: 78, hand: 'grip' },
    },
    keyframes: createAlternation([...MARCH_STEPS, ...MARCH_STEPS]),
    props: [STANDING_SHADOW],
    guides: [SIDE_GLOWS.frontOfThigh],
  },
  'sit-to-stand': {
    view: 'side',
    loopSeconds: 5,
    peakProgress: 0.52,
    stillProgress: 0.27,
    pose: { ...STANDING, hip: [-32, SEATED_HIP_Y], arms: { shoulderDeg: 10, elbowDeg: 52 } },
    keyframes: [
      { progress: 0.17, changes: LEANING_FORWARD },
      { progress: 0.28, changes: RISING },
      { progress: 0.47, changes: UPRIGHT },
      { progress: 0.55, changes: UPRIGHT },
      { progress: 0.75, changes: RISING },
      { progress: 0.87, changes: LEANING_FORWARD },
    ],
    props: CHAIR_BEHIND_PROPS,
    guides: [SIDE_GLOWS.frontOfThigh],
  },
  'chair-tap-squat': {
    view: 'side',
    loopSeconds: 4,
    pose: {
      ...STANDING,
      nearArm: {
        space: 'chest',
        joint: [14, 13],
        target: [13, -2],
        handDeg: 215,
        hasOutline: true,
        isHandFlipped: true,
      },
      farArm: {
        space: 'chest',
        joint: [18, 10],
        target: [9, -5],
        handDeg: 235,
        isHandInFront: true,
      },
    },
    keyframes: createRepetition({
      hip: [-25, -57],
      pelvisTiltDeg: 38,
      lumbarBendDeg: -3,
      neckDeg: -8,
      headDeg: -12,
    }),
    props: CHAIR_BEHIND_PROPS,
    guides: [SIDE_GLOWS.frontOfThigh],
  },
  'goblet-squat': {
    view: 'side',
    loopSeconds: 4,
    pose: {
      ...STANDING,
      arms: {
        space: 'chest',
        joint: [4, 18],
        target: [14, 1],
        hand: 'grip',
        handDeg: 100,
        hasOutline: true,
      },
    },
    keyframes: createRepetition({
      hip: [-22, -53],
      pelvisTiltDeg: 34,
      lumbarBendDeg: -5,
      neckDeg: -8,
      headDeg: -12,
    }),
    props: [STANDING_SHADOW, createDumbbell('near')],
    guides: [SIDE_GLOWS.frontOfThigh],
  },
  'wall-hip-hinge': {
    view: 'side',
    loopSeconds: 4,
    pose: { ...STANDING, arms: HAND_ON_HIP },
    keyframes: createRepetition({
      hip: [-18, -81],
      pelvisTiltDeg: 52,
      lumbarBendDeg: -3,
      headDeg: -8,
    }),
    props: [createShadow({ left: -42, right: 38 }), createSideWall({ x: -30.5, isReversed: true })],
    guides: [SIDE_GLOWS.backOfThigh],
  },
  'glute-bridge': {
    view: 'side',
    loopSeconds: 5,
    hasShoes: false,
    pose: {
      ...SUPINE,
      shoulderAnchor: [-45, -10.8],
      nearLeg: { floorX: 36 },
      farLeg: { floorX: 42 },
      shoulderProtraction: -1,
      arms: ARM_ON_MAT,
    },
    keyframes: createPausedRepetition({
      pelvisTiltDeg: -118,
      lumbarBendDeg: 3,
      thoracicBendDeg: 10,
      neckDeg: 24,
      headDeg: -6,
      shoulderProtraction: -2,
    }),
    props: [SUPINE_MAT],
    guides: [SIDE_GLOWS.buttock],
  },
  'weighted-hip-hinge': {
    view: 'side',
    loopSeconds: 5,
    pose: { ...STANDING, arms: { shoulderDeg: 10, elbowDeg: 5, hand: 'grip', handDeg: 0 } },
    keyframes: createRepetition({
      hip: [-18, -80.6],
      pelvisTiltDeg: 58,
      lumbarBendDeg: -3,
      headDeg: -8,
      arms: { shoulderDeg: -8, elbowDeg: 2 },
    }),
    props: [STANDING_SHADOW, createDumbbell('far'), createDumbbell('near')],
    guides: [SIDE_GLOWS.backOfThigh],
  },
};
