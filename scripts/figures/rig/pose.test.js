import { createHold } from '../poses/timing.js';
import { samplePose } from './pose.js';

const FIGURE = {
  view: 'side',
  pose: { hip: [0, -85], arms: { elbowDeg: 20 }, farArm: { elbowDeg: 45 } },
  keyframes: createHold({ headDeg: 30, nearArm: { shoulderDeg: 90 } }),
};

test('a field of one arm overrides the field shared by both', () => {
  const { nearArm, farArm } = samplePose(FIGURE, 0);

  expect([nearArm.elbowDeg, farArm.elbowDeg]).toEqual([20, 45]);
});

test('a keyframe keeps the limb fields that it does not change', () => {
  expect(samplePose(FIGURE, 0.5).nearArm).toMatchObject({ shoulderDeg: 90, elbowDeg: 20 });
});

test('interpolation stays within the range of the keyframes', () => {
  const angles = Array.from({ length: 101 }, (_, step) => samplePose(FIGURE, step / 100).headDeg);

  expect([Math.min(...angles), Math.max(...angles)]).toEqual([0, 30]);
});

test('a keyframe cannot change the hand artwork', () => {
  const figure = { ...FIGURE, keyframes: createHold({ arms: { hand: 'grip' } }) };

  expect(() => samplePose(figure, 0)).toThrow('Cannot interpolate non-numeric pose values');
});
