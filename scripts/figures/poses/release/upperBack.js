import { createArrow } from '../../scene/cues.js';
import { createMat, createShadow, createSideChair } from '../../scene/furniture.js';
import { SIDE_GLOWS } from '../../scene/glows.js';
import {
  createSupportChair,
  placeHandOnBackrest,
  SEATED,
  SEATED_PROPS,
  STANDING,
  SUPINE,
} from '../stances.js';
import { createHold } from '../timing.js';

const BACKREST_X = 84;

export const UPPER_BACK_FIGURES = {
  'chair-back-extension': {
    view: 'side',
    pose: {
      ...SEATED,
      nearArm: {
        space: 'head',
        joint: [-21, 6],
        target: [-12, -3],
        handDeg: 128,
        hand: 'grip',
        hasOutline: true,
      },
      farArm: {
        space: 'head',
        joint: [18, 13],
        target: [-2, -4],
        handDeg: 230,
        hand: 'grip',
        hasOutline: true,
      },
    },
    keyframes: createHold({
      pelvisTiltDeg: -5,
      lumbarBendDeg: -2,
      thoracicBendDeg: -23,
      headDeg: 3,
    }),
    props: [createShadow({ left: -26, right: 68 }), createSideChair({ x: 5 })],
    guides: [SIDE_GLOWS.upperBack, createArrow({ from: [-4, -140], to: [-26, -134], bulge: -2.5 })],
  },
  'chair-lat-release': {
    view: 'side',
    pose: {
      ...STANDING,
      hip: [10, -84.4],
      pelvisTiltDeg: 38,
      headDeg: -10,
      arms: placeHandOnBackrest(BACKREST_X),
    },
    keyframes: createHold({
      hip: [-18, -81.6],
      pelvisTiltDeg: 76,
      thoracicBendDeg: -3,
      headDeg: -6,
      neckDeg: -6,
    }),
    props: [createShadow({ left: -24, right: 132 }), createSupportChair(BACKREST_X)],
    guides: [SIDE_GLOWS.flank, createArrow({ from: [-12, -105], to: [-32, -105] })],
  },
  'forward-reach-release': {
    view: 'side',
    pose: {
      ...SEATED,
      arms: { target: [28, -90], hand: 'grip', handDeg: 100, bend: -0.8 },
      farArm: { target: [29, -92] },
    },
    keyframes: createHold({
      shoulderProtraction: 5.5,
      thoracicBendDeg: 6,
      headDeg: 4,
      nearArm: { target: [56, -94], handDeg: 90 },
      farArm: { target: [56.4, -96], handDeg: 86 },
    }),
    props: SEATED_PROPS,
    guides: [SIDE_GLOWS.upperBack, createArrow({ from: [40, -107], to: [60, -107] })],
  },
  'lying-overhead-reach': {
    view: 'side',
    eyes: 'closed',
    stillProgress: 0.07,
    pose: { ...SUPINE, arms: { shoulderDeg: 176, elbowDeg: 3 } },
    keyframes: createHold({ arms: { shoulderDeg: 266 }, farArm: { shoulderDeg: 256 } }),
    props: [createMat({ left: -104, right: 76 })],
    guides: [SIDE_GLOWS.flank, createArrow({ from: [-66, -78], to: [-104, -48], bulge: -5 })],
  },
};
