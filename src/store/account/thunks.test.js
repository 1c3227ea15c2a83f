import { selectAllEntries } from 'store/records/selectors';
import { saveRecord } from 'store/records/thunks';
import { syncRecords } from 'store/sync/thunks';
import { MS_PER_DAY } from 'utils/dates';
import { ServiceError } from 'utils/errors';
import { createFakeStorage } from '../../../dev/fakes/storage';
import {
  createWaterLog,
  listKillStates,
  readStoredRecords,
} from '../../../dev/testing/recordFixtures';
import {
  createTestEnvironment,
  createTestStore,
  launchStore,
} from '../../../dev/testing/testStore';
import { exportData } from './export';
import { selectUser, tokenRefused } from './slice';
import { completeSignIn, deleteAccount, refreshToken, signOut } from './thunks';

describe('signing in after a 401 with an unsynced record', () => {
  async function listPushedIds(getUser) {
    const { store, services } = await createTestStore();
    store.dispatch(tokenRefused());
    store.dispatch(saveRecord('waterLogs', createWaterLog()));

    await store.dispatch(completeSignIn({ token: 'token', user: getUser(store.getState()) }));
    await store.dispatch(syncRecords());
    return services.api.syncRecords.mock.calls.flatMap(([{ changes }]) =>
      changes.map(({ id }) => id),
    );
  }

  test('pushes it to the same account', async () => {
    expect(await listPushedIds(selectUser)).toEqual(['water-1']);
  });

  test('pushes nothing to another account', async () => {
    expect(await listPushedIds(() => ({ id: 'other-user' }))).toEqual([]);
  });
});

test.each([
  [0, 0],
  [1, 1],
])('a token that is %i days old is refreshed %i times', async (ageDays, expectedCount) => {
  const { store, services } = await createTestStore();
  services.clock.advanceTime(ageDays * MS_PER_DAY);

  await store.dispatch(refreshToken());

  expect(services.api.refreshSession).toHaveBeenCalledTimes(expectedCount);
});

test('a new installation erases the token of an earlier one', async () => {
  const { services } = createTestEnvironment({ token: 'token' });

  await launchStore(services);

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('signing out offline clears the phone', async () => {
  const { store, services } = await createTestStore();
  services.api.logout.mockRejectedValue(new ServiceError('network'));

  await store.dispatch(signOut());

  expect(await readStoredRecords(services, 'profile')).toEqual([]);
});

describe('deleteAccount', () => {
  test('wipes records, entitlement cache, token, files and notifications', async () => {
    const { store, services } = await createTestStore({ scenario: 'phase-3' });
    await store.dispatch(exportData());
    await services.notifications.replaceScheduled('reminders', [{ id: 'session', time: '08:00' }]);

    await store.dispatch(deleteAccount());

    expect((await services.storage.listKeys()).filter((key) => key !== 'state/sync')).toEqual([
      'schemaVersion',
    ]);
    expect(await services.tokenStore.getToken()).toBeNull();
    expect(services.files.contentsByName.size).toBe(0);
    expect(await services.notifications.listScheduled('reminders')).toEqual([]);
  });

  test('leaves no record after a kill at any point of the wipe', async () => {
    const { store, services } = await createTestStore({ scenario: 'one-week' });

    const killStates = await listKillStates(services, () => store.dispatch(deleteAccount()));

    expect(killStates.length).toBeGreaterThan(1);
    for (const entries of killStates) {
      const relaunchedStore = await launchStore({
        ...services,
        storage: createFakeStorage(entries),
      });
      expect(selectAllEntries(relaunchedStore.getState())).toEqual([]);
    }
  });
});
