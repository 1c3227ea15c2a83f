import { RECIPES_BY_SLOT } from 'content/meals';
import { addDays, countDaysBetween } from 'utils/dates';

const ROTATION_EPOCH_DATE = '1970-01-01';

/** Returns the swapped meal of `slot` on `date`, or else the rotation's. */
export function getPlannedMealId({ date, slot, getSwappedMealId }) {
  const recipes = RECIPES_BY_SLOT[slot];
  const rotationIndex = countDaysBetween(ROTATION_EPOCH_DATE, date) % recipes.length;
  return getSwappedMealId(date, slot) ?? recipes[rotationIndex].id;
}

/** Returns the meals of `slot` that are not planned on `date`, the day before or the day after. */
export function listSwapMealIds({ date, slot, getSwappedMealId }) {
  const plannedIds = [-1, 0, 1].map((dayOffset) =>
    getPlannedMealId({ date: addDays(date, dayOffset), slot, getSwappedMealId }),
  );
  return RECIPES_BY_SLOT[slot].map(({ id }) => id).filter((id) => !plannedIds.includes(id));
}
