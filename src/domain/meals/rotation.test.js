import * as fc from 'fast-check';

import { addDays, listDates } from 'utils/dates';

import { getPlannedMealId, listSwapMealIds } from './rotation';

const SLOTS = ['first', 'dinner', 'snack'];
const DATES = listDates('2027-01-04', addDays('2027-01-04', 26 * 7 - 1));

function createSwapLookup(mealIdsByKey) {
  return (date, slot) => mealIdsByKey[`${date}:${slot}`];
}

function listMealIdsByDay(getSwappedMealId) {
  return DATES.map((date) =>
    SLOTS.map((slot) => getPlannedMealId({ date, slot, getSwappedMealId })),
  );
}

test('includes meals 1 to 20 in any 8 days without swaps', () => {
  const mealIdsByDay = listMealIdsByDay(createSwapLookup({}));
  const expectedIds = new Set(Array.from({ length: 20 }, (_, index) => index + 1));

  for (let dayIndex = 0; dayIndex + 8 <= DATES.length; dayIndex += 1) {
    expect(new Set(mealIdsByDay.slice(dayIndex, dayIndex + 8).flat())).toEqual(expectedIds);
  }
});

test('excludes the swapped meals of the day and its neighbours from the options', () => {
  const getSwappedMealId = createSwapLookup({
    '2027-01-07:snack': 16,
    '2027-01-08:snack': 18,
    '2027-01-09:snack': 20,
  });

  expect(listSwapMealIds({ date: '2027-01-08', slot: 'snack', getSwappedMealId })).toEqual([
    17, 19,
  ]);
});

test('never repeats a meal on consecutive days after any sequence of offered swaps', () => {
  const swapDate = fc.oneof(fc.constantFrom(...DATES), fc.constantFrom(...DATES.slice(0, 5)));
  const swap = fc.record({
    date: swapDate,
    slot: fc.constantFrom(...SLOTS),
    optionIndex: fc.nat(),
  });
  const property = fc.property(fc.array(swap, { maxLength: 80, size: 'max' }), (swaps) => {
    const mealIdsByKey = {};
    const getSwappedMealId = createSwapLookup(mealIdsByKey);
    for (const { date, slot, optionIndex } of swaps) {
      const optionIds = listSwapMealIds({ date, slot, getSwappedMealId });
      mealIdsByKey[`${date}:${slot}`] = optionIds[optionIndex % optionIds.length];
    }

    const repeatedIds = listMealIdsByDay(getSwappedMealId).flatMap((mealIds, dayIndex, days) =>
      mealIds.filter((mealId) => days[dayIndex - 1]?.includes(mealId)),
    );

    expect(repeatedIds).toEqual([]);
  });

  fc.assert(property, { seed: 1, examples: [[[]]] });
});
