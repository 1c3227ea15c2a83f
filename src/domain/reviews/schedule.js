import { addDays, DAYS_PER_WEEK } from 'utils/dates';

import { PHASE_COUNT, PROGRAMME_WEEK_COUNT, WEEKS_PER_PHASE } from '../programme';

const MIN_DAYS_BETWEEN_REVIEWS = 7;

/**
 * @typedef {object} NextReview
 * @property {6 | 12 | 18 | 24} week
 * @property {string} dueDate
 * @property {boolean} isDue
 * @property {boolean} isFinal
 */

/**
 * Returns the oldest review that `plan` does not include, or null when it includes all four.
 * @returns {NextReview | null}
 */
export function findNextReview({ startDate, plan, date }) {
  if (plan.reviewCount >= PHASE_COUNT) return null;

  const week = (plan.reviewCount + 1) * WEEKS_PER_PHASE;
  const scheduledDate = addDays(startDate, (week - 1) * DAYS_PER_WEEK);
  const earliestDate = addDays(plan.phaseStartDate, MIN_DAYS_BETWEEN_REVIEWS);
  const dueDate = scheduledDate > earliestDate ? scheduledDate : earliestDate;
  return { week, dueDate, isDue: date >= dueDate, isFinal: week === PROGRAMME_WEEK_COUNT };
}
