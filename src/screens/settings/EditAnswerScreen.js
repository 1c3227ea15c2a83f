import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Notice } from 'components/Notice';
import { getWindowClose } from 'domain/eatingWindow';
import { FOOD_QUESTIONS } from 'screens/food/setup/setupSteps';
import { QUESTIONS } from 'screens/onboarding/questions';
import { selectProfile } from 'store/programme/selectors';
import { selectCorrectedPlan } from 'store/settings/corrections';
import { formatTimeRange } from 'utils/format';
import { CorrectionForm } from './CorrectionForm';

const EDITABLE_QUESTIONS = [...QUESTIONS, ...FOOD_QUESTIONS];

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
