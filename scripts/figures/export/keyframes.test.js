import { reduceKeyframes } from './keyframes.js';

const sampleCurve = (getValue) => Array.from({ length: 61 }, (_, frame) => [getValue(frame / 60)]);

test('linear motion needs one segment with linear easing', () => {
  const keyframes = reduceKeyframes(
    sampleCurve((t) => 100 * t),
    0.5,
  );

  expect(keyframes).toEqual([{ frame: 0, easeOut: 0.33, easeIn: 0.67 }, { frame: 60 }]);
});

test('a smoothstep needs one segment with flat easing at both ends', () => {
  const keyframes = reduceKeyframes(
    sampleCurve((t) => 100 * (3 * t ** 2 - 2 * t ** 3)),
    0.5,
  );

  expect(keyframes).toEqual([{ frame: 0, easeOut: 0, easeIn: 1 }, { frame: 60 }]);
});

test('a reversal of direction gets a keyframe', () => {
  const keyframes = reduceKeyframes(
    sampleCurve((t) => 100 * Math.abs(t - 0.5)),
    0.5,
  );

  expect(keyframes.map(({ frame }) => frame)).toEqual([0, 30, 60]);
});
