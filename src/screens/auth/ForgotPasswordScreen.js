import { useForm } from 'react-hook-form';
import { useServices } from 'context/ServicesContext';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { AuthForm } from './AuthForm';
import { EmailField } from './CredentialFields';

export function ForgotPasswordScreen({ navigation, route: { params } }) {
  const { api } = useServices();
  const { control, handleSubmit } = useForm({ defaultValues: { email: params.email } });
  const submission = useAsyncAction(async ({ email }) => {
    await api.requestPasswordReset({ email });
    navigation.navigate('ResetPassword', { ...params, email: email.trim() });
  });
  const submitForm = handleSubmit(submission.run);

  return (
    <AuthForm
      title="Forgot your password?"
      subtitle="We’ll email you a code to choose a new one."
      submitLabel="Send code"
      submission={submission}
      onSubmit={submitForm}
    >
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
    </AuthForm>
  );
}
