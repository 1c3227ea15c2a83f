import { solveJoint } from './inverseKinematics.js';
import { getDistance } from './vectors.js';

const CHAIN = { root: [0, 0], target: [0, 50], upperLength: 40, lowerLength: 30, bend: 1 };

test.each([
  { bend: 1, expectedJoint: [24, 32] },
  { bend: -1, expectedJoint: [-24, 32] },
  { bend: 0.5, expectedJoint: [12, 32] },
])('a bend of $bend puts the joint at $expectedJoint', ({ bend, expectedJoint }) => {
  expect(getDistance(solveJoint({ ...CHAIN, bend }), expectedJoint)).toBeCloseTo(0);
});

test('a target out of reach straightens the chain', () => {
  const [x] = solveJoint({ ...CHAIN, target: [0, 80] });

  expect(x).toBeCloseTo(0);
});

test('the joint does not snap in the last millimetre before full extension', () => {
  const [before, after] = [69.9, 70].map((y) => solveJoint({ ...CHAIN, target: [0, y] }));

  expect(getDistance(before, after)).toBeLessThan(0.5);
});
