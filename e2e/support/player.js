import { expect } from '@playwright/test';

const MS_PER_SECOND = 1000;
const LONGEST_SESSION_SEC = 3600;

/** Taps `buttonName`, and passes the signs to stop that precede the first session on a phone. */
export async function startFirstSession(app, buttonName = 'Start') {
  await app.tap(buttonName);
  await app.tap('Got it, let’s begin');
  await app.getButton('Pause').waitFor();
}

/** Stops the app's clock, so that a session moves only through `playSeconds`. */
export async function freezeClock(app) {
  await app.page.evaluate(() => {
    const { devState, services } = globalThis.midstrideDev;
    const systemTimestamp = Date.now();
    services.clock.now = () => systemTimestamp + devState.getValues().clockOffsetMs;
  });
}

export function playSeconds(app, durationSec) {
  return app.advanceClock(durationSec * MS_PER_SECOND);
}

/** Plays the running session to its end by moving the clock. */
export async function playToEnd(app) {
  await app.getButton('Pause').waitFor();
  await playSeconds(app, LONGEST_SESSION_SEC);
  await expect(app.getButton('Pause')).toBeHidden();
}

export function getTimer(app) {
  return app.page.getByTestId('step-timer');
}

export async function readLatestSessionLog(app) {
  const logs = await app.readRecords('sessionLogs');
  return logs.sort((first, second) => first.createdAt - second.createdAt).at(-1);
}
