import { createSlice } from '@reduxjs/toolkit';

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {
    hasSeenStopSigns: false,
    /**
     * Unfinished sessions, keyed by the ID that their SessionLog will have. There is at most one
     * for each entry of the schedule, and at most one is running.
     * @type {Record<string, import('domain/playback/transitions').Playback>}
     */
    playbacks: {},
    /** @type {import('domain/sessions/types').ExerciseSwap[]} */
    swaps: [],
  },
  reducers: {
    stopSignsAcknowledged(state) {
      state.hasSeenStopSigns = true;
    },
    playbackChanged(state, { payload: { playbackId, playback } }) {
      state.playbacks[playbackId] = playback;
    },
    playbackRemoved(state, { payload: playbackId }) {
      delete state.playbacks[playbackId];
    },
    exerciseSwapped(state, { payload: swap }) {
      state.swaps.push(swap);
    },
    sessionsExpired(state, { payload: oldestDate }) {
      state.swaps = state.swaps.filter((swap) => swap.scheduledDate >= oldestDate);
      for (const [playbackId, { session }] of Object.entries(state.playbacks)) {
        if (session.scheduledDate < oldestDate) delete state.playbacks[playbackId];
      }
    },
  },
  selectors: {
    selectHasSeenStopSigns: (state) => state.hasSeenStopSigns,
    selectPlaybacks: (state) => state.playbacks,
    selectPlayback: (state, playbackId) => state.playbacks[playbackId],
    selectSwaps: (state) => state.swaps,
  },
});

export const {
  stopSignsAcknowledged,
  playbackChanged,
  playbackRemoved,
  exerciseSwapped,
  sessionsExpired,
} = sessionsSlice.actions;
export const { selectHasSeenStopSigns, selectPlaybacks, selectPlayback, selectSwaps } =
  sessionsSlice.selectors;
