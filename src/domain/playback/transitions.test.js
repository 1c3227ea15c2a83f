import {
  getTimestampAt,
  playSession,
  SHORT_RELEASE,
  TWENTY_MINUTE_WALK,
} from '../../../dev/testing/playbackFixtures';
import {
  getCurrentBlock,
  getCurrentStep,
  getSessionRemainingSec,
  getStepRemainingSec,
  isPlaybackFinished,
} from './queries';
import {
  advancePlayback,
  extendBreak,
  jumpToBlock,
  pausePlayback,
  restorePlayback,
  resumePlayback,
  rewindBlock,
  skipBlock,
  skipBreak,
  suspendPlayback,
  swapBlockExercise,
} from './transitions';

const started = playSession(SHORT_RELEASE, 0);

describe('advancePlayback', () => {
  test('returns the same object within a step', () => {
    expect(advancePlayback(started, getTimestampAt(11.9))).toBe(started);
  });

  test('enters the next step exactly at the boundary', () => {
    expect(advancePlayback(started, getTimestampAt(12)).stepIndex).toBe(1);
  });

  test('gives the same state for late ticks as for one call', () => {
    let playback = started;
    for (let elapsedSec = 0; elapsedSec <= 175; elapsedSec += 7) {
      playback = advancePlayback(playback, getTimestampAt(elapsedSec));
    }

    expect(playback).toEqual(advancePlayback(started, getTimestampAt(175)));
  });

  test('keeps counting after the device clock is set back', () => {
    const playback = advancePlayback(started, getTimestampAt(-3600));

    expect(getStepRemainingSec(playback, getTimestampAt(-3595))).toBe(7);
  });
});

describe('pausing', () => {
  const paused = pausePlayback(started, getTimestampAt(17));

  test('stops the timer', () => {
    const now = getTimestampAt(900);

    expect(getStepRemainingSec(advancePlayback(paused, now), now)).toBe(15);
  });

  test('resumes from the paused time', () => {
    const resumed = resumePlayback(paused, getTimestampAt(900));

    expect(getStepRemainingSec(resumed, getTimestampAt(905))).toBe(10);
  });

  test('stays paused after a skip', () => {
    expect(skipBlock(paused, getTimestampAt(20)).isPaused).toBe(true);
  });
});

describe('leaving the foreground', () => {
  test('pauses a release', () => {
    expect(suspendPlayback(started, getTimestampAt(5)).isPaused).toBe(true);
  });

  test('a 20-minute walk locked for 5 minutes has 15 left', () => {
    const locked = suspendPlayback(playSession(TWENTY_MINUTE_WALK, 0), getTimestampAt(0));
    const now = getTimestampAt(5 * 60);

    expect(getSessionRemainingSec(advancePlayback(locked, now), now)).toBe(15 * 60);
  });
});

describe('restorePlayback', () => {
  const now = getTimestampAt(600);
  const restoreFromJson = (playback) => restorePlayback(JSON.parse(JSON.stringify(playback)), now);

  test('pauses a running release at the start of its step', () => {
    const restored = restoreFromJson(playSession(SHORT_RELEASE, 45));

    expect(restored).toMatchObject({ isPaused: true, stepIndex: 3, playedMs: 40_000 });
  });

  test('advances a running walk', () => {
    const restored = restoreFromJson(playSession(TWENTY_MINUTE_WALK, 45));

    expect(getSessionRemainingSec(restored, now)).toBe(600);
  });
});

describe('navigation', () => {
  test('skipBlock enters the next block', () => {
    const playback = skipBlock(started, getTimestampAt(15));

    expect(getCurrentStep(playback)).toMatchObject({ blockIndex: 1, type: 'getReady' });
  });

  test('skipBlock in the last block finishes playback', () => {
    expect(isPlaybackFinished(skipBlock(started, getTimestampAt(130)))).toBe(true);
  });

  test.each([
    [1, 0],
    [61, 0],
    [65, 1],
    [76, 1],
  ])('rewindBlock at %i s restarts block %i', (elapsedSec, blockIndex) => {
    const playback = rewindBlock(started, getTimestampAt(elapsedSec));

    expect(getCurrentStep(playback)).toMatchObject({ blockIndex, type: 'getReady' });
  });

  test('jumpToBlock enters the given block', () => {
    const playback = jumpToBlock(started, 2, getTimestampAt(5));

    expect(getCurrentStep(playback)).toMatchObject({ blockIndex: 2, type: 'getReady' });
  });

  test('an event after the finish has no effect', () => {
    const finished = playSession(SHORT_RELEASE, 208);

    expect(rewindBlock(finished, getTimestampAt(300))).toBe(finished);
  });
});

describe('breaks', () => {
  test('extendBreak adds 20 s to a rest on each call', () => {
    const now = getTimestampAt(100);

    expect(getStepRemainingSec(extendBreak(extendBreak(started, now), now), now)).toBe(43);
  });

  test('an extension does not carry over to the next step', () => {
    const extended = extendBreak(started, getTimestampAt(100));
    const now = getTimestampAt(123);

    expect(getStepRemainingSec(advancePlayback(extended, now), now)).toBe(20);
  });

  test('skipBreak starts the work at once', () => {
    expect(getCurrentStep(skipBreak(started, getTimestampAt(2))).type).toBe('hold');
  });

  test.each([extendBreak, skipBreak])('%p leaves a hold unchanged', (applyEvent) => {
    const now = getTimestampAt(17);

    expect(getStepRemainingSec(applyEvent(started, now), now)).toBe(15);
  });
});

test('swapBlockExercise restarts the current block with the new exercise', () => {
  const playback = playSession(SHORT_RELEASE, 80);

  const swapped = swapBlockExercise(playback, 1, 'front-neck-release', getTimestampAt(80));

  expect(getCurrentBlock(swapped).exerciseId).toBe('front-neck-release');
  expect(getCurrentStep(swapped)).toMatchObject({ blockIndex: 1, type: 'getReady' });
});

test('swapBlockExercise keeps the current step when the block is still ahead', () => {
  const now = getTimestampAt(17);

  const swapped = swapBlockExercise(started, 1, 'front-neck-release', now);

  expect(swapped.session.blocks[1].exerciseId).toBe('front-neck-release');
  expect(getStepRemainingSec(swapped, now)).toBe(15);
});
