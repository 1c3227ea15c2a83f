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

const WALL_X = 39;

export const SHOULDER_FIGURES = {
  'cross-body-release': {
    view: 'front',
    closeUpHeight: 66,
    pose: {
      ...FRONT_STANDING,
      leftArm: {
        shoulderDeg: -62,
        elbowDeg: -10,
        upperScale: 0.8,
        lowerScale: 0.85,
        isHandFlipped: true,
      },
      rightArm: {
        space: 'chest',
        joint: [21, 18],
        target: [8, 5],
        hand: 'grip',
        handDeg: 200,
        hasOutline: true,
      },
    },
    keyframes: createHold({
      leftArm: { shoulderDeg: -85, elbowDeg: -2, upperScale: 1, lowerScale: 1 },
      rightArm: { joint: [22, 14], target: [14, -8], handDeg: 196 },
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
        joint: [22, -38],
        target: [5, -24],
        handDeg: -35,
        hasOutline: true,
      },
      rightArm: {
        space: 'chest',
        target: [-12, -45],
        hasOutline: true,
        hand: 'flat',
        handDeg: -76,
        fingerCurlDeg: 55,
        isHandFlipped: true,
      },
    },
    keyframes: createHold({
      thoracicBendDeg: 3,
      leftArm: { joint: [14, -41], target: [2, -20.5], handDeg: -16, shoulderLift: 1.5 },
      rightArm: { target: [-5, -47.6], handDeg: -82 },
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
      arms: { space: 'pelvis', target: [-16.5, 0], hand: 'grip', bend: -0.6, hasOutline: true },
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
  // The far arm works, because the near arm would hide her face.
  'wall-reach-release': {
    view: 'side',
    facesLeft: true,
    pose: {
      ...STANDING,
      nearLeg: { floorX: -2 },
      nearArm: HANGING_ARM,
      farArm: placeHandOnWall(WALL_X, 126),
    },
    keyframes: createHold({
      hip: [7, -84.8],
      pelvisTiltDeg: 8,
      headDeg: -8,
      farArm: placeHandOnWall(WALL_X, 176),
    }),
    props: [STANDING_SHADOW, createSideWall({ x: WALL_X })],
    guides: [SIDE_GLOWS.upperBack, createArrow({ from: [56, -134], to: [56, -160] })],
  },
};
