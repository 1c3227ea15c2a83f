import { interpolateHermite } from '../geometry/vectors.js';

// docs/figures.md describes the pose fields. A field needs a default to be animated from rest.
const TORSO_DEFAULTS = {
  pelvisTiltDeg: 0,
  lumbarBendDeg: 0,
  thoracicBendDeg: 0,
  neckDeg: 0,
  headDeg: 0,
  shoulderProtraction: 0,
  bellyExpansion: 0,
  ribExpansion: 0,
  inhalation: 0,
};
const LIMB_DEFAULTS = { upperScale: 1, lowerScale: 1 };
const ARM_DEFAULTS = {
  ...LIMB_DEFAULTS,
  shoulderDeg: 0,
  elbowDeg: 0,
  wristDeg: 0,
  shoulderLift: 0,
  bend: -1,
  hand: 'relaxed',
  fingerCurlDeg: 0,
};
const LEG_DEFAULTS = {
  ...LIMB_DEFAULTS,
  hipDeg: 0,
  kneeDeg: 0,
  ankleDeg: 0,
  footDeg: 0,
  toeBendDeg: 0,
  bend: 1,
};

export const getLimbSides = (view) => (view === 'side' ? ['near', 'far'] : ['left', 'right']);

/** Applies `changes` to `pose` one limb field at a time. `changes.arms` applies to both arms. */
function mergePose(pose, { arms, ...changes }, view) {
  const merged = { ...TORSO_DEFAULTS, ...pose, ...changes };
  for (const side of getLimbSides(view)) {
    const arm = `${side}Arm`;
    const leg = `${side}Leg`;
    merged[arm] = { ...ARM_DEFAULTS, ...pose[arm], ...arms, ...changes[arm] };
    merged[leg] = { ...LEG_DEFAULTS, ...pose[leg], ...changes[leg] };
  }
  return merged;
}

/** The harmonic mean of the adjacent slopes is zero at extrema and holds, so nothing overshoots. */
function getMonotoneSlope(values, times, index) {
  if (index === 0 || index === times.length - 1) return 0;
  const before = (values[index] - values[index - 1]) / (times[index] - times[index - 1]);
  const after = (values[index + 1] - values[index]) / (times[index + 1] - times[index]);
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

function interpolateNumbers(values, times, progress) {
  const index = Math.min(
    times.findLastIndex((time) => time <= progress),
    times.length - 2,
  );
  const duration = times[index + 1] - times[index];
  const curve = {
    start: values[index],
    end: values[index + 1],
    startSlope: duration * getMonotoneSlope(values, times, index),
    endSlope: duration * getMonotoneSlope(values, times, index + 1),
  };
  return interpolateHermite(curve, (progress - times[index]) / duration);
}

function interpolateValues(values, times, progress) {
  const [first] = values;
  if (values.every((value) => value === first)) return first;
  if (typeof first === 'number') return interpolateNumbers(values, times, progress);
  if (typeof first !== 'object')
    throw new Error(`Cannot interpolate non-numeric pose values ${JSON.stringify(values)}`);
  const interpolateField = (key) =>
    interpolateValues(
      values.map((value) => value[key]),
      times,
      progress,
    );
  if (Array.isArray(first)) return first.map((_, index) => interpolateField(index));
  return Object.fromEntries(Object.keys(first).map((key) => [key, interpolateField(key)]));
}

/** Returns the complete pose at `progress` in [0, 1]. A loop starts and ends at `figure.pose`. */
export function samplePose({ view, pose, keyframes, getPose }, progress) {
  if (getPose) return mergePose({}, getPose(progress), view);
  const startPose = mergePose({}, pose, view);
  const keyPoses = keyframes.map(({ changes }) => mergePose(startPose, changes, view));
  const times = [0, ...keyframes.map((keyframe) => keyframe.progress), 1];
  return interpolateValues([startPose, ...keyPoses, startPose], times, progress);
}
