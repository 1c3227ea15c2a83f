import { useIsFocused } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { IconButton } from 'components/IconButton';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { StatusView } from 'components/StatusView';
import { showErrorToast, showToast } from 'components/Toast';
import { useFormExit } from 'hooks/useFormExit';
import { MealLogPhoto } from 'screens/photo/MealLogPhoto';
import { updateMealLog } from 'store/food/mealLogs';
import { selectRecord } from 'store/records/selectors';
import { formatDate } from 'utils/format';
import { LogDateCard } from './LogDateCard';
import { MealItemsEditor } from './MealItemsEditor';
import { createItemValues, parseItemValues } from './mealItemValues';
import { useMealActions } from './useMealActions';

function MealLogForm({ log }) {
  const dispatch = useDispatch();
  const { deleteLog } = useMealActions();
  const form = useForm({
    // An edit from another phone replaces the fields that she has not changed here.
    values: { date: log.date, items: createItemValues(log.items) },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: dateField } = useController({ control: form.control, name: 'date' });
  const { finishForm, discardDialog } = useFormExit(form.formState.isDirty);

  function saveChanges({ date, items }) {
    const message = date === log.date ? 'Changes saved.' : `Moved to ${formatDate(date, 'full')}.`;
    dispatch(updateMealLog(log, { date, items: parseItemValues(items) }))
      .then(() => showToast(message))
      .catch(showErrorToast);
  }

  const submitForm = form.handleSubmit((values) => finishForm(() => saveChanges(values)));
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label="Delete this entry"
      color="danger"
      backgroundColor="dangerTint"
      onPress={() => finishForm(() => deleteLog(log))}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Edit entry" action={deleteButton} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <MealLogPhoto photoId={log.photoId} />
      <LogDateCard date={dateField.value} onChange={dateField.onChange} />
      <MealItemsEditor form={form} />
      {discardDialog}
    </Screen>
  );
}

/** Edits the MealLog with the route's `{ id, date }`. */
export function MealLogScreen({ route }) {
  const log = useSelector((state) => selectRecord(state, 'mealLogs', route.params));
  // After a delete or move on this screen, it is unfocused while it animates out.
  const isFocused = useIsFocused();
  if (log) return <MealLogForm log={log} />;

  return (
    <Screen header={<ScreenHeader />}>
      {isFocused && (
        <StatusView
          icon="trash-outline"
          title="This entry has gone"
          message="It was removed, or moved to another day."
        />
      )}
    </Screen>
  );
}
