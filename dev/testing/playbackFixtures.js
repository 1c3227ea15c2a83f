import { advancePlayback, startPlayback } from 'domain/playback';
import { getTimestamp, MS_PER_SECOND } from 'utils/dates';

import { composeTestSession } from './sessionFixtures';

const START_TIMESTAMP = getTimestamp('2027-01-08', '09:00');

/**
 * Block 0: get ready 0–12 s, left 12–32 s, switch side 32–40 s, right 40–60 s.
 * Block 1: get ready 60–75 s, hold 75–95 s, rest 95–103 s, hold 103–123 s.
 * Block 2: get ready 123–148 s, breathing 148–208 s.
 */
export const SHORT_RELEASE = {
  ...composeTestSession('release'),
  maxDurationSec: 210,
  blocks: [
    { exerciseId: 'cross-body-release', mode: 'hold', setCount: 1, durationSec: 20 },
    { exerciseId: 'neck-nod-release', mode: 'hold', setCount: 2, durationSec: 20 },
    { exerciseId: 'resting-breath', mode: 'movement', setCount: 1, durationSec: 60 },
  ],
};

export const TWENTY_MINUTE_WALK = composeTestSession('walk', { week: 4 });

/** Returns the timestamp `elapsedSec` after the start of playback. */
export function getTimestampAt(elapsedSec) {
  return START_TIMESTAMP + elapsedSec * MS_PER_SECOND;
}

/** Returns the playback of `session` after `elapsedSec` without any user event. */
export function playSession(session, elapsedSec) {
  return advancePlayback(startPlayback(session, START_TIMESTAMP), getTimestampAt(elapsedSec));
}
