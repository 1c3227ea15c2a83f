import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { shallowEqual, useSelector } from 'react-redux';
import { useUnits } from 'hooks/useUnits';
import { MeasurementFields } from 'screens/food/setup/MeasurementFields';
import {
  createMeasurementValues,
  parseMeasurementValues,
} from 'screens/food/setup/measurementValues';
import { selectProfile } from 'store/programme/selectors';
import { selectKnownWeightKg } from 'store/settings/corrections';
import { CorrectionForm } from './CorrectionForm';

export function EditMeasurementsScreen() {
  const units = useUnits();
  const [initialMeasurements] = useState({
    weightKg: useSelector(selectKnownWeightKg),
    heightCm: useSelector(selectProfile).heightCm,
  });
  // These follow `units`, so switching a unit is not an edit.
  const uneditedValues = createMeasurementValues(initialMeasurements, units);
  const form = useForm({ defaultValues: uneditedValues });
  const values = useWatch({ control: form.control });
  const { weightKg, heightCm } = parseMeasurementValues(values);

  return (
    <CorrectionForm
      title="Weight and height"
      subtitle="These set your daily target and portions."
      correction={{ profileChanges: { heightCm }, planChanges: { weightKg } }}
      isDirty={Object.keys(values).some(
        (name) => !shallowEqual(values[name].texts, uneditedValues[name].texts),
      )}
      handleSubmit={form.handleSubmit}
    >
      <MeasurementFields form={form} />
    </CorrectionForm>
  );
}
