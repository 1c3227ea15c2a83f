import * as fc from 'fast-check';

import { listStepTicks, listWeightTicks } from './axes';

const listLabels = (ticks) => ticks.map(({ label }) => label);

test.each([
  [[70.4, 72.8], 'kg', ['70', '71', '72', '73']],
  [[66.5], 'kg', ['66', '66.5', '67']],
  [[65, 66.5], 'lb', ['143', '144', '145', '146', '147']],
  [[70.76041], 'st', ['11 st 1', '11 st 2', '11 st 3']],
  [[62.8, 65], 'st', ['9 st 12', '10 st', '10 st 2', '10 st 4']],
  [[60.5, 69], 'st', ['9 st 7', '10 st', '10 st 7', '11 st']],
])('weights %j in %s have round ticks', (weightsKg, weightUnit, expectedLabels) => {
  expect(listLabels(listWeightTicks(weightsKg, weightUnit))).toEqual(expectedLabels);
});

test('three to five ticks cover any accepted weights', () => {
  const toleranceKg = 0.001;
  const weights = fc.array(fc.double({ min: 30, max: 300, noNaN: true }), { minLength: 1 });

  fc.assert(
    fc.property(weights, fc.constantFrom('kg', 'lb', 'st'), (weightsKg, weightUnit) => {
      const ticks = listWeightTicks(weightsKg, weightUnit);

      expect([3, 4, 5]).toContain(ticks.length);
      expect(ticks[0].value).toBeLessThan(Math.min(...weightsKg) + toleranceKg);
      expect(ticks.at(-1).value).toBeGreaterThan(Math.max(...weightsKg) - toleranceKg);
    }),
    { seed: 1 },
  );
});

test.each([
  [
    [4300, 8700],
    ['0', '2,500', '5,000', '7,500', '10,000'],
  ],
  [[0], ['0', '500', '1,000']],
])('step counts %j have ticks from zero', (stepCounts, expectedLabels) => {
  expect(listLabels(listStepTicks(stepCounts))).toEqual(expectedLabels);
});
