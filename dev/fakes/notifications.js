/**
 * Dev state: `notificationPermission` is the answer to the system's prompt,
 * `scheduledNotifications` holds the notifications by group, and setting `tappedNotification`
 * simulates a tap.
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

    subscribeToTaps: (listener) =>
      devState.subscribe(
        ({ tappedNotification }) => tappedNotification && listener(tappedNotification),
      ),
  };
}
