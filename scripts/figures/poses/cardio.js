import { createRower, createTreadmill } from '../scene/equipment.js';
import { createShadow } from '../scene/furniture.js';
import { SIDE_GLOWS } from '../scene/glows.js';
import { createGait } from './gait.js';

const INCLINE_DEG = 7;
const WALK = {
  view: 'side',
  peakProgress: 0.5,
  props: [createShadow({ left: -38, right: 44 })],
  guides: [SIDE_GLOWS.frontOfThigh],
};

export const CARDIO_FIGURES = {
  'easy-walk': {
    ...WALK,
    loopSeconds: 1.2,
    getPose: createGait({
      stanceLength: 62,
      hipHeight: 84,
      hipBounce: 1.2,
      leanDeg: 3,
      arm: {
        hand: 'relaxed',
        shoulderDeg: -7,
        shoulderSwingDeg: 19,
        elbowDeg: 24,
        elbowSwingDeg: 9,
      },
    }),
  },
  'brisk-walk': {
    ...WALK,
    loopSeconds: 1,
    getPose: createGait({
      stanceLength: 76,
      hipHeight: 82.6,
      hipBounce: 2,
      leanDeg: 5,
      arm: { hand: 'grip', shoulderDeg: -10, shoulderSwingDeg: 32, elbowDeg: 86, elbowSwingDeg: 6 },
    }),
  },
  'incline-walk': {
    ...WALK,
    loopSeconds: 1.2,
    getPose: createGait({
      stanceLength: 58,
      hipHeight: 82.6,
      hipBounce: 1.2,
      leanDeg: 8,
      inclineDeg: INCLINE_DEG,
      arm: { hand: 'grip', shoulderDeg: -8, shoulderSwingDeg: 22, elbowDeg: 48, elbowSwingDeg: 10 },
    }),
    props: [createTreadmill({ inclineDeg: INCLINE_DEG })],
    guides: [SIDE_GLOWS.buttock],
  },
  rowing: {
    view: 'side',
    loopSeconds: 3,
    peakProgress: 0.42,
    stillProgress: 0.12,
    pose: {
      hip: [-46, -45],
      pelvisTiltDeg: 14,
      lumbarBendDeg: 4,
      thoracicBendDeg: 3,
      neckDeg: -8,
      headDeg: -10,
      shoulderProtraction: 3,
      nearLeg: { target: [0, -27], footDeg: 42 },
      farLeg: { target: [2, -28], footDeg: 42 },
      arms: { shoulderDeg: 68, elbowDeg: 4, hand: 'grip', handDeg: 88 },
    },
    // Legs, then body and arms; the recovery reverses that order.
    keyframes: [
      {
        progress: 0.2,
        changes: { hip: [-66, -45], pelvisTiltDeg: 4, headDeg: -4, arms: { shoulderDeg: 66 } },
      },
      {
        progress: 0.42,
        changes: {
          hip: [-74.6, -45],
          pelvisTiltDeg: -20,
          neckDeg: 6,
          headDeg: 5,
          shoulderProtraction: -1,
          arms: { shoulderDeg: -18, elbowDeg: 116, upperScale: 0.85 },
        },
      },
      {
        progress: 0.64,
        changes: { hip: [-73, -45], pelvisTiltDeg: 8, headDeg: -6, arms: { shoulderDeg: 66 } },
      },
    ],
    props: [createShadow({ left: -106, right: 74 }), createRower()],
    guides: [SIDE_GLOWS.frontOfThigh],
  },
};
