import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createMutex } from 'utils/async';
import { MS_PER_SECOND } from 'utils/dates';
import { clock } from './clock';

/**
 * @typedef {object} LocalNotification
 * @property {string} id Unique within its group.
 * @property {string} title
 * @property {string} body
 * @property {number} [timestamp] Fires once, at this instant.
 * @property {string} [time] Fires daily at this time; used when `timestamp` is absent.
 * @property {{ name: string, params?: object }} [route] The screen that a tap opens.
 */

/** @typedef {'reminders' | 'session'} NotificationGroup */
/** @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus */

/**
 * Calls that read or change the schedule run one at a time, in call order. iOS holds at most 64
 * notifications across both groups.
 * @typedef {object} NotificationService
 * @property {() => Promise<PermissionStatus>} getPermission
 *   Returns `undetermined` while `requestPermission` would show a prompt.
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {(group: NotificationGroup, notifications: LocalNotification[]) => Promise<void>} replaceScheduled
 *   Skips a notification whose `timestamp` has passed.
 * @property {(group: NotificationGroup) => Promise<LocalNotification[]>} listScheduled
 *   Returns what the system holds.
 * @property {() => Promise<void>} cancelAll
 * @property {(listener: (notification: LocalNotification) => void) => () => void} subscribeToTaps
 *   Also reports the tap that launched the app. Returns the unsubscriber.
 */

const CHANNEL_NAMES = { reminders: 'Reminders', session: 'Session intervals' };

// iOS truncates a date to whole seconds, then rejects it unless it is in the future.
const MIN_LEAD_MS = 2 * MS_PER_SECOND;

const scheduleMutex = createMutex();

function isInGroup({ identifier }, group) {
  return identifier.startsWith(`${group}:`);
}

async function createChannels() {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

// In the foreground the Player announces its own intervals. Android shows no banner without sound.
async function getForegroundBehavior({ request }) {
  const isShown = isInGroup(request, 'reminders');
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

function createTrigger({ timestamp, time }, channelId) {
  if (timestamp !== undefined) return { type: 'date', date: timestamp, channelId };
  const [hour, minute] = time.split(':').map(Number);
  return { type: 'daily', hour, minute, channelId };
}

async function scheduleNotification(group, notification) {
  const { id, title, body, timestamp } = notification;
  if (timestamp !== undefined && timestamp < clock.now() + MIN_LEAD_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: `${group}:${id}`,
    content: { title, body, sound: true, data: notification },
    trigger: createTrigger(notification, group),
  });
}

async function listRequests(group) {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.filter((request) => isInGroup(request, group));
}

/** @type {NotificationService} */
export const notifications = {
  async getPermission() {
    // `status` is not used: Android 13 and later report `denied` before the first prompt.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createChannels();
    const { status } = await Notifications.requestPermissionsAsync();
    return status === 'granted' ? 'granted' : 'denied';
  },

  replaceScheduled: (group, nextNotifications) =>
    scheduleMutex.runExclusive(async () => {
      Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
      await createChannels();
      for (const { identifier } of await listRequests(group)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      for (const notification of nextNotifications) await scheduleNotification(group, notification);
    }),

  async listScheduled(group) {
    const requests = await scheduleMutex.runExclusive(() => listRequests(group));
    return requests.map(({ content }) => content.data);
  },

  cancelAll: () => scheduleMutex.runExclusive(Notifications.cancelAllScheduledNotificationsAsync),

  subscribeToTaps(listener) {
    function reportResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};
