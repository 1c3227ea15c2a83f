import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useUnits } from 'hooks/useUnits';
import { selectIsFoodSetUp } from 'store/food/selectors';
import { selectCurrentPlan, selectProfile } from 'store/programme/selectors';
import { formatHeight, formatWeight } from 'utils/units';
import { SetupQuestions } from './SetupQuestions';
import { TargetExplanation } from './TargetExplanation';

const RESULT_TITLE = 'Your meals are ready';

function SetupResult({ onDone }) {
  const { weightUnit, heightUnit } = useUnits();
  const plan = useSelector(selectCurrentPlan);
  const { heightCm } = useSelector(selectProfile);
  const measurements = `${formatWeight(plan.weightKg, weightUnit)} and ${formatHeight(heightCm, heightUnit)}`;
  useAnnouncement(RESULT_TITLE);

  return (
    <Screen
      header={<ScreenHeader dismissType="close" />}
      footer={<Button label="See my meals" onPress={onDone} />}
    >
      <ScreenTitle
        title={RESULT_TITLE}
        subtitle={`Based on ${measurements}. You can change these in Account.`}
      />
      <TargetExplanation plan={plan} />
    </Screen>
  );
}

export function FoodSetupScreen({ navigation }) {
  const isSetUp = useSelector(selectIsFoodSetUp);
  if (!isSetUp) return <SetupQuestions />;
  return <SetupResult onDone={() => navigation.popTo('Tabs', { screen: 'Food' })} />;
}
