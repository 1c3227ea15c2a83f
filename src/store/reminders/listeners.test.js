import { setImmediate as flushPromises } from 'node:timers/promises';
import { tokenRefused } from 'store/account/slice';
import { deleteAccount, signOut } from 'store/account/thunks';
import { appForegrounded, clockTicked } from 'store/app/slice';
import { clearLocalData } from 'store/app/thunks';
import { purchaseProduct, refreshEntitlement } from 'store/billing/thunks';
import { updateProgramme } from 'store/programme/thunks';
import { selectAllRecords } from 'store/records/selectors';
import { saveRecord } from 'store/records/thunks';
import { confirmReview } from 'store/reviews/thunks';
import { getTimestamp } from 'utils/dates';
import { createTestStore } from '../../../dev/testing/testStore';
import { startReminderListeners } from './listeners';
import {
  reschedulingRequested,
  selectHasSchedulingFailed,
  selectNotificationPermission,
  selectScheduledNotifications,
} from './slice';
import { enableReminders, updateReminder } from './thunks';

/** The default scenario's trial ends on 8 February. `dispatch` waits for the listeners. */
async function launchApp(options) {
  const environment = await createTestStore({ listeners: [startReminderListeners], ...options });
  const listScheduled = () => environment.services.notifications.listScheduled('reminders');
  await flushPromises();

  return {
    ...environment,
    getState: environment.store.getState,
    listScheduledIds: async () => (await listScheduled()).map(({ id }) => id),
    findScheduled: async (id) => (await listScheduled()).find((other) => other.id === id),
    async dispatch(action) {
      await environment.store.dispatch(action);
      await flushPromises();
    },
  };
}

async function launchWithReminders(options) {
  const app = await launchApp(options);
  await app.dispatch(enableReminders());
  return app;
}

function cancelSubscription({ devState }) {
  const { subscription } = devState.getValues();
  return devState.setValues({
    subscription: { ...subscription, cancelledAt: subscription.purchasedAt },
  });
}

describe('permission', () => {
  test('is not requested at launch', async () => {
    const app = await launchApp();

    expect(selectNotificationPermission(app.getState())).toBe('undetermined');
  });

  test('is requested after a purchase, for the trial reminder alone', async () => {
    const app = await launchApp();

    await app.dispatch(purchaseProduct('monthly'));

    expect(await app.listScheduledIds()).toEqual(['trial']);
  });

  test('is requested when one reminder is enabled', async () => {
    const app = await launchApp();

    await app.dispatch(updateReminder('session', { enabled: true }));

    expect(await app.listScheduledIds()).toEqual(['trial', 'session']);
  });

  test('is not requested when a reminder is disabled', async () => {
    const app = await launchApp();

    await app.dispatch(updateReminder('trial', { enabled: false }));

    expect(selectNotificationPermission(app.getState())).toBe('undetermined');
  });

  test('when denied, nothing is scheduled', async () => {
    const app = await launchWithReminders({ devValues: { notificationPermission: 'denied' } });

    expect(await app.listScheduledIds()).toEqual([]);
  });

  test('stays denied when Android would allow a second prompt', async () => {
    const app = await launchWithReminders({ devValues: { notificationPermission: 'denied' } });
    jest.spyOn(app.services.notifications, 'getPermission').mockResolvedValue('undetermined');

    await app.dispatch(appForegrounded());

    expect(selectNotificationPermission(app.getState())).toBe('denied');
  });

  test('when granted in Settings, the next foreground schedules the reminders', async () => {
    const app = await launchWithReminders({ devValues: { notificationPermission: 'denied' } });
    await app.devState.setValues({ notificationPermission: 'granted' });

    await app.dispatch(appForegrounded());

    expect(await app.listScheduledIds()).toHaveLength(9);
  });
});

describe('daily reminders', () => {
  test('defaults are not stored', async () => {
    const app = await launchApp();

    await app.dispatch(purchaseProduct('monthly'));

    expect(selectAllRecords(app.getState(), 'reminders')).toEqual([]);
  });

  test('enableReminders keeps a selection from another phone', async () => {
    const app = await launchApp();
    await app.dispatch(
      saveRecord('reminders', { id: 'session', kind: 'session', time: '07:00', enabled: true }),
    );

    await app.dispatch(enableReminders());

    expect(await app.listScheduledIds()).toEqual(['trial', 'session']);
  });

  test('saving three times leaves the count unchanged', async () => {
    const app = await launchWithReminders();
    const saveReminder = () => app.dispatch(updateReminder('session', { time: '07:30' }));

    await Promise.all([saveReminder(), saveReminder(), saveReminder()]);

    expect(selectScheduledNotifications(app.getState())).toHaveLength(9);
  });

  test('a confirmed review moves the dinner reminder', async () => {
    const app = await launchWithReminders({ scenario: 'week-6' });
    expect(await app.findScheduled('meal-dinner')).toMatchObject({ time: '19:00' });

    await app.dispatch(confirmReview({ week: 6 }));

    expect(await app.findScheduled('meal-dinner')).toMatchObject({ time: '18:00' });
  });

  test('a fluid limit cancels the water and fasting reminders', async () => {
    const app = await launchWithReminders();

    await app.dispatch(updateProgramme({ profileChanges: { healthConditions: ['fluidLimit'] } }));

    const expectedIds = ['trial', 'session', 'meal-first', 'meal-dinner', 'meal-snack'];
    expect(await app.listScheduledIds()).toEqual(expectedIds);
  });

  test('they stop when the cached entitlement expires, and resume on renewal', async () => {
    const app = await launchWithReminders();
    app.services.clock.setTime(getTimestamp('2027-02-20'));

    await app.dispatch(clockTicked(app.services.clock.now()));
    expect(await app.listScheduledIds()).toEqual([]);

    await app.dispatch(refreshEntitlement());
    expect(await app.listScheduledIds()).toHaveLength(8);
  });
});

describe('scheduling status', () => {
  test('holds what the system reports, not what was requested', async () => {
    const app = await launchApp();
    const systemNotifications = [{ id: 'session', time: '08:00' }];
    jest.spyOn(app.services.notifications, 'listScheduled').mockResolvedValue(systemNotifications);

    await app.dispatch(enableReminders());

    expect(selectScheduledNotifications(app.getState())).toEqual(systemNotifications);
  });

  test('records a system error until a retry succeeds', async () => {
    const app = await launchWithReminders();
    jest
      .spyOn(app.services.notifications, 'replaceScheduled')
      .mockRejectedValueOnce(new Error('scheduling failed'));

    await app.dispatch(appForegrounded());
    expect(selectHasSchedulingFailed(app.getState())).toBe(true);

    await app.dispatch(reschedulingRequested());
    expect(selectHasSchedulingFailed(app.getState())).toBe(false);
  });
});

describe('trial reminder', () => {
  test('is the only reminder after a 401', async () => {
    const app = await launchWithReminders();

    await app.dispatch(tokenRefused());

    expect(await app.listScheduledIds()).toEqual(['trial']);
  });

  test('is cancelled by its switch', async () => {
    const app = await launchWithReminders();

    await app.dispatch(updateReminder('trial', { enabled: false }));

    expect(await app.findScheduled('trial')).toBeUndefined();
  });

  test('is cancelled with the subscription', async () => {
    const app = await launchWithReminders();
    await cancelSubscription(app);

    await app.dispatch(refreshEntitlement());

    expect(await app.findScheduled('trial')).toBeUndefined();
  });
});

describe('without an account', () => {
  async function launchSignedOut() {
    const app = await launchWithReminders();
    await app.dispatch(updateReminder('trial', { time: '18:30' }));
    await app.dispatch(signOut());
    return app;
  }

  test('only the trial reminder survives a sign-out, even on a store error', async () => {
    const app = await launchWithReminders();
    await app.devState.setValues({ billingMode: 'offline' });

    await app.dispatch(signOut());
    await app.dispatch(appForegrounded());

    expect(await app.listScheduledIds()).toEqual(['trial']);
  });

  test('the trial reminder keeps her chosen time', async () => {
    const app = await launchSignedOut();

    await app.dispatch(appForegrounded());

    expect(await app.findScheduled('trial')).toMatchObject({
      timestamp: getTimestamp('2027-02-06', '18:30'),
    });
  });

  test('the trial reminder is cancelled with the subscription', async () => {
    const app = await launchSignedOut();
    await cancelSubscription(app);

    await app.dispatch(appForegrounded());

    expect(await app.listScheduledIds()).toEqual([]);
  });

  test('a store response that arrives after a wipe schedules nothing', async () => {
    const app = await launchSignedOut();
    const entitlement = await app.services.billing.getEntitlement();
    jest.spyOn(app.services.billing, 'getEntitlement').mockImplementationOnce(async () => {
      await app.store.dispatch(clearLocalData());
      return entitlement;
    });

    await app.dispatch(appForegrounded());

    expect(await app.listScheduledIds()).toEqual([]);
  });

  test('nothing is scheduled after the account is deleted', async () => {
    const app = await launchWithReminders();

    await app.dispatch(deleteAccount());
    await app.dispatch(appForegrounded());

    expect(await app.listScheduledIds()).toEqual([]);
  });
});
