import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Card } from 'components/Card';
import { QuantityField } from 'components/QuantityField';
import { SegmentedControl } from 'components/SegmentedControl';
import { settingsChanged } from 'store/settings/slice';
import { convertMeasurementValue } from './measurementValues';

const MEASUREMENTS = {
  weight: {
    label: 'Weight',
    settingName: 'weightUnit',
    unitOptions: [
      { value: 'kg', title: 'kg', accessibilityLabel: 'Kilograms' },
      { value: 'lb', title: 'lb', accessibilityLabel: 'Pounds' },
      { value: 'st', title: 'st, lb', accessibilityLabel: 'Stones and pounds' },
    ],
  },
  height: {
    label: 'Height',
    settingName: 'heightUnit',
    unitOptions: [
      { value: 'cm', title: 'cm', accessibilityLabel: 'Centimetres' },
      { value: 'ft', title: 'ft, in', accessibilityLabel: 'Feet and inches' },
    ],
  },
};

function MeasurementField({ form, name }) {
  const dispatch = useDispatch();
  const { label, settingName, unitOptions } = MEASUREMENTS[name];
  const { unit } = useWatch({ control: form.control, name });

  function changeUnit(nextUnit) {
    form.setValue(name, convertMeasurementValue(form.getValues(name), nextUnit));
    form.clearErrors(name);
    dispatch(settingsChanged({ [settingName]: nextUnit }));
  }

  return (
    <Card>
      <QuantityField
        key={unit}
        control={form.control}
        name={`${name}.texts`}
        label={label}
        unit={unit}
      />
      <SegmentedControl
        label={`${label} unit`}
        options={unitOptions}
        value={unit}
        onChange={changeUnit}
      />
    </Card>
  );
}

/**
 * A field for each of `names`, with a unit switch that also changes the unit setting. `form` is the
 * result of `useForm`; create and read its values with ./measurementValues.js.
 */
export function MeasurementFields({ form, names = ['weight', 'height'] }) {
  return names.map((name) => <MeasurementField key={name} form={form} name={name} />);
}
