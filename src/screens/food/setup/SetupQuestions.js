import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { ProgressBar } from 'components/ProgressBar';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { Text } from 'components/Text';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useFormExit } from 'hooks/useFormExit';
import { useUnits } from 'hooks/useUnits';
import { completeFoodSetup } from 'store/food/thunks';
import { selectLatestWeightKg } from 'store/health/selectors';
import { selectProfile } from 'store/programme/selectors';
import { AvoidedFoodsInput } from './AvoidedFoodsInput';
import { HealthConditionsInput } from './HealthConditionsInput';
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
  const { discardDialog } = useFormExit(form.formState.isDirty);
  const { id, title, subtitle, names } = steps[stepIndex];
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
        <ScreenHeader
          dismissType={stepIndex === 0 ? 'close' : 'back'}
          onDismiss={stepIndex === 0 ? undefined : () => setStepIndex(stepIndex - 1)}
          action={
            <Text
              variant="secondary"
              color="textSecondary"
            >{`${stepIndex + 1} of ${steps.length}`}</Text>
          }
        >
          <ProgressBar fraction={(stepIndex + 1) / steps.length} />
        </ScreenHeader>
      }
      footer={
        <Button
          label={isLastStep ? 'See my target' : 'Next'}
          disabled={id === 'healthConditions' && answers.healthConditions === null}
          onPress={submitStep}
        />
      }
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      {id === 'measurements' && <MeasurementFields form={form} names={names} />}
      {id === 'avoidedFoods' && <AvoidedFoodsInput answers={answers} onChange={changeAnswers} />}
      {id === 'healthConditions' && (
        <HealthConditionsInput answers={answers} onChange={changeAnswers} />
      )}
      {discardDialog}
    </Screen>
  );
}
