import { BALL, HEEL } from '../artwork/feet.js';
import { getDistance, transformPoint } from '../geometry/vectors.js';
import { constrainTorso, plantFoot } from './constraints.js';
import { getSpineTransform, SPINE_LEVELS } from './spine.js';

const TORSO = { hip: [0, -45], pelvisTiltDeg: 70, lumbarBendDeg: 20, thoracicBendDeg: 15 };

const getShoulder = (pose) => getSpineTransform(pose, SPINE_LEVELS.shoulder).position;

test.each([
  { name: 'ball', contact: BALL, footDeg: -35 },
  { name: 'heel', contact: HEEL, footDeg: 35 },
])('the $name stays planted at a footDeg of $footDeg', ({ contact, footDeg }) => {
  const { target } = plantFoot({ floorX: 20, footDeg });

  const point = transformPoint({ position: target, rotationDeg: -footDeg }, contact);

  expect(getDistance(point, [20 + contact[0], 0])).toBeCloseTo(0);
});

test('shoulderAnchor moves the hip to keep the shoulders at the anchor', () => {
  const pose = constrainTorso({ ...TORSO, shoulderAnchor: [-45, -11] });

  expect(getDistance(getShoulder(pose), [-45, -11])).toBeCloseTo(0);
});

test('shoulderHeight tilts the pelvis to keep the shoulders at that height', () => {
  const pose = constrainTorso({ ...TORSO, shoulderHeight: 54 });

  expect(getShoulder(pose)[1]).toBeCloseTo(-54);
});
