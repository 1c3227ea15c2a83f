import { isAnyOf } from '@reduxjs/toolkit';
import { selectIsSignedIn } from 'store/account/slice';
import {
  appBackgrounded,
  appLoaded,
  selectIsAppReady,
  selectIsForeground,
  selectIsOnline,
} from 'store/app/slice';
import { hasChanged } from 'store/predicates';
import { recordsChanged } from 'store/records/slice';
import { selectSyncState, syncRequested } from './slice';
import { selectSyncStatus } from './statusSlice';
import { syncRecords } from './thunks';

const CHANGE_DEBOUNCE_MS = 500;
// Leaves the JavaScript thread to the first screen.
const LAUNCH_DELAY_MS = 1500;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

const isSyncTrigger = isAnyOf(recordsChanged, syncRequested, appBackgrounded);

function selectCanConnect(state) {
  return (
    selectIsAppReady(state) &&
    selectIsSignedIn(state) &&
    selectIsOnline(state) &&
    selectIsForeground(state)
  );
}

function getStartDelayMs(action) {
  if (appLoaded.match(action)) return LAUNCH_DELAY_MS;
  return recordsChanged.match(action) ? CHANGE_DEBOUNCE_MS : 0;
}

/** Returns an exponential delay with jitter, so that phones do not retry in step. */
function getBackoffMs(failureCount) {
  return Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (1 + Math.random() / 2);
}

async function syncUntilSuccess(action, { cancelActiveListeners, delay, dispatch, getState }) {
  cancelActiveListeners();
  await delay(getStartDelayMs(action));
  for (let failureCount = 0; selectIsOnline(getState()); failureCount += 1) {
    if (await dispatch(syncRecords())) return;
    await delay(getBackoffMs(failureCount));
  }
}

async function streamEvents(action, listenerApi) {
  const { cancelActiveListeners, delay, dispatch, getState, signal, extra } = listenerApi;
  cancelActiveListeners();
  await delay(getStartDelayMs(action));
  let failureCount = 0;

  function handleEvent({ cursor }) {
    failureCount = 0;
    // Waiting for the sync in progress avoids a second request for this phone's own push.
    extra.syncMutex.runExclusive(() => {
      if (cursor !== selectSyncState(getState()).cursor) dispatch(syncRequested());
    });
  }

  while (selectCanConnect(getState())) {
    await extra.api.streamSyncEvents(handleEvent, signal);
    await delay(getBackoffMs(failureCount));
    failureCount += 1;
    // Polling covers the time without a socket, and discovers a revoked token.
    if (selectSyncStatus(getState()).errorCode === null) dispatch(syncRequested());
  }
}

export function startSyncListeners(startListening) {
  const hasConnectionChanged = hasChanged(selectCanConnect);

  startListening({
    predicate: (action, state, previousState) =>
      isSyncTrigger(action) || hasConnectionChanged(action, state, previousState),
    effect: syncUntilSuccess,
  });
  startListening({ predicate: hasConnectionChanged, effect: streamEvents });
}
