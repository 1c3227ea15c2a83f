import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GradientCard } from 'components/GradientCard';
import { ProgressRing } from 'components/ProgressRing';
import { Text } from 'components/Text';
import { formatPhase, formatWeek } from 'domain/programmeText';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentPlan, selectProgrammeWeek } from 'store/programme/selectors';
import { selectWeekDoneCount, selectWeekSessions } from 'store/sessions/selectors';
import { SPACING } from 'theme/tokens';

export function WeekSummaryCard() {
  const { isLargeText } = useLayout();
  const plan = useSelector(selectCurrentPlan);
  const week = useSelector(selectProgrammeWeek);
  const doneCount = useSelector(selectWeekDoneCount);
  const sessionCount = useSelector(selectWeekSessions).length;

  return (
    <GradientCard style={styles.card}>
      <View style={styles.text}>
        <Text variant="secondary" color="onGradient">
          {formatPhase(plan)}
        </Text>
        <Text role="heading" variant="heading" color="onGradient">
          {formatWeek(week)}
        </Text>
        <Text color="onGradient">{`${doneCount} of ${sessionCount} sessions done`}</Text>
      </View>
      {!isLargeText && (
        <ProgressRing
          fraction={doneCount / sessionCount}
          size={80}
          strokeWidth={8}
          color="onGradient"
          trackColor="onGradientTint"
        >
          <Text aria-hidden variant="heading" color="onGradient">
            {doneCount}
          </Text>
        </ProgressRing>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs },
});
