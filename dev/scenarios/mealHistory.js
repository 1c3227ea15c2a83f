import { weakMapMemoize } from '@reduxjs/toolkit';
import { listMealSlots } from 'domain/eatingWindow';
import { sumItemKcal } from 'domain/mealItems';
import { createPlanLogDetails } from 'domain/meals/eatenMeals';
import { createPlannedMeal } from 'domain/meals/plannedMeals';
import { getPlannedMealId } from 'domain/meals/rotation';
import { getTimestamp } from 'utils/dates';

const EXTRA_NAME = 'Birthday cake';
const EXTRA_TIME = '15:30';

// A long history repeats 20 meals at a few targets, so each combination is portioned once.
const getPlanLogDetails = weakMapMemoize((avoidedFoods, slot, mealId, kcalTarget) => {
  const meal = createPlannedMeal({ mealId, slot, kcalTarget, avoidedFoods });
  return createPlanLogDetails({ meal, avoidedFoods });
});

/**
 * Returns the MealLogs of one past day: its planned meals. With `kcalTotal`, it returns the meals
 * that fit in that total, and an extra item for the remainder.
 */
export function createSampleMealLogs({ date, plan, profile, createUuid, kcalTotal }) {
  const createLog = (details, time) => ({
    ...details,
    id: createUuid(),
    date,
    time,
    kcalTotal: sumItemKcal(details.items),
    approved: true,
    createdAt: getTimestamp(date, time),
  });

  const logs = [];
  let remainingKcal = kcalTotal ?? Infinity;
  for (const { slot, time } of listMealSlots(plan)) {
    const mealId = getPlannedMealId({ date, slot, getSwappedMealId: () => undefined });
    const log = createLog(
      getPlanLogDetails(profile.avoidedFoods, slot, mealId, plan.baseKcal),
      time,
    );
    if (log.kcalTotal > remainingKcal) break;
    logs.push(log);
    remainingKcal -= log.kcalTotal;
  }
  if (kcalTotal === undefined || remainingKcal === 0) return logs;

  const items = [{ name: EXTRA_NAME, grams: null, kcal: remainingKcal }];
  return [...logs, createLog({ source: 'manual', name: EXTRA_NAME, items }, EXTRA_TIME)];
}
