// Head coordinates: the origin is the top of the neck. The side head faces +x.
import { createEllipse, parseSymmetricPaths } from '../geometry/paths.js';
import { mirrorPoint } from '../geometry/vectors.js';
import { COLORS } from './palette.js';
import { createFill, createStroke } from './shapes.js';

function createEllipsePair(center, radiusX, radiusY) {
  return [center, mirrorPoint(center)].map((point) => createEllipse(point, radiusX, radiusY));
}

const SIDE_HEAD = {
  face: createFill(
    'M0,-15 C4,-16 8.2,-14 9,-9.5 C9.25,-8.2 9.15,-7.2 9.1,-6.4 C9.5,-5 10.5,-3.7 10.9,-2.8 C11.1,-2 10.3,-1.6 9.5,-1.4 C9.5,-0.8 9.7,-0.2 9.6,0.3 C9.5,1.2 9.1,1.8 9,2.5 C9.1,4 8.4,5.1 6.8,5.1 C4,5 0.5,3.6 -1.5,0 L-4,-8 Z',
    COLORS.skin,
  ),
  cheek: createFill(createEllipse([5.6, -2.3], 1.9, 1.4), COLORS.cheek, 0.45),
  eyebrow: createStroke('M5.5,-7.6 Q7,-8.5 8.3,-7.9', COLORS.eyebrow, 0.38),
  lips: createFill(
    'M7.1,-0.2 Q8.5,0.3 9.65,-0.05 L9.35,0.55 L9.4,1.15 Q8,1.3 7.1,-0.2 Z',
    COLORS.lip,
  ),
  lowerHair: createFill(
    'M0,-14 L-9.6,-9 C-10.6,-5.6 -10.6,-2 -8.4,0.2 C-6.4,2.4 -2.6,3.8 0.9,3.2 C-0.4,1.6 -0.6,-0.6 0,-3 Z',
    COLORS.hairShade,
  ),
  hair: createFill(
    'M8.6,-11.6 C10.2,-12.6 9.8,-15.4 7.2,-16.4 C4.6,-18.4 -0.6,-18.6 -4,-17.2 C-8.4,-15.4 -10,-11.6 -10.3,-7.6 C-10.5,-5.2 -10.5,-3.2 -9.7,-1.6 C-8.9,-2.4 -8.6,-3 -8.4,-3.8 C-8.2,-1.6 -7.2,0.6 -5.4,2 C-5.7,0.8 -5.7,-0.2 -5.5,-1.2 C-4.8,0.8 -3.2,2.6 -1.4,3.2 C-2.6,0.6 -2.2,-3 -0.6,-5.6 L2,-5 C2.6,-7.4 5.6,-8.6 7,-12.2 Z',
    COLORS.hair,
  ),
  ear: createFill(
    'M1.5,-4.8 C1,-6.8 -1.7,-6.8 -1.7,-4.4 C-1.7,-2.8 -0.6,-1 0.5,-1 C1.4,-1.2 1.7,-3 1.5,-4.8 Z',
    COLORS.skin,
  ),
  earLine: createStroke('M0.6,-4.7 C-0.4,-5.8 -1.2,-4.4 0,-2.9', COLORS.skinLine, 0.28, 0.7),
  earring: createFill(createEllipse([0.45, -1.3], 0.58), COLORS.white),
  highlights: createFill(
    [
      'M7.6,-14.8 C5.6,-11 1.4,-9 -2.8,-7.6 C0.6,-10.4 3.6,-11.6 7.6,-14.8 Z',
      'M4.6,-16.2 C-2,-17.4 -7.8,-13.6 -8,-7 C-6.4,-12.2 -2,-15.6 4.6,-16.2 Z',
    ],
    COLORS.hairLight,
  ),
  strand: createStroke('M4,-14.4 C-1,-13 -5.6,-9.6 -5.5,-1.4', COLORS.hairShade, 0.28, 0.75),
};

const SIDE_EYES = {
  open: [
    createFill(createEllipse([7.1, -5.55], 0.48, 0.58), COLORS.eye),
    createStroke('M5.8,-5.6 Q6.9,-6.5 7.8,-5.9', COLORS.eye, 0.32),
  ],
  closed: [createStroke('M5.7,-5.6 Q6.8,-4.7 7.9,-5.4', COLORS.eye, 0.4)],
};

const FRONT_HEAD = {
  jawShadow: createFill('M-4.3,2 L4.3,2 C4.2,8.6 -4,8.6 -4.3,2 Z', COLORS.skinShade, 0.8),
  face: createFill(
    'M0,-15.5 C5,-15.5 7.5,-12 7.5,-6.5 C7.5,-2.5 7,0.6 4.9,3 C3.5,4.6 1.8,5.4 0,5.4 C-1.8,5.4 -3.5,4.6 -4.9,3 C-7,0.6 -7.5,-2.5 -7.5,-6.5 C-7.5,-12 -5,-15.5 0,-15.5 Z',
    COLORS.skin,
  ),
  cheeks: createFill(createEllipsePair([4.5, -2], 1.7, 1.25), COLORS.cheek, 0.42),
  eyebrows: createStroke(parseSymmetricPaths('M1.7,-7.5 Q3.3,-8.3 4.9,-7.3'), COLORS.eyebrow, 0.4),
  nose: createStroke('M-0.95,-1.7 Q0,-0.95 0.95,-1.7', COLORS.skinLine, 0.38),
  smileLines: createStroke(
    ['M2.4,-1 Q3.2,-0.3 3.3,0.7', 'M5.1,-4.9 L5.7,-4.5'].flatMap(parseSymmetricPaths),
    COLORS.skinLine,
    0.2,
    0.38,
  ),
  lips: createFill('M-2.4,0.7 Q0,1.3 2.4,0.7 C1.3,2.35 -1.3,2.35 -2.4,0.7 Z', COLORS.lip),
  hair: createFill(
    'M0,-18.4 C6.6,-18.6 9.8,-13.6 10.1,-8 C10.3,-4.6 11.3,-1.2 9.8,1.6 C9.2,2.6 7.8,3.1 6.4,3.1 C8,-1.5 7.4,-8.6 3,-12.9 C1,-10.4 -3.4,-9.6 -6.4,-7 C-7.6,-4 -7.6,0 -6.4,3.1 C-7.8,3.1 -9.2,2.6 -9.8,1.6 C-11.3,-1.2 -10.4,-4.6 -10.2,-8 C-9.9,-13.8 -6.4,-18.3 0,-18.4 Z',
    COLORS.hair,
  ),
  highlights: createFill(
    [
      'M2.2,-15.6 C-3,-16 -8.2,-12 -8.6,-5 C-6.6,-11 -1.4,-11.8 2.2,-15.6 Z',
      'M4.4,-14.8 C7.4,-13 8.8,-9 8.8,-5 C7.8,-9 6.6,-12 4.4,-14.8 Z',
    ],
    COLORS.hairLight,
  ),
  earrings: createFill(createEllipsePair([7.05, -0.9], 0.56), COLORS.white),
  parting: createStroke('M3,-13 Q3.6,-15.4 2.8,-17.6', COLORS.hairShade, 0.35),
};

const FRONT_EYES = {
  open: [
    createFill(createEllipsePair([3.1, -5.1], 0.6), COLORS.eye),
    createStroke(parseSymmetricPaths('M2,-5.1 Q3.1,-6.2 4.5,-5.1'), COLORS.eye, 0.34),
  ],
  closed: [createStroke(parseSymmetricPaths('M1.9,-5.4 Q3.2,-4.3 4.5,-5.4'), COLORS.eye, 0.38)],
};

/** The full silhouette of the hair, which the front view draws behind the neck. */
export const REAR_HAIR = createFill(
  'M0,-18.4 C6.6,-18.6 9.8,-13.6 10.1,-8 C10.3,-4.6 11.3,-1.2 9.8,1.6 C8.6,3.6 4,3.2 0,3.2 C-4,3.2 -8.6,3.6 -9.8,1.6 C-11.3,-1.2 -10.4,-4.6 -10.2,-8 C-9.9,-13.8 -6.4,-18.3 0,-18.4 Z',
  COLORS.hairShade,
);

const BACK_HEAD = {
  lowerHair: REAR_HAIR,
  hair: createFill(
    'M0,-18.4 C6.6,-18.6 9.8,-13.6 10.1,-8 C10.3,-4.6 11.3,-1.2 9.8,1.6 Q9.2,0.4 9,-1 Q8,1.8 5,2.8 Q5.6,1 5.4,-0.6 Q3,3 -2.4,2.6 Q-3.6,1 -4,-1 Q-4.8,1 -4.4,2.6 Q-7.8,1.6 -8.8,-1.2 Q-9.2,0.4 -9.8,1.6 C-11.3,-1.2 -10.4,-4.6 -10.2,-8 C-9.9,-13.8 -6.4,-18.3 0,-18.4 Z',
    COLORS.hair,
  ),
  highlights: createFill(
    [
      'M-3.6,-16 C-7.4,-13.6 -8.6,-9 -8.2,-5 C-7.2,-9 -6.4,-13 -3.6,-16 Z',
      'M-1.4,-16.6 C5.6,-16 8.4,-10 7.8,-4 C6.4,-9.6 4.6,-14 -1.4,-16.6 Z',
    ],
    COLORS.hairLight,
  ),
  strands: createStroke(
    ['M-2.6,-14.6 Q-5,-8 -4,-1', 'M-1.2,-14.6 Q5.4,-10 5.4,-0.6'],
    COLORS.hairShade,
    0.26,
    0.7,
  ),
};

/** Returns the head's shapes in draw order. `eyes` is 'open' or 'closed'. */
export function getHeadShapes({ view, eyes = 'open' }) {
  if (view === 'side') return [...Object.values(SIDE_HEAD), ...SIDE_EYES[eyes]];
  if (view === 'front') return [...Object.values(FRONT_HEAD), ...FRONT_EYES[eyes]];
  return Object.values(BACK_HEAD);
}
