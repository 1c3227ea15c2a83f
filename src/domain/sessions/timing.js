import { getExercise } from 'content/exercises';
import LOOP_SECONDS from 'content/figures/loopSeconds.generated.json';
import { SECONDS_PER_MINUTE } from 'utils/dates';

export const SWITCH_SIDE_SEC = 8;

const SAME_POSITION_READY_SEC = 12;
const NEW_POSITION_READY_SEC = 15;
const FLOOR_TRANSFER_READY_SEC = 25;
const HOLD_REST_SEC = 8;
const SET_REST_SEC = 30;

/** Returns the gap before `block`. Without a `previousBlock`, the user is assumed to be standing. */
export function getReadySec(block, previousBlock) {
  if (block.mode === 'interval') return 0;
  const next = getExercise(block.exerciseId);
  const previous = previousBlock ? getExercise(previousBlock.exerciseId) : { position: 'standing' };
  if ((next.position === 'floor') !== (previous.position === 'floor')) {
    return FLOOR_TRANSFER_READY_SEC;
  }
  const isSamePosition =
    next.position === previous.position && next.floorPosition === previous.floorPosition;
  return isSamePosition ? SAME_POSITION_READY_SEC : NEW_POSITION_READY_SEC;
}

/** Returns the length of one set on one side. A repetition lasts one loop of the figure. */
export function getWorkSec(block) {
  return block.mode === 'repetitions'
    ? Math.round(block.repetitionCount * LOOP_SECONDS[block.exerciseId])
    : block.durationSec;
}

/** Returns the playback rate of the figure. One loop of the rowing figure is one stroke. */
export function getFigureSpeed({ exerciseId, strokesPerMinute }) {
  return strokesPerMinute ? (strokesPerMinute * LOOP_SECONDS[exerciseId]) / SECONDS_PER_MINUTE : 1;
}

/** Returns the rest between two sets of `block`. */
export function getRestSec(block) {
  return block.mode === 'hold' ? HOLD_REST_SEC : SET_REST_SEC;
}

function calculateBlockSec(block) {
  const workSec = getWorkSec(block);
  const setSec = getExercise(block.exerciseId).isTwoSided ? 2 * workSec + SWITCH_SIDE_SEC : workSec;
  return block.setCount * setSec + (block.setCount - 1) * getRestSec(block);
}

/** Returns the length of `blocks` in the given order, including every gap and rest. */
export function calculateDurationSec(blocks) {
  return blocks.reduce(
    (totalSec, block, index) =>
      totalSec + getReadySec(block, blocks[index - 1]) + calculateBlockSec(block),
    0,
  );
}

/** Returns the length of `session` for display, rounded up to whole minutes. */
export function calculateSessionMinutes(session) {
  return Math.ceil(calculateDurationSec(session.blocks) / SECONDS_PER_MINUTE);
}

/** Returns the length of a SessionLog for display: the nearest whole minute, and at least 1. */
export function calculateLoggedMinutes({ durationSec }) {
  return Math.max(1, Math.round(durationSec / SECONDS_PER_MINUTE));
}
