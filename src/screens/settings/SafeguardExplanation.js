import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { StatusView } from 'components/StatusView';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { TargetExplanation } from 'screens/food/setup/TargetExplanation';
import { selectCurrentPlan } from 'store/programme/selectors';

const TITLE = 'We’ve made your plan gentler';

/** Explains the safeguard of the current plan. */
export function SafeguardExplanation({ onDone }) {
  const plan = useSelector(selectCurrentPlan);
  const hasTarget = plan.baseKcal !== null;
  const message = hasTarget
    ? 'Thank you for telling us. This applies from today.'
    : `There will be no lighter days or fasting prompts, and your eating window stays at ${plan.windowHours} hours. Please talk to your doctor before you change how you eat or drink.`;
  useAnnouncement(TITLE);

  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <StatusView icon="heart" title={TITLE} message={message}>
        {hasTarget && <TargetExplanation plan={plan} />}
      </StatusView>
    </Screen>
  );
}
