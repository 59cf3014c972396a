import { execFileSync } from 'node:child_process';

import appConfig from '@/app.config';
import { colors } from '@/constants/theme';

interface PermissionElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

function runJsonCommand(command: string) {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  return JSON.parse(execFileSync('npx', command.split(' '), { env, encoding: 'utf8' }));
}

describe('the generated native projects', () => {
  const { ios, android } = runJsonCommand('expo config --type introspect --json')._internal
    .modResults;
  const { manifest } = android.manifest;

  function getPermissions(isRemoved: boolean): string[] {
    const elements: PermissionElement[] = manifest['uses-permission'];
    return elements
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('declare only the Android permissions that the app uses', () => {
    expect(getPermissions(false)).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'com.android.vending.BILLING',
      'health.WRITE_ACTIVE_CALORIES_BURNED',
      'health.WRITE_EXERCISE',
    ]);
  });

  test('remove the Android permissions that libraries would merge in', () => {
    expect(getPermissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('turn Android cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test.each([
    ['AsyncStorage_db_size_in_MB', '32'],
    ['android.minSdkVersion', '26'],
  ])('set the Gradle property %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });

  test('have iOS usage descriptions for health only', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
    ]);
  });

  test('have no iOS background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('have only the notification and HealthKit entitlements', () => {
    expect(Object.keys(ios.entitlements).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.healthkit',
    ]);
  });
});

test.each([
  ['apple', ['store-billing']],
  ['android', ['store-billing', 'launch-intent']],
])('autolinking for %s finds %j', (platform, packageNames) => {
  const { modules } = runJsonCommand(`expo-modules-autolinking resolve -p ${platform} --json`);

  expect(modules.map(({ packageName }: { packageName: string }) => packageName)).toEqual(
    expect.arrayContaining(packageNames),
  );
});

test('the native colours equal the theme', () => {
  expect([appConfig.backgroundColor, appConfig.primaryColor]).toEqual([
    colors.screen,
    colors.accent,
  ]);
});
