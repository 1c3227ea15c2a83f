import { PRODUCTS } from 'content/products';
import {
  addDays,
  addMinutesToTime,
  getLocalDate,
  getLocalTime,
  getTimestamp,
  MINUTES_PER_HOUR,
} from 'utils/dates';
import { formatCount, formatDate, formatTime } from 'utils/format';
import { getWindowClose, listMealSlots } from './eatingWindow';
import { hasFluidLimit, hasHealthCondition } from './profile';
import { getSubscriptionStatus, getTrialReminderDate } from './subscription';

/** @typedef {import('./types').Reminder} Reminder */
/** @typedef {import('services/notifications').LocalNotification} LocalNotification */

const DEFAULTS_BY_KIND = {
  session: { enabled: false, time: '08:00' },
  meal: { enabled: false, time: null, leadMinutes: 0 },
  water: { enabled: false, time: '11:00' },
  fast: { enabled: false, time: null, leadMinutes: 0 },
  trial: { enabled: true, time: '10:00' },
};

const TRIAL_NOTIFICATION_ID = 'trial';
const WATER_REPEAT_OFFSET_HOURS = [3, 6];
const LATEST_WATER_REPEAT_TIME = '20:00';

/**
 * Returns one reminder per kind: the one in `storedReminders`, or the default.
 * @returns {Reminder[]}
 */
export function resolveReminders(storedReminders) {
  return Object.entries(DEFAULTS_BY_KIND).map(([kind, defaults]) => ({
    id: kind,
    kind,
    ...defaults,
    ...storedReminders.find((reminder) => reminder.kind === kind),
  }));
}

export function isDailyReminder({ kind }) {
  return kind !== 'trial';
}

/** Returns whether a health condition in `profile` turns off `reminder`, even when enabled. */
export function isReminderRestricted(reminder, profile) {
  if (!hasHealthCondition(profile)) return false;
  if (reminder.kind === 'water') return hasFluidLimit(profile);
  return reminder.kind === 'fast';
}

function createSessionNotifications({ time }) {
  return [
    {
      id: 'session',
      time,
      title: 'A little time for you',
      body: 'Today’s release is ready when you are.',
      route: { name: 'SessionOverview', params: { sessionType: 'release' } },
    },
  ];
}

function createMealNotifications({ leadMinutes }, plan) {
  return listMealSlots(plan).map(({ slot, name, time }) => ({
    id: `meal-${slot}`,
    time: addMinutesToTime(time, -leadMinutes),
    title: `${name} at ${formatTime(time)}`,
    body: 'See what’s planned, with your portions.',
    route: { name: 'Tabs', params: { screen: 'Food' } },
  }));
}

function createWaterNotifications({ time: firstTime }) {
  // A repeat that wraps past midnight sorts before `firstTime`.
  const repeatTimes = WATER_REPEAT_OFFSET_HOURS.map((hourCount) =>
    addMinutesToTime(firstTime, hourCount * MINUTES_PER_HOUR),
  ).filter((time) => time > firstTime && time <= LATEST_WATER_REPEAT_TIME);

  return [firstTime, ...repeatTimes].map((time, index) => ({
    id: `water-${index}`,
    time,
    title: 'Time for a glass of water?',
    body: 'Tap to add it to today’s total.',
    route: { name: 'Water' },
  }));
}

function createFastNotifications({ leadMinutes }, plan) {
  const closeTime = getWindowClose(plan);
  return [
    {
      id: 'fast',
      time: addMinutesToTime(closeTime, -leadMinutes),
      title: `Your eating window closes at ${formatTime(closeTime)}`,
      body: `It opens again at ${formatTime(plan.windowStart)}.`,
      route: { name: 'Fasting' },
    },
  ];
}

const NOTIFICATION_FACTORIES_BY_KIND = {
  session: createSessionNotifications,
  meal: createMealNotifications,
  water: createWaterNotifications,
  fast: createFastNotifications,
};

/**
 * Returns the repeating notifications of the daily `reminder` under `plan`.
 * @returns {LocalNotification[]}
 */
export function createDailyNotifications(reminder, plan) {
  return NOTIFICATION_FACTORIES_BY_KIND[reminder.kind](reminder, plan);
}

/**
 * Returns the trial reminder at `time`, or nothing when its instant has passed or `entitlement` is
 * not a trial that will convert to a paid plan.
 * @returns {LocalNotification[]}
 */
export function createTrialNotifications({ entitlement, time, now }) {
  if (getSubscriptionStatus(entitlement, now) !== 'trial') return [];
  const { expiresAt, localizedPrice, productId } = entitlement;
  const timestamp = getTimestamp(getTrialReminderDate(expiresAt), time);
  if (timestamp <= now) return [];

  return [
    {
      id: TRIAL_NOTIFICATION_ID,
      timestamp,
      title: `Your free month ends on ${formatDate(getLocalDate(expiresAt))}`,
      body: `After that it’s ${localizedPrice} ${PRODUCTS[productId].period}, unless you cancel.`,
      route: { name: 'Tabs', params: { screen: 'Account' } },
    },
  ];
}

export function isTrialNotification({ id }) {
  return id === TRIAL_NOTIFICATION_ID;
}

function getNextTimestamp({ timestamp, time }, now) {
  if (timestamp !== undefined) return timestamp;
  const currentDate = getLocalDate(now);
  return getTimestamp(time > getLocalTime(now) ? currentDate : addDays(currentDate, 1), time);
}

/** Returns the next instant of each of `notifications` that fires after `now`. */
export function listNextTimestamps(notifications, now) {
  return notifications
    .map((notification) => getNextTimestamp(notification, now))
    .filter((timestamp) => timestamp > now);
}

function describeInstant(timestamp, now) {
  const timeText = formatTime(getLocalTime(timestamp));
  const date = getLocalDate(timestamp);
  const currentDate = getLocalDate(now);
  if (date === currentDate) return timeText;
  if (date === addDays(currentDate, 1)) return `${timeText} tomorrow`;
  return `${timeText} on ${formatDate(date)}`;
}

/** Returns '9 reminders set, first at 10:00', with the day unless it is the date of `now`. */
export function describeSchedule(notifications, now) {
  const timestamps = listNextTimestamps(notifications, now);
  if (timestamps.length === 0) return 'No reminders set';
  const firstText = describeInstant(Math.min(...timestamps), now);
  return `${formatCount(timestamps.length, 'reminder')} set, first at ${firstText}`;
}
