import { appBackgrounded, appLoaded } from 'store/app/slice';
import { writeFailureChanged } from './slice';
import { completeStorageOperations } from './thunks';

// Leaves the JavaScript thread to the first screen.
const HISTORY_LOAD_DELAY_MS = 1000;
const WRITE_RETRY_DELAY_MS = 5000;

export function startPersistenceListeners(startListening) {
  startListening({
    actionCreator: appLoaded,
    async effect(_action, { delay, dispatch }) {
      await delay(HISTORY_LOAD_DELAY_MS);
      await dispatch(completeStorageOperations());
    },
  });

  startListening({
    actionCreator: writeFailureChanged,
    async effect({ payload: hasWriteFailure }, { cancelActiveListeners, delay, extra }) {
      cancelActiveListeners();
      if (!hasWriteFailure) return;
      do {
        await delay(WRITE_RETRY_DELAY_MS);
      } while (!(await extra.writeQueue.flushWrites()));
    },
  });

  // The system may end a background process before the next retry.
  startListening({
    actionCreator: appBackgrounded,
    effect: (_action, { extra }) => extra.writeQueue.flushWrites(),
  });
}
