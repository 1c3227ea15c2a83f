import { expect, test } from './support/fixtures';
import {
  logBottle,
  readAccountEmail,
  registerAccount,
  revokeToken,
  submitSignIn,
} from './support/journeys';

async function signInOnSecondPhone({ app, secondApp }) {
  const { subscription } = await app.getDevValues();
  await secondApp.open();
  await secondApp.setDevValues({ subscription });
  await secondApp.tap('I already have an account');
  await submitSignIn(secondApp, { email: await readAccountEmail(app) });
}

async function logBottleOffline(app) {
  await app.open({ scenario: 'subscribed' });
  await app.setDevValues({ isOffline: true });
  await logBottle(app);
}

test('a second phone gets the history, then sees a new record arrive live', async ({
  app,
  secondApp,
}) => {
  await app.open({ scenario: 'week-7' });
  const readMealLogIds = async (phone) =>
    (await phone.readRecords('mealLogs')).map(({ id }) => id).sort();

  await signInOnSecondPhone({ app, secondApp });
  await expect(secondApp.getText('Week 7 of 24')).toBeVisible();
  await expect.poll(() => readMealLogIds(secondApp)).toEqual(await readMealLogIds(app));

  await logBottle(app);
  await expect(secondApp.getButton(/^Water: 500 ml/)).toBeVisible();
});

test('a restore continues after the server comes back', async ({ app, secondApp }) => {
  await app.open({ scenario: 'one-week' });
  const routePromise = new Promise((resolve) => secondApp.page.route('**/sync', resolve));
  await signInOnSecondPhone({ app, secondApp });
  await expect(secondApp.getText('Restoring your records')).toBeVisible();
  await secondApp.capture('restore');

  const firstRoute = await routePromise;
  await secondApp.page.route('**/sync', (route) => route.abort());
  await firstRoute.abort();
  await expect(secondApp.getText('Restoring has paused')).toBeVisible();
  await secondApp.capture('restore-paused');
  await secondApp.page.unrouteAll();
  await secondApp.returnAt('2027-01-08T10:00');

  await expect(secondApp.getText('Week 2 of 24')).toBeVisible();
});

test('a change made offline waits, survives a restart and then syncs', async ({ app }) => {
  await logBottleOffline(app);
  await app.reload();
  await app.openTab('Account');
  await expect(app.getText('1 change waiting')).toBeVisible();
  await app.capture('account-sync-waiting');

  await app.setDevValues({ isOffline: false });

  await expect(app.getText('All changes saved')).toBeVisible();
});

test('a 401 signs her out to the paywall with nothing lost', async ({ app }) => {
  await logBottleOffline(app);
  await revokeToken(app);
  await app.capture('paywall-signed-out');

  await app.tap('Sign in');
  await submitSignIn(app, { email: await readAccountEmail(app) });

  await expect(app.getButton(/^Water: 500 ml/)).toBeVisible();
});

test.describe('when another account signs in over an unsynced change', () => {
  test.beforeEach(async ({ app }) => {
    await logBottleOffline(app);
    await revokeToken(app);
    await app.tap('Sign in');
    await submitSignIn(app, { email: await registerAccount(app) });
    await app.getText('This phone has 1 change not yet saved').waitFor();
  });

  test('going back keeps the change', async ({ app }) => {
    await app.capture('switch-account-dialog');

    await app.tap('Go back');

    await expect(app.getButton('Sign in')).toBeEnabled();
    expect(await app.readRecords('waterLogs')).toHaveLength(1);
  });

  test('switching clears the phone', async ({ app }) => {
    await app.tap('Clear and switch');

    await expect(app.getText('How old are you?')).toBeVisible();
    expect(await app.readStorage('records/')).toEqual({});
  });
});

test('signing out asks before discarding an unsynced change', async ({ app }) => {
  await logBottleOffline(app);
  await app.openTab('Account');

  await app.tap('Sign out');

  await expect(app.getButton('Discard and sign out')).toBeVisible();
  await app.capture('sign-out-dialog');
});
