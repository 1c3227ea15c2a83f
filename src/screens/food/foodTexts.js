import { formatNumber, formatTime, formatTimeRange } from 'utils/format';

/** Returns '640 kcal · 545 g', without the weight if `grams` is unknown. */
export function formatPortion(kcal, grams) {
  const kcalText = `${formatNumber(kcal)} kcal`;
  return grams ? `${kcalText} · ${formatNumber(grams)} g` : kcalText;
}

export function formatSlotTime({ time, endTime }) {
  return endTime ? formatTimeRange(time, endTime) : formatTime(time);
}

/** Returns 'Dinner · 17:00' or 'Snack · 19:00–20:00'. */
export function formatSlotHeading(mealSlot) {
  return `${mealSlot.name} · ${formatSlotTime(mealSlot)}`;
}

/** Returns '600 of 1,500 kcal', or '600 kcal logged' if `target` is null. */
export function formatDayTotal(eatenKcal, target) {
  return target
    ? `${formatNumber(eatenKcal)} of ${formatNumber(target.kcalTarget)} kcal`
    : `${formatNumber(eatenKcal)} kcal logged`;
}
