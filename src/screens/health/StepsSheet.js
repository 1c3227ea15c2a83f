import { shallowEqual, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { RingGauge } from 'components/RingGauge';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { useServices } from 'context/ServicesContext';
import { DAILY_STEP_GUIDE } from 'domain/healthSamples';
import { selectCurrentDate } from 'store/app/slice';
import { selectCurrentSteps } from 'store/health/selectors';
import { formatNumber } from 'utils/format';
import { HealthDataRow } from './HealthDataRow';
import { LiveStepsNotice } from './LiveStepsNotice';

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
      <RingGauge
        fraction={stepCount / DAILY_STEP_GUIDE}
        color="steps"
        trackColor="successTint"
        value={formatNumber(stepCount)}
        caption={`of ${formatNumber(DAILY_STEP_GUIDE)}`}
      />
      <Text variant="secondary" color="textSecondary" isCentered>
        {describeSource(source, health.name)}
      </Text>
      <HealthDataRow />
      {source !== 'manual' && <LiveStepsNotice />}
    </Sheet>
  );
}
