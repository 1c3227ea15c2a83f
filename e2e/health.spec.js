import { expect, test } from './support/fixtures';

const HEALTH_VALUES_BY_DATE = {
  '2027-01-07': { steps: 7639, weight: 66.2 },
  '2027-01-08': { steps: 2140 },
};

async function openHealthData(app, devValues) {
  await app.open({ scenario: 'subscribed', devValues });
  await app.tap(/^Steps:/);
  await app.tap(/^Health data/);
}

test('acceptance 11: with health permission denied, Progress offers manual weight and Settings', async ({
  app,
}) => {
  await app.open({ scenario: 'one-week', devValues: { healthMode: 'denied' } });
  await app.openTab('Progress');
  await app.tap('Connect');
  await app.tap('Continue');
  await app.tap('Back');

  await app.tap('Connect in Settings');
  expect(await app.getDevValues()).toMatchObject({ wereHealthSettingsOpened: true });
  await app.capture('health-progress-denied');

  await app.tap('Add weight');
  await app.fillField('Weight in kilograms', '65,8');
  await app.tap('Save');
  await expect
    .poll(() => app.readRecords('healthSamples'))
    .toContainEqual(expect.objectContaining({ date: '2027-01-08', source: 'manual', value: 65.8 }));
});

test('connecting imports steps, and the pedometer adds to them', async ({ app }) => {
  await openHealthData(app, { healthValuesByDate: HEALTH_VALUES_BY_DATE });
  await app.capture('health-explanation');
  expect(await app.getDevValues()).not.toHaveProperty('wasHealthPermissionRequested');

  await app.tap('Continue');
  await expect(app.getText('You’re connected')).toBeVisible();
  await app.capture('health-connected');
  await app.tap('Back');
  await app.capture('health-steps');
  await app.tap('Turn on live steps');
  await expect(app.getText('Live steps are on')).toBeVisible();
  await app.setDevValues({ walkedStepCount: 60 });
  await app.tap('Close');

  await expect(app.getButton('Steps: 2,200 steps')).toBeVisible();
});

test('after Stop importing, a new total is not imported', async ({ app }) => {
  await openHealthData(app, { healthValuesByDate: HEALTH_VALUES_BY_DATE });
  await app.tap('Continue');
  await app.tap('Stop importing');

  await app.setDevValues({ healthValuesByDate: { '2027-01-08': { steps: 5000 } } });
  await app.returnAt('2027-01-08T12:00');
  await app.tap('Back');

  await expect(app.getText('Not connected')).toBeVisible();
  await expect(app.getText('2,140')).toBeVisible();
});

test('manual steps are validated, saved, deleted and restored', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.tap('Steps: Add steps');
  await app.tap('Enter steps yourself');
  await app.fillField('Total for the day in steps', '250000');
  await app.tap('Save');
  await expect(app.getText('Enter a number from 0 steps to 100,000 steps.')).toBeVisible();
  await app.capture('health-steps-entry-error');

  await app.fillField('Total for the day in steps', ' 8,250');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.tap('Steps: 8,250 steps');
  await app.tap('Edit steps');
  await app.capture('health-steps-edit');
  await app.tap('Delete entry');
  await expect(app.getButton('Steps: Add steps')).toBeVisible();
  await app.tap('Undo');

  await expect(app.getButton('Steps: 8,250 steps')).toBeVisible();
});

test('Health data follows the store’s condition on each return to the app', async ({ app }) => {
  await openHealthData(app);
  await app.tap('Continue');

  for (const [healthMode, title] of [
    ['denied', 'We can’t see your steps or weight'],
    ['partial', 'Steps only, for now'],
    ['empty', 'Nothing from Health Connect yet'],
    ['updateRequired', 'Get the latest Health Connect'],
    ['unavailable', 'Health Connect isn’t on this phone'],
  ]) {
    await app.setForeground(false);
    await app.setDevValues({ healthMode });
    await app.setForeground(true);
    await expect(app.getText(title)).toBeVisible();
    await app.capture(`health-${healthMode}`);
  }
});

test('a mistyped low weight lifts the deficit, and correcting it restores the target', async ({
  app,
}) => {
  await app.open({ scenario: 'subscribed' });
  await app.tap('Quick log');
  await app.tap('Weight');
  await app.fillField('Weight in kilograms', '46,5');
  await app.capture('health-weight-entry');
  await app.tap('Save');
  await expect(app.getText('Your daily target is now 1,480 kcal.')).toBeVisible();
  await app.capture('health-low-weight');

  await app.tap('Correct that weight');
  await app.fillField('Weight in kilograms', '64.5');
  await app.tap('Save');

  await expect(app.getText('your daily target is 1,600 kcal again.')).toBeVisible();
});

test('a weight in stones is saved for an earlier day', async ({ app }) => {
  await app.open({ scenario: 'first-day' });
  await app.tap('Quick log');
  await app.tap('Weight');
  await app.fillField('Weight in stones', '10');
  await app.fillField('Weight in pounds', '7');
  await app.tap('Previous day');
  await app.capture('health-weight-stones');

  await app.getButton('Save').dblclick();

  await expect(app.getText('10 st 7 lb saved.')).toBeVisible();
  await expect
    .poll(() => app.readRecords('healthSamples'))
    .toMatchObject([{ date: '2027-01-07', value: 66.678078 }]);
});
