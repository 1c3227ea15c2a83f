import { addDays, DAYS_PER_WEEK, listDates } from 'utils/dates';

import { getProgrammePosition } from '../programme';

const SESSION_TYPES_BY_DAY = {
  1: ['release', 'walk'],
  2: ['release', 'strength'],
  3: ['release', 'posture'],
  4: ['release', 'incline'],
  5: ['release', 'strength'],
  6: ['release', 'row'],
  7: ['release'],
};

const CARDIO_TYPES = ['walk', 'incline', 'row'];

/**
 * @typedef {object} ScheduledSession
 * @property {string} scheduledDate
 * @property {string} sessionType The type to compose, after walk substitution.
 * @property {string} plannedType The type before walk substitution.
 */

export function isCardioType(sessionType) {
  return CARDIO_TYPES.includes(sessionType);
}

/**
 * Returns the sessions of `date`, release first.
 * @returns {ScheduledSession[]}
 */
export function listScheduledSessions(profile, date) {
  const { day } = getProgrammePosition(profile.startDate, date);
  return SESSION_TYPES_BY_DAY[day].map((plannedType) => ({
    scheduledDate: date,
    sessionType: profile.walkSubstitutions.includes(plannedType) ? 'walk' : plannedType,
    plannedType,
  }));
}

/**
 * Returns the sessions of the 1-based programme `week`. `profile.startDate` must not be null.
 * @returns {ScheduledSession[]}
 */
export function listWeekSessions(profile, week) {
  const firstDate = addDays(profile.startDate, (week - 1) * DAYS_PER_WEEK);
  const dates = listDates(firstDate, addDays(firstDate, DAYS_PER_WEEK - 1));
  return dates.flatMap((date) => listScheduledSessions(profile, date));
}

/**
 * Returns whether two values (Session, ScheduledSession or SessionLog) refer to the same entry of
 * the schedule. Cardio types match each other, so a log outlives a change of walk substitution.
 */
export function isSameScheduledSession(first, second) {
  return (
    first.scheduledDate === second.scheduledDate &&
    (first.sessionType === second.sessionType ||
      (isCardioType(first.sessionType) && isCardioType(second.sessionType)))
  );
}
