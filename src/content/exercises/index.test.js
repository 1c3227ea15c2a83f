import { EQUIPMENT } from '../equipment';
import LOOP_SECONDS from '../figures/loopSeconds.generated.json';
import { REGION_IDS } from '../regions';
import { EXERCISES } from '.';

function listExerciseIds(predicate) {
  return EXERCISES.filter(predicate).map(({ id }) => id);
}

test('has exactly one exercise for each figure', () => {
  expect(EXERCISES.map(({ id }) => id).sort()).toEqual(Object.keys(LOOP_SECONDS).sort());
});

test.each(REGION_IDS)('has four release exercises for %s', (regionId) => {
  const ids = listExerciseIds(({ kind, regions }) => kind === 'release' && regions[0] === regionId);

  expect(ids).toHaveLength(4);
});

test.each(['squat', 'hinge', 'push', 'pull', 'core', 'balance'])(
  'has three %s levels',
  (pattern) => {
    const exercises = EXERCISES.filter((exercise) => exercise.pattern === pattern);

    expect(new Set(exercises.map(({ level }) => level))).toEqual(new Set([1, 2, 3]));
  },
);

test.each(['name', 'setupSteps', 'cueText', 'easierOption'])('has no duplicate %s', (field) => {
  const texts = EXERCISES.flatMap((exercise) => exercise[field]);

  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
});

test('keeps every cue within 80 characters', () => {
  expect(listExerciseIds(({ cueText }) => cueText.length > 80)).toEqual([]);
});

test('mentions breathing in every cue', () => {
  expect(listExerciseIds(({ cueText }) => !/breath/i.test(cueText))).toEqual([]);
});

test('gives every exercise two or three set-up steps', () => {
  expect(listExerciseIds(({ setupSteps }) => ![2, 3].includes(setupSteps.length))).toEqual([]);
});

test('keeps name and set-up within the 30 words that fit a get-ready step', () => {
  const countWords = ({ name, setupSteps }) => [name, ...setupSteps].join(' ').split(' ').length;

  expect(listExerciseIds((exercise) => countWords(exercise) > 30)).toEqual([]);
});

test('uses exactly the listed equipment', () => {
  const usedIds = new Set(EXERCISES.flatMap(({ equipment }) => equipment));

  expect(usedIds).toEqual(new Set(EQUIPMENT.map(({ id }) => id)));
});

test('uses exactly the listed regions', () => {
  expect(new Set(EXERCISES.flatMap(({ regions }) => regions))).toEqual(new Set(REGION_IDS));
});

test.each([
  ['floor', 'position'],
  ['kneeling', 'floorPosition'],
])('declares the %s demand wherever %s implies it', (demand, field) => {
  expect(listExerciseIds(({ demands }) => demands.includes(demand))).toEqual(
    listExerciseIds((exercise) => exercise[field] === demand),
  );
});
