import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.barefoot.scale';
const BRAND_COLOR = '#0b7a75';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_WEIGHT',
  'READ_BODY_FAT',
  'READ_HEALTH_DATA_HISTORY',
  'WRITE_WEIGHT',
  'WRITE_BODY_FAT',
  'WRITE_LEAN_BODY_MASS',
  'WRITE_BONE_MASS',
  'WRITE_BODY_WATER_MASS',
  'WRITE_BASAL_METABOLIC_RATE',
].map((name) => `android.permission.health.${name}`);

const config: ExpoConfig = {
  name: 'Barefoot',
  slug: 'barefoot',
  scheme: 'barefoot',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', ...HEALTH_CONNECT_PERMISSIONS],
    // The project template and libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    // An app built with the iOS 27 SDK does not launch without the scene lifecycle.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: '#f2f3f7',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#141518' },
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Barefoot uses Bluetooth to receive readings from your scale.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription:
          'Barefoot saves one member’s weight, BMI, body fat and lean body mass to Health.',
        NSHealthShareUsageDescription:
          'Barefoot reads your weight and body fat from Health only when you import them. They become readings in your Barefoot account.',
      },
    ],
    'react-native-health-connect',
    ['./plugins/withHealthPrivacyLink', { url: 'barefoot://privacy' }],
  ],
};

// expo-notifications adds the push entitlement, but alarms are local notifications.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
