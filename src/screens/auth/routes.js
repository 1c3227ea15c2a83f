import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

// Each route takes the optional params `email` (prefilled) and `nextRoute` (opened after sign-in).
export const AUTH_ROUTES = [
  { name: 'SignUp', getComponent: () => SignUpScreen },
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'ForgotPassword', getComponent: () => ForgotPasswordScreen },
  { name: 'ResetPassword', getComponent: () => ResetPasswordScreen },
];
