import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card } from 'components/Card';
import { IconButton } from 'components/IconButton';
import { Pill } from 'components/Pill';
import { Text } from 'components/Text';
import { SIZE, SPACING } from 'theme/tokens';
import { Chart } from './Chart';
import { describeBucket, describeChart } from './chartTexts';

function Readout({ title, value }) {
  return (
    <View style={styles.readout}>
      <Text role="heading" variant="secondary" color="textSecondary">
        {title}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

/**
 * A card with `title`, `headline` and an optional `changeLabel` above a Chart of the non-empty
 * `points`, and `children` below it. A selected point replaces the header, where no finger covers
 * it, until it is dismissed or its data changes.
 */
export function ChartCard({
  title,
  headline,
  changeLabel,
  points,
  range,
  formatValue,
  children,
  ...chartProps
}) {
  const [touchedPoint, setTouchedPoint] = useState(null);
  const selectedPoint = points.find((point) => shallowEqual(point, touchedPoint));

  return (
    <Card>
      {selectedPoint ? (
        <View style={styles.header}>
          <Readout
            title={describeBucket(selectedPoint, range)}
            value={formatValue(selectedPoint.value)}
          />
          <IconButton
            icon="close"
            label="Back to the summary"
            onPress={() => setTouchedPoint(null)}
          />
        </View>
      ) : (
        <View style={[styles.header, styles.wrapping]}>
          <Readout title={title} value={headline} />
          {changeLabel && <Pill label={changeLabel} />}
        </View>
      )}
      <Chart
        {...chartProps}
        summary={describeChart({ title, points, range, formatValue })}
        range={range}
        points={points}
        selectedPoint={selectedPoint}
        onSelectPoint={setTouchedPoint}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
  },
  wrapping: { flexWrap: 'wrap' },
  readout: { flexShrink: 1 },
});
