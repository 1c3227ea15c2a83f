// Starting positions, limb placements and props that several figures share.
import { ANKLE_HEIGHT } from '../artwork/feet.js';
import { createBand } from '../scene/equipment.js';
import {
  BACKREST_TOP,
  createFrontChair,
  createMat,
  createShadow,
  createSideChair,
  SEAT_HEIGHT,
} from '../scene/furniture.js';

const STANDING_HIP_Y = -85.4;
export const SEATED_HIP_Y = -(SEAT_HEIGHT + 10);
/** The distance from the wrist joint to the surface under a flat hand. */
export const PALM_DEPTH = 2.8;

export const STANDING = { hip: [1, STANDING_HIP_Y], nearLeg: { floorX: 0 }, farLeg: { floorX: 5 } };
export const SEATED = { hip: [0, SEATED_HIP_Y], nearLeg: { floorX: 38 }, farLeg: { floorX: 44 } };
export const SUPINE = {
  hip: [0, -11.8],
  pelvisTiltDeg: -91,
  nearLeg: { floorX: 42 },
  farLeg: { floorX: 49 },
};

const POINTED_FOOT = { foot: 'pointed', footDeg: -90 };
export const KNEELING_LEG = { ...POINTED_FOOT, target: [-37.9, -4.4] };
export const PRONE = {
  hip: [0, -11],
  pelvisTiltDeg: 90,
  nearLeg: { ...POINTED_FOOT, target: [-78, -4.4], bend: 0.3 },
  farLeg: { ...POINTED_FOOT, target: [-78, -6.4], bend: 0.3 },
};

/** With `hipPivotDeg` equal to `pelvisTiltDeg`, the body leans from the ankles in one line. */
export const PLANK = {
  hipPivot: { center: [0, -ANKLE_HEIGHT], radius: 78.6 },
  nearLeg: { floorX: 0 },
  farLeg: { floorX: 4, bend: 0.3 },
};
export const leanPlank = (degrees) => ({ hipPivotDeg: degrees, pelvisTiltDeg: degrees });

export const HANGING_ARM = { shoulderDeg: -2, elbowDeg: 12 };
export const HAND_ON_THIGH = {
  space: 'nearThigh',
  target: [11.2, 21],
  hand: 'flat',
  handDeg: -7,
  fingerCurlDeg: 12,
};
export const HAND_ON_SEAT = { target: [3, -48.5], hand: 'grip', bend: -0.6 };
export const HAND_ON_HIP = {
  space: 'pelvis',
  target: [-6, -15],
  bend: -0.75,
  handDeg: 62,
  fingerCurlDeg: 15,
};

export const placeHandOnFloor = (x) => ({ target: [x, -PALM_DEPTH], hand: 'flat', handDeg: 90 });
/** For `SUPINE`. */
export const ARM_ON_MAT = { ...placeHandOnFloor(6), joint: [-17.5, -3.8] };
export const placeHandOnWall = (wallX, height) => ({
  target: [wallX - PALM_DEPTH, -height],
  hand: 'flat',
  handDeg: 180,
});

/** `backrestX` is the top of the backrest of a side-view chair. */
export function placeHandOnBackrest(backrestX) {
  return {
    target: [backrestX - 7, BACKREST_TOP[1] - 3.6],
    hand: 'flat',
    handDeg: 80,
    fingerCurlDeg: 55,
  };
}

export function createSupportChair(backrestX) {
  return createSideChair({ x: backrestX - BACKREST_TOP[0] });
}

export const ALL_FOURS = {
  hip: [0, -45.5],
  shoulderHeight: 53.6,
  shoulderProtraction: 1.5,
  nearLeg: KNEELING_LEG,
  farLeg: { ...KNEELING_LEG, target: [-33, -4.4] },
  nearArm: placeHandOnFloor(46),
  farArm: placeHandOnFloor(51),
};

export const placeFrontFoot = (x) => ({ target: [x, -ANKLE_HEIGHT], bend: 0 });
export const FRONT_STANDING = {
  hip: [0, -85],
  leftLeg: placeFrontFoot(9.5),
  rightLeg: placeFrontFoot(9.5),
};
export const FRONT_FEET_APART = {
  hip: [0, -84.4],
  leftLeg: placeFrontFoot(15),
  rightLeg: placeFrontFoot(15),
};

const FRONT_SEATED_LEG = { joint: [11.5, -44], target: [10.5, -7] };
export const FRONT_SEATED = {
  hasLap: true,
  hip: [0, SEATED_HIP_Y],
  leftLeg: FRONT_SEATED_LEG,
  rightLeg: FRONT_SEATED_LEG,
};

export const FRONT_HANGING_ARM = { shoulderDeg: 13, elbowDeg: -6, isHandFlipped: true };
export const FRONT_HAND_ON_HIP = {
  space: 'pelvis',
  target: [20.5, -13],
  bend: 0.85,
  handDeg: -55,
  isHandFlipped: true,
};

export const STANDING_SHADOW = createShadow({ left: -26, right: 38 });
export const FRONT_SHADOW = createShadow({ left: -34, right: 34 });
export const SEATED_PROPS = [createShadow({ left: -30, right: 68 }), createSideChair({ x: 2 })];
export const CHAIR_EDGE_PROPS = [
  createShadow({ left: -48, right: 88 }),
  createSideChair({ x: -16 }),
];
export const FRONT_SEATED_PROPS = [FRONT_SHADOW, createFrontChair({ x: 0 })];
export const BAND_BETWEEN_HANDS = createBand([{ space: 'leftHand' }, { space: 'rightHand' }]);
export const SUPINE_MAT = createMat({ left: -86, right: 73 });
export const PRONE_MAT = createMat({ left: -101, right: 91 });

/** The chair is on her far side, which leaves room for the near leg to move forwards. */
export const BESIDE_CHAIR = {
  ...STANDING,
  farLeg: { floorX: 1 },
  nearArm: HAND_ON_HIP,
  farArm: placeHandOnBackrest(30),
};
export const BESIDE_CHAIR_PROPS = [
  createShadow({ left: -36, right: 50 }),
  createSideChair({ x: 8, isReversed: true }),
];
