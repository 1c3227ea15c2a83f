import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CardHeader } from 'components/CardHeader';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { isCardioType } from 'domain/sessions';
import { selectCurrentDate } from 'store/app/slice';
import {
  selectEntryPlayback,
  selectIsFreeSession,
  selectScheduledSession,
  selectSession,
  selectSessionStatus,
} from 'store/sessions/selectors';
import { SPACING } from 'theme/tokens';
import { formatCount, formatRelativeDate } from 'utils/format';
import { BlockRow } from '../BlockRow';
import { useSessionNavigation } from '../useSessionNavigation';
import { CheckInCard } from './CheckInCard';
import { EquipmentCard } from './EquipmentCard';
import { IntervalAlertsNotice } from './IntervalAlertsNotice';
import { OverviewActions } from './OverviewActions';
import { OverviewHero } from './OverviewHero';
import { SessionOptions } from './SessionOptions';

/**
 * Route params: `sessionType`, and a `scheduledDate` that defaults to today. A started session keeps
 * its blocks, so the options that would change them are hidden.
 */
export function SessionOverviewScreen({ navigation, route }) {
  const entry = useSelector((state) => selectScheduledSession(state, route.params));
  const session = useSelector((state) => selectSession(state, entry));
  const status = useSelector((state) => selectSessionStatus(state, entry));
  const playback = useSelector((state) => selectEntryPlayback(state, entry));
  const currentDate = useSelector(selectCurrentDate);
  const isFreeSession = useSelector(selectIsFreeSession);
  const { openExercise } = useSessionNavigation(entry);

  const isCardio = isCardioType(entry.sessionType);
  const isTodayRelease = entry.sessionType === 'release' && entry.scheduledDate === currentDate;
  // The free session follows onboarding, which has just asked the same three questions.
  const hasCheckIn = isTodayRelease && !isFreeSession && !playback;
  const title = isFreeSession
    ? 'Your free session'
    : formatRelativeDate(entry.scheduledDate, currentDate);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<OverviewActions entry={entry} status={status} />}
    >
      <OverviewHero session={session} status={status} />
      {hasCheckIn ? (
        <CheckInCard summary={session.summary} />
      ) : (
        <Text color="textSecondary">{session.summary}</Text>
      )}
      {!playback && <SessionOptions plannedType={entry.plannedType} />}
      {isCardio && <IntervalAlertsNotice />}
      <EquipmentCard session={session} />
      <View style={styles.sectionHeader}>
        <CardHeader title="What you’ll do">
          <Text variant="secondary" color="textSecondary">
            {formatCount(session.blocks.length, isCardio ? 'interval' : 'exercise')}
          </Text>
        </CardHeader>
      </View>
      <ListGroup>
        {session.blocks.map((block, blockIndex) => (
          <BlockRow
            key={blockIndex}
            block={block}
            blockIndex={blockIndex}
            playback={playback}
            onPress={() => openExercise(blockIndex)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="medkit-outline"
          title="When to stop"
          onPress={() => navigation.navigate('StopSigns')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: SPACING.sm },
});
