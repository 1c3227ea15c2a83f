import { COLORS } from '../artwork/palette.js';
import { createFill, createPart, createStroke, Z_INDEX } from '../artwork/shapes.js';
import { createEllipse, createPolyline, createRectangle } from '../geometry/paths.js';
import { transformPoint } from '../geometry/vectors.js';

/** The centre of a gripping hand, in hand coordinates. */
const GRIP = [0, 6.5];
const BAND_WIDTH = 2;

const DUMBBELL = {
  bar: createStroke('M-8,6.5 L8,6.5', COLORS.slateDark, 2.4),
  weights: createFill(
    [-11, 5].map((left) =>
      createRectangle({ left, top: 1.7, right: left + 6, bottom: 11.3, radius: 2 }),
    ),
    COLORS.equipment,
  ),
};

export function createDumbbell(side) {
  return ({ bones }) =>
    createPart('dumbbell', Object.values(DUMBBELL), {
      transform: bones[`${side}Hand`],
      zIndex: side === 'far' ? Z_INDEX.farEquipment : Z_INDEX.equipment,
    });
}

/** A taut band through `anchors`, each `{ space, point }`. `point` defaults to a hand's grip. */
export function createBand(anchors, zIndex = Z_INDEX.equipment) {
  return ({ bones }) => {
    const points = anchors.map(({ space, point = GRIP }) => transformPoint(bones[space], point));
    return createPart(
      'band',
      [createStroke(createPolyline(points), COLORS.equipment, BAND_WIDTH)],
      { zIndex },
    );
  };
}

const TREADMILL = {
  upright: createStroke('M58,6 L70,-96', COLORS.slate, 4.4),
  handrail: createStroke('M69,-88 L42,-89', COLORS.slateDark, 3),
  console: createStroke('M66,-95 L76,-108', COLORS.slateDark, 5.5),
  belt: createStroke('M-56,4 L60,4', COLORS.slateDark, 8),
  deck: createStroke('M-50,4.6 L54,4.6', COLORS.slate, 3.6),
  rollers: createFill([createEllipse([-56, 4], 2), createEllipse([60, 4], 2)], COLORS.slateLight),
};
const TREADMILL_BASE = createStroke(['M-52,15.5 L60,15.5', 'M46,15 L54,2'], COLORS.slate, 3);

/** The belt's surface passes through the origin and rises towards +x. */
export function createTreadmill({ inclineDeg }) {
  const zIndex = Z_INDEX.furniture;
  return () => [
    createPart('treadmillBase', [TREADMILL_BASE], { zIndex }),
    createPart('treadmill', Object.values(TREADMILL), {
      transform: { position: [0, 0], rotationDeg: -inclineDeg },
      zIndex,
    }),
  ];
}

const FLYWHEEL_CENTER = [53, -49];
const CHAIN_OUTLET = [48, -66];
const ROWER = {
  legs: createStroke(
    [
      'M-92,-27 L-96,-2',
      'M-101,-1.6 L-90,-1.6',
      'M52,-44 L61,-2',
      'M20,-24 L27,-2',
      'M22,-1.6 L67,-1.6',
    ],
    COLORS.slateDark,
    3.2,
  ),
  monitorArm: createStroke('M52,-66 L46,-92', COLORS.slateDark, 2),
  monitor: createStroke('M44,-91 L47,-102', COLORS.slateDark, 4),
  rail: createStroke('M-97,-26.5 L18,-26.5 L48,-46', COLORS.slate, 5.4),
  housing: createFill(createEllipse(FLYWHEEL_CENTER, 20), COLORS.slateDark),
  flywheel: createFill(createEllipse(FLYWHEEL_CENTER, 16.4), COLORS.slateLight),
  vents: createStroke(
    [createEllipse(FLYWHEEL_CENTER, 12.4), createEllipse(FLYWHEEL_CENTER, 8.4)],
    COLORS.slate,
    0.8,
  ),
  hub: createFill(createEllipse(FLYWHEEL_CENTER, 4), COLORS.slateDark),
  footplate: createStroke('M0.5,-16 L21,-34.4', COLORS.woodShade, 3),
};
const ROWER_SEAT = {
  carriage: createFill(
    createRectangle({ left: -9, top: -32, right: 7, bottom: -28, radius: 1 }),
    COLORS.slateDark,
  ),
  cushion: createFill(
    createRectangle({ left: -14, top: -35.4, right: 12, bottom: -31.2, radius: 2 }),
    COLORS.wood,
  ),
};
const ROWER_FOOT_STRAP = createStroke('M8.4,-32.6 L13.4,-27.4', COLORS.leggings, 2.2);

/** The seat follows her hip and the chain follows her hands. */
export function createRower() {
  const zIndex = Z_INDEX.furniture;
  return ({ pose, bones }) => {
    const chain = createPolyline([transformPoint(bones.nearHand, GRIP), CHAIN_OUTLET]);
    return [
      createPart('chain', [createStroke(chain, COLORS.slateDark, 0.8)], { zIndex }),
      createPart('rower', Object.values(ROWER), { zIndex }),
      createPart('seat', Object.values(ROWER_SEAT), {
        transform: { position: [pose.hip[0], 0], rotationDeg: 0 },
        zIndex,
      }),
      createPart('footStrap', [ROWER_FOOT_STRAP]),
    ];
  };
}
