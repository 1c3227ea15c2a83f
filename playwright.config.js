import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  CHROMIUM_PATH,
  PHONE_CONTEXT_OPTIONS,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/settings';

const SERVER_START_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: process.env.SCREENSHOTS ? 400_000 : 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: CHROMIUM_PATH },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'go -C server run ./dev -temporary-database',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/healthz`,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    },
    {
      command: `npm run export:preview && PORT=${PREVIEW_PORT} sirv dev/dist --quiet`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
