import {
  isPlaybackFinished,
  pausePlayback,
  resumePlayback,
  startPlayback,
  summarizePlayback,
  swapBlockExercise,
} from 'domain/playback';
import { getDefaultCheckIn } from 'domain/sessions';
import { selectProfile } from 'store/programme/selectors';
import { saveRecord } from 'store/records/thunks';
import { addDays, DAYS_PER_WEEK, getLocalDate } from 'utils/dates';
import {
  selectCheckIn,
  selectIsFreeSession,
  selectPlaybackId,
  selectRunningPlaybackId,
  selectSession,
} from './selectors';
import {
  exerciseSwapped,
  playbackChanged,
  playbackRemoved,
  selectPlayback,
  sessionsExpired,
} from './slice';

// The finished playback is stored first and removed last, and the log takes its ID. After a kill
// between any two writes, the next launch therefore saves the same log again.
const logPlayback = (playbackId, playback) => async (dispatch, getState) => {
  const log = { id: playbackId, ...summarizePlayback(playback) };
  // The free session is the release of the day on which it is finished.
  if (selectIsFreeSession(getState())) log.scheduledDate = log.date;
  await dispatch(saveRecord('sessionLogs', log));
  dispatch(playbackRemoved(playbackId));
};

/**
 * Applies `transition(playback, now)` from domain/playback, and logs the session if it is then
 * finished. Does nothing when `playbackId` has no playback.
 */
export const updatePlayback =
  (playbackId, transition) =>
  async (dispatch, getState, { clock }) => {
    const previous = selectPlayback(getState(), playbackId);
    if (!previous) return;
    const playback = transition(previous, clock.now());
    if (playback !== previous) dispatch(playbackChanged({ playbackId, playback }));
    if (isPlaybackFinished(playback)) await dispatch(logPlayback(playbackId, playback));
  };

export const updateRunningPlayback = (transition) => (dispatch, getState) =>
  dispatch(updatePlayback(selectRunningPlaybackId(getState()), transition));

/** Resumes the session of `entry` or else starts it, pausing any other. Returns its playback ID. */
export const playSession =
  (entry) =>
  (dispatch, getState, { clock, device }) => {
    const unfinishedId = selectPlaybackId(getState(), entry);
    dispatch(updateRunningPlayback(pausePlayback));
    if (unfinishedId) {
      dispatch(updatePlayback(unfinishedId, resumePlayback));
      return unfinishedId;
    }

    const playbackId = device.createUuid();
    const playback = startPlayback(selectSession(getState(), entry), clock.now());
    dispatch(sessionsExpired(addDays(getLocalDate(clock.now()), -DAYS_PER_WEEK)));
    dispatch(playbackChanged({ playbackId, playback }));
    return playbackId;
  };

/** Puts `exerciseId`, an ID from `listAlternatives`, at `blockIndex` of the session of `entry`. */
export const swapSessionExercise = (entry, blockIndex, exerciseId) => (dispatch, getState) => {
  const playbackId = selectPlaybackId(getState(), entry);
  if (playbackId) {
    const transition = (playback, now) => swapBlockExercise(playback, blockIndex, exerciseId, now);
    dispatch(updatePlayback(playbackId, transition));
    return;
  }
  const { sessionType, scheduledDate, blocks } = selectSession(getState(), entry);
  const replacedExerciseId = blocks[blockIndex].exerciseId;
  dispatch(exerciseSwapped({ sessionType, scheduledDate, replacedExerciseId, exerciseId }));
};

/** Merges `answers` into today's CheckIn, which starts from the profile's answers. */
export const saveCheckIn =
  (answers) =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const date = getLocalDate(clock.now());
    const previous = selectCheckIn(state, date) ?? getDefaultCheckIn(selectProfile(state));
    dispatch(saveRecord('checkIns', { ...previous, ...answers, id: date, date }));
  };
