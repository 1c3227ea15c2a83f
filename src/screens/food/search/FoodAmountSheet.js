import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from 'components/Button';
import { QuantityField } from 'components/QuantityField';
import { SegmentedControl } from 'components/SegmentedControl';
import { Sheet } from 'components/Sheet';
import { Stepper } from 'components/Stepper';
import { getFood } from 'content/foods';
import { createFoodItem } from 'domain/mealItems';
import { findServing, getAdjacentGrams } from 'domain/meals/servings';
import { useFormExit } from 'hooks/useFormExit';
import { formatNumber } from 'utils/format';
import { getQuantityTexts, parseQuantity, UNITS } from 'utils/units';
import { NutritionPills } from '../NutritionPills';
import { useMealActions } from '../useMealActions';

/** Logs the table food `foodName` on `date`. The param `grams` is the initial amount. */
export function FoodAmountSheet({ route: { params } }) {
  const food = getFood(params.foodName);
  const { logItems } = useMealActions();
  const { finishForm } = useFormExit();
  const [serving, setServing] = useState(() => findServing(food, params.grams));
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { grams: getQuantityTexts(params.grams, 'g') },
  });
  const grams = parseQuantity(useWatch({ control, name: 'grams' }), 'g') ?? 0;
  const item = createFoodItem(food, grams);
  const { smallerGrams, largerGrams } = getAdjacentGrams(serving, grams);
  const servingCount = grams / serving.grams;

  function setGrams(nextGrams) {
    setValue('grams', getQuantityTexts(nextGrams, 'g'), { shouldValidate: true });
  }

  function chooseServing(label) {
    const nextServing = food.servings.find((candidate) => candidate.label === label);
    setServing(nextServing);
    setGrams(nextServing.grams);
  }

  const createStepButton = (label, nextGrams) => ({
    label,
    disabled: nextGrams < UNITS.g.min || nextGrams > UNITS.g.max,
    onPress: () => setGrams(nextGrams),
  });
  const submitForm = handleSubmit(() =>
    finishForm(() => logItems({ date: params.date, items: [item] })),
  );

  return (
    <Sheet title={food.name} footer={<Button label="Add" onPress={submitForm} />}>
      <NutritionPills nutrition={item} />
      <SegmentedControl
        label="Serving"
        options={food.servings.map(({ label }) => ({ value: label, title: label }))}
        value={serving.label}
        onChange={chooseServing}
      />
      <Stepper
        valueText={`${formatNumber(servingCount, 2)} ${servingCount === 1 ? 'serving' : 'servings'}`}
        decrement={createStepButton('Fewer servings', smallerGrams)}
        increment={createStepButton('More servings', largerGrams)}
      />
      <QuantityField
        control={control}
        name="grams"
        label="Amount"
        unit="g"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
