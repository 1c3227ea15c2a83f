import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { PHONE_CONTEXT_OPTIONS } from './settings';

// The browser itself logs each failed request, and tests cause those on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource|^WebSocket connection to/;

/** Provides an AppDriver for `page`, and fails the test on any console warning or error. */
async function provideApp({ page, expectedConsolePattern }, provide) {
  const messages = [];
  page.on('pageerror', (error) => messages.push(error.stack));
  page.on('console', (message) => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) messages.push(message.text());
  });

  await provide(new AppDriver(page));
  const unexpectedMessages = messages.filter((text) => !expectedConsolePattern?.test(text));
  expect(unexpectedMessages, 'console warnings and errors').toEqual([]);
}

export const test = baseTest.extend({
  /** Matches the console errors that a test causes on purpose. */
  expectedConsolePattern: [null, { option: true }],

  app: ({ page, expectedConsolePattern }, provide) =>
    provideApp({ page, expectedConsolePattern }, provide),

  /** A second phone, with its own storage. */
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
    await provideApp({ page: await context.newPage() }, provide);
    await context.close();
  },
});

export { expect };
