import {
  assertForAllOptions,
  composeTestSession,
  listSessionExercises,
} from '../../../dev/testing/sessionFixtures';

const listExercises = (options) => listSessionExercises(composeTestSession('posture', options));

test('every session is a glide, a hold and five posture exercises', () => {
  assertForAllOptions(200, (options) => {
    const kinds = listExercises(options).map(({ kind }) => kind);

    expect(kinds).toEqual(['glide', 'release', ...Array(5).fill('posture')]);
  });
});

test('the exercises change from week to week', () => {
  expect(new Set(listExercises({ week: 2 }))).not.toEqual(new Set(listExercises({ week: 1 })));
});

test('repetitions rise with each confirmed review', () => {
  const counts = [1, 7, 13, 19, 25].map(
    (week) => composeTestSession('posture', { week }).blocks.at(-1).repetitionCount,
  );

  expect(counts).toEqual([8, 9, 10, 11, 12]);
});
