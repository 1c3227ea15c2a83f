import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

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
 * @typedef {object} NotificationService
 * @property {() => Promise<PermissionStatus>} getPermission
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {(group: NotificationGroup, notifications: LocalNotification[]) => Promise<void>} replaceScheduled
 * @property {(group: NotificationGroup) => Promise<LocalNotification[]>} listScheduled
 *   Returns what the system holds.
 * @property {() => Promise<void>} cancelAll
 * @property {(listener: (notification: LocalNotification) => void) => () => void} subscribeToTaps
 *   Also reports the tap that launched the app. Returns the unsubscriber.
 */

const CHANNEL_NAMES = { reminders: 'Reminders', session: 'Session intervals' };

async function createChannels() {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function createTrigger({ timestamp, time }, channelId) {
  if (timestamp !== undefined) return { type: 'date', date: timestamp, channelId };
  const [hour, minute] = time.split(':').map(Number);
  return { type: 'daily', hour, minute, channelId };
}

async function listRequests(group) {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.filter(({ identifier }) => identifier.startsWith(`${group}:`));
}

/** @type {NotificationService} */
export const notifications = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createChannels();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async replaceScheduled(group, nextNotifications) {
    await createChannels();
    for (const { identifier } of await listRequests(group)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const notification of nextNotifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${group}:${notification.id}`,
        content: {
          title: notification.title,
          body: notification.body,
          sound: true,
          data: notification,
        },
        trigger: createTrigger(notification, group),
      });
    }
  },

  listScheduled: async (group) => (await listRequests(group)).map(({ content }) => content.data),

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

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
