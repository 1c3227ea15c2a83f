import {
  addVectors,
  getDistance,
  interpolatePoint,
  mirrorPoint,
  roundValue,
  scaleVector,
  subtractVectors,
} from './vectors.js';

/**
 * @typedef {object} Path A cubic Bézier path with absolute control points.
 * @property {boolean} isClosed
 * @property {{ point: number[], inControl: number[], outControl: number[] }[]} vertices
 */

const SPLINE_HANDLE_RATIO = 0.35;
const CIRCLE_HANDLE_RATIO = 0.5523;
const QUADRATIC_HANDLE_RATIO = 2 / 3;
const EPSILON = 1e-6;
const SVG_DIGIT_COUNT = 1;

const createVertex = (point, inControl = point) => ({ point, inControl, outControl: point });
const normalizeVector = (vector) =>
  scaleVector(vector, 1 / (getDistance(vector, [0, 0]) + EPSILON));

/** Marks a point so that `createSpline` gives it no handles. */
export const markCorner = (point) => ({ corner: point });

/** Each handle is proportional to its own chord, so coincident points cannot form a loop. */
export function createSpline(nodes, { isClosed = true } = {}) {
  const points = nodes.map((node) => node.corner ?? node);
  const vertices = points.map((point, index) => {
    if (nodes[index].corner) return createVertex(point);
    const previous = points[index - 1] ?? (isClosed ? points.at(-1) : point);
    const next = points[index + 1] ?? (isClosed ? points[0] : point);
    const tangent = normalizeVector(
      addVectors(
        normalizeVector(subtractVectors(point, previous)),
        normalizeVector(subtractVectors(next, point)),
      ),
    );
    const getControl = (chord) =>
      addVectors(point, scaleVector(tangent, chord * SPLINE_HANDLE_RATIO));
    return {
      point,
      inControl: getControl(-getDistance(previous, point)),
      outControl: getControl(getDistance(point, next)),
    };
  });
  return { isClosed, vertices };
}

export const createPolyline = (points) => createSpline(points.map(markCorner), { isClosed: false });

/** Parses one SVG subpath of absolute M, L, Q, C and Z commands with `x,y` pairs. */
export function parsePath(pathData) {
  const vertices = [];
  for (const [, command, pairs] of pathData.matchAll(/([MLQC])([^MLQCZ]+)/g)) {
    const points = pairs
      .trim()
      .split(/\s+/)
      .map((pair) => pair.split(',').map(Number));
    const end = points.pop();
    const previous = vertices.at(-1);
    const [outControl, inControl] =
      command === 'Q'
        ? [previous.point, end].map((point) =>
            interpolatePoint(point, points[0], QUADRATIC_HANDLE_RATIO),
          )
        : points;
    if (outControl) previous.outControl = outControl;
    vertices.push(createVertex(end, inControl));
  }
  const isClosed = pathData.endsWith('Z');
  if (isClosed && getDistance(vertices[0].point, vertices.at(-1).point) < EPSILON) {
    vertices[0].inControl = vertices.pop().inControl;
  }
  return { isClosed, vertices };
}

/** Returns SVG path data, rounded to millimetres. */
export function formatPath({ isClosed, vertices }) {
  const formatPoint = (point) => point.map((value) => roundValue(value, SVG_DIGIT_COUNT)).join(',');
  const ends = isClosed ? [...vertices.slice(1), vertices[0]] : vertices.slice(1);
  const curves = ends.map(
    (end, index) =>
      `C${[vertices[index].outControl, end.inControl, end.point].map(formatPoint).join(' ')}`,
  );
  return `M${formatPoint(vertices[0].point)}${curves.join('')}${isClosed ? 'Z' : ''}`;
}

export function mapPath({ isClosed, vertices }, mapPoint) {
  return {
    isClosed,
    vertices: vertices.map(({ point, inControl, outControl }) => ({
      point: mapPoint(point),
      inControl: mapPoint(inControl),
      outControl: mapPoint(outControl),
    })),
  };
}

/** Returns the parsed path and its reflection in x = 0. */
export function parseSymmetricPaths(pathData) {
  const path = parsePath(pathData);
  return [path, mapPath(path, mirrorPoint)];
}

export function createEllipse(center, radiusX, radiusY = radiusX) {
  const vertices = [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
  ].map((point) => {
    const handle = scaleVector([-point[1], point[0]], CIRCLE_HANDLE_RATIO);
    return {
      point,
      inControl: subtractVectors(point, handle),
      outControl: addVectors(point, handle),
    };
  });
  return mapPath({ isClosed: true, vertices }, ([x, y]) =>
    addVectors(center, [x * radiusX, y * radiusY]),
  );
}

export function createRectangle({ left, top, right, bottom, radius }) {
  return parsePath(
    [
      `M${left + radius},${top} L${right - radius},${top} Q${right},${top} ${right},${top + radius}`,
      `L${right},${bottom - radius} Q${right},${bottom} ${right - radius},${bottom}`,
      `L${left + radius},${bottom} Q${left},${bottom} ${left},${bottom - radius}`,
      `L${left},${top + radius} Q${left},${top} ${left + radius},${top} Z`,
    ].join(' '),
  );
}
