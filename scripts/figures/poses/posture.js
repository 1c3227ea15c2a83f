import { createArrow } from '../scene/cues.js';
import { createBand } from '../scene/equipment.js';
import { createRearWall } from '../scene/furniture.js';
import { SHOULDER_GLOWS, SIDE_GLOWS } from '../scene/glows.js';
import {
  CHAIR_EDGE_PROPS,
  FRONT_FEET_APART,
  FRONT_SHADOW,
  FRONT_STANDING,
  HAND_ON_THIGH,
  PRONE,
  PRONE_MAT,
  SEATED,
  SEATED_PROPS,
  STANDING,
  STANDING_SHADOW,
} from './stances.js';
import { createPausedRepetition, createRepetition } from './timing.js';

const BAND_BETWEEN_FISTS = createBand([
  { space: 'leftHand', point: [0, 0] },
  { space: 'rightHand', point: [0, 0] },
]);

export const POSTURE_FIGURES = {
  'chin-tuck': {
    view: 'side',
    loopSeconds: 5,
    closeUpHeight: 58,
    pose: { ...SEATED, neckDeg: 26, headDeg: -29, arms: HAND_ON_THIGH },
    keyframes: createPausedRepetition({ neckDeg: -9, headDeg: 14 }),
    props: SEATED_PROPS,
    guides: [SIDE_GLOWS.backOfNeck, createArrow({ from: [29, -110], to: [18, -110] })],
  },
  'wall-angel': {
    view: 'front',
    loopSeconds: 6,
    stillProgress: 0.1,
    pose: { ...FRONT_FEET_APART, arms: { shoulderDeg: 52, elbowDeg: 112, hand: 'open' } },
    keyframes: createRepetition({ arms: { shoulderDeg: 140, elbowDeg: 12 } }),
    props: [createRearWall(), FRONT_SHADOW],
    guides: SHOULDER_GLOWS,
  },
  'shoulder-blade-squeeze': {
    view: 'side',
    loopSeconds: 5,
    closeUpHeight: 36,
    pose: {
      ...SEATED,
      shoulderProtraction: 2.5,
      thoracicBendDeg: 5,
      headDeg: -4,
      arms: { shoulderDeg: 8, elbowDeg: 86 },
    },
    keyframes: createPausedRepetition({
      shoulderProtraction: -3,
      thoracicBendDeg: -5,
      headDeg: 4,
      arms: { shoulderDeg: -34, elbowDeg: 120 },
    }),
    props: CHAIR_EDGE_PROPS,
    guides: [SIDE_GLOWS.upperBack, createArrow({ from: [-17, -100], to: [-32, -98] })],
  },
  'band-pull-apart': {
    view: 'front',
    loopSeconds: 4,
    closeUpHeight: 60,
    pose: {
      ...FRONT_STANDING,
      arms: { space: 'chest', joint: [21, 4], target: [21, 0], hand: 'fist', handDeg: 0 },
    },
    keyframes: createRepetition({ arms: { joint: [40, -3], target: [65, -1] } }),
    props: [FRONT_SHADOW, BAND_BETWEEN_FISTS],
    guides: SHOULDER_GLOWS,
  },
  'band-outward-turn': {
    view: 'front',
    loopSeconds: 4,
    closeUpHeight: 66,
    pose: {
      ...FRONT_STANDING,
      arms: {
        space: 'chest',
        joint: [18, 19.5],
        target: [11, 15],
        hand: 'fist',
        handDeg: 0,
        hasOutline: true,
      },
    },
    keyframes: createRepetition({ arms: { target: [38, 17] } }),
    props: [FRONT_SHADOW, BAND_BETWEEN_FISTS],
    guides: [
      ...SHOULDER_GLOWS,
      createArrow({ from: [28, -92], to: [44, -93], bulge: -1.5 }),
      createArrow({ from: [-28, -92], to: [-44, -93], bulge: 1.5 }),
    ],
  },
  'y-raise': {
    view: 'side',
    loopSeconds: 5,
    stillProgress: 0.24,
    closeUpHeight: 62,
    pose: { ...STANDING, arms: { shoulderDeg: 8, elbowDeg: 3, hand: 'thumbUp' } },
    keyframes: createRepetition({ nearArm: { shoulderDeg: 176 }, farArm: { shoulderDeg: 166 } }),
    props: [STANDING_SHADOW],
    guides: [SIDE_GLOWS.upperBack],
  },
  'prone-back-lift': {
    view: 'side',
    loopSeconds: 5,
    pose: { ...PRONE, pelvisTiltDeg: 88, arms: { shoulderDeg: -82, elbowDeg: -4 } },
    keyframes: createPausedRepetition({
      pelvisTiltDeg: 86,
      lumbarBendDeg: -9,
      thoracicBendDeg: -11,
      headDeg: 6,
      shoulderProtraction: -2,
      arms: { shoulderDeg: -88 },
    }),
    props: [PRONE_MAT],
    guides: [SIDE_GLOWS.upperBack, createArrow({ from: [42, -40], to: [40, -57] })],
  },
};
