import { countDaysBetween, DAYS_PER_WEEK } from 'utils/dates';

export const PHASE_COUNT = 4;
export const WEEKS_PER_PHASE = 6;
export const PROGRAMME_WEEK_COUNT = PHASE_COUNT * WEEKS_PER_PHASE;

/**
 * Returns the 1-based `week` (unbounded) and `day` (1–7) of `date`. A date before `startDate`, or
 * a null `startDate`, is day 1 of week 1.
 */
export function getProgrammePosition(startDate, date) {
  const dayIndex = startDate === null ? 0 : Math.max(0, countDaysBetween(startDate, date));
  return { week: Math.floor(dayIndex / DAYS_PER_WEEK) + 1, day: (dayIndex % DAYS_PER_WEEK) + 1 };
}
