export { PreferencesScreen } from './PreferencesScreen';
export { PrivacyScreen } from './PrivacyScreen';
