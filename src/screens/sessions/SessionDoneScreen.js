import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { GradientCard } from 'components/GradientCard';
import { Screen } from 'components/Screen';
import { SegmentedControl } from 'components/SegmentedControl';
import { StatusView } from 'components/StatusView';
import { Text } from 'components/Text';
import { SESSION_TYPES } from 'content/sessionTypes';
import { calculateLoggedMinutes, isCardioType } from 'domain/sessions';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentDate } from 'store/app/slice';
import { selectRecord } from 'store/records/selectors';
import { saveRecord } from 'store/records/thunks';
import { selectNextSession, selectWeekDoneCount } from 'store/sessions/selectors';
import { SPACING } from 'theme/tokens';
import { formatRelativeDate } from 'utils/format';
import { SessionCard } from './SessionCard';

const RATING_OPTIONS = [
  { value: 'tooEasy', title: 'Too easy', reply: 'We’ll ask a little more next time, if we can.' },
  { value: 'aboutRight', title: 'About right', reply: 'Good. We’ll keep building at this pace.' },
  { value: 'tooHard', title: 'Too hard', reply: 'We’ll ease off next time, as far as we can.' },
];

function SessionTotals({ log }) {
  const { isLargeText } = useLayout();
  const weekDoneCount = useSelector(selectWeekDoneCount);
  const minutes = calculateLoggedMinutes(log);
  const totals = [
    { value: minutes, label: minutes === 1 ? 'minute' : 'minutes' },
    {
      value: `${log.blocksDone}/${log.blocksTotal}`,
      label: isCardioType(log.sessionType) ? 'intervals' : 'exercises',
    },
    { value: weekDoneCount, label: 'this week' },
  ];

  return (
    <GradientCard style={!isLargeText && styles.totals}>
      {totals.map(({ value, label }) => (
        <View key={label} accessible style={isLargeText ? styles.totalRow : styles.totalColumn}>
          <Text variant="title" color="onGradient">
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

function EffortRatingCard({ log }) {
  const dispatch = useDispatch();
  const selectedOption = RATING_OPTIONS.find(({ value }) => value === log.effortRating);

  return (
    <Card>
      <CardHeader title="How did that feel?" />
      <SegmentedControl
        label="How did that feel?"
        options={RATING_OPTIONS}
        value={log.effortRating}
        onChange={(effortRating) => dispatch(saveRecord('sessionLogs', { ...log, effortRating }))}
      />
      <Text aria-live="polite" variant="secondary" color="textSecondary">
        {selectedOption?.reply ?? 'Your answer shapes your next strength session.'}
      </Text>
    </Card>
  );
}

/** Route params: the `id` and `date` of a SessionLog, which a sync may delete at any time. */
export function SessionDoneScreen({ navigation, route }) {
  const log = useSelector((state) => selectRecord(state, 'sessionLogs', route.params));
  const currentDate = useSelector(selectCurrentDate);
  const nextEntry = useSelector(selectNextSession);

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.popTo('Tabs')} />}>
      <StatusView
        icon="checkmark"
        tone="success"
        title={`${log ? SESSION_TYPES[log.sessionType].name : 'Session'} done`}
        message="Take a moment, and have some water."
      />
      {log && <SessionTotals log={log} />}
      {log?.sessionType === 'strength' && <EffortRatingCard log={log} />}
      <SessionCard
        entry={nextEntry}
        overline={`Up next · ${formatRelativeDate(nextEntry.scheduledDate, currentDate)}`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: 0 },
  totalColumn: { flex: 1, alignItems: 'center' },
  totalRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
});
