import { randomUUID } from 'node:crypto';
import { API_URL } from './settings';

/** The password of every account that a scenario or test creates. */
export const PASSWORD = 'midstride-demo';

export function createEmail() {
  return `ann-${randomUUID().split('-')[0]}@midstride.test`;
}

/** Goes from Welcome through the four questions before the body map. */
export async function answerUntilBodyMap(app) {
  await app.tap('Start');
  for (const option of ['45–54', 'Quite stiff', 'A little tense', '10 minutes']) {
    await app.chooseOption(option);
    await app.tap('Next');
  }
}

export async function completeOnboarding(app) {
  await answerUntilBodyMap(app);
  await app.page.getByRole('checkbox', { name: 'Hips' }).click();
  await app.tap('Next');
  await app.chooseOption('10 hours');
  await app.tap('Next');
}

async function submitCredentials(app, { email, password = PASSWORD }, buttonName) {
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.tap(buttonName);
}

export const submitSignUp = (app, credentials) =>
  submitCredentials(app, credentials, 'Create account');
export const submitSignIn = (app, credentials) => submitCredentials(app, credentials, 'Sign in');

export async function readAccountEmail(app) {
  const items = await app.readStorage('state/account');
  return JSON.parse(items['state/account']).user.email;
}

/** Revokes the app's token on the server, and waits for the app to discover it. */
export async function revokeToken(app) {
  const { token } = await app.getDevValues();
  await app.page.request.post(`${API_URL}/auth/logout`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await app.setDevValues({ isOffline: false });
  await app.setForeground(false);
  await app.setForeground(true);
  await app.page.getByRole('heading', { name: 'Sign in to carry on' }).waitFor();
}

/** Creates an empty account on the server, and returns its email. */
export async function registerAccount(app) {
  const email = createEmail();
  await app.page.request.post(`${API_URL}/auth/register`, { data: { email, password: PASSWORD } });
  return email;
}

/** Logs 500 ml from Today. */
export async function logBottle(app) {
  await app.tap(/^Water:/);
  await app.tap(/bottle/i);
  await app.tap('Close');
}
