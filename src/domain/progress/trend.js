import { countDaysBetween } from 'utils/dates';
import { sumBy } from 'utils/numbers';

/** A sample affects the trend up to this many days before and after its date. */
export const TREND_RADIUS_DAYS = 7;

/** @typedef {{ date: string, value: number, trend: number }} TrendSample */

/**
 * Returns the `samples` from `startDate`, each with the triangular-weighted mean of its neighbours
 * as `trend`. `samples` is sorted with at most one per date, and starts TREND_RADIUS_DAYS before
 * `startDate`, so that a date has the same trend in every range.
 * @returns {TrendSample[]}
 */
export function calculateTrend(samples, startDate) {
  const indexedSamples = samples.map(({ date, value }) => ({
    date,
    value,
    dayIndex: countDaysBetween(startDate, date),
  }));

  return indexedSamples
    .map(({ date, value, dayIndex }, index) => {
      const neighbours = indexedSamples.slice(
        Math.max(0, index - TREND_RADIUS_DAYS),
        index + TREND_RADIUS_DAYS + 1,
      );
      const getCoefficient = (neighbour) =>
        Math.max(0, TREND_RADIUS_DAYS + 1 - Math.abs(neighbour.dayIndex - dayIndex));
      const total = sumBy(neighbours, (neighbour) => getCoefficient(neighbour) * neighbour.value);
      return { date, value, trend: total / sumBy(neighbours, getCoefficient) };
    })
    .filter(({ date }) => date >= startDate);
}

/** Returns the last trend value minus the first, or null for fewer than two `trendSamples`. */
export function calculateTrendChange(trendSamples) {
  return trendSamples.length < 2 ? null : trendSamples.at(-1).trend - trendSamples[0].trend;
}
