import {
  assertForAllOptions,
  composeTestSession,
  createSessionInputs,
  listSessionExercises,
} from '../../../dev/testing/sessionFixtures';
import { countFloorDescents } from './positions';
import { applySwaps, listAlternatives, swapExercise } from './swap';
import { calculateDurationSec } from './timing';

const RUN_COUNT = 40;

/** Calls `assertSwap` for every alternative of every block of seeded random sessions. */
function assertForAllSwaps(sessionType, assertSwap) {
  expect.hasAssertions();
  assertForAllOptions(RUN_COUNT, (options) => {
    const { profile } = createSessionInputs(options);
    const session = composeTestSession(sessionType, options);
    session.blocks.forEach((_, blockIndex) => {
      for (const exercise of listAlternatives(session, blockIndex, profile)) {
        const swapped = swapExercise(session, blockIndex, exercise.id);
        assertSwap({ profile, session, blockIndex, exercise, swapped });
      }
    });
  });
}

function listAlternativeIds(sessionType, blockIndex) {
  const { profile } = createSessionInputs();
  return listAlternatives(composeTestSession(sessionType), blockIndex, profile).map(({ id }) => id);
}

describe.each(['release', 'strength', 'posture'])('every %s swap', (sessionType) => {
  test('fits minutesPerDay', () => {
    assertForAllSwaps(sessionType, ({ profile, swapped }) => {
      expect(calculateDurationSec(swapped.blocks)).toBeLessThanOrEqual(profile.minutesPerDay * 60);
    });
  });

  test('respects the comfort settings', () => {
    assertForAllSwaps(sessionType, ({ profile, exercise }) => {
      expect(exercise.demands.filter((id) => profile.avoidedDemands.includes(id))).toEqual([]);
    });
  });

  test('descends to the floor at most once', () => {
    assertForAllSwaps(sessionType, ({ swapped }) => {
      expect(countFloorDescents(swapped.blocks)).toBeLessThan(2);
    });
  });

  test('leaves earlier blocks unchanged', () => {
    assertForAllSwaps(sessionType, ({ session, blockIndex, swapped }) => {
      expect(swapped.blocks.slice(0, blockIndex)).toEqual(session.blocks.slice(0, blockIndex));
    });
  });
});

test('a release still covers the selected regions after a swap', () => {
  assertForAllSwaps('release', ({ profile, swapped }) => {
    const holds = listSessionExercises(swapped).filter(({ kind }) => kind === 'release');

    expect(holds.flatMap(({ regions }) => regions)).toEqual(
      expect.arrayContaining(profile.tensionRegions),
    );
  });
});

test('a release still lasts 90% of minutesPerDay after a swap', () => {
  assertForAllSwaps('release', ({ profile, swapped }) => {
    expect(calculateDurationSec(swapped.blocks)).toBeGreaterThanOrEqual(
      profile.minutesPerDay * 60 * 0.9,
    );
  });
});

test('a swap keeps the dose when it fits', () => {
  const session = composeTestSession('strength', { minutesPerDay: 30 });

  const { blocks } = swapExercise(session, 1, 'chair-tap-squat');

  expect(blocks[1]).toEqual({ ...session.blocks[1], exerciseId: 'chair-tap-squat' });
});

test('strength alternatives share the pattern and are at most one level harder', () => {
  expect(listAlternativeIds('strength', 3)).toEqual(['band-chest-press', 'counter-push-up']);
});

test.each(['strength', 'walk'])('the %s warm-up has no alternative', (sessionType) => {
  expect(listAlternativeIds(sessionType, 0)).toEqual([]);
});

describe('applySwaps', () => {
  const { profile, scheduledDate } = createSessionInputs();
  const session = composeTestSession('strength');
  const swap = {
    sessionType: 'strength',
    scheduledDate,
    replacedExerciseId: 'wall-hip-hinge',
    exerciseId: 'glute-bridge',
  };

  test('replaces the exercise', () => {
    expect(applySwaps(session, [swap], profile).blocks[2].exerciseId).toBe('glute-bridge');
  });

  test('ignores a swap of another date', () => {
    expect(applySwaps(session, [{ ...swap, scheduledDate: '2027-01-12' }], profile)).toBe(session);
  });

  test('ignores a swap that a comfort setting now excludes', () => {
    expect(applySwaps(session, [swap], { ...profile, avoidedDemands: ['floor'] })).toBe(session);
  });
});
