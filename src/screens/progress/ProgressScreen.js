import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { SegmentedControl } from 'components/SegmentedControl';
import { Skeleton } from 'components/Skeleton';
import { HealthPrompt } from 'screens/health/HealthPrompt';
import { ReviewStatusCard } from 'screens/review/ReviewStatusCard';
import { loadRange, selectIsRangeLoaded } from 'store/progress/loading';
import { selectChartRange } from 'store/progress/selectors';
import { AdherenceCard } from './AdherenceCard';
import { RecentSessions } from './RecentSessions';
import { StepsCard } from './StepsCard';
import { StiffnessCard } from './StiffnessCard';
import { WeightCard } from './WeightCard';

const DEFAULT_RANGE_ID = 'month';
const RANGE_OPTIONS = [
  { value: 'week', title: 'Week' },
  { value: 'month', title: 'Month' },
  { value: 'programme', title: 'Programme' },
];
const ADHERENCE_TITLES = {
  week: 'Last 7 days',
  month: 'Last 30 days',
  programme: 'Since you started',
};

export function ProgressScreen({ route }) {
  const dispatch = useDispatch();
  const [selectedRangeId, setSelectedRangeId] = useState(DEFAULT_RANGE_ID);
  // A hidden tab stays mounted. It must not recompute all history for each log made on another.
  const isTabActive = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const rangeId = isTabActive ? selectedRangeId : DEFAULT_RANGE_ID;
  const range = useSelector((state) => selectChartRange(state, rangeId));
  const isRangeLoaded = useSelector((state) => selectIsRangeLoaded(state, range));

  useEffect(() => {
    dispatch(loadRange(range));
  }, [dispatch, range]);

  return (
    <Screen>
      <ScreenTitle title="Progress" />
      <ReviewStatusCard />
      <SegmentedControl
        label="Time shown"
        options={RANGE_OPTIONS}
        value={rangeId}
        onChange={setSelectedRangeId}
      />
      {isRangeLoaded ? (
        <>
          <WeightCard range={range} />
          <HealthPrompt />
          <StepsCard range={range} />
          <AdherenceCard title={ADHERENCE_TITLES[rangeId]} range={range} />
          <StiffnessCard range={range} />
          <RecentSessions range={range} />
        </>
      ) : (
        <>
          <Skeleton height={336} label="Loading your weight" />
          <Skeleton height={304} label="Loading your steps" />
        </>
      )}
    </Screen>
  );
}
