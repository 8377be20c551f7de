export { AboutScreen } from './AboutScreen';
export { PrivacyScreen } from './PrivacyScreen';
