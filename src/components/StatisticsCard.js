import { StyleSheet, View } from 'react-native';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { GradientCard } from './GradientCard';
import { Text } from './Text';

/** A gradient card of `statistics` (`{ value, label }`): columns, or rows with large text. */
export function StatisticsCard({ statistics }) {
  const { isLargeText } = useLayout();

  return (
    <GradientCard style={!isLargeText && styles.columns}>
      {statistics.map(({ value, label }) => (
        <View key={label} accessible style={isLargeText ? styles.row : styles.column}>
          <Text variant="heading" color="onGradient">
            {value}
          </Text>
          <Text variant="secondary" color="onGradient">
            {label}
          </Text>
        </View>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
});
