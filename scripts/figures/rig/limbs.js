// A limb is two outlines whose round caps coincide at the joint. The silhouette stays smooth at
// any flexion, and an outline needs path keyframes only while its bone is being foreshortened.
import { createFootShapes } from '../artwork/feet.js';
import { createHandShapes } from '../artwork/hands.js';
import { COLORS, FAR_TONES, NEAR_TONES } from '../artwork/palette.js';
import {
  createFill,
  createGradientFill,
  createPart,
  createStroke,
  Z_INDEX,
} from '../artwork/shapes.js';
import { createSpline, markCorner } from '../geometry/paths.js';
import { rotatePoint } from '../geometry/vectors.js';

// Cross-sections: the fraction of the bone's length, and the radius on its +x and -x sides.
const createSection = (fraction, front, back = front) => ({ fraction, front, back });

const UPPER_ARM = [
  createSection(0, 4),
  createSection(0.45, 4.3, 4.5),
  createSection(0.76, 3.9, 4.1),
  createSection(1, 3.5),
];
const SLEEVE = [createSection(0, 4.9), createSection(0.25, 5, 5.1), createSection(0.52, 4.7, 4.9)];
const FOREARM = [
  createSection(0, 3.5),
  createSection(0.3, 3.6, 3.45),
  createSection(0.7, 2.6),
  createSection(1, 2.1),
];
const ANKLE = [createSection(0.76, 3), createSection(0.9, 2.75), createSection(1, 2.9)];
const SIDE_LEG = {
  thigh: [
    createSection(0, 9.4),
    createSection(0.35, 9.4, 9),
    createSection(0.76, 7, 6.6),
    createSection(1, 5.5),
  ],
  shin: [
    createSection(0, 5.5),
    createSection(0.3, 4.7, 6.6),
    createSection(0.56, 3.8, 5),
    createSection(0.82, 3.15, 3.3),
  ],
};
const FRONT_LEG = {
  thigh: [
    createSection(0, 8.8),
    createSection(0.35, 9.4, 8.6),
    createSection(0.76, 6.8, 6.6),
    createSection(1, 5.6),
  ],
  shin: [
    createSection(0, 5.6),
    createSection(0.3, 5.9, 5.7),
    createSection(0.56, 4.7, 4.4),
    createSection(0.82, 3.2),
  ],
};

// Seated and seen from the front, the knee is nearer to the viewer and so larger.
const LAP_LEG = {
  thigh: [createSection(0, 9.4), createSection(0.5, 8.8), createSection(1, 6.8)],
  shin: [
    createSection(0, 6.8),
    createSection(0.3, 6.2),
    createSection(0.56, 4.9, 4.6),
    createSection(0.82, 3.2),
  ],
};

const CAP_ANGLES_DEG = [45, 90, 135];
const SLEEVE_GRADIENT = { isRadial: false, start: [0, 0], end: [0, 13] };

const getFrontEdge = (sections, length) =>
  sections.map(({ fraction, front }) => [front, fraction * length]);
const getBackEdge = (sections, length) =>
  sections.map(({ fraction, back }) => [-back, fraction * length]);

/** Turns a vertex's handles parallel to the bone, so that two outlines meet without a notch. */
function alignHandles({ point, inControl, outControl }) {
  return { point, inControl: [point[0], inControl[1]], outControl: [point[0], outControl[1]] };
}

/** Returns a closed outline in bone coordinates. `hasHem` cuts the far end straight. */
function createOutline(sections, length, { hasHem = false } = {}) {
  const front = getFrontEdge(sections, length);
  const back = getBackEdge(sections, length).reverse();
  const createCap = ([x, y]) =>
    CAP_ANGLES_DEG.map((degrees) => rotatePoint([x, 0], degrees)).map((point) => [
      point[0],
      point[1] + y,
    ]);
  const startCap = createCap(back.at(-1));
  const frontEnd = front.pop();
  const backEnd = back.shift();
  const end = hasHem
    ? [markCorner(frontEnd), markCorner(backEnd)]
    : [frontEnd, ...createCap(frontEnd), backEnd];
  const capEnds = [front[0], frontEnd, backEnd, back.at(-1)];
  const { vertices } = createSpline([...startCap, ...front, ...end, ...back]);
  return {
    isClosed: true,
    vertices: vertices.map((vertex) =>
      capEnds.includes(vertex.point) ? alignHandles(vertex) : vertex,
    ),
  };
}

/** Returns both long edges, which separate a forearm from the skin behind it. */
function createForearmEdges(length) {
  const edges = [getFrontEdge, getBackEdge].map((getEdge) =>
    createSpline(getEdge(FOREARM, length), { isClosed: false }),
  );
  return createStroke(edges, COLORS.skinLine, 0.3, 0.7);
}

function createBonePart(bones, name, shapes, zIndex) {
  return createPart(name, shapes, { transform: bones[name], zIndex });
}

export function createArmParts({ pose, bones }, side) {
  const limb = pose[`${side}Arm`];
  const isFar = side === 'far';
  const tones = isFar ? FAR_TONES : NEAR_TONES;
  const upperLength = bones[`${side}UpperArm`].length;
  const lowerLength = bones[`${side}Forearm`].length;
  const stops = [tones.shoulder, tones.sleeve].map((color, offset) => ({
    offset,
    color,
    opacity: 1,
  }));

  const upperArm = [
    createFill(createOutline(UPPER_ARM, upperLength), tones.skin),
    createGradientFill(createOutline(SLEEVE, upperLength, { hasHem: true }), {
      ...SLEEVE_GRADIENT,
      stops,
    }),
  ];
  const forearm = [createFill(createOutline(FOREARM, lowerLength), tones.skin)];
  if (limb.hasOutline) forearm.push(createForearmEdges(lowerLength));
  return [
    createBonePart(bones, `${side}UpperArm`, upperArm, isFar ? Z_INDEX.farArm : Z_INDEX.upperArm),
    createBonePart(bones, `${side}Forearm`, forearm, isFar ? Z_INDEX.farArm : Z_INDEX.forearm),
    createBonePart(
      bones,
      `${side}Hand`,
      createHandShapes(limb, tones),
      isFar && !limb.isHandInFront ? Z_INDEX.farHand : Z_INDEX.hand,
    ),
  ];
}

export function createLegParts({ pose, bones }, side, { view, hasShoes }) {
  const limb = pose[`${side}Leg`];
  const tones = side === 'far' ? FAR_TONES : NEAR_TONES;
  const frontSections = pose.hasLap ? LAP_LEG : FRONT_LEG;
  const sections = view === 'side' ? SIDE_LEG : frontSections;
  const shinLength = bones[`${side}Shin`].length;
  const shinZIndex = pose.hasLap ? Z_INDEX.seatedShin : Z_INDEX.body;

  const thigh = createFill(
    createOutline(sections.thigh, bones[`${side}Thigh`].length),
    pose.hasLap ? COLORS.lap : tones.leggings,
  );
  const shinOutline = createOutline(sections.shin, shinLength, { hasHem: true });
  const shin = [
    createFill(createOutline(ANKLE, shinLength), tones.skin),
    createFill(shinOutline, tones.leggings),
  ];

  const foot = limb.foot ?? (hasShoes ? `${view}Shoe` : view);
  const { toeBendDeg } = bones[`${side}Foot`];
  return [
    createBonePart(bones, `${side}Thigh`, [thigh]),
    createBonePart(bones, `${side}Shin`, shin, shinZIndex),
    createBonePart(bones, `${side}Foot`, createFootShapes({ foot, toeBendDeg }, tones), shinZIndex),
  ];
}
