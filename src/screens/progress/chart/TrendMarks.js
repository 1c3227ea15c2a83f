import { Circle, G, Line, Path } from 'react-native-svg';
import { useTheme } from 'context/ThemeContext';
import { createTrendPaths, PLOT_HEIGHT } from './geometry';

const MAX_POINT_RADIUS = 3;
const MARKER_RADIUS = 6;

/** A dot per `value` and a line through each `trend`, with a marker on the selection or line end. */
export function TrendMarks({ points, selectedPoint, scale, color }) {
  const { colors } = useTheme();
  const { solidPath, gapPath } = createTrendPaths(points, scale);
  const markerX = scale.getX((selectedPoint ?? points.at(-1)).bucketIndex);
  const markerY = scale.getY(selectedPoint?.value ?? points.at(-1).trend);

  return (
    <>
      {selectedPoint && (
        <Line x1={markerX} x2={markerX} y2={PLOT_HEIGHT} stroke={colors.borderStrong} />
      )}
      <G fill={color} fillOpacity={0.45}>
        {points.map(({ bucketIndex, value }) => (
          <Circle
            key={bucketIndex}
            cx={scale.getX(bucketIndex)}
            cy={scale.getY(value)}
            r={Math.min(MAX_POINT_RADIUS, scale.bucketWidth / 2)}
          />
        ))}
      </G>
      <G fill="none" stroke={color} strokeLinecap="round">
        {solidPath !== '' && <Path d={solidPath} strokeWidth={3} />}
        {gapPath !== '' && <Path d={gapPath} strokeWidth={2} strokeDasharray="1 6" />}
      </G>
      <Circle
        cx={markerX}
        cy={markerY}
        r={MARKER_RADIUS}
        fill={color}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}
