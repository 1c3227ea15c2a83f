import { expect, test } from './support/fixtures';
import {
  freezeClock,
  getTimer,
  playSeconds,
  playToEnd,
  readLatestSessionLog,
  startFirstSession,
} from './support/player';

const FIRST_WEEK_SESSIONS = [
  { sessionType: 'walk', date: '2027-01-08', title: 'Interval walk' },
  { sessionType: 'strength', date: '2027-01-09', title: 'Whole-body strength' },
  { sessionType: 'posture', date: '2027-01-10', title: 'Standing tall' },
  { sessionType: 'incline', date: '2027-01-11', title: 'Incline walk' },
  { sessionType: 'row', date: '2027-01-13', title: 'Rowing' },
];

async function listSessionNotifications(app) {
  return (await app.getDevValues()).scheduledNotifications.session ?? [];
}

async function expectCompleteLog(app, expectedFields) {
  await expect.poll(() => readLatestSessionLog(app)).toMatchObject(expectedFields);
  const { blocksDone, blocksTotal } = await readLatestSessionLog(app);
  expect(blocksDone).toBe(blocksTotal);
}

test.beforeEach(async ({ app }) => {
  await app.open({ scenario: 'subscribed' });
  await freezeClock(app);
});

test('a session of each type plays to its SessionLog', async ({ app }) => {
  await app.capture('today-sessions');
  await startFirstSession(app);
  await playToEnd(app);
  await expectCompleteLog(app, { sessionType: 'release', date: '2027-01-08' });

  for (const { sessionType, date, title } of FIRST_WEEK_SESSIONS) {
    await app.tap('Done');
    await app.returnAt(`${date}T16:00`);
    await app.tap(`Start ${title}`);
    await playToEnd(app);
    await expectCompleteLog(app, { sessionType, date });
  }
});

test('the Player leads through both sides of a hold, with speech', async ({ app }) => {
  await startFirstSession(app);
  await app.capture('player-get-ready');
  await app.tap(/^Up next/);
  await app
    .getButton(/each side/)
    .first()
    .click();

  await app.tap('I’m ready');
  await playSeconds(app, 3);

  await expect(getTimer(app)).toHaveText('0:17');
  await expect(app.getText('Left side')).toBeVisible();
  await app.capture('player-hold');

  await playSeconds(app, 17 + 8);

  await expect(app.getText(/^Right side/)).toBeVisible();
  expect((await app.getDevValues()).spokenText).toMatch(/^Right side\./);
});

test('a killed session resumes at the same block', async ({ app }) => {
  await startFirstSession(app);
  await playSeconds(app, 400);
  await app.getText('4 of 10').waitFor();
  await app.tap(/^Up next/);
  await app.getText('In this session').waitFor();
  await app.capture('player-block-list');

  await app.reload();
  await app.getButton('Resume').waitFor();
  await app.capture('today-release-unfinished');
  await app.tap('Preview and adjust');
  await app.getButton('Change or start again').waitFor();
  await app.capture('overview-unfinished');
  await freezeClock(app);
  await app.tap('Resume');

  await expect(app.getButton('Pause')).toBeVisible();
  await expect(app.getText('4 of 10')).toBeVisible();
});

test('a 20-minute walk has 15 minutes left after the phone was locked for 5', async ({ app }) => {
  await app.returnAt('2027-01-29T10:00');
  await app.tap(/^Interval walk/);
  await app.getButton('Allow notifications').waitFor();
  await app.capture('overview-walk');
  await app.tap('Allow notifications');
  await startFirstSession(app);
  await expect(app.getText('20 min left')).toBeVisible();

  await app.setForeground(false);
  await expect.poll(() => listSessionNotifications(app)).toHaveLength(11);
  await playSeconds(app, 5 * 60);
  await app.setForeground(true);

  await expect(app.getText('15 min left')).toBeVisible();
  await expect.poll(() => listSessionNotifications(app)).toEqual([]);
  await app.capture('player-walk');
});

test('an interval notification reopens a walk after a kill', async ({ app }) => {
  await app.setDevValues({ wasNotificationPermissionRequested: true });
  await startFirstSession(app, 'Start Interval walk');
  await app.setForeground(false);
  await expect.poll(() => listSessionNotifications(app)).not.toEqual([]);
  const [, tappedNotification] = await listSessionNotifications(app);
  await playSeconds(app, 4 * 60);
  await app.reload();

  await app.setDevValues({ tappedNotification });

  await expect(app.getText('3 of 9')).toBeVisible();
  await expect(app.getButton('Pause')).toBeVisible();
});

test('strength counts repetitions, extends a rest and takes a rating', async ({ app }) => {
  await app.returnAt('2027-01-09T10:00');
  await startFirstSession(app, 'Start Whole-body strength');
  await app.tap('Skip');
  await app.tap('I’m ready');

  await playSeconds(app, 11);
  await expect(getTimer(app)).toHaveText('3/8');
  await expect(app.getText('Set 1 of 2')).toBeVisible();
  await app.capture('player-repetitions');

  await playSeconds(app, 29);
  await app.tap('+20 sec');
  await expect(getTimer(app)).toHaveText('0:50');
  await app.capture('player-rest');

  await playToEnd(app);
  await app.chooseOption('Too hard');
  await expect.poll(() => readLatestSessionLog(app)).toMatchObject({ effortRating: 'tooHard' });
  await app.capture('session-done-strength');
});

test('the check-in reshapes today’s release', async ({ app, page }) => {
  await app.tap('Preview and adjust');

  await page.getByRole('radiogroup', { name: 'Feeling stiff?' }).getByText('Very').click();
  await app.chooseOption('10 minutes');

  await expect(app.getText('Shaped for your 10 minutes: two opening glides')).toBeVisible();
  await app.capture('overview-check-in');
});

test('an exercise swapped in the Player replaces the current one', async ({ app, page }) => {
  await app.returnAt('2027-01-09T10:00');
  await startFirstSession(app, 'Start Whole-body strength');
  await app.tap('Skip');
  await app.tap('How to do it, or swap it');
  await app.getText('To make it easier:').waitFor();
  await app.capture('exercise-details');

  await app.tap(/^Swap for Hover squat/);

  await expect(page.getByRole('heading')).toHaveText('Hover squat');
  await app.getButton('Resume').waitFor();
  await app.capture('player-paused');
});

test('a walk replaces rowing in later weeks, until it is switched off', async ({ app, page }) => {
  const walkSwitch = page.getByRole('switch', { name: 'Walk instead' });
  await app.returnAt('2027-01-13T10:00');
  await app.tap(/^Rowing/);
  await walkSwitch.click();
  await app.tap('Back');

  await app.returnAt('2027-01-20T10:00');
  await app.getText('Week 2 of 24').waitFor();
  await app.tap(/^Interval walk/);
  await walkSwitch.click();

  await expect(page.getByRole('heading', { name: 'Rowing' })).toBeVisible();
  await app.capture('overview-rowing');
  await startFirstSession(app);
  await expect(app.getText('18 strokes a minute')).toBeVisible();
  await app.capture('player-rowing');
});

test('a walk that ends under the block list shows Session Done', async ({ app, page }) => {
  await startFirstSession(app, 'Start Interval walk');
  await app.tap(/^Up next/);
  await app.getText('In this session').waitFor();

  await playSeconds(app, 15 * 60);

  await expect(app.getText('Walk done')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('every control of the Player is in view at 320×568', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await startFirstSession(app);

  for (const name of ['Close', '+20 sec', 'I’m ready', 'Go back', 'Pause', 'Skip', /^Up next/]) {
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});
