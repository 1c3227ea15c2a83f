import { createArrow } from '../../scene/cues.js';
import { createBand } from '../../scene/equipment.js';
import { createShadow, createSideWall } from '../../scene/furniture.js';
import { SIDE_GLOWS } from '../../scene/glows.js';
import {
  CHAIR_EDGE_PROPS,
  createSupportChair,
  HAND_ON_THIGH,
  placeHandOnBackrest,
  placeHandOnWall,
  PLANK,
  SEATED,
  STANDING,
  SUPINE,
  SUPINE_MAT,
} from '../stances.js';
import { createHold } from '../timing.js';

const WALL_X = 81;
const BACKREST_X = 40;

export const LEG_FIGURES = {
  'wall-calf-release': {
    view: 'side',
    pose: {
      ...PLANK,
      hipPivotDeg: 17,
      pelvisTiltDeg: 10,
      headDeg: -8,
      farLeg: { floorX: 46 },
      nearArm: placeHandOnWall(WALL_X, 122),
      farArm: placeHandOnWall(WALL_X, 126),
    },
    keyframes: createHold({ hipPivotDeg: 26, pelvisTiltDeg: 19, headDeg: -14 }),
    props: [createShadow({ left: -16, right: 92 }), createSideWall({ x: WALL_X })],
    guides: [SIDE_GLOWS.calf, createArrow({ from: [-16, -86], to: [3, -86] })],
  },
  'seated-hamstring-release': {
    view: 'side',
    pose: {
      ...SEATED,
      nearLeg: { floorX: 71, footDeg: 45 },
      farLeg: { floorX: 35 },
      arms: { ...HAND_ON_THIGH, space: 'farThigh', bend: -0.7 },
    },
    keyframes: createHold({ pelvisTiltDeg: 28, lumbarBendDeg: -2, headDeg: -8 }),
    props: CHAIR_EDGE_PROPS,
    guides: [SIDE_GLOWS.backOfThigh, createArrow({ from: [40, -130], to: [55, -114], bulge: 2 })],
  },
  'standing-thigh-release': {
    view: 'side',
    pose: {
      ...STANDING,
      pelvisTiltDeg: 4,
      lumbarBendDeg: -3,
      nearLeg: { hipDeg: 6, kneeDeg: 150, foot: 'pointed' },
      farLeg: { floorX: 1 },
      nearArm: { space: 'nearShin', target: [-5, 42], hand: 'grip' },
      farArm: placeHandOnBackrest(BACKREST_X),
    },
    keyframes: createHold({
      pelvisTiltDeg: 0,
      lumbarBendDeg: 1,
      nearLeg: { hipDeg: -11, kneeDeg: 140 },
    }),
    props: [createShadow({ left: -26, right: 90 }), createSupportChair(BACKREST_X)],
    guides: [
      SIDE_GLOWS.frontOfThigh,
      createArrow({ from: [-11, -31], to: [-28, -37], bulge: 1.5 }),
    ],
  },
  'lying-hamstring-release': {
    view: 'side',
    eyes: 'closed',
    pose: {
      ...SUPINE,
      nearLeg: { hipDeg: 130, kneeDeg: 12 },
      arms: { target: [-10, -38], hand: 'grip', handDeg: 112 },
    },
    keyframes: createHold({
      nearLeg: { hipDeg: 168, kneeDeg: 8 },
      arms: { target: [-22, -42], handDeg: 146 },
    }),
    props: [SUPINE_MAT, createBand([{ space: 'nearHand' }, { space: 'nearFoot', point: [7, 7] }])],
    guides: [SIDE_GLOWS.backOfThigh],
  },
};
