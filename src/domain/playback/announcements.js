import { getExercise } from 'content/exercises';
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from 'utils/dates';
import { capitalizeText, formatCount } from 'utils/format';

import { describeBlock, isCardioType } from '../sessions';
import {
  getCurrentBlock,
  getCurrentStep,
  getStepEndTimestamp,
  getStepRemainingSec,
  isPlaybackFinished,
} from './queries';

const COUNTDOWN_START_SEC = 3;
const COUNTDOWN_STEP_TYPES = ['rest', 'interval'];
const FINISHED_TITLE = 'That’s your session done';
const FINISHED_BODY = 'Take a moment, and let your breath settle.';

function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}

/** Interval lengths are multiples of 30 seconds. */
function formatIntervalLength(durationSec) {
  const minutes = durationSec / SECONDS_PER_MINUTE;
  return Number.isInteger(minutes)
    ? formatCount(minutes, 'minute')
    : `${Math.floor(minutes)} and a half minutes`;
}

function describeInterval(block) {
  const { name, cueText, machineSetting } = describeBlock(block);
  return {
    title: `${name} for ${formatIntervalLength(block.durationSec)}`,
    body: joinSentences([machineSetting && `${machineSetting}.`, cueText]),
  };
}

/** The technique cue is spoken only for the first interval of each exercise. */
function formatIntervalSpeech(block, { blocks }) {
  const { title, body } = describeInterval(block);
  const isFirstUse = blocks.find(({ exerciseId }) => exerciseId === block.exerciseId) === block;
  return joinSentences([`${title}.`, body, isFirstUse && getExercise(block.exerciseId).cueText]);
}

function formatWorkSpeech(block, { side, setNumber }) {
  const hasRepetitions = block.mode === 'repetitions';
  const startsNumberedSet = hasRepetitions && block.setCount > 1 && side !== 'right';
  const isRepeatedHold = block.mode === 'hold' && setNumber > 1;
  return joinSentences([
    startsNumberedSet && `Set ${setNumber} of ${block.setCount}.`,
    side && `${capitalizeText(side)} side.`,
    hasRepetitions && `${block.repetitionCount} times.`,
    isRepeatedHold ? 'Ease in again, and keep breathing.' : getExercise(block.exerciseId).cueText,
  ]);
}

/** Returns the text to speak when the current step begins, or when playback finishes. */
export function getSpokenText(playback) {
  if (isPlaybackFinished(playback)) return `${FINISHED_TITLE}. ${FINISHED_BODY}`;
  const step = getCurrentStep(playback);
  const block = getCurrentBlock(playback);
  const { name, setupSteps } = getExercise(block.exerciseId);

  switch (step.type) {
    case 'getReady':
      return joinSentences([
        `${step.blockIndex === 0 ? 'First' : 'Next'}: ${name}.`,
        ...setupSteps,
      ]);
    case 'switchSide':
      return 'Gently change sides.';
    case 'rest':
      return block.mode === 'hold' ? 'And let go.' : 'Rest, and let your breath settle.';
    case 'interval':
      return formatIntervalSpeech(block, playback.session);
    default:
      return formatWorkSpeech(block, step);
  }
}

/** Returns '3', '2' or '1' as an interval or a rest between sets ends, and null otherwise. */
export function getSpokenCountdown(playback, now) {
  const hasCountdown =
    COUNTDOWN_STEP_TYPES.includes(getCurrentStep(playback).type) &&
    getCurrentBlock(playback).mode !== 'hold';
  if (!hasCountdown || playback.isPaused) return null;
  const remainingSec = getStepRemainingSec(playback, now);
  return remainingSec > 0 && remainingSec <= COUNTDOWN_START_SEC ? String(remainingSec) : null;
}

/**
 * Returns a notification for the start of each later interval and for the end of the session.
 * Empty unless a cardio session is running.
 * @returns {{ timestamp: number, title: string, body: string }[]}
 */
export function listIntervalNotifications(playback) {
  const { session, steps, stepIndex, isPaused } = playback;
  if (!isCardioType(session.sessionType) || isPaused || isPlaybackFinished(playback)) return [];

  const notifications = [];
  let timestamp = getStepEndTimestamp(playback);
  for (const step of steps.slice(stepIndex + 1)) {
    notifications.push({ timestamp, ...describeInterval(session.blocks[step.blockIndex]) });
    timestamp += step.durationSec * MS_PER_SECOND;
  }
  return [...notifications, { timestamp, title: FINISHED_TITLE, body: FINISHED_BODY }];
}
