import { getHeadShapes } from '../artwork/heads.js';
import { COLORS } from '../artwork/palette.js';
import { createFill, createPart } from '../artwork/shapes.js';
import { createSpline, mapPath, markCorner } from '../geometry/paths.js';
import {
  clampValue,
  interpolatePoint,
  normalizeAngle,
  toRadians,
  transformPoint,
} from '../geometry/vectors.js';
import { createHeadPart } from './head.js';
import { createArmParts, createLegParts } from './limbs.js';
import { getTorsoPoint } from './spine.js';

const FLOOR_CONTACT_Y = -0.2;
const HEM = {
  offset: 11.5,
  thighRadius: 8.6,
  minLevel: 7.4,
  maxLevel: 19,
  minFlexionDeg: 60,
  maxFlexionDeg: 150,
};
// The fraction of the shoulder's protraction by which the upper back rounds.
const SHOULDER_BLADE_RATIO = 0.2;

/** Joins named landmarks in order, and flattens the outline where it rests on the floor. */
function createContour(landmarks) {
  return mapPath(createSpline(Object.values(landmarks)), ([x, y]) => [
    x,
    Math.min(y, FLOOR_CONTACT_Y),
  ]);
}

function getHipFlexionDeg({ bones }) {
  return normalizeAngle(bones.pelvis.rotationDeg - bones.nearThigh.rotationDeg);
}

function createPelvis(skeleton) {
  const { pose, bones } = skeleton;
  const flexionDeg = getHipFlexionDeg(skeleton);
  const extensionDeg = Math.max(0, -flexionDeg);
  const blendWithThigh = (point, weight) =>
    transformPoint(
      { position: pose.hip, rotationDeg: pose.pelvisTiltDeg - flexionDeg * weight },
      point,
    );
  const contour = createContour({
    backWaist: markCorner(getTorsoPoint(pose, [-8.6, 15])),
    sacrum: getTorsoPoint(pose, [-11.7, 7]),
    upperButtock: blendWithThigh([-13.4 - extensionDeg * 0.03, 2 + extensionDeg * 0.04], 0.2),
    lowerButtock: blendWithThigh([-11.5, 10.6 - Math.max(0, flexionDeg) * 0.066], 0.62),
    backThigh: markCorner(transformPoint(bones.nearThigh, [-8, 21])),
    frontThigh: markCorner(transformPoint(bones.nearThigh, [9.3, 14])),
    hipCrease: interpolatePoint(
      getTorsoPoint(pose, [11, 3]),
      transformPoint(bones.nearThigh, [10.2, 3]),
      0.4,
    ),
    lowerBelly: markCorner(getTorsoPoint(pose, [11.1, 10])),
    frontWaist: markCorner(getTorsoPoint(pose, [9, 20])),
  });
  return createPart('pelvis', [createFill(contour, COLORS.leggings)]);
}

/** The front hem rises with hip flexion so that it stays above the thigh. */
function getHemLevel(skeleton) {
  const flexion = toRadians(
    clampValue(getHipFlexionDeg(skeleton), HEM.minFlexionDeg, HEM.maxFlexionDeg),
  );
  const level = (HEM.thighRadius - HEM.offset * Math.cos(flexion)) / Math.sin(flexion);
  return clampValue(level, HEM.minLevel, HEM.maxLevel);
}

function createTop(skeleton) {
  const { bellyExpansion, ribExpansion, shoulderProtraction } = skeleton.pose;
  const getPoint = (offset, level) => getTorsoPoint(skeleton.pose, [offset, level]);
  const hemLevel = getHemLevel(skeleton);
  const contour = createContour({
    backHem: markCorner(getPoint(-12.6, 5.6)),
    lowerBack: getPoint(-10.3, 12.6),
    backWaist: getPoint(-8.8, 21),
    middleBack: getPoint(-9.9, 32),
    shoulderBlade: getPoint(-10.6 - shoulderProtraction * SHOULDER_BLADE_RATIO, 41),
    upperBack: getPoint(-9, 49),
    backCollar: markCorner(getPoint(-6.4, 53.4)),
    sideCollar: getPoint(-0.5, 51.4),
    frontCollar: markCorner(getPoint(6.2, 47.4)),
    upperChest: getPoint(9.7 + ribExpansion, 41.6),
    bust: getPoint(13 + ribExpansion, 35.2),
    underBust: getPoint(12.7 + ribExpansion, 30),
    frontWaist: getPoint(11.1 + bellyExpansion * 0.7, 24),
    belly: getPoint(11.8 + bellyExpansion, 10.4 + hemLevel * 0.6),
    frontHem: markCorner(getPoint(HEM.offset + bellyExpansion * 0.4, hemLevel)),
    sideHem: getPoint(0, 4.4 + hemLevel * 0.4),
  });
  return createPart('top', [createFill(contour, COLORS.top)]);
}

function createNeck({ pose, bones: { head, neck } }) {
  const throat = interpolatePoint(
    transformPoint(neck, [5.5, -1.5]),
    transformPoint(head, [3.8, 6.6]),
    0.5,
  );
  const chin = markCorner(transformPoint(head, [5.5, 3.6]));
  const contour = createContour({
    backCollar: markCorner(getTorsoPoint(pose, [-7.6, 50.5])),
    nape: transformPoint(neck, [-4.2, -4.4]),
    skullBase: markCorner(transformPoint(head, [-5, -2])),
    chin,
    throat,
    frontCollar: markCorner(getTorsoPoint(pose, [6.5, 46.7])),
    base: markCorner(getTorsoPoint(pose, [0, 44])),
  });
  const jawShadow = createContour({
    jaw: markCorner(transformPoint(head, [-1.5, 1])),
    chin,
    throat: markCorner(throat),
    lowerEdge: interpolatePoint(transformPoint(head, [-1.6, 3.6]), throat, 0.4),
  });
  return createPart('neck', [
    createFill(contour, COLORS.skin),
    createFill(jawShadow, COLORS.skinShade, 0.7),
  ]);
}

export function createSideBody(skeleton, figure) {
  return [
    ...createArmParts(skeleton, 'far'),
    ...createLegParts(skeleton, 'far', figure),
    createNeck(skeleton),
    createPelvis(skeleton),
    ...createLegParts(skeleton, 'near', figure),
    createTop(skeleton),
    createHeadPart('head', getHeadShapes(figure), skeleton),
    ...createArmParts(skeleton, 'near'),
  ];
}
