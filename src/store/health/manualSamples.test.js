import { clearLocalData } from 'store/app/thunks';
import { selectAllRecords } from 'store/records/selectors';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { deleteManualSample, saveManualSample, undoManualChange } from './manualSamples';
import { selectCurrentSteps, selectLatestWeightSample } from './selectors';

const PREVIOUS_DATE = '2027-01-07';
const MOVE = { type: 'weight', date: PREVIOUS_DATE, value: 66.5, originalDate: TEST_DATE };

// The scenario has one sample: 66.5 kg on TEST_DATE.
let store;
beforeEach(async () => {
  ({ store } = await createTestStore());
});

function getValuesByDate() {
  const samples = selectAllRecords(store.getState(), 'healthSamples');
  return Object.fromEntries(samples.map(({ date, value }) => [date, value]));
}

test('steps are stored as a whole number', async () => {
  await store.dispatch(saveManualSample({ type: 'steps', date: TEST_DATE, value: 8250.6 }));

  expect(selectCurrentSteps(store.getState()).stepCount).toBe(8251);
});

test('changing the day moves the entry', async () => {
  await store.dispatch(saveManualSample(MOVE));

  expect(getValuesByDate()).toEqual({ [PREVIOUS_DATE]: 66.5 });
});

test.each([
  ['an addition', { type: 'weight', date: PREVIOUS_DATE, value: 67 }],
  ['an edit', { type: 'weight', date: TEST_DATE, value: 67 }],
  ['a move', MOVE],
])('Undo reverts %s', async (_description, entry) => {
  const change = await store.dispatch(saveManualSample(entry));

  await store.dispatch(undoManualChange(change));

  expect(getValuesByDate()).toEqual({ [TEST_DATE]: 66.5 });
});

test('Undo restores the entry that a move replaced', async () => {
  await store.dispatch(saveManualSample({ type: 'weight', date: PREVIOUS_DATE, value: 67 }));
  const change = await store.dispatch(saveManualSample(MOVE));

  await store.dispatch(undoManualChange(change));

  expect(getValuesByDate()).toEqual({ [PREVIOUS_DATE]: 67, [TEST_DATE]: 66.5 });
});

test('Undo restores a deleted entry', async () => {
  const change = await store.dispatch(
    deleteManualSample(selectLatestWeightSample(store.getState())),
  );

  await store.dispatch(undoManualChange(change));

  expect(getValuesByDate()).toEqual({ [TEST_DATE]: 66.5 });
});

test('Undo writes nothing after a wipe', async () => {
  const change = await store.dispatch(
    deleteManualSample(selectLatestWeightSample(store.getState())),
  );
  await store.dispatch(clearLocalData());

  await store.dispatch(undoManualChange(change));

  expect(getValuesByDate()).toEqual({});
});
