import { addVectors, getRamp, rotatePoint, transformPoint } from '../geometry/vectors.js';

/** Distances along the spine from the hip joint. */
export const SPINE_LEVELS = {
  pelvis: 0,
  lumbarStart: 4,
  waist: 18,
  thoracicStart: 26,
  chest: 36,
  shoulder: 45,
  thoracicEnd: 50,
  neck: 52,
};

const INTEGRATION_STEP_COUNT = 12;

function getSpineRotationDeg({ pelvisTiltDeg, lumbarBendDeg, thoracicBendDeg }, level) {
  const { lumbarStart, thoracicStart, thoracicEnd } = SPINE_LEVELS;
  return (
    pelvisTiltDeg +
    lumbarBendDeg * getRamp(level, lumbarStart, thoracicStart) +
    thoracicBendDeg * getRamp(level, thoracicStart, thoracicEnd)
  );
}

/** Returns the Transform `level` centimetres along the spine. Its -y axis points to the head. */
export function getSpineTransform(pose, level) {
  const stepLength = level / INTEGRATION_STEP_COUNT;
  let position = pose.hip;
  for (let step = 0; step < INTEGRATION_STEP_COUNT; step++) {
    const rotationDeg = getSpineRotationDeg(pose, (step + 0.5) * stepLength);
    position = addVectors(position, rotatePoint([0, -stepLength], rotationDeg));
  }
  return { position, rotationDeg: getSpineRotationDeg(pose, level) };
}

/** Converts torso coordinates, [offset from the spine, level along it], to world coordinates. */
export function getTorsoPoint(pose, [offset, level]) {
  return transformPoint(getSpineTransform(pose, level), [offset, 0]);
}
