import { StyleSheet, View } from 'react-native';
import { GradientCard } from 'components/GradientCard';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { SESSION_TYPES } from 'content/sessionTypes';
import { calculateSessionMinutes, isCardioType } from 'domain/sessions';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { formatCount } from 'utils/format';
import { SessionFigure } from '../SessionFigure';

export function OverviewHero({ session, status }) {
  const { isLargeText } = useLayout();
  const { sessionType } = session;
  const name = isCardioType(sessionType) ? 'Cardio' : SESSION_TYPES[sessionType].name;

  return (
    <GradientCard style={isLargeText ? styles.stacked : styles.row}>
      <View style={[styles.text, !isLargeText && styles.fill]}>
        <Text variant="secondary" color="onGradient">
          {status === 'done' ? `${name} · Done` : name}
        </Text>
        <Text role="heading" variant="heading" color="onGradient">
          {session.title}
        </Text>
        <View style={[styles.row, styles.length]}>
          <Icon name="time-outline" color="onGradient" size={20} />
          <Text variant="bodyStrong" color="onGradient">
            {formatCount(calculateSessionMinutes(session), 'minute')}
          </Text>
        </View>
      </View>
      <SessionFigure session={session} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  text: { gap: SPACING.xs, maxWidth: '100%' },
  fill: { flex: 1 },
  length: { marginTop: SPACING.xs },
});
