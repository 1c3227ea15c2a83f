import { isCardioType, swapExercise } from '../sessions';
import {
  getCurrentStep,
  getStepElapsedMs,
  getStepEndTimestamp,
  isPlaybackFinished,
} from './queries';
import { expandSession, isBreakStep } from './steps';

/**
 * Plain JSON. It changes on events and step boundaries, never on a timer tick.
 * @typedef {object} Playback
 * @property {import('../sessions/types').Session} session
 * @property {import('./steps').Step[]} steps
 * @property {number} stepIndex Equal to `steps.length` once finished.
 * @property {boolean} isPaused
 * @property {number} updatedAt Timestamp of the last change; the finish time once finished.
 * @property {number} stepElapsedMs Time played of the current step at `updatedAt`.
 * @property {number} playedMs Time played of the session at `updatedAt`, excluding pauses.
 * @property {number} extensionSec Time added to the current step.
 * @property {number[]} completedBlockIndexes Blocks that were played to their end.
 */

export const BREAK_EXTENSION_SEC = 20;
/** How often a running playback is compared with the clock. */
export const TICK_INTERVAL_MS = 100;

const PREVIOUS_BLOCK_THRESHOLD_MS = 3000;

/** @returns {Playback} */
export function startPlayback(session, now) {
  return {
    session,
    steps: expandSession(session),
    stepIndex: 0,
    isPaused: false,
    updatedAt: now,
    stepElapsedMs: 0,
    playedMs: 0,
    extensionSec: 0,
    completedBlockIndexes: [],
  };
}

function recordElapsedTime(playback, now) {
  const stepElapsedMs = getStepElapsedMs(playback, now);
  const playedMs = playback.playedMs + stepElapsedMs - playback.stepElapsedMs;
  return { ...playback, stepElapsedMs, playedMs, updatedAt: now };
}

function enterStep(playback, stepIndex) {
  return { ...playback, stepIndex, stepElapsedMs: 0, extensionSec: 0 };
}

/** A `blockIndex` after the last block finishes playback. */
function enterBlock(playback, blockIndex) {
  const earlierSteps = playback.steps.filter((step) => step.blockIndex < blockIndex);
  return enterStep(playback, earlierSteps.length);
}

function completeStep(playback) {
  const { steps, stepIndex, completedBlockIndexes } = playback;
  const { blockIndex } = steps[stepIndex];
  const next = enterStep(recordElapsedTime(playback, getStepEndTimestamp(playback)), stepIndex + 1);
  const isBlockComplete = steps[stepIndex + 1]?.blockIndex !== blockIndex;
  if (!isBlockComplete || completedBlockIndexes.includes(blockIndex)) return next;
  return { ...next, completedBlockIndexes: [...completedBlockIndexes, blockIndex] };
}

/** Completes every step that ended by `now`. Returns the same object when nothing changed. */
export function advancePlayback(playback, now) {
  if (playback.isPaused || isPlaybackFinished(playback)) return playback;
  // After the device clock is set back, the timer would otherwise stall until it caught up.
  if (now < playback.updatedAt) return recordElapsedTime(playback, now);

  let current = playback;
  while (!isPlaybackFinished(current) && getStepEndTimestamp(current) <= now) {
    current = completeStep(current);
  }
  return current;
}

/** Brings `playback` up to `now`, then applies `update` unless playback has finished. */
function applyEvent(playback, now, update) {
  const current = advancePlayback(playback, now);
  return isPlaybackFinished(current) ? current : update(recordElapsedTime(current, now));
}

export function pausePlayback(playback, now) {
  return applyEvent(playback, now, (current) => ({ ...current, isPaused: true }));
}

export function resumePlayback(playback, now) {
  return applyEvent(playback, now, (current) => ({ ...current, isPaused: false }));
}

/** Handles the app leaving the foreground: cardio keeps running and other sessions pause. */
export function suspendPlayback(playback, now) {
  return isCardioType(playback.session.sessionType) ? playback : pausePlayback(playback, now);
}

/** Handles a relaunch: cardio catches up with `now`; other sessions pause at their last change. */
export function restorePlayback(playback, now) {
  return advancePlayback(suspendPlayback(playback, playback.updatedAt), now);
}

export function jumpToBlock(playback, blockIndex, now) {
  return applyEvent(playback, now, (current) => enterBlock(current, blockIndex));
}

/** Leaves the current block without completing it. Skipping the last block finishes playback. */
export function skipBlock(playback, now) {
  return applyEvent(playback, now, (current) =>
    enterBlock(current, getCurrentStep(current).blockIndex + 1),
  );
}

/** Restarts the current block, or the previous one when the current block has only just begun. */
export function rewindBlock(playback, now) {
  return applyEvent(playback, now, (current) => {
    const { blockIndex } = getCurrentStep(current);
    const restarted = enterBlock(current, blockIndex);
    const isAtBlockStart =
      restarted.stepIndex === current.stepIndex &&
      current.stepElapsedMs < PREVIOUS_BLOCK_THRESHOLD_MS;
    return isAtBlockStart ? enterBlock(current, blockIndex - 1) : restarted;
  });
}

/** Ends a get-ready, switch-side or rest step early. Other steps are unaffected. */
export function skipBreak(playback, now) {
  return applyEvent(playback, now, (current) =>
    isBreakStep(getCurrentStep(current)) ? enterStep(current, current.stepIndex + 1) : current,
  );
}

/** Adds BREAK_EXTENSION_SEC to a get-ready, switch-side or rest step. Other steps are unaffected. */
export function extendBreak(playback, now) {
  return applyEvent(playback, now, (current) =>
    isBreakStep(getCurrentStep(current))
      ? { ...current, extensionSec: current.extensionSec + BREAK_EXTENSION_SEC }
      : current,
  );
}

/**
 * Puts `exerciseId`, an ID from `listAlternatives`, at `blockIndex`. Playback restarts at that
 * block unless it is still ahead.
 */
export function swapBlockExercise(playback, blockIndex, exerciseId, now) {
  const session = swapExercise(playback.session, blockIndex, exerciseId);
  return applyEvent(playback, now, (current) => {
    const swapped = { ...current, session, steps: expandSession(session) };
    const isAhead = blockIndex > getCurrentStep(current).blockIndex;
    return isAhead ? swapped : enterBlock(swapped, blockIndex);
  });
}
