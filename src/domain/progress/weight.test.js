import { describeWeightChange, formatMeanWeight } from './weight';

test.each([
  [-1.84, 'kg', { direction: 'down', amountText: '1.8 kg' }],
  [0.5, 'lb', { direction: 'up', amountText: '1.1 lb' }],
  [-2, 'st', { direction: 'down', amountText: '4.4 lb' }],
  [-0.04, 'kg', { direction: 'steady', amountText: '0 kg' }],
])('describes %f kg in %s', (changeKg, weightUnit, expected) => {
  expect(describeWeightChange(changeKg, weightUnit)).toEqual(expected);
});

test.each([
  [64.93, 'kg', '64.9 kg'],
  [64.93, 'lb', '143.1 lb'],
  [69.85, 'st', '11 st 0 lb'],
])('formats a mean of %f kg in %s as %s', (weightKg, weightUnit, expectedText) => {
  expect(formatMeanWeight(weightKg, weightUnit)).toBe(expectedText);
});
