import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { StatusView } from 'components/StatusView';

function ErrorScreen({ title, message, onRetry }) {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <StatusView icon="construct-outline" tone="notice" title={title} message={message} />
    </Screen>
  );
}

export function CrashScreen({ onRetry }) {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Sorry, that screen didn’t open. Everything you’ve logged is still here."
      onRetry={onRetry}
    />
  );
}

export function LoadFailureScreen({ onRetry }) {
  return (
    <ErrorScreen
      title="We couldn’t open your records"
      message="Nothing has been changed. Check that your phone has some free space and that Midstride is up to date."
      onRetry={onRetry}
    />
  );
}
