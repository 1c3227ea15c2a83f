import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { useServices } from 'context/ServicesContext';
import { selectUser } from 'store/account/slice';
import { selectHasProgramme } from 'store/programme/selectors';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField } from './CredentialFields';
import { useAuthentication } from './useAuthentication';

export function SignInScreen({ navigation, route: { params } }) {
  const { api } = useServices();
  const owner = useSelector(selectUser);
  const hasProgramme = useSelector(selectHasProgramme);
  const { submission, warningDialog } = useAuthentication(api.login);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: params?.email ?? owner?.email ?? '', password: '' },
  });
  const submitForm = handleSubmit(submission.run);
  const getNextParams = () => ({ ...params, email: getValues('email') });

  return (
    <AuthForm
      title="Welcome back"
      subtitle="Sign in to carry on with your programme."
      submitLabel="Sign in"
      submission={submission}
      onSubmit={submitForm}
    >
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} onSubmitEditing={submitForm} />
      <Button
        variant="text"
        label="Forgot your password?"
        onPress={() => navigation.navigate('ForgotPassword', getNextParams())}
      />
      {hasProgramme && (
        <Button
          variant="text"
          label="Create an account"
          onPress={() => navigation.replace('SignUp', getNextParams())}
        />
      )}
      {warningDialog}
    </AuthForm>
  );
}
