import { expect, test } from './support/fixtures';
import { revokeToken } from './support/journeys';

const FULL_CONFIRMATION = '9 reminders set, first at 10:00';

async function openReminders(app) {
  await app.openTab('Account');
  await app.tap(/^Reminders/);
}

async function launchWithReminders(app, options) {
  await app.open({ scenario: 'subscribed', ...options });
  await openReminders(app);
  await app.tap('Turn on reminders');
}

async function listScheduled(app) {
  return (await app.getDevValues()).scheduledNotifications.reminders ?? [];
}

async function listScheduledIds(app) {
  return (await listScheduled(app)).map(({ id }) => id);
}

async function findScheduled(app, id) {
  return (await listScheduled(app)).find((notification) => notification.id === id);
}

function getSelectedTab(app) {
  return app.page.getByRole('tab', { selected: true });
}

test('acceptance 10: enabling reminders confirms their count and first time', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await openReminders(app);
  await expect(app.getText('No reminders set')).toBeVisible();
  await app.capture('reminders-off');

  await app.tap('Turn on reminders');

  await expect(app.getText(FULL_CONFIRMATION, { exact: true })).toBeVisible();
  expect(await listScheduled(app)).toHaveLength(9);
  await app.capture('reminders-on');
  await app.tap('Back');
  await expect(app.getButton('Reminders 9 set')).toBeVisible();
  await app.capture('account-settings');
});

test('saving three times moves the reminders and leaves the count unchanged', async ({ app }) => {
  await launchWithReminders(app);

  await app.tap(/^Session reminder at/);
  await app.tap('An hour earlier');
  await app.tap('Save');
  await app.tap(/^Water reminders at/);
  await app.tap('An hour later');
  await app.capture('reminders-time');
  await app.tap('Save');
  await app.tap(/^Meal reminders at/);
  await app.chooseOption('15 minutes before');
  await app.capture('reminders-lead');
  await app.chooseOption('30 minutes before');
  await app.tap('Save');

  await expect(app.getText('9 reminders set, first at 12:00', { exact: true })).toBeVisible();
  expect(await findScheduled(app, 'session')).toMatchObject({ time: '07:00' });
  expect(await findScheduled(app, 'meal-dinner')).toMatchObject({ time: '18:30' });
});

test('denied permission schedules nothing until it is granted in Settings', async ({ app }) => {
  await launchWithReminders(app, { devValues: { notificationPermission: 'denied' } });
  await expect(app.getButton('Open Settings')).toBeVisible();
  expect(await listScheduled(app)).toEqual([]);
  await app.capture('reminders-denied');

  await app.setDevValues({ notificationPermission: 'granted' });
  await app.returnAt('2027-01-08T09:45');

  await expect(app.getText(FULL_CONFIRMATION)).toBeVisible();
});

test('the lock keeps only the trial reminder, and blocks a tap', async ({ app }) => {
  await launchWithReminders(app);
  await expect(app.getText(FULL_CONFIRMATION)).toBeVisible();
  const tappedNotification = await findScheduled(app, 'water-0');

  await revokeToken(app);
  await app.tap('Close');
  await openReminders(app);
  await expect(app.getText('1 reminder set, first at 10:00 on 6 February')).toBeVisible();
  expect(await listScheduledIds(app)).toEqual(['trial']);
  await app.capture('reminders-locked');

  await app.setDevValues({ tappedNotification });
  await expect(getSelectedTab(app)).toHaveAccessibleName('Today');
});

test('a tap on each reminder opens its screen', async ({ app }) => {
  await launchWithReminders(app);
  await expect(app.getText(FULL_CONFIRMATION)).toBeVisible();
  const expectedLocatorsById = {
    'meal-dinner': getSelectedTab(app).filter({ hasText: 'Food' }),
    'water-0': app.page.getByRole('heading', { name: 'Water', exact: true }),
    trial: getSelectedTab(app).filter({ hasText: 'Account' }),
    fast: app.getButton('Start fast'),
    session: app.page.getByRole('heading', { name: 'What you’ll do' }),
  };

  for (const [id, expectedLocator] of Object.entries(expectedLocatorsById)) {
    await app.setDevValues({ tappedNotification: await findScheduled(app, id) });
    await expect(expectedLocator).toBeVisible();
  }
});

test('the tap that launches the app opens a tab', async ({ app }) => {
  const tappedNotification = { route: { name: 'Tabs', params: { screen: 'Account' } } };

  await app.open({ scenario: 'locked', devValues: { tappedNotification } });

  await expect(getSelectedTab(app)).toHaveAccessibleName('Account');
});

test('the tap that launches the app opens a sheet', async ({ app }) => {
  const tappedNotification = { route: { name: 'Water' } };

  await app.open({ scenario: 'subscribed', devValues: { tappedNotification } });

  await expect(app.page.getByRole('dialog', { name: 'Water' })).toBeVisible();
});
