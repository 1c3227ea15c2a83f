import { expect, test } from './support/fixtures';
import { createEmail, submitSignUp } from './support/journeys';

async function openPaywall(app, devValues) {
  await app.open({ scenario: 'locked' });
  await app.setDevValues(devValues ?? {});
  await app.tap('See plans');
}

async function openConfirmation(app) {
  await openPaywall(app);
  await app.chooseOption('Six months');
  await app.tap('Subscribe, first month free');
  await submitSignUp(app, { email: createEmail() });
  await app.getButton('Confirm and start free month').waitFor();
}

test('acceptance 3: after the paywall is closed, Today shows only the paywall card', async ({
  app,
  page,
}) => {
  await openPaywall(app);
  await app.getText('£64.95').waitFor();
  await app.capture('paywall');

  await app.tap('Close');

  await expect(page.getByRole('heading')).toHaveText(['Today', 'Your 24 weeks are ready']);
  await expect(page.getByRole('button', { name: /^(?!Quick log)/ })).toHaveText(['See plans']);
  await app.capture('today-locked');
});

for (const tabName of ['Food', 'Progress']) {
  test(`${tabName} is locked without a subscription`, async ({ app, page }) => {
    await app.open({ scenario: 'locked' });

    await app.openTab(tabName);

    await expect(page.getByRole('heading')).toHaveText([tabName, 'Your 24 weeks are ready']);
  });
}

test('the quick-log button opens the paywall while locked', async ({ app }) => {
  await app.open({ scenario: 'locked' });

  await app.tap('Quick log');

  await expect(app.getButton('Subscribe, first month free')).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('prices are in euros', async ({ app }) => {
    await openPaywall(app);

    await expect(app.getText('74,95 €')).toBeVisible();
  });
});

test('the confirmation states the exact price and date', async ({ app }) => {
  await openConfirmation(app);

  await expect(app.getText('£64.95 every six months')).toBeVisible();
  await expect(app.getText('Your first payment is on 8 February 2027.')).toBeVisible();
  await app.capture('purchase-confirmation');
});

const PURCHASE_MESSAGES = {
  cancelled: 'Purchase cancelled.',
  slow: 'Waiting for the store.',
  offline: 'We couldn’t connect.',
  unavailable: 'The store isn’t available just now.',
};
for (const [billingMode, message] of Object.entries(PURCHASE_MESSAGES)) {
  test(`a purchase explains the billing mode "${billingMode}"`, async ({ app }) => {
    await openConfirmation(app);
    await app.setDevValues({ billingMode });

    await app.tap('Confirm and start free month');

    await expect(app.getText(message)).toBeVisible();
    await app.capture(`purchase-${billingMode}`);
  });
}

const PRODUCT_MESSAGES = { offline: 'You’re offline', unavailable: 'The store isn’t available' };
for (const [billingMode, message] of Object.entries(PRODUCT_MESSAGES)) {
  test(`Retry loads the prices after the billing mode "${billingMode}"`, async ({ app }) => {
    await openPaywall(app, { billingMode });
    await expect(app.getText(message)).toBeVisible();
    await app.capture(`paywall-${billingMode}`);

    await app.setDevValues({ billingMode: 'success' });
    await app.tap('Retry');

    await expect(app.getText('£64.95')).toBeVisible();
  });
}

test('a slow store shows placeholders for the prices', async ({ app, page }) => {
  await openPaywall(app, { billingMode: 'slow' });

  await expect(page.getByRole('progressbar', { name: 'Loading prices' })).toBeVisible();
  await app.capture('paywall-loading');
});

test('Restore leads an active subscriber to sign in, with no price', async ({ app }) => {
  await openPaywall(app, {
    subscription: { productId: 'monthly', purchasedAt: Date.parse('2026-12-01'), hasTrial: true },
  });

  await app.tap('Restore');

  await expect(app.getText('nothing more to pay')).toBeVisible();
  await expect(app.getText('£')).toHaveCount(0);
});

test('a returning subscriber is promised no free month', async ({ app }) => {
  const purchasedAt = Date.parse('2026-06-01');
  await openPaywall(app, {
    subscription: { productId: 'monthly', purchasedAt, cancelledAt: purchasedAt, hasTrial: true },
  });

  await expect(app.getButton('Subscribe')).toBeEnabled();
  await expect(app.getText(/free/i)).toHaveCount(0);
});

const LEGAL_TEXTS = { Terms: 'It renews until you cancel', Privacy: 'It is never sold' };
for (const [name, text] of Object.entries(LEGAL_TEXTS)) {
  test(`the paywall opens ${name}`, async ({ app }) => {
    await openPaywall(app);

    await app.tap(name);

    await expect(app.getText(text)).toBeVisible();
    await app.capture(name.toLowerCase());
  });
}
