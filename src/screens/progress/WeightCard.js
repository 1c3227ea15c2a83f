import { useSelector } from 'react-redux';
import { Text } from 'components/Text';
import { listWeightTicks } from 'domain/progress/axes';
import { describeWeightChange, formatMeanWeight } from 'domain/progress/weight';
import { useUnits } from 'hooks/useUnits';
import { selectWeightSeries } from 'store/progress/selectors';
import { formatDate } from 'utils/format';
import { formatWeight } from 'utils/units';
import { ChartCard } from './chart/ChartCard';
import { TrendMarks } from './chart/TrendMarks';
import { EmptyCard } from './EmptyCard';
import { SampleActions } from './SampleActions';
import { SAMPLE_TYPES } from './sampleTypes';

function formatChange(changeKg, weightUnit) {
  if (changeKg === null) return null;
  const { direction, amountText } = describeWeightChange(changeKg, weightUnit);
  return direction === 'steady' ? 'Steady' : `${amountText} ${direction}`;
}

export function WeightCard({ range }) {
  const { weightUnit } = useUnits();
  const { points, latestSample, change } = useSelector((state) => selectWeightSeries(state, range));
  const formatPointWeight = range.bucketUnit === 'day' ? formatWeight : formatMeanWeight;

  if (points.length === 0) {
    return (
      <EmptyCard
        icon={SAMPLE_TYPES.weight.icon}
        title="Weight trend"
        message="No weights for these dates. Once a week is enough to see a trend."
      >
        <SampleActions type="weight" />
      </EmptyCard>
    );
  }

  return (
    <ChartCard
      title="Weight trend"
      headline={formatMeanWeight(latestSample.trend, weightUnit)}
      changeLabel={formatChange(change, weightUnit)}
      range={range}
      points={points}
      ticks={listWeightTicks(
        points.flatMap(({ value, trend }) => [value, trend]),
        weightUnit,
      )}
      formatValue={(weightKg) => formatPointWeight(weightKg, weightUnit)}
      Marks={TrendMarks}
      color="primary"
    >
      <Text variant="secondary" color="textSecondary">
        {`Latest: ${formatWeight(latestSample.value, weightUnit)} on ${formatDate(latestSample.date, 'short')}`}
      </Text>
      <SampleActions type="weight" />
    </ChartCard>
  );
}
