import { formatNumber, formatTimeRange } from 'utils/format';
import { formatWeight } from 'utils/units';

import { MIN_DAILY_KCAL } from '../calories';
import { getWindowClose } from '../eatingWindow';
import { createPlan } from '../plans';
import { hasHealthCondition } from '../profile';
import { PHASE_COUNT } from '../programme';

/**
 * Returns the plan that follows `plan` if its next review is confirmed on `date`.
 * `prefersMaintenance` applies to the final review only.
 * @returns {import('../types').Plan}
 */
export function proposePlan({ profile, plan, date, latestWeightKg, prefersMaintenance }) {
  const reviewCount = plan.reviewCount + 1;
  return createPlan(profile, {
    ...plan,
    effectiveDate: date,
    phaseStartDate: date,
    reviewCount,
    skippedNarrowingCount: plan.skippedNarrowingCount + (hasHealthCondition(profile) ? 1 : 0),
    weightKg: latestWeightKg ?? plan.weightKg,
    isMaintenance: reviewCount === PHASE_COUNT && prefersMaintenance,
  });
}

/** Returns the text that explains the calorie target of `proposedPlan` to the user. */
export function explainTarget(proposedPlan, weightUnit) {
  const { baseKcal, safeguard, isMaintenance, weightKg } = proposedPlan;
  if (baseKcal === null) return 'Open Food whenever you like, and we’ll work it out.';
  if (safeguard === 'healthCondition') {
    return 'Because of your health answers, we don’t ask you to eat less than you need.';
  }
  if (safeguard === 'lowBmi') {
    return 'You’re already light for your height, so we don’t ask you to eat less than you need.';
  }
  if (baseKcal === MIN_DAILY_KCAL) {
    return `We never go below ${formatNumber(MIN_DAILY_KCAL)} kcal, so you have enough to eat.`;
  }
  const weightText = formatWeight(weightKg, weightUnit);
  return isMaintenance
    ? `Set to keep you at about ${weightText}.`
    : `From your latest weight, ${weightText}.`;
}

/** Returns the text that explains the eating window of `proposedPlan` to the user. */
export function explainWindow(plan, proposedPlan) {
  if (proposedPlan.safeguard === 'healthCondition') {
    return 'Because of your health answers, your window stays wide.';
  }
  if (proposedPlan.windowHours === plan.windowHours) return 'You’re at the length you chose.';
  return `Meals within ${formatTimeRange(proposedPlan.windowStart, getWindowClose(proposedPlan))}.`;
}
