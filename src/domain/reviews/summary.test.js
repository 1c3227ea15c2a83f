import { listSummaryStatistics, summarizePeriod } from './summary';

const SESSION_LOGS = [
  { date: '2027-01-04', durationSec: 1800 },
  { date: '2027-01-04', durationSec: 1800 },
  { date: '2027-01-06', durationSec: 1800 },
];

function listTexts({ sessionLogs = SESSION_LOGS, weightsKg, hasSafeguard = false }) {
  const summary = summarizePeriod(
    sessionLogs,
    weightsKg.map((trend) => ({ trend })),
  );
  return listSummaryStatistics(summary, { weightUnit: 'kg', hasSafeguard }).map(
    ({ value, label }) => `${value} ${label}`,
  );
}

test('shows sessions, active time and weight loss', () => {
  expect(listTexts({ weightsKg: [70, 68.6] })).toEqual([
    '3 sessions',
    '1.5 h moving',
    '1.4 kg lighter',
  ]);
});

test.each([
  ['a weight gain', { weightsKg: [70, 71] }],
  ['a single weight', { weightsKg: [70] }],
  ['a weight loss under a safeguard', { weightsKg: [52, 50], hasSafeguard: true }],
])('shows active days for %s', (_case, options) => {
  expect(listTexts(options).at(-1)).toBe('2 active days');
});

test('shows less than an hour in minutes', () => {
  expect(listTexts({ sessionLogs: SESSION_LOGS.slice(0, 1), weightsKg: [] })).toEqual([
    '1 session',
    '30 min moving',
    '1 active day',
  ]);
});
