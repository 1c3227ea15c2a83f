import { useEffect, useState } from 'react';

/** Returns whether the component has been mounted for `delayMs`. */
export function useHasElapsed(delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);

  return hasElapsed;
}
