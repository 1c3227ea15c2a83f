import LOOP_SECONDS from 'content/figures/loopSeconds.generated.json';
import { getTimestamp } from 'utils/dates';

import { getTimestampAt, playSession, SHORT_RELEASE } from '../../../dev/testing/playbackFixtures';
import { composeTestSession } from '../../../dev/testing/sessionFixtures';
import {
  getCurrentRepetition,
  getNextBlock,
  getSessionRemainingSec,
  getStepRemainingSec,
  listBlockProgress,
  summarizePlayback,
} from './queries';
import {
  advancePlayback,
  jumpToBlock,
  pausePlayback,
  resumePlayback,
  skipBlock,
  skipBreak,
  startPlayback,
} from './transitions';

const started = playSession(SHORT_RELEASE, 0);

test.each([
  [0.4, 12],
  [11.9, 1],
  [15, 0],
])('at %d s a 12 s step shows %i s', (elapsedSec, expectedSec) => {
  expect(getStepRemainingSec(started, getTimestampAt(elapsedSec))).toBe(expectedSec);
});

test('a finished session has no time left', () => {
  expect(getSessionRemainingSec(playSession(SHORT_RELEASE, 208), getTimestampAt(208))).toBe(0);
});

test.each([
  [0, [0, 0, 0]],
  [30, [0.5, 0, 0]],
  [91.5, [1, 0.5, 0]],
  [208, [1, 1, 1]],
])('block progress at %d s is %j', (elapsedSec, expectedProgress) => {
  const playback = playSession(SHORT_RELEASE, elapsedSec);

  expect(listBlockProgress(playback, getTimestampAt(elapsedSec))).toEqual(expectedProgress);
});

test('getNextBlock returns the following block', () => {
  expect(getNextBlock(started).exerciseId).toBe('neck-nod-release');
});

test('getNextBlock returns null during the last block', () => {
  expect(getNextBlock(playSession(SHORT_RELEASE, 130))).toBeNull();
});

describe('getCurrentRepetition', () => {
  const now = getTimestampAt(0);
  const playback = skipBreak(
    jumpToBlock(playSession(composeTestSession('strength'), 0), 1, now),
    now,
  );

  test.each([
    [0, 1],
    [1.5, 2],
    [8, 8],
  ])('after %d figure loops is %i', (loopCount, expectedRepetition) => {
    const timestamp = getTimestampAt(loopCount * LOOP_SECONDS['sit-to-stand']);

    expect(getCurrentRepetition(playback, timestamp)).toBe(expectedRepetition);
  });

  test('is null outside a repetitions step', () => {
    expect(getCurrentRepetition(started, now)).toBeNull();
  });
});

describe('summarizePlayback', () => {
  const summarizeAtEnd = (playback) =>
    summarizePlayback(advancePlayback(playback, getTimestamp('2027-01-20')));

  test('describes an uninterrupted session as of its last second', () => {
    expect(summarizeAtEnd(started)).toEqual({
      date: '2027-01-08',
      scheduledDate: '2027-01-08',
      sessionType: 'release',
      blocksDone: 3,
      blocksTotal: 3,
      durationSec: 208,
      createdAt: getTimestampAt(208),
    });
  });

  test('excludes a skipped block and its unplayed time', () => {
    const playback = skipBlock(started, getTimestampAt(20));

    expect(summarizeAtEnd(playback)).toMatchObject({ blocksDone: 2, durationSec: 168 });
  });

  test('counts a block whose break was skipped', () => {
    expect(summarizeAtEnd(skipBreak(started, getTimestampAt(2))).blocksDone).toBe(3);
  });

  test('counts a repeated block once and its time twice', () => {
    const playback = jumpToBlock(started, 0, getTimestampAt(60));

    expect(summarizeAtEnd(playback)).toMatchObject({ blocksDone: 3, durationSec: 268 });
  });

  test('excludes paused time', () => {
    const playback = resumePlayback(
      pausePlayback(started, getTimestampAt(20)),
      getTimestampAt(500),
    );

    expect(summarizeAtEnd(playback).durationSec).toBe(208);
  });

  test('dates a session that crosses midnight by its finish', () => {
    const playback = startPlayback(SHORT_RELEASE, getTimestamp('2027-01-08', '23:59'));

    expect(summarizeAtEnd(playback)).toMatchObject({
      date: '2027-01-09',
      scheduledDate: '2027-01-08',
    });
  });
});
