import { SCHEMA_VERSION_KEY } from 'store/persistence/keys';
import { loadRecentPartitions, loadSlices } from 'store/persistence/loading';
import { migrateStorage, SCHEMA_VERSION } from 'store/persistence/migrations';
import { PERSISTED_SLICES } from 'store/slices';
import { deviceIdCreated, selectDeviceId } from 'store/sync/slice';
import { appLoaded, appLoadFailed, appLoadStarted, clockTicked, localDataCleared } from './slice';

// Storage without a schema version is a new installation or an interrupted wipe. The token is
// erased in both cases, because the iOS keychain outlives the app.
async function initializeStorage({ storage, tokenStore, files, notifications }) {
  await tokenStore.clearToken();
  await files.deleteAll();
  await notifications.cancelAll();
  const keys = await storage.listKeys();
  if (keys.length > 0) await storage.removeItems(keys);
  await storage.writeItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
}

/** Loads what the first screen needs. It makes no network request. */
export const loadApp = () => async (dispatch, getState, services) => {
  const { storage, clock, device, crashReporter } = services;
  dispatch(appLoadStarted());
  dispatch(clockTicked(clock.now()));

  try {
    const storedVersion = await storage.readItem(SCHEMA_VERSION_KEY);
    if (storedVersion === null) await initializeStorage(services);
    else await migrateStorage(storage, Number(storedVersion));

    await dispatch(loadSlices(PERSISTED_SLICES));
    await dispatch(loadRecentPartitions());
    if (selectDeviceId(getState()) === null) dispatch(deviceIdCreated(device.createUuid()));
    dispatch(appLoaded());
  } catch (error) {
    crashReporter.reportError(error);
    dispatch(appLoadFailed());
  }
};

/** Erases records, settings, token, files and scheduled notifications, then restarts at Welcome. */
export const clearLocalData =
  () =>
  async (dispatch, _getState, { storage, writeQueue }) => {
    // This one write commits the wipe: `loadApp` completes it, now or at the next launch.
    await storage.removeItems([SCHEMA_VERSION_KEY]);
    dispatch(appLoadStarted());
    dispatch(localDataCleared());
    await writeQueue.discardWrites();
    await dispatch(loadApp());
  };
