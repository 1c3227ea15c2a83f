import { expect, test } from './support/fixtures';

const SEARCH_FIELD = 'Search foods and drinks';

async function addQuickEntry(app, { name, grams = '', kcal }) {
  await app.tap(/^Enter it yourself/);
  await app.fillField('Food', name);
  await app.fillField('Amount in grams', grams);
  await app.fillField('Calories in kcal', kcal);
  await app.tap('Add');
  await app.tap('Done');
}

function getField(app, name) {
  return app.page.getByRole('textbox', { name, exact: true });
}

test.beforeEach(async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.openTab('Food');
  await app.tap('Add food');
});

test('acceptance 4: eating 1,900 of 1,600 makes the next three days 1,500', async ({ app }) => {
  await addQuickEntry(app, { name: 'Wedding lunch', kcal: '1,900' });
  await expect(app.getText('1,900 of 1,600 kcal')).toBeVisible();

  for (const day of ['Saturday 9', 'Sunday 10', 'Monday 11']) {
    if (day === 'Monday 11') await app.tap('Next week');
    await app.chooseOption(`${day} January`);
    await expect(app.getText('0 of 1,500 kcal', { exact: true })).toBeVisible();
    await expect(app.getText(/Friday 8 January was 300 kcal over/)).toBeVisible();
  }
  await app.capture('food-future-day');

  await app.chooseOption('Tuesday 12 January');
  await expect(app.getText('0 of 1,600 kcal', { exact: true })).toBeVisible();
});

test('a misspelt food is found, logged for yesterday and listed as recent', async ({ app }) => {
  await app.capture('food-search-empty');
  await app.tap('Previous day');
  await app.fillField(SEARCH_FIELD, 'bananna');
  await app.capture('food-search-results');
  await app.tap(/^Banana \d/);
  await app.tap('More servings');
  await app.tap('More servings');
  await expect(app.getText('2 servings')).toBeVisible();
  await app.capture('food-amount');

  await app.getButton('Add').dblclick();

  await expect(getField(app, SEARCH_FIELD)).toHaveValue('');
  await expect(app.getButton(/^Banana \d/)).toBeVisible();
  await app.capture('food-search-recent');
  await expect
    .poll(() => app.readRecords('mealLogs'))
    .toMatchObject([{ name: 'Banana', date: '2027-01-07', time: null }]);
});

test('a search without results leads to an entry that keeps her text', async ({ app }) => {
  await app.fillField(SEARCH_FIELD, 'bobotie');
  await expect(app.getText('We couldn’t find that')).toBeVisible();
  await app.capture('food-search-no-results');
  await app.tap(/^Enter it yourself/);
  await app.fillField('Calories in kcal', '9000');
  await app.tap('Add');
  await expect(app.getText('Enter a number from 0 kcal to 5,000 kcal.')).toBeVisible();
  await app.capture('food-quick-entry-invalid');

  await app.tap('Back');
  await app.tapInDialog('Keep editing');
  await expect(getField(app, 'Food')).toHaveValue('Bobotie');

  await app.tap('Back');
  await app.tapInDialog('Discard');
  await expect(getField(app, SEARCH_FIELD)).toHaveValue('bobotie');
});

test('100 g at 200 kcal edited to 150 g is 300 kcal, also after reopening', async ({ app }) => {
  await addQuickEntry(app, { name: 'Flapjack', grams: '100', kcal: '200' });

  await app.tap(/^Flapjack/);
  await app.fillField('Amount in grams', '');
  await getField(app, 'Amount in grams').pressSequentially('150');
  await app.tap('Save');
  await app.reload();
  await app.openTab('Food');

  await expect(app.getText('300 of 1,600 kcal')).toBeVisible();
  await app.tap(/^Flapjack/);
  await expect(getField(app, 'Calories in kcal')).toHaveValue('300');
  await app.capture('food-edit-entry');
});

test('Undo restores a deleted entry', async ({ app }) => {
  await addQuickEntry(app, { name: 'Flapjack', kcal: '200' });

  await app.tap(/^Flapjack/);
  await app.tap('Delete this entry');
  await expect(app.getText('0 of 1,600 kcal', { exact: true })).toBeVisible();
  await app.tap('Undo');

  await expect(app.getText('200 of 1,600 kcal')).toBeVisible();
});
