import { clampValue, roundValue } from '../geometry/vectors.js';

// Biases an underdetermined fit towards linear easing.
const REGULARIZATION = 1e-6;
const EASING_DIGIT_COUNT = 2;

/** Returns the Bernstein weights of the two control values and the end value at `t`. */
const getBasis = (t) => [3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];

function getEasedFraction({ easeOut, easeIn }, t) {
  const [outWeight, inWeight, endWeight] = getBasis(t);
  return outWeight * easeOut + inWeight * easeIn + endWeight;
}

/** Least-squares fit of a cubic easing to `fractions`, which are evenly spaced in time. */
function fitEasing(fractions) {
  let outSquared = REGULARIZATION;
  let inSquared = REGULARIZATION;
  let crossTerm = 0;
  let outResidual = REGULARIZATION / 3;
  let inResidual = (2 * REGULARIZATION) / 3;
  fractions.forEach((fraction, index) => {
    const [outWeight, inWeight, endWeight] = getBasis(index / (fractions.length - 1));
    outSquared += outWeight ** 2;
    inSquared += inWeight ** 2;
    crossTerm += outWeight * inWeight;
    outResidual += outWeight * (fraction - endWeight);
    inResidual += inWeight * (fraction - endWeight);
  });
  const determinant = outSquared * inSquared - crossTerm ** 2;
  const solveControl = (numerator) =>
    roundValue(clampValue(numerator / determinant, 0, 1), EASING_DIGIT_COUNT);
  return {
    easeOut: solveControl(outResidual * inSquared - inResidual * crossTerm),
    easeIn: solveControl(inResidual * outSquared - outResidual * crossTerm),
  };
}

/** Returns the easing from the first sample to the last, or null if it exceeds `tolerance`. */
function fitSegment(samples, tolerance) {
  const [first] = samples;
  const delta = samples.at(-1).map((value, index) => value - first[index]);
  const projectSample = (sample) =>
    delta.reduce((sum, value, index) => sum + value * (sample[index] - first[index]), 0);
  const squaredLength = projectSample(samples.at(-1)) + Number.EPSILON;
  const easing = fitEasing(samples.map((sample) => projectSample(sample) / squaredLength));
  const isWithinTolerance = samples.every((sample, frame) => {
    const fraction = getEasedFraction(easing, frame / (samples.length - 1));
    return sample.every(
      (value, index) => Math.abs(first[index] + delta[index] * fraction - value) <= tolerance,
    );
  });
  return isWithinTolerance ? easing : null;
}

/**
 * Reduces `samples`, one array of numbers per frame, to `{ frame, easeOut, easeIn }` keyframes that
 * reproduce every number within `tolerance`. The last keyframe has no easing.
 */
export function reduceKeyframes(samples, tolerance) {
  const lastFrame = samples.length - 1;
  const keyframes = [];
  let frame = 0;
  while (frame < lastFrame) {
    const fitUntil = (endFrame) => fitSegment(samples.slice(frame, endFrame + 1), tolerance);
    let validEnd = frame + 1;
    let invalidEnd = lastFrame + 1;
    while (invalidEnd - validEnd > 1) {
      const middle = Math.floor((validEnd + invalidEnd) / 2);
      if (fitUntil(middle)) validEnd = middle;
      else invalidEnd = middle;
    }
    keyframes.push({ frame, ...fitUntil(validEnd) });
    frame = validEnd;
  }
  return [...keyframes, { frame: lastFrame }];
}
