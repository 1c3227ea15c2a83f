import { useForm } from 'react-hook-form';
import { Button } from 'components/Button';
import { FormField } from 'components/FormField';
import { showErrorToast, showToast } from 'components/Toast';
import { useServices } from 'context/ServicesContext';
import { validateResetCode } from 'domain/credentials';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { AuthForm } from './AuthForm';
import { PasswordField } from './CredentialFields';
import { useAuthentication } from './useAuthentication';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { api } = useServices();
  const { submission, warningDialog } = useAuthentication((values) =>
    api.confirmPasswordReset({ email, ...values }),
  );
  const resend = useAsyncAction(() =>
    api
      .requestPasswordReset({ email })
      .then(() => showToast('A new code is on its way.'), showErrorToast),
  );
  const { control, handleSubmit } = useForm({ defaultValues: { code: '', password: '' } });
  const submitForm = handleSubmit(submission.run);

  return (
    <AuthForm
      title="Check your email"
      subtitle={`If ${email} has an account, we’ve sent it a code. It works for 15 minutes.`}
      submitLabel="Save and sign in"
      submission={submission}
      onSubmit={submitForm}
    >
      <FormField
        control={control}
        name="code"
        label="Six-digit code"
        rules={{ validate: validateResetCode }}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField control={control} label="New password" isNew onSubmitEditing={submitForm} />
      <Button
        variant="text"
        label="Send a new code"
        isLoading={resend.isPending}
        onPress={resend.run}
      />
      {warningDialog}
    </AuthForm>
  );
}
