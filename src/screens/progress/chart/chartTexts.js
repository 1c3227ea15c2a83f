import { DAYS_PER_WEEK } from 'utils/dates';
import { formatDate, formatRelativeDate } from 'utils/format';

/** Returns the x axis labels of `range`: each weekday, or else its start, middle and end. */
export function listAxisLabels({ buckets, bucketUnit }) {
  if (buckets.length === DAYS_PER_WEEK) {
    return buckets.map(({ startDate }) => ({
      text: formatDate(startDate, 'narrowWeekday'),
      textAlign: 'center',
    }));
  }
  const dateStyle = bucketUnit === 'month' ? 'monthAndYear' : 'short';
  const middleBucket = buckets[Math.floor(buckets.length / 2)];
  return [
    { text: formatDate(buckets[0].startDate, dateStyle), textAlign: 'left' },
    { text: formatDate(middleBucket.startDate, dateStyle), textAlign: 'center' },
    { text: 'Today', textAlign: 'right' },
  ];
}

/** Returns the text that names the bucket of `point`. */
export function describeBucket({ startDate, endDate }, range) {
  if (range.bucketUnit === 'month') return `${formatDate(startDate, 'monthAndYear')} average`;
  if (startDate === endDate) return formatRelativeDate(startDate, range.endDate);
  return `${formatDate(startDate, 'short')}–${formatDate(endDate, 'short')} average`;
}

/** Returns the spoken summary of a chart. `formatValue` formats the `value` of a point. */
export function describeChart({ title, points, range, formatValue }) {
  const describePoint = (point) => `${describeBucket(point, range)}: ${formatValue(point.value)}.`;
  if (points.length === 1) return `${title} chart. ${describePoint(points[0])}`;

  const values = points.map(({ value }) => value);
  return [
    `${title} chart.`,
    describePoint(points[0]),
    describePoint(points.at(-1)),
    `Lowest: ${formatValue(Math.min(...values))}.`,
    `Highest: ${formatValue(Math.max(...values))}.`,
  ].join(' ');
}
