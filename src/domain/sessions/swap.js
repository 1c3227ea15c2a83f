import { getExercise } from 'content/exercises';

import { createGlideBlock, MIN_REPETITION_COUNT, updateBlock } from './blocks';
import { countFloorDescents } from './positions';
import { coversRegion } from './releaseBlocks';
import { isCardioType, isSameScheduledSession } from './schedule';
import { includesExercise, listAllowedExercises } from './selection';
import { calculateDurationSec } from './timing';

const MIN_RELEASE_FRACTION = 0.9;
const BREATHING_INCREMENT_SEC = 10;

function isSimilarExercise(current, candidate) {
  if (current.kind === 'strength') {
    return candidate.pattern === current.pattern && candidate.level <= current.level + 1;
  }
  if (current.kind === 'release') {
    return candidate.regions.some((regionId) => current.regions.includes(regionId));
  }
  return true;
}

/** Removes sets, then repetitions, from `startIndex` on until `blocks` fit or are at the minimum. */
function shortenBlocks(blocks, startIndex, maxDurationSec) {
  const minimums = { setCount: 1, repetitionCount: MIN_REPETITION_COUNT };
  let result = blocks;
  for (const [field, minimum] of Object.entries(minimums)) {
    for (let index = startIndex; index < blocks.length; index += 1) {
      while (result[index][field] > minimum && calculateDurationSec(result) > maxDurationSec) {
        result = updateBlock(result, index, { [field]: result[index][field] - 1 });
      }
    }
  }
  return result;
}

/** Lengthens the closing breathing of a release that is below its minimum length. */
function padRelease(blocks, maxDurationSec) {
  const shortfallSec = maxDurationSec * MIN_RELEASE_FRACTION - calculateDurationSec(blocks);
  if (shortfallSec <= 0) return blocks;
  const paddingSec = Math.ceil(shortfallSec / BREATHING_INCREMENT_SEC) * BREATHING_INCREMENT_SEC;
  const durationSec = blocks.at(-1).durationSec + paddingSec;
  return updateBlock(blocks, blocks.length - 1, { durationSec });
}

/**
 * Returns `session` with `exerciseId`, an ID from `listAlternatives`, at `blockIndex`. Earlier
 * blocks never change, so a swap is safe during playback.
 */
export function swapExercise(session, blockIndex, exerciseId) {
  const { sessionType, maxDurationSec } = session;
  const exercise = getExercise(exerciseId);
  const changes = exercise.kind === 'glide' ? createGlideBlock(exercise) : { exerciseId };
  const swappedBlocks = updateBlock(session.blocks, blockIndex, changes);
  const blocks = shortenBlocks(swappedBlocks, blockIndex, maxDurationSec);
  return {
    ...session,
    blocks: sessionType === 'release' ? padRelease(blocks, maxDurationSec) : blocks,
  };
}

/**
 * Returns the exercises that can replace the block at `blockIndex` within the comfort settings,
 * the length limit, one descent to the floor and, in a release, region coverage. May be empty.
 */
export function listAlternatives(session, blockIndex, profile) {
  if (isCardioType(session.sessionType)) return [];
  const current = getExercise(session.blocks[blockIndex].exerciseId);
  const requiredRegionIds = session.sessionType === 'release' ? profile.tensionRegions : [];
  const isValidSession = ({ blocks, maxDurationSec }) =>
    calculateDurationSec(blocks) <= maxDurationSec &&
    countFloorDescents(blocks) <= 1 &&
    requiredRegionIds.every((regionId) => coversRegion(blocks, regionId));

  const alternatives = listAllowedExercises(current.kind, profile).filter(
    (candidate) =>
      !includesExercise(session.blocks, candidate) &&
      isSimilarExercise(current, candidate) &&
      isValidSession(swapExercise(session, blockIndex, candidate.id)),
  );
  const getRank = ({ regions }) => (regions[0] === current.regions[0] ? 0 : 1);
  return alternatives.sort((first, second) => getRank(first) - getRank(second));
}

/**
 * Applies the ExerciseSwaps that belong to `session`, in order. A swap is ignored if a later change
 * to the check-in or to `profile` has made it invalid.
 */
export function applySwaps(session, swaps, profile) {
  return swaps
    .filter((swap) => isSameScheduledSession(swap, session))
    .reduce((current, { replacedExerciseId, exerciseId }) => {
      const index = current.blocks.findIndex((block) => block.exerciseId === replacedExerciseId);
      const isValid =
        index >= 0 && listAlternatives(current, index, profile).some(({ id }) => id === exerciseId);
      return isValid ? swapExercise(current, index, exerciseId) : current;
    }, session);
}
