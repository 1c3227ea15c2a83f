import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { CardHeader } from 'components/CardHeader';
import { ExerciseFigure } from 'components/ExerciseFigure';
import { IconBadge } from 'components/IconBadge';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { SegmentedControl } from 'components/SegmentedControl';
import { StatisticsCard } from 'components/StatisticsCard';
import { LiveText } from 'components/LiveText';
import { SESSION_TYPES } from 'content/sessionTypes';
import { calculateLoggedMinutes, isCardioType } from 'domain/sessions';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentDate } from 'store/app/slice';
import { selectRecord } from 'store/records/selectors';
import { saveRecord } from 'store/records/thunks';
import {
  selectNextSession,
  selectWeekDoneCount,
  selectWeekSessions,
} from 'store/sessions/selectors';
import { SPACING } from 'theme/tokens';
import { formatRelativeDate } from 'utils/format';
import { SessionCard } from './SessionCard';

const RATING_OPTIONS = [
  { value: 'tooEasy', title: 'Too easy', reply: 'We’ll step up next time, where we can.' },
  { value: 'aboutRight', title: 'About right', reply: 'Good. We’ll keep building at this pace.' },
  { value: 'tooHard', title: 'Too hard', reply: 'We’ll ease off next time, where we can.' },
];

function DoneHeading({ name, wasSkipped, hasFigure }) {
  const isFocused = useIsFocused();

  return (
    <View style={styles.heading}>
      <View style={styles.picture}>
        {hasFigure && (
          <ExerciseFigure exerciseId="arm-sweep-breathing" size={220} isPlaying={isFocused} />
        )}
        <View style={hasFigure && styles.cornerBadge}>
          <IconBadge icon="checkmark" tone="success" size={64} />
        </View>
      </View>
      <ScreenTitle
        title={`${name} done`}
        subtitle={
          wasSkipped ? 'You skipped ahead this time, and that’s fine.' : 'That was time well spent.'
        }
        isCentered
      />
    </View>
  );
}

function SessionTotals({ log }) {
  const weekDoneCount = useSelector(selectWeekDoneCount);
  const weekSessionCount = useSelector(selectWeekSessions).length;
  const minutes = calculateLoggedMinutes(log);
  const totals = [
    { value: minutes, label: minutes === 1 ? 'minute' : 'minutes' },
    {
      value: `${log.blocksDone}/${log.blocksTotal}`,
      label: isCardioType(log.sessionType) ? 'intervals' : 'exercises',
    },
    { value: `${weekDoneCount}/${weekSessionCount}`, label: 'this week' },
  ];

  return <StatisticsCard statistics={totals} />;
}

function EffortRating({ log }) {
  const dispatch = useDispatch();
  const selectedOption = RATING_OPTIONS.find(({ value }) => value === log.effortRating);

  return (
    <View style={styles.rating}>
      <CardHeader title="How did that feel?" />
      <SegmentedControl
        label="How did that feel?"
        options={RATING_OPTIONS}
        value={log.effortRating}
        onChange={(effortRating) => dispatch(saveRecord('sessionLogs', { ...log, effortRating }))}
      />
      <LiveText variant="secondary" color="textSecondary">
        {selectedOption?.reply ?? 'Your answer shapes your next strength session.'}
      </LiveText>
    </View>
  );
}

/** Route params: the `id` and `date` of a SessionLog, which a sync may delete at any time. */
export function SessionDoneScreen({ navigation, route }) {
  const log = useSelector((state) => selectRecord(state, 'sessionLogs', route.params));
  const currentDate = useSelector(selectCurrentDate);
  const nextEntry = useSelector(selectNextSession);
  const { isNarrow, isLargeText } = useLayout();
  const hasRating = log?.sessionType === 'strength';

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.popTo('Tabs')} />}>
      <DoneHeading
        name={log ? SESSION_TYPES[log.sessionType].name : 'Session'}
        wasSkipped={log?.blocksDone === 0}
        hasFigure={!hasRating && !isNarrow && !isLargeText}
      />
      {log && <SessionTotals log={log} />}
      {hasRating && <EffortRating log={log} />}
      <SessionCard
        entry={nextEntry}
        overline={`Up next · ${formatRelativeDate(nextEntry.scheduledDate, currentDate)}`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
  picture: { alignSelf: 'center' },
  cornerBadge: { position: 'absolute', right: 0, bottom: 0 },
  rating: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
