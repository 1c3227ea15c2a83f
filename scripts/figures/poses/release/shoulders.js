import { createArrow } from '../../scene/cues.js';
import { createSideWall } from '../../scene/furniture.js';
import { FRONT_GLOWS, SIDE_GLOWS } from '../../scene/glows.js';
import {
  FRONT_SHADOW,
  FRONT_STANDING,
  HANGING_ARM,
  placeHandOnWall,
  STANDING,
  STANDING_SHADOW,
} from '../stances.js';
import { createHold } from '../timing.js';

const WALL_X = 33;

export const SHOULDER_FIGURES = {
  'cross-body-release': {
    view: 'front',
    closeUpHeight: 66,
    pose: {
      ...FRONT_STANDING,
      leftArm: {
        shoulderDeg: -52,
        elbowDeg: -10,
        upperScale: 0.8,
        lowerScale: 0.85,
        isHandFlipped: true,
      },
      rightArm: {
        space: 'chest',
        joint: [15, 19],
        target: [6.5, 6],
        hand: 'grip',
        handDeg: 200,
        hasOutline: true,
      },
    },
    keyframes: createHold({
      leftArm: { shoulderDeg: -85, elbowDeg: -2, upperScale: 1, lowerScale: 1 },
      rightArm: { joint: [18, 15], target: [14, -8], handDeg: 190 },
    }),
    props: [FRONT_SHADOW],
    guides: [FRONT_GLOWS.leftShoulder, createArrow({ from: [29, -139], to: [46, -139] })],
  },
  // From behind, because her head would hide the working forearm from the front.
  'overhead-arm-release': {
    view: 'back',
    closeUpHeight: 70,
    pose: {
      ...FRONT_STANDING,
      leftArm: {
        space: 'chest',
        joint: [21, -38.5],
        target: [4, -26],
        handDeg: -30,
        hasOutline: true,
      },
      rightArm: {
        space: 'chest',
        target: [-11, -45.5],
        hand: 'flat',
        handDeg: -76,
        fingerCurlDeg: 55,
        isHandFlipped: true,
      },
    },
    keyframes: createHold({
      thoracicBendDeg: 3,
      leftArm: { joint: [12, -42], target: [1, -22], handDeg: -12, shoulderLift: 1.5 },
      rightArm: { target: [-3, -48], handDeg: -82 },
    }),
    props: [FRONT_SHADOW],
    guides: [
      FRONT_GLOWS.leftUpperArm,
      createArrow({ from: [-27, -170], to: [-10, -177], bulge: 2 }),
    ],
  },
  'chest-opener': {
    view: 'side',
    closeUpHeight: 62,
    pose: {
      ...STANDING,
      thoracicBendDeg: 4,
      arms: { space: 'pelvis', target: [-16.5, 0], hand: 'grip', bend: -0.6 },
      farArm: { target: [-18, -1], bend: -0.9 },
    },
    keyframes: createHold({
      thoracicBendDeg: -9,
      headDeg: 3,
      shoulderProtraction: -2,
      nearArm: { target: [-32, -1.6] },
      farArm: { target: [-33, -3.4] },
    }),
    props: [STANDING_SHADOW],
    guides: [
      SIDE_GLOWS.chest,
      createArrow({ from: [20, -120], to: [24, -134], bulge: -1 }),
      createArrow({ from: [-22, -70], to: [-38, -73], bulge: 1.5 }),
    ],
  },
  'wall-reach-release': {
    view: 'side',
    pose: {
      ...STANDING,
      nearLeg: { floorX: -3 },
      nearArm: placeHandOnWall(WALL_X, 128),
      farArm: HANGING_ARM,
    },
    keyframes: createHold({
      hip: [7, -84.8],
      pelvisTiltDeg: 8,
      headDeg: -10,
      nearArm: placeHandOnWall(WALL_X, 179),
    }),
    props: [STANDING_SHADOW, createSideWall({ x: WALL_X })],
    guides: [SIDE_GLOWS.shoulder, createArrow({ from: [51, -134], to: [51, -160] })],
  },
};
