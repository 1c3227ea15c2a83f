import { countDaysBetween } from 'utils/dates';

export const PLOT_HEIGHT = 136;
/** Keeps the marks at the edges, and half of a tick label, inside the plot. */
export const PLOT_PADDING = 8;

const MAX_CONNECTED_GAP_DAYS = 14;

/** Returns the mapping between data and the coordinates of a plot that is `width` wide. */
export function createScale({ width, bucketCount, ticks }) {
  const bucketWidth = (width - 2 * PLOT_PADDING) / bucketCount;
  const maxValue = ticks.at(-1).value;
  const heightPerUnit = (PLOT_HEIGHT - 2 * PLOT_PADDING) / (maxValue - ticks[0].value);

  return {
    bucketWidth,
    getX: (bucketIndex) => PLOT_PADDING + (bucketIndex + 0.5) * bucketWidth,
    getY: (value) => PLOT_PADDING + (maxValue - value) * heightPerUnit,
  };
}

/** Returns the one of the non-empty `points` that is horizontally nearest to `x`. */
export function findNearestPoint(points, scale, x) {
  const getDistance = (point) => Math.abs(scale.getX(point.bucketIndex) - x);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}

/** Returns SVG path data for the trend: `gapPath` spans long gaps, and `solidPath` the rest. */
export function createTrendPaths(points, scale) {
  const formatPosition = (point) => `${scale.getX(point.bucketIndex)} ${scale.getY(point.trend)}`;
  const paths = { solidPath: '', gapPath: '' };

  points.slice(1).forEach((point, previousIndex) => {
    const previous = points[previousIndex];
    const isGap = countDaysBetween(previous.endDate, point.startDate) > MAX_CONNECTED_GAP_DAYS;
    paths[isGap ? 'gapPath' : 'solidPath'] +=
      `M${formatPosition(previous)}L${formatPosition(point)}`;
  });
  return paths;
}
