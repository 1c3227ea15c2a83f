import { createHealthSample } from 'domain/healthSamples';
import { clockTicked } from 'store/app/slice';
import { saveRecord } from 'store/records/thunks';
import { addDays, getTimestamp } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import { selectChartRange, selectWeightSeries } from './selectors';

test('a manual weight wins over an imported weight of the same date', async () => {
  const { store } = await createTestStore();
  const sample = createHealthSample({
    date: TEST_DATE,
    type: 'weight',
    source: 'healthStore',
    value: 70,
  });

  store.dispatch(saveRecord('healthSamples', sample));

  const state = store.getState();
  expect(selectWeightSeries(state, selectChartRange(state, 'week')).points).toMatchObject([
    { value: 66.5, trend: 66.5 },
  ]);
});

test('the range advances at midnight', async () => {
  const { store } = await createTestStore();

  store.dispatch(clockTicked(getTimestamp(addDays(TEST_DATE, 1))));

  expect(selectChartRange(store.getState(), 'week')).toMatchObject({
    startDate: '2027-01-03',
    endDate: '2027-01-09',
  });
});
