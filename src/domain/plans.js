import { calculateBaseKcal, hasLowBmi } from './calories';
import { hasHealthCondition } from './profile';
import { PHASE_COUNT, WEEKS_PER_PHASE } from './programme';

export const INITIAL_WINDOW_HOURS = 12;

const INITIAL_HOLD_SEC = 20;
const HOLD_SEC_PER_REVIEW = 5;
const INITIAL_CARDIO_MINUTES = 15;
const REDUCED_INITIAL_CARDIO_MINUTES = 10;
const CARDIO_MINUTES_PER_REVIEW = 5;

/** Returns the window length after `narrowingCount` one-hour steps, never below her choice. */
function calculateWindowHours(profile, narrowingCount) {
  if (hasHealthCondition(profile)) return INITIAL_WINDOW_HOURS;
  return Math.max(profile.targetWindowHours, INITIAL_WINDOW_HOURS - narrowingCount);
}

/** Returns each window length on the way to `targetWindowHours`, with its earliest week. */
export function listWindowStages(targetWindowHours) {
  const length = INITIAL_WINDOW_HOURS - targetWindowHours + 1;
  return Array.from({ length }, (_, reviewCount) => ({
    week: Math.max(1, reviewCount * WEEKS_PER_PHASE),
    windowHours: INITIAL_WINDOW_HOURS - reviewCount,
  }));
}

function calculateCardioMinutes(profile, reviewCount) {
  const isReduced = profile.ageBand === '65+' || profile.minutesPerDay === 10;
  const initialMinutes = isReduced ? REDUCED_INITIAL_CARDIO_MINUTES : INITIAL_CARDIO_MINUTES;
  return initialMinutes + reviewCount * CARDIO_MINUTES_PER_REVIEW;
}

function findSafeguard(profile, measurements) {
  if (hasHealthCondition(profile)) return 'healthCondition';
  return measurements && hasLowBmi(measurements) ? 'lowBmi' : null;
}

/**
 * Returns the plan that applies to `profile` from `effectiveDate`. To revise a plan, spread it
 * into the second argument and override the inputs that change.
 * @returns {import('./types').Plan}
 */
export function createPlan(
  profile,
  {
    effectiveDate,
    phaseStartDate = effectiveDate,
    reviewCount = 0,
    skippedNarrowingCount = 0,
    confirmedAt = null,
    isMaintenance = false,
    weightKg = null,
  },
) {
  const { ageBand, heightCm, windowStart } = profile;
  const phase = Math.min(reviewCount + 1, PHASE_COUNT);
  const measurements = weightKg && heightCm ? { weightKg, heightCm, ageBand } : null;
  const safeguard = findSafeguard(profile, measurements);
  const isDeficitEnabled = !isMaintenance && safeguard === null;
  const windowHours = calculateWindowHours(profile, reviewCount - skippedNarrowingCount);

  return {
    id: effectiveDate,
    effectiveDate,
    reviewCount,
    phase,
    phaseStartDate,
    confirmedAt,
    isMaintenance,
    weightKg,
    baseKcal: measurements && calculateBaseKcal({ ...measurements, phase, isDeficitEnabled }),
    safeguard,
    windowStart,
    windowHours,
    // Clearing a health condition restores the window that she had before it.
    skippedNarrowingCount: hasHealthCondition(profile)
      ? skippedNarrowingCount
      : reviewCount - (INITIAL_WINDOW_HOURS - windowHours),
    holdSec: INITIAL_HOLD_SEC + reviewCount * HOLD_SEC_PER_REVIEW,
    cardioMinutes: calculateCardioMinutes(profile, reviewCount),
  };
}

/**
 * Returns the plan in effect on `date`, from `plans` sorted by `effectiveDate`. A date before the
 * first plan gets the first plan.
 */
export function findPlanForDate(plans, date) {
  return plans.findLast((plan) => plan.effectiveDate <= date) ?? plans[0];
}
