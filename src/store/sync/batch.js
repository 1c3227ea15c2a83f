import { countBytes } from 'utils/text';

const MAX_BATCH_CHANGE_COUNT = 500;
// A quarter of the server's limit, so that a push fits the request timeout on a weak signal.
const MAX_BATCH_BYTES = 512 * 1024;

/** Returns the leading `entries` that fit one push, as API changes. The first always fits. */
export function createBatch(entries) {
  const changes = [];
  let byteCount = 0;
  for (const { isPending, ...change } of entries.slice(0, MAX_BATCH_CHANGE_COUNT)) {
    byteCount += countBytes(JSON.stringify(change));
    if (byteCount > MAX_BATCH_BYTES && changes.length > 0) break;
    changes.push(change);
  }
  return changes;
}
