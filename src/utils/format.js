import { countDaysBetween, MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from './dates';

const DATE_TIME_OPTIONS = {
  full: { weekday: 'long', day: 'numeric', month: 'long' }, // Friday 8 January
  long: { day: 'numeric', month: 'long' }, // 8 January
  short: { day: 'numeric', month: 'short' }, // 8 Jan
  withYear: { day: 'numeric', month: 'long', year: 'numeric' }, // 8 January 2027
  monthAndYear: { month: 'short', year: 'numeric' }, // Jan 2027
  weekday: { weekday: 'long' }, // Friday
  shortWeekday: { weekday: 'short' }, // Fri
  narrowWeekday: { weekday: 'narrow' }, // F
  time: { hour: 'numeric', minute: '2-digit' }, // 17:00
};

// Intl formatters are slow to construct, so each is created once, on first use.
const dateTimeFormatters = {};
const numberFormatters = {};

// A formatter keeps the time zone of its creation. Dates and times are already local, so they are
// formatted as UTC and stay correct after the device changes time zone.
function formatUtcDate(isoText, style) {
  dateTimeFormatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...DATE_TIME_OPTIONS[style],
    timeZone: 'UTC',
  });
  return dateTimeFormatters[style].format(new Date(isoText));
}

/** Formats a 'YYYY-MM-DD' date in the device locale. `style` is a key of DATE_TIME_OPTIONS. */
export function formatDate(date, style = 'long') {
  return formatUtcDate(date, style);
}

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats `date` as 'Yesterday', 'Today' or 'Tomorrow', or else in full. */
export function formatRelativeDate(date, currentDate) {
  return RELATIVE_DAY_NAMES[countDaysBetween(currentDate, date)] ?? formatDate(date, 'full');
}

/** Formats an 'HH:mm' time in the device locale. */
export function formatTime(time) {
  return formatUtcDate(`1970-01-01T${time}:00Z`, 'time');
}

export function formatTimeRange(startTime, endTime) {
  return `${formatTime(startTime)}–${formatTime(endTime)}`;
}

/** Formats `value` in the device locale, with grouping separators. */
export function formatNumber(value, maximumFractionDigits = 0) {
  numberFormatters[maximumFractionDigits] ??= new Intl.NumberFormat(undefined, {
    maximumFractionDigits,
  });
  return numberFormatters[maximumFractionDigits].format(value);
}

/** Formats whole seconds as a timer reading: 77 is '1:17'. */
export function formatTimer(totalSeconds) {
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
}

/** Formats whole minutes as '45 min', '2 h' or '2 h 5 min'. */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats a count with its noun: '1 day', '3 days'. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins `items` as 'a, b and c'. Hermes has no Intl.ListFormat. */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
