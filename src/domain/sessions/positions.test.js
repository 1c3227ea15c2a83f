import { countFloorDescents, sortBlocksByPosition } from './positions';

const createBlocks = (exerciseIds) => exerciseIds.map((exerciseId) => ({ exerciseId }));

test('sorts blocks from firstPosition down to supine', () => {
  const expectedBlocks = createBlocks([
    'chin-tuck',
    'hip-sway',
    'cat-cow',
    'sphinx-rest',
    'knee-to-chest',
  ]);

  expect(sortBlocksByPosition([...expectedBlocks].reverse(), 'chair')).toEqual(expectedBlocks);
});

test.each([
  [['hip-sway', 'chin-tuck'], 0],
  [['hip-sway', 'cat-cow', 'sphinx-rest'], 1],
  [['cat-cow', 'hip-sway', 'sphinx-rest'], 2],
])('%j has %i floor descents', (exerciseIds, expectedCount) => {
  expect(countFloorDescents(createBlocks(exerciseIds))).toBe(expectedCount);
});
