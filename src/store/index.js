import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createMutex } from 'utils/async';
import { tokenRefused } from './account/slice';
import { localDataCleared } from './app/slice';
import { ALL_LISTENERS } from './listeners';
import { createPersistenceMiddleware } from './persistence/middleware';
import { slicesLoaded, writeFailureChanged } from './persistence/slice';
import { createWriteQueue } from './persistence/writeQueue';
import { ALL_SLICES } from './slices';

const reduceSlices = combineSlices(...ALL_SLICES);

function reduceRoot(state, action) {
  if (slicesLoaded.match(action)) return { ...state, ...action.payload };
  if (localDataCleared.match(action)) return reduceSlices({ app: state.app }, action);
  return reduceSlices(state, action);
}

/**
 * Creates the store. Thunks and listeners receive `services`, the write queue and two mutexes as
 * their extra argument.
 */
export function createAppStore(services, listeners = ALL_LISTENERS) {
  const writeQueue = createWriteQueue({
    storage: services.storage,
    onFailureChange: (hasFailed) => store.dispatch(writeFailureChanged(hasFailed)),
  });
  const extra = { ...services, writeQueue, loadMutex: createMutex(), syncMutex: createMutex() };

  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware({
    extra,
    onError: (error) => services.crashReporter.reportError(error),
  });
  listeners.forEach((startListeners) => startListeners(startListening));

  const store = configureStore({
    reducer: reduceRoot,
    // The two development checks traverse every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(createPersistenceMiddleware(writeQueue)),
  });
  services.api.subscribeToUnauthorized(() => store.dispatch(tokenRefused()));

  return store;
}
