import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from 'utils/dates';
import { formatMinutes, formatNumber } from 'utils/format';
import { sumBy } from 'utils/numbers';

import { calculateTrendChange } from '../progress/trend';
import { describeWeightChange } from '../progress/weight';

/** Returns the totals of a review period. `weightChangeKg` is null for fewer than two weights. */
export function summarizePeriod(sessionLogs, weightTrend) {
  return {
    sessionCount: sessionLogs.length,
    activeDayCount: new Set(sessionLogs.map(({ date }) => date)).size,
    activeMinutes: Math.round(sumBy(sessionLogs, (log) => log.durationSec) / SECONDS_PER_MINUTE),
    weightChangeKg: calculateTrendChange(weightTrend),
  };
}

function formatActiveTime(minutes) {
  return minutes < MINUTES_PER_HOUR
    ? formatMinutes(minutes)
    : `${formatNumber(minutes / MINUTES_PER_HOUR, 1)} h`;
}

/**
 * Returns three `{ value, label }` texts for `summary`. Weight loss is presented as an achievement
 * only without a safeguard; otherwise the third is the number of active days.
 */
export function listSummaryStatistics(summary, { weightUnit, hasSafeguard }) {
  const { sessionCount, activeDayCount, activeMinutes, weightChangeKg } = summary;
  const { direction, amountText } = describeWeightChange(weightChangeKg ?? 0, weightUnit);

  return [
    { value: formatNumber(sessionCount), label: sessionCount === 1 ? 'session' : 'sessions' },
    { value: formatActiveTime(activeMinutes), label: 'moving' },
    direction === 'down' && !hasSafeguard
      ? { value: amountText, label: 'lighter' }
      : {
          value: formatNumber(activeDayCount),
          label: activeDayCount === 1 ? 'active day' : 'active days',
        },
  ];
}
