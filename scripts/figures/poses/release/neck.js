import { createArrow } from '../../scene/cues.js';
import { FRONT_GLOWS, SIDE_GLOWS } from '../../scene/glows.js';
import {
  FRONT_HANGING_ARM,
  FRONT_SEATED,
  FRONT_SEATED_PROPS,
  FRONT_SHADOW,
  FRONT_STANDING,
  HAND_ON_THIGH,
  SEATED,
  SEATED_PROPS,
} from '../stances.js';
import { createHold } from '../timing.js';

export const NECK_FIGURES = {
  'neck-side-release': {
    view: 'front',
    eyes: 'closed',
    closeUpHeight: 34,
    pose: {
      ...FRONT_SEATED,
      leftArm: { target: [24, -47], bend: 0.5, hand: 'grip', handDeg: -8, isHandFlipped: true },
      rightArm: {
        space: 'head',
        target: [8.6, -19.6],
        hand: 'flat',
        handDeg: -106,
        fingerCurlDeg: 34,
        isHandFlipped: true,
      },
    },
    keyframes: createHold({
      neckDeg: 14,
      headDeg: 14,
      thoracicBendDeg: 2,
      leftArm: { shoulderLift: -1.2 },
    }),
    props: FRONT_SEATED_PROPS,
    guides: [FRONT_GLOWS.leftNeck, createArrow({ from: [-21, -117], to: [-10, -132], bulge: 2 })],
  },
  'neck-nod-release': {
    view: 'side',
    eyes: 'closed',
    closeUpHeight: 40,
    pose: { ...SEATED, arms: HAND_ON_THIGH },
    keyframes: createHold({ neckDeg: 15, headDeg: 19 }),
    props: SEATED_PROPS,
    guides: [SIDE_GLOWS.backOfNeck, createArrow({ from: [25, -123], to: [27, -104], bulge: 3 })],
  },
  'front-neck-release': {
    view: 'side',
    eyes: 'closed',
    closeUpHeight: 40,
    pose: {
      ...SEATED,
      arms: { space: 'chest', hand: 'flat', isHandFlipped: true },
      nearArm: {
        joint: [3, 17.5],
        target: [12.5, 0],
        handDeg: 208,
        hand: 'relaxed',
        hasOutline: true,
      },
      farArm: { joint: [6, 17], target: [15.6, -2], handDeg: 212 },
    },
    keyframes: createHold({ neckDeg: -9, headDeg: -15, thoracicBendDeg: -2 }),
    props: SEATED_PROPS,
    guides: [
      SIDE_GLOWS.frontOfNeck,
      createArrow({ from: [19, -110], to: [15, -128], bulge: -2.5 }),
    ],
  },
  'anchored-neck-release': {
    view: 'front',
    eyes: 'closed',
    closeUpHeight: 66,
    pose: {
      ...FRONT_STANDING,
      leftArm: { shoulderDeg: 13, elbowDeg: -5, hand: 'flat' },
      rightArm: FRONT_HANGING_ARM,
    },
    keyframes: createHold({
      neckDeg: 13,
      headDeg: 13,
      leftArm: { shoulderDeg: 29, elbowDeg: 0, wristDeg: 62, shoulderLift: -1.4 },
    }),
    props: [FRONT_SHADOW],
    guides: [
      FRONT_GLOWS.leftNeck,
      createArrow({ from: [14, -169], to: [26, -154], bulge: 2.5 }),
      createArrow({ from: [-49, -107], to: [-49, -94] }),
    ],
  },
};
