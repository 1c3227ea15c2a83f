import {
  convertMeasurementValue,
  createMeasurementValues,
  parseMeasurementValues,
} from './measurementValues';

const UNITS = { weightUnit: 'kg', heightUnit: 'ft' };
const { weight, height } = createMeasurementValues({ weightKg: 66.5, heightCm: 163 }, UNITS);

test('parses 93,5 kg and 5 ft 4 in', () => {
  const values = {
    weight: { ...weight, texts: ['93,5'] },
    height: { ...height, texts: ['5', '4'] },
  };

  expect(parseMeasurementValues(values)).toEqual({ weightKg: 93.5, heightCm: 162.56 });
});

test('unedited values are not rounded by their display unit', () => {
  const values = { weight: convertMeasurementValue(weight, 'st'), height };

  expect(parseMeasurementValues(values)).toEqual({ weightKg: 66.5, heightCm: 163 });
});

test('text typed under the wrong unit survives the unit switch', () => {
  expect(convertMeasurementValue({ ...height, texts: ['170', ''] }, 'cm').texts).toEqual(['170']);
});
