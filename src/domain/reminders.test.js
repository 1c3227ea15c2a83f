import { getTimestamp } from 'utils/dates';
import { formatDate, formatTime } from 'utils/format';
import {
  createDailyNotifications,
  createTrialNotifications,
  describeSchedule,
  isReminderRestricted,
  resolveReminders,
} from './reminders';

const NOW = getTimestamp('2027-01-08', '09:41');

describe('resolveReminders', () => {
  test('enables only the trial reminder by default', () => {
    const enabledReminders = resolveReminders([]).filter(({ enabled }) => enabled);

    expect(enabledReminders.map(({ kind }) => kind)).toEqual(['trial']);
  });

  test('prefers a stored reminder to its default', () => {
    const stored = { id: 'session', kind: 'session', time: '06:15', enabled: true };

    expect(resolveReminders([stored])).toContainEqual(stored);
  });
});

test.each([
  [null, []],
  [[], []],
  [['eatingDisorder'], ['fast']],
  [['fluidLimit'], ['water', 'fast']],
])('healthConditions %j restrict the kinds %j', (healthConditions, expectedKinds) => {
  const restrictedReminders = resolveReminders([]).filter((reminder) =>
    isReminderRestricted(reminder, { healthConditions }),
  );

  expect(restrictedReminders.map(({ kind }) => kind)).toEqual(expectedKinds);
});

describe('createDailyNotifications', () => {
  const PLAN = { windowStart: '10:00', windowHours: 10, safeguard: null };
  const listTimes = (reminder, plan = PLAN) =>
    createDailyNotifications(reminder, plan).map(({ time }) => time);

  test.each([
    [{ kind: 'session', time: '07:30' }, ['07:30']],
    [{ kind: 'meal', leadMinutes: 0 }, ['10:00', '17:00', '19:00']],
    [{ kind: 'meal', leadMinutes: 30 }, ['09:30', '16:30', '18:30']],
    [{ kind: 'fast', leadMinutes: 0 }, ['20:00']],
    [{ kind: 'water', time: '11:00' }, ['11:00', '14:00', '17:00']],
  ])('%j fires at %j', (reminder, expectedTimes) => {
    expect(listTimes(reminder)).toEqual(expectedTimes);
  });

  test.each([
    ['17:00', ['17:00', '20:00']],
    ['22:00', ['22:00']],
  ])('water from %s does not repeat into the night', (time, expectedTimes) => {
    expect(listTimes({ kind: 'water', time })).toEqual(expectedTimes);
  });

  test('a lead before a window that closes at midnight is in the evening', () => {
    const plan = { windowStart: '12:00', windowHours: 12 };

    expect(listTimes({ kind: 'fast', leadMinutes: 15 }, plan)).toEqual(['23:45']);
  });
});

describe('createTrialNotifications', () => {
  const TRIAL = {
    active: true,
    inTrial: true,
    willRenew: true,
    productId: 'six_month',
    localizedPrice: '£64.95',
    expiresAt: getTimestamp('2027-02-08', '09:41'),
  };
  const createNotifications = (overrides) =>
    createTrialNotifications({ entitlement: TRIAL, time: '10:00', now: NOW, ...overrides });

  test('the trial reminder is 2 days before the trial ends', () => {
    expect(createNotifications()).toMatchObject([
      { timestamp: getTimestamp('2027-02-06', '10:00') },
    ]);
  });

  test('states the date and the price', () => {
    expect(createNotifications()).toMatchObject([
      {
        title: `Your free month ends on ${formatDate('2027-02-08')}`,
        body: 'After that it’s £64.95 every six months, unless you cancel.',
      },
    ]);
  });

  test.each([
    ['without an entitlement', { entitlement: null }],
    ['after a cancellation', { entitlement: { ...TRIAL, willRenew: false } }],
    ['for a paid period', { entitlement: { ...TRIAL, inTrial: false } }],
    ['once its instant is reached', { now: getTimestamp('2027-02-06', '10:00') }],
  ])('returns nothing %s', (_name, overrides) => {
    expect(createNotifications(overrides)).toEqual([]);
  });
});

describe('describeSchedule', () => {
  test('names the next time today, not the earliest time of day', () => {
    expect(describeSchedule([{ time: '08:00' }, { time: '19:00' }, { time: '10:00' }], NOW)).toBe(
      `3 reminders set, first at ${formatTime('10:00')}`,
    );
  });

  test('names tomorrow when every time has been reached', () => {
    expect(describeSchedule([{ time: '09:41' }], NOW)).toBe(
      `1 reminder set, first at ${formatTime('09:41')} tomorrow`,
    );
  });

  test('names a later date', () => {
    expect(describeSchedule([{ timestamp: getTimestamp('2027-02-06', '10:00') }], NOW)).toBe(
      `1 reminder set, first at ${formatTime('10:00')} on ${formatDate('2027-02-06')}`,
    );
  });

  test('does not count a dated notification that has fired', () => {
    expect(describeSchedule([{ timestamp: NOW }], NOW)).toBe('No reminders set');
  });
});
