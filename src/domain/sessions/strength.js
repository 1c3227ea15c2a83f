import { getExercise } from 'content/exercises';
import { SECONDS_PER_MINUTE } from 'utils/dates';
import { clampValue } from 'utils/numbers';

import { PHASE_COUNT } from '../programme';
import {
  addSets,
  createMovementBlock,
  createRepetitionBlock,
  MAX_REPETITION_COUNT,
  MIN_REPETITION_COUNT,
} from './blocks';
import { sortBlocksByPosition } from './positions';
import { countWeeksInPhase } from './progression';
import { listAllowedExercises } from './selection';
import { calculateDurationSec } from './timing';

const PATTERNS = ['squat', 'hinge', 'push', 'pull', 'core', 'balance'];
const WARM_UP_EXERCISE_ID = 'march-in-place';
const WARM_UP_SEC_BY_MINUTES = { 10: 45, 15: 60, 20: 90, 30: 120 };
const DOSE_CHANGE_BY_RATING = { tooEasy: 1, aboutRight: 0, tooHard: -1 };
const DOSES_PER_PHASE = MAX_REPETITION_COUNT - MIN_REPETITION_COUNT + 1;

const PHASE_LOADS = [
  { phase: 1, level: 1, minSetCount: 1, maxSetCount: 2 },
  { phase: 2, level: 2, minSetCount: 1, maxSetCount: 2 },
  { phase: 3, level: 3, minSetCount: 1, maxSetCount: 2 },
  { phase: 4, level: 3, minSetCount: 3, maxSetCount: 3 },
];

/** Every dose, easiest first. The first is reached only through a `tooHard` rating. */
const DOSES = [
  { ...PHASE_LOADS[0], maxSetCount: 1, repetitionCount: MIN_REPETITION_COUNT },
  ...PHASE_LOADS.flatMap((load) =>
    Array.from({ length: DOSES_PER_PHASE }, (_, index) => ({
      ...load,
      repetitionCount: MIN_REPETITION_COUNT + index,
    })),
  ),
];

/** Returns the effort ratings of every session but that of `scheduledDate`, oldest first. */
export function listEffortRatings(sessionLogs, scheduledDate) {
  return sessionLogs
    .filter((log) => log.effortRating && log.scheduledDate !== scheduledDate)
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((log) => log.effortRating);
}

/** Returns the hardest of `exercises` for `pattern` whose level is at most `maxLevel`. */
function selectExercise(exercises, pattern, maxLevel) {
  return exercises
    .filter((exercise) => exercise.pattern === pattern && exercise.level <= maxLevel)
    .reduce((hardest, exercise) => (exercise.level > hardest.level ? exercise : hardest));
}

/** Adds one repetition per week of the phase. The last review starts no new phase to reset them. */
function calculateRepetitionCount(plan, date) {
  if (plan.reviewCount === PHASE_COUNT) return MAX_REPETITION_COUNT;
  return Math.min(MIN_REPETITION_COUNT + countWeeksInPhase(plan, date), MAX_REPETITION_COUNT);
}

/** Returns the planned dose, moved one index per rating and at most one phase ahead of the plan. */
function selectDose(doses, { plan, scheduledDate, effortRatings }) {
  const plannedRepetitionCount = calculateRepetitionCount(plan, scheduledDate);
  const plannedIndex = doses.findLastIndex(
    ({ phase, repetitionCount }) =>
      phase < plan.phase || (phase === plan.phase && repetitionCount <= plannedRepetitionCount),
  );
  const maxIndex = Math.min(plannedIndex + DOSES_PER_PHASE, doses.length - 1);
  const doseIndex = effortRatings.reduce(
    (index, rating) => clampValue(index + DOSE_CHANGE_BY_RATING[rating], 0, maxIndex),
    plannedIndex,
  );
  return { dose: doses[doseIndex], doseOffset: doseIndex - plannedIndex };
}

function formatSummary(doseOffset) {
  const outline = 'A warm-up, then six movements for your whole body.';
  if (doseOffset === 0) return outline;
  return `${outline} Set a little ${doseOffset > 0 ? 'harder' : 'easier'}, from what you told us.`;
}

export function composeStrength({ scheduledDate, profile, plan, effortRatings = [] }) {
  const maxDurationSec = profile.minutesPerDay * SECONDS_PER_MINUTE;
  const exercises = listAllowedExercises('strength', profile);
  const warmUpSec = WARM_UP_SEC_BY_MINUTES[profile.minutesPerDay];
  const warmUpBlock = createMovementBlock(getExercise(WARM_UP_EXERCISE_ID), warmUpSec);

  // Floor work comes last: one descent, and no balance work straight after getting up.
  const arrangeBlocks = (blocks) => [warmUpBlock, ...sortBlocksByPosition(blocks)];
  const isWithinLimit = (blocks) => calculateDurationSec(arrangeBlocks(blocks)) <= maxDurationSec;
  const createBlocks = ({ level, repetitionCount, minSetCount }) =>
    PATTERNS.map((pattern) =>
      createRepetitionBlock(
        selectExercise(exercises, pattern, level),
        repetitionCount,
        minSetCount,
      ),
    );

  // Doses over the limit are removed first, so that a rating always selects a different session.
  const doses = DOSES.filter((dose) => isWithinLimit(createBlocks(dose)));
  const { dose, doseOffset } = selectDose(doses, { plan, scheduledDate, effortRatings });

  return {
    title: 'Whole-body strength',
    summary: formatSummary(doseOffset),
    maxDurationSec,
    blocks: arrangeBlocks(addSets(createBlocks(dose), dose.maxSetCount, isWithinLimit)),
  };
}
