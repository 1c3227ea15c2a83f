import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { GradientCard } from 'components/GradientCard';
import { Icon } from 'components/Icon';
import { IconBadge } from 'components/IconBadge';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { selectScheduledSession } from 'store/sessions/selectors';
import { RADIUS, SHADOW, SIZE, SPACING } from 'theme/tokens';
import { SessionFigure } from './SessionFigure';
import { useSessionNavigation } from './useSessionNavigation';
import { useSessionSummary } from './useSessionSummary';

const BADGE_SIZE = 36;

function ReleaseAction({ status, onPress }) {
  const styles = useStyles();

  if (status === 'done') {
    return (
      <View style={styles.done}>
        <IconBadge icon="checkmark" tone="onGradient" size={BADGE_SIZE} />
        <Text variant="bodyStrong" color="onGradient">
          Done for today
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="onGradient"
      icon="play"
      label={status === 'unfinished' ? 'Resume' : 'Start'}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export function ReleaseCard() {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  const entry = useSelector((state) => selectScheduledSession(state, { sessionType: 'release' }));
  const { session, status, lengthText } = useSessionSummary(entry);
  const { openOverview, openPlayer } = useSessionNavigation(entry);
  const isActionBelow = isNarrow || isLargeText;
  const name = isActionBelow || status === 'unfinished' ? 'Release' : 'Today’s release';
  const action = <ReleaseAction status={status} onPress={openPlayer} />;

  return (
    <GradientCard>
      <View style={[styles.content, isLargeText && styles.stacked]}>
        <View style={[styles.details, !isLargeText && styles.fill]}>
          <Touchable onPress={openOverview} style={styles.titles}>
            <Text variant="secondary" color="onGradient">
              {`${name} · ${lengthText}`}
            </Text>
            <Text variant="heading" color="onGradient">
              {session.title}
            </Text>
          </Touchable>
          {!isActionBelow && action}
        </View>
        <Touchable aria-label="Preview and adjust" onPress={openOverview}>
          <SessionFigure session={session} />
          <View style={styles.badge}>
            <Icon name="options" color="gradientStart" size={20} />
          </View>
        </Touchable>
      </View>
      {isActionBelow && action}
    </GradientCard>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  details: { alignItems: 'flex-start', gap: SPACING.md, maxWidth: '100%' },
  fill: { flex: 1 },
  titles: { alignSelf: 'stretch', gap: SPACING.xs },
  button: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.xl },
  done: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onGradient,
    boxShadow: SHADOW.raised,
  },
}));
