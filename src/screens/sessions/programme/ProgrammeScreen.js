import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CardHeader } from 'components/CardHeader';
import { ListGroup } from 'components/ListGroup';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { selectEarlierUnfinishedSessions, selectWeekSessions } from 'store/sessions/selectors';
import { SPACING } from 'theme/tokens';
import { groupBy } from 'utils/arrays';
import { formatDate } from 'utils/format';
import { SessionCard } from '../SessionCard';
import { DayRow } from './DayRow';
import { PhaseList } from './PhaseList';
import { WeekSummaryCard } from './WeekSummaryCard';

export function ProgrammeScreen() {
  const weekSessions = useSelector(selectWeekSessions);
  const earlierSessions = useSelector(selectEarlierUnfinishedSessions);
  const entriesByDate = groupBy(weekSessions, (entry) => entry.scheduledDate);
  const dates = Object.keys(entriesByDate);

  return (
    <Screen header={<ScreenHeader title="Programme" />}>
      <WeekSummaryCard />
      {earlierSessions.map((session) => (
        <SessionCard
          key={`${session.scheduledDate}:${session.sessionType}`}
          entry={session}
          overline={`Saved from ${formatDate(session.scheduledDate)}`}
        />
      ))}
      <View style={styles.sectionHeader}>
        <CardHeader title="This week">
          <Text variant="secondary" color="textSecondary">
            {`${formatDate(dates[0], 'short')} – ${formatDate(dates.at(-1), 'short')}`}
          </Text>
        </CardHeader>
      </View>
      <ListGroup>
        {dates.map((date) => (
          <DayRow key={date} date={date} entries={entriesByDate[date]} />
        ))}
      </ListGroup>
      <View style={styles.sectionHeader}>
        <CardHeader title="Your four phases" />
      </View>
      <PhaseList />
      <Text variant="secondary" color="textSecondary">
        Each phase ends with a short review. You move on only when you confirm it.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: SPACING.sm },
});
