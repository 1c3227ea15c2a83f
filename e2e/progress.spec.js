import { expect, test } from './support/fixtures';

const getChart = (app, name) => app.page.getByRole('img', { name });

async function openProgress(app, scenario) {
  await app.open({ scenario });
  await app.openTab('Progress');
  await app.getButton('Add weight').waitFor();
}

/** Swipes with one finger from the centre of `locator` by `deltaX` and `deltaY`. */
async function swipeElement(locator, { deltaX = 0, deltaY = 0 }) {
  const stepCount = 8;
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let index = 0; index <= stepCount; index += 1) {
    const fraction = index / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaX * fraction, y: y + height / 2 + deltaY * fraction },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function saveWeightInStones(app, stones, pounds) {
  await app.page.getByRole('textbox', { name: /stones/i }).fill(stones);
  await app.page.getByRole('textbox', { name: /pounds/i }).fill(pounds);
  await app.tap('Save');
}

test('each range has its own adherence', async ({ app }) => {
  await openProgress(app, 'week-7');
  await expect(app.getText('21 of 29 days')).toBeVisible();
  await app.capture('progress-month');

  await app.chooseOption('Week');

  await expect(app.getText('4 of 6 days')).toBeVisible();
  await app.capture('progress-week');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a chart reads values on a tap or horizontal drag, and scrolls on a vertical one', async ({
    app,
  }) => {
    await openProgress(app, 'week-7');
    const chart = getChart(app, 'Weight trend chart');
    const { y: initialY, width } = await chart.boundingBox();

    await chart.tap({ position: { x: width - 5, y: 50 } });
    await expect(app.page.getByRole('heading', { name: 'Wednesday 6 January' })).toBeVisible();
    await swipeElement(chart, { deltaX: -width / 2 });
    await expect(app.page.getByRole('heading', { name: 'Friday 11 December' })).toBeVisible();
    await app.capture('progress-selected-point');
    await app.tap('Back to the summary');

    await swipeElement(chart, { deltaY: -150 });
    await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(initialY);
    await expect(app.getButton('Back to the summary')).toBeHidden();
  });
});

test('the weight chart follows added, edited and deleted entries', async ({ app }) => {
  await openProgress(app, 'first-day');
  await app.capture('progress-empty');
  await app.tap('Weight history');
  await expect(app.getText('Nothing here yet')).toBeVisible();
  await app.capture('progress-weight-history-empty');

  await app.tap('Add weight');
  await saveWeightInStones(app, '11', '2');
  await app.tap('Back');
  await expect(getChart(app, 'Weight trend chart. Today: 11 st 2 lb.')).toBeVisible();
  await app.capture('progress-one-point');

  await app.returnAt('2027-01-30T09:00');
  await app.tap('Add weight');
  await saveWeightInStones(app, '10', '12');
  await expect(app.getText('4 lb down')).toBeVisible();
  await app.capture('progress-gap');

  await app.tap('Weight history');
  await app.tap(/^10 st 12 lb/);
  await saveWeightInStones(app, '10', '13');
  await app.tap(/^11 st 2 lb/);
  await app.tap('Delete entry');
  await app.tap('Back');
  await expect(getChart(app, 'Weight trend chart. Today: 10 st 13 lb.')).toBeVisible();
});

test('five years are charted by month, and the lists render only visible rows', async ({ app }) => {
  await openProgress(app, 'five-years');

  await app.chooseOption('Programme');
  await expect(getChart(app, 'Weight trend chart. Jan 2022 average')).toBeVisible();
  await app.capture('progress-five-years');

  await app.tap('Steps history');
  await expect(app.getText('31 entries')).toBeVisible();
  expect(await app.getButton(/\d steps/).count()).toBeLessThan(100);
  await app.capture('progress-steps-history');
  await app.tap('Back');

  await app.tap('All sessions');
  await expect(app.page.getByRole('heading', { name: 'Jan 2027' })).toBeVisible();
  await app.capture('progress-session-history');
});
