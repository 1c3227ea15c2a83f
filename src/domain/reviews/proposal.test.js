import { SAMPLE_ANSWERS } from '../../../dev/scenarios/programme';
import { createPlan } from '../plans';
import { createProfile } from '../profile';
import { explainTarget, explainWindow, proposePlan } from './proposal';

function createProposal({
  reviewCount = 0,
  latestWeightKg = 65,
  prefersMaintenance = true,
  ...answers
} = {}) {
  const profile = createProfile({
    ...SAMPLE_ANSWERS,
    heightCm: 163,
    healthConditions: [],
    ...answers,
  });
  const plan = createPlan(profile, { effectiveDate: '2027-01-04', weightKg: 66.5, reviewCount });
  const proposedPlan = proposePlan({
    profile,
    plan,
    date: '2027-02-08',
    latestWeightKg,
    prefersMaintenance,
  });
  return { plan, proposedPlan };
}

describe('proposePlan', () => {
  test('proposes the next phase from the latest weight', () => {
    expect(createProposal().proposedPlan).toMatchObject({
      phase: 2,
      phaseStartDate: '2027-02-08',
      isMaintenance: false,
      baseKcal: 1480,
      windowHours: 11,
      holdSec: 25,
      cardioMinutes: 20,
    });
  });

  test('keeps the weight of the plan when there is no sample', () => {
    expect(createProposal({ latestWeightKg: null }).proposedPlan.baseKcal).toBe(1500);
  });

  test('narrows the window by one hour after her chosen length was shortened', () => {
    const { plan } = createProposal({ targetWindowHours: 12, reviewCount: 2 });
    const profile = createProfile({ ...SAMPLE_ANSWERS, targetWindowHours: 8 });

    expect(proposePlan({ profile, plan, date: '2027-05-03' }).windowHours).toBe(11);
  });

  test('removes the deficit for maintenance at the final review', () => {
    const { proposedPlan } = createProposal({ reviewCount: 3 });

    expect(proposedPlan).toMatchObject({ isMaintenance: true, baseKcal: 1730 });
  });

  test('keeps the phase 4 deficit when maintenance is declined', () => {
    const { proposedPlan } = createProposal({ reviewCount: 3, prefersMaintenance: false });

    expect(proposedPlan).toMatchObject({ phase: 4, isMaintenance: false, baseKcal: 1330 });
  });
});

describe('explainTarget', () => {
  test.each([
    ['the latest weight', {}, /latest weight, 65 kg/],
    ['missing measurements', { heightCm: null }, /Open Food/],
    ['a health condition', { healthConditions: ['pregnancy'] }, /health answers/],
    ['a low BMI', { latestWeightKg: 52 }, /light for your height/],
    [
      'the calorie floor',
      { ageBand: '65+', reviewCount: 2, latestWeightKg: 60 },
      /never go below 1,200/,
    ],
    ['maintenance', { reviewCount: 3 }, /keep you at about 65 kg/],
  ])('names %s', (_cause, options, expectedPattern) => {
    expect(explainTarget(createProposal(options).proposedPlan, 'kg')).toMatch(expectedPattern);
  });
});

describe('explainWindow', () => {
  test.each([
    ['the new times', {}, /Meals within 10:00/],
    ['the chosen length', { targetWindowHours: 11, reviewCount: 1 }, /length you chose/],
    ['a health condition', { healthConditions: ['diabetesMedication'] }, /health answers/],
  ])('names %s', (_cause, options, expectedPattern) => {
    const { plan, proposedPlan } = createProposal(options);

    expect(explainWindow(plan, proposedPlan)).toMatch(expectedPattern);
  });
});
