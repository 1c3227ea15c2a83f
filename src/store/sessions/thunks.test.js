import { advancePlayback, getCurrentStep, skipBlock } from 'domain/playback';
import { listAlternatives } from 'domain/sessions';
import { selectAccessLevel } from 'store/access';
import { selectProfile } from 'store/programme/selectors';
import { selectAllRecords } from 'store/records/selectors';
import { addDays, MS_PER_DAY, MS_PER_HOUR } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { selectCheckIn, selectSession } from './selectors';
import { selectPlayback, selectPlaybacks } from './slice';
import { playSession, saveCheckIn, swapSessionExercise, updatePlayback } from './thunks';

const RELEASE = { sessionType: 'release', scheduledDate: TEST_DATE };
const WALK = { sessionType: 'walk', scheduledDate: TEST_DATE };

const listLogs = (store) => selectAllRecords(store.getState(), 'sessionLogs');

describe('playSession', () => {
  test('starts one playback on a double tap', async () => {
    const { store } = await createTestStore();

    const playbackId = store.dispatch(playSession(RELEASE));
    store.dispatch(playSession(RELEASE));

    expect(selectPlaybacks(store.getState())).toEqual({
      [playbackId]: expect.objectContaining({ isPaused: false }),
    });
  });

  test('pauses another session and keeps its block', async () => {
    const { store } = await createTestStore();
    const walkId = store.dispatch(playSession(WALK));
    store.dispatch(updatePlayback(walkId, skipBlock));

    store.dispatch(playSession(RELEASE));

    const walk = selectPlayback(store.getState(), walkId);
    expect(walk.isPaused).toBe(true);
    expect(getCurrentStep(walk).blockIndex).toBe(1);
  });

  test.each([
    [7, 2],
    [8, 1],
  ])('with a session from %i days ago leaves %i playbacks', async (dayCount, expectedCount) => {
    const { store } = await createTestStore({ scenario: 'one-week' });
    store.dispatch(playSession({ ...RELEASE, scheduledDate: addDays(TEST_DATE, -dayCount) }));

    store.dispatch(playSession(RELEASE));

    expect(Object.keys(selectPlaybacks(store.getState()))).toHaveLength(expectedCount);
  });
});

describe('updatePlayback', () => {
  test('logs once when the finish is dispatched twice', async () => {
    const { store, services } = await createTestStore();
    const playbackId = store.dispatch(playSession(WALK));
    services.clock.advanceTime(MS_PER_HOUR);

    store.dispatch(updatePlayback(playbackId, skipBlock));
    await store.dispatch(updatePlayback(playbackId, skipBlock));

    expect(listLogs(store)).toMatchObject([{ ...WALK, id: playbackId, durationSec: 15 * 60 }]);
  });

  test('logs the free session as the release of the day it is finished, and locks', async () => {
    const { store, services } = await createTestStore({ scenario: 'onboarded' });
    services.clock.advanceTime(MS_PER_DAY);
    const playbackId = store.dispatch(playSession(RELEASE));
    services.clock.advanceTime(MS_PER_HOUR);

    await store.dispatch(updatePlayback(playbackId, advancePlayback));

    expect(listLogs(store)).toMatchObject([{ scheduledDate: addDays(TEST_DATE, 1) }]);
    expect(selectAccessLevel(store.getState())).toBe('locked');
  });
});

test.each([
  ['before', false],
  ['after', true],
])('swapSessionExercise replaces a block %s the session is started', async (_, isStarted) => {
  const { store } = await createTestStore();
  if (isStarted) store.dispatch(playSession(RELEASE));
  const state = store.getState();
  const [{ id }] = listAlternatives(selectSession(state, RELEASE), 0, selectProfile(state));

  store.dispatch(swapSessionExercise(RELEASE, 0, id));

  expect(selectSession(store.getState(), RELEASE).blocks[0].exerciseId).toBe(id);
});

test('saveCheckIn keeps earlier answers and takes the rest from the profile', async () => {
  const { store } = await createTestStore();

  store.dispatch(saveCheckIn({ stiffness: 3 }));
  store.dispatch(saveCheckIn({ minutes: 10 }));

  expect(selectCheckIn(store.getState(), TEST_DATE)).toMatchObject({
    stiffness: 3,
    stress: 1,
    minutes: 10,
  });
});
