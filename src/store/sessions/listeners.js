import { createSelector } from '@reduxjs/toolkit';
import {
  advancePlayback,
  getSpokenCountdown,
  getSpokenText,
  isPlaybackFinished,
  listIntervalNotifications,
  pausePlayback,
  restorePlayback,
  suspendPlayback,
  TICK_INTERVAL_MS,
} from 'domain/playback';
import { selectAccessLevel } from 'store/access';
import {
  appBackgrounded,
  appLoaded,
  clockTicked,
  selectIsAppReady,
  selectIsForeground,
} from 'store/app/slice';
import { hasChanged } from 'store/predicates';
import { selectSettings } from 'store/settings/slice';
import { createMutex } from 'utils/async';
import { selectRunningPlaybackId } from './selectors';
import { playbackChanged, selectPlayback, selectPlaybacks } from './slice';
import { updatePlayback, updateRunningPlayback } from './thunks';

// iOS holds 64 pending notifications, and reminders use the rest.
const MAX_NOTIFICATION_COUNT = 20;
// A session that ended longer ago, while the app was closed, is logged silently.
const MAX_FINISH_SPEECH_DELAY_MS = 5000;

function selectRunningPlayback(state) {
  return selectIsAppReady(state)
    ? selectPlayback(state, selectRunningPlaybackId(state))
    : undefined;
}

function selectIsPlayingInForeground(state) {
  return selectIsForeground(state) && selectRunningPlayback(state) !== undefined;
}

function selectIsPlayingInBackground(state) {
  return !selectIsForeground(state) && selectRunningPlayback(state) !== undefined;
}

function selectCanSpeak(state) {
  return selectIsForeground(state) && !selectSettings(state).isSpeechMuted;
}

const selectSpokenText = createSelector(
  [selectRunningPlayback, selectCanSpeak],
  (playback, canSpeak) => (playback && canSpeak ? getSpokenText(playback) : null),
);

function listSessionNotifications(state) {
  if (!selectIsPlayingInBackground(state)) return [];
  const route = { name: 'Player', params: { playbackId: selectRunningPlaybackId(state) } };
  return listIntervalNotifications(selectRunningPlayback(state))
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((notification) => ({ ...notification, id: String(notification.timestamp), route }));
}

/** Crosses step boundaries and speaks countdowns. It dispatches no action between boundaries. */
async function runTimer(_action, { cancelActiveListeners, delay, dispatch, getState, extra }) {
  cancelActiveListeners();
  let previousCountdown = null;
  while (selectIsPlayingInForeground(getState())) {
    const countdown = getSpokenCountdown(selectRunningPlayback(getState()), extra.clock.now());
    if (countdown && countdown !== previousCountdown && selectCanSpeak(getState())) {
      extra.speech.speak(countdown);
    }
    previousCountdown = countdown;
    await delay(TICK_INTERVAL_MS);
    dispatch(updateRunningPlayback(advancePlayback));
  }
}

function startPlaybackListeners(startListening) {
  startListening({
    actionCreator: appLoaded,
    effect: (_action, { dispatch, getState }) =>
      Promise.all(
        Object.keys(selectPlaybacks(getState())).map((playbackId) =>
          dispatch(updatePlayback(playbackId, restorePlayback)),
        ),
      ),
  });
  // The clock ticks just before each move to or from the foreground, so speech and notifications
  // start from the current step.
  startListening({
    predicate: (action, state) =>
      clockTicked.match(action) && selectRunningPlayback(state) !== undefined,
    effect: (_action, { dispatch }) => dispatch(updateRunningPlayback(advancePlayback)),
  });
  startListening({
    actionCreator: appBackgrounded,
    effect: (_action, { dispatch }) => dispatch(updateRunningPlayback(suspendPlayback)),
  });
  // After a relaunch cardio runs without the Player, and a locked app has no screen to stop it.
  startListening({
    predicate: (_action, state) =>
      selectRunningPlayback(state) !== undefined && selectAccessLevel(state) === 'locked',
    effect: (_action, { dispatch }) => dispatch(updateRunningPlayback(pausePlayback)),
  });
  startListening({ predicate: hasChanged(selectIsPlayingInForeground), effect: runTimer });
  startListening({
    predicate: hasChanged(selectIsPlayingInForeground),
    effect: (_action, { getState, extra }) =>
      extra.keepAwake.setEnabled(selectIsPlayingInForeground(getState())),
  });
}

function startSpeechListeners(startListening) {
  startListening({
    predicate: hasChanged(selectSpokenText),
    effect(_action, { getState, extra: { speech } }) {
      const text = selectSpokenText(getState());
      return text === null ? speech.stop() : speech.speak(text);
    },
  });
  startListening({
    actionCreator: playbackChanged,
    effect({ payload: { playback } }, { getState, extra: { clock, speech } }) {
      const isRecent = clock.now() - playback.updatedAt < MAX_FINISH_SPEECH_DELAY_MS;
      if (isPlaybackFinished(playback) && isRecent && selectCanSpeak(getState())) {
        speech.speak(getSpokenText(playback));
      }
    },
  });
}

/** Notifications mark the intervals only in the background, where there is no speech. */
function startNotificationListeners(startListening) {
  const mutex = createMutex();
  const replaceNotifications = (_action, { getState, extra: { notifications } }) =>
    mutex.runExclusive(async () => {
      const isGranted = (await notifications.getPermission()) === 'granted';
      const nextNotifications = isGranted ? listSessionNotifications(getState()) : [];
      await notifications.replaceScheduled('session', nextNotifications);
    });

  // The first selector also changes on a relaunch, when the killed process's notifications remain.
  startListening({
    predicate: hasChanged(selectIsPlayingInForeground, selectIsPlayingInBackground),
    effect: replaceNotifications,
  });
}

export function startSessionListeners(startListening) {
  startPlaybackListeners(startListening);
  startSpeechListeners(startListening);
  startNotificationListeners(startListening);
}
