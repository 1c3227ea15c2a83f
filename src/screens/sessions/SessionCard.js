import { StyleSheet, View } from 'react-native';
import { Card } from 'components/Card';
import { ExerciseStill } from 'components/ExerciseStill';
import { Icon } from 'components/Icon';
import { IconBadge } from 'components/IconBadge';
import { IconButton } from 'components/IconButton';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { getFeaturedExerciseId, listEquipment } from 'domain/sessions';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { capitalizeText, formatList } from 'utils/format';
import { useSessionNavigation } from './useSessionNavigation';
import { useSessionSummary } from './useSessionSummary';

function formatDetails({ session, status, lengthText }) {
  if (status === 'done') return `Done · ${lengthText}`;
  const phrases = listEquipment(session).map(({ phrase }) => phrase);
  if (status === 'unfinished' || phrases.length === 0) return lengthText;
  return `${lengthText} · ${capitalizeText(formatList(phrases))}`;
}

function SessionAction({ status, title, onPress }) {
  if (status === 'done') return <IconBadge icon="checkmark" tone="success" />;
  if (status === 'upcoming') return <Icon name="chevron-forward" color="textSecondary" size={20} />;
  return (
    <IconButton
      icon="play"
      label={`${status === 'unfinished' ? 'Resume' : 'Start'} ${title}`}
      color="primary"
      backgroundColor="primaryTint"
      onPress={onPress}
    />
  );
}

/**
 * The session of `entry`: a tap opens its overview, and the play button opens the Player. An
 * `overline` replaces the list of equipment.
 */
export function SessionCard({ entry, overline }) {
  const { isNarrow, isLargeText } = useLayout();
  const summary = useSessionSummary(entry);
  const { openOverview, openPlayer } = useSessionNavigation(entry);
  const { session, status } = summary;

  return (
    <Card style={styles.card}>
      <Touchable onPress={openOverview} style={styles.content}>
        {!isLargeText && (
          <ExerciseStill exerciseId={getFeaturedExerciseId(session)} size={isNarrow ? 48 : 60} />
        )}
        <View style={styles.text}>
          {overline !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {overline}
            </Text>
          )}
          <Text variant="bodyStrong">{session.title}</Text>
          <Text variant="secondary" color="textSecondary">
            {overline === undefined ? formatDetails(summary) : summary.lengthText}
          </Text>
        </View>
      </Touchable>
      <SessionAction status={status} title={session.title} onPress={openPlayer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
