import { formatNumber } from './format';
import { sumBy } from './numbers';

const KG_PER_LB = 0.45359237;
const LB_PER_STONE = 14;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
// Enough digits for a converted value to read back as typed, without floating-point noise.
const STORED_FRACTION_DIGITS = 6;

const WEIGHT_RANGE_KG = { min: 30, max: 300 };
const HEIGHT_RANGE_CM = { min: 120, max: 220 };
const POUNDS = { symbol: 'lb', name: 'pounds', size: 1 };

/**
 * The units of number fields. `min` and `max` are metric. `parts` are the inputs, largest first;
 * a part's `size` counts the smallest part, and `metricFactor` converts that part to metric.
 */
export const UNITS = {
  kg: {
    ...WEIGHT_RANGE_KG,
    metricFactor: 1,
    parts: [{ symbol: 'kg', name: 'kilograms', size: 1 }],
  },
  lb: { ...WEIGHT_RANGE_KG, metricFactor: KG_PER_LB, parts: [POUNDS] },
  st: {
    ...WEIGHT_RANGE_KG,
    metricFactor: KG_PER_LB,
    parts: [{ symbol: 'st', name: 'stones', size: LB_PER_STONE }, POUNDS],
  },
  cm: {
    ...HEIGHT_RANGE_CM,
    metricFactor: 1,
    parts: [{ symbol: 'cm', name: 'centimetres', size: 1 }],
  },
  ft: {
    ...HEIGHT_RANGE_CM,
    metricFactor: CM_PER_INCH,
    parts: [
      { symbol: 'ft', name: 'feet', size: INCHES_PER_FOOT },
      { symbol: 'in', name: 'inches', size: 1 },
    ],
  },
  g: { min: 1, max: 3000, metricFactor: 1, parts: [{ symbol: 'g', name: 'grams', size: 1 }] },
  kcal: { min: 0, max: 5000, metricFactor: 1, parts: [{ symbol: 'kcal', name: 'kcal', size: 1 }] },
  steps: {
    min: 0,
    max: 100_000,
    metricFactor: 1,
    parts: [{ symbol: 'steps', name: 'steps', size: 1 }],
  },
};

const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/; // 1,200 or 1,200.5
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/; // 1.200 or 1.200,5
const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/; // 93, 93.5 or 93,5

/**
 * Parses a non-negative number typed with a decimal point or comma, thousands separators and
 * stray spaces. Returns null for anything else. No field takes three decimals, so one separator
 * before exactly three digits groups thousands: '1,200' and '1.200' are both 1200.
 */
export function parseDecimal(text) {
  const compactText = text.normalize('NFKC').replace(/\s/g, '');
  if (COMMA_GROUPED_PATTERN.test(compactText)) return Number(compactText.replaceAll(',', ''));
  if (POINT_GROUPED_PATTERN.test(compactText)) {
    return Number(compactText.replaceAll('.', '').replace(',', '.'));
  }
  const value = Number(compactText.replace(',', '.'));
  return UNGROUPED_PATTERN.test(compactText) && Number.isFinite(value) ? value : null;
}

function roundToDigits(value, fractionDigits) {
  return Number(value.toFixed(fractionDigits));
}

/** '5.4' feet often means 5 ft 4 in, and '10 st 147 lb' is one weight entered twice. */
function isAmbiguous([major, minor]) {
  return !Number.isInteger(major.count) || (major.count > 0 && minor.count >= major.size);
}

/**
 * Returns the metric value of `texts`, one per part of `unit`, or null when it is not a number in
 * the unit's range. A part may end in its own symbol, and an empty second part counts as 0.
 */
export function parseQuantity(texts, unit) {
  const { min, max, metricFactor, parts } = UNITS[unit];
  const amounts = parts.map(({ symbol, size }, index) => {
    const text = texts[index]
      .toLowerCase()
      .trim()
      .replace(new RegExp(`${symbol}$`), '');
    return { size, count: index > 0 && text === '' ? 0 : parseDecimal(text) };
  });
  if (amounts.some(({ count }) => count === null)) return null;
  if (parts.length > 1 && isAmbiguous(amounts)) return null;

  const total = sumBy(amounts, ({ count, size }) => count * size);
  const metricValue = roundToDigits(total * metricFactor, STORED_FRACTION_DIGITS);
  return metricValue >= min && metricValue <= max ? metricValue : null;
}

/** Splits `total`, a count of the smallest part, into one count per part. */
function splitIntoParts(total, parts) {
  if (parts.length === 1) return [total];
  return [Math.floor(total / parts[0].size), roundToDigits(total % parts[0].size, 2)];
}

// A value typed with two decimals keeps them; a converted or averaged value gets one.
function convertFromMetric(metricValue, unit) {
  const { metricFactor, parts } = UNITS[unit];
  const total = metricValue / metricFactor;
  const hasTwoDecimals = roundToDigits(total, 2) === roundToDigits(total, 5);
  return splitIntoParts(roundToDigits(total, hasTwoDecimals ? 2 : 1), parts);
}

function formatParts(counts, unit) {
  return UNITS[unit].parts
    .map(({ symbol }, index) => `${formatNumber(counts[index], 2)} ${symbol}`)
    .join(' ');
}

/** Returns the input texts, one per part of `unit`, for `metricValue`; empty texts for null. */
export function getQuantityTexts(metricValue, unit) {
  if (metricValue === null) return UNITS[unit].parts.map(() => '');
  return convertFromMetric(metricValue, unit).map(String);
}

/** Returns the message for a value that `parseQuantity` rejects. */
export function describeAcceptedRange(unit) {
  const { min, max, metricFactor, parts } = UNITS[unit];
  const [minText, maxText] = [Math.ceil(min / metricFactor), Math.floor(max / metricFactor)].map(
    (total) => formatParts(splitIntoParts(total, parts), unit),
  );
  const subject =
    parts.length > 1
      ? `whole ${parts[0].name}, then ${parts[1].name} under ${parts[0].size},`
      : 'a number';
  return `Enter ${subject} from ${minText} to ${maxText}.`;
}

/** Formats `weightKg` in `unit` ('kg', 'lb' or 'st'): '66.5 kg', '146.6 lb', '10 st 6.6 lb'. */
export function formatWeight(weightKg, unit) {
  return formatParts(convertFromMetric(weightKg, unit), unit);
}

/** Formats `heightCm` in `unit` ('cm' or 'ft'): '163 cm', '5 ft 4 in'. */
export function formatHeight(heightCm, unit) {
  return formatParts(convertFromMetric(heightCm, unit), unit);
}

const METRIC_UNITS = { weightUnit: 'kg', heightUnit: 'cm' };
const UNITS_BY_REGION = {
  CA: { weightUnit: 'lb', heightUnit: 'ft' },
  GB: { weightUnit: 'st', heightUnit: 'ft' },
  IE: { weightUnit: 'st', heightUnit: 'ft' },
  US: { weightUnit: 'lb', heightUnit: 'ft' },
};

/** Returns the customary units for body measurements in the ISO 3166 `regionCode`. */
export function getDefaultUnits(regionCode) {
  return UNITS_BY_REGION[regionCode] ?? METRIC_UNITS;
}
