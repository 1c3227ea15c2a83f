export function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Rounds `value` to the nearest multiple of `step`. */
export function roundToStep(value, step) {
  return Math.round(value / step) * step;
}

/** Returns the sum of `getValue(item)` over `items`. */
export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}
