import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Line, Svg } from 'react-native-svg';
import { Text } from 'components/Text';
import { useTheme } from 'context/ThemeContext';
import { SPACING } from 'theme/tokens';
import { FONT_FAMILY } from 'theme/typography';
import { listAxisLabels } from './chartTexts';
import { createScale, findNearestPoint, PLOT_HEIGHT, PLOT_PADDING } from './geometry';

const DRAG_THRESHOLD = 8;

/** A tap or horizontal drag calls `onMove(x)`. A vertical drag is left to the scroll view. */
function createSelectionGesture(onMove) {
  const handleEvent = ({ x }) => onMove(x);
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(handleEvent)
      .onUpdate(handleEvent),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleEvent),
  );
}

function AxisLabel({ style, children }) {
  return (
    <Text variant="label" color="textSecondary" numberOfLines={1} style={[styles.label, style]}>
      {children}
    </Text>
  );
}

/** Draws axes and a grid around `Marks`, which receives `points`, `selectedPoint`, `scale` and `color`. */
export function Chart({
  summary,
  range,
  ticks,
  points,
  Marks,
  color,
  selectedPoint,
  onSelectPoint,
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const scale = createScale({ width, bucketCount: range.buckets.length, ticks });
  const gesture = createSelectionGesture((x) => onSelectPoint(findNearestPoint(points, scale, x)));

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.yAxis}>
        {ticks.map(({ label }) => (
          <AxisLabel key={label}>{label}</AxisLabel>
        ))}
      </View>
      <View style={styles.body}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {width > 0 && (
              <Svg width={width} height={PLOT_HEIGHT}>
                {ticks.map(({ value }) => (
                  <Line
                    key={value}
                    x2={width}
                    y1={scale.getY(value)}
                    y2={scale.getY(value)}
                    stroke={colors.border}
                  />
                ))}
                <Marks
                  points={points}
                  selectedPoint={selectedPoint}
                  scale={scale}
                  color={colors[color]}
                />
              </Svg>
            )}
          </View>
        </GestureDetector>
        <View style={styles.xAxis}>
          {listAxisLabels(range).map(({ text, textAlign }, index) => (
            <AxisLabel key={index} style={[styles.xLabel, { textAlign }]}>
              {text}
            </AxisLabel>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  yAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  body: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  xAxis: { flexDirection: 'row', paddingHorizontal: PLOT_PADDING },
  xLabel: { flex: 1 },
  label: { fontFamily: FONT_FAMILY.regular },
});
