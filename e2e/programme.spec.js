import { expect, test } from './support/fixtures';
import { playToEnd, startFirstSession } from './support/player';

test('a session missed this week can be done from the Programme', async ({ app }) => {
  await app.open({ scenario: 'week-7' });
  await app.tap(/Week 7 of 24/);
  await app.getText('7 of 13 sessions done').waitFor();
  await app.capture('programme');

  await app.tap('Wednesday 6 January: Posture, Catch up');
  await startFirstSession(app);
  await playToEnd(app);
  await app.tap('Done');
  await app.tap(/Week 7 of 24/);

  await expect(app.getButton('Wednesday 6 January: Posture, Done')).toBeVisible();
});

test('a later session can be previewed but not started', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.tap(/Week 1 of 24/);

  await app.tap('Tomorrow: Strength, Planned');

  await expect(app.getText('This will be ready for you on Saturday.')).toBeVisible();
  await expect(app.getButton('Start')).toBeHidden();
  await app.capture('overview-upcoming');
});

test('a release left on the rest day is still offered in the next week', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.returnAt('2027-01-14T10:00');
  await app.getText('Rest day').waitFor();
  await app.capture('today-rest-day');
  await startFirstSession(app);
  await app.tap('Close');
  await app.tapInDialog('Stop for now');

  await app.returnAt('2027-01-15T10:00');

  await expect(app.getButton('Start')).toBeVisible();
  await app.tap(/Week 2 of 24/);
  await expect(app.getText('Saved from 14 January')).toBeVisible();
});
