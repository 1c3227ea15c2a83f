import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

// Each route takes the optional params `email` (prefilled) and `productId` (a checkout to continue).
export const AUTH_ROUTES = [
  { name: 'SignUp', getComponent: () => SignUpScreen },
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'ForgotPassword', getComponent: () => ForgotPasswordScreen },
  { name: 'ResetPassword', getComponent: () => ResetPasswordScreen },
];
