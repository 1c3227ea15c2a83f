import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GradientCard } from 'components/GradientCard';
import { Text } from 'components/Text';
import { listSummaryStatistics } from 'domain/reviews/summary';
import { useLayout } from 'hooks/useLayout';
import { useUnits } from 'hooks/useUnits';
import { selectReviewSummary } from 'store/reviews/selectors';
import { SPACING } from 'theme/tokens';
import { ReviewCardRow } from './ReviewCardRow';

export function ReviewSummaryCard({ hasSafeguard }) {
  const { isLargeText } = useLayout();
  const { weightUnit } = useUnits();
  const summary = useSelector(selectReviewSummary);

  if (summary.sessionCount === 0) {
    return (
      <GradientCard>
        <ReviewCardRow
          icon="heart"
          title="It’s good to see you"
          message="Step up now, or choose Later and ease back in first."
          tone="onGradient"
        />
      </GradientCard>
    );
  }

  return (
    <GradientCard style={!isLargeText && styles.columns}>
      {listSummaryStatistics(summary, { weightUnit, hasSafeguard }).map(({ value, label }) => (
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
