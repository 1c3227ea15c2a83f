import { fireEvent, render, screen } from '@testing-library/react-native';
import { CrashScreen } from 'screens/status/ErrorScreens';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary onError={onError} renderFallback={(retry) => <CrashScreen onRetry={retry} />}>
      <Content />
    </ErrorBoundary>,
  );
  return { onError, Content };
}

test('reports a render error', () => {
  const { onError } = renderFailingContent();

  expect(onError).toHaveBeenCalledWith(new Error('render failed'));
});

test('Try again renders the content again', async () => {
  const { Content } = renderFailingContent();
  Content.mockReturnValue(<Text>Today</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});
