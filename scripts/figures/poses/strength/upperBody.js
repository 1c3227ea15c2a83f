import { Z_INDEX } from '../../artwork/shapes.js';
import { createBand, createDumbbell } from '../../scene/equipment.js';
import {
  COUNTER_HEIGHT,
  createCounter,
  createShadow,
  createSideWall,
} from '../../scene/furniture.js';
import { FLANK_GLOWS, SHOULDER_GLOWS, SIDE_GLOWS } from '../../scene/glows.js';
import {
  BAND_BETWEEN_HANDS,
  CHAIR_EDGE_PROPS,
  createSupportChair,
  FRONT_FEET_APART,
  FRONT_SHADOW,
  leanPlank,
  PALM_DEPTH,
  placeHandOnBackrest,
  placeHandOnWall,
  PLANK,
  SEATED,
  STANDING,
  STANDING_SHADOW,
} from '../stances.js';
import { createRepetition } from '../timing.js';

const WALL_X = 80;
const COUNTER_X = 88;
const BACKREST_X = 76;

export const UPPER_BODY_FIGURES = {
  'wall-push-up': {
    view: 'side',
    loopSeconds: 4,
    pose: {
      ...PLANK,
      ...leanPlank(12.4),
      headDeg: -5,
      shoulderProtraction: 2,
      nearArm: placeHandOnWall(WALL_X, 117),
      farArm: placeHandOnWall(WALL_X, 120.5),
    },
    keyframes: createRepetition({ ...leanPlank(22), shoulderProtraction: 0, headDeg: -8 }),
    props: [createShadow({ left: -20, right: 90 }), createSideWall({ x: WALL_X })],
    guides: [SIDE_GLOWS.chest],
  },
  'band-chest-press': {
    view: 'side',
    loopSeconds: 4,
    pose: {
      ...STANDING,
      arms: {
        shoulderDeg: -26,
        elbowDeg: 138,
        upperScale: 0.85,
        hasOutline: true,
        hand: 'grip',
        handDeg: 90,
      },
    },
    keyframes: createRepetition({
      shoulderProtraction: 2.5,
      arms: { shoulderDeg: 78, elbowDeg: 8, upperScale: 1 },
    }),
    props: [
      STANDING_SHADOW,
      createBand(
        [
          { space: 'chest', point: [-9.4, 2] },
          { space: 'chest', point: [4, 4] },
          { space: 'nearHand' },
        ],
        Z_INDEX.body,
      ),
    ],
    guides: [SIDE_GLOWS.chest],
  },
  'counter-push-up': {
    view: 'side',
    loopSeconds: 4,
    pose: {
      ...PLANK,
      ...leanPlank(25),
      shoulderProtraction: 2,
      headDeg: -4,
      arms: {
        target: [COUNTER_X + 2, -COUNTER_HEIGHT - PALM_DEPTH],
        bend: -0.75,
        hand: 'flat',
        handDeg: 90,
      },
    },
    keyframes: createRepetition({ ...leanPlank(36), shoulderProtraction: 0 }),
    props: [createShadow({ left: -16, right: 140 }), createCounter({ x: COUNTER_X })],
    guides: [SIDE_GLOWS.chest],
  },
  'overhead-press': {
    view: 'front',
    loopSeconds: 4,
    stillProgress: 0.22,
    pose: {
      ...FRONT_FEET_APART,
      arms: { shoulderDeg: 48, elbowDeg: 130, upperScale: 0.85, hand: 'grip', handDeg: 180 },
    },
    keyframes: createRepetition({ arms: { shoulderDeg: 164, elbowDeg: 16, upperScale: 1 } }),
    props: [FRONT_SHADOW, createDumbbell('left'), createDumbbell('right')],
    guides: SHOULDER_GLOWS,
  },
  'seated-band-row': {
    view: 'side',
    loopSeconds: 4,
    pose: {
      ...SEATED,
      shoulderProtraction: 3,
      nearLeg: { floorX: 68, footDeg: 42 },
      farLeg: { floorX: 70.5, footDeg: 42 },
      arms: { shoulderDeg: 42, elbowDeg: 8, hand: 'grip' },
    },
    keyframes: createRepetition({
      shoulderProtraction: -2,
      thoracicBendDeg: -3,
      arms: { shoulderDeg: -32, elbowDeg: 108, wristDeg: -10 },
    }),
    props: [
      ...CHAIR_EDGE_PROPS,
      createBand([{ space: 'farHand' }, { space: 'farFoot', point: [9, 7] }], Z_INDEX.farEquipment),
      createBand([{ space: 'nearHand' }, { space: 'nearFoot', point: [7, 7] }]),
    ],
    guides: [SIDE_GLOWS.upperBack],
  },
  'band-pull-down': {
    view: 'front',
    loopSeconds: 4,
    stillProgress: 0.12,
    pose: { ...FRONT_FEET_APART, arms: { shoulderDeg: 162, elbowDeg: 10, hand: 'grip' } },
    keyframes: createRepetition({ arms: { shoulderDeg: 38, elbowDeg: 106 } }),
    props: [FRONT_SHADOW, BAND_BETWEEN_HANDS],
    guides: FLANK_GLOWS,
  },
  'supported-row': {
    view: 'side',
    loopSeconds: 4,
    pose: {
      hip: [-10, -81],
      pelvisTiltDeg: 54,
      lumbarBendDeg: -3,
      headDeg: -6,
      nearLeg: { floorX: -22 },
      farLeg: { floorX: 10 },
      nearArm: { shoulderDeg: 0, elbowDeg: 4, hand: 'grip', handDeg: 0 },
      farArm: placeHandOnBackrest(BACKREST_X),
    },
    keyframes: createRepetition({ nearArm: { shoulderDeg: -96, elbowDeg: 118, handDeg: 10 } }),
    props: [
      createShadow({ left: -36, right: 120 }),
      createSupportChair(BACKREST_X),
      createDumbbell('near'),
    ],
    guides: [SIDE_GLOWS.upperBack],
  },
};
