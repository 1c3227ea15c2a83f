import { createSlice } from '@reduxjs/toolkit';
import { getPartitionName, parsePartitionKey } from 'store/persistence/keys';
import { partitionsLoaded } from 'store/persistence/slice';
import { syncPageReceived } from 'store/sync/slice';
import { isNewerVersion } from './versions';

const ONBOARDING_COLLECTIONS = ['profile', 'plans'];

function getPartition(state, { collection, date }) {
  const partitionName = getPartitionName(date);
  state[collection] ??= {};
  state[collection][partitionName] ??= {};
  return state[collection][partitionName];
}

/** Stores a version that the server holds, unless the phone has a newer one. */
function mergeServerChange(state, change) {
  const partition = getPartition(state, change);
  const entry = partition[change.id];
  if (!entry || !isNewerVersion(entry, change)) partition[change.id] = change;
}

/** An existing account's profile and plans replace those from onboarding on this phone. */
function discardOnboardingRecords(state, change) {
  if (!ONBOARDING_COLLECTIONS.includes(change.collection)) return;
  const partition = getPartition(state, change);
  for (const entry of Object.values(partition)) {
    if (entry.isPending) delete partition[entry.id];
  }
}

function markAllPending(state) {
  const entries = Object.values(state).flatMap(Object.values).flatMap(Object.values);
  for (const entry of entries) entry.isPending = true;
}

/** State: `{ [collection]: { [partitionName]: { [id]: Entry } } }`. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: {},
  reducers: {
    recordsChanged(state, { payload: changes }) {
      for (const change of changes)
        getPartition(state, change)[change.id] = { ...change, isPending: true };
    },
  },
  extraReducers(builder) {
    builder.addCase(partitionsLoaded, (state, { payload: partitionsByKey }) => {
      for (const [key, partition] of Object.entries(partitionsByKey)) {
        const { collection, partitionName } = parsePartitionKey(key);
        state[collection] ??= {};
        state[collection][partitionName] = partition;
      }
    });

    builder.addCase(syncPageReceived, (state, { payload }) => {
      if (payload.isCursorReset) markAllPending(state);
      for (const change of payload.acceptedChanges) mergeServerChange(state, change);
      for (const change of payload.changes) {
        if (payload.isRestoring) discardOnboardingRecords(state, change);
        mergeServerChange(state, change);
      }
    });
  },
});

export const { recordsChanged } = recordsSlice.actions;
