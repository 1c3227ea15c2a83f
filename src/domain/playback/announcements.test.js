import {
  getTimestampAt,
  playSession,
  SHORT_RELEASE,
  TWENTY_MINUTE_WALK,
} from '../../../dev/testing/playbackFixtures';
import { composeTestSession } from '../../../dev/testing/sessionFixtures';
import { getSpokenCountdown, getSpokenText, listIntervalNotifications } from './announcements';
import { pausePlayback, resumePlayback } from './transitions';

/** Warm-up 0–210 s, brisk 210–270 s, recovery 270–390 s, brisk 390–450 s, cool-down 450–600 s. */
const SHORT_INCLINE = composeTestSession('incline', { ageBand: '65+' });

describe('getSpokenText', () => {
  test.each([
    [0, 'First: Arm across chest. Stand and bring one straight arm across your chest.'],
    [12, 'Left side. Draw your arm in, shoulder low.'],
    [32, 'Gently change sides.'],
    [60, 'Next: Gentle neck nod.'],
    [95, 'And let go.'],
    [103, 'Ease in again, and keep breathing.'],
    [208, 'That’s your session done.'],
  ])('at %i s of a release includes "%s"', (elapsedSec, expectedText) => {
    expect(getSpokenText(playSession(SHORT_RELEASE, elapsedSec))).toContain(expectedText);
  });

  test('announces the set and its repetitions', () => {
    expect(getSpokenText(playSession(composeTestSession('strength'), 90))).toContain(
      'Set 1 of 2. 8 times.',
    );
  });

  test('adds the technique cue to the first interval', () => {
    expect(getSpokenText(playSession(SHORT_INCLINE, 0))).toContain('take shorter steps');
  });

  test('announces the length, setting and talk test of a later interval', () => {
    expect(getSpokenText(playSession(SHORT_INCLINE, 210))).toBe(
      'Brisk pace for 1 minute. Incline 3%. You can talk, but not sing.',
    );
  });
});

describe('getSpokenCountdown', () => {
  test('counts the last three seconds of an interval', () => {
    const playback = playSession(SHORT_INCLINE, 0);

    const words = [206, 207, 208, 209, 210].map((elapsedSec) =>
      getSpokenCountdown(playback, getTimestampAt(elapsedSec)),
    );

    expect(words).toEqual([null, '3', '2', '1', null]);
  });

  test.each([
    [31, 'hold'],
    [102, 'rest between holds'],
  ])('is silent at %i s, in a %s', (elapsedSec) => {
    const playback = playSession(SHORT_RELEASE, elapsedSec);

    expect(getSpokenCountdown(playback, getTimestampAt(elapsedSec))).toBeNull();
  });
});

describe('listIntervalNotifications', () => {
  const paused = pausePlayback(playSession(TWENTY_MINUTE_WALK, 0), getTimestampAt(100));

  test('lists each later interval and the finish', () => {
    expect(listIntervalNotifications(playSession(SHORT_INCLINE, 300))).toMatchObject([
      { timestamp: getTimestampAt(390), title: 'Brisk pace for 1 minute' },
      { timestamp: getTimestampAt(450), title: 'Cool-down for 2 and a half minutes' },
      { timestamp: getTimestampAt(600), title: 'That’s your session done' },
    ]);
  });

  test('is delayed by the length of a pause', () => {
    const notifications = listIntervalNotifications(resumePlayback(paused, getTimestampAt(160)));

    expect(notifications.at(-1).timestamp).toBe(getTimestampAt(21 * 60));
  });

  test.each([
    ['paused', paused],
    ['finished', playSession(SHORT_INCLINE, 600)],
    ['not cardio', playSession(SHORT_RELEASE, 0)],
  ])('is empty when the session is %s', (_, playback) => {
    expect(listIntervalNotifications(playback)).toEqual([]);
  });
});
