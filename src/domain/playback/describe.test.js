import { playSession, SHORT_RELEASE } from '../../../dev/testing/playbackFixtures';
import { composeTestSession } from '../../../dev/testing/sessionFixtures';
import { describeStep } from './describe';

test.each([
  [0, 'Get ready', 'Stand and bring one straight arm'],
  [12, 'Left side', 'Draw your arm in'],
  [32, 'Other side', 'your right side'],
  [75, 'Hold 1 of 2', 'Nod your chin gently down.'],
  [95, 'Rest', 'Hold 2 of 2 is next.'],
  [148, 'Follow along', 'Let the floor take your weight.'],
])('at %i s of a release the label is "%s"', (elapsedSec, label, instruction) => {
  expect(describeStep(playSession(SHORT_RELEASE, elapsedSec))).toMatchObject({
    label,
    instruction: expect.stringContaining(instruction),
  });
});

test('an interval has its effort, machine setting and talk test', () => {
  expect(describeStep(playSession(composeTestSession('incline'), 180))).toEqual({
    name: 'Brisk pace',
    label: 'Incline 3%',
    instruction: 'You can talk, but not sing.',
  });
});
