// Each function returns the keyframes of one loop, given the pose changes at its peak.
import { INHALE_END } from '../scene/cues.js';

function holdBetween(start, end, changes) {
  return [
    { progress: start, changes },
    { progress: end, changes },
  ];
}

/** Eases in, stays for most of the loop, and eases out. */
export const createHold = (changes) => holdBetween(0.24, 0.82, changes);

export const createRepetition = (changes) => holdBetween(0.42, 0.52, changes);

export const createPausedRepetition = (changes) => holdBetween(0.32, 0.64, changes);

export const createGlide = (changes) => [{ progress: 0.5, changes }];

export const createBreath = (changes) => [
  { progress: INHALE_END, changes: { ...changes, inhalation: 1 } },
];

/** Moves to each of `peaks` in turn, and returns to the starting pose between them. */
export function createAlternation(peaks) {
  const steps = peaks.flatMap((changes) => [changes, {}]).slice(0, -1);
  return steps.map((changes, index) => ({ progress: (index + 1) / (steps.length + 1), changes }));
}
