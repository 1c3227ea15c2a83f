import { formatList } from 'utils/format';

const QUESTION_STEPS = [
  {
    id: 'avoidedFoods',
    title: 'Any foods you avoid?',
    subtitle: 'We’ll swap the ingredients, so you keep all 20 meals. If none, just carry on.',
  },
  {
    id: 'healthConditions',
    title: 'Does any of these apply to you?',
    subtitle: 'If so, we’ll make your plan gentler.',
  },
];

/** Returns the steps that ask for whatever `profile` and `weightKg`, which may be null, lack. */
export function listSetupSteps(profile, weightKg) {
  const names = [weightKg === null && 'weight', profile.heightCm === null && 'height'].filter(
    Boolean,
  );
  // With nothing missing, the questions confirm the stored answers and so create the target.
  if (names.length === 0) return QUESTION_STEPS;

  const measurementStep = {
    id: 'measurements',
    title: `What’s your ${formatList(names)}?`,
    subtitle: 'This sets your daily target and portions. A close guess is fine.',
    names,
  };
  return [measurementStep, ...(profile.healthConditions === null ? QUESTION_STEPS : [])];
}
