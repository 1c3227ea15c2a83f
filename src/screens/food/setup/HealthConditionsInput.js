import { CheckboxGroup } from 'components/OptionGroups';

const NONE = 'none';

const OPTIONS = [
  { value: 'diabetesMedication', title: 'I take medication for diabetes' },
  { value: 'eatingDisorder', title: 'I have, or have had, an eating disorder' },
  { value: 'pregnancy', title: 'I’m pregnant or breastfeeding' },
  { value: 'fluidLimit', title: 'I’ve had medical advice to limit fluids' },
  { value: 'noDieting', title: 'I’ve had medical advice not to diet' },
  { value: NONE, title: 'None of these' },
];

function parseHealthConditions(values) {
  if (values.length === 0) return null;
  return values.at(-1) === NONE ? [] : values.filter((value) => value !== NONE);
}

/** `answers.healthConditions` is null while nothing is selected, and empty for "None of these". */
export function HealthConditionsInput({ answers: { healthConditions }, onChange }) {
  return (
    <CheckboxGroup
      label="Do any of these apply to you?"
      options={OPTIONS}
      values={healthConditions?.length === 0 ? [NONE] : (healthConditions ?? [])}
      onChange={(values) => onChange({ healthConditions: parseHealthConditions(values) })}
    />
  );
}
