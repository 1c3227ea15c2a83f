import { useEffect, useState } from 'react';
import { useServices } from 'context/ServicesContext';
import { TICK_INTERVAL_MS } from 'domain/playback';

/** Returns the primitive `getValue(playback, now)`, and re-renders the caller only as it changes. */
export function usePlaybackValue(playback, getValue) {
  const { clock } = useServices();
  const [timestamp, setTimestamp] = useState(() => clock.now());
  const value = getValue(playback, timestamp);

  useEffect(() => {
    if (playback.isPaused) return undefined;
    const intervalId = setInterval(() => {
      const now = clock.now();
      if (getValue(playback, now) !== value) setTimestamp(now);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, getValue, playback, value]);

  return value;
}
