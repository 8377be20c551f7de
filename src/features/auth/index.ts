export { AuthFailureNotice } from './AuthFailureNotice';
export { SignInScreen } from './SignInScreen';
