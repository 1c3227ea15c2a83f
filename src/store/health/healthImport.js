import { createImportedSamples, getImportRange, getNextCursorDate } from 'domain/healthSamples';
import { selectIsUnlocked } from 'store/access';
import { selectIsAppReady } from 'store/app/slice';
import { getPartitionName, parsePartitionKey } from 'store/persistence/keys';
import { loadPartitions } from 'store/persistence/loading';
import { selectEntry, selectRecordsInRange } from 'store/records/selectors';
import { deleteRecord, saveRecords } from 'store/records/thunks';
import { selectDeviceId } from 'store/sync/slice';
import { getLocalDate } from 'utils/dates';
import { selectSample } from './selectors';
import {
  healthAvailabilityChecked,
  healthImportCompleted,
  healthImportEnabled,
  healthImportFailed,
  healthPermissionsChecked,
  selectCursorDates,
  selectIsHealthImportEnabled,
} from './slice';

// Weight is read last. On iOS only that read rejects when the store is inaccessible, which stops
// the cursor from passing days whose steps could not be read.
const SAMPLE_TYPES = ['steps', 'weight'];

function selectCanImport(state) {
  return selectIsHealthImportEnabled(state) && selectIsUnlocked(state);
}

/** Reads one type, and loads the stored samples that the result is compared with. */
const readBatch =
  (type) =>
  async (dispatch, getState, { health, clock }) => {
    const range = getImportRange({
      cursorDate: selectCursorDates(getState())[type],
      currentDate: getLocalDate(clock.now()),
    });
    const readings = await (type === 'steps' ? health.readSteps(range) : health.readWeights(range));
    await dispatch(
      loadPartitions((key) => {
        const { collection, partitionName } = parsePartitionKey(key);
        return collection === 'healthSamples' && partitionName >= getPartitionName(range.startDate);
      }),
    );
    return { type, ...range, samples: createImportedSamples(readings, type) };
  };

/** Returns the weights that this phone imported and that the health store no longer has. */
function selectRemovedWeights(state, { type, startDate, endDate, samples }) {
  // An empty batch proves no deletion, because iOS reports a denied read as empty.
  if (type !== 'weight' || samples.length === 0) return [];
  return selectRecordsInRange(state, 'healthSamples', startDate, endDate).filter(
    (stored) =>
      stored.type === 'weight' &&
      stored.source === 'healthStore' &&
      selectEntry(state, 'healthSamples', stored).deviceId === selectDeviceId(state) &&
      !samples.some(({ id }) => id === stored.id),
  );
}

const importSamples = (permissions) => async (dispatch, getState) => {
  const batches = [];
  for (const type of SAMPLE_TYPES) {
    if (permissions[type]) batches.push(await dispatch(readBatch(type)));
  }
  const state = getState();
  if (!selectCanImport(state)) return;

  const samples = batches.flatMap((batch) => batch.samples);
  const changedSamples = samples.filter(
    (sample) => selectSample(state, sample)?.value !== sample.value,
  );
  dispatch(saveRecords('healthSamples', changedSamples));
  for (const sample of batches.flatMap((batch) => selectRemovedWeights(state, batch))) {
    dispatch(deleteRecord('healthSamples', sample));
  }

  const cursorDates = Object.fromEntries(
    batches.map((batch) => [batch.type, getNextCursorDate(batch)]),
  );
  dispatch(healthImportCompleted({ cursorDates, isEmpty: samples.length === 0 }));
};

/** Resolves with whether the health store is available. */
const checkAvailability =
  () =>
  async (dispatch, getState, { health }) => {
    const availability = await health.getAvailability();
    if (selectIsAppReady(getState())) dispatch(healthAvailabilityChecked(availability));
    return availability === 'available';
  };

/** Updates the connection's status and imports what has changed. It never prompts or rejects. */
export const refreshHealthData =
  () =>
  async (dispatch, getState, { health, crashReporter }) => {
    try {
      const isAvailable = await dispatch(checkAvailability());
      if (!isAvailable || !selectIsHealthImportEnabled(getState())) return;

      const permissions = await health.getPermissions();
      if (selectIsHealthImportEnabled(getState())) dispatch(healthPermissionsChecked(permissions));
      if (selectCanImport(getState())) await dispatch(importSamples(permissions));
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(healthImportFailed());
    }
  };

/** Shows the system's permission prompt, then imports whatever she allowed. */
export const connectHealthStore =
  () =>
  async (dispatch, _getState, { health }) => {
    if (!(await dispatch(checkAvailability()))) return;
    await health.requestPermissions();
    dispatch(healthImportEnabled(await health.getPermissions()));
    await dispatch(refreshHealthData());
  };
