import * as fc from 'fast-check';

import { addDays, listDates } from 'utils/dates';
import { formatDate } from 'utils/format';

import { createDayTarget, listDayBalances } from './rebalance';

const START_DATE = '2027-01-07';
const PLAN = { effectiveDate: '2022-01-01', baseKcal: 1600, safeguard: null };

/** Returns the targets from START_DATE until four days after the last of `eatenKcalByDay`. */
function listTargets(eatenKcalByDay, plans = [PLAN]) {
  const dates = listDates(START_DATE, addDays(START_DATE, eatenKcalByDay.length + 3));
  const eatenKcalByDate = Object.fromEntries(
    eatenKcalByDay.map((kcal, index) => [dates[index], kcal]),
  );
  return listDayBalances({ dates, plans, eatenKcalByDate }).map(createDayTarget);
}

function listTargetKcal(eatenKcalByDay, plans) {
  return listTargets(eatenKcalByDay, plans).map((target) => target.kcalTarget);
}

test('spreads a 300 kcal excess over the next three days', () => {
  expect(listTargetKcal([1900])).toEqual([1600, 1500, 1500, 1500, 1600]);
});

test.each([1, 2, 3])('names the date and amount on day %i after an excess', (dayIndex) => {
  expect(listTargets([1900])[dayIndex]).toEqual({
    date: addDays(START_DATE, dayIndex),
    kcalTarget: 1500,
    adjustmentKcal: -100,
    reason: `${formatDate(START_DATE, 'full')} was 300 kcal over, so three days are a little lighter.`,
  });
});

test('ignores an excess of exactly 100 kcal', () => {
  expect(listTargets([1700])[1]).toMatchObject({ adjustmentKcal: 0, reason: null });
});

test('spreads the whole of a 101 kcal excess', () => {
  expect(listTargets([1701])[1].adjustmentKcal).toBe(-34);
});

test('never raises a target after a day under target', () => {
  expect(listTargetKcal([1900, 800])).toEqual([1600, 1500, 1500, 1500, 1600, 1600]);
});

test('measures an excess against the adjusted target and adds the reductions', () => {
  expect(listTargetKcal([1900, 1620])).toEqual([1600, 1500, 1460, 1460, 1560, 1600]);
});

test('caps the reduction at 150 kcal and reports the dropped remainder', () => {
  expect(listTargets([2600])[1]).toMatchObject({
    kcalTarget: 1450,
    reason: expect.stringContaining('150 kcal a day, and the rest is dropped'),
  });
});

test.each([1200, 1250])('stops at the 1,200 kcal floor from a base of %i', (baseKcal) => {
  expect(listTargets([baseKcal + 300], [{ ...PLAN, baseKcal }])[1]).toMatchObject({
    kcalTarget: 1200,
    reason: expect.stringMatching(/never goes below .* dropped/),
  });
});

test.each(['healthCondition', 'lowBmi'])('stops at once under the %s safeguard', (safeguard) => {
  const plans = [PLAN, { effectiveDate: addDays(START_DATE, 2), baseKcal: 1750, safeguard }];

  expect(listTargetKcal([1900], plans)).toEqual([1600, 1500, 1750, 1750, 1750]);
});

test('measures a past day against the plan that it had', () => {
  const plans = [PLAN, { ...PLAN, effectiveDate: addDays(START_DATE, 1), baseKcal: 1500 }];

  expect(listTargetKcal([1900], plans)).toEqual([1600, 1400, 1400, 1400, 1500]);
});

test('returns null while the plan has no baseKcal', () => {
  expect(listTargets([1900], [{ ...PLAN, baseKcal: null }])[1]).toBeNull();
});

test('equals a reference implementation on random histories', () => {
  const eatenKcal = fc.oneof(
    { arbitrary: fc.integer({ min: 1540, max: 1760 }), weight: 8 },
    { arbitrary: fc.integer({ min: 0, max: 3000 }), weight: 1 },
  );
  const property = fc.property(fc.array(eatenKcal, { minLength: 40, maxLength: 60 }), (history) => {
    const excesses = [0, 0, 0];
    const expectedTargets = history.map((kcal) => {
      const [first, second, third] = excesses.slice(-3);
      const target = 1600 - Math.min(150, Math.round((first + second + third) / 3));
      excesses.push(kcal - target > 100 ? kcal - target : 0);
      return target;
    });

    expect(listTargetKcal(history).slice(0, history.length)).toEqual(expectedTargets);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  [1600, 1480],
  [1780, 1380],
])(
  'eating %i on the day of a review from 1,600 to 1,480 makes the next day %i',
  (eatenKcal, expected) => {
    const reviewedPlan = {
      ...PLAN,
      effectiveDate: START_DATE,
      phaseStartDate: START_DATE,
      reviewCount: 1,
      baseKcal: 1480,
    };

    expect(listTargetKcal([eatenKcal], [PLAN, reviewedPlan])[1]).toBe(expected);
  },
);
