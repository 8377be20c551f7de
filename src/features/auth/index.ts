export { AuthFailureNotice } from './AuthFailureNotice';
export { SignInScreen } from './SignInScreen';
export { useAuthAction } from './useAuthAction';
