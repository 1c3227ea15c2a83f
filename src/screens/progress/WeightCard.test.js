import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { createHealthSample } from 'domain/healthSamples';
import { selectChartRange } from 'store/progress/selectors';
import { deleteRecord } from 'store/records/thunks';
import { settingsChanged } from 'store/settings/slice';
import { renderWithStore } from '../../../dev/testing/renderWithStore';
import { createTestStore } from '../../../dev/testing/testStore';
import { WeightCard } from './WeightCard';

async function renderCard(scenario) {
  const { store, services } = await createTestStore({ scenario });
  renderWithStore(<WeightCard range={selectChartRange(store.getState(), 'week')} />, {
    store,
    services,
  });
  return store;
}

function dragToFirstPoint() {
  const getDetector = () => screen.UNSAFE_getByType(GestureDetector);
  const plot = getDetector().find((node) => node.props.onLayout);
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  const [panGesture] = getDetector().props.gesture.toGestureArray();
  act(() => fireGestureHandler(panGesture, [{ x: 0 }]));
}

test('the spoken summary uses the chosen weight unit', async () => {
  const store = await renderCard('subscribed');

  await act(async () => store.dispatch(settingsChanged({ weightUnit: 'st' })));

  expect(screen.getByLabelText('Weight trend chart. Today: 10 st 6.6 lb.')).toBeOnTheScreen();
});

test('deleting the selected sample restores the summary header', async () => {
  const store = await renderCard('one-week');
  const sample = createHealthSample({ date: '2027-01-02', type: 'weight', source: 'manual' });
  dragToFirstPoint();
  expect(screen.queryByText('Weight trend')).toBeNull();

  await act(() => store.dispatch(deleteRecord('healthSamples', sample)));

  expect(screen.getByText('Weight trend')).toBeOnTheScreen();
});
