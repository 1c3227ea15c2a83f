import { createArrow } from '../../scene/cues.js';
import { FRONT_GLOWS, SIDE_GLOWS } from '../../scene/glows.js';
import {
  FRONT_FEET_APART,
  FRONT_HAND_ON_HIP,
  FRONT_SHADOW,
  placeHandOnFloor,
  PRONE,
  PRONE_MAT,
  STANDING,
  STANDING_SHADOW,
  SUPINE,
  SUPINE_MAT,
} from '../stances.js';
import { createHold } from '../timing.js';

export const LOWER_BACK_FIGURES = {
  'standing-side-reach': {
    view: 'front',
    eyes: 'closed',
    pose: {
      ...FRONT_FEET_APART,
      leftArm: { shoulderDeg: 15, elbowDeg: -4 },
      rightArm: FRONT_HAND_ON_HIP,
    },
    keyframes: createHold({
      hip: [-4, -84.2],
      lumbarBendDeg: 10,
      thoracicBendDeg: 12,
      neckDeg: 2,
      leftArm: { shoulderDeg: 190, elbowDeg: 32, wristDeg: 10 },
    }),
    props: [FRONT_SHADOW],
    guides: [FRONT_GLOWS.leftFlank],
  },
  'standing-back-ease': {
    view: 'side',
    pose: {
      ...STANDING,
      shoulderProtraction: -1,
      arms: {
        space: 'pelvis',
        target: [-12, -18],
        bend: -0.85,
        hand: 'flat',
        handDeg: -12,
        isHandFlipped: true,
      },
      farArm: { bend: -1 },
    },
    keyframes: createHold({
      hip: [7, -85],
      pelvisTiltDeg: -4,
      lumbarBendDeg: -11,
      thoracicBendDeg: -6,
      neckDeg: 6,
      headDeg: 5,
    }),
    props: [STANDING_SHADOW],
    guides: [SIDE_GLOWS.lowerBack, createArrow({ from: [-23, -156], to: [-40, -144], bulge: -2 })],
  },
  'knee-to-chest': {
    view: 'side',
    eyes: 'closed',
    pose: {
      ...SUPINE,
      shoulderProtraction: 3,
      nearLeg: { hipDeg: 180, kneeDeg: 100, ankleDeg: -20 },
      arms: {
        space: 'nearThigh',
        target: [1, 23],
        handDeg: -78,
        fingerCurlDeg: -10,
        hand: 'grip',
        bend: -0.7,
      },
    },
    keyframes: createHold({ nearLeg: { hipDeg: 216, kneeDeg: 116 } }),
    props: [SUPINE_MAT],
    guides: [SIDE_GLOWS.lowerBack, createArrow({ from: [-12, -66], to: [-36, -56], bulge: -2.5 })],
  },
  'sphinx-rest': {
    view: 'side',
    pose: {
      ...PRONE,
      pelvisTiltDeg: 86,
      lumbarBendDeg: -12,
      thoracicBendDeg: -4,
      shoulderProtraction: -2,
      nearArm: { ...placeHandOnFloor(66), joint: [43, -3.6] },
      farArm: { ...placeHandOnFloor(70), joint: [47, -3.6] },
    },
    keyframes: createHold({
      pelvisTiltDeg: 82,
      lumbarBendDeg: -24,
      thoracicBendDeg: -18,
      shoulderProtraction: 1.5,
      neckDeg: -8,
      headDeg: -10,
    }),
    props: [PRONE_MAT],
    guides: [SIDE_GLOWS.lowerBack, createArrow({ from: [22, -38], to: [18, -56], bulge: -1 })],
  },
};
