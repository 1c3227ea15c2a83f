import { selectIsSignedIn, selectUser } from 'store/account/slice';
import { selectIsAppReady } from 'store/app/slice';
import { loadAllPartitions } from 'store/persistence/loading';
import { selectPendingEntries } from 'store/records/selectors';
import { getRecordKey } from 'store/records/versions';
import { ServiceError } from 'utils/errors';
import { createBatch } from './batch';
import { selectSyncState, syncPageReceived } from './slice';
import { syncFailed, syncStarted, syncSucceeded } from './statusSlice';

function selectNextBatch(state, rejectedKeys) {
  if (!selectSyncState(state).isPullComplete) return [];
  return createBatch(
    selectPendingEntries(state).filter((entry) => !rejectedKeys.has(getRecordKey(entry))),
  );
}

/** Exchanges pages until the server has no more and every pending change was sent once. */
const exchangePages =
  () =>
  async (dispatch, getState, { api, clock, writeQueue }) => {
    const user = selectUser(getState());
    const rejectedKeys = new Set();
    let changes = selectNextBatch(getState(), rejectedKeys);
    let hasMore = true;

    // A wipe or a new sign-in replaces the `user` object, and makes this exchange stale.
    const isStale = () => !selectIsAppReady(getState()) || selectUser(getState()) !== user;

    while (hasMore || changes.length > 0) {
      // A version is stored before it is sent, so that a restart cannot reuse its `updatedAt`.
      await writeQueue.flushWrites();
      if (isStale()) return;
      const { cursor, isRestoring } = selectSyncState(getState());
      const page = await api.syncRecords({ cursor, changes });
      if (isStale()) return;

      page.rejectedChanges.forEach((change) => rejectedKeys.add(getRecordKey(change)));
      const acceptedChanges = changes.filter((change) => !rejectedKeys.has(getRecordKey(change)));
      dispatch(
        syncPageReceived({ ...page, acceptedChanges, isRestoring, receivedAt: clock.now() }),
      );

      hasMore = page.hasMore;
      changes = selectNextBatch(getState(), rejectedKeys);
    }
  };

/** Pushes and pulls, after any sync in progress. Resolves with false if the sync failed. */
export const syncRecords =
  () =>
  (dispatch, getState, { syncMutex, crashReporter }) =>
    syncMutex.runExclusive(async () => {
      if (!selectIsSignedIn(getState())) return true;
      dispatch(syncStarted());
      try {
        await dispatch(loadAllPartitions());
        await dispatch(exchangePages());
        dispatch(syncSucceeded());
        return true;
      } catch (error) {
        if (!(error instanceof ServiceError)) crashReporter.reportError(error);
        dispatch(syncFailed(error.code ?? 'internal_error'));
        return false;
      }
    });
