import { listMealSlots } from 'domain/eatingWindow';
import { getTimestamp } from 'utils/dates';

/** Returns the MealLogs of one past day. They total `kcalTotal` when it is given. */
export function createSampleMealLogs({ date, plan, createUuid, kcalTotal = plan.baseKcal }) {
  return listMealSlots(plan).map(({ name, time }, index) => {
    const kcal = Math.round(kcalTotal * [0.4, 0.42, 0.18][index]);
    return {
      id: createUuid(),
      date,
      source: 'manual',
      name,
      items: [{ name, grams: null, kcal }],
      kcalTotal: kcal,
      approved: true,
      createdAt: getTimestamp(date, time),
      time,
    };
  });
}
