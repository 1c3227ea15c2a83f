import { execSync } from 'node:child_process';

// The ports differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = Number(process.env.E2E_PORT ?? 18080);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
    encoding: 'utf8',
  }).trim();

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
