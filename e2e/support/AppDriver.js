import { expect } from '@playwright/test';
import { mergeProfileRecords } from '../../src/domain/profile';
import { captureState } from './capture';
import { API_URL } from './settings';

/** A Friday. Times are local to the browser's time zone. */
const DEFAULT_TIME = '2027-01-08T09:41';
const LAUNCH_TIMEOUT_MS = 90_000;

/** Operates the browser preview as a user would, and the fakes as the outside world would. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Launches the app at `time`, with `scenario` loaded and `devValues` in the dev state. */
  async open({ scenario = 'fresh', time = DEFAULT_TIME, devValues } = {}) {
    await this.page.addInitScript(
      ({ values, localTime }) => {
        const clockOffsetMs = new Date(localTime).getTime() - Date.now();
        localStorage['midstride-dev'] ??= JSON.stringify({ ...values, clockOffsetMs });
      },
      { values: { apiUrl: API_URL, ...devValues }, localTime: time },
    );
    await this.page.goto(`/?scenario=${scenario}`);
    await this.waitForLaunch();
  }

  /** Kills and relaunches the app, once the writes in progress have finished. */
  async reload() {
    let previousItems;
    await expect
      .poll(async () => {
        const items = JSON.stringify(await this.readStorage());
        const isStable = items === previousItems;
        previousItems = items;
        return isStable;
      })
      .toBe(true);
    await this.page.reload();
    await this.waitForLaunch();
  }

  async waitForLaunch() {
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Returns the button named `name`: the whole name as a string, or a RegExp. */
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Returns `text` on the top screen. Screens beneath it stay in the DOM, hidden from ARIA. */
  getText(text, options) {
    return this.page
      .getByText(text, options)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async tap(buttonName) {
    await this.getButton(buttonName).click();
  }

  async tapInDialog(buttonName) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  async chooseOption(name) {
    await this.page.getByRole('radio', { name }).click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(name, text) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  getDevValues() {
    return this.page.evaluate(() => globalThis.midstrideDev.devState.getValues());
  }

  setDevValues(values) {
    return this.page.evaluate(
      (changes) => globalThis.midstrideDev.devState.setValues(changes),
      values,
    );
  }

  /** Moves the app's clock forward, without any event. */
  async advanceClock(durationMs) {
    const { clockOffsetMs } = await this.getDevValues();
    await this.setDevValues({ clockOffsetMs: clockOffsetMs + durationMs });
  }

  /** Fires timers a minute at a time until `text` shows. It needs `page.clock.install()`. */
  fastForwardUntil(text) {
    return expect(async () => {
      await this.page.clock.fastForward('01:00');
      expect(await this.getText(text).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });
  }

  setForeground(isForeground) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  /** Leaves the app, and returns to it at the local `time`, such as '2027-01-09T08:00'. */
  async returnAt(time) {
    await this.setForeground(false);
    const clockOffsetMs = await this.page.evaluate(
      (localTime) => new Date(localTime).getTime() - Date.now(),
      time,
    );
    await this.setDevValues({ clockOffsetMs });
    await this.setForeground(true);
  }

  /** Returns the stored text of each key that starts with `keyPrefix`. */
  readStorage(keyPrefix = '') {
    return this.page.evaluate(async (prefix) => {
      const { storage } = globalThis.midstrideDev.services;
      const keys = (await storage.listKeys()).filter((key) => key.startsWith(prefix));
      return Object.fromEntries(
        await Promise.all(keys.map(async (key) => [key, await storage.readItem(key)])),
      );
    }, keyPrefix);
  }

  /** Returns the stored records of `collection`, without tombstones. */
  async readRecords(collection) {
    const partitions = Object.values(await this.readStorage(`records/${collection}/`));
    return partitions
      .flatMap((text) => Object.values(JSON.parse(text)))
      .filter((entry) => !entry.isDeleted)
      .map((entry) => entry.data);
  }

  async readProfile() {
    return mergeProfileRecords(await this.readRecords('profile'));
  }

  /** Audits the current screen, and saves pictures of it under `npm run screenshots`. */
  capture(stateName) {
    return captureState(this.page, stateName);
  }
}
