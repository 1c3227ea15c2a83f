import { usePreventRemove } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { StepHeader } from 'components/StepHeader';
import { useAnnouncement } from 'hooks/useAnnouncement';
import {
  onboardingAnswered,
  onboardingStepChanged,
  selectOnboarding,
} from 'store/onboarding/slice';
import { createProgramme } from 'store/programme/thunks';
import { QUESTIONS } from './questions';

export function OnboardingScreen() {
  const dispatch = useDispatch();
  const { stepIndex, answers } = useSelector(selectOnboarding);
  const { id, title, subtitle, Input, isAnswered } = QUESTIONS[stepIndex];
  useAnnouncement(title);

  // The Back button, Android's back and the swipe all return to the previous step.
  usePreventRemove(stepIndex > 0, () => dispatch(onboardingStepChanged(stepIndex - 1)));

  function goToNextStep() {
    const isLastStep = stepIndex === QUESTIONS.length - 1;
    dispatch(isLastStep ? createProgramme(answers) : onboardingStepChanged(stepIndex + 1));
  }

  return (
    <Screen
      contentKey={id}
      header={<StepHeader stepIndex={stepIndex} stepCount={QUESTIONS.length} />}
      footer={<Button label="Next" disabled={!isAnswered(answers)} onPress={goToNextStep} />}
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      <Input answers={answers} onChange={(changes) => dispatch(onboardingAnswered(changes))} />
    </Screen>
  );
}
