import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { describeError, isConnectionError } from 'utils/errors';

/** The layout of an account form. `submission` is the result of `useAsyncAction`. */
export function AuthForm({
  title,
  subtitle,
  submitLabel,
  submission: { isPending, error },
  onSubmit,
  children,
}) {
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          {error && <Notice tone="danger" message={describeError(error)} />}
          <Button
            label={isConnectionError(error) ? 'Retry' : submitLabel}
            isLoading={isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
