import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.pairlift.app';

// Expo evaluates this file alone and cannot import constants/theme.ts; a test compares the values.
const SCREEN_COLOR = '#0A1226';
const ACCENT_COLOR = '#2EBFBF';

const config: ExpoConfig = {
  name: 'Pairlift',
  slug: 'pairlift',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: SCREEN_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Data stays on the device; the user's own backup file moves it to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: SCREEN_COLOR,
    },
    permissions: [
      'com.android.vending.BILLING',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
    ],
  },
  plugins: [
    'expo-font',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: SCREEN_COLOR },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthUpdateUsageDescription:
          'Pairlift adds your workouts and the calories they burn to Apple Health.',
        NSHealthShareUsageDescription:
          'Pairlift doesn’t read your health data. It only adds the workouts that you do.',
        background: false,
      },
    ],
    'react-native-health-connect',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['./plugins/with-async-storage-size', { sizeMb: 32 }],
  ],
};

export default config;
