import {
  addDays,
  addMinutesToTime,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getTimestamp,
  getWeekStartDate,
  listDates,
} from './dates';

const YEAR_DATES = listDates('2027-01-01', '2027-12-31');

test('a year with clock changes has 365 distinct dates', () => {
  expect(new Set(YEAR_DATES).size).toBe(365);
});

test.each(['00:00', '23:59'])('%s belongs to its own date on every day of the year', (time) => {
  expect(YEAR_DATES.map((date) => getLocalDate(getTimestamp(date, time)))).toEqual(YEAR_DATES);
});

test('a wall-clock time is the same on every day of the year', () => {
  const times = YEAR_DATES.map((date) => getLocalTime(getTimestamp(date, '10:00')));

  expect([...new Set(times)]).toEqual(['10:00']);
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is a whole number across a clock change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-30')).toBe(60);
});

test.each(['2027-01-04', '2027-01-10'])('the week of %s starts on Monday 4 January', (date) => {
  expect(getWeekStartDate(date)).toBe('2027-01-04');
});

test.each([
  ['12:00', 720, '00:00'],
  ['00:10', -15, '23:55'],
])('%s plus %i minutes wraps to %s', (time, minuteCount, expected) => {
  expect(addMinutesToTime(time, minuteCount)).toBe(expected);
});
