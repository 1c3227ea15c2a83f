import { composeCardio } from './cardio';
import { composePosture } from './posture';
import { composeRelease } from './release';
import { composeStrength } from './strength';

const COMPOSERS = {
  release: composeRelease,
  strength: composeStrength,
  posture: composePosture,
  walk: composeCardio,
  incline: composeCardio,
  row: composeCardio,
};

/**
 * Composes a session. Equal inputs give an equal session.
 * @param {object} inputs
 * @param {string} inputs.sessionType
 * @param {string} inputs.scheduledDate
 * @param {import('../types').Profile} inputs.profile
 * @param {import('../types').Plan} inputs.plan
 * @param {import('../types').CheckIn} [inputs.checkIn] Release only; defaults to the profile.
 * @param {string[]} [inputs.effortRatings] Strength only; the result of `listEffortRatings`.
 * @returns {import('./types').Session}
 */
export function composeSession(inputs) {
  const { sessionType, scheduledDate } = inputs;
  return { sessionType, scheduledDate, ...COMPOSERS[sessionType](inputs) };
}
