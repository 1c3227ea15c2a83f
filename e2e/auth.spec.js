import { expect, test } from './support/fixtures';
import {
  createEmail,
  readAccountEmail,
  registerAccount,
  revokeToken,
  submitSignIn,
  submitSignUp,
} from './support/journeys';
import { API_URL } from './support/settings';

async function openSignIn(app) {
  await app.open();
  await app.tap('I already have an account');
}

async function openSignUp(app) {
  await app.open({ scenario: 'locked' });
  await app.tap('See plans');
  await app.tap('Subscribe, first month free');
}

async function readResetCode(request, email) {
  const listMails = async () =>
    (await request.get(`${API_URL}/dev/mail`, { params: { to: email } })).json();
  await expect.poll(listMails).toHaveLength(1);
  const [{ text }] = await listMails();
  return text.match(/\d{6}/)[0];
}

test('sign-up names what is wrong with each field', async ({ app }) => {
  await openSignUp(app);

  await submitSignUp(app, { email: 'ann', password: 'short' });

  await expect(app.getText('Enter an email address like')).toBeVisible();
  await expect(app.getText('A password has at least 8 characters.')).toBeVisible();
  await app.capture('sign-up-invalid');
});

test('sign-up with a registered email points to sign-in', async ({ app }) => {
  await openSignUp(app);

  await submitSignUp(app, { email: await registerAccount(app) });

  await expect(app.getText('already an account with this email')).toBeVisible();
});

test('a request that gets no response offers Retry', async ({ app, page }) => {
  await page.clock.install();
  await openSignUp(app);
  const requestPromise = page.waitForRequest('**/auth/register');
  await page.route('**/auth/register', () => {}, { times: 1 });
  await submitSignUp(app, { email: createEmail() });
  await requestPromise;

  await app.fastForwardUntil('That took too long.');
  await app.tap('Retry');

  await expect(app.getButton('Confirm and start free month')).toBeVisible();
});

test('signing in at the paywall continues to the confirmation', async ({ app }) => {
  await openSignUp(app);
  const email = await registerAccount(app);

  await app.tap('I already have an account');
  await submitSignIn(app, { email: ` ${email.toUpperCase()} ` });

  await expect(app.getText(`Signed in as ${email}`)).toBeVisible();
});

test('a wrong password is a form error', async ({ app }) => {
  await openSignIn(app);

  await submitSignIn(app, { email: await registerAccount(app), password: 'wrong-password' });

  await expect(app.getText('That email and password don’t match.')).toBeVisible();
  await app.capture('sign-in-wrong-password');
});

test('a mailed code resets the password and signs her in', async ({ app, request }) => {
  await openSignIn(app);
  const email = await registerAccount(app);
  await app.fillField('Email', email);
  await app.tap('Forgot your password?');
  await app.capture('forgot-password');
  await app.tap('Send code');

  await app.fillField('Six-digit code', await readResetCode(request, email));
  await app.fillField('New password', 'a new password');
  await app.capture('reset-password');
  await app.tap('Save and sign in');

  await expect(app.getText('How old are you?')).toBeVisible();
});

test('signing out returns to Welcome with no local records', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.openTab('Account');

  await app.tap('Sign out');
  await app.tapInDialog('Sign out');

  await expect(app.getButton('I already have an account')).toBeVisible();
  expect(await app.readStorage('records/')).toEqual({});
});

test('after a 401, signing in to delete returns to the deletion', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await revokeToken(app);
  await app.tap('Close');
  await app.openTab('Account');
  await app.tap('Delete account');

  await app.tap('Sign in to delete everything');
  await submitSignIn(app, { email: await readAccountEmail(app) });

  await expect(app.getButton('Delete everything')).toBeVisible();
});

test('signing out removes an Undo that would restore the account’s record', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.tap('Mark first meal eaten');
  await app.openTab('Account');

  await app.getButton('Sign out').dispatchEvent('click');
  await app.tapInDialog('Sign out');
  await app.getButton('I already have an account').waitFor();

  expect(await app.getButton('Undo').count()).toBe(0);
});
