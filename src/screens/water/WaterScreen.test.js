import { screen } from '@testing-library/react-native';
import { updateProgramme } from 'store/programme/thunks';
import { renderWithStore } from '../../../dev/testing/renderWithStore';
import { createTestStore } from '../../../dev/testing/testStore';
import { WaterScreen } from './WaterScreen';

// Stops the ring's animation from updating state outside `act`.
jest.useFakeTimers();

test('a fluid limit hides the target', async () => {
  const environment = await createTestStore();
  environment.store.dispatch(
    updateProgramme({ profileChanges: { healthConditions: ['fluidLimit'] } }),
  );

  renderWithStore(<WaterScreen />, environment);

  expect(await screen.findByText(/no target here/)).toBeOnTheScreen();
  expect(screen.queryByText(/2.000/)).toBeNull();
});
