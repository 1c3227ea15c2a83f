import { selectLatestWeightKg } from 'store/health/selectors';
import { selectCurrentPlan, selectPlanForDate, selectProfile } from 'store/programme/selectors';
import { addDays } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { applyCorrection, selectKnownWeightKg, submitCorrection } from './corrections';

async function createStore(scenario = 'subscribed') {
  return (await createTestStore({ scenario })).store;
}

describe('submitCorrection', () => {
  test('applies an answer that leaves the target unchanged', async () => {
    const { dispatch, getState } = await createStore();

    const result = dispatch(submitCorrection({ profileChanges: { stiffness: 3 } }));

    expect(result).toBe('applied');
    expect(selectProfile(getState()).stiffness).toBe(3);
  });

  test.each([
    { profileChanges: { ageBand: '55-64' } },
    { profileChanges: { heightCm: 170 } },
    { profileChanges: {}, planChanges: { weightKg: 72 } },
  ])('saves nothing until %j is confirmed', async (correction) => {
    const { dispatch, getState } = await createStore();
    const { records } = getState();

    expect(dispatch(submitCorrection(correction))).toBe('confirmationRequired');
    expect(getState().records).toBe(records);
  });

  test.each([
    ['healthCondition', 1750, { profileChanges: { healthConditions: ['noDieting'] } }],
    ['lowBmi', 1520, { profileChanges: {}, planChanges: { weightKg: 50 } }],
  ])('applies the %s safeguard at once', async (safeguard, baseKcal, correction) => {
    const { dispatch, getState } = await createStore();

    expect(dispatch(submitCorrection(correction))).toBe('safeguardApplied');
    expect(selectCurrentPlan(getState())).toMatchObject({ safeguard, baseKcal });
  });

  test('requires confirmation to end a safeguard', async () => {
    const { dispatch } = await createStore();
    dispatch(submitCorrection({ profileChanges: { healthConditions: ['noDieting'] } }));

    const result = dispatch(submitCorrection({ profileChanges: { healthConditions: [] } }));

    expect(result).toBe('confirmationRequired');
  });

  test('applies the first measurements without confirmation', async () => {
    const { dispatch } = await createStore('locked');
    const correction = { profileChanges: { heightCm: 163 }, planChanges: { weightKg: 66.5 } };

    expect(dispatch(submitCorrection(correction))).toBe('applied');
  });

  test('a shorter window goal does not narrow the current window', async () => {
    const { dispatch, getState } = await createStore('phase-3');
    dispatch(submitCorrection({ profileChanges: { targetWindowHours: 12 } }));

    dispatch(submitCorrection({ profileChanges: { targetWindowHours: 8 } }));

    expect(selectCurrentPlan(getState()).windowHours).toBe(12);
  });
});

describe('applyCorrection', () => {
  const WEIGHT_CORRECTION = { profileChanges: {}, planChanges: { weightKg: 72 } };

  test('changes the target from today only', async () => {
    const { dispatch, getState } = await createStore('one-week');

    dispatch(applyCorrection(WEIGHT_CORRECTION));

    expect(selectCurrentPlan(getState()).baseKcal).toBe(1680);
    expect(selectPlanForDate(getState(), addDays(TEST_DATE, -1)).baseKcal).toBe(1600);
  });

  test('saves a changed weight as her latest entry', async () => {
    const { dispatch, getState } = await createStore('one-week');

    dispatch(applyCorrection(WEIGHT_CORRECTION));

    expect(selectLatestWeightKg(getState())).toBe(72);
  });

  test('saves no entry for an unchanged weight', async () => {
    const { dispatch, getState } = await createStore('one-week');
    const { healthSamples } = getState().records;
    const weightKg = selectKnownWeightKg(getState());

    dispatch(applyCorrection({ profileChanges: { heightCm: 165 }, planChanges: { weightKg } }));

    expect(getState().records.healthSamples).toBe(healthSamples);
  });
});
