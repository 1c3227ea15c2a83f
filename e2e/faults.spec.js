import { expect, test } from './support/fixtures';
import { logBottle } from './support/journeys';

function writeItem(page, key, text) {
  return page.evaluate(
    (item) => globalThis.midstrideDev.services.storage.writeItem(...item),
    [key, text],
  );
}

test('full storage is shown, and the log is stored once there is space', async ({ app, page }) => {
  await app.open({ scenario: 'subscribed' });
  await app.setDevValues({ isOffline: true });
  const freeStorage = await page.evaluateHandle(() => {
    const { storage } = globalThis.midstrideDev.services;
    const originalMethods = { ...storage };
    storage.writeItem = () => Promise.reject(new Error('database or disk is full'));
    return () => Object.assign(storage, originalMethods);
  });

  await logBottle(app);
  await expect(app.getText('aren’t saved on this phone')).toBeVisible();
  await app.capture('storage-full');
  await freeStorage.evaluate((restoreMethods) => restoreMethods());
  await expect(app.getText('aren’t saved on this phone')).toBeHidden();

  await app.reload();
  await expect(app.getButton(/^Water: 500 ml/)).toBeVisible();
});

test.describe('with unreadable storage', () => {
  test.use({ expectedConsolePattern: /is corrupt|storedVersion/ });

  test('a corrupt partition comes back from the server', async ({ app, page }) => {
    await app.open({ scenario: 'one-week' });
    const recordCount = (await app.readRecords('waterLogs')).length;
    await writeItem(page, 'records/waterLogs/2027-01', '{"truncated');

    await app.reload();

    await expect(app.getText('Some records on this phone were damaged.')).toBeVisible();
    await expect.poll(() => app.readRecords('waterLogs')).toHaveLength(recordCount);
    await app.capture('storage-corrupt');
  });

  test('storage from a newer release is left unchanged', async ({ app, page }) => {
    await app.open({ scenario: 'locked' });
    await writeItem(page, 'schemaVersion', '99');
    const itemsBefore = await app.readStorage();

    await app.reload();

    await expect(app.getText('We couldn’t open your records')).toBeVisible();
    expect(await app.readStorage()).toEqual(itemsBefore);
    await app.capture('load-failure');
  });
});

test('Today rolls over when midnight passes with the screen open', async ({ app, page }) => {
  await page.clock.install();
  await app.open({ scenario: 'subscribed', time: '2027-01-08T23:55' });
  await logBottle(app);

  await app.fastForwardUntil(/^Saturday,? 9 January$/);

  await expect(app.getButton(/^Water: 0 ml/)).toBeVisible();
});

test('the countdown to the window allows for the clocks going forward', async ({ app }) => {
  await app.open({ scenario: 'subscribed', time: '2027-03-27T23:00' });

  await expect(app.getButton(/^Fasting: (10 h|9 h 5\d)/)).toBeVisible();
});

test.describe('on a flight from London to Los Angeles', () => {
  // The test sets the zone itself; Chromium accepts only one override.
  test.use({ timezoneId: '' });

  test('a log keeps its date while Today returns to the previous day', async ({
    app,
    page,
    context,
  }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await app.open({ scenario: 'subscribed', time: '2027-01-09T01:00' });
    await logBottle(app);

    await app.setForeground(false);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await app.setForeground(true);

    await expect(app.getText(/^Friday,? 8 January$/)).toBeVisible();
    expect(await app.readRecords('waterLogs')).toMatchObject([{ date: '2027-01-09' }]);
  });
});

test('after 10 weeks away, the week has kept counting and the plan is unchanged', async ({
  app,
}) => {
  await app.open({ scenario: 'one-week' });
  await app.returnAt('2027-03-19T09:00');

  await app.reload();

  await expect(app.getButton(/^Phase 1 · Ease in Week 12 of 24/)).toBeVisible();
  await app.capture('today-after-ten-weeks');
});

test('food search left open overnight logs to the new day', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.openTab('Food');
  await app.tap('Add food');
  await app.getText('What did you have?').waitFor();

  await app.returnAt('2027-01-09T08:00');
  await app.page.getByRole('textbox').pressSequentially('banana');
  await app.tap(/^Banana \d/);
  await app.tap('Add');

  await expect.poll(() => app.readRecords('mealLogs')).toMatchObject([{ date: '2027-01-09' }]);
});

test.describe('with a record that cannot be rendered', () => {
  test.use({ expectedConsolePattern: /TypeError/ });

  test('the error boundary offers to try again', async ({ app, page }) => {
    await app.open({ scenario: 'onboarded' });
    const key = 'records/profile/undated';
    const text = (await app.readStorage(key))[key];
    await writeItem(page, key, text.replace('walkSubstitutions', 'unknownField'));

    await app.reload();

    await expect(app.getButton('Try again')).toBeVisible();
    await app.capture('crash');
  });
});
