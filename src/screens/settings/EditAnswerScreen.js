import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Notice } from 'components/Notice';
import { getWindowClose } from 'domain/eatingWindow';
import { PHASE_COUNT } from 'domain/programme';
import { FOOD_QUESTIONS } from 'screens/food/setup/setupSteps';
import { QUESTIONS } from 'screens/onboarding/questions';
import { selectCurrentPlan, selectProfile } from 'store/programme/selectors';
import { selectCorrectedPlan } from 'store/settings/corrections';
import { formatTimeRange } from 'utils/format';
import { CorrectionForm } from './CorrectionForm';

const EDITABLE_QUESTIONS = [...QUESTIONS, ...FOOD_QUESTIONS];

function describeWindowRule({ safeguard, reviewCount }) {
  if (safeguard === 'healthCondition')
    return 'It stays this long because of what you told us about your health.';
  return reviewCount === PHASE_COUNT
    ? 'Your reviews are finished, so your choice applies at once.'
    : 'Only a review that you confirm makes it shorter.';
}

function WindowPreview({ correction }) {
  const plan = useSelector((state) => selectCorrectedPlan(state, correction), shallowEqual);

  return (
    <Notice
      icon="moon-outline"
      title={`From today: ${formatTimeRange(plan.windowStart, getWindowClose(plan))}.`}
      message={describeWindowRule(plan)}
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
  const { reviewCount } = useSelector(selectCurrentPlan);
  // After the last review, none remains to narrow a window that she has widened.
  const isWindowImmediate = questionId === 'window' && reviewCount === PHASE_COUNT;
  const correction = {
    profileChanges,
    planChanges: isWindowImmediate ? { skippedNarrowingCount: 0 } : undefined,
  };

  return (
    <CorrectionForm
      title={title}
      subtitle={subtitle}
      correction={correction}
      isDirty={Object.keys(profileChanges).some(
        (field) => !shallowEqual(answers[field], profile[field]),
      )}
      isSaveDisabled={!isAnswered(answers)}
    >
      {questionId === 'window' && <WindowPreview correction={correction} />}
      <Input
        isEditing
        answers={answers}
        onChange={(changes) => setProfileChanges({ ...profileChanges, ...changes })}
      />
    </CorrectionForm>
  );
}
