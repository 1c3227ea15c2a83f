import {
  createDailyNotifications,
  createTrialNotifications,
  isTrialNotification,
} from 'domain/reminders';
import { selectIsUnlocked } from 'store/access';
import { selectUser } from 'store/account/slice';
import { selectIsAppReady } from 'store/app/slice';
import { selectEntitlement } from 'store/billing/slice';
import { selectCurrentPlan } from 'store/programme/selectors';
import { runWithTimeout } from 'utils/async';
import { getLocalTime } from 'utils/dates';
import { selectAllowedDailyReminders, selectReminder } from './selectors';
import { schedulingCompleted, schedulingFailed } from './slice';

const GROUP = 'reminders';

function selectExpectedNotifications(state, now) {
  const dailyReminders = selectIsUnlocked(state) ? selectAllowedDailyReminders(state) : [];
  const dailyNotifications = dailyReminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) => createDailyNotifications(reminder, selectCurrentPlan(state)));

  const { enabled, time } = selectReminder(state, 'trial');
  const entitlement = selectEntitlement(state);
  const trialNotifications = enabled ? createTrialNotifications({ entitlement, time, now }) : [];
  return [...trialNotifications, ...dailyNotifications];
}

function selectHasCachedEntitlement(state) {
  return selectUser(state) !== null && selectEntitlement(state) !== null;
}

/**
 * Returns the trial reminder that the system holds, checked against the store; unchanged on a store
 * error. It never creates one, so nothing is scheduled after an account is deleted.
 */
async function revalidateTrialNotifications({ billing, clock, notifications }) {
  const findScheduled = async () =>
    (await notifications.listScheduled(GROUP)).find(isTrialNotification);
  if (!(await findScheduled())) return [];

  const [result] = await Promise.allSettled([runWithTimeout(() => billing.getEntitlement())]);
  // A wipe during the request cancels the notification.
  const notification = await findScheduled();
  if (!notification) return [];
  if (result.status === 'rejected') return [notification];

  const time = getLocalTime(notification.timestamp);
  return createTrialNotifications({ entitlement: result.value, time, now: clock.now() });
}

/** Replaces the system's reminders with those that the state calls for, then reads them back. */
export const rescheduleReminders = () => async (dispatch, getState, services) => {
  const { clock, crashReporter, notifications } = services;
  try {
    const permission = await notifications.getPermission();
    let nextNotifications = [];
    if (!selectHasCachedEntitlement(getState())) {
      nextNotifications = await revalidateTrialNotifications(services);
    } else if (permission === 'granted') {
      nextNotifications = selectExpectedNotifications(getState(), clock.now());
    }
    if (!selectIsAppReady(getState())) return;

    await notifications.replaceScheduled(GROUP, nextNotifications);
    const scheduledNotifications = await notifications.listScheduled(GROUP);
    dispatch(schedulingCompleted({ permission, scheduledNotifications }));
  } catch (error) {
    crashReporter.reportError(error);
    dispatch(schedulingFailed());
  }
};

/** Schedules the trial reminder among `wipedNotifications` again, because billing continues. */
export const restoreTrialReminder =
  (wipedNotifications) =>
  (_dispatch, _getState, { notifications }) =>
    notifications.replaceScheduled(GROUP, wipedNotifications.filter(isTrialNotification));
