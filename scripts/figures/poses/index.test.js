import { EXERCISES } from 'content/exercises';

import { getDistance, normalizeAngle } from '../geometry/vectors.js';
import { getLimbSides } from '../rig/pose.js';
import { ARM_LENGTHS, LEG_LENGTHS } from '../rig/skeleton.js';
import { getWorldPoints } from '../scene/camera.js';
import { SEAT_HEIGHT } from '../scene/furniture.js';
import { buildScene } from '../scene/scene.js';
import { FIGURES } from './index.js';
import { SEATED_HIP_Y } from './stances.js';

const STEP_COUNT = 24;
const MAX_STRETCH_RATIO = 1.02;
// Front-view toes are drawn below the floor line to suggest depth.
const FLOOR_TOLERANCES = { side: 0.7, front: 1.5, back: 1.5 };
const CONTACT_TOLERANCE = 0.7;
const MAX_CUSHION_DEPTH = 4;
const MAX_SLIDE = 0.5;
const MAX_FLEXION_DEG = 155;
const MACHINE_IDS = ['incline-walk', 'rowing'];

const SAMPLED_FIGURES = FIGURES.map((figure) => ({
  ...figure,
  scenes: Array.from({ length: STEP_COUNT + 1 }, (_, step) =>
    buildScene(figure, step / STEP_COUNT),
  ),
}));

const getBodyParts = ({ parts, skeleton }) => parts.filter(({ name }) => name in skeleton.bones);
const findPart = ({ parts }, name) => parts.find((part) => part.name === name);
const getLowestY = (parts) => Math.max(...getWorldPoints(parts).map(([, y]) => y));

test('every exercise has exactly one figure', () => {
  const getSortedIds = (items) => items.map(({ id }) => id).sort();

  expect(getSortedIds(FIGURES)).toEqual(getSortedIds(EXERCISES));
});

test('no two figures share a movement', () => {
  const movements = SAMPLED_FIGURES.map(({ scenes }) =>
    JSON.stringify(scenes.map(({ skeleton }) => skeleton.bones)),
  );

  expect(new Set(movements).size).toBe(FIGURES.length);
});

test.each(FIGURES.filter(({ kind }) => ['strength', 'posture'].includes(kind)))(
  'one repetition of $id takes 4, 5 or 6 seconds',
  ({ loopSeconds }) => {
    expect([4, 5, 6]).toContain(loopSeconds);
  },
);

describe.each(SAMPLED_FIGURES)('$id', ({ view, scenes }) => {
  test('ends its loop where it starts', () => {
    const [startPoints, endPoints] = [scenes[0], scenes.at(-1)].map(({ parts }) =>
      getWorldPoints(parts),
    );

    const distances = startPoints.map((point, index) => getDistance(point, endPoints[index]));

    expect(Math.max(...distances)).toBeCloseTo(0);
  });

  test('reaches every target without stretching a limb', () => {
    const getRatio = (upper, lower, lengths) =>
      (upper.length + lower.length) / (lengths.upper + lengths.lower);

    const ratios = scenes.flatMap(({ skeleton: { bones } }) =>
      getLimbSides(view).flatMap((side) => [
        getRatio(bones[`${side}UpperArm`], bones[`${side}Forearm`], ARM_LENGTHS),
        getRatio(bones[`${side}Thigh`], bones[`${side}Shin`], LEG_LENGTHS),
      ]),
    );

    expect(Math.max(...ratios)).toBeLessThan(MAX_STRETCH_RATIO);
  });
});

test.each(SAMPLED_FIGURES.filter(({ view }) => view === 'side'))(
  '$id bends the knees only backwards, within their range',
  ({ scenes }) => {
    const flexions = scenes.flatMap(({ skeleton: { bones } }) =>
      getLimbSides('side').map((side) =>
        normalizeAngle(bones[`${side}Shin`].rotationDeg - bones[`${side}Thigh`].rotationDeg),
      ),
    );

    expect(flexions.filter((degrees) => degrees < -0.01 || degrees > MAX_FLEXION_DEG)).toEqual([]);
  },
);

test.each(SAMPLED_FIGURES.filter(({ id }) => !MACHINE_IDS.includes(id)))(
  '$id rests on the floor without sinking through it',
  ({ view, scenes }) => {
    const floorOffsets = scenes.map((scene) => Math.abs(getLowestY(getBodyParts(scene))));

    expect(Math.max(...floorOffsets)).toBeLessThan(FLOOR_TOLERANCES[view]);
  },
);

// Cardio is exempt because she walks on the spot.
test.each(SAMPLED_FIGURES.filter(({ kind }) => kind !== 'cardio'))(
  '$id keeps hands and feet planted while they bear on the floor',
  ({ scenes }) => {
    const isOnFloor = (part) => /Hand|Foot/.test(part.name) && getLowestY([part]) > -0.1;
    const getSlide = (before, after) => {
      const afterPoints = getWorldPoints([after]);
      return Math.min(
        ...getWorldPoints([before]).map(([x], index) => Math.abs(x - afterPoints[index][0])),
      );
    };

    const slides = scenes.slice(1).flatMap(({ parts }, step) =>
      parts
        .map((part, index) => [scenes[step].parts[index], part])
        .filter((pair) => pair.every(isOnFloor))
        .map((pair) => getSlide(...pair)),
    );

    expect(slides.filter((slide) => slide > MAX_SLIDE)).toEqual([]);
  },
);

test.each(SAMPLED_FIGURES.filter(({ scenes }) => findPart(scenes[0], 'skirting')))(
  '$id touches the wall without passing through it',
  ({ scenes }) => {
    const { position, scale } = findPart(scenes[0], 'wall').transform;

    const depths = getWorldPoints(scenes.flatMap(getBodyParts)).map(
      ([x]) => (x - position[0]) * scale[0],
    );

    expect(Math.abs(Math.max(...depths))).toBeLessThan(CONTACT_TOLERANCE);
  },
);

test.each(SAMPLED_FIGURES.filter(({ pose }) => pose?.hip?.[1] === SEATED_HIP_Y))(
  '$id starts with her weight on the seat',
  ({ pose, scenes }) => {
    const buttockPoints = getWorldPoints([findPart(scenes[0], 'pelvis')]).filter(
      ([x]) => x <= pose.hip[0],
    );

    const depth = Math.max(...buttockPoints.map(([, y]) => y)) + SEAT_HEIGHT;

    expect(depth).toBeGreaterThan(-CONTACT_TOLERANCE);
    expect(depth).toBeLessThan(MAX_CUSHION_DEPTH);
  },
);
