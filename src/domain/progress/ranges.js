import { groupBy } from 'utils/arrays';
import { addDays, DAYS_PER_WEEK, getMonth, getWeekStartDate, listDates } from 'utils/dates';
import { sumBy } from 'utils/numbers';

const DAY_COUNT_BY_RANGE_ID = { week: DAYS_PER_WEEK, month: 30 };
const MAX_BUCKET_COUNT = 60;
const BUCKET_KEY_GETTERS = { day: (date) => date, week: getWeekStartDate, month: getMonth };

/** @typedef {{ startDate: string, endDate: string }} DateRange Both dates are inclusive. */

/**
 * The x axis of a chart: `buckets` are days, calendar weeks or calendar months, clipped to the range.
 * @typedef {DateRange & { bucketUnit: 'day' | 'week' | 'month', buckets: DateRange[] }} ChartRange
 */

function getStartDate({ rangeId, programmeStartDate, currentDate }) {
  if (rangeId !== 'programme') return addDays(currentDate, 1 - DAY_COUNT_BY_RANGE_ID[rangeId]);
  const weekStartDate = getStartDate({ rangeId: 'week', currentDate });
  return programmeStartDate < weekStartDate ? programmeStartDate : weekStartDate;
}

function getBucketUnit(dayCount) {
  if (dayCount <= MAX_BUCKET_COUNT) return 'day';
  return dayCount <= MAX_BUCKET_COUNT * DAYS_PER_WEEK ? 'week' : 'month';
}

/**
 * Returns the range `rangeId` ('week', 'month' or 'programme'), which ends on `currentDate` and
 * spans at least a week.
 * @returns {ChartRange}
 */
export function createChartRange({ rangeId, programmeStartDate, currentDate }) {
  const startDate = getStartDate({ rangeId, programmeStartDate, currentDate });
  const dates = listDates(startDate, currentDate);
  const bucketUnit = getBucketUnit(dates.length);
  const buckets = Object.values(groupBy(dates, BUCKET_KEY_GETTERS[bucketUnit])).map(
    (bucketDates) => ({ startDate: bucketDates[0], endDate: bucketDates.at(-1) }),
  );
  return { startDate, endDate: currentDate, bucketUnit, buckets };
}

export function calculateMean(samples, fieldName) {
  return sumBy(samples, (sample) => sample[fieldName]) / samples.length;
}

/**
 * Returns one point per bucket that has `samples`: the bucket's dates, its `bucketIndex`, and the
 * mean of each of `fieldNames`. Every sample is within the range.
 */
export function averageByBucket(samples, { buckets, bucketUnit }, fieldNames) {
  const getBucketKey = BUCKET_KEY_GETTERS[bucketUnit];
  const samplesByKey = groupBy(samples, ({ date }) => getBucketKey(date));

  return buckets.flatMap((bucket, bucketIndex) => {
    const bucketSamples = samplesByKey[getBucketKey(bucket.startDate)];
    if (!bucketSamples) return [];
    const means = fieldNames.map((name) => [name, calculateMean(bucketSamples, name)]);
    return { ...bucket, bucketIndex, ...Object.fromEntries(means) };
  });
}
