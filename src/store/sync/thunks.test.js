import { completeSignIn } from 'store/account/thunks';
import { clearLocalData } from 'store/app/thunks';
import { selectPlans, selectProfile } from 'store/programme/selectors';
import { selectAllEntries, selectAllRecords, selectPendingEntries } from 'store/records/selectors';
import { saveRecord, saveRecords } from 'store/records/thunks';
import { ServiceError } from 'utils/errors';
import {
  createPage,
  createServerChange,
  createWaterLog,
  listKillStates,
} from '../../../dev/testing/recordFixtures';
import { createTestStore, flushWrites } from '../../../dev/testing/testStore';
import { syncRecords } from './thunks';

function listPushes({ api }) {
  return api.syncRecords.mock.calls.map(([{ changes }]) => changes);
}

async function createStoreWithPendingLog() {
  const { store, services } = await createTestStore();
  store.dispatch(saveRecord('waterLogs', createWaterLog()));
  return { store, services, syncMock: services.api.syncRecords };
}

test('an acknowledged record is no longer pending', async () => {
  const { store } = await createStoreWithPendingLog();

  await store.dispatch(syncRecords());

  expect(selectPendingEntries(store.getState())).toEqual([]);
});

test.each(['network', 'timeout', 'service_unavailable'])(
  'a record stays pending after the error %s',
  async (code) => {
    const { store, syncMock } = await createStoreWithPendingLog();
    syncMock.mockRejectedValue(new ServiceError(code));

    await store.dispatch(syncRecords());

    expect(selectPendingEntries(store.getState())).toHaveLength(1);
  },
);

test('an edit during a push is pushed next', async () => {
  const { store, services, syncMock } = await createStoreWithPendingLog();
  syncMock.mockImplementationOnce(async () => {
    store.dispatch(saveRecord('waterLogs', createWaterLog({ ml: 500 })));
    return createPage();
  });

  await store.dispatch(syncRecords());

  expect(listPushes(services).map(([change]) => change.data.ml)).toEqual([250, 500]);
});

test('a rejected record stays pending without blocking the others', async () => {
  const { store, syncMock } = await createStoreWithPendingLog();
  store.dispatch(saveRecord('waterLogs', createWaterLog({ id: 'water-2' })));
  syncMock.mockResolvedValue(
    createPage({ rejectedChanges: [{ collection: 'waterLogs', id: 'water-1' }] }),
  );

  await store.dispatch(syncRecords());

  expect(selectPendingEntries(store.getState()).map(({ id }) => id)).toEqual(['water-1']);
});

test('an older tombstone deletes a log', async () => {
  const { store, syncMock } = await createStoreWithPendingLog();
  const tombstone = {
    ...createServerChange('waterLogs', createWaterLog()),
    isDeleted: true,
    data: undefined,
  };
  syncMock.mockResolvedValue(createPage({ changes: [tombstone] }));

  await store.dispatch(syncRecords());

  expect(selectAllRecords(store.getState(), 'waterLogs')).toEqual([]);
});

test('a push holds at most 500 changes', async () => {
  const { store, services } = await createTestStore();
  store.dispatch(
    saveRecords(
      'waterLogs',
      Array.from({ length: 501 }, (_, index) => createWaterLog({ id: `water-${index}` })),
    ),
  );

  await store.dispatch(syncRecords());

  expect(listPushes(services).map((changes) => changes.length)).toEqual([500, 1]);
});

test('a restored server database receives every record again', async () => {
  const { store, services } = await createTestStore();
  services.api.syncRecords.mockResolvedValueOnce(createPage({ cursor: 0, isCursorReset: true }));

  await store.dispatch(syncRecords());

  expect(listPushes(services).at(-1)).toHaveLength(selectAllEntries(store.getState()).length);
});

test('pulled records are stored before their cursor', async () => {
  const { store, services } = await createTestStore();
  services.api.syncRecords.mockResolvedValue(
    createPage({ changes: [createServerChange('waterLogs', createWaterLog())] }),
  );

  const killStates = await listKillStates(services, async () => {
    await store.dispatch(syncRecords());
    await flushWrites(store);
  });

  const firstWithCursor = killStates
    .map(Object.fromEntries)
    .find((items) => JSON.parse(items['state/sync']).cursor === 100);
  expect(firstWithCursor['records/waterLogs/2027-01']).toContain('water-1');
});

test('a page that arrives after a wipe is discarded', async () => {
  const { store, syncMock } = await createStoreWithPendingLog();
  syncMock.mockImplementationOnce(async () => {
    await store.dispatch(clearLocalData());
    return createPage({ changes: [createServerChange('waterLogs', createWaterLog())] });
  });

  await store.dispatch(syncRecords());

  expect(selectAllEntries(store.getState())).toEqual([]);
});

describe('signing in to an existing account after onboarding', () => {
  const accountProfile = { id: 'profile', startDate: '2026-10-01' };
  const accountPlan = { id: '2026-10-01', effectiveDate: '2026-10-01' };

  async function restoreAccount() {
    const { store, services } = await createTestStore({ scenario: 'locked' });
    services.api.syncRecords
      .mockResolvedValueOnce(
        createPage({ hasMore: true, changes: [createServerChange('plans', accountPlan)] }),
      )
      .mockResolvedValueOnce(
        createPage({ changes: [createServerChange('profile', accountProfile)] }),
      );
    await store.dispatch(completeSignIn({ token: 'token', user: { id: 'user-1' } }));
    await store.dispatch(syncRecords());
    return { state: store.getState(), services };
  }

  test('keeps the profile of the account', async () => {
    expect(selectProfile((await restoreAccount()).state)).toEqual(accountProfile);
  });

  test('keeps only the plans of the account', async () => {
    expect(selectPlans((await restoreAccount()).state)).toEqual([accountPlan]);
  });

  test('pushes the free session once every page is pulled', async () => {
    const { services } = await restoreAccount();

    expect(listPushes(services)).toMatchObject([[], [], [{ collection: 'sessionLogs' }]]);
  });
});
