import { act, render, screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';

import { ExerciseFigure } from './ExerciseFigure';

jest.mock('content/figures/assets.generated', () => ({
  FIGURE_ASSETS: {
    'easy-walk': { animation: { uri: 'easy-walk.lottie' } },
    rowing: { animation: { uri: 'rowing.lottie' } },
  },
}));

const SIZE = 100;

const createFigure = (props) => <ExerciseFigure exerciseId="easy-walk" size={SIZE} {...props} />;
const getLottieView = () => screen.UNSAFE_getByType(LottieView);

let commands;

beforeEach(() => {
  commands = [];
  for (const command of ['play', 'pause', 'resume']) {
    jest.spyOn(LottieView.prototype, command).mockImplementation(() => commands.push(command));
  }
});

afterEach(() => jest.restoreAllMocks());

test('is an image when it has a label', () => {
  render(createFigure({ accessibilityLabel: 'Easy walk' }));

  expect(screen.getByRole('img', { name: 'Easy walk' })).toBeOnTheScreen();
});

test('is hidden from screen readers without a label', () => {
  render(createFigure());

  expect(screen.root).toHaveProp('aria-hidden', true);
});

test('pauses and resumes without restarting', () => {
  render(createFigure());
  commands = [];

  screen.rerender(createFigure({ isPlaying: false }));
  screen.rerender(createFigure({ isPlaying: true }));

  expect(commands).toEqual(['pause', 'resume']);
});

test('repeats a pause that was sent before the file loaded', () => {
  render(createFigure());
  screen.rerender(createFigure({ isPlaying: false }));
  commands = [];

  act(() => getLottieView().props.onAnimationLoaded());

  expect(commands).toEqual(['pause']);
});

test('mounts a new player for another exercise', () => {
  render(createFigure());
  const firstPlayer = getLottieView().instance;

  screen.rerender(createFigure({ exerciseId: 'rowing' }));

  expect(getLottieView().instance).not.toBe(firstPlayer);
});

test.each([
  { hasGlow: false, isMirrored: false, translateX: 0, scaleX: 1 },
  { hasGlow: true, isMirrored: false, translateX: -SIZE, scaleX: 1 },
  { hasGlow: false, isMirrored: true, translateX: -SIZE, scaleX: -1 },
  { hasGlow: true, isMirrored: true, translateX: 0, scaleX: -1 },
])(
  'selects the panel for hasGlow=$hasGlow and isMirrored=$isMirrored',
  ({ translateX, scaleX, ...props }) => {
    render(createFigure({ ...props, accessibilityLabel: 'Easy walk' }));

    expect(screen.getByTestId('figure-panels')).toHaveStyle({
      transform: [{ translateX }, { scaleX }],
    });
  },
);
