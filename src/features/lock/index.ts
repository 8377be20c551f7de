export { LockGuard } from './LockGuard';
export { PasscodeScreen } from './PasscodeScreen';
