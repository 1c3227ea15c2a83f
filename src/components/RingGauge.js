import { StyleSheet, View } from 'react-native';
import { useLayout } from 'hooks/useLayout';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

const RING_SIZE = 196;
const LARGE_TEXT_RING_SIZE = 272;
const STROKE_WIDTH = 14;

/** A large ProgressRing around a `value` and its `caption`. */
export function RingGauge({ value, caption, ...ringProps }) {
  const { isLargeText } = useLayout();

  return (
    <View accessible style={styles.gauge}>
      <ProgressRing
        size={isLargeText ? LARGE_TEXT_RING_SIZE : RING_SIZE}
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
