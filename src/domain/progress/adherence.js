import { getMinuteOfDay, MINUTES_PER_HOUR } from 'utils/dates';
import { sumBy } from 'utils/numbers';

import { MIN_MEAL_KCAL } from '../fasting';
import { hasHealthCondition } from '../profile';
import { EXCESS_THRESHOLD_KCAL } from '../rebalance';
import { isSameScheduledSession, listScheduledSessions } from '../sessions/schedule';
import { WATER_TARGET_ML } from '../water';

/** Below this share of the target, a day is treated as partly logged. */
const MIN_LOGGED_KCAL_FRACTION = 0.75;
/** A meal's time is when it was logged, which can be later than when it was eaten. */
const WINDOW_TOLERANCE_MINUTES = 30;

/**
 * @typedef {object} AdherenceDay
 * @property {string} date
 * @property {boolean} isToday
 * @property {import('../types').Plan} plan
 * @property {import('../types').SessionLog[]} sessionLogs Those whose `scheduledDate` is `date`.
 * @property {import('../types').MealLog[]} mealLogs
 * @property {number} eatenKcal
 * @property {number | null} targetKcal
 * @property {number} waterMl
 */

/** @typedef {{ metCount: number, totalCount: number }} Score */

const UNSCORED = { metCount: 0, totalCount: 0 };

function createDayScore(isMet) {
  return { metCount: isMet ? 1 : 0, totalCount: 1 };
}

function scoreSessions({ date, isToday, sessionLogs, mealLogs, waterMl }, profile) {
  if (sessionLogs.length === 0 && mealLogs.length === 0 && waterMl === 0) return UNSCORED;
  const sessions = listScheduledSessions(profile, date);
  const metCount = sessions.filter((session) =>
    sessionLogs.some((log) => isSameScheduledSession(log, session)),
  ).length;
  return { metCount, totalCount: isToday ? metCount : sessions.length };
}

function scoreCalories({ isToday, eatenKcal, targetKcal }) {
  if (isToday || targetKcal === null || eatenKcal < targetKcal * MIN_LOGGED_KCAL_FRACTION) {
    return UNSCORED;
  }
  return createDayScore(eatenKcal <= targetKcal + EXCESS_THRESHOLD_KCAL);
}

function isInWindow(time, { windowStart, windowHours }) {
  const minutesSinceOpening = getMinuteOfDay(time) - getMinuteOfDay(windowStart);
  return (
    minutesSinceOpening >= -WINDOW_TOLERANCE_MINUTES &&
    minutesSinceOpening <= windowHours * MINUTES_PER_HOUR + WINDOW_TOLERANCE_MINUTES
  );
}

function scoreWindow({ isToday, mealLogs, plan }) {
  const timedLogs = mealLogs.filter(
    ({ approved, time, kcalTotal }) => approved && time !== null && kcalTotal >= MIN_MEAL_KCAL,
  );
  if (isToday || timedLogs.length === 0) return UNSCORED;
  return createDayScore(timedLogs.every(({ time }) => isInWindow(time, plan)));
}

function scoreWater({ isToday, waterMl }) {
  const isMet = waterMl >= WATER_TARGET_ML;
  return waterMl === 0 || (isToday && !isMet) ? UNSCORED : createDayScore(isMet);
}

/**
 * Returns the score of each habit over `days`. A day without logs is in neither count, and today
 * is in neither count until its result can no longer change. A habit that her health answers
 * rule out is omitted.
 * @param {AdherenceDay[]} days
 * @returns {{ sessions: Score, calories?: Score, window?: Score, water?: Score }}
 */
export function calculateAdherence(days, { profile, hasFluidLimit }) {
  function sumScores(scoreDay) {
    const scores = days.map((day) => scoreDay(day, profile));
    return {
      metCount: sumBy(scores, (score) => score.metCount),
      totalCount: sumBy(scores, (score) => score.totalCount),
    };
  }

  return {
    sessions: sumScores(scoreSessions),
    ...(!hasHealthCondition(profile) && {
      calories: sumScores(scoreCalories),
      window: sumScores(scoreWindow),
    }),
    ...(!hasFluidLimit && { water: sumScores(scoreWater) }),
  };
}
