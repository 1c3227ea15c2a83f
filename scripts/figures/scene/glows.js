// A glow marks the working muscle. It is elongated, because a round one suggests a point of pain.
import { COLORS } from '../artwork/palette.js';
import { createGradientFill, createPart, Z_INDEX } from '../artwork/shapes.js';
import { createEllipse } from '../geometry/paths.js';
import { transformPoint } from '../geometry/vectors.js';

const DIAMETER = 20;
const GLOW_SHAPE = createGradientFill(createEllipse([0, 0], DIAMETER / 2), {
  isRadial: true,
  start: [0, 0],
  end: [DIAMETER / 2, 0],
  stops: [
    { offset: 0, color: COLORS.glow, opacity: 0.95 },
    { offset: 0.4, color: COLORS.glow, opacity: 0.78 },
    { offset: 0.75, color: COLORS.glow, opacity: 0.24 },
    { offset: 1, color: COLORS.glow, opacity: 0 },
  ],
});

/** `center` is in the coordinates of the bone named `space`, and `length` runs along that bone. */
function createGlow(space, { center, width, length, tiltDeg = 0, zIndex = Z_INDEX.bodyGlow }) {
  return ({ bones }) => {
    const transform = {
      position: transformPoint(bones[space], center),
      rotationDeg: bones[space].rotationDeg + tiltDeg,
      scale: [width / DIAMETER, length / DIAMETER],
    };
    return createPart('glow', [GLOW_SHAPE], {
      transform,
      zIndex,
      isGuide: true,
      isCroppable: true,
    });
  };
}

const SHOULDER = { center: [0, 3], width: 12, length: 21, zIndex: Z_INDEX.armGlow };
const OUTER_HIP = { center: [3.5, 6], width: 13, length: 30 };

export const SIDE_GLOWS = {
  backOfNeck: createGlow('neck', { center: [-2.6, 0.5], width: 8, length: 18, tiltDeg: 14 }),
  frontOfNeck: createGlow('neck', { center: [3.6, -0.5], width: 8, length: 15, tiltDeg: -10 }),
  chest: createGlow('chest', {
    center: [5.5, -4],
    width: 10,
    length: 23,
    tiltDeg: -24,
    zIndex: Z_INDEX.armGlow,
  }),
  upperBack: createGlow('chest', {
    center: [-7, -3],
    width: 12,
    length: 28,
    zIndex: Z_INDEX.armGlow,
  }),
  flank: createGlow('chest', { center: [-2, 2], width: 14, length: 32 }),
  lowerBack: createGlow('waist', { center: [-5.5, 0], width: 13, length: 30 }),
  belly: createGlow('waist', { center: [5.5, -1], width: 14, length: 26 }),
  buttock: createGlow('nearThigh', { center: [-6, 3], width: 15, length: 27 }),
  hipFlexor: createGlow('nearThigh', { center: [3, 9], width: 15, length: 34 }),
  frontOfThigh: createGlow('nearThigh', { center: [3, 21], width: 13, length: 38, tiltDeg: 4 }),
  backOfThigh: createGlow('nearThigh', { center: [-3.4, 21], width: 13, length: 38, tiltDeg: -4 }),
  calf: createGlow('nearShin', { center: [-2, 15], width: 11, length: 30 }),
};

export const FRONT_GLOWS = {
  leftNeck: createGlow('chest', {
    center: [-7, -15.5],
    width: 9,
    length: 21,
    tiltDeg: 52,
    zIndex: Z_INDEX.armGlow,
  }),
  leftShoulder: createGlow('leftUpperArm', SHOULDER),
  rightShoulder: createGlow('rightUpperArm', SHOULDER),
  leftUpperArm: createGlow('leftUpperArm', { ...SHOULDER, center: [0, 10], length: 32 }),
  leftFlank: createGlow('waist', { center: [-9.5, -8], width: 13, length: 34 }),
  rightFlank: createGlow('waist', { center: [9.5, -8], width: 13, length: 34 }),

  leftHip: createGlow('leftThigh', OUTER_HIP),
  rightHip: createGlow('rightThigh', OUTER_HIP),
  leftSeatedHip: createGlow('pelvis', { center: [-13, 5], width: 11, length: 24, tiltDeg: -70 }),
  leftInnerThigh: createGlow('leftThigh', { center: [-3, 24], width: 12, length: 32 }),
};

export const SHOULDER_GLOWS = [FRONT_GLOWS.leftShoulder, FRONT_GLOWS.rightShoulder];
export const FLANK_GLOWS = [FRONT_GLOWS.leftFlank, FRONT_GLOWS.rightFlank];
