import { createArrow } from '../../scene/cues.js';
import { createMat, createShadow } from '../../scene/furniture.js';
import { FRONT_GLOWS, SIDE_GLOWS } from '../../scene/glows.js';
import {
  createSupportChair,
  FRONT_HAND_ON_HIP,
  FRONT_SEATED,
  FRONT_SEATED_PROPS,
  HAND_ON_HIP,
  HAND_ON_THIGH,
  KNEELING_LEG,
  placeFrontFoot,
  placeHandOnBackrest,
} from '../stances.js';
import { createHold } from '../timing.js';

const BACKREST_X = 42;

export const HIP_FIGURES = {
  'kneeling-hip-flexor': {
    view: 'side',
    pose: {
      hipPivot: { center: [0, -5.5], radius: 40 },
      hipPivotDeg: 3,
      nearLeg: KNEELING_LEG,
      farLeg: { floorX: 52 },
      nearArm: HAND_ON_HIP,
      farArm: { ...HAND_ON_THIGH, space: 'farThigh' },
    },
    keyframes: createHold({ hipPivotDeg: 23, pelvisTiltDeg: -3, headDeg: 2 }),
    props: [createMat({ left: -63, right: 80 })],
    guides: [SIDE_GLOWS.hipFlexor, createArrow({ from: [-38, -44], to: [-19, -44] })],
  },
  'standing-hip-flexor': {
    view: 'side',
    pose: {
      hip: [0, -82.4],
      pelvisTiltDeg: 7,
      lumbarBendDeg: -6,
      nearLeg: { floorX: -42, footDeg: -32 },
      farLeg: { floorX: 17 },
      nearArm: HAND_ON_HIP,
      farArm: placeHandOnBackrest(BACKREST_X),
    },
    keyframes: createHold({
      hip: [5, -77],
      pelvisTiltDeg: -6,
      lumbarBendDeg: 6,
      nearLeg: { footDeg: -44 },
    }),
    props: [createShadow({ left: -48, right: 92 }), createSupportChair(BACKREST_X)],
    guides: [SIDE_GLOWS.hipFlexor, createArrow({ from: [-30, -90], to: [-21, -70], bulge: -4 })],
  },
  'inner-thigh-release': {
    view: 'front',
    pose: {
      hip: [0, -78.8],
      leftLeg: placeFrontFoot(40),
      rightLeg: { ...placeFrontFoot(40), bend: 0.5 },
      arms: FRONT_HAND_ON_HIP,
    },
    keyframes: createHold({ hip: [14, -71] }),
    props: [createShadow({ left: -56, right: 56 })],
    guides: [FRONT_GLOWS.leftInnerThigh, createArrow({ from: [44, -72], to: [62, -66] })],
  },
  'seated-figure-four': {
    view: 'front',
    pose: {
      ...FRONT_SEATED,
      leftLeg: { joint: [23, -67], target: [-14, -54], foot: 'crossed', footDeg: 0 },
      leftArm: { target: [28, -77], bend: 0.5, handDeg: -14, isHandFlipped: true },
      rightArm: {
        target: [11, -65],
        bend: 0.55,
        handDeg: -30,
        isHandFlipped: true,
        hasOutline: true,
      },
    },
    keyframes: createHold({ leftLeg: { joint: [27, -57] }, leftArm: { target: [31, -66] } }),
    props: FRONT_SEATED_PROPS,
    guides: [
      FRONT_GLOWS.leftSeatedHip,
      createArrow({ from: [-44, -68], to: [-46, -50], bulge: -1.5 }),
    ],
  },
};
