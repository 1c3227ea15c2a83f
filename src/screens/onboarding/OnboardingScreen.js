import { usePreventRemove } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { ProgressBar } from 'components/ProgressBar';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { Text } from 'components/Text';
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
  const stepNumber = stepIndex + 1;
  useAnnouncement(title);

  // The Back button, Android's back and the swipe all return to the previous step.
  usePreventRemove(stepIndex > 0, () => dispatch(onboardingStepChanged(stepIndex - 1)));

  function goToNextStep() {
    const isLastStep = stepNumber === QUESTIONS.length;
    dispatch(isLastStep ? createProgramme(answers) : onboardingStepChanged(stepIndex + 1));
  }

  return (
    <Screen
      contentKey={id}
      header={
        <ScreenHeader
          action={
            <Text
              variant="secondary"
              color="textSecondary"
            >{`${stepNumber} of ${QUESTIONS.length}`}</Text>
          }
        >
          <ProgressBar fraction={stepNumber / QUESTIONS.length} />
        </ScreenHeader>
      }
      footer={<Button label="Next" disabled={!isAnswered(answers)} onPress={goToNextStep} />}
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      <Input answers={answers} onChange={(changes) => dispatch(onboardingAnswered(changes))} />
    </Screen>
  );
}
