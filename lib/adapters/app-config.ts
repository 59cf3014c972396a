import Constants from 'expo-constants';

import type { AppConfig } from '@/lib/services/services';

// Expo inlines each EXPO_PUBLIC_ variable at build time. An empty one counts as absent.
export const appConfig: AppConfig = {
  version: Constants.expoConfig?.version ?? '',
  videoBaseUrl: process.env.EXPO_PUBLIC_VIDEO_BASE_URL || undefined,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || undefined,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || undefined,
};
