import { expect, test } from './support/fixtures';

async function tapInGroup(app, groupName, buttonName) {
  await app.page
    .getByRole('group', { name: groupName })
    .getByRole('button', { name: buttonName })
    .click();
}

async function startFastAt(app, time) {
  await app.returnAt(time);
  await app.tap('Start fast');
}

test('a fast from 20:00 with its end corrected to 08:00 lasts 12 h', async ({ app }) => {
  await app.open({ scenario: 'subscribed', time: '2027-01-08T11:20' });
  await app.tap(/^Fasting: .* until you fast/);
  await app.capture('fasting-empty');
  await startFastAt(app, '2027-01-08T20:00');
  await app.returnAt('2027-01-09T09:00');
  await app.tap('End fast');
  await app.tap(/^Fasted for 13 h/);

  await tapInGroup(app, 'Ended', 'An hour earlier');
  await app.capture('fasting-edit');
  await app.tap('Save');

  await expect(app.getText('Fasted for 12 h', { exact: true })).toBeVisible();
});

test('a start in the future is refused with a message', async ({ app }) => {
  await app.open({ scenario: 'one-week' });
  await app.tap(/^Fasting:/);
  await startFastAt(app, '2027-01-08T21:10');
  await app.returnAt('2027-01-09T07:35');
  await app.capture('fasting-running');
  await app.tap(/^Fasting for 10 h/);

  await tapInGroup(app, 'Started', 'Next day');

  await expect(app.getText('That start is in the future.')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
  await app.capture('fasting-edit-invalid');
});

test('a fast left open for days asks when it ended', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.tap(/^Fasting:/);
  await startFastAt(app, '2027-01-08T20:00');

  await app.returnAt('2027-01-11T09:00');
  await expect(app.getText('When did your fast end?').first()).toBeVisible();
  await app.capture('fasting-overdue');
  await app.tap('Set the end time');
  await app.tap('Save');

  await expect(app.getText('Fasted for 14 h', { exact: true })).toBeVisible();
});

test('Undo restores a deleted fast', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.tap(/^Fasting:/);
  await app.tap('Start fast');
  await app.tap(/^Fasting for/);
  await app.tap('Delete fast');
  await expect(app.getButton('Start fast')).toBeVisible();

  await app.tap('Undo');

  await expect(app.getButton('End fast')).toBeVisible();
});

test('the snack and the next meal time a fast across a clock change', async ({ app }) => {
  await app.open({ scenario: 'subscribed', time: '2027-03-27T19:00' });
  await app.openTab('Food');
  await app.returnAt('2027-03-27T20:00');
  await app.tap('Mark snack eaten');

  await app.returnAt('2027-03-28T08:00');
  await app.tap('Mark first meal eaten');

  await app.openTab('Today');
  await app.tap(/^Fasting:/);
  await expect(app.getText('Fasted for 11 h', { exact: true })).toBeVisible();
});

test('with advice to limit fluids, nothing prompts her to fast or drink', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await app.openTab('Account');
  await app.tap(/^About you/);
  await app.tap(/^Your health/);
  await app.page.getByRole('checkbox', { name: 'limit fluids' }).click();
  await app.tap('Save');
  await app.reload();
  await expect(app.getText(/fast\b|2,000/)).toHaveCount(0);
  await app.capture('today-health-condition');

  await app.tap(/^Meal times:/);

  await expect(app.getText('Meal times')).toBeVisible();
  await expect(app.getButton('Start fast')).toHaveCount(0);
  await app.capture('fasting-health-condition');
});
