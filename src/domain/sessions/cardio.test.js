import {
  assertForAllOptions,
  composeTestSession,
  createSessionInputs,
} from '../../../dev/testing/sessionFixtures';
import { createPlan } from '../plans';
import { composeSession } from './compose';
import { calculateDurationSec, calculateSessionMinutes } from './timing';

const RUN_COUNT = 300;

const getWalkMinutes = (options) => calculateSessionMinutes(composeTestSession('walk', options));

describe.each(['walk', 'incline', 'row'])('every %s session', (sessionType) => {
  test('lasts cardioMinutes plus 10% for each week of the phase', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const { cardioMinutes } = createSessionInputs(options).plan;
      const expectedMinutes = Math.round(cardioMinutes * 1.1 ** ((options.week - 1) % 6));

      const { blocks } = composeTestSession(sessionType, options);

      expect(calculateDurationSec(blocks)).toBe(expectedMinutes * 60);
    });
  });

  test('has a warm-up, alternating intervals and a cool-down', () => {
    assertForAllOptions(RUN_COUNT, (options) => {
      const efforts = composeTestSession(sessionType, options).blocks.map(({ effort }) => effort);

      expect(efforts.join(' ')).toMatch(/^warmUp brisk( recovery brisk)+ coolDown$/);
    });
  });
});

test('growth stops after five weeks without a review', () => {
  const minutes = [1, 2, 3, 4, 5, 6, 7, 20].map((week) => getWalkMinutes({ week, reviewCount: 0 }));

  expect(minutes).toEqual([15, 17, 18, 20, 22, 24, 24, 24]);
});

test.each([{ ageBand: '65+' }, { minutesPerDay: 10 }])('%j starts at 10 minutes', (options) => {
  expect(getWalkMinutes(options)).toBe(10);
});

test('a plan revised mid-phase keeps its growth', () => {
  const inputs = createSessionInputs({ week: 4 });
  const plan = createPlan(inputs.profile, { ...inputs.plan, effectiveDate: inputs.scheduledDate });

  const session = composeSession({ ...inputs, sessionType: 'walk', plan });

  expect(calculateSessionMinutes(session)).toBe(20);
});

test.each([
  ['incline', 'inclinePercent', [3, 4, 5, 6]],
  ['row', 'strokesPerMinute', [20, 22, 22, 24]],
])('a brisk %s interval raises %s by phase', (sessionType, field, expectedValues) => {
  const values = [1, 7, 13, 19].map(
    (week) => composeTestSession(sessionType, { week }).blocks[1][field],
  );

  expect(values).toEqual(expectedValues);
});
