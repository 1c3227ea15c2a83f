/**
 * A record as stored: the API's `Change`, plus whether the server has yet to acknowledge it.
 * @typedef {import('services/api').Schemas['Change'] & { isPending?: true }} Entry
 */

const LOG_COLLECTIONS = ['mealLogs', 'waterLogs', 'fastLogs', 'sessionLogs'];

/** A deleted log stays deleted, whatever the timestamp of a competing edit. */
export function isFinalTombstone({ collection, isDeleted }) {
  return isDeleted && LOG_COLLECTIONS.includes(collection);
}

/** Returns whether `candidate` wins over `current`. The server applies the same order. */
export function isNewerVersion(candidate, current) {
  if (isFinalTombstone(candidate) !== isFinalTombstone(current)) return isFinalTombstone(candidate);
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.deviceId > current.deviceId;
}

export function getRecordKey({ collection, id }) {
  return `${collection}/${id}`;
}
