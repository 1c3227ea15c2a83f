import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.open({ scenario: 'subscribed', time: '2027-01-08T11:20' });
  await app.tap('Quick log');
});

test('water takes one further tap, and can be undone', async ({ app }) => {
  await app.capture('quick-log');

  await app.tap('Glass, 250 ml');
  await expect(app.getButton('Water: 250 ml of 2,000')).toBeVisible();
  await app.tap('Undo');

  await expect(app.getButton('Water: 0 ml of 2,000')).toBeVisible();
  await app.capture('today-trackers');
});

test('Start fast starts a fast and shows it', async ({ app }) => {
  await app.tap('Start fast');

  await expect(app.getButton(/^Fasting for/)).toBeVisible();
});

test('Weight, Steps and Search food each open their screen', async ({ app }) => {
  for (const name of ['Weight', 'Steps']) {
    await app.tap(name);
    await expect(app.page.getByRole('dialog', { name })).toBeVisible();
    await app.tap('Close');
    await app.tap('Quick log');
  }

  await app.tap('Search food');

  await expect(app.page.getByRole('heading', { name: 'Add food' })).toBeVisible();
});
