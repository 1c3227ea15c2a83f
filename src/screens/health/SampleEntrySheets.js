import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { DatePicker } from 'components/DatePicker';
import { Notice } from 'components/Notice';
import { QuantityField } from 'components/QuantityField';
import { Sheet } from 'components/Sheet';
import { showToast } from 'components/Toast';
import { useServices } from 'context/ServicesContext';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { useFormExit } from 'hooks/useFormExit';
import { useUnits } from 'hooks/useUnits';
import { selectCurrentDate } from 'store/app/slice';
import { deleteManualSample, saveManualSample, undoManualChange } from 'store/health/manualSamples';
import { selectDailySample } from 'store/health/selectors';
import { describeError } from 'utils/errors';
import { formatCount } from 'utils/format';
import { formatWeight, getQuantityTexts, parseQuantity } from 'utils/units';

/**
 * With a `requestedDate` that has a manual entry, edits that entry, and a change of day moves it.
 * Otherwise it adds an entry for the chosen day.
 */
function SampleEntrySheet({ type, label, unit, formatValue, requestedDate }) {
  const dispatch = useDispatch();
  const isOpen = useIsFocused();
  const { health } = useServices();
  const currentDate = useSelector(selectCurrentDate);
  const [chosenDate, setChosenDate] = useState(requestedDate);
  const date = chosenDate ?? currentDate;
  const dailySample = useSelector((state) => selectDailySample(state, { date, type }));
  const manualSample = dailySample?.source === 'manual' ? dailySample : undefined;
  const [editedSample] = useState(requestedDate && manualSample);
  const deletableSample = editedSample ?? manualSample;

  const { control, handleSubmit, formState } = useForm({
    defaultValues: { texts: getQuantityTexts(editedSample?.value ?? null, unit) },
  });
  const { finishForm, discardDialog } = useFormExit(formState.isDirty);

  const submission = useAsyncAction(async (action, message) => {
    if (!isOpen) return;
    const change = await dispatch(action);
    const undoChange = () => dispatch(undoManualChange(change));
    finishForm(() => showToast(message, { actionLabel: 'Undo', onAction: undoChange }));
  });

  const saveSample = handleSubmit(({ texts }) => {
    // The text is rounded to her unit, so an unedited value is not parsed back from it.
    const value =
      editedSample && !formState.isDirty ? editedSample.value : parseQuantity(texts, unit);
    return submission.run(
      saveManualSample({ type, date, value, originalDate: editedSample?.date }),
      `${formatValue(value)} saved.`,
    );
  });

  const deleteSample = () =>
    submission.run(
      deleteManualSample(deletableSample),
      `${formatValue(deletableSample.value)} deleted.`,
    );

  // The saved entry must not appear in the notice while the sheet closes.
  const isIdle = isOpen && !submission.isPending;
  const isReplacing = isIdle && dailySample !== undefined && dailySample.id !== editedSample?.id;

  return (
    <Sheet
      title={`${editedSample ? 'Edit' : 'Add'} ${type}`}
      footer={
        <>
          <Button label="Save" onPress={saveSample} />
          {editedSample && <Button variant="text" label="Delete entry" onPress={deleteSample} />}
        </>
      }
    >
      <QuantityField
        control={control}
        name="texts"
        label={label}
        unit={unit}
        inputMode={type === 'steps' ? 'numeric' : 'decimal'}
        autoFocus={!editedSample}
        onSubmitEditing={saveSample}
      />
      {isReplacing && (
        <Notice
          message={
            manualSample
              ? `You entered ${formatValue(dailySample.value)} for this day. Saving replaces it.`
              : `${health.name} has ${formatValue(dailySample.value)} for this day. We’ll use your number instead.`
          }
          actionLabel={manualSample && !editedSample ? 'Delete that entry' : undefined}
          onAction={deleteSample}
        />
      )}
      {submission.error && <Notice tone="danger" message={describeError(submission.error)} />}
      {/* Below the notices, so that its buttons do not move as the sheet's height changes. */}
      <DatePicker date={date} currentDate={currentDate} onChange={setChosenDate} />
      {discardDialog}
    </Sheet>
  );
}

/** Route parameters: an optional `date`. */
export function WeightEntrySheet({ route }) {
  const { weightUnit } = useUnits();

  return (
    <SampleEntrySheet
      type="weight"
      label="Weight"
      unit={weightUnit}
      formatValue={(weightKg) => formatWeight(weightKg, weightUnit)}
      requestedDate={route.params?.date}
    />
  );
}

/** Route parameters: an optional `date`. */
export function StepsEntrySheet({ route }) {
  return (
    <SampleEntrySheet
      type="steps"
      label="Total for the day"
      unit="steps"
      formatValue={(stepCount) => formatCount(stepCount, 'step')}
      requestedDate={route.params?.date}
    />
  );
}
