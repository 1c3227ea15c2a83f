import { useSelector } from 'react-redux';
import { STIFFNESS_OPTIONS } from 'content/profileOptions';
import { selectStiffnessSeries } from 'store/progress/selectors';
import { ChartCard } from './chart/ChartCard';
import { TrendMarks } from './chart/TrendMarks';
import { EmptyCard } from './EmptyCard';

const TICKS = ['None', 'A little', 'Quite', 'Very'].map((label, value) => ({ label, value }));
/** In levels of the 0–3 scale. */
const MIN_NOTABLE_CHANGE = 0.5;

function formatStiffness(level) {
  return STIFFNESS_OPTIONS.find(({ value }) => value === Math.round(level)).title;
}

function formatChange(change) {
  if (change === null) return null;
  if (Math.abs(change) < MIN_NOTABLE_CHANGE) return 'Steady';
  return change < 0 ? 'Easing' : 'Stiffer lately';
}

export function StiffnessCard({ range }) {
  const { points, latestSample, change } = useSelector((state) =>
    selectStiffnessSeries(state, range),
  );

  if (points.length === 0) {
    return (
      <EmptyCard
        icon="partly-sunny-outline"
        title="Morning stiffness"
        message="Check in before your daily release to see how your mornings change."
      />
    );
  }

  return (
    <ChartCard
      title="Morning stiffness"
      headline={formatStiffness(latestSample.trend)}
      changeLabel={formatChange(change)}
      range={range}
      points={points}
      ticks={TICKS}
      formatValue={formatStiffness}
      Marks={TrendMarks}
      color="tension"
    />
  );
}
