import { loadAllPartitions } from './loading';

/** Completes outstanding reads and writes. `selectStorageProblem` reports a failure of either. */
export const completeStorageOperations =
  () =>
  (dispatch, _getState, { writeQueue }) =>
    Promise.allSettled([writeQueue.flushWrites(), dispatch(loadAllPartitions())]);
