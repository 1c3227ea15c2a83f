import { EQUIPMENT } from 'content/equipment';
import { getExercise } from 'content/exercises';
import { EFFORTS } from 'content/exercises/efforts';
import { SECONDS_PER_MINUTE } from 'utils/dates';

const CLOSE_UP_REGION_IDS = ['neck', 'shoulders'];

/** Returns the entries of content/equipment.js that `session` needs. */
export function listEquipment(session) {
  const equipmentIds = session.blocks.flatMap((block) => getExercise(block.exerciseId).equipment);
  return EQUIPMENT.filter(({ id }) => equipmentIds.includes(id));
}

/**
 * Returns the ID of the exercise whose figure represents `session`: a main exercise with the most
 * sets, which in a release is one for her own regions, and if possible one drawn in full.
 */
export function getFeaturedExerciseId({ sessionType, blocks }) {
  const mainBlocks = blocks.filter((block) => getExercise(block.exerciseId).kind === sessionType);
  const maxSetCount = Math.max(...mainBlocks.map((block) => block.setCount));
  const exercises = mainBlocks
    .filter((block) => block.setCount === maxSetCount)
    .map((block) => getExercise(block.exerciseId));
  const isDrawnInFull = ({ regions }) => !CLOSE_UP_REGION_IDS.includes(regions[0]);
  return (exercises.find(isDrawnInFull) ?? exercises[0]).id;
}

function formatDuration(durationSec) {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = durationSec % SECONDS_PER_MINUTE;
  return [minutes && `${minutes} min`, seconds && `${seconds} sec`].filter(Boolean).join(' ');
}

function formatDose({ exerciseId, mode, setCount, repetitionCount, durationSec }) {
  const amount = mode === 'repetitions' ? `${repetitionCount} times` : formatDuration(durationSec);
  const repeatedAmount =
    mode === 'repetitions'
      ? `${setCount} sets of ${repetitionCount}`
      : `${setCount} holds of ${amount}`;
  const dose = setCount === 1 ? amount : repeatedAmount;
  return getExercise(exerciseId).isTwoSided ? `${dose} each side` : dose;
}

function formatMachineSetting({ inclinePercent, strokesPerMinute }) {
  if (inclinePercent !== undefined) return `Incline ${inclinePercent}%`;
  if (strokesPerMinute !== undefined) return `${strokesPerMinute} strokes a minute`;
  return null;
}

/**
 * Returns the display text of `block`. An interval is named after its effort and cued by the talk
 * test. `machineSetting` is null except for incline and rowing.
 * @returns {{ name: string, cueText: string, dose: string, machineSetting: string | null }}
 */
export function describeBlock(block) {
  const exercise = getExercise(block.exerciseId);
  const effort = EFFORTS[block.effort];
  return {
    name: effort?.name ?? exercise.name,
    cueText: effort?.talkTest ?? exercise.cueText,
    dose: formatDose(block),
    machineSetting: formatMachineSetting(block),
  };
}
