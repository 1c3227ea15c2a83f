import { getTimestamp, MS_PER_DAY, MS_PER_SECOND } from 'utils/dates';
import {
  getFastMinutes,
  getNextWindowOpening,
  getWindowCountdown,
  isFastOverdue,
  listFinishedFasts,
  validateFast,
} from './fasting';

const PLAN = { windowStart: '10:00', windowHours: 10 };

const getJanuaryTimestamp = (day, time) => getTimestamp(`2027-01-0${day}`, time);

describe('getWindowCountdown', () => {
  test.each([
    ['09:41', false, 19],
    ['10:00', true, 600],
    ['19:59', true, 1],
    ['20:00', false, 840],
    ['00:00', false, 600],
  ])(
    'at %s isWindowOpen is %s with %i minutes remaining',
    (time, isWindowOpen, remainingMinutes) => {
      const countdown = getWindowCountdown(PLAN, getJanuaryTimestamp(8, time));

      expect(countdown).toMatchObject({ isWindowOpen, remainingMinutes });
    },
  );

  test('fraction is the elapsed part of a period that spans midnight', () => {
    expect(getWindowCountdown(PLAN, getJanuaryTimestamp(8, '03:00')).fraction).toBe(0.5);
  });

  test('a window that closes at midnight is open at 23:30', () => {
    const plan = { windowStart: '12:00', windowHours: 12 };

    const countdown = getWindowCountdown(plan, getJanuaryTimestamp(8, '23:30'));

    expect(countdown).toMatchObject({ isWindowOpen: true, remainingMinutes: 30 });
  });
});

test.each([
  ['20:00', 9],
  ['01:00', 8],
])('the next opening after %s on day 8 is on day %i', (time, expectedDay) => {
  const opensAt = getNextWindowOpening(PLAN, getJanuaryTimestamp(8, time));

  expect(opensAt).toBe(getJanuaryTimestamp(expectedDay, '10:00'));
});

test.each([
  ['no clock change', '2027-01-08T20:00Z', '2027-01-09T08:00Z', 720],
  ['a forward clock change', '2027-03-27T20:00Z', '2027-03-28T08:00+01:00', 660],
  ['a backward clock change', '2027-10-30T20:00+01:00', '2027-10-31T08:00Z', 780],
  ['seconds in startedAt', '2027-01-08T20:00:45Z', '2027-01-09T08:00Z', 720],
])('getFastMinutes from 20:00 to 08:00 with %s', (_description, start, end, expectedMinutes) => {
  const fast = { startedAt: Date.parse(start), endedAt: Date.parse(end) };

  expect(getFastMinutes(fast)).toBe(expectedMinutes);
});

test('an open fast becomes overdue after 24 hours', () => {
  const fast = { startedAt: 0, endedAt: null };

  expect(isFastOverdue(fast, MS_PER_DAY)).toBe(false);
  expect(isFastOverdue(fast, MS_PER_DAY + 1)).toBe(true);
});

test('listFinishedFasts omits open fasts and fasts under a minute', () => {
  const fasts = [null, MS_PER_SECOND, MS_PER_DAY].map((endedAt) => ({ startedAt: 0, endedAt }));

  expect(listFinishedFasts(fasts)).toEqual([{ startedAt: 0, endedAt: MS_PER_DAY }]);
});

describe('validateFast', () => {
  const now = getJanuaryTimestamp(9, '09:00');
  const createFast = (id, start, end) => ({
    id,
    startedAt: getJanuaryTimestamp(...start),
    endedAt: end && getJanuaryTimestamp(...end),
  });
  const fasts = [
    createFast('overdue', [6, '20:00'], null),
    createFast('previous', [7, '20:00'], [8, '10:00']),
    createFast('edited', [8, '20:00'], null),
  ];

  test.each([
    [[8, '20:00'], [9, '09:00'], null],
    [[8, '10:00'], null, null],
    [[9, '09:05'], null, 'futureStart'],
    [[8, '20:00'], [9, '09:05'], 'futureEnd'],
    [[8, '20:00'], [8, '08:00'], 'endBeforeStart'],
    [[8, '20:00'], [8, '20:00'], 'endBeforeStart'],
    [[1, '20:00'], [5, '08:00'], 'tooLong'],
    [[8, '09:55'], null, 'overlap'],
  ])('start %j and end %j return %s', (start, end, expectedCode) => {
    expect(validateFast(createFast('edited', start, end), { fasts, now })).toBe(expectedCode);
  });
});
