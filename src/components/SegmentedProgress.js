import { StyleSheet, View } from 'react-native';
import { SPACING } from 'theme/tokens';
import { ProgressBar } from './ProgressBar';

/** A row of equal bars, one for each of `fractions` (0–1). */
export function SegmentedProgress({ fractions }) {
  return (
    <View style={styles.row}>
      {fractions.map((fraction, index) => (
        <ProgressBar key={index} fraction={fraction} style={styles.segment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1 },
});
