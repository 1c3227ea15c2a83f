/**
 * A composed session. Plain JSON, so that an interrupted session can be persisted.
 * @typedef {object} Session
 * @property {import('../types').SessionLog['sessionType']} sessionType
 * @property {string} scheduledDate
 * @property {string} title At most 24 characters.
 * @property {string} summary One or two sentences on how the session was shaped.
 * @property {number} maxDurationSec The length limit, which a swap also respects.
 * @property {Block[]} blocks
 */

/**
 * One exercise and its dose. Durations and repetitions are per set and per side.
 * @typedef {object} Block
 * @property {string} exerciseId
 * @property {'hold' | 'movement' | 'repetitions' | 'interval'} mode
 * @property {number} setCount
 * @property {number} [durationSec] Every mode except `repetitions`.
 * @property {number} [repetitionCount] Mode `repetitions` only.
 * @property {'warmUp' | 'brisk' | 'recovery' | 'coolDown'} [effort] Mode `interval` only.
 * @property {number} [inclinePercent] Incline intervals only.
 * @property {number} [strokesPerMinute] Rowing intervals only.
 */

/**
 * A swap made before the session is started.
 * @typedef {object} ExerciseSwap
 * @property {Session['sessionType']} sessionType
 * @property {string} scheduledDate
 * @property {string} replacedExerciseId
 * @property {string} exerciseId
 */

export {};
