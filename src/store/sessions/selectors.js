import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isPlaybackFinished } from 'domain/playback';
import { PROGRAMME_WEEK_COUNT } from 'domain/programme';
import {
  applySwaps,
  composeSession,
  isSameScheduledSession,
  listEffortRatings,
  listScheduledSessions,
  listWeekSessions,
} from 'domain/sessions';
import { selectCurrentDate } from 'store/app/slice';
import { selectPlanForDate, selectProfile, selectProgrammeWeek } from 'store/programme/selectors';
import { selectRecord, selectRecordsInRange } from 'store/records/selectors';
import { addDays, DAYS_PER_WEEK } from 'utils/dates';
import { selectPlayback, selectPlaybacks, selectSwaps } from './slice';

// An `entry` identifies an entry of the schedule: any value with `sessionType` and `scheduledDate`.

const RATING_LIFETIME_DAYS = PROGRAMME_WEEK_COUNT * DAYS_PER_WEEK;

const listDaySessions = weakMapMemoize(listScheduledSessions);

const composeWithSwaps = weakMapMemoize(
  (profile, plan, swaps, checkIn, sessionLogs, sessionType, scheduledDate) => {
    const effortRatings = sessionLogs && listEffortRatings(sessionLogs, scheduledDate);
    const inputs = { sessionType, scheduledDate, profile, plan, checkIn, effortRatings };
    return applySwaps(composeSession(inputs), swaps, profile);
  },
);

/** Returns whether the programme has yet to start, so that the only session is the free one. */
export function selectIsFreeSession(state) {
  return selectProfile(state).startDate === null;
}

export function selectCheckIn(state, date) {
  return selectRecord(state, 'checkIns', { id: date, date });
}

/** Returns the ID of the unfinished playback of `entry`, or undefined. */
export function selectPlaybackId(state, entry) {
  const playbacks = selectPlaybacks(state);
  return Object.keys(playbacks).find((id) => isSameScheduledSession(playbacks[id].session, entry));
}

export function selectEntryPlayback(state, entry) {
  return selectPlayback(state, selectPlaybackId(state, entry));
}

export const selectRunningPlaybackId = createSelector([selectPlaybacks], (playbacks) =>
  Object.keys(playbacks).find(
    (id) => !playbacks[id].isPaused && !isPlaybackFinished(playbacks[id]),
  ),
);

/** Returns the Session of `entry`. One that has been started keeps the blocks that it began with. */
export function selectSession(state, entry) {
  const playback = selectEntryPlayback(state, entry);
  if (playback) return playback.session;

  const { sessionType, scheduledDate } = entry;
  const currentDate = selectCurrentDate(state);
  const oldestRatingDate = addDays(currentDate, -RATING_LIFETIME_DAYS);
  return composeWithSwaps(
    selectProfile(state),
    selectPlanForDate(state, scheduledDate),
    selectSwaps(state),
    sessionType === 'release' ? selectCheckIn(state, scheduledDate) : undefined,
    sessionType === 'strength'
      ? selectRecordsInRange(state, 'sessionLogs', oldestRatingDate, currentDate)
      : undefined,
    sessionType,
    scheduledDate,
  );
}

/** Returns the ScheduledSessions of `date`, release first. */
export function selectDaySessions(state, date) {
  return listDaySessions(selectProfile(state), date);
}

/**
 * Returns the ScheduledSession for a route's params. `scheduledDate` defaults to today, and a
 * `sessionType` that is not on that day, as from an old reminder, gives the day's last session.
 * The free session stays the same one until it is finished.
 */
export function selectScheduledSession(state, { sessionType, scheduledDate }) {
  const currentDate = selectCurrentDate(state);
  if (selectIsFreeSession(state)) {
    const [playback] = Object.values(selectPlaybacks(state));
    return selectDaySessions(state, playback?.session.scheduledDate ?? currentDate)[0];
  }
  const entry = { sessionType, scheduledDate: scheduledDate ?? currentDate };
  const sessions = selectDaySessions(state, entry.scheduledDate);
  return sessions.find((session) => isSameScheduledSession(session, entry)) ?? sessions.at(-1);
}

/** Returns the latest SessionLog of `entry`, or undefined. */
export function selectSessionLog(state, entry) {
  // After travelling west, a session can be finished on the date before its own.
  const startDate = addDays(entry.scheduledDate, -1);
  const endDate = addDays(entry.scheduledDate, DAYS_PER_WEEK);
  return selectRecordsInRange(state, 'sessionLogs', startDate, endDate).findLast((log) =>
    isSameScheduledSession(log, entry),
  );
}

/** @returns {'done' | 'unfinished' | 'missed' | 'due' | 'upcoming'} */
export function selectSessionStatus(state, entry) {
  if (selectSessionLog(state, entry)) return 'done';
  if (selectPlaybackId(state, entry)) return 'unfinished';
  const currentDate = selectCurrentDate(state);
  if (entry.scheduledDate === currentDate) return 'due';
  return entry.scheduledDate < currentDate ? 'missed' : 'upcoming';
}

export const selectWeekSessions = createSelector(
  [selectProfile, selectProgrammeWeek],
  listWeekSessions,
);

export function selectWeekDoneCount(state) {
  return selectWeekSessions(state).filter((entry) => selectSessionLog(state, entry)).length;
}

/** Returns the unfinished Sessions from before the current programme week. */
export const selectEarlierUnfinishedSessions = createSelector(
  [selectPlaybacks, selectWeekSessions],
  (playbacks, [firstEntry]) =>
    Object.values(playbacks)
      .map(({ session }) => session)
      .filter(({ scheduledDate }) => scheduledDate < firstEntry.scheduledDate),
);

/** Returns today's first ScheduledSession that is not done, or else tomorrow's last. */
export function selectNextSession(state) {
  const currentDate = selectCurrentDate(state);
  return (
    selectDaySessions(state, currentDate).find((entry) => !selectSessionLog(state, entry)) ??
    selectDaySessions(state, addDays(currentDate, 1)).at(-1)
  );
}
