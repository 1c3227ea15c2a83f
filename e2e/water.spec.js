import { expect, test } from './support/fixtures';

test('acceptance 6: a bottle, a glass and Undo leave 500 ml of 2,000', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.tap('Water: 0 ml of 2,000');
  await app.capture('water-empty');

  await app.tap('Bottle, 500 ml');
  await app.tap('Glass, 250 ml');
  await app.tap('Undo 250 ml');

  await app.capture('water-logged');
  await app.reload();
  await expect(app.getButton('Water: 500 ml of 2,000')).toBeVisible();
});

test('an open sheet starts again from 0 after midnight', async ({ app }) => {
  await app.open({ scenario: 'subscribed', time: '2027-01-08T23:00' });
  await app.tap(/^Water:/);
  for (const name of ['Large, 750 ml', 'Large, 750 ml', 'Bottle, 500 ml']) await app.tap(name);
  await expect(app.getText('You’ve reached today’s target.')).toBeVisible();
  await app.capture('water-target-reached');

  await app.returnAt('2027-01-09T08:00');

  await expect(app.getText('0 ml', { exact: true })).toBeVisible();
  await expect(app.getButton('Undo')).toBeDisabled();
});
