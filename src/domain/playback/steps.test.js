import { sumBy } from 'utils/numbers';

import { SHORT_RELEASE } from '../../../dev/testing/playbackFixtures';
import { assertForAllOptions, composeTestSession } from '../../../dev/testing/sessionFixtures';
import { calculateDurationSec } from '../sessions/timing';
import { expandSession } from './steps';

const steps = expandSession(SHORT_RELEASE);

test('a two-sided block switches from left to right', () => {
  expect(steps.filter(({ blockIndex }) => blockIndex === 0)).toMatchObject([
    { type: 'getReady', side: 'left' },
    { type: 'hold', side: 'left' },
    { type: 'switchSide', side: 'right' },
    { type: 'hold', side: 'right' },
  ]);
});

test('a rest separates two sets', () => {
  expect(steps.filter(({ blockIndex }) => blockIndex === 1)).toMatchObject([
    { type: 'getReady', setNumber: 1 },
    { type: 'hold', setNumber: 1 },
    { type: 'rest', setNumber: 2 },
    { type: 'hold', setNumber: 2 },
  ]);
});

test('the get-ready step is longer for a new position and longest for the floor', () => {
  const readySteps = steps.filter(({ type }) => type === 'getReady');

  expect(readySteps.map(({ durationSec }) => durationSec)).toEqual([12, 15, 25]);
});

test.each(['release', 'strength', 'posture', 'walk'])(
  '%s steps sum to the composed length',
  (sessionType) => {
    assertForAllOptions(100, (options) => {
      const session = composeTestSession(sessionType, options);

      const totalSec = sumBy(expandSession(session), (step) => step.durationSec);

      expect(totalSec).toBe(calculateDurationSec(session.blocks));
    });
  },
);
