import { formatNumber } from 'utils/format';

export const TARGET_FIELD = {
  name: 'baseKcal',
  icon: 'flame',
  title: 'Daily target',
  unit: 'kcal',
};

/** The fields of a Plan that a review changes. */
export const PLAN_FIELDS = [
  TARGET_FIELD,
  { name: 'windowHours', icon: 'moon', title: 'Eating window', unit: 'hours' },
  { name: 'holdSec', icon: 'timer', title: 'Holds', unit: 'seconds' },
  { name: 'cardioMinutes', icon: 'walk', title: 'Cardio starts at', unit: 'minutes' },
];

export function formatPlanField(plan, { name, unit }) {
  return plan[name] === null ? 'Not set yet' : `${formatNumber(plan[name])} ${unit}`;
}
