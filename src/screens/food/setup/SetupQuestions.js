import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { StepHeader } from 'components/StepHeader';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useFormExit } from 'hooks/useFormExit';
import { useUnits } from 'hooks/useUnits';
import { completeFoodSetup } from 'store/food/thunks';
import { selectLatestWeightKg } from 'store/health/selectors';
import { selectProfile } from 'store/programme/selectors';
import { MeasurementFields } from './MeasurementFields';
import { createMeasurementValues, parseMeasurementValues } from './measurementValues';
import { listSetupSteps } from './setupSteps';

export function SetupQuestions() {
  const dispatch = useDispatch();
  const units = useUnits();
  const profile = useSelector(selectProfile);
  const weightKg = useSelector(selectLatestWeightKg);
  // Fixed at mount, so that a weight arriving from the health store does not remove an open step.
  const [steps] = useState(() => listSetupSteps(profile, weightKg));
  const [isWeightNew] = useState(weightKg === null);
  const [stepIndex, setStepIndex] = useState(0);
  const form = useForm({
    defaultValues: {
      ...createMeasurementValues({ weightKg, heightCm: profile.heightCm }, units),
      answers: { avoidedFoods: profile.avoidedFoods, healthConditions: profile.healthConditions },
    },
  });
  const answers = useWatch({ control: form.control, name: 'answers' });
  const { discardDialog } = useFormExit(form.formState.isDirty, {
    goToPreviousStep: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null,
  });
  const { id, title, subtitle, names, Input, isAnswered } = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  useAnnouncement(title);

  function changeAnswers(changes) {
    form.setValue('answers', { ...answers, ...changes }, { shouldDirty: true });
  }

  const submitStep = form.handleSubmit((values) => {
    if (isLastStep) {
      dispatch(completeFoodSetup({ ...parseMeasurementValues(values), ...answers, isWeightNew }));
    } else {
      setStepIndex(stepIndex + 1);
    }
  });

  return (
    <Screen
      contentKey={id}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={steps.length}
          dismissType={stepIndex === 0 ? 'close' : 'back'}
        />
      }
      footer={
        <Button
          label={isLastStep ? 'See my target' : 'Next'}
          disabled={!isAnswered(answers)}
          onPress={submitStep}
        />
      }
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      {Input ? (
        <Input answers={answers} onChange={changeAnswers} />
      ) : (
        <MeasurementFields form={form} names={names} />
      )}
      {discardDialog}
    </Screen>
  );
}
