import { mapShape } from '../artwork/shapes.js';
import { formatPath, mapPath, parsePath, parseSymmetricPaths } from '../geometry/paths.js';
import { addVectors, transformPoint } from '../geometry/vectors.js';
import { FRONT_HANGING_ARM, FRONT_STANDING } from '../poses/stances.js';
import { createShadow } from '../scene/furniture.js';
import { buildScene } from '../scene/scene.js';

const WIDTH = 72;
const HEIGHT = 173;
const FLOOR_CENTER = [WIDTH / 2, 168.5];

const BACK_VIEW = {
  view: 'back',
  pose: { ...FRONT_STANDING, arms: { ...FRONT_HANGING_ARM, shoulderDeg: 17 } },
  keyframes: [],
  props: [createShadow({ left: -30, right: 30 })],
  guides: [],
};

const REGION_PATHS = {
  neck: [
    parsePath(
      'M-3,-143.4 L3,-143.4 Q4.2,-143.4 4.3,-141.6 Q4.5,-139 6,-137.4 Q6.4,-135 0,-134.8 Q-6.4,-135 -6,-137.4 Q-4.5,-139 -4.3,-141.6 Q-4.2,-143.4 -3,-143.4 Z',
    ),
  ],
  shoulders: parseSymmetricPaths(
    'M8.6,-135.4 C12,-134 16,-133 17.4,-129.6 C18.6,-126.6 19,-122.6 16.6,-122.8 C13,-125 10,-127.6 5.6,-128.8 C1.6,-130.4 4,-135 8.6,-135.4 Z',
  ),
  upperBack: [
    parsePath(
      'M0,-127.6 C6,-127.6 12.6,-124.6 12.6,-119 C12.6,-112 10,-110.4 0,-110.4 C-10,-110.4 -12.6,-112 -12.6,-119 C-12.6,-124.6 -6,-127.6 0,-127.6 Z',
    ),
  ],
  lowerBack: [
    parsePath(
      'M0,-108.6 C9,-108.6 11.4,-108.4 12.4,-104 C14.6,-95 15,-92 0,-92 C-15,-92 -14.6,-95 -12.4,-104 C-11.4,-108.4 -9,-108.6 0,-108.6 Z',
    ),
  ],
  hips: [
    parsePath(
      'M0,-87.6 C12,-87.6 17.2,-91 17.2,-82 C17.2,-72 10,-72.6 0,-74.6 C-10,-72.6 -17.2,-72 -17.2,-82 C-17.2,-91 -12,-87.6 0,-87.6 Z',
    ),
  ],
  legs: parseSymmetricPaths(
    'M9.6,-71 C15,-71 17.2,-71 16.6,-65 C16,-58 13.6,-52 13.5,-46 C13.5,-41 14.2,-38 13.9,-33 C13.4,-27 12.4,-17.4 9.5,-17.4 C6.6,-17.4 5.8,-27 5.3,-33 C5,-38 5.5,-41 5.4,-46 C5.2,-52 3.2,-58 2.7,-65 C2.2,-71 4,-71 9.6,-71 Z',
  ),
};

function formatPaths(paths) {
  return paths
    .map((path) => formatPath(mapPath(path, (point) => addVectors(point, FLOOR_CENTER))))
    .join('');
}

function getPathProps({ paths, gradient, color, opacity, strokeWidth }) {
  const paint = strokeWidth
    ? { fill: 'none', stroke: color, strokeWidth }
    : { fill: color ?? gradient.stops[0].color };
  return { d: formatPaths(paths), ...paint, ...(opacity < 1 && { opacity }) };
}

/** Returns the back view as props for SVG paths, and the path data of each region. */
export function buildBodyMap() {
  const shapes = buildScene(BACK_VIEW, 0).parts.flatMap((part) =>
    part.shapes.map((shape) => mapShape(shape, (point) => transformPoint(part.transform, point))),
  );
  return {
    viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
    width: WIDTH,
    height: HEIGHT,
    body: shapes.map(getPathProps),
    regions: Object.fromEntries(
      Object.entries(REGION_PATHS).map(([regionId, paths]) => [regionId, formatPaths(paths)]),
    ),
  };
}
