import { tokenRefused } from 'store/account/slice';
import { appBackgrounded, appForegrounded, clockTicked } from 'store/app/slice';
import { getTimestamp } from 'utils/dates';
import {
  createTestStore,
  flushWrites,
  launchStore,
  TEST_DATE,
} from '../../../dev/testing/testStore';
import { connectHealthStore } from './healthImport';
import { startHealthListeners } from './listeners';
import { requestPedometerPermission } from './liveSteps';
import { saveManualSample } from './manualSamples';
import { selectCurrentSteps } from './selectors';

let store;
let services;
let devState;

const getStepCount = () => selectCurrentSteps(store.getState()).stepCount;
const walkSteps = (walkedStepCount) => devState.setValues({ walkedStepCount });
const setStoreTotal = (steps) =>
  devState.setValues({ healthValuesByDate: { [TEST_DATE]: { steps } } });

async function returnToForeground() {
  store.dispatch(appBackgrounded());
  store.dispatch(appForegrounded());
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, services, devState } = await createTestStore({ listeners: [startHealthListeners] }));
  await jest.runAllTimersAsync();
});

afterEach(() => jest.useRealTimers());

test('a launch shows no permission prompt', () => {
  expect(devState.getValues().wasHealthPermissionRequested).toBeUndefined();
  expect(devState.getValues().wasPedometerPermissionRequested).toBeUndefined();
});

test('the pedometer counts without a health store', async () => {
  await store.dispatch(requestPedometerPermission());

  await walkSteps(40);

  expect(selectCurrentSteps(store.getState())).toEqual({ stepCount: 40, source: 'pedometer' });
});

describe('with 2,000 imported steps and the pedometer allowed', () => {
  beforeEach(async () => {
    await setStoreTotal(2000);
    await store.dispatch(connectHealthStore());
    await store.dispatch(requestPedometerPermission());
  });

  test('a launch imports after a delay', async () => {
    await flushWrites(store);
    await setStoreTotal(3000);

    store = await launchStore(services, [startHealthListeners]);
    await jest.advanceTimersByTimeAsync(0);
    expect(getStepCount()).toBe(2000);

    await jest.runAllTimersAsync();
    expect(getStepCount()).toBe(3000);
  });

  test('live steps add to the imported total', async () => {
    await walkSteps(40);
    await walkSteps(20);

    expect(getStepCount()).toBe(2060);
  });

  test('live steps that a new total includes are not counted twice', async () => {
    await walkSteps(60);
    await setStoreTotal(2060);
    await returnToForeground();

    await walkSteps(5);

    expect(getStepCount()).toBe(2065);
  });

  test('live steps are kept while the store’s total is unchanged', async () => {
    await walkSteps(60);

    await returnToForeground();

    expect(getStepCount()).toBe(2060);
  });

  test('the count restarts at midnight', async () => {
    await walkSteps(60);
    services.clock.setTime(getTimestamp('2027-01-09'));
    store.dispatch(clockTicked(services.clock.now()));

    await walkSteps(5);

    expect(getStepCount()).toBe(5);
  });

  test.each([
    ['in the background', appBackgrounded],
    ['while locked', tokenRefused],
  ])('the pedometer is unsubscribed %s', async (_description, createAction) => {
    store.dispatch(createAction());

    await walkSteps(60);

    expect(getStepCount()).toBe(2000);
  });

  test('live steps do not add to a manual entry', async () => {
    await store.dispatch(saveManualSample({ type: 'steps', date: TEST_DATE, value: 5000 }));

    await walkSteps(60);

    expect(getStepCount()).toBe(5000);
  });
});
