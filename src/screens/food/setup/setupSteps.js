import { formatList } from 'utils/format';
import { AvoidedFoodsInput } from './AvoidedFoodsInput';
import { HealthConditionsInput } from './HealthConditionsInput';

/** @type {import('screens/onboarding/questions').Question[]} */
export const FOOD_QUESTIONS = [
  {
    id: 'avoidedFoods',
    title: 'Any foods you avoid?',
    subtitle: 'We’ll swap the ingredients, so you keep all 20 meals. If none, just carry on.',
    Input: AvoidedFoodsInput,
    isAnswered: () => true,
  },
  {
    id: 'healthConditions',
    title: 'Do any of these apply to you?',
    subtitle: 'If so, we’ll make your plan gentler.',
    Input: HealthConditionsInput,
    isAnswered: ({ healthConditions }) => healthConditions !== null,
  },
];

/** Returns the steps that ask for whatever `profile` and `weightKg`, which may be null, lack. */
export function listSetupSteps(profile, weightKg) {
  const names = [weightKg === null && 'weight', profile.heightCm === null && 'height'].filter(
    Boolean,
  );
  // With nothing missing, the questions confirm the stored answers and so create the target.
  if (names.length === 0) return FOOD_QUESTIONS;

  const measurementStep = {
    id: 'measurements',
    title: `What’s your ${formatList(names)}?`,
    subtitle: 'This sets your daily target and portions. A close guess is fine.',
    names,
    // The fields are validated on submit, where each can say what it accepts.
    isAnswered: () => true,
  };
  return [measurementStep, ...(profile.healthConditions === null ? FOOD_QUESTIONS : [])];
}
