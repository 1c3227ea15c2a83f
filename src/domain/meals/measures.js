import { UNITS } from 'content/meals/units';
import { roundToStep } from 'utils/numbers';

const TEASPOONS_PER_TABLESPOON = 3;
const QUARTER = 0.25;
const HALF = 0.5;
const MAX_COUNT_WITH_HALVES = 3;
const FRACTION_GLYPHS = { 0: '', 0.25: '¼', 0.5: '½', 0.75: '¾' };

// Loose items vary in size, so 145 g of salmon is one 130 g fillet, not two.
const ITEM_SIZE_TOLERANCE = 0.2;

/** Rounds to quarters below 1, halves below 3 and whole numbers from there. */
function roundCount(count) {
  if (count < 1) return Math.max(QUARTER, roundToStep(count, QUARTER));
  return count < MAX_COUNT_WITH_HALVES ? roundToStep(count, HALF) : Math.round(count);
}

function formatFraction(count) {
  return `${Math.floor(count) || ''}${FRACTION_GLYPHS[count % 1]}`;
}

function formatUnitCount(count, unit) {
  const { singular, plural = `${singular}s` } = UNITS[unit];
  return `${formatFraction(count)} ${count > 1 ? plural : singular}`;
}

function formatSpoons(tablespoonCount) {
  const teaspoonCount = Math.round(tablespoonCount * TEASPOONS_PER_TABLESPOON);
  if (teaspoonCount === 0) return 'under ½ tsp';
  if (teaspoonCount < TEASPOONS_PER_TABLESPOON) return `${teaspoonCount} tsp`;
  return `${formatFraction(roundCount(Math.max(1, tablespoonCount)))} tbsp`;
}

/** Formats `grams` in an ingredient's `measure`: 'about 5', '2 handfuls', '1½ tbsp'. */
export function formatHouseholdMeasure(measure, grams) {
  const count = grams / measure.grams;
  if (measure.unit === 'spoon') return formatSpoons(count);
  if (measure.unit === 'count') return `about ${formatFraction(roundCount(count))}`;
  return formatUnitCount(roundCount(count), measure.unit);
}

/** Formats the whole number of an ingredient's `pack` that covers `grams`: '3', '2 tins'. */
export function formatPurchaseAmount(pack, grams) {
  const exactCount = grams / pack.grams;
  if (pack.unit === 'item') return String(Math.max(1, Math.ceil(exactCount - ITEM_SIZE_TOLERANCE)));

  const count = Math.ceil(exactCount);
  const amount = formatUnitCount(count, pack.unit);
  if (!UNITS[pack.unit].hasVariableSize) return amount;
  return `${amount} (${pack.grams} g${count > 1 ? ' each' : ''})`;
}
