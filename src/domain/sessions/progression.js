import { getProgrammePosition } from '../programme';

/**
 * Returns the whole weeks from the start of the phase to `date`. `plan.effectiveDate` is not used,
 * because a plan revised mid-phase (a new weight or eating window) must not reset progression.
 */
export function countWeeksInPhase(plan, date) {
  return getProgrammePosition(plan.phaseStartDate, date).week - 1;
}
