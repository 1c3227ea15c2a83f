import { expect, test } from './support/fixtures';
import { answerUntilBodyMap } from './support/journeys';

test.beforeEach(({ app }) => app.open());

test('Welcome shows the disclaimer', async ({ app }) => {
  await expect(app.getText('not diagnosis, treatment or medical advice')).toBeVisible();
  await app.capture('welcome');
});

test('Next is disabled until a choice question is answered', async ({ app }) => {
  await app.tap('Start');

  const optionsByStep = {
    age: '55–64',
    stiffness: 'Not stiff',
    tension: 'Calm',
    minutes: '15 minutes',
  };
  for (const [stepName, option] of Object.entries(optionsByStep)) {
    await expect(app.getButton('Next')).toBeDisabled();
    await app.chooseOption(option);
    await app.capture(`onboarding-${stepName}`);
    await app.tap('Next');
  }
});

test('acceptance 1: Next stays disabled until a region is tapped on the body map', async ({
  app,
  page,
}) => {
  await answerUntilBodyMap(app);
  await expect(app.getButton('Next')).toBeDisabled();

  await page.getByTestId('region-lowerBack').click();

  await expect(page.getByRole('checkbox', { name: 'Lower back' })).toBeChecked();
  await expect(app.getButton('Next')).toBeEnabled();
  await app.capture('onboarding-regions');
});

test('the window step shows how she eases to her chosen length', async ({ app, page }) => {
  await answerUntilBodyMap(app);
  await page.getByRole('checkbox', { name: 'Neck' }).click();
  await app.tap('Next');

  await app.tap('Later');
  await app.chooseOption('9 hours');

  await expect(app.getText('Week 18 · 9 h')).toBeVisible();
  await expect(app.getText('8:30–17:30')).toBeVisible();
  await app.capture('onboarding-window');
});

test('Back returns to the previous step with its answer', async ({ app, page }) => {
  await answerUntilBodyMap(app);

  await app.tap('Back');

  await expect(page.getByRole('radio', { name: '10 minutes' })).toBeChecked();
});

test('onboarding continues at the same step after a restart', async ({ app }) => {
  await answerUntilBodyMap(app);

  await app.reload();

  await expect(app.getText('5 of 6')).toBeVisible();
});
