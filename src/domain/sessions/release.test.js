import { REGION_IDS } from 'content/regions';

import {
  ALL_DEMANDS,
  assertForAllOptions,
  composeTestSession,
  listSessionExercises,
} from '../../../dev/testing/sessionFixtures';
import { calculateDurationSec } from './timing';

const RUN_COUNT = 600;

const composeRelease = (options) => composeTestSession('release', options);
const listHoldBlocks = (session) => session.blocks.filter(({ mode }) => mode === 'hold');
const listHoldExercises = (session) =>
  listSessionExercises(session).filter(({ kind }) => kind === 'release');
const listCoveredRegions = (session) =>
  listHoldExercises(session).flatMap(({ regions }) => regions);

describe('every release', () => {
  test('lasts at least 90% of minutesPerDay', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const durationSec = calculateDurationSec(composeRelease(options).blocks);

      expect(durationSec).toBeGreaterThanOrEqual(options.minutesPerDay * 60 * 0.9);
    });
  });

  test('covers the selected regions', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      expect(listCoveredRegions(composeRelease(options))).toEqual(
        expect.arrayContaining(options.tensionRegions),
      );
    });
  });

  test('has a different sequence of holds from the day before', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const nextRelease = composeRelease({ ...options, day: options.day + 1 });

      expect(listHoldExercises(nextRelease)).not.toEqual(
        listHoldExercises(composeRelease(options)),
      );
    });
  });

  test('holds one exercise for at most 70 s a side', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const blocks = listHoldBlocks(composeRelease(options));

      expect(blocks.filter((block) => block.setCount * block.durationSec > 70)).toEqual([]);
    });
  });

  test('opens with one glide at stiffness 2 and two at stiffness 3', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const exercises = listSessionExercises(composeRelease(options));
      const openingGlideCount = exercises.findIndex(({ kind }) => kind !== 'glide');

      expect(openingGlideCount).toBe([0, 0, 1, 2][options.stiffness]);
    });
  });

  test('ends with breathing', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      expect(listSessionExercises(composeRelease(options)).at(-1).kind).toBe('breath');
    });
  });
});

test.each([[[]], [ALL_DEMANDS]])(
  'covers six regions with the least spare time, avoiding %j',
  (avoidedDemands) => {
    const options = { week: 25, minutesPerDay: 10, stiffness: 3, tension: 3, avoidedDemands };

    for (let day = 1; day <= 120; day += 1) {
      const session = composeRelease({ ...options, day, tensionRegions: REGION_IDS });

      expect(new Set(listCoveredRegions(session))).toEqual(new Set(REGION_IDS));
    }
  },
);

test.each(REGION_IDS)('fills 30 minutes for %s with the fewest allowed exercises', (regionId) => {
  const options = { week: 25, minutesPerDay: 30, avoidedDemands: ALL_DEMANDS };

  const { blocks } = composeRelease({ ...options, tensionRegions: [regionId] });

  expect(calculateDurationSec(blocks)).toBeGreaterThanOrEqual(27 * 60);
});

test.each([
  [1, 20],
  [7, 25],
  [13, 30],
  [19, 35],
  [25, 40],
])('week %i has holds of %i s', (week, expectedSec) => {
  const durations = listHoldBlocks(composeRelease({ week })).map((block) => block.durationSec);

  expect(new Set(durations)).toEqual(new Set([expectedSec]));
});

test('repeats a 20 s hold three times when there is spare time', () => {
  const setCounts = listHoldBlocks(composeRelease()).map((block) => block.setCount);

  expect(Math.max(...setCounts)).toBe(3);
});

test('gives spare time to the neighbouring region before distant ones', () => {
  const session = composeRelease({ tensionRegions: ['neck'], minutesPerDay: 10 });

  const primaryRegionIds = listHoldExercises(session).map(({ regions }) => regions[0]);

  expect(new Set(primaryRegionIds)).toEqual(new Set(['neck', 'shoulders']));
});

test.each([
  [0, 60],
  [1, 60],
  [2, 90],
  [3, 120],
])('stress %i gives %i s of breathing', (tension, expectedSec) => {
  expect(composeRelease({ tension }).blocks.at(-1).durationSec).toBe(expectedSec);
});

test('a check-in overrides the profile', () => {
  const session = composeRelease({ checkIn: { stiffness: 3, stress: 2, minutes: 10 } });

  expect(session).toEqual(composeRelease({ stiffness: 3, tension: 2, minutesPerDay: 10 }));
});

test('the summary says how the check-in shaped the session', () => {
  const { summary } = composeRelease({ checkIn: { stiffness: 3, stress: 2, minutes: 10 } });

  expect(summary).toBe(
    'Shaped for your 10 minutes: two opening glides for stiffness, slow holds and longer breathing to unwind.',
  );
});

test('the free session equals the release of a subscription started that day', () => {
  expect(composeRelease({ startDate: null })).toEqual(composeRelease());
});

test.each([
  [['lowerBack', 'shoulders'], 'Shoulders and lower back'],
  [['upperBack', 'lowerBack'], 'Back'],
  [['neck', 'shoulders', 'upperBack', 'lowerBack'], 'Neck, shoulders and back'],
  [REGION_IDS, 'Whole body'],
])('the title for %j is %s', (tensionRegions, expectedTitle) => {
  expect(composeRelease({ tensionRegions }).title).toBe(expectedTitle);
});
