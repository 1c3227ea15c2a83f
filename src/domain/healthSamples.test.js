import {
  createHealthSample,
  createImportedSamples,
  getImportRange,
  getNextCursorDate,
  resolveDailySamples,
} from './healthSamples';

const DATE = '2027-01-08';

function importValues(values, type) {
  const readings = values.map((value) => ({ date: DATE, value }));
  return createImportedSamples(readings, type).map(({ value }) => value);
}

test.each([
  ['manual', 'healthStore'],
  ['healthStore', 'manual'],
])('a manual sample wins in the order %s, %s', (...sources) => {
  const samples = sources.map((source) =>
    createHealthSample({ date: DATE, type: 'steps', source, value: 1 }),
  );

  expect(resolveDailySamples(samples, 'steps')).toMatchObject([{ source: 'manual' }]);
});

test('a day with 0 steps is not imported', () => {
  expect(importValues([0], 'steps')).toEqual([]);
});

test('a fractional step total is rounded', () => {
  expect(importValues([7638.62], 'steps')).toEqual([7639]);
});

test('the last weight of a day is imported, without floating-point noise', () => {
  expect(importValues([67, 66.40000152587891], 'weight')).toEqual([66.4]);
});

test('a weight outside 30–300 kg is ignored', () => {
  expect(importValues([66.4, 8.2, 664], 'weight')).toEqual([66.4]);
});

test('a cursor in the future restarts the import at 30 days', () => {
  expect(getImportRange({ cursorDate: '2027-06-01', currentDate: DATE })).toEqual({
    startDate: '2026-12-10',
    endDate: DATE,
  });
});

test('the next step import starts a week before the latest sample', () => {
  const batch = { type: 'steps', startDate: '2026-12-10', samples: [{ date: DATE }] };

  expect(getNextCursorDate(batch)).toBe('2027-01-01');
});

test('the cursor never moves backwards', () => {
  const batch = { type: 'weight', startDate: '2026-12-10', samples: [{ date: '2026-12-12' }] };

  expect(getNextCursorDate(batch)).toBe('2026-12-10');
});
