import { useForm } from 'react-hook-form';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { useFormExit } from 'hooks/useFormExit';
import { MealItemsEditor } from '../MealItemsEditor';
import { createBlankItemValue, createItemValues, parseItemValues } from '../mealItemValues';
import { useMealActions } from '../useMealActions';

/** Logs typed items on `date`, starting from an earlier `item` or else from `name`. */
export function QuickEntryScreen({ route }) {
  const { date, item, name } = route.params;
  const { logItems } = useMealActions();
  const form = useForm({
    defaultValues: { items: item ? createItemValues([item]) : [createBlankItemValue(name)] },
  });
  const { finishForm, discardDialog } = useFormExit(form.formState.isDirty);
  const submitForm = form.handleSubmit(({ items }) =>
    finishForm(() => logItems({ date, items: parseItemValues(items) })),
  );

  return (
    <Screen
      header={<ScreenHeader title="Enter it yourself" />}
      footer={<Button label="Add" onPress={submitForm} />}
    >
      <MealItemsEditor form={form} />
      {discardDialog}
    </Screen>
  );
}
