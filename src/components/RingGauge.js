import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getMaxFontScale } from 'theme/typography';
import { clampValue } from 'utils/numbers';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

const RING_SIZE = 196;
const STROKE_WIDTH = 14;

/** A large ProgressRing around a `value` and its `caption`. It grows with the text. */
export function RingGauge({ value, caption, ...ringProps }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View accessible style={styles.gauge}>
      <ProgressRing
        size={RING_SIZE * clampValue(fontScale, 1, getMaxFontScale('title'))}
        strokeWidth={STROKE_WIDTH}
        {...ringProps}
      >
        <Text variant="title" isCentered>
          {value}
        </Text>
        <Text variant="secondary" color="textSecondary" isCentered>
          {caption}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center' },
});
