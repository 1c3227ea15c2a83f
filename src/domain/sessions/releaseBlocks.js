import { getExercise } from 'content/exercises';
import { REGION_IDS } from 'content/regions';

import { addSets, createGlideBlock, createHoldBlock } from './blocks';
import { getBlockPosition } from './positions';
import { includesExercise, listAllowedExercises, rotateItems } from './selection';

// About a minute a side: allows two 35 s holds, but not two 40 s holds.
const MAX_HOLD_SEC_PER_SIDE = 70;
const MAX_EXTRA_BLOCK_SET_COUNT = 2;
const MIN_ROTATION_SKIP_INTERVAL_DAYS = 5;

export function coversRegion(blocks, regionId) {
  return blocks.some(
    (block) => block.mode === 'hold' && getExercise(block.exerciseId).regions.includes(regionId),
  );
}

/** Returns each region's allowed exercises, in the order of preference for `dayNumber`. */
function rankExercisesByRegion(profile, dayNumber) {
  const exercises = listAllowedExercises('release', profile);
  return Object.fromEntries(
    REGION_IDS.map((regionId, regionIndex) => {
      // Each region skips ahead at its own interval, so that the combinations change too.
      const skipCount = Math.floor(dayNumber / (MIN_ROTATION_SKIP_INTERVAL_DAYS + regionIndex));
      const regionExercises = exercises.filter(({ regions }) => regions[0] === regionId);
      return [regionId, rotateItems(regionExercises, dayNumber + skipCount)];
    }),
  );
}

/**
 * Extends `blocks` until they cover `selectedIds`, backtracking to shorter or two-region exercises
 * when the preferred ones exceed the limit. Returns null when no extension fits.
 */
function coverSelectedRegions(blocks, context) {
  const { selectedIds, queuesByRegion, holdSec, isWithinLimit } = context;
  if (!isWithinLimit(blocks)) return null;
  const regionId = selectedIds.find((id) => !coversRegion(blocks, id));
  if (!regionId) return blocks;

  for (const exercise of queuesByRegion[regionId]) {
    const result = coverSelectedRegions([...blocks, createHoldBlock(exercise, holdSec)], context);
    if (result) return result;
  }
  return null;
}

/** Returns the rounds of region IDs that spare time goes to, in order of priority. */
function listExtraRounds(selectedIds, dayNumber) {
  const isNeighbour = (regionId) =>
    selectedIds.some((id) => Math.abs(REGION_IDS.indexOf(id) - REGION_IDS.indexOf(regionId)) === 1);
  const allIds = rotateItems(REGION_IDS, dayNumber);
  const unselectedIds = allIds.filter((id) => !selectedIds.includes(id));
  const neighbourIds = unselectedIds.filter(isNeighbour);
  const distantIds = unselectedIds.filter((id) => !isNeighbour(id));
  return [
    [...neighbourIds, ...selectedIds],
    [...selectedIds, ...neighbourIds],
    distantIds,
    // With few allowed exercises, a 30-minute session takes nearly all of them.
    allIds,
    allIds,
    allIds,
  ];
}

/** Appends the next exercise of `regionId` that fits. Each exercise is dequeued once tried. */
function appendHold(blocks, regionId, { queuesByRegion, holdSec, maxSetCount, isWithinLimit }) {
  const canAppend = (newBlocks) => isWithinLimit([...blocks, ...newBlocks]);
  const setLimit = Math.min(maxSetCount, MAX_EXTRA_BLOCK_SET_COUNT);
  const queue = queuesByRegion[regionId];
  while (queue.length > 0) {
    const exercise = queue.shift();
    const block = createHoldBlock(exercise, holdSec);
    if (!includesExercise(blocks, exercise) && canAppend([block])) {
      return [...blocks, ...addSets([block], setLimit, canAppend)];
    }
  }
  return blocks;
}

// A glide follows a hold of the same region and position, so it neither opens the session nor adds
// a change of position.
function appendGlide(blocks, { glides, isWithinLimit }) {
  const followsHold = ({ position, regions }) => {
    const positionBlocks = blocks.filter((block) => getBlockPosition(block) === position);
    return regions.some((regionId) => coversRegion(positionBlocks, regionId));
  };
  const glide = glides.find(
    (candidate) =>
      !includesExercise(blocks, candidate) &&
      followsHold(candidate) &&
      isWithinLimit([...blocks, createGlideBlock(candidate)]),
  );
  return glide ? [...blocks, createGlideBlock(glide)] : blocks;
}

/**
 * Returns the unsorted blocks between a release's opening glides and its breathing: as many as
 * `isWithinLimit(blocks)` accepts. `glides` are candidates in order of preference.
 */
export function selectMainBlocks({ profile, holdSec, dayNumber, glides, isWithinLimit }) {
  const selectedIds = rotateItems(
    REGION_IDS.filter((id) => profile.tensionRegions.includes(id)),
    dayNumber,
  );
  const queuesByRegion = rankExercisesByRegion(profile, dayNumber);
  const maxSetCount = Math.floor(MAX_HOLD_SEC_PER_SIDE / holdSec);
  const context = { selectedIds, queuesByRegion, glides, holdSec, maxSetCount, isWithinLimit };

  let blocks = addSets(coverSelectedRegions([], context), maxSetCount, isWithinLimit);
  for (const regionIds of listExtraRounds(selectedIds, dayNumber)) {
    blocks = appendGlide(blocks, context);
    for (const regionId of regionIds) blocks = appendHold(blocks, regionId, context);
  }
  return blocks;
}
