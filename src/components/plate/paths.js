import { arrangeCluster, arrangeRing, RADIANS_PER_DEGREE } from './placements';

// Paths use only the absolute commands M, L, Q, C and Z, and write each point as 'x,y'.
const POINT_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;

function formatPoint(x, y) {
  return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
}

export function transformPath(path, { x = 0, y = 0, angle = 0, scale = 1 }) {
  const cos = Math.cos(angle * RADIANS_PER_DEGREE) * scale;
  const sin = Math.sin(angle * RADIANS_PER_DEGREE) * scale;
  return path.replace(POINT_PATTERN, (_, pointX, pointY) =>
    formatPoint(x + pointX * cos - pointY * sin, y + pointX * sin + pointY * cos),
  );
}

/** Merges one copy of `path` for each placement into a single path. */
export function repeatPath(path, placements) {
  return placements.map((placement) => transformPath(path, placement)).join('');
}

function drawClosedCurve(controlPoints) {
  const formatMidpoint = (from, to) => formatPoint((from.x + to.x) / 2, (from.y + to.y) / 2);
  const segments = controlPoints.map((point, index) => {
    const nextPoint = controlPoints[(index + 1) % controlPoints.length];
    return `Q${formatPoint(point.x, point.y)} ${formatMidpoint(point, nextPoint)}`;
  });
  return `M${formatMidpoint(controlPoints.at(-1), controlPoints[0])}${segments.join('')}Z`;
}

const UNIT_CIRCLE =
  'M1,0C1,.552 .552,1 0,1C-.552,1 -1,.552 -1,0C-1,-.552 -.552,-1 0,-1C.552,-1 1,-.552 1,0Z';

export function drawCircle(radius, x = 0, y = 0) {
  return transformPath(UNIT_CIRCLE, { x, y, scale: radius });
}

/** Draws an irregular disc whose edge deviates from `radius` by up to the fraction `roughness`. */
export function drawBlob(radius, roughness = 0.1, pointCount = 12) {
  const controlPoints = arrangeRing({ radius, count: pointCount }).map(({ x, y }, index) => {
    const factor = 1 + roughness * Math.sin(index * 2.4);
    return { x: x * factor, y: y * factor };
  });
  return drawClosedCurve(controlPoints);
}

/** Draws a rectangle centred on the origin. */
export function drawRoundedRect(width, height, cornerRadius) {
  const [x, y] = [width / 2, height / 2];
  const [innerX, innerY] = [x - cornerRadius, y - cornerRadius];
  return [
    `M${innerX},${-y}Q${x},${-y} ${x},${-innerY}`,
    `L${x},${innerY}Q${x},${y} ${innerX},${y}`,
    `L${-innerX},${y}Q${-x},${y} ${-x},${innerY}`,
    `L${-x},${-innerY}Q${-x},${-y} ${-innerX},${-y}Z`,
  ].join('');
}

/** Draws a cluster of short lines: grains when stroked with round caps, or dots by default. */
export function drawSpecks({ length = 0.2, ...cluster }) {
  return repeatPath(`M${-length / 2},0L${length / 2},0`, arrangeCluster(cluster));
}
