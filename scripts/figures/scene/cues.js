import { COLORS } from '../artwork/palette.js';
import { createFill, createPart, createStroke, mapShape, Z_INDEX } from '../artwork/shapes.js';
import { createEllipse, createPolyline, createSpline, parsePath } from '../geometry/paths.js';
import {
  getDirectionDeg,
  getDistance,
  getRamp,
  mirrorPoint,
  transformPoint,
} from '../geometry/vectors.js';

/** The in-breath takes this fraction of a breathing loop; the out-breath is longer. */
export const INHALE_END = 0.4;

const ARROW_WIDTH = 1.2;
const ARROWHEAD = [
  [-2.6, -3],
  [0, 0],
  [2.6, -3],
];
const CIRCULAR_ARROW_RADIUS = 6.5;
const CIRCULAR_ARROW_ANGLES_DEG = [20, 65, 110, 155, 200, 245, 290];
const FADE_DURATION = 0.06;
const OUTWARD_INTERVAL = { start: 0, end: 0.6 };
const EXHALED_DISC_SCALE = 0.62;

function createArrowhead(control, tip) {
  const transform = { position: tip, rotationDeg: getDirectionDeg(control, tip) };
  return createPolyline(ARROWHEAD.map((point) => transformPoint(transform, point)));
}

function getIntervalOpacity({ start, end }, progress) {
  return (
    getRamp(progress, start, start + FADE_DURATION) - getRamp(progress, end - FADE_DURATION, end)
  );
}

/**
 * A direction arrow in world coordinates. `bulge` bows it to the left of its direction of travel.
 * A one-way arrow shows only during `interval`, so it never points against the movement.
 */
export function createArrow({
  from,
  to,
  bulge = 0,
  isTwoWay = false,
  interval = OUTWARD_INTERVAL,
}) {
  const axis = { position: from, rotationDeg: getDirectionDeg(from, to) };
  const control = transformPoint(axis, [2 * bulge, getDistance(from, to) / 2]);
  const paths = [parsePath(`M${from} Q${control} ${to}`), createArrowhead(control, to)];
  if (isTwoWay) paths.push(createArrowhead(control, from));
  const shapes = [createStroke(paths, COLORS.arrow, ARROW_WIDTH)];
  return (_, progress) =>
    createPart('arrow', shapes, {
      zIndex: Z_INDEX.arrow,
      isGuide: true,
      opacity: isTwoWay ? 1 : getIntervalOpacity(interval, progress),
    });
}

/** Returns an arrow from `from` to `to` for the in-breath, and its reverse for the out-breath. */
export function createBreathArrows({ from, to }) {
  return [
    createArrow({ from, to, interval: { start: 0, end: INHALE_END } }),
    createArrow({ from: to, to: from, interval: { start: INHALE_END, end: 1 } }),
  ];
}

/** A disc behind her that grows to `radius` as the pose's `inhalation` goes from 0 to 1. */
export function createBreathDisc({ center, radius }) {
  const disc = createEllipse([0, 0], radius);
  const shapes = [
    createFill(disc, COLORS.white, 0.75),
    createStroke(disc, COLORS.sleeve, 0.6, 0.25),
  ];
  return ({ pose }) => {
    const scale = EXHALED_DISC_SCALE + (1 - EXHALED_DISC_SCALE) * pose.inhalation;
    const transform = { position: center, rotationDeg: 0, scale: [scale, scale] };
    return createPart('breathDisc', shapes, {
      transform,
      zIndex: Z_INDEX.breathDisc,
      isGuide: true,
      isCroppable: true,
    });
  };
}

/** Two mirrored arrows that circle up on the inside and down on the outside. */
export function createCircularArrows({ center }) {
  const points = CIRCULAR_ARROW_ANGLES_DEG.map((rotationDeg) =>
    transformPoint({ position: center, rotationDeg }, [0, CIRCULAR_ARROW_RADIUS]),
  );
  const paths = [
    createSpline(points, { isClosed: false }),
    createArrowhead(points.at(-2), points.at(-1)),
  ];
  const arrow = createStroke(paths, COLORS.arrow, ARROW_WIDTH);
  const shapes = [arrow, mapShape(arrow, mirrorPoint)];
  return () => createPart('arrow', shapes, { zIndex: Z_INDEX.arrow, isGuide: true });
}
