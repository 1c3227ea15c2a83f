import { getExercise } from 'content/exercises';
import { SECONDS_PER_MINUTE } from 'utils/dates';

import { getProgrammePosition } from '../programme';
import {
  addSets,
  createGlideBlock,
  createHoldBlock,
  createRepetitionBlock,
  MIN_REPETITION_COUNT,
} from './blocks';
import { sortBlocksByPosition } from './positions';
import { listAllowedExercises, rotateItems } from './selection';
import { calculateDurationSec } from './timing';

const OPENING_GLIDE_ID = 'shoulder-rolls';
const OPENING_HOLD_ID = 'chest-opener';
const EXERCISE_COUNT = 5;
const MAX_SET_COUNT_BY_PHASE = { 1: 2, 2: 2, 3: 3, 4: 3 };

export function composePosture({ scheduledDate, profile, plan }) {
  const maxDurationSec = profile.minutesPerDay * SECONDS_PER_MINUTE;
  const { week } = getProgrammePosition(profile.startDate, scheduledDate);
  const repetitionCount = MIN_REPETITION_COUNT + plan.reviewCount;
  const mainBlocks = rotateItems(listAllowedExercises('posture', profile), week - 1)
    .slice(0, EXERCISE_COUNT)
    .map((exercise) => createRepetitionBlock(exercise, repetitionCount));

  const arrangeBlocks = (blocks) => [
    createGlideBlock(getExercise(OPENING_GLIDE_ID)),
    createHoldBlock(getExercise(OPENING_HOLD_ID), plan.holdSec),
    ...sortBlocksByPosition(blocks, 'standing'),
  ];
  const isWithinLimit = (blocks) => calculateDurationSec(arrangeBlocks(blocks)) <= maxDurationSec;

  return {
    title: 'Standing tall',
    summary: 'Loosen your shoulders, then work the muscles that hold you upright.',
    maxDurationSec,
    blocks: arrangeBlocks(addSets(mainBlocks, MAX_SET_COUNT_BY_PHASE[plan.phase], isWithinLimit)),
  };
}
