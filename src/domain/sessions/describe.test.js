import { getExercise } from 'content/exercises';

import { assertForAllOptions, composeTestSession } from '../../../dev/testing/sessionFixtures';
import { describeBlock, getFeaturedExerciseId, listEquipment } from './describe';

test('lists each item of equipment once', () => {
  const equipment = listEquipment(composeTestSession('strength'));

  expect(equipment.map(({ id }) => id)).toEqual(['chair', 'wall', 'band']);
});

test.each([
  ['20 sec', 'chest-opener', { mode: 'hold', setCount: 1, durationSec: 20 }],
  ['3 holds of 20 sec each side', 'knee-to-chest', { mode: 'hold', setCount: 3, durationSec: 20 }],
  ['1 min 30 sec', 'rib-breathing', { mode: 'movement', setCount: 1, durationSec: 90 }],
  ['8 times each side', 'bird-dog', { mode: 'repetitions', setCount: 1, repetitionCount: 8 }],
  ['2 sets of 10', 'heel-raise', { mode: 'repetitions', setCount: 2, repetitionCount: 10 }],
])('formats the dose "%s"', (expectedDose, exerciseId, fields) => {
  expect(describeBlock({ exerciseId, ...fields }).dose).toBe(expectedDose);
});

test('describes an interval by its effort', () => {
  expect(describeBlock(composeTestSession('row').blocks[1])).toEqual({
    name: 'Brisk pace',
    cueText: 'You can talk, but not sing.',
    dose: '1 min',
    machineSetting: '20 strokes a minute',
  });
});

test('shows an incline of zero', () => {
  expect(describeBlock(composeTestSession('incline').blocks[0]).machineSetting).toBe('Incline 0%');
});

test.each(['release', 'strength', 'posture', 'walk', 'incline', 'row'])(
  'every %s session has a featured exercise of its own kind',
  (sessionType) => {
    assertForAllOptions(100, (options) => {
      const exerciseId = getFeaturedExerciseId(composeTestSession(sessionType, options));

      expect(getExercise(exerciseId).kind).toBe(sessionType);
    });
  },
);
