import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { clock } from './clock';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = Date.UTC(2027, 0, 8, 9, 41);
const DAILY = { id: 'water', title: 'Water', body: 'A glass', time: '07:05' };
const DATED = { id: 'trial', title: 'Trial', body: 'Ends soon', timestamp: NOW + 60_000 };

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(clock, 'now').mockReturnValue(NOW);

  const requestsById = new Map();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    requestsById.set(request.identifier, request);
    return request.identifier;
  });
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...requestsById.values(),
  ]);
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    requestsById.delete(identifier);
  });
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    requestsById.clear(),
  );
});

describe('getPermission', () => {
  test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    // Android 13 and later, before the first prompt.
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ])('returns %s for %j', async (expectedStatus, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...response, expires: 'never' });

    expect(await notifications.getPermission()).toBe(expectedStatus);
  });
});

describe('requestPermission', () => {
  test.each(['granted', 'denied'])('returns the answer %s', async (status) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });

    expect(await notifications.requestPermission()).toBe(status);
  });

  test('creates the channels before the prompt, on Android only', async () => {
    let channelIds;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { status: 'granted' };
    });

    await notifications.requestPermission();

    expect(channelIds).toEqual(Platform.select({ android: ['reminders', 'session'], ios: [] }));
  });
});

describe('replaceScheduled', () => {
  test.each([
    [{ type: 'daily', hour: 7, minute: 5, channelId: 'reminders' }, DAILY],
    [{ type: 'date', date: DATED.timestamp, channelId: 'reminders' }, DATED],
  ])('creates the trigger %j', async (expectedTrigger, notification) => {
    await notifications.replaceScheduled('reminders', [notification]);

    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual(expectedTrigger);
  });

  test.each([-1000, 999])('skips a timestamp %i ms from now', async (offsetMs) => {
    await notifications.replaceScheduled('session', [
      { ...DATED, id: 'late', timestamp: NOW + offsetMs },
      DATED,
    ]);

    expect(await notifications.listScheduled('session')).toEqual([DATED]);
  });

  test('keeps the other group', async () => {
    await notifications.replaceScheduled('session', [DATED]);

    await notifications.replaceScheduled('reminders', [DAILY]);

    expect(await notifications.listScheduled('session')).toEqual([DATED]);
  });

  test('the last of two concurrent calls wins', async () => {
    await Promise.all([
      notifications.replaceScheduled('reminders', [DAILY]),
      notifications.replaceScheduled('reminders', [DATED]),
    ]);

    expect(await notifications.listScheduled('reminders')).toEqual([DATED]);
  });

  test('a concurrent cancelAll leaves nothing scheduled', async () => {
    await Promise.all([
      notifications.replaceScheduled('reminders', [DAILY]),
      notifications.cancelAll(),
    ]);

    expect(await notifications.listScheduled('reminders')).toEqual([]);
  });

  test('a rejected call does not block the next', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await expect(notifications.replaceScheduled('reminders', [DATED])).rejects.toThrow('Failed');

    await notifications.replaceScheduled('reminders', [DAILY]);

    expect(await notifications.listScheduled('reminders')).toEqual([DAILY]);
  });
});

test.each([
  ['reminders:water', true],
  ['session:interval', false],
])('in the foreground, %s is shown: %s', async (identifier, isShown) => {
  await notifications.replaceScheduled('reminders', []);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification({ date: NOW, request: { identifier } })).toEqual({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  });
});

describe('subscribeToTaps', () => {
  const RESPONSE = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: {
      date: NOW,
      request: { identifier: 'reminders:water', content: { data: DAILY } },
    },
  };
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };

  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
      Notifications.getLastNotificationResponse.mockReturnValue(null);
    });
    Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  });

  test('reports a tap', () => {
    notifications.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([[DAILY]]);
  });

  test('reports the tap that launched the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[DAILY]]);
  });

  test('returns the unsubscriber', () => {
    const unsubscribe = notifications.subscribeToTaps(listener);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
