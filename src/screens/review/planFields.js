import { formatNumber } from 'utils/format';

/** The fields of a Plan that a review changes. */
export const PLAN_FIELDS = [
  { name: 'baseKcal', icon: 'flame', title: 'Daily target', unit: 'kcal' },
  { name: 'windowHours', icon: 'moon', title: 'Eating window', unit: 'hours' },
  { name: 'holdSec', icon: 'timer', title: 'Holds', unit: 'seconds' },
  { name: 'cardioMinutes', icon: 'walk', title: 'Cardio starts at', unit: 'minutes' },
];

export function formatPlanField(plan, { name, unit }) {
  return plan[name] === null ? 'Not set yet' : `${formatNumber(plan[name])} ${unit}`;
}
