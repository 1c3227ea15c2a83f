// Functions that take `now` describe the current step only; `advancePlayback` crosses boundaries.

import { getLocalDate, MS_PER_SECOND, SECONDS_PER_MINUTE } from 'utils/dates';
import { sumBy } from 'utils/numbers';

function sumDurationMs(steps) {
  return sumBy(steps, (step) => step.durationSec) * MS_PER_SECOND;
}

export function isPlaybackFinished({ steps, stepIndex }) {
  return stepIndex === steps.length;
}

/** Returns the current step; the last step once playback is finished. */
export function getCurrentStep({ steps, stepIndex }) {
  return steps[stepIndex] ?? steps.at(-1);
}

export function getCurrentBlock(playback) {
  return playback.session.blocks[getCurrentStep(playback).blockIndex];
}

/** Returns the block after the current one, or null during the last block. */
export function getNextBlock(playback) {
  return playback.session.blocks[getCurrentStep(playback).blockIndex + 1] ?? null;
}

/** Returns the length of the current step, including any extension. */
export function getStepDurationMs(playback) {
  return (getCurrentStep(playback).durationSec + playback.extensionSec) * MS_PER_SECOND;
}

/** Returns the time played of the current step, from 0 to its length. */
export function getStepElapsedMs(playback, now) {
  const durationMs = getStepDurationMs(playback);
  if (isPlaybackFinished(playback)) return durationMs;
  const runningMs = playback.isPaused ? 0 : Math.max(0, now - playback.updatedAt);
  return Math.min(playback.stepElapsedMs + runningMs, durationMs);
}

/** Returns the timestamp at which the current step of a running playback ends. */
export function getStepEndTimestamp(playback) {
  return playback.updatedAt + getStepDurationMs(playback) - playback.stepElapsedMs;
}

/** Returns the whole seconds left in the current step, rounded up. */
export function getStepRemainingSec(playback, now) {
  return Math.ceil((getStepDurationMs(playback) - getStepElapsedMs(playback, now)) / MS_PER_SECOND);
}

export function getSessionRemainingSec(playback, now) {
  const laterSteps = playback.steps.slice(playback.stepIndex + 1);
  return getStepRemainingSec(playback, now) + sumDurationMs(laterSteps) / MS_PER_SECOND;
}

/** Returns the time left in the session for display, rounded up to whole minutes. */
export function getSessionRemainingMinutes(playback, now) {
  return Math.ceil(getSessionRemainingSec(playback, now) / SECONDS_PER_MINUTE);
}

/** Returns the played fraction of the current step, from 0 to 1. */
function getStepProgress(playback, now) {
  return getStepElapsedMs(playback, now) / getStepDurationMs(playback);
}

/** Returns the 1-based repetition in progress, or null outside a `repetitions` step. */
export function getCurrentRepetition(playback, now) {
  if (getCurrentStep(playback).type !== 'repetitions') return null;
  const { repetitionCount } = getCurrentBlock(playback);
  const completedCount = Math.floor(getStepProgress(playback, now) * repetitionCount);
  return Math.min(completedCount + 1, repetitionCount);
}

/** Returns a fraction from 0 to 1 for each block. Blocks before the current one are 1. */
export function listBlockProgress(playback, now) {
  const step = getCurrentStep(playback);
  const blockSteps = playback.steps.filter(({ blockIndex }) => blockIndex === step.blockIndex);
  const earlierMs = sumDurationMs(blockSteps.slice(0, blockSteps.indexOf(step)));
  const currentMs = getStepProgress(playback, now) * step.durationSec * MS_PER_SECOND;

  return playback.session.blocks.map((_, blockIndex) => {
    if (blockIndex === step.blockIndex) return (earlierMs + currentMs) / sumDurationMs(blockSteps);
    return blockIndex < step.blockIndex ? 1 : 0;
  });
}

/** Returns the SessionLog fields of a finished playback, except `id` and `effortRating`. */
export function summarizePlayback({ session, completedBlockIndexes, playedMs, updatedAt }) {
  return {
    date: getLocalDate(updatedAt),
    scheduledDate: session.scheduledDate,
    sessionType: session.sessionType,
    blocksDone: completedBlockIndexes.length,
    blocksTotal: session.blocks.length,
    durationSec: Math.round(playedMs / MS_PER_SECOND),
    createdAt: updatedAt,
  };
}
