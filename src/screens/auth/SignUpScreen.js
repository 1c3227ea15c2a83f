import { useForm } from 'react-hook-form';
import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { useServices } from 'context/ServicesContext';
import { LegalLinks } from 'screens/legal/LegalLinks';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField } from './CredentialFields';
import { useAuthentication } from './useAuthentication';

export function SignUpScreen({ navigation, route: { params } }) {
  const { api } = useServices();
  const { submission, warningDialog } = useAuthentication(api.register, { isNewAccount: true });
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: params?.email ?? '', password: '' },
  });
  const submitForm = handleSubmit(submission.run);

  return (
    <AuthForm
      title="Create your account"
      subtitle="It keeps your progress safe if you change phone."
      submitLabel="Create account"
      submission={submission}
      onSubmit={submitForm}
    >
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} isNew onSubmitEditing={submitForm} />
      <Button
        variant="text"
        label="I already have an account"
        onPress={() => navigation.replace('SignIn', { ...params, email: getValues('email') })}
      />
      <Notice
        icon="shield-checkmark-outline"
        message="By creating an account you agree to the terms, and to us storing your health data to run your programme. We never sell it."
      />
      <LegalLinks />
      {warningDialog}
    </AuthForm>
  );
}
