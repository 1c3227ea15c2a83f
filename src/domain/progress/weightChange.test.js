import { describeWeightChange } from './weightChange';

test.each([
  [-1.84, 'kg', { direction: 'down', amountText: '1.8 kg' }],
  [0.5, 'lb', { direction: 'up', amountText: '1.1 lb' }],
  [-2, 'st', { direction: 'down', amountText: '4.4 lb' }],
  [-0.04, 'kg', { direction: 'steady', amountText: '0 kg' }],
])('describes %f kg in %s', (changeKg, weightUnit, expected) => {
  expect(describeWeightChange(changeKg, weightUnit)).toEqual(expected);
});
