import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Notice } from 'components/Notice';
import { getWindowClose } from 'domain/eatingWindow';
import { AvoidedFoodsInput } from 'screens/food/setup/AvoidedFoodsInput';
import { HealthConditionsInput } from 'screens/food/setup/HealthConditionsInput';
import { QUESTIONS } from 'screens/onboarding/questions';
import { selectProfile } from 'store/programme/selectors';
import { selectCorrectedPlan } from 'store/settings/corrections';
import { formatTimeRange } from 'utils/format';
import { CorrectionForm } from './CorrectionForm';

/** @type {import('screens/onboarding/questions').Question[]} */
const EDITABLE_QUESTIONS = [
  ...QUESTIONS,
  {
    id: 'avoidedFoods',
    title: 'Any foods you avoid?',
    subtitle: 'We swap ingredients, so you keep all twenty meals.',
    Input: AvoidedFoodsInput,
    isAnswered: () => true,
  },
  {
    id: 'healthConditions',
    title: 'Does any of these apply to you?',
    subtitle: 'We ask so that your eating plan is safe for you.',
    Input: HealthConditionsInput,
    isAnswered: ({ healthConditions }) => healthConditions !== null,
  },
];

function WindowPreview({ correction }) {
  const plan = useSelector((state) => selectCorrectedPlan(state, correction), shallowEqual);

  return (
    <Notice
      icon="moon-outline"
      title={`From today: ${formatTimeRange(plan.windowStart, getWindowClose(plan))}.`}
      message={
        plan.safeguard === 'healthCondition'
          ? 'It stays this long because of what you told us about your health.'
          : 'Only a review that you confirm makes it shorter.'
      }
    />
  );
}

export function EditAnswerScreen({ route }) {
  const { questionId } = route.params;
  const { title, subtitle, Input, isAnswered } = EDITABLE_QUESTIONS.find(
    ({ id }) => id === questionId,
  );
  const profile = useSelector(selectProfile);
  const [profileChanges, setProfileChanges] = useState({});
  const answers = { ...profile, ...profileChanges };

  return (
    <CorrectionForm
      title={title}
      subtitle={subtitle}
      correction={{ profileChanges }}
      isDirty={Object.keys(profileChanges).some(
        (field) => !shallowEqual(answers[field], profile[field]),
      )}
      isSaveDisabled={!isAnswered(answers)}
    >
      {questionId === 'window' && <WindowPreview correction={{ profileChanges }} />}
      <Input
        answers={answers}
        onChange={(changes) => setProfileChanges({ ...profileChanges, ...changes })}
      />
    </CorrectionForm>
  );
}
