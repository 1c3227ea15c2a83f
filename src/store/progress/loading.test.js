import { selectStorageProblem } from 'store/persistence/slice';
import { createTestStore } from '../../../dev/testing/testStore';
import { loadRange, selectIsRangeLoaded } from './loading';
import { selectChartRange } from './selectors';

let store;
let services;

const getRange = (rangeId) => selectChartRange(store.getState(), rangeId);
const isRangeLoaded = (rangeId) => selectIsRangeLoaded(store.getState(), getRange(rangeId));

beforeEach(async () => {
  ({ store, services } = await createTestStore({ scenario: 'week-7' }));
});

test('the month range loads without older history', async () => {
  await store.dispatch(loadRange(getRange('month')));

  expect(isRangeLoaded('month')).toBe(true);
  expect(isRangeLoaded('programme')).toBe(false);
});

test('the programme range loads on request', async () => {
  await store.dispatch(loadRange(getRange('programme')));

  expect(isRangeLoaded('programme')).toBe(true);
});

test('a failed read is reported as a storage problem', async () => {
  jest.spyOn(services.storage, 'readItem').mockRejectedValue(new Error('read failed'));

  await store.dispatch(loadRange(getRange('programme')));

  expect(selectStorageProblem(store.getState())).toBe('readFailure');
});
