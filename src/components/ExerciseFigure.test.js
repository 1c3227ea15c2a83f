import { render, screen } from '@testing-library/react-native';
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

test('is an image when it has a label', () => {
  render(createFigure({ accessibilityLabel: 'Easy walk' }));

  expect(screen.getByRole('img', { name: 'Easy walk' })).toBeOnTheScreen();
});

test('is hidden from screen readers without a label', () => {
  render(createFigure());

  expect(screen.root).toHaveProp('aria-hidden', true);
});

test('holds its frame while paused', () => {
  render(createFigure({ isPlaying: false }));

  expect(getLottieView().props.speed).toBeCloseTo(0, 3);
});

test('resumes the same player at its speed', () => {
  render(createFigure({ isPlaying: false, speed: 1.5 }));
  const pausedPlayer = getLottieView().instance;

  screen.rerender(createFigure({ isPlaying: true, speed: 1.5 }));

  expect(pausedPlayer.props.speed).toBe(1.5);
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
