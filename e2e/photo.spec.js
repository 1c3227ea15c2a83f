import sharp from 'sharp';
import { expect, test } from './support/fixtures';

const ESTIMATE_URL = '**/meal-estimate';

async function openPhotoSource(app, devValues) {
  await app.open({ scenario: 'subscribed', devValues });
  await app.openTab('Food');
  await app.tap('Quick log');
  await app.tapInDialog('Meal photo');
}

async function chooseFile(app, buffer) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.tap('Choose from library');
  await (await chooserPromise).setFiles({ name: 'meal.png', mimeType: 'image/png', buffer });
}

function getFirstField(app, name) {
  return app.page.getByRole('textbox', { name }).first();
}

function mockEstimate(app, status, json) {
  return app.page.route(ESTIMATE_URL, (route) => route.fulfill({ status, json }));
}

test('acceptance 7: offline, a photo is saved as a draft and counts nothing', async ({
  app,
  context,
}) => {
  await openPhotoSource(app);
  await app.capture('photo-source');
  await context.setOffline(true);

  await app.tap('Take photo');

  await expect(app.getText('Saved as a draft')).toBeVisible();
  await expect(app.getButton('Enter manually')).toBeVisible();
  await app.capture('photo-offline');
  await context.setOffline(false);
  await app.reload();
  await app.openTab('Food');
  await expect(app.getButton(/^Photo draft/)).toBeVisible();
  await app.capture('photo-draft-list');
  expect(await app.readRecords('mealLogs')).toEqual([]);
});

test('acceptance 8: approving edited grams raises the day total by the edited kcal', async ({
  app,
}) => {
  await openPhotoSource(app);
  await app.tap('Take photo');

  await getFirstField(app, 'Amount in grams').fill('180');
  await app.capture('photo-review');
  await app.getButton('Approve').dblclick();

  await app.openTab('Food');
  await expect(app.getText('510 of 1,600 kcal')).toBeVisible();
  await expect
    .poll(() => app.readRecords('mealLogs'))
    .toMatchObject([{ source: 'photo', approved: true, kcalTotal: 510 }]);
});

test('100 g at 200 kcal edited to 150 g is 300 kcal after a restart', async ({ app }) => {
  const items = [{ name: 'Risotto', grams: 100, kcal: 200, confidence: 0.9 }];
  await mockEstimate(app, 200, { photoId: crypto.randomUUID(), items });
  await openPhotoSource(app);
  await app.tap('Take photo');

  await getFirstField(app, 'Amount in grams').fill('150');
  await app.reload();
  await app.openTab('Food');
  await app.tap(/^Photo ready to review/);

  await expect(getFirstField(app, 'Amount in grams')).toHaveValue('150');
  await expect(getFirstField(app, 'Calories')).toHaveValue('300');
});

test('Retry estimates a draft after a failed upload', async ({ app }) => {
  let uploadRoute;
  await app.page.route(ESTIMATE_URL, (route) =>
    uploadRoute ? route.continue() : (uploadRoute = route),
  );
  await openPhotoSource(app);
  await app.tap('Take photo');
  await expect.poll(() => Boolean(uploadRoute)).toBe(true);
  await app.capture('photo-estimating');
  await uploadRoute.abort();

  await app.tap('Retry');

  await expect(app.getButton('Approve')).toBeVisible();
});

test('Discard deletes the draft after a confirmation', async ({ app }) => {
  await openPhotoSource(app);
  await app.tap('Take photo');
  await app.tap('Discard');
  await app.capture('photo-discard-dialog');

  await app.tap('Discard photo');

  await expect(app.getText('0 of 1,600 kcal', { exact: true })).toBeVisible();
  await expect(app.getText('Not counted yet')).toBeHidden();
});

test('Enter manually keeps the draft until a food is added', async ({ app }) => {
  await app.page.route(ESTIMATE_URL, (route) => route.abort());
  await openPhotoSource(app);
  await app.tap('Take photo');
  await app.tap('Enter manually');
  await app.tap('Back');
  await expect(app.getText('Saved as a draft')).toBeVisible();

  await app.tap('Enter manually');
  await app.fillField('Search foods and drinks', 'banana');
  await app.tap(/^Banana \d/);
  await app.tap('Add');
  await app.tap('Done');

  await expect(app.getButton('Quick log')).toBeVisible();
  await expect(app.getText('Not counted yet')).toBeHidden();
});

test('a logged meal shows its uploaded photo, or nothing if that fails to load', async ({
  app,
}) => {
  const photo = app.page.getByRole('img', { name: 'Your meal photo' });
  await openPhotoSource(app);
  await app.tap('Take photo');
  await app.tap('Approve');

  await app.tap(/^Grilled salmon/);
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
  await app.capture('photo-logged-meal');
  await app.tap('Back');
  await app.page.route('**/me/photos/*', (route) => route.abort());
  const failurePromise = app.page.waitForEvent('requestfailed');
  await app.tap(/^Grilled salmon/);
  await failurePromise;

  await expect(photo).toBeHidden();
  await app.capture('photo-logged-meal-offline');
});

const UNUSABLE_RESPONSES = [
  {
    name: 'an estimate without items',
    status: 200,
    json: { items: [] },
    notice: 'We couldn’t tell',
  },
  {
    name: 'an unavailable estimator',
    status: 503,
    json: { error: { code: 'estimator_unavailable' } },
    notice: 'Photo estimates aren’t available',
  },
];

for (const { name, status, json, notice } of UNUSABLE_RESPONSES) {
  test(`${name} opens manual entry`, async ({ app }) => {
    await mockEstimate(app, status, json);
    await openPhotoSource(app);

    await app.tap('Take photo');

    await expect(app.getText(notice)).toBeVisible();
  });
}

test('a denied camera offers Settings and the library', async ({ app }) => {
  const create = { width: 40, height: 30, channels: 3, background: 'tomato' };
  await openPhotoSource(app, { cameraPermission: 'denied' });

  await app.tap('Take photo');
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.capture('photo-camera-denied');
  await chooseFile(app, await sharp({ create }).png().toBuffer());

  await expect(app.getButton('Approve')).toBeVisible();
});

test('a file that is not an image is refused with a message', async ({ app }) => {
  await openPhotoSource(app);

  await chooseFile(app, Buffer.from('not an image'));

  await expect(app.getText('We couldn’t use that photo.')).toBeVisible();
});
