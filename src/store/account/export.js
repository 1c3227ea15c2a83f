import { selectIsOnline } from 'store/app/slice';
import { selectEntitlement } from 'store/billing/slice';
import { isQuarantineKey } from 'store/persistence/keys';
import { loadAllPartitions } from 'store/persistence/loading';
import { selectAllEntries } from 'store/records/selectors';
import { getRecordKey, isNewerVersion } from 'store/records/versions';
import { selectSettings } from 'store/settings/slice';
import { getLocalDate } from 'utils/dates';
import { selectIsSignedIn, selectUser } from './slice';

const EXPORT_FORMAT_VERSION = 1;

/** Returns `{ [collection]: record[] }` with the winning version of each of `entries`. */
function collectRecords(entries) {
  const winners = new Map();
  for (const entry of entries) {
    const current = winners.get(getRecordKey(entry));
    if (!current || isNewerVersion(entry, current)) winners.set(getRecordKey(entry), entry);
  }

  const records = {};
  for (const { collection, isDeleted, data } of winners.values()) {
    if (!isDeleted) (records[collection] ??= []).push(data);
  }
  return records;
}

async function readQuarantinedItems(storage) {
  const keys = (await storage.listKeys()).filter(isQuarantineKey);
  return Promise.all(keys.map(async (key) => ({ key, text: await storage.readItem(key) })));
}

/**
 * Shares a JSON file of every record on the phone and, when the server answers, on the server.
 * Resolves with whether the file includes the server's records.
 */
export const exportData =
  () =>
  async (dispatch, getState, { api, files, storage, clock }) => {
    await dispatch(loadAllPartitions());
    const canReachServer = selectIsSignedIn(getState()) && selectIsOnline(getState());
    const serverExport = canReachServer ? await api.exportAccount().catch(() => null) : null;

    const state = getState();
    const contents = {
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: new Date(clock.now()).toISOString(),
      includesServerRecords: serverExport !== null,
      user: selectUser(state),
      entitlement: selectEntitlement(state),
      settings: selectSettings(state),
      records: collectRecords([...selectAllEntries(state), ...(serverExport?.records ?? [])]),
      photoIds: serverExport?.photoIds ?? [],
      unreadableItems: await readQuarantinedItems(storage),
    };
    await files.shareJson(
      `midstride-${getLocalDate(clock.now())}.json`,
      JSON.stringify(contents, null, 2),
    );
    return contents.includesServerRecords;
  };
