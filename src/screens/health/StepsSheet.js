import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Icon } from 'components/Icon';
import { ProgressRing } from 'components/ProgressRing';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { useServices } from 'context/ServicesContext';
import { DAILY_STEP_GUIDE } from 'domain/healthSamples';
import { selectCurrentDate } from 'store/app/slice';
import { selectCurrentSteps } from 'store/health/selectors';
import { SPACING } from 'theme/tokens';
import { formatCount, formatNumber } from 'utils/format';
import { HealthDataRow } from './HealthDataRow';
import { LiveStepsNotice } from './LiveStepsNotice';

const RING_SIZE = 196;
const RING_STROKE_WIDTH = 14;

function describeSource(source, storeName) {
  return {
    healthStore: `From ${storeName}.`,
    manual: 'Entered by you.',
    pedometer: 'Counted since you opened Midstride.',
    none: 'No steps here yet.',
  }[source];
}

export function StepsSheet({ navigation }) {
  const { health } = useServices();
  const currentDate = useSelector(selectCurrentDate);
  const { stepCount, source } = useSelector(selectCurrentSteps, shallowEqual);

  return (
    <Sheet
      title="Steps today"
      footer={
        <Button
          variant="secondary"
          icon="create-outline"
          label={source === 'manual' ? 'Edit steps' : 'Enter steps yourself'}
          onPress={() => navigation.replace('StepsEntry', { date: currentDate })}
        />
      }
    >
      <View style={styles.summary}>
        <ProgressRing
          fraction={stepCount / DAILY_STEP_GUIDE}
          size={RING_SIZE}
          strokeWidth={RING_STROKE_WIDTH}
          color="steps"
          trackColor="successTint"
        >
          <Icon name="footsteps" color="steps" size={28} />
          <Text variant="display" isTabular aria-label={formatCount(stepCount, 'step')}>
            {formatNumber(stepCount)}
          </Text>
        </ProgressRing>
        <Text variant="secondary" color="textSecondary" isCentered>
          {`${describeSource(source, health.name)} The ring fills at ${formatNumber(DAILY_STEP_GUIDE)}.`}
        </Text>
      </View>
      <HealthDataRow />
      {source !== 'manual' && <LiveStepsNotice />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.md },
});
