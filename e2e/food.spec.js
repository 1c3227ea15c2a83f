import { expect, test } from './support/fixtures';

async function openFood(app, scenario = 'subscribed') {
  await app.open({ scenario });
  await app.openTab('Food');
}

function getCheckbox(app, name) {
  return app.page.getByRole('checkbox', { name });
}

test('the first visit asks for her details and explains the target', async ({ app }) => {
  await app.open({ scenario: 'first-day' });
  await app.returnAt('2027-01-09T09:00');
  await app.getButton('Set up my meals').scrollIntoViewIfNeeded();
  await expect(app.getText('First meal · 10:00')).toBeVisible();
  await app.capture('food-today-prompt');
  await app.openTab('Food');
  await app.capture('food-first-visit');

  await app.tap('Set up my meals');
  await app.tap('Next');
  await expect(app.getText(/from 4 st 11 lb to 47 st 3 lb/)).toBeVisible();
  await app.capture('food-setup-invalid');
  await app.chooseOption('Kilograms');
  await app.fillField('Weight in kilograms', '93,5');
  await app.fillField('Height in feet', '5');
  await app.fillField('Height in inches', '4');
  await app.tap('Next');
  await getCheckbox(app, 'No fish').click();
  await app.capture('food-setup-avoided');
  await app.tap('Next');
  await expect(app.getButton('See my target')).toBeDisabled();
  await getCheckbox(app, 'I take medication for diabetes').click();
  await getCheckbox(app, 'None of these').click();
  await app.capture('food-setup-safety');
  await app.tap('See my target');

  await expect(app.getText('1,970 kcal')).toBeVisible();
  await app.capture('food-setup-target');
  await app.tap('See my meals');
  await expect(app.getText('0 of 1,970 kcal')).toBeVisible();
  await expect
    .poll(() => app.readProfile())
    .toMatchObject({ heightCm: 162.56, avoidedFoods: ['fish'], healthConditions: [] });
  expect(await app.readRecords('healthSamples')).toMatchObject([{ type: 'weight', value: 93.5 }]);

  await app.chooseOption('Friday 8 January');
  await expect(app.getText(/before you set up your meals/)).toBeVisible();
  await app.capture('food-day-without-target');
});

test('acceptance 5: a 10:00–20:00 window places the three meals', async ({ app }) => {
  await openFood(app, 'phase-3');

  await expect(app.getText('First meal · 10:00')).toBeVisible();
  await expect(app.getText('Dinner · 17:00')).toBeVisible();
  await expect(app.getText('Snack · 19:00–20:00')).toBeVisible();
});

test('a double tap on Today logs a meal once, and Undo removes it', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });

  await app.getButton('Mark snack eaten').dblclick();

  await expect(app.getButton('Snack eaten')).toBeVisible();
  await expect.poll(() => app.readRecords('mealLogs')).toHaveLength(1);
  await app.tap('Undo');
  await expect.poll(() => app.readRecords('mealLogs')).toHaveLength(0);
  await app.capture('food-today-meals');
});

test('the week strip reaches past and coming days, and resets at midnight', async ({ app }) => {
  await openFood(app, 'overeaten');
  await app.tap('Mark first meal eaten');
  await app.capture('food-adjusted');

  await app.chooseOption('Thursday 7 January');
  await expect(app.getText('1,900 of 1,600 kcal')).toBeVisible();
  await app.capture('food-past-day');

  await app.tap('Next week');
  await expect(app.getText('0 of 1,600 kcal', { exact: true })).toBeVisible();
  await expect(app.getButton(/^Mark .* eaten$/)).toHaveCount(0);

  await app.returnAt('2027-01-09T08:00');
  await expect(app.page.getByRole('radio', { name: 'Saturday 9 January, today' })).toBeChecked();
});

test('a meal can be swapped, and then eaten in part', async ({ app }) => {
  await openFood(app);
  await app.tap(/^Dinner · /);
  await app.capture('food-meal');

  await app.tap('Swap');
  await app.capture('food-swap');
  await app.tapInDialog(/^Salmon and greens/);
  await expect(app.page.getByRole('heading', { name: 'Salmon and greens' })).toBeVisible();
  await app.tap('I ate part of it');
  await app.capture('food-part-portion');
  await app.tap(/^Half/);

  await expect(app.getText(/^Eaten at/)).toBeVisible();
  await app.capture('food-meal-eaten');
  await expect
    .poll(() => app.readRecords('mealLogs'))
    .toMatchObject([{ name: 'Salmon and greens', kcalTotal: expect.closeTo(336, -1) }]);
});

test('the shopping list keeps its checks and shares the unchecked items', async ({ app }) => {
  await app.page.addInitScript(() => {
    navigator.share = async ({ text }) => {
      globalThis.sharedText = text;
    };
  });
  await openFood(app);
  await app.tap('Shopping list');
  await getCheckbox(app, /^Broccoli/).click();

  await app.reload();
  await app.openTab('Food');
  await app.tap('Shopping list');

  await expect(getCheckbox(app, /^Broccoli/)).toBeChecked();
  await app.capture('food-shopping-list');
  await app.tap('Share what’s left');
  const sharedText = await app.page.evaluate(() => globalThis.sharedText);
  expect(sharedText).toContain('Olive oil');
  expect(sharedText).not.toContain('Broccoli');
});
