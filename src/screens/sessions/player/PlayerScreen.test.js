import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BackHandler } from 'react-native';
import { ExerciseFigure } from 'components/ExerciseFigure';
import { Text } from 'components/Text';
import { getExercise } from 'content/exercises';
import { jumpToBlock, skipBreak, TICK_INTERVAL_MS } from 'domain/playback';
import { startSessionListeners } from 'store/sessions/listeners';
import { selectPlaybacks, stopSignsAcknowledged } from 'store/sessions/slice';
import { updateRunningPlayback } from 'store/sessions/thunks';
import { MS_PER_SECOND } from 'utils/dates';
import { renderWithStore } from '../../../../dev/testing/renderWithStore';
import { createTestStore, TEST_DATE } from '../../../../dev/testing/testStore';
import { SessionCard } from '../SessionCard';
import { PlayerScreen } from './PlayerScreen';

jest.mock('components/ExerciseFigure', () => ({ ExerciseFigure: jest.fn(() => null) }));
jest.mock('components/ExerciseStill', () => ({ ExerciseStill: () => null }));
jest.mock('components/Icon', () => ({ Icon: () => null }));
jest.mock('components/Text', () => ({ Text: jest.fn(jest.requireActual('components/Text').Text) }));

const Stack = createStackNavigator();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getPlayback = ({ store }) => Object.values(selectPlaybacks(store.getState()))[0];
const getFigure = () => screen.UNSAFE_getByType(ExerciseFigure);
const isTwoSidedHold = (block) => block.mode === 'hold' && getExercise(block.exerciseId).isTwoSided;

/** Opens the Player at the first work step of the first block that satisfies `isMatch`. */
async function renderPlayer({ sessionType = 'release', isMatch = isTwoSidedHold } = {}) {
  const app = await createTestStore({ listeners: [startSessionListeners] });
  const onRender = jest.fn();
  app.store.dispatch(stopSignsAcknowledged());
  renderWithStore(
    <Profiler id="stack" onRender={onRender}>
      <Stack.Navigator screenOptions={{ animation: 'none', headerShown: false }}>
        <Stack.Screen name="Tabs">
          {() => <SessionCard entry={{ sessionType, scheduledDate: TEST_DATE }} />}
        </Stack.Screen>
        <Stack.Screen name="Player" component={PlayerScreen} />
      </Stack.Navigator>
    </Profiler>,
    app,
  );
  fireEvent.press(screen.getByLabelText(/^Start/));

  const blockIndex = getPlayback(app).session.blocks.findIndex(isMatch);
  const enterBlock = (playback, now) => skipBreak(jumpToBlock(playback, blockIndex, now), now);
  await act(() => app.store.dispatch(updateRunningPlayback(enterBlock)));
  await act(() => jest.advanceTimersByTimeAsync(MS_PER_SECOND));
  return { ...app, onRender };
}

function playSeconds({ services }, durationSec) {
  services.clock.advanceTime(durationSec * MS_PER_SECOND);
  return act(() => jest.advanceTimersByTimeAsync(TICK_INTERVAL_MS));
}

test('a timer tick re-renders only the timer', async () => {
  const app = await renderPlayer();
  const previousState = app.store.getState();
  jest.clearAllMocks();

  await playSeconds(app, 1);

  expect(app.onRender).toHaveBeenCalled();
  expect(screen.getByTestId('step-timer')).toHaveTextContent('0:19');
  expect(Text.mock.calls.map(([props]) => props.testID)).toEqual(['step-timer']);
  expect(ExerciseFigure).not.toHaveBeenCalled();
  expect(app.store.getState()).toBe(previousState);
});

test('nothing renders between two seconds', async () => {
  const app = await renderPlayer();
  app.onRender.mockClear();

  await playSeconds(app, 0.5);

  expect(app.onRender).not.toHaveBeenCalled();
});

test('the figure is mirrored for the second side only', async () => {
  const app = await renderPlayer();
  expect(getFigure().props.isMirrored).toBe(false);

  await playSeconds(app, 30);

  expect(getFigure().props.isMirrored).toBe(true);
});

test('Pause stops the figure and the timer', async () => {
  const app = await renderPlayer();

  fireEvent.press(screen.getByLabelText('Pause'));
  await playSeconds(app, 5);

  expect(getFigure().props.isPlaying).toBe(false);
  expect(screen.getByTestId('step-timer')).toHaveTextContent('0:20');
});

test('each set remounts the figure', async () => {
  const isMatch = (block) => block.setCount > 1;
  const app = await renderPlayer({ sessionType: 'strength', isMatch });
  await playSeconds(app, 40);
  const restFigure = getFigure();

  fireEvent.press(screen.getByText('I’m ready'));

  expect(screen.getByText('Set 2 of 2')).toBeOnTheScreen();
  expect(getFigure() === restFigure).toBe(false);
});

test('the rowing figure follows the stroke rate', async () => {
  await renderPlayer({ sessionType: 'row', isMatch: (block) => block.strokesPerMinute === 18 });

  expect(getFigure().props.speed).toBeCloseTo(0.9);
});

test('the speech switch silences the current cue', async () => {
  const { devState } = await renderPlayer();
  expect(devState.getValues().spokenText).toContain('Left side.');

  fireEvent.press(screen.getByLabelText('Spoken cues'));

  expect(devState.getValues().spokenText).toBeNull();
});

test('the hardware back button pauses and asks before leaving', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderPlayer();
  const [, pressBack] = addListener.mock.lastCall;

  await act(async () => pressBack());

  expect(screen.getByText('Stop for now?')).toBeOnTheScreen();
  expect(getPlayback(app).isPaused).toBe(true);
});

test('unmounting the Player pauses a walk', async () => {
  const app = await renderPlayer({ sessionType: 'walk', isMatch: () => true });

  screen.unmount();

  expect(getPlayback(app).isPaused).toBe(true);
});
