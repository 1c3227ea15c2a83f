import { getCurrentStep, getSessionRemainingMinutes, pausePlayback } from 'domain/playback';
import { tokenRefused } from 'store/account/slice';
import { appBackgrounded, appForegrounded } from 'store/app/slice';
import { clearLocalData } from 'store/app/thunks';
import { selectAllRecords } from 'store/records/selectors';
import { settingsChanged } from 'store/settings/slice';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from 'utils/dates';
import {
  createTestStore,
  flushWrites,
  launchStore,
  TEST_DATE,
} from '../../../dev/testing/testStore';
import { startSessionListeners } from './listeners';
import { selectPlaybacks } from './slice';
import { playSession, updateRunningPlayback } from './thunks';

const LISTENERS = [startSessionListeners];
const WARM_UP_SEC = 180;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSession(sessionType) {
  const app = await createTestStore({ listeners: LISTENERS });
  jest.spyOn(app.services.speech, 'speak');
  app.store.dispatch(playSession({ sessionType, scheduledDate: TEST_DATE }));
  return app;
}

async function advanceTime({ services }, durationMs) {
  services.clock.advanceTime(durationMs);
  await jest.advanceTimersByTimeAsync(MS_PER_SECOND);
}

async function relaunchAfter({ store, services }, durationMs) {
  await flushWrites(store);
  jest.clearAllTimers();
  services.clock.advanceTime(durationMs);
  return launchStore(services, LISTENERS);
}

async function listNotifications({ services }) {
  await jest.advanceTimersByTimeAsync(0);
  return services.notifications.listScheduled('session');
}

const getPlayback = (store) => Object.values(selectPlaybacks(store.getState()))[0];
const listLogs = (store) => selectAllRecords(store.getState(), 'sessionLogs');

describe('a relaunch', () => {
  test('leaves a release paused at the same step', async () => {
    const app = await startSession('release');
    await advanceTime(app, 5 * MS_PER_MINUTE);
    const expectedStep = getCurrentStep(getPlayback(app.store));

    const playback = getPlayback(await relaunchAfter(app, MS_PER_HOUR));

    expect(expectedStep.blockIndex).toBeGreaterThan(0);
    expect(getCurrentStep(playback)).toEqual(expectedStep);
    expect(playback.isPaused).toBe(true);
  });

  test('brings a walk up to the clock', async () => {
    const app = await startSession('walk');

    const store = await relaunchAfter(app, 5 * MS_PER_MINUTE);

    expect(getSessionRemainingMinutes(getPlayback(store), app.services.clock.now())).toBe(10);
  });

  test('silently logs a walk on the date that it ended', async () => {
    const app = await startSession('walk');
    app.services.speech.speak.mockClear();

    const store = await relaunchAfter(app, 24 * MS_PER_HOUR);

    expect(listLogs(store)).toMatchObject([{ date: TEST_DATE, durationSec: 15 * 60 }]);
    expect(app.services.speech.speak).not.toHaveBeenCalled();
  });

  test.each([1, 2, 3])('after %i writes of the finish holds one log', async (writeCount) => {
    const app = await startSession('release');
    await flushWrites(app.store);
    const { storage } = app.services;
    const { writeItem } = storage;
    const writeSpy = jest.spyOn(storage, 'writeItem').mockImplementation(async (key, text) => {
      if (writeSpy.mock.calls.length <= writeCount) await writeItem(key, text);
    });
    await advanceTime(app, MS_PER_HOUR);
    writeSpy.mockRestore();

    const store = await relaunchAfter(app, 0);
    await flushWrites(store);

    expect(listLogs(store)).toHaveLength(1);
    expect(getPlayback(store)).toBeUndefined();
  });
});

test('a release pauses in the background', async () => {
  const { store } = await startSession('release');

  store.dispatch(appBackgrounded());

  expect(getPlayback(store).isPaused).toBe(true);
});

test.each([
  ['a pause', updateRunningPlayback(pausePlayback)],
  ['a move to the background', appBackgrounded()],
  ['the lock', tokenRefused()],
  ['a wipe', clearLocalData()],
])('%s stops speech and lets the screen sleep', async (_, action) => {
  const { store, devState } = await startSession('walk');
  expect(devState.getValues().isScreenKeptAwake).toBe(true);

  await store.dispatch(action);

  expect(devState.getValues()).toMatchObject({ isScreenKeptAwake: false, spokenText: null });
});

describe('speech', () => {
  test('counts down once, then announces the next interval', async () => {
    const app = await startSession('walk');
    await advanceTime(app, (WARM_UP_SEC - 4) * MS_PER_SECOND);
    app.services.speech.speak.mockClear();

    for (let second = 0; second < 4; second += 1) await advanceTime(app, MS_PER_SECOND);

    expect(app.services.speech.speak.mock.calls.flat()).toEqual([
      '3',
      '2',
      '1',
      expect.stringContaining('Brisk pace for 1 minute.'),
    ]);
  });

  test('of the finish is not cut off', async () => {
    const app = await startSession('walk');

    await advanceTime(app, 15 * MS_PER_MINUTE);

    expect(app.devState.getValues().spokenText).toContain('That’s your session done');
  });

  test('is silent while muted', async () => {
    const app = await startSession('walk');
    app.store.dispatch(settingsChanged({ isSpeechMuted: true }));
    app.services.speech.speak.mockClear();

    await advanceTime(app, 15 * MS_PER_MINUTE - MS_PER_SECOND);
    await advanceTime(app, MS_PER_SECOND);

    expect(app.services.speech.speak).not.toHaveBeenCalled();
  });
});

describe('interval notifications', () => {
  async function startBackgroundWalk() {
    const app = await startSession('walk');
    await app.services.notifications.requestPermission();
    app.store.dispatch(appBackgrounded());
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  test('mark each later interval and the finish in the background', async () => {
    const app = await startBackgroundWalk();

    const notifications = await listNotifications(app);

    expect(notifications).toHaveLength(getPlayback(app.store).steps.length);
    expect(notifications[0]).toMatchObject({
      timestamp: app.services.clock.now() + WARM_UP_SEC * MS_PER_SECOND,
      route: { name: 'Player' },
    });
  });

  test.each([
    ['a return to the foreground', appForegrounded()],
    ['a pause', updateRunningPlayback(pausePlayback)],
  ])('are cancelled by %s', async (_, action) => {
    const app = await startBackgroundWalk();

    app.store.dispatch(action);

    expect(await listNotifications(app)).toEqual([]);
  });

  test('are cancelled by a relaunch', async () => {
    const app = await startBackgroundWalk();

    await relaunchAfter(app, MS_PER_MINUTE);

    expect(await listNotifications(app)).toEqual([]);
  });

  test('are not scheduled without permission', async () => {
    const app = await startSession('walk');

    app.store.dispatch(appBackgrounded());

    expect(await listNotifications(app)).toEqual([]);
  });
});
