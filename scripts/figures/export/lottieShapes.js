// Encodes sampled parts as Lottie properties and shapes. The short keys are the format's own:
// https://lottie.github.io/lottie-spec/. Android's parser needs `ty` first in every shape.
import { normalizeAngle, roundValue, subtractVectors } from '../geometry/vectors.js';
import { reduceKeyframes } from './keyframes.js';

/** Coordinates are stored in millimetres, so paths need no decimals. */
export const UNITS_PER_CM = 10;
export const PERCENT = 100;

const PRECISIONS = {
  path: { tolerance: 1.5, digitCount: 0 },
  position: { tolerance: 0.5, digitCount: 1 },
  rotation: { tolerance: 0.1, digitCount: 2 },
  percentage: { tolerance: 0.5, digitCount: 1 },
};
const GRADIENT_TYPES = { linear: 1, radial: 2 };
const NONZERO_FILL_RULE = 1;
const ROUND_LINE_STYLE = 2;
const VALUES_PER_VERTEX = 6;
// Control points at thirds make the easing curve's time axis linear.
const EASE_OUT_X = 0.333;
const EASE_IN_X = 0.667;

export const createConstant = (value) => ({ a: 0, k: value });
const toUnits = (values) => values.map((value) => value * UNITS_PER_CM);

function encodeProperty(samples, { tolerance, digitCount }, formatValues = (values) => values) {
  const getValue = (frame) =>
    formatValues(samples[frame].map((value) => roundValue(value, digitCount)));
  const isConstant = samples.every((sample) =>
    sample.every((value, index) => Math.abs(value - samples[0][index]) <= tolerance),
  );
  if (isConstant) return createConstant(getValue(0));

  const keyframes = reduceKeyframes(samples, tolerance).map(({ frame, easeOut, easeIn }) => ({
    t: frame,
    s: [getValue(frame)].flat(),
    ...(easeOut !== undefined && {
      o: { x: EASE_OUT_X, y: easeOut },
      i: { x: EASE_IN_X, y: easeIn },
    }),
  }));
  return { a: 1, k: keyframes };
}

function encodeScalar(values, precision) {
  return encodeProperty(
    values.map((value) => [value]),
    precision,
    ([value]) => value,
  );
}

export function createTransform(overrides) {
  return {
    a: createConstant([0, 0]),
    p: createConstant([0, 0]),
    s: createConstant([PERCENT, PERCENT]),
    r: createConstant(0),
    o: createConstant(PERCENT),
    ...overrides,
  };
}

/** `parts` holds the same part at every frame. */
export function encodeTransform(parts) {
  const transforms = parts.map((part) => part.transform);
  // Unwrapped, so that a bone crossing 180 degrees does not spin the long way round.
  const rotations = [transforms[0].rotationDeg];
  for (const { rotationDeg } of transforms.slice(1)) {
    rotations.push(rotations.at(-1) + normalizeAngle(rotationDeg - rotations.at(-1)));
  }
  const scales = transforms.map(({ scale = [1, 1] }) => scale.map((value) => value * PERCENT));
  return createTransform({
    p: encodeProperty(
      transforms.map(({ position }) => toUnits(position)),
      PRECISIONS.position,
    ),
    s: encodeProperty(scales, PRECISIONS.percentage),
    r: encodeScalar(rotations, PRECISIONS.rotation),
    o: encodeScalar(
      parts.map((part) => part.opacity * PERCENT),
      PRECISIONS.percentage,
    ),
  });
}

function flattenPath({ vertices }) {
  const values = [];
  for (const { point, inControl, outControl } of vertices) {
    values.push(
      ...point,
      ...subtractVectors(inControl, point),
      ...subtractVectors(outControl, point),
    );
  }
  return toUnits(values);
}

function encodePath(paths) {
  const [{ isClosed, vertices }] = paths;
  const formatValues = (values) => {
    const getPoints = (offset) =>
      vertices.map((_, index) => {
        const start = index * VALUES_PER_VERTEX + offset;
        return [values[start], values[start + 1]];
      });
    return { c: isClosed, v: getPoints(0), i: getPoints(2), o: getPoints(4) };
  };
  const isStatic = paths.every((path) => path === paths[0]);
  const samples = (isStatic ? [paths[0]] : paths).map(flattenPath);
  return { ty: 'sh', ks: encodeProperty(samples, PRECISIONS.path, formatValues) };
}

/** Rounds up, because renderers truncate when they convert a channel back to a byte. */
function encodeColor(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map((channel) => Math.ceil((parseInt(channel, 16) / 255) * 1000) / 1000);
}

function encodeGradient({ isRadial, start, end, stops }) {
  const colorStops = stops.flatMap(({ offset, color }) => [offset, ...encodeColor(color)]);
  const isOpaque = stops.every(({ opacity }) => opacity === 1);
  const opacityStops = isOpaque ? [] : stops.flatMap(({ offset, opacity }) => [offset, opacity]);
  return {
    ty: 'gf',
    t: isRadial ? GRADIENT_TYPES.radial : GRADIENT_TYPES.linear,
    r: NONZERO_FILL_RULE,
    o: createConstant(PERCENT),
    s: createConstant(toUnits(start)),
    e: createConstant(toUnits(end)),
    g: { p: stops.length, k: createConstant([...colorStops, ...opacityStops]) },
  };
}

function encodePaint({ gradient, color, opacity, strokeWidth }) {
  if (gradient) return encodeGradient(gradient);
  const paint = {
    c: createConstant([...encodeColor(color), 1]),
    o: createConstant(roundValue(opacity * PERCENT)),
  };
  if (!strokeWidth) return { ty: 'fl', r: NONZERO_FILL_RULE, ...paint };
  const width = createConstant(roundValue(strokeWidth * UNITS_PER_CM, 1));
  return { ty: 'st', w: width, lc: ROUND_LINE_STYLE, lj: ROUND_LINE_STYLE, ...paint };
}

/** `shapes` holds the same shape at every frame. */
export function encodeShape(shapes) {
  const paths = shapes[0].paths.map((_, index) =>
    encodePath(shapes.map((shape) => shape.paths[index])),
  );
  return { ty: 'gr', it: [...paths, encodePaint(shapes[0]), { ty: 'tr', ...createTransform() }] };
}
