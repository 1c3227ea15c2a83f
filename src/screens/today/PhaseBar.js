import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from 'components/Icon';
import { SegmentedProgress } from 'components/SegmentedProgress';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { PHASES } from 'content/phases';
import { PROGRAMME_WEEK_COUNT, WEEKS_PER_PHASE } from 'domain/programme';
import { selectCurrentPlan, selectProgrammeWeek } from 'store/programme/selectors';
import { SPACING } from 'theme/tokens';
import { clampValue } from 'utils/numbers';

export function PhaseBar() {
  const navigation = useNavigation();
  const { phase, isMaintenance } = useSelector(selectCurrentPlan);
  const week = useSelector(selectProgrammeWeek);

  return (
    <Touchable
      accessibilityHint="Opens your programme"
      onPress={() => navigation.navigate('Programme')}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <Text variant="secondaryStrong">
          {isMaintenance ? 'Maintenance' : `Phase ${phase} · ${PHASES[phase - 1].name}`}
        </Text>
        <View style={styles.week}>
          <Text variant="secondary" color="textSecondary">
            {week > PROGRAMME_WEEK_COUNT
              ? `Week ${week}`
              : `Week ${week} of ${PROGRAMME_WEEK_COUNT}`}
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
