import { createMutex } from 'utils/async';

/**
 * Writes values to `storage` as JSON, one at a time and in the order of their changes. Storage
 * therefore always holds a prefix of the app's history, whenever the process is killed. A failed
 * write stays at the head of the queue until a later `flushWrites` succeeds.
 */
export function createWriteQueue({ storage, onFailureChange }) {
  const mutex = createMutex();
  let writes = [];
  let hasFailed = false;

  function setHasFailed(value) {
    if (value === hasFailed) return;
    hasFailed = value;
    onFailureChange(hasFailed);
  }

  async function drainQueue() {
    try {
      while (writes.length > 0) {
        const write = writes[0];
        await storage.writeItem(write.key, JSON.stringify(write.value));
        // The head differs if it was superseded or discarded during the write.
        if (writes[0] === write) writes.shift();
      }
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
    return !hasFailed;
  }

  /** Resolves with whether every enqueued value is now stored. */
  const flushWrites = () => mutex.runExclusive(drainQueue);

  return {
    flushWrites,

    enqueueWrite(key, value) {
      if (writes.at(-1)?.key === key) writes.pop();
      writes.push({ key, value });
      flushWrites();
    },

    /** Drops the queued writes and resolves once the write in progress has ended. */
    discardWrites() {
      writes = [];
      return flushWrites();
    },
  };
}
