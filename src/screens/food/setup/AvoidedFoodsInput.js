import { Notice } from 'components/Notice';
import { CheckboxGroup } from 'components/OptionGroups';
import { ALLERGY_ADVICE, AVOIDED_FOOD_OPTIONS } from 'content/meals/avoidedFoods';

export function AvoidedFoodsInput({ answers, onChange }) {
  return (
    <>
      <CheckboxGroup
        label="Foods you avoid"
        options={AVOIDED_FOOD_OPTIONS.map(({ id, label }) => ({ value: id, title: label }))}
        values={answers.avoidedFoods}
        onChange={(avoidedFoods) => onChange({ avoidedFoods })}
      />
      <Notice message={ALLERGY_ADVICE} />
    </>
  );
}
