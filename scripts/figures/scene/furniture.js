import { COLORS } from '../artwork/palette.js';
import { createFill, createPart, createStroke, Z_INDEX } from '../artwork/shapes.js';
import { createEllipse, createRectangle, parseSymmetricPaths } from '../geometry/paths.js';

export const SEAT_HEIGHT = 42.5;
export const COUNTER_HEIGHT = 82;
/** The top of the backrest, relative to the floor under the centre of a side-view seat. */
export const BACKREST_TOP = [-22, -89];

// Taller than any viewport, so a wall always runs out of the picture.
const WALL_TOP = -260;

const createShadowFill = (center, radiusX, radiusY = 3.2) =>
  createFill(createEllipse(center, radiusX, radiusY), COLORS.shadow, 0.14);

function createStaticProp(
  name,
  shapes,
  { x = 0, isReversed = false, zIndex = Z_INDEX.furniture, isCroppable },
) {
  const transform = { position: [x, 0], rotationDeg: 0, scale: [isReversed ? -1 : 1, 1] };
  const part = createPart(name, shapes, { transform, zIndex, isCroppable });
  return () => part;
}

export function createShadow({ left, right }) {
  const shadow = createShadowFill([(left + right) / 2, 0.2], (right - left) / 2);
  return createStaticProp('shadow', [shadow], { zIndex: Z_INDEX.floor, isCroppable: true });
}

export function createMat({ left, right }) {
  const createOutline = (y) =>
    [
      `M${left + 8},${y - 6} L${right - 8},${y - 6} Q${right - 6},${y - 6} ${right - 5},${y - 4.4}`,
      `L${right},${y + 3.4} Q${right + 1},${y + 5.4} ${right - 2},${y + 5.4}`,
      `L${left + 2},${y + 5.4} Q${left - 1},${y + 5.4} ${left},${y + 3.4}`,
      `L${left + 5},${y - 4.4} Q${left + 6},${y - 6} ${left + 8},${y - 6} Z`,
    ].join(' ');
  const edge = createFill(createOutline(1.3), COLORS.slate);
  const surface = createFill(createOutline(0), COLORS.mat);
  const shadow = createShadowFill([(left + right) / 2, 0], (right - left) / 2 - 9, 2.8);
  return createStaticProp('mat', [edge, surface, shadow], { zIndex: Z_INDEX.floor });
}

const SIDE_CHAIR = {
  farLegs: createStroke(['M13,-39 L14,-1.4', 'M-14,-39 L-17,-1.4'], COLORS.woodShade, 2.8),
  frame: createStroke(
    ['M16.5,-39 L19,-1.5', 'M-24,-1.5 L-19,-40 L-24,-86', 'M-21,-20 L17.5,-20'],
    COLORS.wood,
    3,
  ),
  seat: createFill(
    createRectangle({ left: -21, top: -SEAT_HEIGHT, right: 21, bottom: -37.9, radius: 2.2 }),
    COLORS.slate,
  ),
  backrest: createStroke('M-19.7,-66 L-22,-86.5', COLORS.slate, 5),
};

const FRONT_CHAIR = {
  rearPosts: createStroke(
    parseSymmetricPaths('M17.5,-4 L17.5,-42 L18.5,-84'),
    COLORS.woodShade,
    2.8,
  ),
  frontLegs: createStroke(parseSymmetricPaths('M20.5,-40 L22,-0.5'), COLORS.wood, 3),
  seatTop: createFill('M-19.5,-48 L19.5,-48 L23.4,-41.5 L-23.4,-41.5 Z', COLORS.mat),
  seatEdge: createFill(
    createRectangle({ left: -24, top: -SEAT_HEIGHT, right: 24, bottom: -37.9, radius: 2.2 }),
    COLORS.slate,
  ),
  backrest: createFill(
    createRectangle({ left: -21, top: BACKREST_TOP[1], right: 21, bottom: -70, radius: 4 }),
    COLORS.slate,
  ),
};

/** `x` is the centre of the seat. The chair faces +x unless `isReversed`. */
export function createSideChair({ x, isReversed }) {
  return createStaticProp('chair', Object.values(SIDE_CHAIR), { x, isReversed });
}

export function createFrontChair({ x }) {
  return createStaticProp('chair', Object.values(FRONT_CHAIR), { x });
}

/** `x` is the surface of the wall, which faces -x unless `isReversed`. */
export function createSideWall({ x, isReversed }) {
  const wall = createFill(
    createRectangle({ left: 0, top: WALL_TOP, right: 9, bottom: 0.5, radius: 1 }),
    COLORS.slateLight,
  );
  const skirting = createFill(
    createRectangle({ left: -1.4, top: -9, right: 9, bottom: 0.5, radius: 0.8 }),
    COLORS.slate,
  );
  const props = [
    createStaticProp('wall', [wall], { x, isReversed, isCroppable: true }),
    createStaticProp('skirting', [skirting], { x, isReversed }),
  ];
  return () => props.map((createProp) => createProp());
}

export function createRearWall() {
  const extent = { left: -140, right: 140, bottom: -4, radius: 0 };
  const wall = createFill(createRectangle({ ...extent, top: WALL_TOP }), COLORS.wall);
  const skirting = createFill(createRectangle({ ...extent, top: -13 }), COLORS.mat);
  return createStaticProp('wall', [wall, skirting], { isCroppable: true });
}

const COUNTER = {
  plinth: createFill(
    createRectangle({ left: 8, top: -10, right: 42, bottom: 0.5, radius: 1 }),
    COLORS.slate,
  ),
  cabinet: createFill(
    createRectangle({ left: 3, top: -80, right: 44, bottom: -8, radius: 1.5 }),
    COLORS.slateLight,
  ),
  fronts: createStroke(
    [
      createRectangle({ left: 7, top: -74, right: 40, bottom: -63, radius: 1 }),
      createRectangle({ left: 7, top: -59, right: 40, bottom: -13, radius: 1 }),
    ],
    COLORS.slate,
    0.6,
  ),
  handles: createStroke(['M19,-68.5 L28,-68.5', 'M12,-54 L12,-45'], COLORS.slateDark, 1.4),
  worktop: createFill(
    createRectangle({ left: 0, top: -COUNTER_HEIGHT, right: 46, bottom: -77.6, radius: 1.4 }),
    COLORS.wood,
  ),
};

/** `x` is the front edge of the worktop. */
export function createCounter({ x }) {
  return createStaticProp('counter', Object.values(COUNTER), { x });
}
