import { BREATHING_EXERCISES } from './breathing';
import { CARDIO_EXERCISES } from './cardio';
import { GLIDE_EXERCISES } from './glides';
import { LOWER_BODY_RELEASE_EXERCISES } from './lowerBodyRelease';
import { LOWER_BODY_STRENGTH_EXERCISES } from './lowerBodyStrength';
import { POSTURE_EXERCISES } from './posture';
import { UPPER_BODY_RELEASE_EXERCISES } from './upperBodyRelease';
import { UPPER_BODY_STRENGTH_EXERCISES } from './upperBodyStrength';

/**
 * @typedef {object} Exercise
 * @property {string} id Also identifies the figure asset. Persisted in interrupted sessions.
 * @property {string} name
 * @property {'release' | 'glide' | 'breath' | 'strength' | 'posture' | 'walk' | 'incline' | 'row'} kind
 * @property {'squat' | 'hinge' | 'push' | 'pull' | 'core' | 'balance'} [pattern] Strength only.
 * @property {1 | 2 | 3} [level] Difficulty within `pattern`.
 * @property {string[]} regions IDs from content/regions.js; the first is the primary region.
 * @property {'standing' | 'chair' | 'floor'} position
 * @property {'kneeling' | 'prone' | 'supine'} [floorPosition] Position `floor` only.
 * @property {('kneeling' | 'floor' | 'wrists')[]} demands Matched against Profile.avoidedDemands.
 * @property {string[]} equipment IDs from content/equipment.js.
 * @property {boolean} isTwoSided Whether each set is done on the left, then on the right.
 * @property {'low'} impact
 * @property {string[]} setupSteps Spoken during the get-ready step.
 * @property {string} cueText
 * @property {string} easierOption
 */

const DEFAULT_FIELDS = { demands: [], equipment: [], isTwoSided: false, impact: 'low' };

/** @type {Exercise[]} */
export const EXERCISES = [
  ...UPPER_BODY_RELEASE_EXERCISES,
  ...LOWER_BODY_RELEASE_EXERCISES,
  ...GLIDE_EXERCISES,
  ...BREATHING_EXERCISES,
  ...LOWER_BODY_STRENGTH_EXERCISES,
  ...UPPER_BODY_STRENGTH_EXERCISES,
  ...POSTURE_EXERCISES,
  ...CARDIO_EXERCISES,
].map((exercise) => ({ ...DEFAULT_FIELDS, ...exercise }));

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** @returns {Exercise} */
export function getExercise(exerciseId) {
  return EXERCISES_BY_ID.get(exerciseId);
}
