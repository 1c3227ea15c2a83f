import { Rect } from 'react-native-svg';

const BAR_WIDTH_FRACTION = 0.65;
const MAX_BAR_WIDTH = 20;
const MAX_CORNER_RADIUS = 6;
/** Distinguishes a value near zero from a missing one. */
const MIN_BAR_HEIGHT = 3;
const UNSELECTED_OPACITY = 0.35;

/** A bar per `value`. The scale must start at zero. */
export function BarMarks({ points, selectedPoint, scale, color }) {
  const width = Math.min(MAX_BAR_WIDTH, scale.bucketWidth * BAR_WIDTH_FRACTION);
  const baselineY = scale.getY(0);

  return points.map((point) => {
    const height = Math.max(MIN_BAR_HEIGHT, baselineY - scale.getY(point.value));
    return (
      <Rect
        key={point.bucketIndex}
        x={scale.getX(point.bucketIndex) - width / 2}
        y={baselineY - height}
        width={width}
        height={height}
        rx={Math.min(MAX_CORNER_RADIUS, width / 2)}
        fill={color}
        fillOpacity={selectedPoint && point !== selectedPoint ? UNSELECTED_OPACITY : 1}
      />
    );
  });
}
