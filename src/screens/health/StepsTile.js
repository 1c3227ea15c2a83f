import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { RingTile } from 'components/RingTile';
import { DAILY_STEP_GUIDE } from 'domain/healthSamples';
import { selectCurrentSteps } from 'store/health/selectors';
import { formatNumber } from 'utils/format';

export function StepsTile() {
  const navigation = useNavigation();
  const { stepCount, source } = useSelector(selectCurrentSteps, shallowEqual);
  const noun = stepCount === 1 ? 'step' : 'steps';

  return (
    <RingTile
      name="Steps"
      icon="footsteps"
      color="steps"
      fraction={stepCount / DAILY_STEP_GUIDE}
      value={source === 'none' ? 'Add' : formatNumber(stepCount)}
      caption={source === 'pedometer' ? `live ${noun}` : noun}
      onPress={() => navigation.navigate('Steps')}
    />
  );
}
