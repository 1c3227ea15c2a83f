import dayjs from 'dayjs';

// Three representations are used throughout the app:
//   date       a local calendar date, 'YYYY-MM-DD'; sorts and compares as a string
//   time       a local wall-clock time, 'HH:mm'
//   timestamp  an instant, in milliseconds since the Unix epoch

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
export const MS_PER_DAY = HOURS_PER_DAY * MS_PER_HOUR;
export const DOUBLE_TAP_INTERVAL_MS = 400;
const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

/** Returns the date of `timestamp` in the device's time zone. */
export function getLocalDate(timestamp) {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

/** Returns the time of `timestamp` in the device's time zone. */
export function getLocalTime(timestamp) {
  return dayjs(timestamp).format('HH:mm');
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function getTimestamp(date, time = '00:00') {
  return dayjs(`${date}T${time}`).valueOf();
}

// `Date.parse` reads 'YYYY-MM-DD' as UTC, so date arithmetic is independent of clock changes.

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().split('T')[0];
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns every date from `startDate` to `endDate`, both inclusive. */
export function listDates(startDate, endDate) {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns the Monday of the calendar week that contains `date`. */
export function getWeekStartDate(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns the 'YYYY-MM' month of `date`. */
export function getMonth(date) {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getPreviousMonth(month) {
  return getMonth(addDays(`${month}-01`, -1));
}

/** Returns every date of the 'YYYY-MM' `month`. */
export function listMonthDates(month) {
  const length = dayjs(month).daysInMonth();
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}

/** Returns the minutes from midnight to `time`. */
export function getMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

/** Returns `time` plus `minuteCount`, wrapped at midnight in both directions. */
export function addMinutesToTime(time, minuteCount) {
  const remainder = (getMinuteOfDay(time) + minuteCount) % MINUTES_PER_DAY;
  const minuteOfDay = (remainder + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
