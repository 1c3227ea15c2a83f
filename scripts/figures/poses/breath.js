import { createBreathArrows, createBreathDisc } from '../scene/cues.js';
import { FLANK_GLOWS, SIDE_GLOWS } from '../scene/glows.js';
import {
  FRONT_SEATED,
  FRONT_SEATED_PROPS,
  FRONT_SHADOW,
  FRONT_STANDING,
  SEATED,
  SEATED_PROPS,
  SUPINE,
  SUPINE_MAT,
} from './stances.js';
import { createBreath } from './timing.js';

export const BREATH_FIGURES = {
  'belly-breathing': {
    view: 'side',
    closeUpHeight: 42,
    pose: {
      ...SEATED,
      nearArm: { space: 'waist', joint: [-14, -2], target: [-1, 3], handDeg: 92, hand: 'open' },
      farArm: {
        space: 'chest',
        joint: [7, 15],
        target: [14, 1],
        handDeg: 218,
        isHandInFront: true,
        isHandFlipped: true,
      },
    },
    keyframes: createBreath({
      bellyExpansion: 4.5,
      thoracicBendDeg: -2,
      nearArm: { joint: [-12, -1], target: [3, 3] },
    }),
    props: SEATED_PROPS,
    guides: [
      createBreathDisc({ center: [6, -84], radius: 44 }),
      SIDE_GLOWS.belly,
      ...createBreathArrows({ from: [22, -72], to: [35, -72] }),
    ],
  },
  'rib-breathing': {
    view: 'front',
    closeUpHeight: 42,
    pose: {
      ...FRONT_SEATED,
      ribExpansion: -0.4,
      arms: {
        space: 'chest',
        joint: [31, 9],
        target: [16, 12],
        hand: 'open',
        handDeg: -84,
        isHandFlipped: true,
      },
    },
    keyframes: createBreath({ ribExpansion: 2.8, arms: { joint: [35, 7], target: [20.5, 11.4] } }),
    props: FRONT_SEATED_PROPS,
    guides: [
      createBreathDisc({ center: [0, -86], radius: 44 }),
      ...FLANK_GLOWS,
      ...createBreathArrows({ from: [26, -67], to: [39, -67] }),
      ...createBreathArrows({ from: [-26, -67], to: [-39, -67] }),
    ],
  },
  'arm-sweep-breathing': {
    view: 'front',
    stillProgress: 0.26,
    pose: { ...FRONT_STANDING, arms: { shoulderDeg: 13, elbowDeg: 2, hand: 'open' } },
    keyframes: createBreath({
      ribExpansion: 1.2,
      arms: { shoulderDeg: 158, elbowDeg: 16, wristDeg: 8 },
    }),
    props: [FRONT_SHADOW],
    guides: [createBreathDisc({ center: [0, -112], radius: 82 })],
  },
  'resting-breath': {
    view: 'side',
    pose: {
      ...SUPINE,
      arms: { joint: [-27, -4], target: [-20, -20], handDeg: 112, fingerCurlDeg: 25 },
    },
    keyframes: createBreath({
      bellyExpansion: 4.5,
      ribExpansion: 0.6,
      arms: { target: [-21, -24] },
    }),
    props: [SUPINE_MAT],
    guides: [
      createBreathDisc({ center: [-14, -22], radius: 58 }),
      SIDE_GLOWS.belly,
      ...createBreathArrows({ from: [-16, -38], to: [-16, -55] }),
    ],
  },
};
