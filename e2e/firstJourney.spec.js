import { expect, test } from './support/fixtures';
import { completeOnboarding, createEmail, submitSignUp } from './support/journeys';
import { playToEnd, readLatestSessionLog, startFirstSession } from './support/player';
import { API_URL } from './support/settings';

test('acceptance 2: the free session needs no account and ends at both prices and the trial end date', async ({
  app,
  page,
}) => {
  const apiUrls = [];
  page.on('request', (request) => request.url().startsWith(API_URL) && apiUrls.push(request.url()));
  await app.open();
  await completeOnboarding(app);
  await app.getText('Your free session').waitFor();
  await app.capture('overview-free');
  await app.tap('Start');
  await app.getText('Stop and call emergency services').waitFor();
  await app.capture('stop-signs');
  await app.tap('Got it, let’s begin');

  await playToEnd(app);

  await expect(app.getText('That’s day one done')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Monthly' })).toContainText('£12.99');
  await expect(page.getByRole('radio', { name: 'Six months' })).toContainText('£64.95');
  await expect(app.getText('8 Feb')).toBeVisible();
  expect(apiUrls).toEqual([]);
  await app.capture('paywall-after-free-session');
});

test('a new user subscribes, relaunches and plays the next day’s release', async ({ app }) => {
  await app.open();
  await completeOnboarding(app);
  await startFirstSession(app);
  await playToEnd(app);
  await app.tap('Subscribe, first month free');
  await submitSignUp(app, { email: createEmail() });
  await app.tap('Confirm and start free month');
  await expect(app.getText('Done for today')).toBeVisible();
  await app.capture('today-release-done');

  await app.reload();
  await app.returnAt('2027-01-09T08:00');
  await app.tap('Start');
  await playToEnd(app);

  await expect(app.getText('Release done')).toBeVisible();
  await expect
    .poll(() => readLatestSessionLog(app))
    .toMatchObject({ sessionType: 'release', scheduledDate: '2027-01-09' });
  await app.capture('session-done');
});

test('leaving the free session writes no log, and it resumes the next day', async ({ app }) => {
  await app.open({ scenario: 'onboarded' });
  await app.capture('today-free-session');
  await startFirstSession(app);
  await app.tap('Skip');
  await app.tap('Close');
  await app.page.getByRole('dialog', { name: 'Stop for now?' }).waitFor();
  await app.capture('player-leave');

  await app.tapInDialog('Stop for now');
  await app.returnAt('2027-01-09T08:00');
  await app.getText('Saturday 9 January').waitFor();
  await app.tap('Resume');

  await expect(app.getText(/^2 of \d+/)).toBeVisible();
  expect(await app.readRecords('sessionLogs')).toEqual([]);
});

test('the free session can be done without floor work', async ({ app, page }) => {
  await app.open({ scenario: 'onboarded' });
  await app.tap('Preview and adjust');
  await app.getText('Exercise mat').waitFor();

  await app.tap(/^Comfort options/);
  await page.getByRole('switch', { name: 'No floor work' }).click();
  await app.tap('Back');

  await expect(app.getText('Leaving out floor work')).toBeVisible();
  await expect(app.getText('Exercise mat')).toBeHidden();
});
