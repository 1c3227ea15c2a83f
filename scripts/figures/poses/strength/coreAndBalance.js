import { createArrow } from '../../scene/cues.js';
import { createMat, createShadow } from '../../scene/furniture.js';
import { FRONT_GLOWS, SIDE_GLOWS } from '../../scene/glows.js';
import {
  ALL_FOURS,
  ARM_ON_MAT,
  BESIDE_CHAIR,
  BESIDE_CHAIR_PROPS,
  createSupportChair,
  FRONT_HAND_ON_HIP,
  FRONT_STANDING,
  HAND_ON_SEAT,
  placeHandOnBackrest,
  SEATED,
  SEATED_PROPS,
  STANDING,
  SUPINE,
  SUPINE_MAT,
} from '../stances.js';
import { createAlternation, createPausedRepetition, createRepetition } from '../timing.js';

const BACKREST_X = 34;
const SEATED_LIFTED_LEG = { target: [39, -28], footDeg: -8 };
const TABLETOP_LEG = { hipDeg: 180, kneeDeg: 90 };
const HEEL_TAP_LEG = { hipDeg: 129.5, kneeDeg: 90 };

export const CORE_AND_BALANCE_FIGURES = {
  'seated-knee-lift': {
    view: 'side',
    loopSeconds: 5,
    pose: {
      ...SEATED,
      nearLeg: { target: [38, -7] },
      farLeg: { target: [43, -7] },
      arms: HAND_ON_SEAT,
    },
    keyframes: createAlternation([{ nearLeg: SEATED_LIFTED_LEG }, { farLeg: SEATED_LIFTED_LEG }]),
    props: SEATED_PROPS,
    guides: [SIDE_GLOWS.belly],
  },
  'lying-heel-tap': {
    view: 'side',
    loopSeconds: 6,
    hasShoes: false,
    pose: {
      ...SUPINE,
      nearLeg: TABLETOP_LEG,
      farLeg: { hipDeg: 175, kneeDeg: 80 },
      arms: ARM_ON_MAT,
    },
    keyframes: createAlternation([{ nearLeg: HEEL_TAP_LEG }, { farLeg: HEEL_TAP_LEG }]),
    props: [SUPINE_MAT],
    guides: [SIDE_GLOWS.belly],
  },
  'bird-dog': {
    view: 'side',
    loopSeconds: 5,
    hasShoes: false,
    pose: {
      ...ALL_FOURS,
      nearLeg: { hipDeg: 0, kneeDeg: 88.5, foot: 'pointed', ankleDeg: -2 },
      farArm: { shoulderDeg: 2, elbowDeg: 2, hand: 'flat', handDeg: 90 },
    },
    keyframes: createPausedRepetition({
      nearLeg: { hipDeg: -86, kneeDeg: 3 },
      farArm: { shoulderDeg: 88 },
    }),
    props: [createMat({ left: -80, right: 92 })],
    guides: [SIDE_GLOWS.lowerBack, SIDE_GLOWS.buttock],
  },
  'heel-raise': {
    view: 'side',
    loopSeconds: 4,
    pose: { ...STANDING, arms: placeHandOnBackrest(BACKREST_X) },
    keyframes: createRepetition({
      hip: [7, -90.6],
      nearLeg: { footDeg: -34 },
      farLeg: { footDeg: -34 },
    }),
    props: [createShadow({ left: -22, right: 84 }), createSupportChair(BACKREST_X)],
    guides: [SIDE_GLOWS.calf, createArrow({ from: [-16, -8], to: [-16, -27] })],
  },
  'side-leg-lift': {
    view: 'front',
    loopSeconds: 4,
    pose: {
      ...FRONT_STANDING,
      leftLeg: { hipDeg: 1, lowerScale: 0.95 },
      leftArm: FRONT_HAND_ON_HIP,
      rightArm: { ...placeHandOnBackrest(44), bend: -0.4 },
    },
    keyframes: createRepetition({
      hip: [3, -85.2],
      pelvisTiltDeg: 3,
      lumbarBendDeg: -3,
      leftLeg: { hipDeg: 28, lowerScale: 1 },
    }),
    props: [createShadow({ left: -34, right: 94 }), createSupportChair(44)],
    guides: [FRONT_GLOWS.leftHip],
  },
  'single-leg-knee-lift': {
    view: 'side',
    loopSeconds: 5,
    pose: { ...BESIDE_CHAIR, nearLeg: { hipDeg: 0, kneeDeg: 4, ankleDeg: 4 } },
    keyframes: createPausedRepetition({ nearLeg: { hipDeg: 86, kneeDeg: 92, ankleDeg: -4 } }),
    props: BESIDE_CHAIR_PROPS,
    guides: [SIDE_GLOWS.hipFlexor],
  },
};
