import { expect, test } from './support/fixtures';

const getReviewCard = (app, week) => app.getButton(new RegExp(`Week ${week} review is ready`));
const getChangeRow = (app, name) => app.page.getByRole('group', { name });

async function readLatestPlan(app) {
  const plans = await app.readRecords('plans');
  return plans.sort((first, second) => first.id.localeCompare(second.id)).at(-1);
}

test('acceptance 9: Later keeps the target, and Confirm applies the changes', async ({ app }) => {
  await app.open({ scenario: 'week-6' });
  await expect(getReviewCard(app, 6)).toBeVisible();
  await app.capture('today-review-due');
  await getReviewCard(app, 6).click();

  await expect(getChangeRow(app, 'Daily target: from 1,600 to 1,480 kcal')).toBeVisible();
  await expect(getChangeRow(app, 'Eating window: from 12 to 11 hours')).toBeVisible();
  await expect(getChangeRow(app, 'Holds: from 20 to 25 seconds')).toBeVisible();
  await expect(getChangeRow(app, 'Cardio starts at: from 15 to 20 minutes')).toBeVisible();
  await app.capture('review-proposal');

  await app.tap('Later');
  await expect(getReviewCard(app, 6)).toBeVisible();
  await expect.poll(() => app.readRecords('reviews')).toMatchObject([{ status: 'deferred' }]);
  await app.openTab('Food');
  await expect(app.getText('0 of 1,600 kcal', { exact: true })).toBeVisible();

  await app.openTab('Progress');
  await getReviewCard(app, 6).click();
  await app.getButton('Confirm').dblclick();
  await expect(app.getText('Your next review is on 19 February.')).toBeVisible();
  await app.capture('review-confirmed');
  await app.tap('Done');

  await expect(app.getText('19 February · in 42 days')).toBeVisible();
  await app.openTab('Food');
  await expect(app.getText('0 of 1,480 kcal', { exact: true })).toBeVisible();
  await expect
    .poll(() => readLatestPlan(app))
    .toMatchObject({ phase: 2, baseKcal: 1480, windowHours: 11, holdSec: 25, cardioMinutes: 20 });
});

test('four reviews lead to maintenance in week 26', async ({ app }) => {
  await app.open({ scenario: 'subscribed' });

  for (const { week, date, targetChange } of [
    { week: 6, date: '2027-02-12', targetChange: 'from 1,600 to 1,500 kcal' },
    { week: 12, date: '2027-03-26', targetChange: 'from 1,500 to 1,400 kcal' },
    { week: 18, date: '2027-05-07', targetChange: 'from 1,400 to 1,350 kcal' },
    { week: 24, date: '2027-06-18', targetChange: 'from 1,350 to 1,750 kcal' },
  ]) {
    await app.returnAt(`${date}T09:00`);
    await getReviewCard(app, week).click();
    await expect(getChangeRow(app, targetChange)).toBeVisible();
    await app.tap('Confirm');
    await app.tap('Done');
  }
  await app.returnAt('2027-07-02T09:00');

  await expect(app.getText('Week 26', { exact: true })).toBeVisible();
  await expect(app.getText('Maintenance', { exact: true })).toBeVisible();
  await app.openTab('Progress');
  await expect(app.getText('24 weeks complete')).toBeVisible();
  expect(await readLatestPlan(app)).toMatchObject({ baseKcal: 1750, windowHours: 8, holdSec: 40 });
});

test('the final review can keep phase 4, and maintenance stays available', async ({ app }) => {
  await app.open({ scenario: 'week-24' });
  await getReviewCard(app, 24).click();
  await expect(app.getText(/Set to keep you at about/)).toBeVisible();
  await app.capture('review-final');

  await app.chooseOption('Phase 4');
  await app.tap('Confirm');

  await expect(app.getText(/Your plan carries on in phase 4/)).toBeVisible();
  await app.capture('review-finished');
  await app.tap('Done');

  await app.openTab('Progress');
  await app.tap(/24 weeks complete/);
  await app.chooseOption('Maintenance');
  await expect(getChangeRow(app, 'from 1,300 to 1,700 kcal')).toBeVisible();
  await app.capture('review-maintenance-sheet');
  await app.tap('Confirm');
  await expect(app.getText('Your plan carries on in maintenance')).toBeVisible();
});

test('a review explains a missing target before Food is set up', async ({ app }) => {
  await app.open({ scenario: 'first-day' });
  await app.returnAt('2027-02-12T09:00');

  await getReviewCard(app, 6).click();

  await expect(getChangeRow(app, 'Daily target: Not set yet. Open Food')).toBeVisible();
  await app.capture('review-without-target');
});
