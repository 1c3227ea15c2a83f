import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { PASSWORD, readAccountEmail, revokeToken } from './support/journeys';
import { API_URL } from './support/settings';

async function openAccount(app, scenario = 'subscribed') {
  await app.open({ scenario });
  await app.openTab('Account');
}

async function exportData(app) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.tap('Export my data');
  return JSON.parse(await readFile(await (await downloadPromise).path(), 'utf8'));
}

async function cancelInStore(app) {
  const { subscription } = await app.getDevValues();
  await app.setDevValues({
    subscription: { ...subscription, cancelledAt: subscription.purchasedAt },
  });
}

test.describe('subscription', () => {
  test.beforeEach(({ app }) => openAccount(app));

  test('a trial shows its renewal and reminder dates', async ({ app }) => {
    await expect(
      app.getText('Renews on 8 February at £12.99. We’ll remind you on 6 February.'),
    ).toBeVisible();
    await app.capture('account-trial');
  });

  test('two taps open the store’s subscription management', async ({ app }) => {
    await app.tap('Cancel subscription');
    await app.capture('account-cancel-dialog');
    await app.tap('Confirm');

    expect(await app.getDevValues()).toMatchObject({ managedProductId: 'monthly' });
  });

  test('Today announces the end of the trial from two days before', async ({ app }) => {
    await app.openTab('Today');

    await app.returnAt('2027-02-06T08:00');

    await expect(app.getText('Your free month ends on 8 February.').first()).toBeVisible();
    await app.capture('today-trial-ending');
  });

  test('the subscription is active after the trial', async ({ app }) => {
    await app.returnAt('2027-02-09T09:00');

    await expect(app.getText('Renews on 8 March at £12.99.', { exact: true })).toBeVisible();
    await app.capture('account-active');
  });

  test('a renewal that passed offline is not called expired', async ({ app }) => {
    await app.setDevValues({ isOffline: true });

    await app.returnAt('2027-02-10T09:00');

    await expect(app.getText('It was due to renew on 8 February.')).toBeVisible();
    await app.capture('account-unconfirmed');
  });

  test('a cancelled subscription shows its last day', async ({ app }) => {
    await cancelInStore(app);

    await app.returnAt('2027-01-09T09:00');

    await expect(app.getText('You keep everything until 8 February')).toBeVisible();
    await app.capture('account-cancelled');
  });

  test('an expired subscription locks the app', async ({ app }) => {
    await cancelInStore(app);

    await app.returnAt('2027-02-09T09:00');

    await expect(app.getButton('Subscribe')).toBeEnabled();
    await app.capture('paywall-returning');
    await app.tap('Close');
    await app.openTab('Account');
    await expect(app.getText('Ended on 8 February')).toBeVisible();
    await app.capture('account-expired');
  });
});

test.describe('export', () => {
  test('holds each record once when signed in', async ({ app }) => {
    await openAccount(app, 'one-week');

    const { includesServerRecords, records } = await exportData(app);

    expect(includesServerRecords).toBe(true);
    expect(records.waterLogs).toHaveLength((await app.readRecords('waterLogs')).length);
  });

  test('works while locked, offline and without an account', async ({ app, context }) => {
    await openAccount(app, 'locked');
    await context.setOffline(true);

    const { records } = await exportData(app);

    expect(Object.keys(records).sort()).toEqual(['plans', 'profile', 'sessionLogs']);
  });
});

test.describe('deletion', () => {
  test('acceptance 12: Delete returns to Welcome with no local records', async ({ app }) => {
    await openAccount(app, 'one-week');

    await app.tap('Delete account');
    await expect(app.getText('cancelled separately, in the store')).toBeVisible();
    await app.capture('delete-account');
    await app.tap('Delete everything');

    await expect(app.getButton('I already have an account')).toBeVisible();
    expect(await app.readStorage('records/')).toEqual({});
  });

  test('the second tap of a double tap cannot confirm the deletion', async ({ app }) => {
    await openAccount(app);

    const isConfirmationReachable = await app.getButton('Delete account').evaluate(async (row) => {
      row.click();
      await new Promise(requestAnimationFrame);
      const button = [...document.querySelectorAll('button')].find(
        ({ textContent }) => textContent === 'Delete everything',
      );
      const { x, y, width, height } = button.getBoundingClientRect();
      return button.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });

    expect(isConfirmationReachable).toBe(false);
  });

  test('a deleted account cannot sign in', async ({ app, request }) => {
    await openAccount(app);
    const email = await readAccountEmail(app);

    await app.tap('Delete account');
    await app.tap('Delete everything');
    await app.getButton('I already have an account').waitFor();

    const response = await request.post(`${API_URL}/auth/login`, {
      data: { email, password: PASSWORD },
    });
    expect(response.status()).toBe(401);
  });

  test('an unreachable server leaves the records and offers Retry', async ({ app, context }) => {
    await openAccount(app);
    await app.tap('Delete account');
    await context.setOffline(true);

    await app.tap('Delete everything');

    await expect(app.getButton('Retry')).toBeVisible();
    expect(await app.readRecords('profile')).toHaveLength(1);
    await app.capture('delete-account-offline');
  });

  test('without an account, the phone is wiped while locked', async ({ app }) => {
    await openAccount(app, 'locked');
    await app.capture('account-no-subscription');

    await app.tap('Delete my data');
    await app.tap('Delete everything');

    await expect(app.getButton('I already have an account')).toBeVisible();
    expect(await app.readStorage('records/')).toEqual({});
  });

  test('after a 401, she can clear this phone only', async ({ app }) => {
    await app.open({ scenario: 'subscribed' });
    await revokeToken(app);
    await app.tap('Close');
    await app.openTab('Account');

    await app.tap('Delete account');
    await app.capture('delete-account-signed-out');
    await app.tap('Clear this phone only');

    await expect(app.getText('Your account still exists.')).toBeVisible();
  });
});

test('Account opens the wellness disclaimer', async ({ app }) => {
  await openAccount(app, 'locked');

  await app.tap('Wellness disclaimer');

  await expect(app.getText('It is not a medical device')).toBeVisible();
  await app.capture('disclaimer');
});
