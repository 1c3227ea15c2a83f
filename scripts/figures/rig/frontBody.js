// Draws the front and back views. In both, her left side is on the left of the screen.
import { getHeadShapes, REAR_HAIR } from '../artwork/heads.js';
import { COLORS } from '../artwork/palette.js';
import { createFill, createPart, mapShape } from '../artwork/shapes.js';
import { createRectangle, createSpline, mapPath, markCorner } from '../geometry/paths.js';
import { getRamp, interpolatePoint, normalizeAngle, transformPoint } from '../geometry/vectors.js';
import { createHeadPart } from './head.js';
import { createArmParts, createLegParts } from './limbs.js';
import { MIRROR_SIGNS } from './skeleton.js';
import { getTorsoPoint } from './spine.js';

// Torso coordinates, from left to right.
const NECKLINES = {
  front: [
    [-5.2, 47.4],
    [0, 45],
    [5.2, 47.4],
  ],
  back: [
    [-4, 51],
    [0, 50.5],
    [4, 51],
  ],
};
const HEM_CENTER = [0, 4.4];
const CROTCH = [0, -11];
const LAP = createRectangle({ left: -20, top: -11, right: 20, bottom: 10, radius: 9 });
const FOLDS = createFill(
  [
    'M-12,31.6 C-7,28.6 7,28.6 12,31.6 C9,26.4 -9,26.4 -12,31.6 Z',
    'M14,19.6 C11,16.4 7,14.8 2,14 C7,13.8 12,15 14.6,17.6 Z',
  ],
  COLORS.topShade,
  0.3,
);

/** Returns 0 for a hanging arm, 180 for one overhead, and negative values across the body. */
function getAbductionDeg(bones, side) {
  const rotationDeg = bones.chest.rotationDeg - bones[`${side}UpperArm`].rotationDeg;
  const rangeCenterDeg = 60;
  return normalizeAngle(MIRROR_SIGNS[side] * rotationDeg - rangeCenterDeg) + rangeCenterDeg;
}

/** Returns one side's landmarks for each outline, in drawing order. */
function getLandmarks({ pose, bones }, side) {
  const sign = MIRROR_SIGNS[side];
  const getPoint = (offset, level) => getTorsoPoint(pose, [sign * offset, level]);
  const arm = bones[`${side}UpperArm`];
  const thigh = bones[`${side}Thigh`];
  const abductionDeg = getAbductionDeg(bones, side);
  const shoulder = transformPoint(
    { ...arm, rotationDeg: bones.chest.rotationDeg },
    interpolatePoint([1.9, -4.5], [-2, -4.2], getRamp(abductionDeg, 20, 170)),
  );
  const collar = getPoint(7, 52.6);
  // The side seam curves into the underside of a raised sleeve, which rounds the armpit.
  const armpit = interpolatePoint(
    getPoint(14.6, 42),
    transformPoint(arm, [-4.9, arm.length * 0.26]),
    getRamp(abductionDeg, 35, 85),
  );

  return {
    top: {
      hem: markCorner(getPoint(18, pose.hasLap ? 8.6 : 6.4)),
      upperHip: getPoint(16, 13.6),
      waist: getPoint(13.7 + pose.ribExpansion * 0.7, 22.5),
      ribs: getPoint(14.9 + pose.ribExpansion, 33),
      armpit: markCorner(armpit),
      shoulder: markCorner(shoulder),
      trapezius: interpolatePoint(
        interpolatePoint(shoulder, collar, 0.5),
        getPoint(10.6, 50.6),
        0.5,
      ),
      collar: markCorner(collar),
    },
    pelvis: {
      waist: markCorner(getPoint(16, 11)),
      hip: getPoint(18.9, -1),
      outerThigh: markCorner(transformPoint(thigh, [9.3, thigh.length * 0.36])),
      innerThigh: markCorner(transformPoint(thigh, [-8.6, thigh.length * 0.36])),
    },
    neck: {
      base: markCorner(getPoint(9, 43)),
      collar: markCorner(getPoint(8, 52.1)),
      side: interpolatePoint(
        transformPoint(bones.neck, [sign * 4.7, -3.4]),
        getPoint(4.7, 55),
        0.4,
      ),
      jaw: markCorner(transformPoint(bones.head, [sign * 4.5, 0])),
    },
  };
}

export function createFrontBody(skeleton, figure) {
  const getPoint = (point) => getTorsoPoint(skeleton.pose, point);
  const left = getLandmarks(skeleton, 'left');
  const right = getLandmarks(skeleton, 'right');
  const joinSides = (name, middle = []) => [
    ...Object.values(left[name]),
    ...middle,
    ...Object.values(right[name]).reverse(),
  ];

  const pelvis = skeleton.pose.hasLap
    ? createFill(mapPath(LAP, getPoint), COLORS.lap)
    : createFill(createSpline(joinSides('pelvis', [getPoint(CROTCH)])), COLORS.leggings);
  const topOutline = createSpline([
    ...joinSides('top', NECKLINES[figure.view].map(getPoint)),
    getPoint(HEM_CENTER),
  ]);
  const top = [createFill(topOutline, COLORS.top)];
  if (figure.view === 'front') top.push(mapShape(FOLDS, getPoint));
  // The left arm crosses in front of the right upper arm and behind the right forearm.
  const [rightUpperArm, ...rightLowerArm] = createArmParts(skeleton, 'right');

  return [
    createHeadPart('rearHair', [REAR_HAIR], skeleton),
    createPart('pelvis', [pelvis]),
    ...createLegParts(skeleton, 'right', figure),
    ...createLegParts(skeleton, 'left', figure),
    createPart('neck', [createFill(createSpline(joinSides('neck')), COLORS.skin)]),
    createPart('top', top),
    createHeadPart('head', getHeadShapes(figure), skeleton),
    rightUpperArm,
    ...createArmParts(skeleton, 'left'),
    ...rightLowerArm,
  ];
}
