/** Returns the system clock, moved by the `clockOffsetMs` switch. */
export function createOffsetClock({ devState }) {
  return { now: () => Date.now() + (devState.getValues().clockOffsetMs ?? 0) };
}

/** Returns a clock that moves only through `setTime` and `advanceTime`. */
export function createManualClock(initialTimestamp) {
  let timestamp = initialTimestamp;
  return {
    now: () => timestamp,
    setTime(nextTimestamp) {
      timestamp = nextTimestamp;
    },
    advanceTime(durationMs) {
      timestamp += durationMs;
    },
  };
}
