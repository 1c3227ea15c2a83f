import { ServiceError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Returns the result of `request(signal)`. After REQUEST_TIMEOUT_MS it aborts `signal` and rejects
 * with the ServiceError code `timeout`.
 */
export function runWithTimeout(request) {
  const controller = new AbortController();
  let timeoutId;
  const timeout = new Promise((_, reject) => {
    timeoutId = setTimeout(() => {
      reject(new ServiceError('timeout', `no response within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  return Promise.race([timeout, request(controller.signal)]).finally(() => clearTimeout(timeoutId));
}

/** Returns a mutex whose `runExclusive(task)` starts `task` after every earlier task has settled. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return {
    runExclusive(task) {
      lastTask = Promise.allSettled([lastTask]).then(() => task());
      return lastTask;
    },
  };
}
