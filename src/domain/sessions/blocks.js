export const MIN_REPETITION_COUNT = 8;
export const MAX_REPETITION_COUNT = 12;

const GLIDE_SEC = 40;

export function createHoldBlock(exercise, durationSec) {
  return { exerciseId: exercise.id, mode: 'hold', setCount: 1, durationSec };
}

export function createMovementBlock(exercise, durationSec) {
  return { exerciseId: exercise.id, mode: 'movement', setCount: 1, durationSec };
}

export function createGlideBlock(exercise) {
  return createMovementBlock(exercise, exercise.isTwoSided ? GLIDE_SEC / 2 : GLIDE_SEC);
}

export function createRepetitionBlock(exercise, repetitionCount, setCount = 1) {
  return { exerciseId: exercise.id, mode: 'repetitions', setCount, repetitionCount };
}

/** Returns a copy of `blocks` with `changes` merged into the block at `blockIndex`. */
export function updateBlock(blocks, blockIndex, changes) {
  return blocks.map((block, index) => (index === blockIndex ? { ...block, ...changes } : block));
}

/** Adds sets to `blocks` round-robin, up to `maxSetCount` each, while `isWithinLimit(blocks)`. */
export function addSets(blocks, maxSetCount, isWithinLimit) {
  let result = blocks;
  for (let setCount = 2; setCount <= maxSetCount; setCount += 1) {
    for (let index = 0; index < blocks.length; index += 1) {
      if (result[index].setCount !== setCount - 1) continue;
      const candidate = updateBlock(result, index, { setCount });
      if (isWithinLimit(candidate)) result = candidate;
    }
  }
  return result;
}
