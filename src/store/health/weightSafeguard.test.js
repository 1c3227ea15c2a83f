import { refreshEntitlement } from 'store/billing/thunks';
import { selectCurrentPlan } from 'store/programme/selectors';
import { updateProgramme } from 'store/programme/thunks';
import { applyCorrection } from 'store/settings/corrections';
import { getTimestamp } from 'utils/dates';
import {
  createTestStore,
  flushWrites,
  launchStore,
  TEST_DATE,
} from '../../../dev/testing/testStore';
import { connectHealthStore } from './healthImport';
import { startHealthListeners } from './listeners';
import { deleteManualSample, saveManualSample } from './manualSamples';
import { selectLatestWeightSample } from './selectors';
import { selectSafeguardAnnouncement } from './slice';

// At the scenario's 163 cm, BMI is under 20 below 53.2 kg.
const LOW_WEIGHT_KG = 46.5;
const NEXT_DATE = '2027-01-09';

let store;
let services;
let devState;
let originalPlan;

const getPlan = () => selectCurrentPlan(store.getState());

async function dispatchAndSettle(action) {
  await store.dispatch(action);
  await jest.runAllTimersAsync();
}

function saveWeight(value, date = TEST_DATE) {
  return dispatchAndSettle(saveManualSample({ type: 'weight', date, value }));
}

function deleteLatestWeight() {
  return dispatchAndSettle(deleteManualSample(selectLatestWeightSample(store.getState())));
}

async function relaunchOnDate(date) {
  await flushWrites(store);
  services.clock.setTime(getTimestamp(date, '10:00'));
  store = await launchStore(services, [startHealthListeners]);
  await dispatchAndSettle(refreshEntitlement());
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, services, devState } = await createTestStore({
    scenario: 'one-week',
    listeners: [startHealthListeners],
  }));
  await jest.runAllTimersAsync();
  originalPlan = getPlan();
});

afterEach(() => jest.useRealTimers());

test('a weight above the threshold leaves the plan for the next review', async () => {
  await saveWeight(53.2);

  expect(getPlan()).toBe(originalPlan);
});

test('a low manual weight removes the deficit at once, with an announcement', async () => {
  await saveWeight(LOW_WEIGHT_KG);

  expect(getPlan()).toMatchObject({ safeguard: 'lowBmi', baseKcal: 1480 });
  expect(selectSafeguardAnnouncement(store.getState())).toBe('applied');
});

test('a low imported weight removes the deficit at once', async () => {
  await devState.setValues({ healthValuesByDate: { [TEST_DATE]: { weight: LOW_WEIGHT_KG } } });

  await dispatchAndSettle(connectHealthStore());

  expect(getPlan().safeguard).toBe('lowBmi');
});

test('a low weight that is not the latest changes nothing', async () => {
  await saveWeight(LOW_WEIGHT_KG, '2027-01-01');

  expect(getPlan()).toBe(originalPlan);
});

test('a plan that has a health safeguard keeps its weight', async () => {
  await dispatchAndSettle(updateProgramme({ profileChanges: { healthConditions: ['noDieting'] } }));

  await saveWeight(LOW_WEIGHT_KG);

  expect(getPlan().weightKg).toBe(66.5);
});

test('deleting a low weight that was entered in Account restores the plan', async () => {
  await dispatchAndSettle(applyCorrection({ planChanges: { weightKg: LOW_WEIGHT_KG } }));

  await deleteLatestWeight();

  expect(getPlan()).toMatchObject({ safeguard: null, weightKg: 66.5 });
});

describe('after a low weight', () => {
  beforeEach(() => saveWeight(LOW_WEIGHT_KG));

  test('correcting it restores the plan, with an announcement', async () => {
    await saveWeight(64.5);

    expect(getPlan()).toEqual({ ...originalPlan, id: TEST_DATE, effectiveDate: TEST_DATE });
    expect(selectSafeguardAnnouncement(store.getState())).toBe('reverted');
  });

  test('deleting it after a relaunch on the next day restores the plan', async () => {
    await relaunchOnDate(NEXT_DATE);

    await deleteLatestWeight();

    expect(getPlan()).toEqual({ ...originalPlan, id: NEXT_DATE, effectiveDate: NEXT_DATE });
  });

  test('correcting it to another low weight recalculates the target', async () => {
    await saveWeight(52);

    expect(getPlan()).toMatchObject({ safeguard: 'lowBmi', weightKg: 52 });
  });

  test('a second correction still restores the original weight', async () => {
    await saveWeight(52);
    await saveWeight(64.5);

    expect(getPlan()).toMatchObject({ safeguard: null, weightKg: 66.5 });
  });

  test('a higher weight on a later day waits for a review', async () => {
    await relaunchOnDate(NEXT_DATE);

    await saveWeight(54, NEXT_DATE);

    expect(getPlan().safeguard).toBe('lowBmi');
  });

  test('a plan weight that she has since confirmed is not reverted', async () => {
    await dispatchAndSettle(applyCorrection({ planChanges: { weightKg: 60 } }));

    expect(getPlan()).toMatchObject({ safeguard: null, weightKg: 60 });
  });

  test('the safeguard holds while the weight’s partition is not loaded', async () => {
    await relaunchOnDate('2027-03-19');

    expect(getPlan().safeguard).toBe('lowBmi');
  });
});
