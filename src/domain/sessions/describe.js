import { EQUIPMENT } from 'content/equipment';
import { getExercise } from 'content/exercises';
import { EFFORTS } from 'content/exercises/efforts';
import { SECONDS_PER_MINUTE } from 'utils/dates';

/** Returns the entries of content/equipment.js that `session` needs. */
export function listEquipment(session) {
  const equipmentIds = session.blocks.flatMap((block) => getExercise(block.exerciseId).equipment);
  return EQUIPMENT.filter(({ id }) => equipmentIds.includes(id));
}

/** Returns the ID of the exercise whose figure represents `session`: its first main exercise. */
export function getFeaturedExerciseId({ sessionType, blocks }) {
  return blocks.find(({ exerciseId }) => getExercise(exerciseId).kind === sessionType).exerciseId;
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
