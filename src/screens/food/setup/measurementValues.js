import { getQuantityTexts, parseQuantity, UNITS } from 'utils/units';

// The form value of a measurement is `{ unit, texts, metricValue }`. `metricValue` is the value that
// `texts` were created from; it applies until they are edited, so a unit switch rounds nothing.

function createValue(metricValue, unit) {
  return { unit, texts: getQuantityTexts(metricValue, unit), metricValue };
}

function parseValue({ unit, texts, metricValue }) {
  const isEdited = getQuantityTexts(metricValue, unit).some((text, index) => text !== texts[index]);
  return isEdited ? parseQuantity(texts, unit) : metricValue;
}

/** Returns `value` in `unit`. Text that is invalid in the previous unit is kept as typed. */
export function convertMeasurementValue(value, unit) {
  const metricValue = parseValue(value);
  if (metricValue !== null) return createValue(metricValue, unit);
  return {
    unit,
    texts: UNITS[unit].parts.map((_, index) => value.texts[index] ?? ''),
    metricValue,
  };
}

/** Returns the form values of MeasurementFields. `units` is the result of `useUnits`. */
export function createMeasurementValues({ weightKg, heightCm }, units) {
  return {
    weight: createValue(weightKg, units.weightUnit),
    height: createValue(heightCm, units.heightUnit),
  };
}

/** Returns `{ weightKg, heightCm }`, with null for an invalid measurement. */
export function parseMeasurementValues({ weight, height }) {
  return { weightKg: parseValue(weight), heightCm: parseValue(height) };
}
