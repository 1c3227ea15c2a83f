import { createAction, createSlice } from '@reduxjs/toolkit';

/** The payload maps slice names to their stored state. */
export const slicesLoaded = createAction('persistence/slicesLoaded');

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: {
    /** Keys of the partitions that are in storage and not yet in memory. */
    unloadedKeys: [],
    hasReadFailure: false,
    hasWriteFailure: false,
    hasCorruptData: false,
  },
  reducers: {
    partitionKeysListed(state, { payload: keys }) {
      state.unloadedKeys = keys;
    },
    partitionsLoaded(state, { payload: partitionsByKey }) {
      state.unloadedKeys = state.unloadedKeys.filter((key) => !(key in partitionsByKey));
      state.hasReadFailure = false;
    },
    readFailed(state) {
      state.hasReadFailure = true;
    },
    writeFailureChanged(state, { payload: hasWriteFailure }) {
      state.hasWriteFailure = hasWriteFailure;
    },
    corruptDataFound(state) {
      state.hasCorruptData = true;
    },
    corruptDataAcknowledged(state) {
      state.hasCorruptData = false;
    },
  },
  selectors: {
    selectUnloadedKeys: (state) => state.unloadedKeys,
    selectIsHistoryLoaded: (state) => state.unloadedKeys.length === 0,
    selectStorageProblem(state) {
      if (state.hasWriteFailure) return 'writeFailure';
      if (state.hasReadFailure) return 'readFailure';
      return state.hasCorruptData ? 'corruptData' : null;
    },
  },
});

export const {
  partitionKeysListed,
  partitionsLoaded,
  readFailed,
  writeFailureChanged,
  corruptDataFound,
  corruptDataAcknowledged,
} = persistenceSlice.actions;
export const { selectUnloadedKeys, selectIsHistoryLoaded, selectStorageProblem } =
  persistenceSlice.selectors;
