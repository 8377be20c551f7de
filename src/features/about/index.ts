export { AboutScreen } from './AboutScreen';
export { PrivacyLinkModal } from './PrivacyLinkModal';
export { PrivacyScreen } from './PrivacyScreen';
