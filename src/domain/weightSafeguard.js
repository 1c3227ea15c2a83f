import { hasLowBmi } from './calories';

/**
 * A plan revision that a low weight caused.
 * @typedef {object} SafeguardRevision
 * @property {string} date The date of the low weight.
 * @property {number} weightKg The low weight.
 * @property {number} previousWeightKg The plan's weight before the revision.
 */

/**
 * Returns the `weightKg` that `plan` must take without a review and the `revision` to remember, or
 * null when the plan stays as it is. A revision is reverted only when its own weight is corrected or
 * deleted; a later, higher weight waits for a review. `revisionDateWeightKg` is the weight that is
 * now recorded for `revision.date`.
 * @returns {{ weightKg: number, revision: SafeguardRevision | null } | null}
 */
export function findSafeguardChange({
  profile,
  plan,
  latestSample,
  revision,
  revisionDateWeightKg,
}) {
  if (plan.baseKcal === null) return null;

  const isRevisionObsolete =
    revision?.weightKg === plan.weightKg && revisionDateWeightKg !== revision.weightKg;
  const previousWeightKg = isRevisionObsolete ? revision.previousWeightKg : plan.weightKg;
  const isLatestWeightLow =
    latestSample !== undefined && hasLowBmi({ ...profile, weightKg: latestSample.value });

  if (isLatestWeightLow && (isRevisionObsolete || plan.safeguard === null)) {
    const { date, value: weightKg } = latestSample;
    return { weightKg, revision: { date, weightKg, previousWeightKg } };
  }
  return isRevisionObsolete ? { weightKg: previousWeightKg, revision: null } : null;
}
