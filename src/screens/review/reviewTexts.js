import { PHASE_COUNT, PROGRAMME_WEEK_COUNT } from 'domain/programme';
import { countDaysBetween } from 'utils/dates';
import { formatCount, formatDate } from 'utils/format';

export const MAINTENANCE_OPTIONS = [
  { value: true, title: 'Maintenance', description: 'Eat to keep your weight steady' },
  {
    value: false,
    title: `Phase ${PHASE_COUNT}`,
    description: 'Keep the last phase’s daily target',
  },
];

export function describeContinuation({ isMaintenance, phase }) {
  return `Your plan carries on in ${isMaintenance ? 'maintenance' : `phase ${phase}`}`;
}

export function describeDueReview({ week, isFinal }) {
  return {
    icon: 'flag',
    title: `Week ${week} review is ready`,
    message: isFinal ? 'See how far you’ve come' : 'See your next step',
  };
}

/** Returns the `icon`, `title` and `message` for `review`, which is null after the final one. */
export function describeReviewStatus({ review, plan, currentDate }) {
  if (review === null) {
    return {
      icon: 'ribbon',
      title: `${PROGRAMME_WEEK_COUNT} weeks complete`,
      message: describeContinuation(plan),
    };
  }
  if (review.isDue) return describeDueReview(review);

  const dayCount = countDaysBetween(currentDate, review.dueDate);
  const countdownText = dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
  return {
    icon: 'flag',
    title: `Week ${review.week} review`,
    message: `${formatDate(review.dueDate)} · ${countdownText}`,
  };
}
