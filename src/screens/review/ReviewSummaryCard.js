import { useSelector } from 'react-redux';
import { GradientCard } from 'components/GradientCard';
import { StatisticsCard } from 'components/StatisticsCard';
import { listSummaryStatistics } from 'domain/reviews/summary';
import { useUnits } from 'hooks/useUnits';
import { selectReviewSummary } from 'store/reviews/selectors';
import { ReviewCardRow } from './ReviewCardRow';

export function ReviewSummaryCard({ hasSafeguard }) {
  const { weightUnit } = useUnits();
  const summary = useSelector(selectReviewSummary);

  if (summary.sessionCount === 0) {
    return (
      <GradientCard>
        <ReviewCardRow
          icon="heart"
          title="It’s good to see you"
          message="Move on now, or choose Later and ease back in first."
          tone="onGradient"
        />
      </GradientCard>
    );
  }
  return (
    <StatisticsCard statistics={listSummaryStatistics(summary, { weightUnit, hasSafeguard })} />
  );
}
