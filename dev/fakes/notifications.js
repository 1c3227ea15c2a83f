/**
 * Dev state: `notificationPermission` is the answer to the system's prompt,
 * `scheduledNotifications` holds the notifications by group, and setting `tappedNotification`
 * simulates a tap, which stays pending until there is a subscriber, as on a cold start.
 * @returns {import('services/notifications').NotificationService}
 */
export function createFakeNotifications({ devState, clock }) {
  async function getPermission() {
    const { wasNotificationPermissionRequested, notificationPermission = 'granted' } =
      devState.getValues();
    return wasNotificationPermissionRequested ? notificationPermission : 'undetermined';
  }

  return {
    getPermission,

    async requestPermission() {
      await devState.setValues({ wasNotificationPermissionRequested: true });
      return getPermission();
    },

    replaceScheduled: (group, notifications) =>
      devState.setValues({
        scheduledNotifications: {
          ...devState.getValues().scheduledNotifications,
          [group]: notifications,
        },
      }),

    async listScheduled(group) {
      const notifications = devState.getValues().scheduledNotifications?.[group] ?? [];
      return notifications.filter(
        ({ timestamp }) => timestamp === undefined || timestamp > clock.now(),
      );
    },

    cancelAll: () => devState.setValues({ scheduledNotifications: {} }),

    subscribeToTaps(listener) {
      function reportTap({ tappedNotification }) {
        if (!tappedNotification) return;
        devState.setValues({ tappedNotification: null });
        listener(tappedNotification);
      }
      reportTap(devState.getValues());
      return devState.subscribe(reportTap);
    },
  };
}
