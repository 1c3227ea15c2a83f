import { addDays, getTimestamp } from 'utils/dates';

/** Returns local midnight of `date` as ISO 8601 with milliseconds, which both libraries parse. */
export function formatDayStart(date) {
  return new Date(getTimestamp(date)).toISOString();
}

/** Returns the instants that enclose a DateRange. `endTime` is exclusive. */
export function getTimeRange({ startDate, endDate }) {
  return { startTime: formatDayStart(startDate), endTime: formatDayStart(addDays(endDate, 1)) };
}
