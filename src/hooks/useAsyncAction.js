import { useRef, useState } from 'react';

/**
 * Tracks an asynchronous `action`. `run` ignores calls while one is pending, so a double tap runs
 * it once, and stores a rejection in `error`.
 */
export function useAsyncAction(action) {
  const isPendingRef = useRef(false);
  const [status, setStatus] = useState({ isPending: false, error: null });

  async function run(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus({ isPending: true, error: null });
    try {
      await action(...args);
      setStatus({ isPending: false, error: null });
    } catch (error) {
      setStatus({ isPending: false, error });
    } finally {
      isPendingRef.current = false;
    }
  }

  return { ...status, run };
}
