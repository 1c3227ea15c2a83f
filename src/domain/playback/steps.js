import { getExercise } from 'content/exercises';

import { getReadySec, getRestSec, getWorkSec, SWITCH_SIDE_SEC } from '../sessions/timing';

/**
 * A timed part of a block. A break has the `side` and `setNumber` of the work that follows it.
 * @typedef {object} Step
 * @property {'getReady' | 'switchSide' | 'rest' | 'hold' | 'movement' | 'repetitions' | 'interval'} type
 * @property {number} blockIndex
 * @property {number} setNumber 1-based.
 * @property {'left' | 'right' | null} side
 * @property {number} durationSec
 */

const BREAK_TYPES = ['getReady', 'switchSide', 'rest'];

export function isBreakStep(step) {
  return BREAK_TYPES.includes(step.type);
}

function expandBlock(block, blockIndex, blocks) {
  const sides = getExercise(block.exerciseId).isTwoSided ? ['left', 'right'] : [null];
  const getBreak = (setNumber, side) => {
    if (side === 'right') return { type: 'switchSide', durationSec: SWITCH_SIDE_SEC };
    if (setNumber > 1) return { type: 'rest', durationSec: getRestSec(block) };
    return { type: 'getReady', durationSec: getReadySec(block, blocks[blockIndex - 1]) };
  };

  const steps = [];
  for (let setNumber = 1; setNumber <= block.setCount; setNumber += 1) {
    for (const side of sides) {
      steps.push(
        { blockIndex, setNumber, side, ...getBreak(setNumber, side) },
        { blockIndex, setNumber, side, type: block.mode, durationSec: getWorkSec(block) },
      );
    }
  }
  return steps.filter((step) => step.durationSec > 0);
}

/** @returns {Step[]} */
export function expandSession(session) {
  return session.blocks.flatMap(expandBlock);
}
