import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from 'components/Icon';
import { SegmentedProgress } from 'components/SegmentedProgress';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { PHASES } from 'content/phases';
import { WEEKS_PER_PHASE } from 'domain/programme';
import { formatPhase, formatWeek } from 'domain/programmeText';
import { selectCurrentPlan, selectProgrammeWeek } from 'store/programme/selectors';
import { SPACING } from 'theme/tokens';
import { clampValue } from 'utils/numbers';

export function PhaseBar() {
  const navigation = useNavigation();
  const plan = useSelector(selectCurrentPlan);
  const week = useSelector(selectProgrammeWeek);

  return (
    <Touchable
      accessibilityHint="Opens your programme"
      onPress={() => navigation.navigate('Programme')}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <Text variant="secondaryStrong">{formatPhase(plan)}</Text>
        <View style={styles.week}>
          <Text variant="secondary" color="textSecondary">
            {formatWeek(week)}
          </Text>
          <Icon name="chevron-forward" color="textSecondary" size={16} />
        </View>
      </View>
      <SegmentedProgress
        fractions={PHASES.map((_, index) => clampValue(week / WEEKS_PER_PHASE - index, 0, 1))}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', gap: 6, paddingTop: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  week: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
