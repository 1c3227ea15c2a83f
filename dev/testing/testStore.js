import { randomUUID } from 'node:crypto';
import { createAppStore } from 'store';
import { loadApp } from 'store/app/thunks';
import { getTimestamp } from 'utils/dates';
import { createDevState } from '../devState';
import { createFakeBilling } from '../fakes/billing';
import { createFakeCamera } from '../fakes/camera';
import { createManualClock } from '../fakes/clock';
import { createFakeFiles } from '../fakes/files';
import { createPhoneOnlyFakes } from '../fakes/phoneOnly';
import { createFakeStorage } from '../fakes/storage';
import { loadScenario } from '../scenarios/loadScenario';

/** A Friday. Test clocks start at 09:41 on this date. */
export const TEST_DATE = '2027-01-08';

/** An API whose server accepts every change and holds nothing. Tests override single methods. */
function createApiMock() {
  const createSession = async ({ email } = {}) => ({
    token: randomUUID(),
    user: { id: randomUUID(), email },
  });
  return {
    register: jest.fn(createSession),
    refreshSession: jest.fn(createSession),
    logout: jest.fn(async () => {}),
    deleteAccount: jest.fn(async () => {}),
    exportAccount: jest.fn(async () => ({ records: [], photoIds: [] })),
    estimateMeal: jest.fn(),
    syncRecords: jest.fn(async ({ cursor, changes }) => ({
      cursor: cursor + changes.length,
      hasMore: false,
      isCursorReset: false,
      changes: [],
      rejectedChanges: [],
    })),
    streamSyncEvents: jest.fn(() => new Promise(() => {})),
    subscribeToUnauthorized: jest.fn(),
  };
}

/** Returns `{ devState, services }` with a fake for every service. */
export function createTestEnvironment(devValues) {
  const devState = createDevState(devValues);
  const clock = createManualClock(getTimestamp(TEST_DATE, '09:41'));
  const device = { createUuid: () => randomUUID(), getRegionCode: () => 'GB' };
  const dependencies = { devState, clock, device };

  const services = {
    ...createPhoneOnlyFakes(dependencies),
    api: createApiMock(),
    billing: createFakeBilling(dependencies),
    camera: createFakeCamera(dependencies),
    clock,
    crashReporter: { reportError: jest.fn(), recordNavigation: jest.fn() },
    device,
    files: createFakeFiles(),
    network: { subscribeToConnectivity: () => () => {} },
    storage: createFakeStorage(),
  };
  return { devState, services };
}

/** Launches the app on what `services.storage` holds, with only `listeners` running. */
export async function launchStore(services, listeners = []) {
  const store = createAppStore(services, listeners);
  await store.dispatch(loadApp());
  return store;
}

/** Returns `{ store, services, devState }` for a launched app that holds `scenario`. */
export async function createTestStore({ scenario = 'subscribed', listeners, devValues } = {}) {
  const environment = createTestEnvironment(devValues);
  await loadScenario(scenario, environment);
  environment.services.api.syncRecords.mockClear();
  return { ...environment, store: await launchStore(environment.services, listeners) };
}

/** Resolves with whether every change of `store` is now in storage. */
export function flushWrites(store) {
  return store.dispatch((_dispatch, _getState, { writeQueue }) => writeQueue.flushWrites());
}
