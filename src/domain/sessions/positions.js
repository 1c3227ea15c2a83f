import { getExercise } from 'content/exercises';

const FLOOR_POSITION_RANKS = { kneeling: 2, prone: 3, supine: 4 };

export function getBlockPosition(block) {
  return getExercise(block.exerciseId).position;
}

/**
 * Stably sorts `blocks`: those in the optional `firstPosition`, then the other upright blocks,
 * then floor blocks from kneeling to supine.
 */
export function sortBlocksByPosition(blocks, firstPosition) {
  const getRank = (block) => {
    const { position, floorPosition } = getExercise(block.exerciseId);
    if (position === 'floor') return FLOOR_POSITION_RANKS[floorPosition];
    return position === firstPosition ? 0 : 1;
  };
  return [...blocks].sort((first, second) => getRank(first) - getRank(second));
}

export function countFloorDescents(blocks) {
  const positions = blocks.map(getBlockPosition);
  return positions.filter(
    (position, index) => position === 'floor' && positions[index - 1] !== 'floor',
  ).length;
}
