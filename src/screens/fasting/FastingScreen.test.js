import { screen } from '@testing-library/react-native';
import { QuickLogScreen } from 'screens/quickLog/QuickLogScreen';
import { updateProgramme } from 'store/programme/thunks';
import { renderWithStore } from '../../../dev/testing/renderWithStore';
import { createTestStore } from '../../../dev/testing/testStore';
import { FastingScreen } from './FastingScreen';

// Stops the ring's animation from updating state outside `act`.
jest.useFakeTimers();

test.each([
  ['Meal times', FastingScreen],
  ['Quick log', QuickLogScreen],
])('with a health condition, the %s sheet has no prompt to fast', async (title, Component) => {
  const environment = await createTestStore();
  environment.store.dispatch(
    updateProgramme({ profileChanges: { healthConditions: ['eatingDisorder'] } }),
  );

  renderWithStore(<Component />, environment);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByText(/Start fast|until you/)).toBeNull();
});
