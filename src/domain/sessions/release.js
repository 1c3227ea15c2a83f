import { countDaysBetween, SECONDS_PER_MINUTE } from 'utils/dates';

import { createGlideBlock, createMovementBlock } from './blocks';
import { getBlockPosition, sortBlocksByPosition } from './positions';
import { selectMainBlocks } from './releaseBlocks';
import { formatReleaseSummary, formatReleaseTitle } from './releaseText';
import { includesExercise, listAllowedExercises, rotateItems } from './selection';
import { calculateDurationSec } from './timing';

// The rotation follows the calendar, so the free session is unchanged once `startDate` is set.
const ROTATION_EPOCH_DATE = '1970-01-01';
const FIRST_POSITIONS = ['standing', 'chair'];
const OPENING_GLIDE_COUNT_BY_STIFFNESS = [0, 0, 1, 2];
const BASE_BREATHING_SEC = 60;
const EXTRA_BREATHING_SEC_BY_STRESS = [0, 0, 30, 60];

/** Returns the check-in answers that apply on a day without a CheckIn record. */
export function getDefaultCheckIn(profile) {
  return { stiffness: profile.stiffness, stress: profile.tension, minutes: profile.minutesPerDay };
}

/** Returns the allowed glides, those for the selected regions first. */
function rankGlides(profile, rotationOffset) {
  const glides = rotateItems(listAllowedExercises('glide', profile), rotationOffset);
  const isSelected = ({ regions }) => regions.some((id) => profile.tensionRegions.includes(id));
  return [...glides.filter(isSelected), ...glides.filter((glide) => !isSelected(glide))];
}

/** Returns the first of `exercises` in the position of `previousBlock`, or else a seated one. */
function selectBreathingExercise(exercises, previousBlock) {
  const findExercise = (position) => exercises.find((exercise) => exercise.position === position);
  return (previousBlock && findExercise(getBlockPosition(previousBlock))) ?? findExercise('chair');
}

export function composeRelease({ scheduledDate, profile, plan, checkIn }) {
  const { stiffness, stress, minutes } = checkIn ?? getDefaultCheckIn(profile);
  const maxDurationSec = minutes * SECONDS_PER_MINUTE;
  const dayNumber = countDaysBetween(ROTATION_EPOCH_DATE, scheduledDate);
  const [firstPosition] = rotateItems(FIRST_POSITIONS, dayNumber);
  // Advances once per cycle of FIRST_POSITIONS, so that each position meets every rotation.
  const rotationOffset = Math.floor(dayNumber / FIRST_POSITIONS.length);

  const glides = rankGlides(profile, rotationOffset);
  const openingGlideCount = OPENING_GLIDE_COUNT_BY_STIFFNESS[stiffness];
  const openingBlocks = glides
    .filter((glide) => glide.position === firstPosition)
    .slice(0, openingGlideCount)
    .map(createGlideBlock);

  const breathingSec = BASE_BREATHING_SEC + EXTRA_BREATHING_SEC_BY_STRESS[stress];
  const hasLongerBreathing = breathingSec > BASE_BREATHING_SEC;
  // Prolonged deep breathing while standing can cause light-headedness.
  const breathingExercises = rotateItems(
    listAllowedExercises('breath', profile),
    rotationOffset,
  ).filter(({ position }) => !hasLongerBreathing || position !== 'standing');

  const arrangeBlocks = (mainBlocks) => {
    const blocks = [...openingBlocks, ...sortBlocksByPosition(mainBlocks, firstPosition)];
    const breathingExercise = selectBreathingExercise(breathingExercises, blocks.at(-1));
    return [...blocks, createMovementBlock(breathingExercise, breathingSec)];
  };

  const mainBlocks = selectMainBlocks({
    profile,
    holdSec: plan.holdSec,
    dayNumber,
    glides: glides.filter((glide) => !includesExercise(openingBlocks, glide)),
    isWithinLimit: (blocks) => calculateDurationSec(arrangeBlocks(blocks)) <= maxDurationSec,
  });

  return {
    title: formatReleaseTitle(profile.tensionRegions),
    summary: formatReleaseSummary({ minutes, openingGlideCount, hasLongerBreathing }),
    maxDurationSec,
    blocks: arrangeBlocks(mainBlocks),
  };
}
