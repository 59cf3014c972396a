import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { launchIntentModule } from '@/modules/launch-intent';
import { buildSession, NOW } from '@/test/builders';
import { createTestClock } from '@/test/clock.fake';

import { createHealthSync } from './health-sync.android';

jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn() },
  Platform: { select: (options: { android: unknown }) => options.android },
  NativeModules: {
    HealthConnect: {
      getGrantedPermissions: jest.fn(),
      getSdkStatus: jest.fn(),
      initialize: jest.fn(),
      insertRecords: jest.fn(),
      openHealthConnectSettings: jest.fn(),
      requestPermission: jest.fn(),
    },
  },
}));
jest.mock('@/modules/launch-intent', () => ({
  launchIntentModule: { getAction: jest.fn(), addListener: jest.fn() },
}));

// The library's own JavaScript runs; only its native module is replaced.
const nativeModule: Record<keyof typeof HealthConnect, jest.Mock> =
  jest.requireMock('react-native').NativeModules.HealthConnect;
const launchIntent = jest.mocked(launchIntentModule);

const WRITE_EXERCISE = { accessType: 'write', recordType: 'ExerciseSession' };
const WRITE_CALORIES = { accessType: 'write', recordType: 'ActiveCaloriesBurned' };
const session = buildSession({ id: 'session-1' });
const createAdapter = () => createHealthSync(createTestClock());

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date(NOW) });
  nativeModule.getSdkStatus.mockResolvedValue(3);
  nativeModule.initialize.mockResolvedValue(true);
  nativeModule.getGrantedPermissions.mockResolvedValue([WRITE_EXERCISE, WRITE_CALORIES]);
});

describe('requestAccess', () => {
  test.each([
    [[WRITE_EXERCISE, WRITE_CALORIES], 'granted'],
    [[WRITE_EXERCISE], 'granted'],
    [[WRITE_CALORIES], 'refused'],
    [[], 'refused'],
  ])('maps the granted permissions %j to %s', async (permissions, expected) => {
    nativeModule.requestPermission.mockResolvedValue(permissions);

    expect(await createAdapter().requestAccess()).toBe(expected);
  });

  test.each([
    [1, 'unsupported'],
    [2, 'notInstalled'],
  ])('maps SDK status %d to %s', async (status, expected) => {
    nativeModule.getSdkStatus.mockResolvedValue(status);

    expect(await createAdapter().requestAccess()).toBe(expected);
  });
});

describe('pushSession', () => {
  test('inserts the workout and its energy separately under the Session id', async () => {
    await createAdapter().pushSession(session);

    const shared = {
      startTime: '2027-01-11T07:00:00.000Z',
      endTime: '2027-01-11T07:20:00.000Z',
      metadata: {
        clientRecordId: 'session-1',
        clientRecordVersion: 1799658000,
        recordingMethod: 1,
        device: { type: 2 },
      },
    };
    const energy = { value: 100, unit: 'kilocalories' };
    expect(nativeModule.insertRecords.mock.calls).toEqual([
      [[{ ...shared, recordType: 'ExerciseSession', exerciseType: 70, title: 'Full body' }]],
      [[{ ...shared, recordType: 'ActiveCaloriesBurned', energy }]],
    ]);
  });

  test('omits the energy when it is not permitted', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue([WRITE_EXERCISE]);

    await createAdapter().pushSession(session);

    expect(nativeModule.insertRecords).toHaveBeenCalledTimes(1);
  });

  test('initializes the client once', async () => {
    const healthSync = createAdapter();

    await healthSync.pushSession(session);
    await healthSync.pushSession(session);

    expect(nativeModule.initialize).toHaveBeenCalledTimes(1);
  });

  test('rejects as refused after the permission is withdrawn', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue([]);

    await expect(createAdapter().pushSession(session)).rejects.toMatchObject({ code: 'refused' });
  });

  test.each([
    ['PERMISSION_ERROR', 'refused'],
    ['ARGUMENT_VALIDATION_ERROR', 'invalidSession'],
    ['SERVICE_UNAVAILABLE', 'unreachable'],
    ['IO_EXCEPTION', 'unreachable'],
    ['UNDERLYING_ERROR', 'unreachable'],
    ['CLIENT_NOT_INITIALIZED', 'unreachable'],
  ])('maps the native error %s to %s', async (nativeCode, code) => {
    nativeModule.insertRecords.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));

    await expect(createAdapter().pushSession(session)).rejects.toMatchObject({ code });
  });
});

describe('openSettings', () => {
  test('opens Health Connect when it is installed', async () => {
    await createAdapter().openSettings();

    expect(nativeModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  test('opens its store page when it is not installed', async () => {
    nativeModule.getSdkStatus.mockResolvedValue(2);

    await createAdapter().openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('subscribeToRationaleRequests', () => {
  test.each([
    ['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', 1],
    ['android.intent.action.MAIN', 0],
  ])('reports the launch action %s %d times', (action, callCount) => {
    launchIntent.getAction.mockReturnValue(action);
    const listener = jest.fn();

    createAdapter().subscribeToRationaleRequests(listener);

    expect(listener).toHaveBeenCalledTimes(callCount);
  });

  test('reports the Android 14 intent while the app runs', () => {
    const listener = jest.fn();
    createAdapter().subscribeToRationaleRequests(listener);

    const [, emitIntent] = launchIntent.addListener.mock.calls[0];
    emitIntent({ action: 'android.intent.action.VIEW_PERMISSION_USAGE' });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
