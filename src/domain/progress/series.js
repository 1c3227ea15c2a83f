import { averageByBucket, calculateMean } from './ranges';
import { calculateTrendChange } from './trend';

/** Returns the chart `points` of `trendSamples`, the `latestSample` and the trend's `change`. */
export function createTrendSeries(trendSamples, range) {
  return {
    points: averageByBucket(trendSamples, range, ['value', 'trend']),
    latestSample: trendSamples.at(-1),
    change: calculateTrendChange(trendSamples),
  };
}

/**
 * Returns the chart `points` of daily step `samples`, their `dailyMean` and `pastDayCount`.
 * Today's total is partial, so it is excluded from every mean unless it is the only sample.
 */
export function createStepsSeries(samples, range) {
  const pastSamples = samples.filter(({ date }) => date < range.endDate);
  const averagedSamples = pastSamples.length > 0 ? pastSamples : samples;
  const chartSamples = range.bucketUnit === 'day' ? samples : averagedSamples;
  return {
    points: averageByBucket(chartSamples, range, ['value']),
    dailyMean: samples.length > 0 ? calculateMean(averagedSamples, 'value') : null,
    pastDayCount: pastSamples.length,
  };
}
