import { SECONDS_PER_MINUTE } from 'utils/dates';
import { formatCount } from 'utils/format';

import { countWeeksInPhase } from './progression';

const WEEKLY_GROWTH_FACTOR = 1.1;
const MAX_GROWTH_WEEK_COUNT = 5;
const MIN_WARM_UP_SEC = 180;
const MIN_COOL_DOWN_SEC = 120;
const RECOVERY_SEC = 120;

const BRISK_TARGETS_BY_PHASE = {
  1: { durationSec: 60, inclinePercent: 3, strokesPerMinute: 20 },
  2: { durationSec: 120, inclinePercent: 4, strokesPerMinute: 22 },
  3: { durationSec: 180, inclinePercent: 5, strokesPerMinute: 22 },
  4: { durationSec: 240, inclinePercent: 6, strokesPerMinute: 24 },
};

/** Returns the title of `sessionType` and the block fields of its easy and brisk intervals. */
function getCardioVariant(sessionType, { inclinePercent, strokesPerMinute }) {
  const variants = {
    walk: {
      title: 'Interval walk',
      easyFields: { exerciseId: 'easy-walk' },
      briskFields: { exerciseId: 'brisk-walk' },
    },
    incline: {
      title: 'Incline walk',
      easyFields: { exerciseId: 'incline-walk', inclinePercent: 0 },
      briskFields: { exerciseId: 'incline-walk', inclinePercent },
    },
    row: {
      title: 'Rowing',
      easyFields: { exerciseId: 'rowing', strokesPerMinute: 18 },
      briskFields: { exerciseId: 'rowing', strokesPerMinute },
    },
  };
  return variants[sessionType];
}

function calculateCardioSec(plan, date) {
  const growthWeekCount = Math.min(countWeeksInPhase(plan, date), MAX_GROWTH_WEEK_COUNT);
  const minutes = Math.round(plan.cardioMinutes * WEEKLY_GROWTH_FACTOR ** growthWeekCount);
  return minutes * SECONDS_PER_MINUTE;
}

export function composeCardio({ sessionType, scheduledDate, plan }) {
  const totalSec = calculateCardioSec(plan, scheduledDate);
  const briskTargets = BRISK_TARGETS_BY_PHASE[plan.phase];
  const { title, easyFields, briskFields } = getCardioVariant(sessionType, briskTargets);
  const createInterval = (effort, durationSec) => ({
    ...(effort === 'brisk' ? briskFields : easyFields),
    mode: 'interval',
    setCount: 1,
    durationSec,
    effort,
  });

  // The cool-down replaces the last recovery. Time left over goes to warm-up and cool-down.
  const cycleSec = briskTargets.durationSec + RECOVERY_SEC;
  const availableSec = totalSec - MIN_WARM_UP_SEC - MIN_COOL_DOWN_SEC + RECOVERY_SEC;
  const cycleCount = Math.floor(availableSec / cycleSec);
  const paddingSec = (availableSec % cycleSec) / 2;
  const cycles = Array.from({ length: cycleCount }, () => [
    createInterval('brisk', briskTargets.durationSec),
    createInterval('recovery', RECOVERY_SEC),
  ]);

  return {
    title,
    summary: `${formatCount(cycleCount, 'brisk spell')} with easy minutes in between. You should always be able to talk.`,
    maxDurationSec: totalSec,
    blocks: [
      createInterval('warmUp', MIN_WARM_UP_SEC + paddingSec),
      ...cycles.flat().slice(0, -1),
      createInterval('coolDown', MIN_COOL_DOWN_SEC + paddingSec),
    ],
  };
}
