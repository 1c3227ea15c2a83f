import {
  ALL_DEMANDS,
  assertForAllOptions,
  composeTestSession,
  listSessionExercises,
} from '../../../dev/testing/sessionFixtures';
import { listEffortRatings } from './strength';

const RUN_COUNT = 500;

const composeStrength = (options) =>
  composeTestSession('strength', { minutesPerDay: 30, ...options });
const getSquatBlock = (options) => composeStrength(options).blocks[1];

test('every session is a warm-up followed by the six patterns', () => {
  assertForAllOptions(RUN_COUNT, (options) => {
    const [warmUp, ...exercises] = listSessionExercises(composeStrength(options));

    expect(warmUp.id).toBe('march-in-place');
    expect(
      exercises
        .map(({ pattern }) => pattern)
        .sort()
        .join(),
    ).toBe('balance,core,hinge,pull,push,squat');
  });
});

test('every pattern has 1–3 sets of 8–12 repetitions', () => {
  assertForAllOptions(RUN_COUNT, (options) => {
    for (const block of composeStrength(options).blocks.slice(1)) {
      expect([1, 2, 3]).toContain(block.setCount);
      expect([8, 9, 10, 11, 12]).toContain(block.repetitionCount);
    }
  });
});

test('repetitions rise by week', () => {
  const counts = [1, 2, 3, 4, 5, 6].map((week) => getSquatBlock({ week }).repetitionCount);

  expect(counts).toEqual([8, 9, 10, 11, 12, 12]);
});

test('difficulty rises by phase', () => {
  const exerciseIds = [1, 7, 13, 19].map((week) => getSquatBlock({ week }).exerciseId);

  expect(exerciseIds).toEqual(['sit-to-stand', 'chair-tap-squat', 'goblet-squat', 'goblet-squat']);
});

test('a third set starts in phase 4', () => {
  const setCounts = [1, 7, 13, 19].map(
    (week) => getSquatBlock({ week, avoidedDemands: ALL_DEMANDS }).setCount,
  );

  expect(setCounts).toEqual([2, 2, 2, 3]);
});

test('difficulty is unchanged until a review is confirmed', () => {
  expect(getSquatBlock({ week: 9, reviewCount: 0 }).exerciseId).toBe('sit-to-stand');
});

test('the dose of week 24 continues after the last review', () => {
  expect(composeStrength({ week: 25 }).blocks).toEqual(composeStrength({ week: 24 }).blocks);
});

test('avoiding wrists replaces the press-up with the band press', () => {
  const session = composeStrength({ week: 7, avoidedDemands: ['wrists'] });

  const pushExercise = listSessionExercises(session).find(({ pattern }) => pattern === 'push');

  expect(pushExercise.id).toBe('band-chest-press');
});

describe('effort ratings', () => {
  test.each([
    [['tooEasy'], 11],
    [['aboutRight'], 10],
    [['tooHard'], 9],
    [['tooHard', 'aboutRight'], 9],
    [['tooHard', 'tooHard'], 8],
    [['tooHard', 'tooEasy'], 10],
  ])('%j turns 10 repetitions into %i', (effortRatings, expectedCount) => {
    expect(getSquatBlock({ week: 3, effortRatings }).repetitionCount).toBe(expectedCount);
  });

  test('tooHard in week 1 leaves one set', () => {
    expect(getSquatBlock({ effortRatings: ['tooHard'] })).toMatchObject({
      setCount: 1,
      repetitionCount: 8,
    });
  });

  test('tooHard at the start of a phase returns to the previous level', () => {
    expect(getSquatBlock({ week: 7, effortRatings: ['tooHard'] }).exerciseId).toBe('sit-to-stand');
  });

  test('tooHard changes the session whatever the length limit', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const unratedSession = composeStrength({ ...options, effortRatings: [] });
      const ratedSession = composeStrength({ ...options, effortRatings: ['tooHard'] });

      expect(ratedSession.blocks).not.toEqual(unratedSession.blocks);
    });
  });

  test('tooEasy moves at most one phase ahead of the plan', () => {
    const block = getSquatBlock({ effortRatings: Array(20).fill('tooEasy') });

    expect(block).toMatchObject({ exerciseId: 'chair-tap-squat', repetitionCount: 8 });
  });
});

describe('listEffortRatings', () => {
  const sessionLogs = [
    { scheduledDate: '2027-01-12', createdAt: 3, effortRating: 'tooEasy' },
    { scheduledDate: '2027-01-10', createdAt: 2 },
    { scheduledDate: '2027-01-09', createdAt: 1, effortRating: 'tooHard' },
  ];

  test('returns the ratings oldest first', () => {
    expect(listEffortRatings(sessionLogs, '2027-01-16')).toEqual(['tooHard', 'tooEasy']);
  });

  test('excludes the rating of the session itself', () => {
    expect(listEffortRatings(sessionLogs, '2027-01-12')).toEqual(['tooHard']);
  });
});
