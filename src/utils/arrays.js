/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Groups `items` into arrays by `getKey(item)`. Hermes has no Object.groupBy. */
export function groupBy(items, getKey) {
  const groups = {};
  for (const item of items) (groups[getKey(item)] ??= []).push(item);
  return groups;
}
