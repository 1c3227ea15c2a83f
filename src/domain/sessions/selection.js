import { EXERCISES } from 'content/exercises';

/** Returns the exercises of `kind` that the comfort settings of `profile` allow. */
export function listAllowedExercises(kind, { avoidedDemands }) {
  return EXERCISES.filter(
    (exercise) =>
      exercise.kind === kind && !exercise.demands.some((demand) => avoidedDemands.includes(demand)),
  );
}

/** Returns `items` rotated left by the non-negative `offset`. */
export function rotateItems(items, offset) {
  return items.map((_, index) => items[(index + offset) % items.length]);
}

export function includesExercise(blocks, exercise) {
  return blocks.some((block) => block.exerciseId === exercise.id);
}
