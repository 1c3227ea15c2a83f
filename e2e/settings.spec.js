import { expect, test } from './support/fixtures';

async function openSetting(app, rowName, scenario = 'subscribed') {
  await app.open({ scenario });
  await app.openTab('Account');
  await app.tap(rowName);
}

async function readCurrentPlan(app) {
  return (await app.readRecords('plans')).find(({ id }) => id === '2027-01-08');
}

function getSwitch(app, name) {
  return app.page.getByRole('switch', { name });
}

test('her answers can be changed while locked', async ({ app }) => {
  await openSetting(app, 'About you', 'locked');

  await app.tap(/^Session length/);
  await app.chooseOption('20 minutes');
  await app.capture('about-you-answer');
  await app.tap('Save');
  await app.tap(/^Tight areas/);
  await app.page.getByRole('checkbox', { name: 'Neck' }).click();
  await app.tap('Save');
  await app.tap(/^Eating window/);
  await app.tap('Earlier');
  await expect(app.getText('From today: 9:30–21:30').first()).toBeVisible();
  await app.capture('about-you-window');
  await app.tap('Save');
  await app.tap(/^Foods you avoid/);
  await app.page.getByRole('checkbox', { name: 'No nuts' }).click();
  await app.tap('Save');

  await expect(app.getText('Neck, shoulders and lower back')).toBeVisible();
  await expect
    .poll(() => app.readProfile())
    .toMatchObject({ minutesPerDay: 20, windowStart: '09:30', avoidedFoods: ['nuts'] });
});

test('a corrected weight changes the target only when confirmed', async ({ app }) => {
  await openSetting(app, 'About you');
  await app.capture('about-you');
  await app.tap(/^Weight and height/);

  await app.fillField('Weight in kilograms', ' 72,0 ');
  await app.tap('Save');
  await expect(app.page.getByRole('group', { name: 'Now: 1,600 kcal' })).toBeVisible();
  await expect(app.page.getByRole('group', { name: 'New: 1,680 kcal' })).toBeVisible();
  await app.capture('about-you-target-change');
  expect(await readCurrentPlan(app)).toMatchObject({ baseKcal: 1600 });

  await app.tap('Confirm');
  await expect(app.getText('72 kg · 163 cm')).toBeVisible();
  await expect.poll(() => readCurrentPlan(app)).toMatchObject({ baseKcal: 1680 });
});

test('an invalid weight is explained, and kept until she discards it', async ({ app }) => {
  await openSetting(app, 'About you');
  await app.tap(/^Weight and height/);

  await app.fillField('Weight in kilograms', '665');
  await app.tap('Save');
  await expect(app.getText('Enter a number from 30 kg to 300 kg.')).toBeVisible();
  await app.capture('about-you-measurements');
  await app.tap('Back');
  await app.capture('about-you-discard');
  await app.tap('Keep editing');
  await expect(app.page.getByRole('textbox', { name: 'Weight in kilograms' })).toHaveValue('665');

  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.getText('66.5 kg · 163 cm')).toBeVisible();
});

test('a health condition applies at once, and Reminders says why', async ({ app }) => {
  await openSetting(app, 'About you', 'phase-3');
  await app.tap(/^Your health/);

  await app.page.getByRole('checkbox', { name: 'limit fluids' }).click();
  await app.tap('Save');

  await expect
    .poll(() => readCurrentPlan(app))
    .toMatchObject({ safeguard: 'healthCondition', windowHours: 12 });
  await app.capture('about-you-safeguard');
  await app.tap('Done');
  await app.tap('Back');
  await app.tap(/^Reminders/);
  await expect(app.getText('we won’t prompt you to drink')).toBeVisible();
  await expect(app.getText('we won’t prompt you to fast')).toBeVisible();
  await app.capture('reminders-restricted');
});

test('comfort settings are saved to her profile', async ({ app }) => {
  await openSetting(app, 'Comfort', 'locked');

  await getSwitch(app, 'No kneeling').click();
  await getSwitch(app, 'Walk instead of rowing').click();

  await expect
    .poll(() => app.readProfile())
    .toMatchObject({ avoidedDemands: ['kneeling'], walkSubstitutions: ['row'] });
  await app.capture('comfort');
});

test('units, theme and spoken cues survive a relaunch', async ({ app }) => {
  await openSetting(app, /^Units and display/, 'locked');
  await app.capture('units-and-display');

  await app.chooseOption('Pounds');
  await app.chooseOption('Centimetres');
  await app.chooseOption('Dark');
  await getSwitch(app, 'Spoken cues').click();
  await app.reload();
  await app.openTab('Account');
  await app.tap('Units and display lb');

  await expect(app.page.getByRole('radio', { checked: true })).toHaveText([
    'Pounds',
    'Centimetres',
    'Dark',
  ]);
  await expect(getSwitch(app, 'Spoken cues')).not.toBeChecked();
});
