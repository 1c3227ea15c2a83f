import { useSelector } from 'react-redux';
import { listStepTicks } from 'domain/progress/axes';
import { selectStepsSeries } from 'store/progress/selectors';
import { formatNumber } from 'utils/format';
import { BarMarks } from './chart/BarMarks';
import { ChartCard } from './chart/ChartCard';
import { EmptyCard } from './EmptyCard';
import { SampleActions } from './SampleActions';
import { SAMPLE_TYPES } from './sampleTypes';

export function StepsCard({ range }) {
  const { points, dailyMean, pastDayCount } = useSelector((state) =>
    selectStepsSeries(state, range),
  );

  if (points.length === 0) {
    return (
      <EmptyCard
        icon={SAMPLE_TYPES.steps.icon}
        title="Steps a day"
        message="No steps for these dates. Add a day’s total to start your chart."
      >
        <SampleActions type="steps" />
      </EmptyCard>
    );
  }

  return (
    <ChartCard
      title={pastDayCount === 0 ? 'Steps today' : 'Steps a day'}
      headline={formatNumber(dailyMean)}
      range={range}
      points={points}
      ticks={listStepTicks(points.map(({ value }) => value))}
      formatValue={SAMPLE_TYPES.steps.formatValue}
      Marks={BarMarks}
      color="steps"
    >
      <SampleActions type="steps" />
    </ChartCard>
  );
}
