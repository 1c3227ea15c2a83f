import {
  assertForAllOptions,
  composeTestSession,
  listSessionExercises,
} from '../../../dev/testing/sessionFixtures';
import { countFloorDescents } from './positions';
import { calculateDurationSec } from './timing';

const RUN_COUNT = 300;

describe.each(['release', 'strength', 'posture'])('every %s session', (sessionType) => {
  test('fits minutesPerDay', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const { blocks } = composeTestSession(sessionType, options);

      expect(calculateDurationSec(blocks)).toBeLessThanOrEqual(options.minutesPerDay * 60);
    });
  });

  test('respects the comfort settings', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const exercises = listSessionExercises(composeTestSession(sessionType, options));
      const demands = exercises.flatMap((exercise) => exercise.demands);

      expect(demands.filter((demand) => options.avoidedDemands.includes(demand))).toEqual([]);
    });
  });

  test('descends to the floor at most once', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      expect(countFloorDescents(composeTestSession(sessionType, options).blocks)).toBeLessThan(2);
    });
  });

  test('has no duplicate exercise', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const exercises = listSessionExercises(composeTestSession(sessionType, options));

      expect(new Set(exercises).size).toBe(exercises.length);
    });
  });
});

describe.each(['release', 'strength', 'posture', 'walk', 'incline', 'row'])(
  'a %s session',
  (sessionType) => {
    test('is deterministic', () => {
      expect(composeTestSession(sessionType)).toEqual(composeTestSession(sessionType));
    });

    test('survives a JSON round trip', () => {
      const session = composeTestSession(sessionType);

      expect(JSON.parse(JSON.stringify(session))).toEqual(session);
    });
  },
);
